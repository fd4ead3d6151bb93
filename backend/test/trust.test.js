import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointParam } from '#common/geo.js';
import { DAY_MS } from '#common/limits.js';
import { listenAs } from './support/sockets.js';
import {
  assertHas,
  fieldOf,
  meet,
  north,
  refused,
  reread,
  step,
  useService,
} from './support/suite.js';

const { service, people } = await useService();

const rate = (person, ride, body) => person.call('POST', `/rides/${ride.id}/rating`, body);

async function tableOf(driver) {
  const { score, factors } = await driver.get('/me/trust-score');
  const rows = factors.map((row) => [row.name, [row.value, row.weight, row.contribution]]);
  return { score, ...Object.fromEntries(rows) };
}

test('acceptance check 9: a new driver scores 70, with each factor listed', async () => {
  const newcomers = [await people.passenger(), (await meet(people)).driver];
  for (const person of newcomers) {
    assert.deepEqual(await tableOf(person), {
      score: 70,
      rides: [0, 0.15, 0],
      rating: [4, 15, 0],
      documents: [0, -15, 0],
      cancellations: [0, -60, 0],
    });
  }
});

test('rides, ratings, cancellations and documents each move the score that passengers see', async () => {
  const { driver, rider, trip } = await meet(people);
  for (const rating of [5, 5, 5, 5, 3]) {
    await rate(rider, await people.ride(rider, driver, 'completed', trip), { rating });
  }
  await step(driver, await people.ride(rider, driver, 'requested', trip), 'decline');
  await step(rider, await people.ride(rider, driver, 'accepted', trip), 'cancel');
  await step(driver, await people.ride(rider, driver, 'accepted', trip), 'cancel', {
    reason: 'cannot_reach',
  });
  await driver.put(`/documents/${driver.licence.id}/archive`, { confirm: true });

  assert.deepEqual(await tableOf(driver), {
    score: 55,
    rides: [5, 0.15, 0.8],
    rating: [4.15, 15, 2.3],
    documents: [1, -15, -15],
    cancellations: [0.05, -60, -3],
  });
  const profile = () => rider.get(`/drivers/${driver.id}`);
  assertHas(await profile(), { trustScore: 55, ratingAverage: 4.6, ridesTogether: 5 });
  await people.addDocument(driver);
  assertHas(await profile(), { trustScore: 70 });
});

test('a faulty rating is refused, and no score moves', async () => {
  const { driver, rider, ride } = await meet(people, 'in_progress');
  await refused(rate(rider, ride, { rating: 1 }), 409, /completed ride/);
  await step(rider, ride, 'complete');
  const before = await tableOf(driver);
  for (const rating of [0, 6, 4.5, '4.5', 'five', true, [5], undefined]) {
    await refused(rate(rider, ride, { rating }), 400, /Rating/);
  }
  await refused(rate(rider, ride, { rating: 1, tags: ['smelly'] }), 400, /Tag/);
  await refused(rate(rider, ride, { rating: 1, comment: 'x'.repeat(501) }), 400, /500/);
  await refused(rate(driver, ride, { rating: 5 }), 403, /Only the passenger/);
  await refused(rate(await people.passenger(), ride, { rating: 1 }), 403, /someone else/);
  assert.deepEqual(await tableOf(driver), before);

  await rate(rider, ride, { rating: 4 });
  await refused(rate(rider, ride, { rating: 1 }), 409, /already rated/);
  assert.deepEqual(await tableOf(driver), before);
});

test("a driver sees totals but never a ride's own rating, and only staff read comments", async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  const unrated = await reread(driver, ride);
  service.clock.advance(1000);
  const comment = 'Took the long way round';
  const { data } = await rate(rider, ride, { rating: 2, tags: ['late', 'late', 'rude'], comment });
  assertHas(data, { rating: 2, ratingTags: ['late', 'rude'] });

  assertHas(await driver.get('/me/driver-summary'), {
    ratingAverage: 2,
    ratingCount: 1,
    tagTotals: { late: 1, rude: 1 },
  });
  assert.deepEqual({ ...(await reread(driver, ride)), driver: null }, { ...unrated, driver: null });
  const admin = await people.admin();
  assertHas((await admin.get(`/users/${driver.id}/comments`))[0], { rating: 2, comment });

  await admin.put(`/users/${driver.id}/role`, { staffRole: 'reviewer', reason: 'Also reviews.' });
  for (const path of ['/me/export', `/users/${driver.id}/comments`]) {
    assert.ok(!JSON.stringify(await driver.get(path)).includes(comment), path);
  }
});

test('a trusted driver needs a ride together, and then leads the offers although further away', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'in_progress');
  const nearer = await people.driver({ location: trip.pickup });
  const trust = ({ id }) => rider.call('PUT', `/trusted-drivers/${id}`);
  const offered = async () =>
    (await people.offersFor(rider, trip.pickup, trip.dropoff)).map((offer) => offer.driver.id);
  await refused(trust(nearer), 409, /after completing a ride/);
  await refused(trust(driver), 409, 'no_ride_together');

  await driver.put('/me/position', trip.dropoff);
  await step(driver, ride, 'complete');
  assert.deepEqual(await offered(), [nearer.id, driver.id]);
  await trust(driver);
  assert.equal((await trust(driver)).status, 200);
  assert.deepEqual(await offered(), [driver.id, nearer.id]);
  assertHas(await driver.get('/me/driver-summary'), { trustedByCount: 1 });
  assertHas(await reread(driver, await people.ride(rider, driver, 'requested', trip)), {
    trusted: true,
  });

  await rider.delete(`/trusted-drivers/${driver.id}`);
  assert.deepEqual(await offered(), [nearer.id, driver.id]);
});

test('a trusted row says whether the driver is available, covered and verified', async () => {
  const { driver, rider, trip } = await meet(people, 'completed');
  await rider.put(`/trusted-drivers/${driver.id}`);
  const rowFrom = async (pickup) =>
    (await rider.get(`/trusted-drivers?pickup=${pointParam(pickup)}`))[0];
  const row = await rowFrom(north(trip.pickup, 2));
  assertHas(row, { ridesTogether: 1 });
  assertHas(row.offer, { id: driver.offer.id, pickupKm: 2 });
  assertHas(await rowFrom(north(trip.pickup, 10.1)), { offer: null });

  await driver.put(`/documents/${driver.insurance.id}/archive`, { confirm: true });
  assertHas((await rowFrom(trip.pickup)).driver, { verified: true, covered: false });
  await people.suspend(driver);
  assertHas((await rowFrom(trip.pickup)).driver, { verified: false });
  assertHas((await rider.get(`/drivers/${driver.id}`)).checks, { identity: true });
});

test('a blocked driver stays on the list when their identity is revoked, though their profile goes', async () => {
  const { driver, rider } = await meet(people, 'completed');
  await rider.put(`/blocked-drivers/${driver.id}`);
  const { submission } = await driver.get('/me/verification');
  await (
    await people.admin()
  ).put(`/reviews/${submission.id}/revoke`, { reason: 'The ID was forged.' });
  assertHas((await rider.get('/blocked-drivers'))[0].driver, { displayName: 'Dana S.' });
  await refused(rider.call('GET', `/drivers/${driver.id}`), 404);
  await rider.delete(`/blocked-drivers/${driver.id}`);
  assert.deepEqual(await rider.get('/blocked-drivers'), []);
});

test('blocking removes trust and hides the driver until they are unblocked', async () => {
  const { driver, rider, trip } = await meet(people, 'completed');
  const offers = () => people.offersFor(rider, trip.pickup, trip.dropoff);
  await rider.put(`/trusted-drivers/${driver.id}`);
  await rider.put(`/blocked-drivers/${driver.id}`);
  await rider.delete(`/trusted-drivers/${driver.id}`);
  assert.deepEqual([await rider.get('/trusted-drivers'), await offers()], [[], []]);
  assert.deepEqual(fieldOf(await rider.get('/blocked-drivers'), 'driverId'), [driver.id]);
  await refused(rider.call('POST', '/rides', await people.bookingFor(driver, trip)), 409);

  await rider.delete(`/blocked-drivers/${driver.id}`);
  assert.deepEqual(fieldOf(await offers(), 'trusted'), [false]);
});

test("earnings follow the day and the week in the driver's own zone", async () => {
  service.clock.set('2030-03-18T06:00:00Z');
  const profile = { countryCode: 'US', timeZone: 'America/Los_Angeles' };
  const { driver, rider, trip } = await meet(people, 'completed', { driver: profile });
  await people.ride(rider, driver, 'completed', trip);
  const sunday = { rides: 2, earnings: [{ currency: 'USD', amount: '14.54' }] };
  const nothing = { rides: 0, earnings: [] };
  assertHas(await driver.get('/me/driver-summary'), { today: sunday, week: sunday });

  service.clock.set('2030-03-18T07:00:00Z');
  await driver.put('/me/position', trip.pickup);
  assertHas(await driver.get('/me/driver-summary'), { today: nothing, week: nothing });
  await people.ride(rider, driver, 'completed', trip);
  service.clock.advance(DAY_MS);
  const { today, week } = await driver.get('/me/driver-summary');
  assert.deepEqual([today.rides, week.rides], [0, 1]);
});

test('trust never lifts a block, which has its own date and does not show on past rides', async () => {
  const { driver, rider, ride: first, trip } = await meet(people, 'completed');
  await rider.put(`/trusted-drivers/${driver.id}`);
  const second = await people.ride(rider, driver, 'completed', trip);
  const history = await driver.get('/rides');
  assert.deepEqual(fieldOf(history, 'trusted'), [true, false]);
  assertHas(await reread(rider, first), { trusted: true });

  service.clock.advance(DAY_MS);
  await rider.put(`/blocked-drivers/${driver.id}`);
  await refused(rider.call('PUT', `/trusted-drivers/${driver.id}`), 409, /Unblock them first/);
  assertHas((await rider.get('/blocked-drivers'))[0], {
    createdAt: service.clock.now().toISOString(),
  });
  assertHas(await reread(rider, second), { trusted: false, blocked: true });
  assert.deepEqual(await driver.get('/rides'), history);
});

test('one or two stars end trust, and the driver hears of a rating but not of its ride', async (t) => {
  const { driver, rider, ride, trip } = await meet(people, 'completed');
  const next = await people.ride(rider, driver, 'completed', trip);
  await rider.put(`/trusted-drivers/${driver.id}`);
  const phone = await listenAs(t, service, driver.token);
  assertHas((await rate(rider, ride, { rating: 3 })).data, { trusted: true });
  await phone.heard('score:changed');
  assert.deepEqual(fieldOf(phone.events, 'payload'), [{ driverId: driver.id }]);
  assertHas((await rate(rider, next, { rating: 2 })).data, { trusted: false });
});

test('a driver who has asked for deletion can still be rated and blocked', async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  await driver.post('/me/deletion-request');
  await rider.put(`/blocked-drivers/${driver.id}`);
  const { data } = await rate(rider, ride, { rating: 1 });
  assertHas(data, { rating: 1, blocked: true });
  assertHas(data.driver, { gone: true, displayName: 'Former driver', ridesCompleted: 1 });
});
