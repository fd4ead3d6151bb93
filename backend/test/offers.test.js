import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { MINUTE_MS, SECOND_MS } from '#common/limits.js';
import {
  assertHas,
  fieldOf,
  freshTrip,
  meet,
  north,
  pushesTo,
  refused,
  step,
  useService,
} from './support/suite.js';

const { service, people } = await useService();
const searcher = await people.passenger();

const search = ({ pickup, dropoff }, person = searcher) =>
  people.offersFor(person, pickup, dropoff);
const offered = async (trip, person) => (await search(trip, person)).map(({ driver }) => driver.id);
const setOffer = (driver, body) => driver.call('PUT', '/me/offer', body);

test('acceptance check 2: going online names the first unmet item, such as "Insurance required"', async () => {
  const person = await people.passenger();
  const offer = { online: true, baseFare: '2', farePerKm: '1', location: freshTrip().pickup };
  const remedies = {
    'Identity verification required': () => people.verify(person),
    'Licence required': () => people.addDocument(person),
    'Insurance required': () => people.addDocument(person, { type: 'insurance' }),
    'Vehicle required': async () => (offer.vehicleId = (await people.addVehicle(person)).id),
  };
  await people.addDocument(person, { type: 'insurance', outcome: null });
  await people.addDocument(person, { type: 'insurance', issueDate: service.dateIn(1), days: 9 });
  for (const [message, remedy] of Object.entries(remedies)) {
    assertHas(await refused(setOffer(person, offer), 403), { message });
    const { checklist, online } = await person.get('/me/offer');
    assert.deepEqual([online, checklist.find(({ met }) => !met).message], [false, message]);
    await remedy();
  }
  for (const location of [undefined, { lat: 0, lng: 0 }])
    await refused(setOffer(person, { ...offer, location }), 400, /location/);
  assertHas((await setOffer(person, offer)).data, { online: true, eligible: true });
});

test('a faulty offer or search is refused, and nothing changes', async () => {
  const { driver, rider, trip } = await meet(people);
  const faults = [
    [{ baseFare: '-1' }, 400, /cannot be negative/],
    [{ farePerKm: 'cheap' }, 400, /amount such as/],
    [{ location: { lat: 90.1, lng: 0 } }, 400, /Latitude/],
    [{ vehicleId: (await people.addVehicle(rider)).id }, 403, /vehicle belongs to someone else/],
  ];
  for (const [fault, status, cause] of faults) {
    await refused(setOffer(driver, { online: true, ...fault }), status, cause);
  }
  await refused(driver.call('PUT', '/me/position', { lat: 0, lng: 180.1 }), 400, /Longitude/);
  assert.deepEqual(await driver.get('/me/offer'), driver.offer);

  const at = pointParam(trip.pickup);
  for (const [query, cause] of [
    [`pickup=91,0&dropoff=${at}`, /pickup must be LAT,LNG/],
    [`pickup=${at}&dropoff=1,`, /dropoff must be LAT,LNG/],
    [`pickup=${at}&dropoff=${at}`, /same place/],
    [`pickup=${at}&dropoff=${pointParam(trip.dropoff)}&seats=1.5`, /Seats/],
  ]) {
    await refused(rider.call('GET', `/offers?${query}`), 400, cause);
  }
});

test('an offer has the verified name, a rounded position, an arrival estimate and the fare', async () => {
  const trip = freshTrip(10);
  const location = { lat: 45.04512, lng: trip.pickup.lng + 0.00031 };
  const driver = await people.driver({ location, legalName: 'Dana Maria Sample' });
  const [offer] = await search(trip);
  assertHas(offer, {
    id: driver.offer.id,
    location: { lat: 45.045, lng: trip.pickup.lng },
    etaMinutes: 12,
    fareEstimate: '19.55',
    currency: 'GBP',
    vehicle: { make: 'Toyota', model: 'Prius', colour: 'Silver', seats: 4 },
  });
  assertHas(offer.driver, { displayName: 'Dana S.', verified: true, trustScore: 70 });
  assertHas(await searcher.get(`/drivers/${driver.id}`), {
    checks: { identity: true, licence: true, insurance: true },
    ratingAverage: null,
  });
  assert.deepEqual(await offered(trip, driver), []);

  const query = `/offers?pickup=${pointParam(trip.pickup)}&dropoff=${pointParam(trip.dropoff)}&seats=`;
  assert.equal((await searcher.get(`${query}4`)).length, 1);
  assert.equal((await searcher.get(`${query}5`)).length, 0);
});

test('field case: a fare typed 1,50 is 1.50', async () => {
  const fares = { baseFare: '1,50', farePerKm: ' €0,9321 ' };
  const { driver } = await meet(people, null, { driver: { fares, countryCode: 'DE' } });
  assertHas(driver.offer, { baseFare: '1.50', farePerKm: '0.9321', currency: 'EUR' });
});

test('field case: a pickup at longitude 0 works', async () => {
  for (const pickup of [
    { lat: 51.4779, lng: 0 },
    { lat: 0.01, lng: 0 },
  ]) {
    const trip = { pickup, dropoff: north(pickup, 2) };
    const driver = await people.driver({ location: pickup });
    assert.deepEqual(await offered(trip), [driver.id]);
    const ride = await people.ride(await people.passenger(), driver, 'accepted', trip);
    assertHas(ride.driverPosition, pickup);
  }
});

test('a longitude next to zero works for drivers and passengers', async () => {
  const pickup = { lat: 89, lng: 1e-321 };
  const driver = await people.driver({ location: pickup });
  assert.deepEqual(await offered({ pickup, dropoff: north(pickup, 3) }), [driver.id]);
});

test('searches sent together each get their own drivers, seats and blocks', async () => {
  const [here, there] = [await meet(people, 'completed'), await meet(people)];
  await here.rider.put(`/blocked-drivers/${here.driver.id}`);
  const cases = [
    [searcher, here.trip, 1, [here.driver.id]],
    [here.rider, here.trip, 1, []],
    [here.rider, there.trip, 1, [there.driver.id]],
    [there.driver, there.trip, 1, []],
    [searcher, there.trip, 8, []],
  ];
  const ask = async ([person, { pickup, dropoff }, seats]) => {
    const query = `pickup=${pointParam(pickup)}&dropoff=${pointParam(dropoff)}&seats=${seats}`;
    return (await person.get(`/offers?${query}`)).map(({ driver }) => driver.id);
  };
  assert.deepEqual(await Promise.all(cases.map(ask)), fieldOf(cases, 3));
});

test('field case: a driver on a ride is not offered, though one with requests waiting is', async () => {
  const { driver, ride, trip } = await meet(people, 'requested');
  assert.deepEqual(await offered(trip), [driver.id]);
  for (const name of ['accept', 'arrive', 'start']) {
    await step(driver, ride, name);
    assert.deepEqual(await offered(trip), [], name);
  }
  await step(driver, ride, 'complete');
  assert.deepEqual(await offered(trip), [driver.id]);
});

test('field case: a silent driver is gone in 120 seconds, and offline in 30 minutes', async () => {
  const { driver, trip } = await meet(people);
  service.clock.advance(120 * SECOND_MS - 1);
  assert.deepEqual(await offered(trip), [driver.id]);
  service.clock.advance(1);
  assert.deepEqual(await offered(trip), []);
  assertHas(await driver.get('/me/offer'), { online: true, silent: true });
  const booking = await people.bookingFor(driver, trip);
  await refused(searcher.call('POST', '/rides', booking), 409, 'offer_unavailable');

  await driver.put('/me/position', trip.pickup);
  assert.deepEqual(await offered(trip), [driver.id]);
  service.clock.advance(30 * MINUTE_MS - 1);
  await service.runJob('silence');
  assertHas(await driver.get('/me/offer'), { online: true });
  service.clock.advance(1);
  await service.runJob('silence');
  assert.equal(pushesTo(service, driver, 'offer').length, 1);

  assertHas(await driver.put('/me/position', trip.pickup), { tracking: false });
  assertHas(await driver.get('/me/offer'), { online: false, location: null });
});

test('cover ends at midnight for searching, booking and accepting, with no job run', async () => {
  service.clock.set('2030-03-12T23:59:30Z');
  const { driver, ride, trip } = await meet(people, 'requested', { driver: { insuranceDays: 0 } });
  const booking = await people.bookingFor(driver, trip);
  assert.deepEqual(await offered(trip), [driver.id]);

  service.clock.set('2030-03-13T00:00:00Z');
  assert.deepEqual(await offered(trip), []);
  await refused(searcher.call('POST', '/rides', booking), 409, 'offer_unavailable');
  assertHas((await searcher.get(`/drivers/${driver.id}`)).checks, { insurance: false });
  await refused(step(driver, ride, 'accept'), 409);
  await refused(setOffer(driver, { online: true, location: trip.pickup }), 403, /Insurance/);
});

test('a vehicle can be retired only when it is not in use', async () => {
  const { driver, trip } = await meet(people);
  const retire = () => driver.call('DELETE', `/vehicles/${driver.vehicle.id}`);
  await refused(retire(), 409, 'vehicle_in_use');
  await setOffer(driver, { online: false });
  await retire();
  assert.deepEqual(await driver.get('/vehicles'), []);
  await refused(setOffer(driver, { online: true, location: trip.pickup }), 403, /Vehicle required/);
});

test('offer order matches a brute-force sort', async () => {
  const trip = freshTrip();
  const rider = await people.passenger();
  const drivers = await Promise.all(
    Array.from({ length: 26 }, () => people.driver({ location: trip.pickup })),
  );
  const [blocked, ...trusted] = drivers.slice(0, 4);
  for (const driver of trusted) {
    await people.ride(rider, driver, 'completed', trip);
    await rider.put(`/trusted-drivers/${driver.id}`);
  }
  await rider.put(`/blocked-drivers/${blocked.id}`);

  // Far north, a degree of longitude is much shorter than one of latitude; 180 is the date line.
  const centres = fc.constantFrom([69.6, 19], [51.5, 0], [-16.5, 180], [36, -80]);
  const offset = fc.integer({ min: -1000, max: 1000 });
  const layouts = fc.noBias(
    fc.uniqueArray(fc.tuple(offset, offset), { minLength: 26, maxLength: 26, selector: String }),
  );
  const lengths = new Set();
  const property = fc.asyncProperty(
    centres,
    layouts,
    offset,
    async ([lat, lng], layout, spread) => {
      const pickup = { lat, lng };
      const scale = (1400 + spread) / 1e7;
      const placed = drivers.map((driver, index) => {
        const [up, along] = layout[index];
        const at = { lat: lat + up * scale, lng: ((lng + along * scale + 540) % 360) - 180 };
        return { driver, id: driver.id, at, km: greatCircleKm(at, pickup) };
      });
      await Promise.all(placed.map(({ driver, at }) => driver.put('/me/position', at)));

      const rank = ({ driver, km }) => km + (trusted.includes(driver) ? 0 : 100);
      const expected = placed
        .filter(({ driver, km }) => km <= 10 && driver !== blocked)
        .sort((one, other) => rank(one) - rank(other))
        .slice(0, 20);
      lengths.add(expected.length);
      assert.deepEqual(
        await offered({ pickup, dropoff: north(pickup, 3) }, rider),
        fieldOf(expected, 'id'),
      );
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 16, endOnFailure: true });
  assert.ok(lengths.has(20) && lengths.size > 2, 'both the cap and the radius were met');
});

test('saved places are added, renamed and deleted, up to 100', async () => {
  const person = await people.passenger();
  const place = { label: 'Home', location: { lat: 51.5, lng: 0 }, addressText: '1 High Street' };
  const add = (fields) => person.call('POST', '/saved-places', { ...place, ...fields });
  const { id } = (await add()).data;
  const label = 'é'.repeat(40);
  assertHas(await person.patch(`/saved-places/${id}`, { label }), { ...place, label });
  await refused(add({ label: `${label}!` }), 400, /40 characters/);
  await refused(add({ label: ' ' }), 400, /Label is required/);

  await Promise.all(Array.from({ length: 102 }, () => add()));
  assertHas((await person.call('GET', '/saved-places?limit=100')).body, { next: null });
  await refused(add(), 409, /at most 100/);
  await person.delete(`/saved-places/${id}`);
  assert.equal((await add()).status, 201);
});
