import { expect, test } from './support/fixtures.js';

const WALLET = { mode: 'driver', path: '/wallet' };

test('offline, the wallet shows under a banner with writes disabled, and comes back by itself', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const phone = await openPhone(driver, WALLET);
  await phone.sees('Covered until');

  await phone.context().setOffline(true);
  await phone.sees(/^Offline/);
  await expect(phone.button('Add document')).toBeDisabled();
  await phone
    .button(/^Sample Authority/)
    .first()
    .click();
  await phone.sees('Photos need a connection');
  await expect(phone.button('Archive')).toBeDisabled();
  await phone.expectAccessible();

  await phone.context().setOffline(false);
  await phone.seesNo(/^Offline/);
  await expect(phone.button('Zoom in on Photo 1')).toBeVisible();
  await expect(phone.button('Archive')).toBeEnabled();
});

test('the app starts with no server and shows records that were never opened', async ({
  openPhone,
  people,
}) => {
  const phone = await openPhone(await people.driver({ online: false }), {
    mode: 'driver',
    path: '/account',
  });
  await expect
    .poll(() => phone.evaluate(() => sessionStorage['ride.cache']))
    .toMatch(/(?=.*numberMasked)(?=.*legalName)(?=.*"queryKey":\["vehicles")/);

  await phone.route('**/api/**', (route) => route.abort());
  await phone.reload();
  await phone.sees(/^Offline/);
  await phone.openTab('Wallet');
  await phone.sees('Covered until');
  await phone.openTab('Account');
  await phone.press(/^Identity/);
  await phone.sees('You are verified');
});

test('a failed download or load says so and can be tried again', async ({ openPhone, people }) => {
  const owner = await people.passenger();
  const { id } = await people.addDocument(owner, { outcome: null });
  const phone = await openPhone(await people.staff(), { path: '/api/health', mayCrash: true });
  await phone.route('**/SignedInApp-*.js', (route) => route.abort(), { times: 1 });
  await phone.route(`**/api/reviews/${id}`, (route) =>
    route.fulfill({ status: 502, body: 'Bad gateway' }),
  );
  await phone.goto(`/reviews/${id}`);
  await phone.sees('This could not be shown');
  await phone.press('Try again');
  await phone.sees('This did not load');
  await phone.expectAccessible();

  await phone.unrouteAll();
  await phone.press('Try again');
  await phone.sees('Sample Authority');
});

const lastingStorage = (phone) => phone.evaluate(() => JSON.stringify(localStorage));

test('a browser keeps records and drafts for the tab only', async ({ openPhone, people }) => {
  const driver = await people.driver({ legalName: 'Dana Private', online: false });
  const phone = await openPhone(driver, WALLET);
  await phone.press('Add document');
  await phone.fillIn({ Number: 'SECRET123456' });
  await expect
    .poll(() => phone.evaluate(() => JSON.stringify(sessionStorage)))
    .toMatch(/(?=.*SECRET123456)(?=.*legalName)/);
  expect(await lastingStorage(phone)).not.toMatch(/SECRET|Private|Sample Authority|example\.com/);

  // As if someone else had signed in on another tab.
  const { token } = await people.passenger();
  await phone.evaluate((other) => localStorage.setItem('session-token', other), token);
  await phone.reload();
  await expect(phone.field('Number')).toHaveValue('');
});
