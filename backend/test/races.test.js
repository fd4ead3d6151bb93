// Requests truly overlap only on PostgreSQL (TEST_DATABASE_URL); the embedded database takes turns.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, MINUTE_MS } from '#common/limits.js';
import { expireDocuments } from '../src/services/verification/documentExpiry.js';
import { sendReminders } from '../src/services/verification/documentReminders.js';
import { dropSilentDrivers } from '../src/services/driving/goingOffline.js';
import { refreshDueStandings } from '../src/services/driving/coverChanges.js';
import { notify } from '../src/services/notices/notifications.js';
import { enforceDeadlines } from '../src/services/rides/deadlines.js';
import { takeStep } from '../src/services/rides/steps.js';
import { transact } from '../src/services/work/unit.js';
import { REASON } from './support/people.js';
import { assertHas, fieldOf, meet, pushesTo, reread, step, useService } from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();

const statusesOf = async (calls) => fieldOf(await Promise.all(calls), 'status').sort();
const twice = (call) => statusesOf([call(), call()]);

test('field case: of requests accepted at once, exactly one succeeds', async () => {
  const { driver, trip } = await meet(people);
  const riders = await Promise.all(Array.from({ length: 20 }, () => people.passenger()));
  const rides = await Promise.all(riders.map((one) => people.ride(one, driver, 'requested', trip)));
  const statuses = await statusesOf(rides.map((ride) => step(driver, ride, 'accept')));
  assert.deepEqual(statuses, [200, ...Array(19).fill(409)]);
  assert.deepEqual(fieldOf(await driver.get('/rides?live=true'), 'status'), ['accepted']);
});

test('twenty bookings at once by one passenger make one ride', async () => {
  const { driver, rider, trip } = await meet(people);
  const booking = await people.bookingFor(driver, trip);
  const calls = Array.from({ length: 20 }, () => rider.call('POST', '/rides', booking));
  assert.deepEqual(await statusesOf(calls), [201, ...Array(19).fill(409)]);
});

const RIVALS = {
  cancel: ({ rider, ride }) => step(rider, ride, 'cancel'),
  "the driver's suspension": ({ driver }) => people.suspend(driver),
  "the passenger's suspension": ({ rider }) => people.suspend(rider),
  'archiving the licence': ({ driver }) =>
    driver.put(`/documents/${driver.licence.id}/archive`, { confirm: true }),
};

for (const [name, rival] of Object.entries(RIVALS)) {
  test(`accept against ${name} ends cancelled, once`, async () => {
    const met = await meet(people, 'requested');
    const [accept] = await Promise.all([step(met.driver, met.ride, 'accept'), rival(met)]);
    const between = accept.status === 200 ? ['accepted'] : [];
    const { events } = await reread(met.rider, met.ride);
    assert.deepEqual(fieldOf(events, 'status'), ['requested', ...between, 'cancelled']);
  });
}

test('accept against expiry has one outcome', async () => {
  const { driver, trip } = await meet(people);
  for (let lead = 0; lead < 8; lead++) {
    const rider = await people.passenger();
    await driver.put('/me/position', trip.pickup);
    const ride = await people.ride(rider, driver, 'requested', trip);
    const accepting = step(driver, ride, 'accept');
    for (let turn = 0; turn < lead * 3; turn++) await service.sql('select 1');
    service.clock.advance(60_000);
    const [{ status }] = await Promise.all([accepting, service.runJob('deadlines')]);
    const { events } = await reread(rider, ride);
    const outcome = { 200: 'accepted', 409: 'declined' }[status];
    assert.deepEqual(fieldOf(events, 'status'), ['requested', outcome]);
    await step(rider, ride, 'cancel');
  }
});

test('two ratings, decisions or reminder runs at once count once', async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  const rate = () => rider.call('POST', `/rides/${ride.id}/rating`, { rating: 5 });
  assert.deepEqual(await twice(rate), [201, 409]);
  assertHas(await driver.get('/me/driver-summary'), { ratingCount: 1 });

  const { id } = await people.addDocument(rider, { days: 7, outcome: null });
  const decision = { outcome: 'approved', reason: REASON };
  const decide = () => admin.call('PUT', `/reviews/${id}/decide`, decision);
  assert.deepEqual(await twice(decide), [200, 409]);
  await Promise.all([service.runJob('reminders'), service.runJob('reminders')]);
  assert.equal(pushesTo(service, rider, 'document_reminder').length, 1);
});

test('jobs that several servers run at the same moment act once', async () => {
  // Called directly, as one server's own runs of a job take turns.
  const onThreeServers = (job) => Promise.all([1, 2, 3].map(() => job(service.parts)));
  const titlesFor = (person, kind) => fieldOf(pushesTo(service, person, kind), 'title');

  const silent = await meet(people, 'requested');
  const lapsing = await meet(people, 'accepted', { driver: { insuranceDays: 1 } });
  await onThreeServers(sendReminders);
  assert.deepEqual(titlesFor(lapsing.driver, 'document_reminder'), ['Insurance expires tomorrow']);

  service.clock.advance(MINUTE_MS);
  await onThreeServers(enforceDeadlines);
  const { events } = await reread(silent.rider, silent.ride);
  assert.deepEqual(fieldOf(events, 'status'), ['requested', 'declined']);
  assert.equal(titlesFor(silent.rider, 'ride_update').length, 1);

  service.clock.advance(2 * DAY_MS);
  await Promise.all([refreshDueStandings, expireDocuments].map(onThreeServers));
  const insurance = await lapsing.driver.get(`/documents/${lapsing.driver.insurance.id}`);
  assert.deepEqual(fieldOf(insurance.events, 'toStatus').slice(-2), ['valid', 'expired']);
  assert.equal(titlesFor(lapsing.driver, 'document_expired').length, 1);
  assert.deepEqual(titlesFor(lapsing.rider, 'ride_update').slice(1), ['Your ride was cancelled']);

  await onThreeServers(dropSilentDrivers);
  for (const { driver } of [silent, lapsing]) {
    assert.deepEqual(titlesFor(driver, 'offer'), ['You are offline']);
  }
});

test('a write that fails undoes its transaction, and nobody is told', async () => {
  const person = await people.passenger();
  const notice = { kind: 'account', title: 'Hello', body: 'Hello' };
  const failing = transact(service.parts, null, async (unit) => {
    await notify(unit, person.id, notice);
    await notify(unit, randomUUID(), notice);
  });
  await assert.rejects(failing, /foreign key/);
  assert.deepEqual(await person.get('/notifications'), []);
  assert.deepEqual(pushesTo(service, person, 'account'), []);
});

test('two people racing for one invite code give one member', async () => {
  const operator = await people.operator();
  const [invited, other] = [await people.passenger(), await people.passenger()];
  const { inviteCode } = await people.invite(operator, invited);
  const accept = (person) => person.call('POST', '/fleet-invites/accept', { inviteCode });
  const statuses = await statusesOf([other, invited, invited].map(accept));
  assert.deepEqual(
    statuses.filter((status) => status < 400),
    [201],
  );
  const roster = await operator.get(`/fleets/${operator.fleet.id}/roster`);
  assert.deepEqual(fieldOf(roster, 'driverId'), [invited.id]);
});

// "status step actor": where each allowed step leads.
const ALLOWED = {
  'requested accept driver': 'accepted',
  'requested decline driver': 'declined',
  'accepted arrive driver': 'arrived',
  'arrived start driver': 'in_progress',
  'in_progress complete driver': 'completed',
  'in_progress complete rider': 'completed',
  'requested cancel rider': 'cancelled',
  'accepted cancel rider': 'cancelled',
  'arrived cancel rider': 'cancelled',
  'accepted cancel driver': 'cancelled',
  'arrived cancel driver': 'cancelled',
};

test('random sequences of steps reach only what the table of steps allows', async () => {
  const met = await meet(people);
  const moves = fc.tuple(
    fc.constantFrom('accept', 'decline', 'arrive', 'start', 'complete', 'cancel'),
    fc.constantFrom('driver', 'rider'),
  );
  const starts = fc.constantFrom('requested', 'accepted', 'arrived', 'in_progress');
  const walks = fc.array(moves, { minLength: 3, maxLength: 6 });
  const property = fc.asyncProperty(starts, walks, async (start, walk) => {
    // One passenger alone would meet the limit on cancelled requests.
    met.rider = await people.passenger();
    const ride = await people.ride(met.rider, met.driver, start, met.trip);
    let status = start;
    let last = ride.events.length > 1 && `${ride.events.at(-1).step} driver`;
    for (const [name, actor] of walk) {
      const move = `${name} ${actor}`;
      const next = move === last ? status : ALLOWED[`${status} ${move}`];
      const reply = await step(met[actor], ride, name, { reason: 'other' });
      assert.deepEqual([reply.status, reply.data?.status], [next ? 200 : 409, next], move);
      if (next) [status, last] = [next, move];
    }
    assertHas(await reread(met.rider, ride), { status });
    await step(met.rider, ride, status === 'in_progress' ? 'complete' : 'cancel');
    assert.deepEqual(await met.driver.get('/rides?live=true'), []);
  });
  await fc.assert(property, { seed: 11, numRuns: 40, endOnFailure: true });
});

test('two admins who demote each other at once leave one admin', async () => {
  const other = await people.staff('admin');
  const demote = (actor, { id }) =>
    actor.call('PUT', `/users/${id}/role`, { staffRole: 'none', reason: REASON });
  await Promise.all([demote(admin, other), demote(other, admin)]);
  assert.equal((await service.sql(`select from users where staff_role = 'admin'`)).length, 1);
  // Either may have won, and other tests need the first admin.
  await service.sql(`update users set staff_role = 'admin' where id = $1`, [admin.id]);
});

test('an accept that waits for a lock is judged by the time at which it gets it', async () => {
  const { driver, ride } = await meet(people, 'requested');
  const input = { id: ride.id };
  const accepting = transact(service.parts, { id: driver.id, status: 'active' }, (unit) => {
    service.clock.advance(MINUTE_MS);
    return takeStep('accept')(unit, input);
  });
  await assert.rejects(accepting, { code: 'illegal_step' });
});
