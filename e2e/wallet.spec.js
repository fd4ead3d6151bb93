import { spellDate } from '#common/calendar.js';
import { PHOTO } from '../backend/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { fillInDocument } from './support/journeys.js';

const WALLET = { mode: 'driver', path: '/wallet' };

async function expectPhotoToStream(phone) {
  const photo = phone.button('Zoom in on Photo 1').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
}

test('check 1: a new account’s wallet says "No documents yet"', async ({ openPhone, people }) => {
  const phone = await openPhone(await people.passenger());
  await phone.openTab('Account');
  await phone.press('Document wallet');
  await phone.sees('No documents yet');
  await phone.sees('Add your licence and insurance.');
  await expect(phone.button('Add document')).toBeEnabled();
  await phone.expectAccessible();
});

test('check 11: an archived document moves to the archived section and still streams', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver();
  const phone = await openPhone(driver, WALLET);
  await phone.sees('Covered until');
  await phone.expectAccessible();
  await phone
    .button(/^Sample Authority/)
    .last()
    .click();
  await phone.press('Archive');
  await phone.sees('You will be set offline in any car that has no other insurance');
  await phone.expectAccessible();
  await phone.answer('Archive');

  await phone.sees('Insurance required.');
  const archive = phone.getByRole('heading', { name: 'Archived' }).locator('../..');
  await phone.tapOn(archive.getByRole('button', { name: /^Insurance: Sample Authority/ }));
  await expectPhotoToStream(phone);
  await phone.expectAccessible();
  expect((await driver.get('/me/offer')).online).toBe(false);
});

test('the wallet leads with the car that is driven, though another has longer cover', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ insuranceDays: 12 });
  const spare = await people.addVehicle(driver);
  await people.addDocument(driver, { type: 'insurance', vehicleId: spare.id, days: 200 });
  const phone = await openPhone(driver, WALLET);
  await phone.sees(new RegExp(`^In the .*${driver.vehicle.plate}`));
  await phone.sees('12 days left on your insurance.');
  await expect(phone.button('Renew insurance')).toBeVisible();
});

test('a renewal starts from the old document, keeps cover, and can replace it', async ({
  openPhone,
  people,
  service,
}) => {
  const driver = await people.driver({ insuranceDays: 12, online: false });
  const phone = await openPhone(driver, WALLET);
  await phone.sees('12 days left on your insurance.');
  await phone.press('Renew insurance');
  await expect(phone.button('Type: Insurance')).toBeVisible();
  await expect(phone.field('Issuer')).toHaveValue('Sample Authority');
  await fillInDocument(phone, service, {
    vehicle: /^Toyota Prius/,
    Issuer: 'Second Mutual',
    'Expiry date': service.dateIn(200),
  });
  await phone.press('Send for review');
  await phone.sees(`Covered until ${spellDate(service.dateIn(12))}`);
  await phone.sees(`Its renewal for ${driver.vehicle.plate} is still waiting for review.`);

  const renewal = (await driver.get('/documents')).find(({ issuer }) => issuer === 'Second Mutual');
  await people.decide(renewal.id);
  await phone.sees(`Covered until ${spellDate(service.dateIn(200))}`);

  await phone.goto(`/documents/${driver.insurance.id}`);
  await phone.press('Archive');
  await phone.choose(/Replace with Second Mutual/);
  await phone.seesNo('You will be set offline');
  await phone.answer('Archive');
  await phone.sees('Document archived');
  expect((await driver.get(`/documents/${driver.insurance.id}`)).replacedById).toBe(renewal.id);
});

test('the wallet says which cars are covered, and a paper’s car is added in place', async ({
  openPhone,
  people,
  service,
}) => {
  const owner = await people.passenger();
  await owner.post('/me/modes', { mode: 'owner_driver' });
  await people.verify(owner);
  const { id: vehicleId } = await people.addVehicle(owner, { plate: 'KX21 TRV' });
  await people.addDocument(owner);
  await people.addDocument(owner, { type: 'insurance', vehicleId, days: 60 });
  await people.addDocument(owner, { type: 'insurance', vehicleId, issueDate: service.dateIn(64) });
  const day = (days) => spellDate(service.dateIn(days));

  const phone = await openPhone(owner, { ...WALLET, mode: 'owner_driver' });
  await expect(phone.button(/^Insurance for KX21 TRV/)).toContainText(
    `leaves a gap from ${day(61)} to ${day(63)}`,
  );

  await phone.press('Add document');
  await phone.press(/^Type:/);
  await phone.choose('Vehicle registration');
  await phone.fillIn({ Issuer: 'DVLA', Number: '1234 5678', 'Issue date': '2020-01-01' });
  await phone.givePhotos('Gallery', PHOTO);
  await phone.press('Send for review');
  await phone.sees('Choose which car this is for.');
  await phone.sees('Expiry date is required.');
  await phone.tapOn(phone.getByRole('switch', { name: 'No expiry date' }));

  await phone.press(/^Vehicle:/);
  await phone.choose('Add a vehicle');
  await phone.fillIn({ Make: 'Kia', Model: 'Niro', Colour: 'Blue', Plate: 'kx21-trv' });
  await phone.answer('Save vehicle');
  await expect(phone.field('Plate')).toHaveAttribute('aria-invalid', 'true');
  await phone.expectAccessible();
  await phone.fillIn({ Plate: 'LM19 WOZ' });
  await phone.answer('Save vehicle');
  await expect(phone.button('Vehicle: Kia Niro, LM19 WOZ')).toBeVisible();
  await phone.press('Send for review');

  await expect(phone.button(/^DVLA.*Kia Niro, LM19 WOZ.*No expiry/)).toBeVisible();
  await expect(phone.button(/^Silver Toyota Prius.*Covered/)).toContainText(`until ${day(60)}`);
  await phone.press(/^Blue Kia Niro.*Insurance required/);
  await expect(phone.button(/^Insurance.*Not added yet for LM19 WOZ/)).toBeVisible();
  expect((await owner.get('/documents'))[0]).toMatchObject({
    expiryDate: null,
    vehicle: { plate: 'LM19 WOZ' },
  });
});

test('Drive leads to why a paper was revoked, which the wallet also has offline', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const reason = 'The insurer says that it was cancelled.';
  await (await people.admin()).put(`/reviews/${driver.insurance.id}/revoke`, { reason });
  const phone = await openPhone(driver, WALLET);
  await phone.sees('Insurance required. Yours was revoked.');
  await phone.openTab('Drive');
  await expect(phone.button(/^Insurance.*Revoked/)).toBeVisible();
  await phone.context().setOffline(true);
  await phone.press(/^Insurance.*Revoked/);
  await phone.sees(reason);
});

test('a revoked identity ends cover, and is not asked for again while a new one waits', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const { submission } = await driver.get('/me/verification');
  await people.submitIdentity(driver);
  const reason = 'The passport was reported stolen.';
  await (await people.admin()).put(`/reviews/${submission.id}/revoke`, { reason });
  const phone = await openPhone(driver, WALLET);
  await phone.sees('Your identity is not verified.');
  await phone.seesNo(/^Covered/);
  await phone.press(/^Your identity is being checked/);
  await phone.sees('Your new details are being checked');
  await phone.sees(reason);
  await phone.seesNo('Submit again');

  await driver.post('/me/modes', { mode: 'fleet_operator' });
  const desk = await openPhone(driver, { mode: 'fleet_operator', path: '/fleet/roster' });
  await desk.sees('Your identity is being checked');
});

test('a removed car’s policy no longer shows as valid', async ({ openPhone, people }) => {
  const owner = await people.passenger();
  const { id: vehicleId } = await people.addVehicle(owner);
  await people.addDocument(owner, { type: 'insurance', vehicleId });
  await owner.delete(`/vehicles/${vehicleId}`);
  const phone = await openPhone(owner, { path: '/wallet' });
  await phone.press(/removed.*Not in use/);
  await phone.sees('You no longer have this vehicle');
  await expect(phone.button('Renew')).toHaveCount(0);
});

test('an operator enters one policy for every car, and renews it the same way', async ({
  openPhone,
  people,
  service,
}) => {
  const operator = await people.operator();
  const fleetId = operator.fleet.id;
  for (const plate of ['F1', 'F2']) await people.addVehicle(operator, { fleetId, plate });
  const phone = await openPhone(operator, { mode: 'fleet_operator', path: '/fleet/vehicles' });
  await phone.press(/^Add one policy for every car/);
  await fillInDocument(phone, service);
  await phone.press('Send for review');
  await expect(phone.text('Your insurance is waiting for review.')).toHaveCount(2);

  const [policy] = await operator.get('/documents');
  const desk = await openPhone(await people.admin(), { path: `/reviews/${policy.id}` });
  await desk.press('Approve');
  await desk.sees('It covers every car in Sample Cars');
  await people.decide(policy.id);
  await expect(phone.button(/F[12].*Covered/)).toHaveCount(2);
  await phone.press(/^Insurance.*Every car in Sample Cars/);
  await phone.press('Renew');
  await expect(phone.button('Vehicle: Every car in the fleet')).toBeVisible();
});

test('a photo zooms', async ({ openPhone, people }) => {
  const owner = await people.passenger();
  const { id } = await people.addDocument(owner);
  const phone = await openPhone(owner, { path: `/documents/${id}` });
  await phone.press('Zoom in on Photo 1');
  const width = async () => (await phone.getByRole('dialog').locator('img').boundingBox()).width;
  const before = await width();
  await phone.answer('Zoom in');
  await expect.poll(width).toBeCloseTo(before * 2, 0);
});

test('someone else’s document is refused in words', async ({ openPhone, people }) => {
  const { id } = await people.addDocument(await people.passenger());
  const phone = await openPhone(await people.passenger(), { path: `/documents/${id}` });
  await phone.sees('Not available');
  await phone.seesNo('Sample Authority');
});

test.describe(() => {
  // 23:30 on 26 June in Los Angeles, when it is already the 27th in UTC.
  test.use({ ownService: { now: '2030-06-27T06:30:00Z' } });

  test('Wallet: a document that expires on 26 June lasts that whole day in Los Angeles', async ({
    openPhone,
    people,
    service,
  }) => {
    const owner = await people.passenger({ countryCode: 'US', timeZone: 'America/Los_Angeles' });
    const { id } = await people.addDocument(owner, { expiryDate: '2030-06-26' });
    const phone = await openPhone(owner, { path: '/wallet' });
    await phone.sees('Expires 26 June 2030');
    await phone.sees('Last day today');

    const elsewhere = await openPhone(await people.admin(), {
      path: `/reviews/${id}`,
      timezoneId: 'Pacific/Auckland',
    });
    await elsewhere.sees('26 June 2030');

    service.clock.set('2030-06-27T07:01:00Z');
    await phone.reload();
    await phone.sees('Expired 26 June 2030');
  });
});
