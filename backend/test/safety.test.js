import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { pointParam } from '#common/geo.js';
import { DAY_MS, HOUR_MS } from '#common/limits.js';
import { apiRoutes } from '../src/routes/index.js';
import { listenAs } from './support/sockets.js';
import {
  assertHas,
  fieldOf,
  meet,
  north,
  pushesTo,
  readAll,
  refused,
  reread,
  step,
  useService,
} from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();
const reviewer = await people.staff();

const reason = 'We have looked into this.';
const report = (person, ride, kind, text = 'It happened on the way.') =>
  person.call('POST', `/rides/${ride.id}/reports`, { kind, text });
const close = (staff, { id }) => staff.call('PUT', `/reports/${id}/close`, { reason });
const say = (person, ride, text) => person.call('POST', `/rides/${ride.id}/messages`, { text });
const textsFor = async (person, ride) =>
  fieldOf(await person.get(`/rides/${ride.id}/messages`), 'text');
const reportsOn = async (staff, ...rides) =>
  (await readAll(staff, '/reports', 2)).filter(({ rideId }) =>
    fieldOf(rides, 'id').includes(rideId),
  );

test('a driver blocks only someone who asked them for a ride, and then looks offline to them', async () => {
  const { driver, rider, trip } = await meet(people, 'completed');
  await rider.put(`/trusted-drivers/${driver.id}`);
  const waiting = await people.ride(rider, driver, 'requested', trip);
  const other = await people.passenger();
  const offersTo = (person) => people.offersFor(person, trip.pickup, trip.dropoff);
  await refused(driver.call('PUT', `/blocked-passengers/${other.id}`), 404, /among your requests/);

  await driver.put(`/blocked-passengers/${rider.id}`);
  await driver.put(`/blocked-passengers/${rider.id}`);
  assertHas(await reread(rider, waiting), { status: 'declined', blocked: false });
  assertHas(await reread(driver, waiting), { blocked: true });
  assert.deepEqual(fieldOf(await driver.get('/blocked-passengers'), 'passenger'), [
    { id: rider.id, displayName: 'Pat Sample' },
  ]);
  assert.deepEqual([(await offersTo(rider)).length, (await offersTo(other)).length], [0, 1]);
  assertHas((await rider.get(`/trusted-drivers?pickup=${pointParam(trip.pickup)}`))[0], {
    offer: null,
  });
  await refused(
    rider.call('POST', '/rides', await people.bookingFor(driver, trip)),
    409,
    'offer_unavailable',
  );

  await driver.delete(`/blocked-passengers/${rider.id}`);
  assert.equal((await offersTo(rider)).length, 1);
});

/** The reply of every GET route, with each of these ids in its path. */
async function everyReply(person, ids, { pickup, dropoff }) {
  const today = service.dateIn(0);
  const query = `pickup=${pointParam(pickup)}&dropoff=${pointParam(dropoff)}&from=${today}&to=${today}&limit=100`;
  const paths = apiRoutes
    .filter(({ method, access }) => method === 'get' && access !== 'public')
    .flatMap(({ path }) => ids.map((id) => path.replace(/:\w+/g, id)));
  const replies = [];
  for (const path of new Set(paths)) {
    const { status, body } = await person.call('GET', `${path}?${query}`);
    if (status === 200) replies.push(Buffer.isBuffer(body) ? String(body) : body);
  }
  return replies;
}

test('field case: "Felt unsafe" is free, blocks and reports, and leaves the passenger no trace', async (t) => {
  const { driver, rider, ride, trip } = await meet(people, 'arrived');
  // An admin can fetch the most.
  await admin.put(`/users/${rider.id}/role`, { staffRole: 'admin', reason });
  const phone = await listenAs(t, service, rider.token);
  const { data } = await step(driver, ride, 'cancel', {
    reason: 'Felt unsafe',
    note: 'Waved a crowbar',
  });

  assertHas(data, { endNote: 'Waved a crowbar', blocked: true });
  assertHas(await driver.get('/me/trust-score'), { score: 70 });
  const [filed] = await reportsOn(reviewer, ride);
  assertHas(filed, { kind: 'safety', text: 'Felt unsafe: Waved a crowbar' });
  await reviewer.get(`/reports/${filed.id}`);
  await refused(close(rider, filed), 403, 'own_record');
  const booking = await refused(
    rider.call('POST', '/rides', await people.bookingFor(driver, trip)),
    409,
  );
  const seen = await phone.heard('ride:changed', ({ status }) => status === 'cancelled');
  assertHas(seen.events.at(-1), { actor: 'driver', reason: 'other' });
  await phone.heard('notification', ({ title }) => /cancelled/.test(title));

  const replies = await everyReply(rider, [ride.id, driver.id, rider.id, filed.id], trip);
  assert.ok(replies.length > 25);
  const pushes = service.pushes.filter(({ userId }) => userId === rider.id);
  const trace = new RegExp(
    `.{0,80}(felt.unsafe|crowbar|"blocked":true|Report":true|report_view|${filed.id})`,
    'i',
  );
  assert.equal(
    JSON.stringify([replies, booking, pushes, phone.events]).match(trace)?.[0],
    undefined,
  );
});

test('"Felt unsafe" reopens an earlier safety report, and keeps both texts', async () => {
  const { driver, ride } = await meet(people, 'accepted');
  await close(reviewer, (await report(driver, ride, 'safety', 'Rude messages')).data);
  await step(driver, ride, 'cancel', { reason: 'felt_unsafe' });
  assert.deepEqual(fieldOf(await reportsOn(reviewer, ride), 'text'), [
    'Rude messages\n\nFelt unsafe',
  ]);
});

test('either side reports once for each kind, for 30 days, even while suspended', async () => {
  const { driver, rider, ride } = await meet(people, 'accepted');
  await step(rider, ride, 'cancel');
  await refused(report(rider, ride, 'lost_item'), 409, /ride that started/);
  await refused(report(rider, ride, 'noise'), 400, /Kind must be one of/);
  await refused(report(rider, ride, 'fare', ' '), 400, /Say what happened/);
  await refused(report(rider, ride, 'fare', 'x'.repeat(501)), 400, /500/);

  await people.suspend(rider);
  service.clock.advance(30 * DAY_MS);
  for (const person of [rider, driver]) {
    const { data } = await report(person, ride, ' FARE ');
    await refused(report(person, ride, 'fare'), 409, 'already_reported');
    assert.deepEqual(await person.get(`/rides/${ride.id}/reports`), [data]);
  }
  service.clock.advance(1);
  await refused(report(rider, ride, 'other'), 409, /30 days/);
});

test('staff take safety first and then the oldest, are audited, and the reporter reads the answer', async () => {
  const { driver, rider, ride } = await meet(people, 'in_progress');
  await say(driver, ride, 'Cash only');
  for (const kind of ['other', 'fare', 'safety']) await report(rider, ride, kind);
  const open = await reportsOn(reviewer, ride);
  assert.deepEqual(fieldOf(open, 'kind'), ['safety', 'other', 'fare']);

  const opened = await reviewer.get(`/reports/${open[0].id}`);
  assertHas(opened.reporter, { id: rider.id, role: 'passenger' });
  assertHas(opened.ride.vehicle, { plate: driver.vehicle.plate });
  assert.deepEqual(fieldOf(opened.messages, 'text'), ['Cash only']);
  await close(reviewer, opened);
  await refused(close(admin, opened), 409, 'report_closed');

  assertHas((await rider.get(`/rides/${ride.id}/reports`))[2], { status: 'closed', reason });
  assertHas((await rider.get('/notifications'))[0], { kind: 'report_closed', body: reason });
  assert.equal((await reportsOn(reviewer, ride)).length, 2);
  const audit = await admin.get(`/audit-entries?targetId=${opened.id}`);
  assert.deepEqual(fieldOf(audit, 'action'), ['report_close', 'report_view']);
  assert.doesNotMatch(
    JSON.stringify(await driver.get('/me/export')),
    /It happened|report_|looked into/,
  );
});

test('a lost item reopens messages for 24 hours', async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  await refused(say(rider, ride, 'My scarf!'), 409, 'messages_closed');
  await report(rider, ride, 'lost_item');
  service.clock.advance(24 * HOUR_MS - 1);
  await say(rider, ride, 'My scarf!');
  await say(driver, ride, 'I have it');
  assert.deepEqual(await textsFor(driver, ride), ['My scarf!', 'I have it']);
  assert.deepEqual(fieldOf(pushesTo(service, driver, 'ride_message'), 'title'), [
    'Pat Sample asks about a lost item',
    'Message from Pat Sample',
  ]);

  service.clock.advance(1);
  assertHas(await reread(driver, ride), { messagesOpen: false });
  await refused(say(rider, ride, 'Thanks'), 409, 'messages_closed');
});

const loseScarf = (person, ride) =>
  person.post(`/rides/${ride.id}/reports`, { kind: 'lost_item', text: 'A scarf', asMessage: true });

test("a lost item's text can go to the other person as a message", async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  await loseScarf(rider, ride);
  assert.deepEqual(await textsFor(driver, ride), ['A scarf']);
  assert.deepEqual(fieldOf(pushesTo(service, driver, 'ride_message'), 'body'), ['A scarf']);
});

test('a lost item opens no messages to someone who is closing their account', async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  await driver.post('/me/deletion-request');
  await loseScarf(rider, ride);
  assertHas(await reread(rider, ride), { messagesOpen: false, hasClosingAccount: true });
  await refused(say(rider, ride, 'Hello?'), 409, 'messages_closed');
  assert.deepEqual(await textsFor(rider, ride), []);
});

for (const role of ['passenger', 'driver']) {
  test(`a blocked ${role}'s lost item looks the same to them, and their messages reach only staff`, async () => {
    const { driver, rider, ride } = await meet(people, 'completed');
    const [reporter, blocker] = role === 'passenger' ? [rider, driver] : [driver, rider];
    await blocker.put(`/blocked-${role}s/${reporter.id}`);
    const before = await reread(blocker, ride);
    const { data } = await report(reporter, ride, 'lost_item');
    assertHas(await reread(reporter, ride), { messagesOpen: true });
    await say(reporter, ride, 'Where do you live?');

    assert.deepEqual(await textsFor(reporter, ride), ['Where do you live?']);
    assert.deepEqual(await reread(blocker, ride), before);
    assert.deepEqual(
      [await textsFor(blocker, ride), pushesTo(service, blocker, 'ride_message')],
      [[], []],
    );
    assertHas((await reviewer.get(`/reports/${data.id}`)).messages[0], { withheld: true });
  });
}

test('the portrait is off by default, and reaches only the passenger from acceptance to the end', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'accepted');
  const portrait = (person, { id }) => person.call('GET', `/rides/${id}/portrait`);
  await refused(rider.call('PUT', '/me/portrait', { show: true }), 403, 'identity_required');
  assertHas(await driver.get('/me'), { showsPortrait: false, portraitAsked: false });
  await refused(portrait(rider, ride), 404);

  await driver.put('/me/portrait', { show: true });
  assertHas(await reread(rider, ride), { hasPortrait: true });
  const { body, headers } = await portrait(rider, ride);
  assertHas(await sharp(body).metadata(), { format: 'jpeg', width: 320, exif: undefined });
  assert.match(headers.get('cache-control'), /no-store/);
  await refused(portrait(admin, ride), 403);

  await step(rider, ride, 'cancel');
  const next = await people.ride(rider, driver, 'requested', trip);
  for (const unmatched of [ride, next]) await refused(portrait(rider, unmatched), 404);
  await step(driver, next, 'accept');
  assertHas(await driver.put('/me/portrait', { show: false }), { portraitAsked: true });
  await refused(portrait(rider, next), 404);

  await driver.put('/me/portrait', { show: true });
  await people.verify(driver);
  assertHas(await driver.get('/me'), { showsPortrait: false, portraitAsked: false });
  await refused(portrait(rider, next), 404);
});

test('the emergency number follows the pickup, not the currency', async () => {
  const dundalk = { lat: 54.0, lng: -6.45 };
  const driver = await people.driver({ location: dundalk });
  const trip = { pickup: dundalk, dropoff: north(dundalk, 2) };
  const rider = await people.passenger();
  const ride = await people.ride(rider, driver, 'requested', trip);
  assertHas(ride, { currency: 'GBP', emergencyNumber: '112' });
  const report = { kind: 'safety', text: 'Somebody is following me' };
  assert.match((await rider.post(`/rides/${ride.id}/reports`, report)).receipt, /call 112\.$/);
});

test('a block still holds when the two swap roles', async () => {
  const { driver, trip } = await meet(people);
  const rider = await people.driver({ location: trip.pickup });
  await people.ride(rider, driver, 'completed', trip);
  const offered = async () => (await people.offersFor(driver, trip.pickup, trip.dropoff)).length;
  for (const [blocker, path] of [
    [driver, `/blocked-passengers/${rider.id}`],
    [rider, `/blocked-drivers/${driver.id}`],
  ]) {
    assert.equal(await offered(), 1);
    await blocker.put(path);
    assert.equal(await offered(), 0);
    await blocker.delete(path);
  }
});

test("a pickup outside the served countries keeps the driver's emergency number", async () => {
  const windsor = { lat: 42.31, lng: -83.03 };
  const driver = await people.driver({ countryCode: 'US', location: north(windsor, 3) });
  const trip = { pickup: windsor, dropoff: north(windsor, 5) };
  const ride = await people.ride(await people.passenger(), driver, 'requested', trip);
  assertHas(ride, { emergencyNumber: '911' });
});

test("a report's answer stays in the inbox when the other person asks for deletion", async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  const { data } = await report(rider, ride, 'lost_item');
  await reviewer.put(`/reports/${data.id}/close`, { reason: 'We have your bag.' });
  await driver.post('/me/deletion-request');
  const inbox = await rider.get('/notifications');
  assertHas(inbox[0], { kind: 'report_closed', body: 'We have your bag.' });
  assert.doesNotMatch(JSON.stringify(inbox), /Dana/);
});

test("a block changes nothing in the driver's summary", async () => {
  const { driver, rider } = await meet(people, 'completed');
  await rider.put(`/trusted-drivers/${driver.id}`);
  const before = await driver.get('/me/driver-summary');
  await rider.put(`/blocked-drivers/${driver.id}`);
  assert.deepEqual(await driver.get('/me/driver-summary'), before);
});
