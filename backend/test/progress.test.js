import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '#common/limits.js';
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

const scoreOf = async (driver) => (await driver.get('/me/trust-score')).score;
const lastEvent = async (person, ride) => (await reread(person, ride)).events.at(-1);
const wrongPin = ({ pin }) => ({ pin: pin === '0000' ? '1111' : '0000' });
const say = (person, ride, text) => person.call('POST', `/rides/${ride.id}/messages`, { text });

test('a whole ride tells the passenger of each step, and a repeated step changes nothing', async () => {
  const { driver, rider, ride } = await meet(people, 'requested');
  for (const name of ['accept', 'arrive', 'start', 'complete']) {
    const { data } = await step(driver, ride, name);
    service.clock.advance(MINUTE_MS);
    assertHas(await step(driver, ride, name), { status: 200, data });
  }
  const { events } = await reread(rider, ride);
  const statuses = ['requested', 'accepted', 'arrived', 'in_progress', 'completed'];
  assert.deepEqual(fieldOf(events, 'status'), statuses);
  assert.equal(new Date(events[4].createdAt) - new Date(events[1].createdAt), 3 * MINUTE_MS);
  assert.equal(pushesTo(service, rider, 'ride_update').length, 4);
  assertHas(await driver.get('/me/driver-summary'), { ridesCompleted: 1 });
});

test('the plate shows from acceptance, the position until the end, and a contact never', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  assert.deepEqual([ride.vehicle.plate, ride.driverPosition], [null, null]);
  await step(driver, ride, 'accept');
  const exact = north(trip.pickup, 0.123);
  await driver.put('/me/position', exact);
  const accepted = await reread(rider, ride);
  assert.equal(accepted.vehicle.plate, driver.vehicle.plate);
  assertHas(accepted.driverPosition, exact);

  await step(rider, ride, 'cancel', { reason: 'plans_changed' });
  assertHas(await reread(rider, ride), { driverPosition: null });
  for (const [reader, other] of [
    [rider, driver],
    [driver, rider],
  ]) {
    assert.ok(!JSON.stringify(await reader.get('/me/export')).includes(other.contact));
  }
});

test("the PIN is the passenger's alone, and starting needs it", async () => {
  const { driver, ride } = await meet(people, 'arrived', { requirePin: true });
  assert.match(ride.pin, /^\d{4}$/);
  assertHas(await reread(driver, ride), { pin: undefined, pinRequired: true });
  await refused(step(driver, ride, 'start'), 400, /PIN/);
  for (const pin of ['12', '12345', 'none']) {
    await refused(step(driver, ride, 'start', { pin }), 400, /must be 4 digits/);
  }
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await refused(step(driver, ride, 'start', wrongPin(ride)), 400, new RegExp(`${left} left`));
  }
  const typed = [...ride.pin].join(' ');
  assertHas((await step(driver, ride, 'start', { pin: typed })).data, { status: 'in_progress' });
});

test("five wrong PINs cancel the ride at nobody's cost", async () => {
  const { driver, rider, ride } = await meet(people, 'arrived', { requirePin: true });
  for (let tries = 0; tries < 4; tries++) await step(driver, ride, 'start', wrongPin(ride));
  await refused(step(driver, ride, 'start', wrongPin(ride)), 409, /Too many wrong PINs/);
  await refused(step(driver, ride, 'start', { pin: ride.pin }), 409);
  assertHas(await lastEvent(rider, ride), { status: 'cancelled', actor: 'server' });
  assert.equal(await scoreOf(driver), 70);
});

test("a driver's cancellation needs a reason and costs them; their words stay off the event", async () => {
  const { driver, rider, ride } = await meet(people, 'accepted');
  await refused(step(driver, ride, 'cancel', { reason: ' ' }), 400, /reason/);
  await step(driver, ride, 'cancel', { reason: 'Flat tyre outside 12 Mill Lane' });
  assertHas(await reread(rider, ride), { endNote: 'Flat tyre outside 12 Mill Lane' });
  assertHas(await lastEvent(rider, ride), { actor: 'driver', reason: 'other' });
  assert.equal(await scoreOf(driver), 67);
});

test('a no-show is free, 5 minutes after arriving, with a fresh position within 300 m', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'accepted');
  const claim = () => step(driver, ride, 'cancel', { reason: 'no_show' });
  service.clock.advance(10 * MINUTE_MS);
  await refused(claim(), 409, /5 minutes/);
  await step(driver, ride, 'arrive');
  service.clock.advance(5 * MINUTE_MS - 1);
  await refused(claim(), 409, /5 minutes/);
  service.clock.advance(1);
  await driver.put('/me/position', north(trip.pickup, 0.301));
  await refused(claim(), 409, /300 m/);
  await driver.put('/me/position', north(trip.pickup, 0.299));
  service.clock.advance(2 * MINUTE_MS + 1);
  await refused(claim(), 409, /last 2 minutes/);
  await driver.put('/me/position', north(trip.pickup, 0.299));
  service.clock.advance(2 * MINUTE_MS);
  await claim();
  assertHas(await lastEvent(rider, ride), { status: 'cancelled', reason: 'no_show' });
  assert.equal(await scoreOf(driver), 70);
});

for (const [status, hours, ending] of [
  ['accepted', 2, 'cancelled'],
  ['arrived', 2, 'cancelled'],
  ['in_progress', 12, 'completed'],
]) {
  test(`a ride left ${status} for ${hours} hours is ${ending} by the server`, async () => {
    const { driver, rider, ride } = await meet(people, status);
    service.clock.advance(hours * HOUR_MS - 1);
    await service.runJob('deadlines');
    assertHas(await reread(rider, ride), { status });
    service.clock.advance(1);
    await service.runJob('deadlines');
    assertHas(await lastEvent(rider, ride), { status: ending, actor: 'server' });
    assert.equal(await scoreOf(driver), 70);
  });
}

test('messages pass from acceptance to the end, and stay readable', async () => {
  const { driver, rider, ride } = await meet(people, 'requested');
  assert.deepEqual(await rider.get(`/rides/${ride.id}/messages`), []);
  await refused(say(rider, ride, 'Hello?'), 409, 'messages_closed');
  await step(driver, ride, 'accept');
  const texts = ['<script>alert(1)</script> ${name}', "'; drop table rides; --"];
  await say(rider, ride, texts[0]);
  await say(driver, ride, texts[1]);
  await refused(say(rider, ride, ' \n '), 400, /required/);
  await refused(say(rider, ride, 'x'.repeat(501)), 400, /500/);
  await step(rider, ride, 'cancel');
  await refused(say(driver, ride, 'Bye'), 409, 'messages_closed');

  assert.deepEqual(fieldOf(await readAll(driver, `/rides/${ride.id}/messages`, 1), 'text'), texts);
  assert.deepEqual(fieldOf(pushesTo(service, driver, 'ride_message'), 'body'), [texts[0]]);
});

const INTERRUPTIONS = {
  'cover lapses': async () => {
    service.clock.set('2030-03-13T00:00:00Z');
    await service.runJob('standings');
  },
  'the driver is suspended': ({ driver }) => people.suspend(driver),
  'the passenger is suspended': ({ rider }) => people.suspend(rider),
  'the driver asks for deletion': ({ driver }) => driver.post('/me/deletion-request'),
  'the passenger asks for deletion': ({ rider }) => rider.post('/me/deletion-request'),
};

test('a suspended person may repeat only a completion of their own', async () => {
  const { driver, rider, ride } = await meet(people, 'completed');
  await people.suspend(rider);
  await refused(step(rider, ride, 'complete'), 403, 'suspended');
  await refused(step(rider, { id: 'none' }, 'complete'), 404, 'malformed_id');
  await people.suspend(driver);
  assertHas(await step(driver, ride, 'complete'), { status: 200 });
});

function meetBeforeMidnight(status) {
  service.clock.set('2030-03-12T23:59:30Z');
  return meet(people, status, { driver: { insuranceDays: 0 } });
}

for (const [event, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`when ${event}, a ride not yet started is cancelled at no cost, and both are told`, async () => {
    const met = await meetBeforeMidnight('arrived');
    await interrupt(met);
    assertHas(await lastEvent(met.rider, met.ride), { status: 'cancelled', actor: 'server' });
    for (const person of [met.rider, met.driver]) {
      assert.match(pushesTo(service, person, 'ride_update').at(-1).title, /cancelled/);
    }
    const { factors } = await met.driver.get('/me/trust-score');
    assertHas(factors.at(-1), { name: 'cancellations', contribution: 0 });
  });

  test(`when ${event}, a ride in progress is seen through`, async () => {
    const met = await meetBeforeMidnight('in_progress');
    const { driver, rider, ride, trip } = met;
    await interrupt(met);
    assertHas(await driver.put('/me/position', trip.dropoff), { tracking: true });
    for (const person of [rider, driver]) assert.equal((await say(person, ride, 'Hi')).status, 201);
    const finisher = event.includes('passenger') ? rider : driver;
    const { data } = await step(finisher, ride, 'complete');
    assertHas(data, { status: 'completed' });
    assertHas(await step(finisher, ride, 'complete'), { status: 200, data });
    assertHas(await driver.get('/me/offer'), { online: finisher === rider });
  });
}

test('a message sent again with its clientId is stored once', async () => {
  const { driver, rider, ride } = await meet(people, 'accepted');
  const message = { text: 'By the gate', clientId: randomUUID() };
  const send = (person) => person.call('POST', `/rides/${ride.id}/messages`, message);
  const { data } = await send(rider);
  assertHas(await send(rider), { data: { ...data, id: message.clientId } });
  await refused(send(driver), 409, /clientId/);
  assert.equal(pushesTo(service, driver, 'ride_message').length, 1);
});
