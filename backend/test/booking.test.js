import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointParam } from '#common/geo.js';
import { SECOND_MS } from '#common/limits.js';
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

const book = async (rider, driver, extras, headers) =>
  rider.call('POST', '/rides', await people.bookingFor(driver, extras), headers);

test('a booking is a request that the driver is told of and has 60 seconds to answer', async () => {
  const note = '<b>Blue door</b>\n"2nd" floor; 100%';
  const { driver, ride, trip } = await meet(people, 'requested', { note });
  assertHas(ride, { ...trip, status: 'requested', fareEstimate: '7.27', currency: 'GBP' });
  assert.equal(new Date(ride.deadlineAt) - service.clock.now(), 60 * SECOND_MS);
  assertHas((await driver.get('/rides?role=driver&live=true'))[0], { id: ride.id, note });
  assertHas(pushesTo(service, driver, 'ride_request')[0].data, { rideId: ride.id });
});

test('a faulty booking is refused, and makes no ride', async () => {
  const { driver, rider, trip } = await meet(people);
  const booking = await people.bookingFor(driver, trip);
  const faults = [
    [{ pickup: { lat: -91, lng: 0 } }, 400, /Latitude/],
    [{ dropoff: { lat: 0 } }, 400, /Longitude/],
    [{ dropoff: trip.pickup }, 400, /same place/],
    [{ dropoff: north(trip.pickup, 500.1) }, 400, /at most 500 km/],
    [{ expectedFare: '-7.27' }, 400, /negative/],
    [{ expectedFare: undefined }, 400, /Expected fare is required/],
    [{ note: 'x'.repeat(501) }, 400, /500 characters/],
    [{ offerId: rider.id }, 404, /No such offer/],
    [{ pickup: { lat: 46, lng: trip.pickup.lng } }, 409, /no longer available/],
  ];
  for (const [fault, status, cause] of faults) {
    await refused(rider.call('POST', '/rides', { ...booking, ...fault }), status, cause);
  }
  await refused(driver.call('POST', '/rides', booking), 409, 'offer_unavailable');
  assert.deepEqual(await driver.get('/rides'), []);
  assert.equal((await book(rider, driver, { ...trip, note: '🚕'.repeat(500) })).status, 201);
});

test('a double tap or a retry books once', async () => {
  const { driver, rider, trip } = await meet(people);
  const tap = () => book(rider, driver, trip, { 'idempotency-key': 'tap' });
  const replies = [...(await Promise.all([tap(), tap()])), await tap()];
  for (const reply of replies) assertHas(reply, { status: 201, body: replies[0].body });
  const error = await refused(book(rider, driver, trip), 409, 'already_on_ride');
  assert.equal(error.rideId, replies[0].data.id);
  assert.equal((await driver.get('/rides')).length, 1);
  assert.equal(pushesTo(service, driver, 'ride_request').length, 1);
});

test('field case: after a change of rate the passenger confirms again, and a booked fare never moves', async () => {
  const { driver, rider, trip } = await meet(people);
  const quoted = await people.bookingFor(driver, trip);
  await driver.put('/me/offer', { online: true, farePerKm: '2' });
  const { fareEstimate } = await refused(rider.call('POST', '/rides', quoted), 409, /£9\.80/);
  const ride = await rider.post('/rides', { ...quoted, expectedFare: fareEstimate });

  await step(driver, ride, 'accept');
  await driver.patch('/me', { countryCode: 'FR' });
  await driver.put('/me/offer', { online: true, baseFare: '1', farePerKm: '9' });
  for (const name of ['arrive', 'start', 'complete']) await step(driver, ride, name);
  const ended = await reread(rider, ride);
  assertHas(ended, { status: 'completed', fareEstimate: '9.80', currency: 'GBP' });
  await refused(book(rider, driver, { ...trip, expectedCurrency: 'GBP' }), 409, /€/);
});

test('accepting one request declines the rest, and their passengers are told', async () => {
  const { driver, ride, trip } = await meet(people, 'requested');
  const other = await people.passenger();
  const otherRide = await people.ride(other, driver, 'requested', trip);
  await step(driver, ride, 'accept');
  assertHas(await reread(other, otherRide), { status: 'declined' });
  assert.equal(pushesTo(service, other, 'ride_update').length, 1);
  await refused(book(other, driver, trip), 409, 'offer_unavailable');
});

test('field case: a driver who accepts just after the passenger cancels gets 409', async () => {
  const { driver, rider, ride } = await meet(people, 'requested');
  await step(rider, ride, 'cancel');
  await refused(step(driver, ride, 'accept'), 409, /has been cancelled/);
  assertHas(await reread(rider, ride), { status: 'cancelled' });
});

test('an unanswered request is declined at 60 seconds, whether or not the job has run', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  service.clock.advance(60 * SECOND_MS - 1);
  await service.runJob('deadlines');
  assertHas(await reread(rider, ride), { status: 'requested' });
  service.clock.advance(1);
  await refused(step(driver, ride, 'accept'), 409);
  assertHas((await reread(rider, ride)).events.at(-1), {
    status: 'declined',
    actor: 'server',
    reason: 'no_answer',
  });

  const next = await people.ride(rider, driver, 'requested', trip);
  service.clock.advance(60 * SECOND_MS);
  await service.runJob('deadlines');
  assertHas(await reread(rider, next), { status: 'declined' });
  assertHas(await driver.get('/me/trust-score'), { score: 70 });
});

test('going offline declines waiting requests, and leaves an accepted ride alone', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  await driver.put('/me/offer', { online: false });
  assertHas(await reread(rider, ride), { status: 'declined' });

  await driver.put('/me/offer', { online: true, location: trip.pickup });
  const accepted = await people.ride(rider, driver, 'accepted', trip);
  await driver.put('/me/offer', { online: false });
  assertHas(await driver.put('/me/position', trip.dropoff), { tracking: true });
  assertHas((await reread(rider, accepted)).driverPosition, { lat: trip.dropoff.lat });
});

test('a person has one live ride in either role, and the database enforces it', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  const colleague = await people.driver({ location: trip.pickup });
  const asPassenger = await people.ride(driver, colleague, 'accepted', trip);
  assertHas(await reread(rider, ride), { status: 'declined' });
  assert.deepEqual(await people.offersFor(rider, trip.pickup, trip.dropoff), []);
  await refused(book(colleague, driver, trip), 409, 'already_on_ride');

  const revive = service.sql(`update rides set status = 'accepted' where id = $1`, [ride.id]);
  await assert.rejects(revive, { code: '23505' });
  assert.deepEqual(fieldOf(await driver.get('/rides?live=true'), 'id'), [asPassenger.id]);
});

test('history is paged, newest first, and filtered by role and outcome', async () => {
  const { driver, rider, trip } = await meet(people);
  const colleague = await people.driver({ location: trip.pickup });
  const drove = await people.ride(rider, driver, 'completed', trip);
  const rode = await people.ride(driver, colleague, 'completed', trip);
  const declined = await people.ride(rider, driver, 'requested', trip);
  await step(driver, declined, 'decline');
  const live = await people.ride(rider, driver, 'accepted', trip);

  for (const [query, rides] of Object.entries({
    '': [live, declined, rode, drove],
    'role=passenger': [rode],
    'role=driver&live=false': [declined, drove],
    'status=completed': [rode, drove],
    'status=not_completed': [declined],
    'live=true': [live],
  })) {
    const listed = await readAll(driver, `/rides?${query}`, 1);
    assert.deepEqual(fieldOf(listed, 'id'), fieldOf(rides, 'id'), query);
  }
  assert.deepEqual(await rider.get('/places/recent'), [trip.dropoff]);
});

test('signing out sets a driver offline, and declines what was waiting', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  await driver.post('/auth/sign-out');
  assertHas(await reread(rider, ride), { status: 'declined' });
  assert.deepEqual(await people.offersFor(rider, trip.pickup, trip.dropoff), []);
});

test('a change of country sets a driver offline, and a change of currency clears their fares', async () => {
  const { driver } = await meet(people, null, { driver: { countryCode: 'FR' } });
  await driver.patch('/me', { countryCode: 'BE' });
  assertHas(await driver.get('/me/offer'), { online: false, baseFare: '2.00', currency: 'EUR' });
  await driver.patch('/me', { countryCode: 'GB' });
  assertHas(await driver.get('/me/offer'), { baseFare: null, farePerKm: null, currency: 'GBP' });
});

const addCrowd = ({ lat, lng }, count) =>
  service.sql(
    `with drivers as (
      insert into users (public_name, time_zone, created_at)
      select 'Sample D.', 'UTC', $4 from generate_series(1, $3::int) returning id),
    scores as (insert into trust_scores (driver_id, score, factors, computed_at)
      select id, 70, '[]', $4 from drivers),
    covers as (insert into standings (driver_id, covered_until) select id, 'infinity' from drivers),
    cars as (insert into vehicles (id, owner_id, make, model, colour, seats, created_at)
      select id, id, 'Toyota', 'Prius', 'Silver', 4, $4 from drivers)
    insert into ride_offers
      (driver_id, vehicle_id, online, base_fare, fare_per_km, currency, lat, lng, position_at, updated_at)
    select id, id, true, 2, 1.35, 'GBP', $1, $2, $4, $4 from drivers`,
    [lat, lng, count, service.clock.now()],
  );

test('the cheapest and the best-scored offer are found beyond the nearest 20', async () => {
  const { driver: distant, rider, ride, trip } = await meet(people, 'completed');
  await rider.post(`/rides/${ride.id}/rating`, { rating: 5 });
  const fares = { baseFare: '4', farePerKm: '0.1' };
  await distant.put('/me/offer', { online: true, location: north(trip.pickup, 9), ...fares });
  await addCrowd(trip.pickup, 20);
  const search = (query, dropoff = trip.dropoff) =>
    rider.call(
      'GET',
      `/offers?pickup=${pointParam(trip.pickup)}&dropoff=${pointParam(dropoff)}&${query}`,
    );

  for (const [sort, position] of Object.entries({ nearest: -1, cheapest: 0, score: 0 })) {
    const ids = fieldOf((await search(`sort=${sort}`)).data, 'id');
    assert.deepEqual([ids.length, ids.indexOf(distant.offer.id)], [20, position], sort);
  }
  await refused(search('sort=dearest'), 400, /Sort must be one of/);
  await refused(search('', north(trip.pickup, 500.1)), 400, /at most 500 km/);
  assert.equal((await search('', north(trip.pickup, 499.9))).status, 200);
});
