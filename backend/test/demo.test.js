import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { COMPLIANCE_STATES } from '#common/compliance.js';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { GROUND_COLORS } from '#common/mapColors.js';
import { startDemo } from '../demo.js';
import { PLACES } from '../src/seeds/newport.js';
import { createClient } from './support/client.js';
import { startService } from './support/service.js';
import { colourAt } from './support/tiles.js';

const BEAT_MS = 100;

const { market: PICKUP, bridge: DROPOFF } = PLACES;
const NEARBY_TOWNS = {
  Cardiff: { lat: 51.4816, lng: -3.1791 },
  Cwmbran: { lat: 51.6545, lng: -3.0228 },
  Chepstow: { lat: 51.6409, lng: -2.6768 },
};

/** Asks until there is an answer. The suite's timeout ends a wait that is in vain. */
async function eventually({ signal }, ask) {
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    await pause(BEAT_MS / 2, null, { signal });
  }
}

test('the demo refuses to start in production', async () => {
  await assert.rejects(startDemo({ NODE_ENV: 'production', PORT: '0' }), /NODE_ENV=production/);
});

test('no setting gives the real server a demo sign-in', async (t) => {
  const service = await startService({ env: { DEMO: 'true', NODE_ENV: 'demo' } });
  t.after(() => service.stop());
  const stranger = createClient(service);
  assert.equal((await stranger.get('/config')).demo, null);
  assert.equal((await fetch(`${service.url}/api/demo/sign-in`, { method: 'POST' })).status, 404);
});

describe('the demo', { timeout: 300_000 }, () => {
  let demo, stranger, config;
  const as = {};

  before(async () => {
    const ignored = { HOST: '0.0.0.0', DATABASE_URL: 'not a database', SMTP_URL: 'not a server' };
    demo = await startDemo({ PORT: '0', ...ignored }, { beatMs: BEAT_MS });
    stranger = createClient(demo);
    config = (await stranger.get('/config')).demo;
    for (const { id } of config.personas) {
      const { token, user } = await stranger.post('/demo/sign-in', { persona: id });
      as[id] = { ...createClient(demo, token), user };
    }
  });
  after(() => demo.close());

  const offersAt = (pickup, dropoff = DROPOFF) =>
    as.passenger.get(`/offers?pickup=${pointParam(pickup)}&dropoff=${pointParam(dropoff)}`);

  async function bookFirst({ dropoff = DROPOFF, requirePin } = {}) {
    const [{ id: offerId, fareEstimate: expectedFare }] = await offersAt(PICKUP, dropoff);
    const booking = { offerId, expectedFare, pickup: PICKUP, dropoff, requirePin };
    const ride = await as.passenger.post('/rides', booking);
    return { ...ride, path: `/rides/${ride.id}` };
  }

  const reaches = (t, { path }, status) =>
    eventually(t, async () => {
      const ride = await as.passenger.get(path);
      return ride.events.some((event) => event.status === status) && ride;
    });

  const hears = (t, person, path, words) =>
    eventually(t, async () =>
      (await person.get(`${path}/messages`)).find(
        ({ senderId, text }) => senderId !== person.user.id && words.test(text),
      ),
    );

  const isOfferedAgain = (t, { driverId }) =>
    eventually(t, async () =>
      (await offersAt(PICKUP)).some(({ driver }) => driver.id === driverId),
    );

  test('stays in memory and on loopback, whatever the settings say', () => {
    const { host, databaseUrl, smtpUrl } = demo.parts.settings;
    assert.deepEqual([host, databaseUrl, smtpUrl], ['127.0.0.1', 'memory:', undefined]);
  });

  test('signs in each persona in one call, and nobody else', async () => {
    assert.deepEqual(
      Object.entries(as).map(([id, { user }]) => [id, user.modes.at(-1), user.staffRole]),
      [
        ['passenger', 'passenger', 'none'],
        ['driver', 'driver', 'none'],
        ['reviewer', 'passenger', 'reviewer'],
        ['fleet_operator', 'fleet_operator', 'none'],
        ['admin', 'passenger', 'admin'],
      ],
    );
    assert.equal((await stranger.call('POST', '/demo/sign-in', { persona: 'root' })).status, 400);
  });

  test('marks everybody as a sample', async () => {
    const users = await as.admin.get('/users?limit=100');
    assert.ok(users.length > config.personas.length);
    for (const { displayName, authId } of users) {
      assert.match(`${displayName} ${authId}`, /^\w+ Sample \w+\.sample@example\.com$/);
    }
  });

  test('has a map, and search finds every place in the story', async () => {
    assert.equal(await colourAt(demo, { lat: 51.5885, lng: -2.9918 }, 15), GROUND_COLORS.water);
    await demo.housesImported;
    const house = { addressText: '14 Dewsland Park Road', lat: 51.58218, lng: -2.99994 };
    for (const place of [...Object.values(PLACES), house]) {
      const asked = { q: place.addressText, near: pointParam(config.location) };
      const [first] = await as.passenger.get(`/places?${new URLSearchParams(asked)}`);
      assert.ok(!first.partial && greatCircleKm(first, place) < 0.2, place.addressText);
    }
  });

  test('has reports for staff, and a passenger whom the driver blocked', async () => {
    const reports = await as.reviewer.get('/reports');
    assert.deepEqual(
      reports.map(({ kind }) => kind),
      ['safety', 'lost_item'],
    );
    assert.equal((await as.driver.get('/blocked-passengers')).length, 1);
  });

  test('gives the passenger a past', async () => {
    const rides = await as.passenger.get('/rides');
    assert.deepEqual(
      new Set(rides.map(({ status }) => status)),
      new Set(['completed', 'cancelled']),
    );
    assert.ok(rides.some(({ rating }) => rating === 5));
    assert.equal((await as.passenger.get('/saved-places')).length, 3);
    assert.equal((await as.passenger.get('/trusted-drivers')).length, 1);
  });

  test('starts the driver offline and eligible, with a true score and a reminder', async () => {
    const { online, eligible } = await as.driver.get('/me/offer');
    assert.deepEqual({ online, eligible }, { online: false, eligible: true });
    const completed = await as.driver.get('/rides?role=driver&status=completed');
    const { factors } = await as.driver.get('/me/trust-score');
    assert.equal(factors.find(({ name }) => name === 'rides').value, completed.length);
    assert.ok((await as.driver.get('/me/driver-summary')).today.rides > 0);
    const inbox = await as.driver.get('/notifications');
    assert.ok(inbox.some(({ kind, readAt }) => kind === 'document_reminder' && !readAt));
  });

  test('queues one identity that matches its specimen and one that differs', async () => {
    const queue = await as.reviewer.get('/reviews');
    const results = [];
    for (const { id } of queue.filter(({ kind }) => kind === 'identity')) {
      const { checks } = await as.reviewer.get(`/reviews/${id}`);
      results.push([...new Set(checks.map(({ result }) => result))]);
    }
    assert.deepEqual(results, [['matches'], ['matches', 'differs']]);
    assert.ok(queue.some(({ kind }) => kind === 'document'));
  });

  test('queues a policy that excludes passengers, and is right in all else', async () => {
    await demo.parts.jobs.run('paperChecks');
    const queue = await as.reviewer.get('/reviews');
    const { checks } = queue.find(({ documentType }) => documentType === 'insurance');
    assert.deepEqual(
      checks.filter(({ result }) => result !== 'matches'),
      [{ name: 'hire_use', result: 'differs' }],
    );
  });

  test('has a fleet in every state, its own policy, an open invite and a deletion request', async () => {
    const [fleet] = await as.fleet_operator.get('/fleets');
    const { counts } = await as.fleet_operator.get(`/fleets/${fleet.id}/compliance`);
    for (const state of COMPLIANCE_STATES) assert.ok(counts[state] > 0, state);
    const roster = await as.fleet_operator.get(`/fleets/${fleet.id}/roster`);
    assert.equal(roster.filter(({ status }) => status === 'invited').length, 1);
    const [policy] = await as.fleet_operator.get('/documents');
    assert.ok(policy.type === 'insurance' && policy.status === 'valid' && policy.vehicleId);
    assert.equal((await as.admin.get('/deletion-requests')).length, 1);
  });

  test('offers a choice in the centre, and somebody in the towns around', async () => {
    const offers = await offersAt(config.location);
    assert.equal(offers.length, 6);
    assert.ok(offers[0].trusted);
    assert.equal(new Set(offers.map(({ fareEstimate }) => fareEstimate)).size, 6);
    assert.ok(new Set(offers.map(({ driver }) => driver.trustScore)).size >= 4);
    for (const [name, pickup] of Object.entries(NEARBY_TOWNS)) {
      assert.ok((await offersAt(pickup)).length > 0, name);
    }
  });

  test('a sample driver answers, waits for the right PIN, drives there and comes back', async (t) => {
    const edinburgh = { lat: 55.9533, lng: -3.1883 };
    const ride = await bookFirst({ requirePin: true, dropoff: edinburgh });
    const say = (text) => as.passenger.post(`${ride.path}/messages`, { text });

    const { driverPosition } = await reaches(t, ride, 'arrived');
    assert.ok(greatCircleKm(driverPosition, PICKUP) < 0.01);
    assert.equal((await as.passenger.call('GET', `${ride.path}/portrait`)).status, 200);
    await hears(t, as.passenger, ride.path, /your PIN/);
    await say(ride.pin === '0000' ? '1111' : '0000');
    await hears(t, as.passenger, ride.path, /did not work/);
    await say(`It is ${[...ride.pin].join(' ')}, thanks`);
    await reaches(t, ride, 'in_progress');
    await say('Could you open a window?');
    await hears(t, as.passenger, ride.path, /Of course/);
    await reaches(t, ride, 'completed');
    await isOfferedAgain(t, ride);
  });

  test('a sample driver takes the next ride after a cancellation', async (t) => {
    const first = await bookFirst();
    await reaches(t, first, 'accepted');
    await as.passenger.put(`${first.path}/cancel`, { reason: 'plans_changed' });
    const second = await bookFirst();
    assert.equal(second.driverId, first.driverId);
    await reaches(t, second, 'completed');
  });

  test('sample passengers book the driver once online, tell their PIN and rate', async (t) => {
    const { driver } = as;
    const ratings = async () => (await driver.get('/me/driver-summary')).ratingCount;
    const nextRequest = () => eventually(t, async () => (await driver.get('/rides?live=true'))[0]);
    const ratingsBefore = await ratings();
    await driver.put('/me/offer', { online: true, location: config.location });

    const first = await nextRequest();
    assert.ok(first.trusted);
    await driver.put(`/rides/${first.id}/decline`, {});

    const path = `/rides/${(await nextRequest()).id}`;
    for (const step of ['accept', 'arrive']) await driver.put(`${path}/${step}`, {});
    const { text } = await hears(t, driver, path, /PIN/);
    await driver.put(`${path}/start`, { pin: text.match(/\d+/)[0] });
    await driver.put(`${path}/complete`, {});
    await eventually(t, async () => (await ratings()) > ratingsBefore);
  });
});
