import { text } from 'node:stream/consumers';
import { spellDate } from '#common/calendar.js';
import { PICKUP } from '../backend/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { fillInDocument, giveReason, revoke } from './support/journeys.js';

const PLATE = 'LK21 XYZ';
const FORGED = 'The insurer has no record of this policy.';

test.use({ ownService: { env: { REQUIRED_DOCUMENTS: 'hire_licence' } } });

test('a fleet’s car goes from its policy’s upload to a ride, a revocation and the ride records', async ({
  openPhone,
  people,
  service,
}) => {
  test.slow();
  const operator = await people.operator();
  await operator.post('/me/modes', { mode: 'fleet_operator' });
  const driver = await people.passenger({ displayName: 'Zoë' });
  await people.verify(driver, { legalName: 'Zoë Sample' });
  await people.addDocument(driver);
  await people.join(operator, driver);
  await driver.put('/me/offer', { online: false, baseFare: '2.00', farePerKm: '1.35' });
  const lastDay = service.dateIn(20);

  const office = await openPhone(operator, { mode: 'fleet_operator', path: '/fleet/vehicles' });
  await test.step('the operator adds a car and its policy', async () => {
    await office.press('Add a vehicle');
    await office.fillIn({ Make: 'Škoda', Model: 'Octavia', Colour: 'Black', Plate: 'lk21 xyz' });
    await office.press('Save vehicle');
    await office.press(/LK21 XYZ.*Insurance required/);
    await office.press(/^Insurance.*Not added yet/);
    await expect(office.button(`Vehicle: Škoda Octavia, ${PLATE}`)).toBeVisible();
    await fillInDocument(office, service, { Issuer: 'Fleet Mutual', 'Expiry date': lastDay });
    await office.press('Send for review');
    await office.sees('Pending review');
    await office.expectAccessible();
  });
  const [policy] = await operator.get('/documents');

  const car = await openPhone(driver, { mode: 'driver', location: PICKUP });
  const online = car.getByRole('switch', { name: 'Online' });
  await test.step('once approved, it covers a member who has no insurance', async () => {
    await car.sees('Pending review (the fleet’s)');
    await expect(car.button(/^Private-hire licence.*Not added yet/)).toBeVisible();
    await people.decide(policy.id);
    await people.addDocument(driver, { type: 'hire_licence' });
    await car.sees(`Insurance for ${PLATE} expires in 20 days`);
    await car.openTab('Wallet');
    await car.sees('20 days left on the fleet’s insurance.');
    await car.seesNo('Fleet Mutual');
    await car.openTab('Drive');
    await car.tapOn(online);
    await car.sees('You are online');
  });

  await test.step('the operator sees it expiring, and frees the car', async () => {
    await office.press('Back');
    await office.openTab('Compliance');
    await expect(office.button(/LK21 XYZ.*Insurance expires.*20 days left/)).toBeVisible();
    await office.openTab('Roster');
    await office.press(/^Zoë Sample.*Online in LK21 XYZ/);
    await office.answer(/^Online now/);
    await office.sees(`Covered until ${spellDate(lastDay)}`);
    await office.press(/^Set Zoë.* offline/);
    await giveReason(office, 'Set offline', 'The car is due for a wash.');
    await expect(online).not.toBeChecked();
    await car.tapOn(online);
    await car.sees('You are online');
  });

  // The app is closed meanwhile, or it would reopen on this ride.
  await car.goto('/privacy');
  const ride = await people.ride(await people.passenger(), driver, 'completed');
  await car.goto('/drive');
  await car.sees('You are online');
  const desk = await openPhone(await people.admin(), { path: '/users' });

  await test.step('an admin follows the plate to the policy, and revokes it', async () => {
    await desk.press('Find a plate');
    await desk.fillIn({ Plate: 'lk21-xyz' });
    await desk.press(/^Zoë.*Online in it/);
    await desk.press(/^Their rides/);
    await expect(desk.getByRole('article')).toContainText(PLATE);
    await desk.press('Back');
    await desk.press('Back');
    await desk.press(/Added by Olly Operator for Sample Cars/);
    await desk.press(/^Insurance: Fleet Mutual/);
    await revoke(desk, FORGED);

    await car.sees('Revoked (the fleet’s)');
    expect((await driver.get('/me/offer')).online).toBe(false);
    await office.press(/^Fleet Mutual.*Revoked/);
    await office.sees('Why its approval was revoked');
    await office.sees(FORGED);
  });

  await test.step('the records show which policy covered the ride', async () => {
    await desk.goto('/users');
    await desk.press('Ride records');
    await desk.fillIn({ From: service.dateIn(1) });
    await desk.press('Download CSV');
    await desk.sees('cannot be before');
    await desk.fillIn({ From: service.dateIn(-1) });
    const downloading = desk.waitForEvent('download');
    await desk.press('Download CSV');
    const csv = await text(await (await downloading).createReadStream());
    const row = csv.split('\r\n').find((line) => line.includes(ride.id));
    for (const cell of ['Zoë Sample', PLATE, policy.id]) expect(row).toContain(cell);
  });
});
