import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { ANSWER_WINDOW_MS, HOUR_MS } from '#common/limits.js';
import { deliverPushes, registerDevice } from '../src/services/notices/pushes.js';
import { transact } from '../src/services/work/unit.js';
import { asLogged, startPushRelay } from './support/senders.js';
import { assertHas, fieldOf, meet, step, useService } from './support/suite.js';

const relay = await startPushRelay();
afterEach(() => void Object.assign(relay, { errors: {}, answer: null }));

const { service, people, takeErrors } = await useService({
  env: { PUSH_GATEWAY_URL: `http://${relay.host}/api/push`, IOS_BUNDLE_ID: 'com.example.rides' },
});

async function deliver() {
  await service.runJob('pushes');
  return relay.received.splice(0);
}

/** As a process of its own would: with no regard for this one's jobs. */
const deliverElsewhere = () => deliverPushes(service.parts);

/** Someone who is signed in on each of these phones. Gives their last session. */
async function personWith(phones) {
  let person = await people.passenger();
  for (const [token, platform] of Object.entries(phones)) {
    // A contact gets only a few codes an hour.
    service.clock.advance(HOUR_MS);
    person = await people.signIn(person.contact);
    await person.post('/devices', { token, platform });
  }
  return person;
}

async function queue(person, count = 1) {
  const titles = Array.from({ length: count }, (_, at) => `Push ${String(at).padStart(3, '0')}`);
  for (const title of titles) await service.parts.pushSender.send(person.id, title, 'Hello');
  return titles;
}

test("a push reaches each phone once, in Gorush's format", async () => {
  const person = await personWith({ iphone: 'ios', pixel: 'android', laptop: 'web' });
  const { id } = await people.addDocument(person);

  const [ios, android] = (await deliver()).sort((one, other) => one.platform - other.platform);
  const text = { title: 'Licence approved', message: 'Checked against the photos.' };
  assertHas(ios, { ...text, tokens: ['iphone'], platform: 1, topic: 'com.example.rides' });
  assertHas(android, { ...text, tokens: ['pixel'], platform: 2, topic: undefined });
  assertHas(android.data, { kind: 'document_decision', documentId: id });
  assert.deepEqual(await service.sql('select from outbox'), []);
});

test('a backlog waits out a relay that is down, then drains in order', async () => {
  const titles = await queue(await personWith({ backlog: 'ios' }), 250);
  await relay.whileDown(deliver);
  await relay.whileDown(deliver, (socket) => socket.destroy());
  relay.answer = (res) => res.writeHead(502).end();
  await deliver();
  relay.answer = null;

  const logged = takeErrors();
  assert.equal(logged.filter(({ message }) => /stay queued/.test(message)).length, 3);
  assert.doesNotMatch(asLogged(logged), /backlog|Hello/);
  assert.deepEqual(fieldOf(await deliver(), 'title'), titles);
});

test('a session has one device, however many it registers', async () => {
  const person = await people.passenger();
  const register = (token) => person.post('/devices', { token, platform: 'ios' });
  await Promise.all(Array.from({ length: 50 }, (_, at) => register(`old-${at}`)));
  await register('latest');
  await queue(person);
  assert.deepEqual(fieldOf(await deliver(), 'tokens'), [['latest']]);
});

test('a ride request goes ahead of a backlog, and not at all once withdrawn or missed', async () => {
  const talkative = await personWith({ talkative: 'ios' });
  const { driver, rider, trip } = await meet(people);
  await driver.post('/devices', { token: 'dashboard', platform: 'android' });
  const request = () => people.ride(rider, driver, 'requested', trip);
  const kindsSent = async () => (await deliver()).map(({ data }) => data.kind);

  await queue(talkative, 150);
  const ride = await request();
  assert.equal((await kindsSent()).lastIndexOf('ride_request'), 0);
  await step(driver, ride, 'decline');

  await step(rider, await request(), 'cancel');
  assert.deepEqual(await kindsSent(), ['ride_update']);

  await request();
  service.clock.advance(ANSWER_WINDOW_MS);
  assert.deepEqual(await kindsSent(), []);
});

test('servers that share a database send each push once', async () => {
  const titles = await queue(await personWith({ shared: 'android' }), 350);
  await Promise.all([deliverElsewhere(), deliverElsewhere(), deliverElsewhere()]);
  assert.deepEqual(fieldOf(await deliver(), 'title').sort(), titles);
});

test('a batch that may have gone out is never repeated', async () => {
  const person = await personWith({ unsure: 'ios' });
  for (const answer of [(res) => res.destroy(), (res) => res.writeHead(504).end()]) {
    await queue(person);
    relay.answer = answer;
    assert.equal((await deliver()).length, 1);
    assert.match(takeErrors()[0].message, /not repeated/);
    assert.deepEqual(await deliver(), []);
  }
});

test('a reminder whose push fails is logged, its row stays, and it is not sent again', async () => {
  const person = await personWith({ unlucky: 'ios' });
  const { id } = await people.addDocument(person, { days: 7 });
  await deliver();
  relay.errors.unlucky = 'InternalServerError';
  await service.runJob('reminders');
  assert.deepEqual(fieldOf(await deliver(), 'title'), ['Licence expires in 7 days']);
  assert.equal(takeErrors().length, 1);

  await service.runJob('reminders');
  assert.deepEqual(await deliver(), []);
  const rows = await service.sql('select threshold from reminders_sent where document_id = $1', [
    id,
  ]);
  assert.deepEqual(rows, [{ threshold: 7 }]);
});

test('a batch whose server died while sending it is not sent by the next one', async () => {
  await queue(await personWith({ crash: 'ios' }));
  await new Promise((taken) => {
    const neverReturns = () => new Promise(taken);
    const pushGateway = { ...service.parts.pushGateway, deliver: neverReturns };
    deliverPushes({ ...service.parts, pushGateway });
  });
  assert.deepEqual(await deliver(), []);
});

test("a dead token is dropped, and none for a failure that may be the relay's", async () => {
  const dead = [
    ['ios', 'Unregistered'],
    ['ios', 'ExpiredToken'],
    ['android', 'Requested entity was not found.'],
    ['android', 'NotRegistered'],
    ['android', 'The registration token is not a valid FCM registration token'],
  ];
  const alive = [
    ['ios', undefined],
    ['ios', 'BadDeviceToken'],
    ['ios', 'DeviceTokenNotForTopic'],
    ['ios', 'ExpiredProviderToken'],
    ['ios', 'Post "https://api.push.apple.com/3/device/token-9": i/o timeout'],
    ['android', 'SenderId mismatch'],
    ['android', 'Request contains an invalid argument.'],
    ['android', 'The service is currently unavailable.'],
  ];
  const phones = [...dead, ...alive].map(([platform, error], at) => {
    relay.errors[`token-${at}`] = error;
    return [`token-${at}`, platform];
  });
  const person = await personWith(Object.fromEntries(phones));
  await queue(person);
  assert.equal((await deliver()).length, phones.length);
  const logged = asLogged(takeErrors());
  assert.match(logged, /ios: BadDeviceToken/);
  assert.doesNotMatch(logged, /token-/);

  relay.errors = {};
  await queue(person);
  assert.deepEqual(
    (await deliver()).flatMap(({ tokens }) => tokens).sort(),
    fieldOf(phones.slice(dead.length), 0).sort(),
  );
});

test('a phone that signs out while it registers is told that it is signed out', async () => {
  const caller = { id: (await people.passenger()).id, sessionId: randomUUID() };
  const register = (unit) => registerDevice(unit, { token: 'leaving', platform: 'ios' });
  await assert.rejects(transact(service.parts, caller, register), { code: 'signed_out' });
});

test("field case: B, on the phone that A used, gets none of A's pushes", async () => {
  const first = await personWith({ family: 'ios' });
  await people.addDocument(first);
  const second = await personWith({ family: 'ios' });
  await people.addDocument(first);
  assert.deepEqual(await deliver(), []);

  await people.addDocument(second);
  assert.equal((await deliver()).length, 1);
  await people.addDocument(second);
  await second.post('/auth/sign-out');
  assert.deepEqual(await deliver(), []);
});
