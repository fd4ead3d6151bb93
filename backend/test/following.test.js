import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, SECOND_MS } from '#common/limits.js';
import { listenAs } from './support/sockets.js';
import { assertHas, meet, north, refused, reread, step, useService } from './support/suite.js';

const { service, people } = await useService({ env: { PUBLIC_URL: 'https://rides.example.com' } });

const linkOf = (ride) => `/rides/${ride.id}/follow-link`;
const follow = (token) => people.stranger.call('GET', `/followed-ride?token=${token}`);

test('only the passenger makes a link, from acceptance, and asking again gives the same', async () => {
  const { driver, rider, ride } = await meet(people, 'requested');
  await refused(rider.call('POST', linkOf(ride)), 409, 'cannot_follow');
  await step(driver, ride, 'accept');
  for (const method of ['POST', 'DELETE']) await refused(driver.call(method, linkOf(ride)), 403);

  const [link, again] = await Promise.all([rider.post(linkOf(ride)), rider.post(linkOf(ride))]);
  assert.deepEqual(again, link);
  assert.match(link.token, /^[\w-]{32}$/);
  assert.equal(link.url, `https://rides.example.com/follow#${link.token}`);
});

test('a link shows five things, then only the end, and after an hour nothing', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'in_progress', { note: 'Blue door' });
  const { token } = await rider.post(linkOf(ride));
  const position = north(trip.pickup, 1);
  await driver.put('/me/position', position);
  assert.deepEqual((await follow(token)).data, {
    status: 'in_progress',
    driver: { displayName: 'Dana S.' },
    vehicle: { colour: 'Silver', make: 'Toyota', model: 'Prius', plate: driver.vehicle.plate },
    position: { ...position, at: service.clock.now().toISOString() },
    dropoff: trip.dropoff,
  });

  await step(driver, ride, 'complete', { reason: 'felt_unsafe' });
  await refused(rider.call('POST', linkOf(ride)), 409);
  service.clock.advance(HOUR_MS);
  await rider.post(`/rides/${ride.id}/rating`, { rating: 5 });
  assert.deepEqual((await follow(token)).data, { status: 'completed' });
  service.clock.advance(SECOND_MS);
  await refused(follow(token), 404);
});

test('a withdrawn link stays dead, and no other token opens a ride', async () => {
  const { rider, ride } = await meet(people, 'accepted');
  const once = { 'idempotency-key': 'once' };
  const first = await rider.post(linkOf(ride), {}, once);
  await rider.delete(linkOf(ride));
  assert.deepEqual(await rider.post(linkOf(ride), {}, once), { token: null, url: null });
  const second = await rider.post(linkOf(ride));
  assertHas(await follow(second.token), { status: 200 });
  const others = [first.token, ride.id, rider.token, second.token.slice(1), '', 'null', '%00'];
  for (const token of others) await refused(follow(token), 404);
});

test('the driver does not learn of a link', async (t) => {
  const { driver, rider, ride } = await meet(people, 'accepted');
  const phone = await listenAs(t, service, driver.token);
  const view = async () => [await reread(driver, ride), await driver.get('/notifications')];
  const before = await view();
  service.clock.advance(SECOND_MS);
  await rider.post(linkOf(ride));
  assert.deepEqual(await view(), before);

  await rider.post(`/rides/${ride.id}/messages`, { text: 'Hello' });
  await phone.heard('ride:message');
  assert.ok(!phone.events.some(({ name }) => name === 'ride:changed'));
});

test('the page needs no account, is not indexed and sends no referrer', async () => {
  const { status, headers } = await fetch(`${service.url}/follow`);
  assert.equal(status, 200);
  assertHas(Object.fromEntries(headers), {
    'x-robots-tag': 'noindex',
    'referrer-policy': 'no-referrer',
    'cache-control': 'private, no-store',
  });
});
