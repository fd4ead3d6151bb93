import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '#common/limits.js';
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

const noticesOf = async (person, kind) =>
  (await person.get('/notifications')).filter((notice) => notice.kind === kind);
const latestNews = async (person) => (await noticesOf(person, 'ride_update'))[0];
const cancellationsOf = async (driver) => (await driver.get('/me/trust-score')).factors[3].value;
const otherThan = (pin) => (pin === '0000' ? '1111' : '0000');

async function arriveFrom(km, booking) {
  const met = await meet(people, 'accepted', booking);
  await met.driver.put('/me/position', north(met.trip.pickup, km));
  await step(met.driver, met.ride, 'arrive');
  return met;
}

test('a driver within 500 m is believed', async () => {
  const { driver, rider, ride } = await arriveFrom(0.49);
  assertHas(await reread(rider, ride), { pin: null, arrivalDoubted: false });
  assertHas(await latestNews(rider), { title: 'Dana S. has arrived' });
  assertHas(await step(driver, ride, 'start'), { status: 200 });
});

test("a driver further away is not, and cannot start without the passenger's PIN", async () => {
  const { driver, rider, ride } = await arriveFrom(3);
  const { title, body } = await latestNews(rider);
  assert.equal(title, 'We cannot see Dana S. at the pickup');
  assert.match(body, /last seen 1\.9 mi from the pickup/);
  assertHas(await reread(driver, ride), { pin: undefined, pinRequired: true });
  await refused(step(driver, ride, 'start'), 400, /PIN/);
  await refused(step(driver, ride, 'complete'), 409);
  const { pin } = await reread(rider, ride);
  assertHas(await step(driver, ride, 'start', { pin }), { status: 200 });
});

test('a position older than 120 seconds proves nothing', async () => {
  for (const [seconds, arrivalDoubted] of [
    [120, false],
    [121, true],
  ]) {
    const { driver, ride } = await meet(people, 'accepted');
    service.clock.advance(seconds * SECOND_MS);
    assertHas((await step(driver, ride, 'arrive')).data, { arrivalDoubted });
  }
});

test('an added PIN lapses for good once the car is there, and the passenger is told once', async () => {
  const { driver, rider, ride, trip } = await arriveFrom(0.51);
  await driver.put('/me/position', north(trip.pickup, 0.6));
  assertHas(await reread(driver, ride), { pinRequired: true });
  const there = () => driver.put('/me/position', trip.pickup);
  await Promise.all([there(), there()]);
  await driver.put('/me/position', north(trip.pickup, 2));
  assertHas(await reread(rider, ride), { pin: null, pinRequired: false, arrivalDoubted: false });
  assert.deepEqual(fieldOf(await noticesOf(rider, 'ride_update'), 'title'), [
    'Dana S. has arrived',
    'We cannot see Dana S. at the pickup',
    'Dana S. is on the way',
  ]);
  assertHas(await step(driver, ride, 'start'), { status: 200 });
});

test("a passenger's own PIN never lapses", async () => {
  const { driver, rider, ride, trip } = await arriveFrom(3, { requirePin: true });
  await driver.put('/me/position', trip.pickup);
  assertHas(await reread(rider, ride), { pin: ride.pin, arrivalDoubted: false });
});

test("five wrong tries are the driver's cancellation only at an added PIN", async () => {
  for (const [requirePin, share] of [
    [false, 0.05],
    [true, 0],
  ]) {
    const { driver, rider, ride } = await arriveFrom(3, { requirePin });
    const pin = otherThan((await reread(rider, ride)).pin);
    for (let tries = 1; tries < 5; tries++)
      await refused(step(driver, ride, 'start', { pin }), 400, 'wrong_pin');
    await refused(step(driver, ride, 'start', { pin }), 409, 'too_many_pins');
    assertHas(await reread(rider, ride), { status: 'cancelled' });
    assert.equal(await cancellationsOf(driver), share);
  }
});

test('a ride off its way asks the passenger once, muted or not, and the driver cannot tell', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'in_progress');
  await rider.patch('/me', { mutedTopics: ['rides', 'messages', 'account'] });
  await rider.post('/devices', { token: 'phone-off-its-way', platform: 'ios' });
  // The trip is 3 km, so the two distances may add up to 7.5.
  await driver.put('/me/position', north(trip.pickup, -2.24));
  assert.deepEqual(await noticesOf(rider, 'ride_check'), []);

  const driversView = async () => [
    { ...(await reread(driver, ride)), driverPosition: null },
    await driver.get('/notifications'),
  ];
  const before = await driversView();
  service.clock.advance(SECOND_MS);
  const stray = () => driver.put('/me/position', north(trip.pickup, -2.26));
  await Promise.all([stray(), stray()]);
  assert.deepEqual(await driversView(), before);
  assert.ok((await reread(rider, ride)).safetyCheckAt);

  await step(driver, ride, 'complete');
  assert.deepEqual(fieldOf(await noticesOf(rider, 'ride_check'), 'title'), ['Are you all right?']);
  await service.runJob('pushes');
  const pushed = service.pushes.filter(({ userId }) => userId === rider.id);
  assert.equal(pushed.filter(({ data }) => data.kind === 'ride_check').length, 1);
});

test('so does a driver who completes more than 1 km from the drop-off', async () => {
  for (const [role, km, asked] of [
    ['driver', 0.99, 0],
    ['driver', 1.01, 1],
    ['rider', 2, 0],
  ]) {
    const met = await meet(people, 'in_progress');
    await met.driver.put('/me/position', north(met.trip.dropoff, -km));
    await step(met[role], met.ride, 'complete');
    assert.equal((await noticesOf(met.rider, 'ride_check')).length, asked, `${role}, ${km} km`);
  }
});

test('"Felt unsafe" after the start blocks and reports, and the passenger sees an ordinary completion', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'in_progress');
  const why = { reason: 'felt_unsafe', note: 'He kicked the seat' };
  assertHas((await step(driver, ride, 'complete', why)).data, {
    status: 'completed',
    blocked: true,
  });
  await step(driver, ride, 'complete', why);
  assert.deepEqual(fieldOf(await driver.get(`/rides/${ride.id}/reports`), 'text'), [
    'Felt unsafe: He kicked the seat',
  ]);
  assert.equal(await cancellationsOf(driver), 0);

  assertHas((await reread(rider, ride)).events.at(-1), { step: 'complete', reason: null });
  await rider.post(`/rides/${ride.id}/rating`, { rating: 4 });
  assert.doesNotMatch(JSON.stringify(await rider.get('/me/export')), /unsafe|kicked/i);
  assert.deepEqual(await people.offersFor(rider, trip.pickup, trip.dropoff), []);
});

test('a driver keeps no place or words of a request that they never accepted', async () => {
  const endings = [
    ({ driver, ride }) => step(driver, ride, 'decline'),
    ({ rider, ride }) => step(rider, ride, 'cancel', { reason: 'Still at the blue door' }),
    () => service.clock.advance(61 * SECOND_MS) && service.runJob('deadlines'),
  ];
  for (const end of endings) {
    const met = await meet(people, 'requested', { note: 'By the blue door' });
    const { driver, rider, ride, trip } = met;
    assertHas(await reread(driver, ride), { pickup: trip.pickup, note: 'By the blue door' });
    await end(met);
    const pickup = { lat: null, lng: null, addressText: 'Address removed' };
    assertHas(await reread(driver, ride), { pickup, dropoff: pickup, note: null });
    const paths = ['/rides', '/notifications', '/me/export'];
    const kept = JSON.stringify(await Promise.all(paths.map((path) => driver.get(path))));
    assert.doesNotMatch(kept, /Market Square|North Station|blue door/);
    assertHas(await reread(rider, ride), { ...trip, note: 'By the blue door' });
  }
});
