import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { DAY_MS } from '#common/limits.js';
import { listenAs } from './support/sockets.js';
import { assertHas, meet, refused, reread, step, useService } from './support/suite.js';

const { service, people } = await useService({ onDisk: true });

test('a socket needs a valid token, and signing out ends it', { timeout: 60_000 }, async (t) => {
  for (const token of [undefined, 'nonsense', { a: 1 }]) {
    await assert.rejects(listenAs(t, service, token), /Sign in/);
  }
  const person = await people.passenger();
  const { socket } = await listenAs(t, service, person.token);
  await Promise.all([once(socket, 'disconnect'), person.post('/auth/sign-out')]);
  await assert.rejects(listenAs(t, service, person.token), /Sign in/);
});

test("field case: the passenger sees a driver's cancellation at once, and can book again", async (t) => {
  const { driver, rider, trip } = await meet(people);
  const outsider = await people.passenger();
  const [ofRider, ofDriver, ofOutsider] = await Promise.all(
    [rider, driver, outsider].map(({ token }) => listenAs(t, service, token)),
  );
  ofOutsider.socket.emit('join', `user:${rider.id}`);
  const ride = await people.ride(rider, driver, 'requested', { ...trip, requirePin: true });
  assertHas(await ofDriver.heard('ride:changed'), { id: ride.id, pin: undefined });
  await driver.put('/me/position', trip.dropoff);
  await step(driver, ride, 'accept');
  await driver.put('/me/position', trip.pickup);
  assertHas(await ofRider.heard('ride:position'), { rideId: ride.id, lat: trip.pickup.lat });
  await rider.post(`/rides/${ride.id}/messages`, { text: 'By the door' });
  assertHas(await ofDriver.heard('ride:message'), { text: 'By the door' });

  await step(driver, ride, 'cancel', { reason: 'vehicle_problem' });
  const told = await ofRider.heard('ride:changed', ({ status }) => status === 'cancelled');
  assert.deepEqual(told, await reread(rider, ride));
  assertHas(await people.ride(rider, driver, 'requested', trip), { status: 'requested' });

  await people.suspend(outsider);
  assertHas(await ofOutsider.heard('notification'), { kind: 'account' });
  assert.equal(ofOutsider.events.length, 1);
});

test('a driver’s other phone hears the switch go off and on, and a sign-out', async (t) => {
  const { driver, trip } = await meet(people);
  const { token } = await people.signIn(driver.contact);
  const { events, heard } = await listenAs(t, service, token);
  await driver.put('/me/offer', { online: false });
  await driver.put('/me/offer', { online: true, location: trip.pickup });
  await heard('offer:changed', ({ online }) => online);
  assert.deepEqual(
    events.splice(0).map(({ payload }) => payload.online),
    [false, true],
  );
  await driver.post('/auth/sign-out');
  assert.deepEqual(await heard('offer:changed'), { online: false });
});

test('a position of 0,0 moves no car, and positions leave other commits waiting for the disk', async (t) => {
  const { driver, rider, ride, trip } = await meet(people, 'accepted');
  const { heard } = await listenAs(t, service, rider.token);
  service.clock.advance(1000);
  const nowhere = { lat: 0, lng: 0 };
  assert.deepEqual(await driver.put('/me/position', nowhere), { tracking: true, onRide: true });
  assert.deepEqual(await rider.put('/me/position', nowhere), { tracking: false, onRide: false });
  assert.deepEqual((await reread(rider, ride)).driverPosition, ride.driverPosition);

  await driver.put('/me/position', { ...trip.pickup, lng: 0 });
  assertHas(await heard('ride:position'), { lat: trip.pickup.lat, lng: 0 });
  assert.deepEqual(await service.sql('show synchronous_commit'), [{ synchronous_commit: 'on' }]);
});

test('field case: after a restart a ride is in its true state, and due work has been done', async () => {
  const riding = await meet(people, 'in_progress');
  const waiting = await meet(people, 'requested');
  const { driver, rider, ride } = riding;
  const imagePath = `/files/${driver.licence.fileKeys[0]}`;
  const { body } = await driver.call('GET', imagePath);

  await service.restart(() => service.clock.advance(61_000));
  assert.deepEqual(await rider.get('/rides?live=true'), [ride]);
  assertHas(await driver.call('GET', imagePath), { body });
  assertHas(await reread(waiting.rider, waiting.ride), { status: 'declined' });
  await refused(step(waiting.driver, waiting.ride, 'accept'), 409);
  assertHas((await step(driver, ride, 'complete')).data, { status: 'completed' });
});

test('a start does not wait for a backlog, and meanwhile offers nobody whose cover has ended', async (t) => {
  const { driver, rider, trip } = await meet(people, null, { driver: { insuranceDays: 1 } });
  const stuck = await people.addDocument(await people.passenger(), { days: 0 });
  let unblock;
  const blocked = new Promise((resolve) => (unblock = resolve));
  t.after(unblock);

  // The expiry job stops at its first push, before the driver's turn has come.
  await service.restart(() => {
    t.mock.method(service.pushWatcher, 'record', () => blocked);
    service.clock.set(stuck.endsAt);
  });
  service.clock.advance(DAY_MS);
  await driver.put('/me/position', trip.pickup);
  const stored = () =>
    service.sql('select online from ride_offers where driver_id = $1', [driver.id]);
  assert.deepEqual(await stored(), [{ online: true }]);
  assert.deepEqual(await people.offersFor(rider, trip.pickup, trip.dropoff), []);

  unblock();
  await service.runJob('expiry');
  assert.deepEqual(await stored(), [{ online: false }]);
});

// A PostgreSQL server looks after both itself, so there is nothing to test on one.
if (service.parts.database.embedded) {
  test('the embedded database syncs to disk, and finds stale tables after a restart', async () => {
    await service.sql('create table churn as select generate_series(1, 5000) as n');
    await service.sql('vacuum analyze churn');
    await service.sql('update churn set n = n + 1');
    await service.restart();
    await service.runJob('vacuum');
    const [{ done, fsync }] = await service.sql(`
    select relpages = pg_relation_size(oid) / 8192 as done, current_setting('fsync') as fsync
    from pg_class where relname = 'churn'`);
    assert.deepEqual([done, fsync], [true, 'on']);
  });
}
