import { expect, test } from './support/fixtures.js';

const error = { code: 'database_unavailable', message: 'The service is down for a moment.' };

const takeDown = (phone) =>
  phone.route('**/api/**', (route) => route.fulfill({ status: 503, json: { error } }));

test('while the database is down, a form keeps its text and shows why, and then saves', async ({
  openPhone,
  people,
}) => {
  const owner = await people.passenger();
  const viewport = { width: 320, height: 640 };
  const phone = await openPhone(owner, { path: '/vehicles/add', viewport });
  await phone.fillIn({ Make: 'Kia', Model: 'Niro', Colour: 'Red', Plate: 'KN1 RED' });

  await takeDown(phone);
  await phone.press('Save vehicle');
  await expect(phone.text(error.message)).toBeInViewport();

  await phone.unrouteAll();
  await phone.press('Save vehicle');
  await phone.sees('Where to?');
  expect(await owner.get('/vehicles')).toMatchObject([{ plate: 'KN1 RED' }]);
});

test('an outage marks saved records as old, offers a retry for the rest, and signs nobody out', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const phone = await openPhone(driver, { mode: 'driver', path: '/wallet' });
  await phone.sees('Covered until');

  await takeDown(phone);
  await phone.openTab('Account');
  await phone.sees(/^Service problem/);
  await phone.press('Trust score');
  await phone.sees(error.message);
  await expect(phone.button('Try again')).toBeEnabled();
  await phone.seesNo(/^Offline/);

  await phone.unrouteAll();
  await phone.sees('Baseline');
  await phone.seesNo(/^Service problem/);
});
