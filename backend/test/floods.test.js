// One account does too much. What that costs everyone else is timed in the benchmark.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import pLimit from 'p-limit';
import {
  DAY_MS,
  DOCUMENTS_PER_DAY,
  HOUR_MS,
  MAX_FLEET_VEHICLES,
  MAX_SESSIONS,
  MAX_SOCKETS,
  MINUTE_MS,
  REQUESTS_AT_ONCE,
} from '#common/limits.js';
import { problem } from '../src/errors.js';
import { apiRoutes } from '../src/routes/index.js';
import { EXPORT, get, put, streamAs } from '../src/routes/route.js';
import { inLane, PHOTOS, REQUESTS } from '../src/services/work/lanes.js';
import { multipart } from './support/client.js';
import { PHOTO } from './support/people.js';
import { eventually } from './support/processes.js';
import { listenAs } from './support/sockets.js';
import { assertHas, meet, pushesTo, refused, step, useService } from './support/suite.js';

// Requests to these routes stay under way until the test lets them go.
const held = [];
const hold = () => new Promise((letGo) => held.push(letGo));
const untilHeld = (count) => eventually(() => assert.equal(held.length, count));
const letAllGo = () => held.splice(0).forEach((letGo) => letGo());

let endlessStreams = 0;
const STREAMS = {
  async *slow() {
    yield 'first ';
    await hold();
    yield 'last';
  },
  async *refused() {
    yield await Promise.reject(problem('admin_only'));
  },
  async *broken() {
    yield 'first ';
    await hold();
    throw new Error('Broke halfway');
  },
  async *endless() {
    endlessStreams++;
    try {
      for (;;) yield 'more '.repeat(100_000);
    } finally {
      endlessStreams--;
    }
  },
};

const { service, people, takeErrors } = await useService({
  extraRoutes: [
    get('/held', {}, hold),
    get('/held-photo', { lane: PHOTOS }, hold),
    put('/held', {}, hold),
    ...Object.entries(STREAMS).map(([name, chunks]) =>
      get(`/stream/${name}`, { ...EXPORT, send: streamAs('text') }, chunks),
    ),
  ],
});

/** For the routes above, which are not in openapi.yaml. */
const ask = ({ token }, path, options) =>
  fetch(`${service.url}/api${path}`, { headers: { authorization: `Bearer ${token}` }, ...options });

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

/** Races `count` requests, of which exactly `allowed` must succeed. Gives the last refusal. */
async function assertAllows(allowed, count, send, status = 429) {
  // Few enough at once that none runs out of patience on a slow machine.
  const inTurn = pLimit(8);
  const replies = await Promise.all(times(count, (at) => inTurn(send, at)));
  const refusals = replies.filter((reply) => reply.status >= 300);
  assert.equal(refusals.length, count - allowed, refusals[0]?.error.message);
  for (const refusal of refusals) await refused(refusal, status, /^Too many .*: the limit is \d/);
  return refusals.at(-1);
}

const addDocument = (person, headers) =>
  person.call(
    'POST',
    '/documents',
    {
      type: 'licence',
      issuer: 'Sample Authority',
      number: 'AB 123456',
      issueDate: service.dateIn(-100),
      expiryDate: service.dateIn(100),
    },
    headers,
  );

const addVehicle = (person, at, fields) =>
  person.call('POST', '/vehicles', {
    ...{ make: 'Toyota', model: 'Prius', colour: 'Silver', seats: 4 },
    plate: `NEW ${at}`,
    ...fields,
  });

test('20 requests run, 100 wait and the rest are refused, across all of an account’s sessions', async () => {
  const { running, waiting } = REQUESTS_AT_ONCE;
  const [person, bystander] = [await people.passenger(), await people.passenger()];
  const elsewhere = await people.signIn(person.contact);
  const underWay = times(running, () => ask(person, '/held'));
  await untilHeld(running);

  const more = times(waiting + 1, () => elsewhere.call('GET', '/me'));
  const first = await Promise.race(more);
  await refused(first, 429, /^Too many requests at once: the limit is 20\./);
  assert.equal(first.headers.get('retry-after'), '1');
  await bystander.get('/me');

  letAllGo();
  const replies = await Promise.all([...underWay, ...more]);
  assert.equal(replies.filter(({ status }) => status === 200).length, running + waiting);
});

test('work that has waited too long for a turn is refused, and never runs', async () => {
  const lane = { what: 'things', running: 1, waiting: 1, waitMs: 1 };
  const first = inLane(lane, 'one', hold);
  await assert.rejects(inLane(lane, 'one', assert.fail), { code: 'too_busy' });
  letAllGo();
  await first;
  assert.equal(await inLane(lane, 'one', () => 'free'), 'free');
});

test('photos keep no ride step or position waiting', async () => {
  const withPhotos = apiRoutes.filter(({ images, path }) => images || /files|portrait$/.test(path));
  for (const { path, lane } of withPhotos) assert.notEqual(lane, REQUESTS, path);

  const { driver, ride, trip } = await meet(people, 'accepted');
  const photos = times(PHOTOS.running, () => ask(driver, '/held-photo'));
  await untilHeld(PHOTOS.running);
  await driver.put('/me/position', trip.pickup);
  assertHas((await step(driver, ride, 'arrive')).data, { status: 'arrived' });
  letAllGo();
  await Promise.all(photos);
});

// The embedded database has one connection, which any transaction holds.
if (!service.parts.database.embedded) {
  test("an account's slow changes hold two connections, and leave the rest to others", async () => {
    const [person, bystander] = [await people.passenger(), await people.passenger()];
    const changes = times(REQUESTS_AT_ONCE.running, () => ask(person, '/held', { method: 'PUT' }));
    await untilHeld(2);
    await bystander.patch('/me', { displayName: 'Unhindered' });
    assert.equal(held.length, 2);

    const releasing = setInterval(letAllGo);
    const replies = await Promise.all(changes).finally(() => clearInterval(releasing));
    assert.ok(replies.every(({ ok }) => ok));
  });
}

test('40 documents a day, and a repeat of one costs nothing', async () => {
  const person = await people.passenger();
  const key = { 'idempotency-key': 'first' };
  const { data } = await addDocument(person, key);
  const refusal = await assertAllows(DOCUMENTS_PER_DAY - 1, 50, () => addDocument(person));
  assertHas(refusal.error, {
    code: 'rate_limited',
    message: 'Too many new documents: the limit is 40 in 24 hours. Try again in 24 hours.',
  });
  assert.equal(refusal.headers.get('retry-after'), '86400');
  assertHas(await addDocument(person, key), { status: 201, data });

  service.clock.advance(DAY_MS);
  assertHas(await addDocument(person), { status: 201 });
});

test('40 uploads a day, failed ones too, and a refused one stores nothing', async () => {
  const person = await people.passenger();
  const { data } = await addDocument(person);
  const upload = (files, headers) =>
    person.call('POST', `/documents/${data.id}/files`, multipart({ files }), headers);
  const key = { 'idempotency-key': 'first' };
  await upload(PHOTO, key);
  await upload(PHOTO, key);
  await Promise.all(times(DOCUMENTS_PER_DAY - 1, () => refused(upload(Buffer.from('text')), 415)));

  await refused(upload(PHOTO), 429, /^Too many uploads: the limit is 40 in 24 hours/);
  assertHas(await upload(PHOTO, key), { status: 201 });
  assert.equal((await service.sql('select from files where owner_id = $1', [person.id])).length, 1);

  service.clock.advance(DAY_MS);
  assertHas(await upload(PHOTO), { status: 201 });
});

test('200 MB of photos a day, and 25 more for each fleet vehicle', async () => {
  const operator = await people.operator();
  const { data } = await addDocument(operator);
  const upload = (headers) =>
    operator.call('POST', `/documents/${data.id}/files`, multipart({ files: PHOTO }), headers);
  const key = { 'idempotency-key': 'first' };
  const [stored] = (await upload(key)).data.fileKeys;
  const weigh = (megabytes) =>
    service.sql('update files set megabytes = $1 where key = $2', [megabytes, stored]);

  await weigh(200);
  await refused(upload(), 429, /^Too many megabytes of photos: the limit is 200 in 24 hours/);
  assertHas(await upload(key), { status: 201 });
  await addVehicle(operator, 0, { fleetId: operator.fleet.id });
  assertHas(await upload(), { status: 201 });
  await weigh(225);
  await refused(upload(), 429, /the limit is 225/);
  service.clock.advance(DAY_MS);
  assertHas(await upload(), { status: 201 });
});

test('two place searches run at once, and hold up nothing else', async () => {
  const { lane } = apiRoutes.find(({ path }) => path === '/places');
  const person = await people.passenger();
  const underWay = times(2, () => inLane(lane, person.id, hold));
  const third = person.get('/places?q=London&near=51.5,0').then(() => held.length);
  await person.get('/me');
  letAllGo();
  await Promise.all(underWay);
  assert.deepEqual([lane.running, await third], [2, 0]);
});

test('5 identity submissions a day', async () => {
  const person = await people.passenger();
  for (let round = 0; round < 5; round++) {
    await people.decide((await people.submitIdentity(person)).id, 'rejected');
  }
  await assert.rejects(people.submitIdentity(person), /429: Too many identity submissions/);
});

test('20 vehicles, of which a removed one is not one', async () => {
  const person = await people.passenger();
  const refusal = await assertAllows(20, 25, (at) => addVehicle(person, at), 409);
  assert.equal(refusal.error.message, 'Too many vehicles: the limit is 20.');
  await person.delete(`/vehicles/${(await person.get('/vehicles'))[0].id}`);
  assertHas(await addVehicle(person, 25), { status: 201 });
});

test('an operator has 10 fleets of 2,000 vehicles, and 5 more documents a day for each vehicle', async () => {
  const operator = await people.operator();
  const inFleet = { fleetId: operator.fleet.id };
  await assertAllows(9, 12, (at) => operator.call('POST', '/fleets', { name: `Fleet ${at}` }), 409);

  await addVehicle(operator, 'A', inFleet);
  await assertAllows(DOCUMENTS_PER_DAY + 5, 48, () => addDocument(operator));

  await service.sql(
    `insert into vehicles (owner_id, fleet_id, make, model, colour, plate, seats, created_at)
     select $1, $2, 'Toyota', 'Prius', 'Silver', 'OLD ' || n, 4, $3
     from generate_series(1, ${MAX_FLEET_VEHICLES - 3}) n`,
    [operator.id, operator.fleet.id, service.clock.now()],
  );
  await assertAllows(2, 4, (at) => addVehicle(operator, at, inFleet), 409);
  assertHas(await addVehicle(operator, 'B'), { status: 201 });
});

test('booking and cancelling rings one driver 5 times, and all drivers 30 times, in 10 minutes', async () => {
  const { rider, driver, trip } = await meet(people);
  const request = (chosen, status) => people.ride(rider, chosen, status, trip);
  await request(driver, 'completed');
  await step(driver, await request(driver, 'accepted'), 'cancel', { reason: 'vehicle_problem' });

  async function pester(chosen) {
    await step(chosen, await request(chosen), 'decline');
    for (let round = 0; round < 4; round++) await step(rider, await request(chosen), 'cancel');
  }
  await pester(driver);
  await assert.rejects(request(driver), /429: .* to this driver: the limit is 5 in 10 minutes/);
  assert.equal(pushesTo(service, driver, 'ride_request').length, 2 + 5);

  const newDriver = () => people.driver({ location: trip.pickup });
  for (let round = 0; round < 5; round++) await pester(await newDriver());
  await assert.rejects(request(await newDriver()), /429: .* requests: the limit is 30/);

  service.clock.advance(10 * MINUTE_MS);
  await driver.put('/me/position', trip.pickup);
  assertHas(await request(driver), { status: 'requested' });
});

test('30 messages a minute, which leaves the other side free to write', async () => {
  const { rider, driver, ride } = await meet(people, 'accepted');
  const write = (person) => person.call('POST', `/rides/${ride.id}/messages`, { text: 'Hello' });
  await assertAllows(30, 35, () => write(rider));
  assertHas(await write(driver), { status: 201 });
  service.clock.advance(MINUTE_MS);
  assertHas(await write(rider), { status: 201 });
});

test('one export at a time, until its last byte, and 10 in an hour', async () => {
  const person = await people.passenger();
  const slow = await ask(person, '/stream/slow');
  await refused(person.call('GET', '/me/export'), 429, /^Too many exports at once: the limit is 1/);
  await untilHeld(1);
  letAllGo();
  assert.equal(await slow.text(), 'first last');

  for (let round = 1; round < 10; round++) await person.get('/me/export');
  await refused(person.call('GET', '/me/export'), 429, /exports: the limit is 10 in 1 hour/);
  service.clock.advance(HOUR_MS);
  await person.get('/me/export');
});

test('a stream can be refused, is cut if it breaks, and stops when its reader leaves', async () => {
  const person = await people.passenger();
  assertHas((await (await ask(person, '/stream/refused')).json()).error, { code: 'admin_only' });

  const broken = await ask(person, '/stream/broken');
  await untilHeld(1);
  letAllGo();
  await assert.rejects(broken.text(), /terminated/);
  assert.equal(takeErrors()[0].err.message, 'Broke halfway');

  const { body } = await ask(person, '/stream/endless');
  assert.equal(endlessStreams, 1);
  await body.cancel();
  await eventually(() => assert.equal(endlessStreams, 0));
});

test('past 20 sessions or 20 sockets, the oldest gives way', async (t) => {
  const sessions = [await people.passenger()];
  while (sessions.length <= MAX_SESSIONS) {
    service.clock.advance(HOUR_MS);
    sessions.push(await people.signIn(sessions[0].contact));
  }
  await refused(sessions[0].call('GET', '/me'), 401);

  const listen = async () => (await listenAs(t, service, sessions[1].token)).socket;
  const oldestClosed = once(await listen(), 'disconnect');
  const newer = await Promise.all(times(MAX_SOCKETS, listen));
  await oldestClosed;
  assert.ok(newer.every(({ connected }) => connected));
});

test('an upload that is dropped while it waits gives up its turn', async () => {
  const person = await people.passenger();
  const { id, fileKeys } = await people.addDocument(person, { outcome: null });
  const photos = times(PHOTOS.running, () => ask(person, '/held-photo'));
  await untilHeld(PHOTOS.running);
  const headers = {
    authorization: `Bearer ${person.token}`,
    'content-type': 'multipart/form-data; boundary=part',
  };
  for (let round = 0; round < PHOTOS.running; round++) {
    const upload = request(`${service.url}/api/documents/${id}/files`, { method: 'POST', headers });
    upload.write('--part', () => upload.socket.end());
    await Promise.race([once(upload, 'error'), once(upload, 'response')]);
  }
  letAllGo();
  await Promise.all(photos);
  assertHas(await person.call('GET', `/files/${fileKeys[0]}`), { status: 200 });
});

test('a compressed body is refused', async () => {
  const person = await people.passenger();
  await refused(person.call('PATCH', '/me', {}, { 'content-encoding': 'gzip' }), 415);
});

test('a body that is cut short is not logged as an outage', async () => {
  const person = await people.passenger();
  const headers = { 'content-type': 'application/json' };
  const cut = request(`${service.url}/api/auth/code`, { method: 'POST', headers });
  cut.write('{', () => cut.socket.end());
  await Promise.race([once(cut, 'error'), once(cut, 'response')]);
  await person.get('/me');
  assert.deepEqual(takeErrors(), []);
});
