import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#common/limits.js';
import { readRideRecords, revoker } from './support/cover.js';
import { useNews } from './support/news.js';
import { assertHas, fieldOf, freshTrip, meet, refused, step } from './support/suite.js';

const { service, people, sentTo } = await useNews();
const admin = await people.admin();
const revoke = revoker(admin);

const rowIn = async (operator) => (await operator.get(`/fleets/${operator.fleet.id}/roster`))[0];
const overviewOf = (operator) => operator.get(`/fleets/${operator.fleet.id}/compliance`);
const addCar = (operator) => people.addVehicle(operator, { fleetId: operator.fleet.id });
const insure = (holder, car, fields) =>
  people.addDocument(holder, { type: 'insurance', vehicleId: car.id, ...fields });

async function faultsToldTo(operator) {
  const notices = await operator.get('/notifications');
  return fieldOf(
    notices.filter(({ title }) => /no longer compliant/.test(title)),
    'body',
  );
}

/** A member of each of these fleets, with a licence and no insurance or car. */
async function licensedMember(...operators) {
  const member = await people.passenger();
  await people.verify(member);
  await people.addDocument(member);
  for (const operator of operators) await people.join(operator, member);
  return member;
}

test('a member is compliant only while their identity is approved, and the operator hears of a revocation', async () => {
  const [operator, member] = [await people.operator(), await people.passenger()];
  await people.addDocument(member);
  const policy = await people.addDocument(member, { type: 'insurance' });
  await people.join(operator, member);
  assertHas(await rowIn(operator), {
    compliance: 'non_compliant',
    complianceCause: { problem: 'identity_unverified' },
  });

  const identity = await people.verify(member);
  assertHas(await rowIn(operator), { compliance: 'compliant' });
  await revoke(policy);
  service.clock.advance(MINUTE_MS);
  await revoke(identity);
  assertHas(await rowIn(operator), {
    compliance: 'non_compliant',
    complianceCause: { problem: 'identity_revoked' },
    legalName: null,
  });
  const told = await faultsToldTo(operator);
  assert.deepEqual([told.length, told[0]], [2, 'Identity approval revoked.']);
  const mailed = (await sentTo(operator)).filter((text) => /no longer compliant/.test(text));
  assert.equal(mailed.length, 2);
  assert.doesNotMatch(mailed.join(), /Dana|revoked/);
});

test("another fleet's papers neither count nor show", async () => {
  const [ours, theirs] = [await people.operator(), await people.operator()];
  const policy = await insure(theirs, await addCar(theirs), { days: 20 });
  const member = await licensedMember(ours, theirs);
  const row = await rowIn(ours);
  assertHas(row, {
    compliance: 'non_compliant',
    complianceCause: { problem: 'missing', type: 'insurance' },
  });
  assert.ok(!JSON.stringify([row, await overviewOf(ours)]).includes(policy.expiryDate));
  assertHas(await rowIn(theirs), {
    compliance: 'expiring',
    nextExpiry: { type: 'insurance', expiryDate: policy.expiryDate, ofFleet: true },
  });
  const states = fieldOf(await member.get('/me/fleets'), 'compliance');
  assert.deepEqual(states, ['non_compliant', 'expiring']);

  await people.addDocument(theirs);
  const forAll = await people.addDocument(theirs, {
    type: 'insurance',
    fleetId: theirs.fleet.id,
    days: 25,
  });
  assertHas((await overviewOf(theirs)).expiring[0], {
    id: forAll.id,
    driverId: null,
    vehicle: null,
  });
  await people.join(ours, theirs);
  const { compliance, documents } = await rowIn(ours);
  assert.deepEqual([compliance, fieldOf(documents, 'type')], ['non_compliant', ['licence']]);
  assert.deepEqual((await overviewOf(ours)).expiring, []);
});

test("Compliance names each uninsured car, and a member's cause says that the paper is the fleet's", async () => {
  const operator = await people.operator();
  await people.addDocument(operator, { type: 'insurance' });
  const lapsing = await addCar(operator);
  await licensedMember(operator);
  const ofFleet = (problem) => ({ complianceCause: { problem, type: 'insurance', ofFleet: true } });
  assertHas(await rowIn(operator), ofFleet('missing'));

  await insure(operator, lapsing, { days: 1 });
  const never = await addCar(operator);
  const uncovered = async () =>
    (await overviewOf(operator)).uncoveredVehicles.map(({ plate, causes }) => [plate, causes]);
  const neverInsured = [never.plate, [{ problem: 'missing', type: 'insurance' }]];
  assert.deepEqual(await uncovered(), [neverInsured]);

  service.clock.advance(2 * DAY_MS);
  assert.deepEqual(await uncovered(), [
    [lapsing.plate, [{ problem: 'expired', type: 'insurance' }]],
    neverInsured,
  ]);
  assertHas(await rowIn(operator), ofFleet('expired'));
  assert.deepEqual(await faultsToldTo(operator), ['The fleet’s insurance expired.']);
});

test("the roster shows a ride only when it is in one of the fleet's cars", async () => {
  const operator = await people.operator();
  const { driver, rider, ride, trip } = await meet(people, 'accepted');
  await people.join(operator, driver);
  assertHas(await rowIn(operator), { rideStatus: null });
  await step(rider, ride, 'cancel');

  const { id: vehicleId } = await addCar(operator);
  await driver.put('/me/offer', { online: true, vehicleId, location: trip.pickup });
  await people.ride(rider, driver, 'accepted', trip);
  await driver.put('/me/offer', { online: false });
  assertHas(await rowIn(operator), { rideStatus: 'accepted' });
});

test("a fleet's new name reaches its members and open invites", async () => {
  const [operator, invitee] = [await people.operator(), await people.passenger()];
  const member = await licensedMember(operator);
  const { inviteCode } = await people.invite(operator, invitee);
  const path = `/fleets/${operator.fleet.id}`;
  await refused(operator.call('PATCH', path, { name: ' ' }), 400);
  assertHas(await operator.patch(path, { name: ' Łódź  Cars ' }), { name: 'Łódź Cars' });
  const preview = await invitee.get(`/fleet-invites/preview?inviteCode=${inviteCode}`);
  for (const seen of [preview, (await member.get('/me/fleets'))[0]])
    assertHas(seen, { fleetName: 'Łódź Cars' });
});

test('the ride records name the passenger, and both policies of a ride that starts after midnight', async () => {
  service.clock.set(new Date('2030-03-12T23:59:00Z'));
  const trip = freshTrip();
  const driver = await people.driver({ location: trip.pickup, insuranceDays: 0 });
  const renewal = await people.addDocument(driver, { type: 'insurance', issueDate: '2030-03-13' });
  const rider = await people.passenger({ displayName: 'Siobhán O’Neill' });
  const earlier = await people.ride(rider, driver, 'completed', trip);
  const ride = await people.ride(rider, driver, 'arrived', trip);
  service.clock.advance(2 * MINUTE_MS);
  assertHas(await step(driver, ride, 'start'), { status: 200 });

  const read = () => readRideRecords(admin, '2030-03-12', '2030-03-12');
  const records = await read();
  assertHas(records.get(ride.id), {
    passenger_id: rider.id,
    passenger_name: 'Siobhán O’Neill',
    document_2_id: driver.insurance.id,
    start_document_1_id: renewal.id,
    start_document_1_expiry: renewal.expiryDate,
  });
  assertHas(records.get(earlier.id), { start_document_1_id: '' });
  const names = Object.keys(records.get(ride.id));
  assert.equal(names[names.indexOf('passenger_id') - 1], 'document_2_revoked_at_utc');

  await people.verify(rider, { legalName: 'Siobhán Walsh' });
  assertHas((await read()).get(ride.id), { passenger_name: 'Siobhán Walsh' });
});

test('with semicolons, the ride records have decimal commas and leave other text alone', async () => {
  const pickup = { ...freshTrip().pickup, addressText: '1.5, rue Haute; B' };
  const driver = await people.driver({ location: pickup });
  const dropoff = { ...pickup, lat: pickup.lat + 0.02, addressText: 'Gare' };
  const ride = await people.ride(await people.passenger(), driver, 'requested', {
    pickup,
    dropoff,
  });
  const path = '/ride-records?from=2030-03-12&to=2030-03-12&separator=';
  const lines = String((await admin.call('GET', `${path}semicolon`)).body).split('\r\n');
  assert.match(lines[0], /^\ufeffride_id;requested_at_utc;/);
  const cells = `;"1.5, rue Haute; B";Gare;${ride.fareEstimate.replace('.', ',')};GBP;`;
  assert.ok(lines.find((line) => line.startsWith(ride.id)).includes(cells));
  await refused(admin.call('GET', `${path}tab`), 400, /Separator/);
});
