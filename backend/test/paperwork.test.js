import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '#common/limits.js';
import { revoker } from './support/cover.js';
import { assertHas, fieldOf, freshTrip, refused, useService } from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();
const revoke = revoker(admin);

const details = (fields) => ({
  type: 'insurance',
  issuer: 'Sample Mutual',
  number: 'P 1234',
  issueDate: service.dateIn(-1),
  expiryDate: service.dateIn(300),
  ...fields,
});
const insure = (person, fields) => people.addDocument(person, { type: 'insurance', ...fields });
const isCoveredIn = async (driver, { id }) =>
  (await driver.get(`/me/cover?vehicleId=${id}`)).covered;
const noticesOf = async (person, kind) =>
  (await person.get('/notifications')).filter((notice) => notice.kind === kind);

/** An operator with one fleet car, and a licensed member with no insurance. */
async function smallFleet() {
  const [operator, member] = [await people.operator(), await people.passenger()];
  await people.verify(member);
  await people.addDocument(member);
  const fleetId = operator.fleet.id;
  const car = await people.addVehicle(operator, { fleetId });
  await people.join(operator, member);
  return { operator, member, fleetId, car };
}

async function passDays(days) {
  service.clock.advance(days * DAY_MS);
  for (const job of ['expiry', 'standings', 'reminders']) await service.runJob(job);
}

describe('one policy for a fleet', () => {
  test('it covers every car in the fleet, later ones too, and nothing outside it', async () => {
    const { operator, member, fleetId, car } = await smallFleet();
    const policy = await insure(operator, { fleetId });
    assertHas(policy, { fleetId, fleetName: 'Sample Cars', vehicleId: null });
    assertHas(await admin.get(`/reviews/${policy.id}`), {
      anyCar: false,
      fleet: { id: fleetId, name: 'Sample Cars' },
    });

    const later = await people.addVehicle(operator, { fleetId });
    const second = { ...operator, fleet: await operator.post('/fleets', { name: 'Second' }) };
    const elsewhere = await people.addVehicle(operator, { fleetId: second.fleet.id });
    await people.join(second, member);
    const cars = [car, later, elsewhere, await people.addVehicle(member)];
    assert.deepEqual(await Promise.all(cars.map((one) => isCoveredIn(member, one))), [
      true,
      true,
      false,
      false,
    ]);

    await people.addDocument(operator);
    assert.equal(await isCoveredIn(operator, car), true);
    assert.equal(await isCoveredIn(operator, await people.addVehicle(operator)), false);
    const [shared] = (await member.get(`/vehicles/${later.id}`)).documents;
    assertHas(shared, { id: policy.id, issuer: undefined, numberMasked: undefined });
  });

  test('revoking it sets its drivers offline at once', async () => {
    const { operator, member, fleetId, car } = await smallFleet();
    const policy = await insure(operator, { fleetId });
    const offer = { online: true, vehicleId: car.id, baseFare: '2', farePerKm: '1' };
    await member.put('/me/offer', { ...offer, location: freshTrip().pickup });
    await revoke(policy);
    assertHas(await member.get('/me/offer'), { online: false });
  });

  test('it supersedes the cars’ own policies, and is itself reminded of', async () => {
    const { operator, fleetId, car } = await smallFleet();
    const single = await insure(operator, { vehicleId: car.id, days: 8 });
    await insure(operator, { fleetId, days: 9 });
    await insure(operator, { days: 300 });
    assertHas(await operator.get(`/documents/${single.id}`), { renewed: true });
    await passDays(2);
    assert.deepEqual(fieldOf(await noticesOf(operator, 'document_reminder'), 'title'), [
      'Insurance for the fleet expires in 7 days',
    ]);
  });

  test('only the operator’s insurance can name the fleet, and not beside a vehicle', async () => {
    const { operator, member, fleetId, car } = await smallFleet();
    const add = (person, fields) =>
      person.call('POST', '/documents', details({ fleetId, ...fields }));
    await refused(add(member), 403);
    await refused(add(operator, { type: 'other' }), 400);
    await refused(add(operator, { vehicleId: car.id }), 400);
  });
});

test('the reviewer is told which values were kept as read from the photo', async () => {
  const person = await people.passenger();
  const readFromPhoto = ['number', 'expiryDate'];
  const { id } = await insure(person, { readFromPhoto, outcome: null });
  assertHas((await admin.get(`/reviews/${id}`)).document, { readFromPhoto });
  await refused(person.call('POST', '/documents', details({ readFromPhoto: ['issuer'] })), 400);
});

describe('why a type is missing', () => {
  const causeFor = async (operator) =>
    (await operator.get(`/fleets/${operator.fleet.id}/roster`))[0].complianceCause;

  test('is whichever paper was last rejected, revoked or expired', async () => {
    const { operator, member } = await smallFleet();
    await insure(member, { outcome: 'rejected' });
    await insure(member, { days: 1 });
    await passDays(3);
    assertHas(await causeFor(operator), { type: 'insurance', problem: 'expired' });

    await revoke(await insure(member));
    assertHas(await causeFor(operator), { problem: 'revoked' });

    await passDays(1);
    const { id } = await insure(member, { outcome: null });
    await people.decide(id, 'rejected', 'The second page is missing.');
    assertHas(await causeFor(operator), { problem: 'rejected' });
    const [listed] = await member.get('/documents');
    assertHas(listed, { id, refusalReason: 'The second page is missing.' });
  });

  test('an expiry asks for a renewal only when none has been added', async () => {
    const waiting = await people.passenger();
    const [early, idle] = [await people.passenger(), await people.passenger()];
    for (const person of [waiting, early, idle]) await insure(person, { days: 1 });
    await insure(waiting, { outcome: null });
    await insure(early, { issueDate: service.dateIn(10) });
    await passDays(3);
    const told = async (person) => (await noticesOf(person, 'document_expired'))[0].body;
    assert.equal(await told(waiting), 'Its renewal is still waiting for review.');
    assert.match(await told(early), /^There is a gap until the renewal starts on /);
    assert.equal(await told(idle), 'Add the renewed document to your wallet.');
  });
});

describe('a car', () => {
  test('is corrected in offers and past rides, but not in its plate or during a ride', async () => {
    const trip = freshTrip();
    const driver = await people.driver({ location: trip.pickup });
    const rider = await people.passenger();
    const address = `/vehicles/${driver.vehicle.id}`;
    const ride = await people.ride(rider, driver, 'requested', trip);
    for (const next of ['accept', 'arrive', 'start', 'complete']) {
      await refused(driver.call('PATCH', address, { colour: 'Red' }), 409, 'vehicle_in_use');
      await driver.put(`/rides/${ride.id}/${next}`);
    }

    assertHas(await driver.patch(address, { colour: ' Red ', seats: '6', plate: 'NEW 1' }), {
      ...driver.vehicle,
      colour: 'Red',
      seats: 6,
    });
    await driver.put('/me/position', trip.pickup);
    const [offer] = await people.offersFor(rider, trip.pickup, trip.dropoff);
    assertHas(offer.vehicle, { colour: 'Red', seats: 6 });
    assertHas((await rider.get(`/rides/${ride.id}`)).vehicle, { colour: 'Red' });
    await refused(driver.call('PATCH', address, { seats: 0 }), 400);
    assertHas(await driver.patch(address, { make: ' ' }), { make: 'Toyota' });
  });

  test('is corrected only by its owner', async () => {
    const { member, car } = await smallFleet();
    await refused(member.call('PATCH', `/vehicles/${car.id}`, { colour: 'Red' }), 403);
  });

  test('takes its waiting papers out of the queue when it is removed, for good', async () => {
    const { operator, member, car } = await smallFleet();
    const vehicleId = car.id;
    const approved = await insure(member, { vehicleId });
    const waiting = [
      await insure(operator, { vehicleId, outcome: null }),
      await insure(member, { vehicleId, outcome: null }),
    ];
    const licence = await people.addDocument(member, { vehicleId, outcome: null });
    await operator.delete(`/vehicles/${vehicleId}`);
    await people.verify(member, { dateOfBirth: '1986-01-01' });

    const isOpen = async ({ id }) => (await admin.get(`/reviews/${id}`)).open;
    const papers = [...waiting, approved, licence];
    assert.deepEqual(await Promise.all(papers.map(isOpen)), [false, false, false, true]);
    assertHas((await member.get(`/documents/${waiting[1].id}`)).events.at(-1), {
      toStatus: 'archived',
      reason: 'its vehicle was removed',
    });
  });
});
