import { OFFER_SILENCE_MS } from '#common/limits.js';
import { expect, test } from './support/fixtures.js';

const LAND_END = { lat: 50.0657, lng: -5.7132 };
const onlineSwitch = (phone) => phone.getByRole('switch', { name: 'Online' });

async function verifiedDriver(people, types, profile) {
  const person = await people.passenger(profile);
  await person.post('/me/modes', { mode: 'driver' });
  await people.verify(person);
  for (const type of types) await people.addDocument(person, { type });
  return person;
}

test('acceptance check 2: with no insurance, going online is refused with "Insurance required"', async ({
  people,
  openPhone,
}) => {
  const dana = await verifiedDriver(people, ['licence']);
  const phone = await openPhone(dana, { mode: 'driver', location: LAND_END });
  await phone.press('Go online');
  await expect(phone.getByRole('alert')).toContainText('Insurance required');
  await expect(onlineSwitch(phone)).toHaveCount(0);
  await phone.expectAccessible();
  expect((await dana.get('/me/offer')).online).toBe(false);
});

test('Go online works for a driver whose screen has not yet heard of their new cover', async ({
  people,
  openPhone,
}) => {
  const dana = await people.driver({ location: LAND_END });
  await dana.put(`/documents/${dana.insurance.id}/archive`, { confirm: true });
  const uncovered = await dana.get('/me/offer');
  await people.addDocument(dana, { type: 'insurance' });

  const phone = await openPhone(dana, { mode: 'driver', location: LAND_END, path: '/api/health' });
  await phone.route('**/api/me/offer', async (route) => {
    const hasTapped = await phone.evaluate(() => Boolean(globalThis.lastTap));
    await (hasTapped ? route.continue() : route.fulfill({ json: { data: uncovered } }));
  });
  await phone.goto('/');
  await phone.press('Go online');
  await expect(onlineSwitch(phone)).toBeChecked();
  await phone.unrouteAll({ behavior: 'wait' });
  await dana.put('/me/offer', { online: false });
});

test('Offers: a driver adds a vehicle, types a fare as 1,50, and reports a position only while online', async ({
  people,
  openPhone,
}) => {
  const dana = await verifiedDriver(people, ['licence', 'insurance'], { countryCode: 'DE' });
  const phone = await openPhone(dana, { mode: 'driver', location: LAND_END });

  await phone.press(/^Vehicle Not added yet/);
  await phone.fillIn({
    Make: 'Škoda',
    Model: 'Octavia',
    Colour: 'Green',
    Plate: 'b-ab 123',
    'Passenger seats': '0',
  });
  await phone.press('Save vehicle');
  await phone.sees('Passenger seats must be a whole number from 1 to 16.');
  await phone.fillIn({ 'Passenger seats': '4' });
  await phone.press('Save vehicle');
  await phone.sees('Green Škoda Octavia, B-AB 123');

  await phone.tapOn(onlineSwitch(phone));
  await phone.fillIn({ 'Base fare': '-2', 'Rate per km': '1,50' });
  await phone.press('Save fares');
  await phone.sees('Base fare cannot be negative.');
  await phone.fillIn({ 'Base fare': '2' });
  await phone.sees('€11.75');
  await phone.expectAccessible();
  await phone.press('Save fares');
  await phone.sees('€2.00 + €1.50 per km');

  const reported = phone.waitForRequest('**/api/me/position');
  await phone.tapOn(onlineSwitch(phone));
  expect((await reported).postDataJSON()).toEqual(LAND_END);
  expect(await dana.get('/me/offer')).toMatchObject({
    online: true,
    farePerKm: '1.5000',
    currency: 'EUR',
  });

  await phone.tapOn(onlineSwitch(phone));
  await phone.sees('You are offline');
  expect(await dana.get('/me/offer')).toMatchObject({ online: false, location: null });
});

test('without location a driver cannot go online, and a lapsing document is flagged', async ({
  people,
  openPhone,
}) => {
  const dana = await people.driver({ online: false, insuranceDays: 6 });
  const phone = await openPhone(dana, { mode: 'driver', permissions: [] });
  await phone.sees('Insurance expires in 6 days');
  await phone.tapOn(onlineSwitch(phone));
  await expect(phone.getByRole('alert')).toContainText('so you are still offline');
  expect((await dana.get('/me/offer')).online).toBe(false);
});

test('Drive says why a car cannot be used: a plate in use, or a fleet’s suspension', async ({
  people,
  openPhone,
}) => {
  const operator = await people.operator();
  const car = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const dana = await verifiedDriver(people, ['licence', 'insurance']);
  const colleague = await people.driver({ online: false });
  for (const member of [dana, colleague]) await people.join(operator, member);
  await colleague.put('/me/offer', { online: true, vehicleId: car.id, location: LAND_END });
  await dana.put('/me/offer', { online: false, vehicleId: car.id, baseFare: '2', farePerKm: '1' });

  const phone = await openPhone(dana, { mode: 'driver', location: LAND_END });
  await expect(phone.button(/^Vehicles/)).toContainText(new RegExp(`${car.plate}.*Covered today`));
  await phone.tapOn(onlineSwitch(phone));
  await expect(phone.button(/another driver/i)).toBeVisible();

  const reason = 'Missed the safety briefing.';
  await operator.put(`/fleets/${operator.fleet.id}/members/${dana.id}/suspend`, { reason });
  await expect(phone.button(`Sample Cars has suspended you ${reason}`).first()).toBeVisible();
  await phone.seesNo('Vehicle required');
});

test.describe('with the clock moved', () => {
  test.use({ ownService: {} });

  test('an online driver whose position has stopped is told, until it flows again', async ({
    people,
    openPhone,
    service,
  }) => {
    const dana = await people.driver();
    service.clock.advance(OFFER_SILENCE_MS + 1000);
    const phone = await openPhone(dana, { mode: 'driver', permissions: [] });
    await phone.sees('Passengers cannot see you');
    await phone.seesNo('can book you');

    await dana.put('/me/position', LAND_END);
    await phone.reload();
    await phone.sees('You are online');
    await phone.seesNo('Passengers cannot see you');
  });
});
