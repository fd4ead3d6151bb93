import { PICKUP } from '../backend/test/support/people.js';
import { expect, test } from './support/fixtures.js';

// The longest that a phone waits before it tries a restarted server, twice over.
const REJOINING = { timeout: 35_000 };
const COUNTED_MS = 15_000;

test.use({ ownService: { onDisk: true } });

/** Gives the API paths of the phone's requests that reach the server from now on. */
function watchRequests(phone) {
  const paths = [];
  phone.on('response', (response) => paths.push(new URL(response.url()).pathname));
  return () => paths.filter((path) => path.startsWith('/api/') && !path.includes('/tiles/'));
}

test('after a restart a phone makes at most six requests, and rings for what it missed', async ({
  openPhone,
  people,
  service,
}) => {
  const [driver, rider] = [await people.driver(), await people.passenger()];
  const phone = await openPhone(driver, { mode: 'driver', location: PICKUP });
  await phone.openTab('Wallet');
  await phone.sees('Covered until');
  await phone.openTab('Drive');
  await phone.waitForLoadState('networkidle');

  let requests;
  await service.restart(() => (requests = watchRequests(phone)));
  await people.ride(rider, driver);
  await expect(phone.button('Accept')).toBeVisible(REJOINING);
  await phone.waitForTimeout(COUNTED_MS);

  expect(requests()).toEqual(expect.arrayContaining(['/api/rides', '/api/me/offer']));
  expect(requests().length, requests().join(' ')).toBeLessThanOrEqual(6);
});

test('a phone whose own signal returns catches up on everything at once', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const phone = await openPhone(driver, { mode: 'driver', path: '/wallet' });
  await phone.sees('Covered until');

  await phone.context().setOffline(true);
  await phone.sees(/^Offline/);
  await people.addDocument(driver, { issuer: 'Later Authority', outcome: null });
  await phone.context().setOffline(false);
  await phone.sees(/Later Authority/);
});
