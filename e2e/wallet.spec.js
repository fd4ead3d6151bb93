import { spellDate } from '#common/calendar.js';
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
  await phone.sees('This is your only valid insurance. You will be set offline');
  await phone.expectAccessible();
  await phone.answer('Archive');

  await phone.sees('Insurance required.');
  const archive = phone.getByRole('heading', { name: 'Archived' }).locator('../..');
  await archive.getByRole('button', { name: /^Insurance: Sample Authority/ }).click();
  await expectPhotoToStream(phone);
  await phone.expectAccessible();
  expect((await driver.get('/me/offer')).online).toBe(false);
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
    Issuer: 'Second Mutual',
    'Expiry date': service.dateIn(200),
  });
  await phone.press('Send for review');
  await phone.sees(`Covered until ${spellDate(service.dateIn(12))}`);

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

test('an owner-driver’s wallet shows each vehicle with its documents', async ({
  openPhone,
  people,
  service,
}) => {
  const owner = await people.passenger();
  await owner.post('/me/modes', { mode: 'owner_driver' });
  const vehicle = await people.addVehicle(owner);
  const phone = await openPhone(owner, { ...WALLET, mode: 'owner_driver' });
  await phone.press(/^Add a document for Toyota Prius/);
  await fillInDocument(phone, service);
  await phone.press('Send for review');

  const section = phone.getByRole('heading', { name: /Toyota Prius/ }).locator('../..');
  await expect(section).toContainText('Vehicle registration: Sample Authority');
  expect((await owner.get('/documents'))[0].vehicleId).toBe(vehicle.id);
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
