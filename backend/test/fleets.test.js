import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '#common/limits.js';
import {
  assertHas,
  fieldOf,
  freshTrip,
  meet,
  pushesTo,
  readAll,
  refused,
  reread,
  useService,
} from './support/suite.js';

const { service, people } = await useService({ env: { PUBLIC_URL: 'https://rides.example.com' } });
const reason = 'Missed two shifts.';

const accept = (person, { inviteCode }) =>
  person.call('POST', '/fleet-invites/accept', { inviteCode });
const rosterOf = (operator, query = '') =>
  readAll(operator, `/fleets/${operator.fleet.id}/roster?${query}`, 3);
const move = (operator, { id }, verb, body = { reason }) =>
  operator.call('PUT', `/fleets/${operator.fleet.id}/members/${id}/${verb}`, body);

test('acceptance check 10: an invited driver who accepts is on the roster, active, with their compliance', async () => {
  const operator = await people.operator();
  const driver = await people.driver({ online: false });
  const invite = await people.invite(operator, { contact: driver.contact.toUpperCase() });
  assertHas(invite, { sent: true });
  assertHas((await rosterOf(operator))[0], { status: 'invited', driverId: null });
  const { to, text } = service.codes.at(-1);
  assert.equal(to, driver.contact);
  assert.ok(text.endsWith(`https://rides.example.com/join/${invite.inviteCode}`));

  await accept(driver, { inviteCode: invite.inviteCode.toLowerCase().replace(/.{3}/g, '$& ') });
  const roster = await rosterOf(operator);
  assert.equal(roster.length, 1);
  assertHas(roster[0], { driverId: driver.id, status: 'active', compliance: 'compliant' });
  assertHas((await driver.get('/me/fleets'))[0], { fleetName: 'Sample Cars' });
  const audit = await (await people.admin()).get(`/audit-entries?targetId=${invite.id}`);
  assertHas(audit[0], { action: 'fleet_invite', actorId: operator.id });

  await refused(operator.call('GET', `/documents/${driver.licence.id}`), 403);
  await refused(operator.call('GET', `/files/${driver.licence.fileKeys[0]}`), 403);
});

test('creating a fleet needs an approved identity', async () => {
  const person = await people.passenger();
  await person.post('/me/modes', { mode: 'fleet_operator' });
  await refused(person.call('POST', '/fleets', { name: 'Cabs' }), 403, /Identity verification/);
});

test("a used, expired, revoked, replaced or someone else's code says which, and changes nothing", async () => {
  const operator = await people.operator();
  const [person, other] = [await people.passenger(), await people.passenger()];
  const revoked = await people.invite(operator, person);
  await operator.delete(`/fleets/${operator.fleet.id}/invites/${revoked.id}`);
  const replaced = await people.invite(operator, person);
  const [invite, late] = [
    await people.invite(operator, person),
    await people.invite(operator, other),
  ];

  await refused(accept(person, revoked), 409, /revoked/);
  await refused(accept(person, replaced), 409, /revoked/);
  await refused(accept(other, invite), 403, /for someone else/);
  await refused(accept(person, { inviteCode: 'NOSUCHCODE' }), 404, /No invite has this code/);
  assert.deepEqual(fieldOf(await rosterOf(operator), 'status'), ['invited', 'invited']);

  service.clock.advance(7 * DAY_MS - 1);
  assert.equal((await accept(person, invite)).status, 201);
  const again = { contact: person.contact };
  await refused(operator.call('POST', `/fleets/${operator.fleet.id}/invites`, again), 409);
  await person.delete(`/me/fleets/${operator.fleet.id}`);
  await refused(accept(person, invite), 409, /already been used/);
  service.clock.advance(1);
  await refused(accept(other, late), 409, /expired/);
  assert.deepEqual([await person.get('/me/fleets'), await other.get('/me/fleets')], [[], []]);
});

test('guessing codes is rate-limited', async () => {
  const person = await people.passenger();
  for (let guess = 0; guess < 10; guess++) {
    await refused(accept(person, { inviteCode: `GUESS${guess}` }), 404);
  }
  await refused(accept(person, { inviteCode: 'GUESS' }), 429, /10 in 15 minutes/);
});

test('the roster and the compliance view give each state, its cause, and expiries by date', async () => {
  const operator = await people.operator();
  const members = {};
  for (const [legalName, insuranceDays] of Object.entries({
    'Clara Current': 31,
    'Edgar Edge': 30,
    'Søren Soon': 2,
    'Fiona Fleet': 365,
    'Adam Admin': 365,
  })) {
    const driver = await people.driver({ legalName, insuranceDays, online: false });
    await people.join(operator, driver);
    members[legalName] = driver;
  }
  await people.join(operator, await people.passenger({ displayName: 'Nina None' }));
  await move(operator, members['Fiona Fleet'], 'suspend');
  await people.suspend(members['Adam Admin']);
  const states = async (query) =>
    Object.fromEntries(
      (await rosterOf(operator, query)).map((row) => [
        row.displayName,
        [row.compliance, row.complianceCause?.problem].join(' ').trim(),
      ]),
    );

  assert.deepEqual(await states(), {
    'Clara Current': 'compliant',
    'Edgar Edge': 'expiring expiring',
    'Søren Soon': 'expiring expiring',
    'Fiona Fleet': 'suspended suspended_by_fleet',
    'Adam Admin': 'suspended suspended_by_admin',
    'Nina None': 'non_compliant missing',
  });
  const { counts, expiring } = await operator.get(`/fleets/${operator.fleet.id}/compliance`);
  assert.deepEqual(counts, { compliant: 1, expiring: 2, non_compliant: 1, suspended: 2 });
  assert.deepEqual(fieldOf(expiring, 'displayName'), ['Søren Soon', 'Edgar Edge']);
  assert.deepEqual(Object.keys(await states('q=SOREN')), ['Søren Soon']);
  assert.deepEqual(Object.keys(await states('compliance=compliant')), ['Clara Current']);

  service.clock.advance(3 * DAY_MS);
  await people.addDocument(members['Edgar Edge'], { type: 'insurance' });
  assertHas(await states(), {
    'Clara Current': 'expiring expiring',
    'Edgar Edge': 'compliant',
    'Søren Soon': 'non_compliant expired',
  });
});

test("a fleet's suspension takes back its vehicles, and the driver reads why", async () => {
  const operator = await people.operator();
  const { id: vehicleId } = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const { driver, rider, trip } = await meet(people);
  const drive = (id) =>
    driver.call('PUT', '/me/offer', { online: true, vehicleId: id, location: trip.pickup });
  await refused(drive(vehicleId), 403, /someone else/);
  await people.join(operator, driver);
  await drive(vehicleId);
  const ride = await people.ride(rider, driver, 'accepted', trip);

  await refused(move(operator, driver, 'suspend', { reason: 'bad' }), 400, /10 characters/);
  await move(operator, driver, 'suspend');
  assertHas((await driver.get('/me/fleets'))[0], { status: 'suspended', suspensionReason: reason });
  assertHas(await reread(rider, ride), { status: 'cancelled' });
  assertHas(await driver.get('/me/offer'), { online: false });
  await refused(drive(vehicleId), 403, 'fleet_suspension');
  assert.equal((await drive(driver.vehicle.id)).status, 200);

  await move(operator, driver, 'reinstate');
  assert.equal((await drive(vehicleId)).status, 200);
  await driver.delete(`/me/fleets/${operator.fleet.id}`);
  assertHas(await driver.get('/me/offer'), { online: false, vehicleId: null });
  assert.deepEqual(await rosterOf(operator), []);

  const admin = await people.admin();
  const audit = await admin.get(`/audit-entries?targetId=${driver.id}&actorId=${operator.id}`);
  assert.deepEqual(fieldOf(audit, 'action'), ['reinstate', 'suspend', 'fleet_invite']);
});

test("an operator cannot reach another's invites, members or fleet through their own", async () => {
  const [operator, rival] = [await people.operator(), await people.operator()];
  const driver = await people.driver({ location: freshTrip().pickup });
  await people.join(operator, driver);
  const invite = await people.invite(operator, { contact: 'new@example.com' });
  const roster = await rosterOf(operator);

  await refused(rival.call('DELETE', `/fleets/${rival.fleet.id}/invites/${invite.id}`), 404);
  await refused(move(rival, driver, 'suspend'), 404);
  const vehicle = { ...driver.vehicle, fleetId: operator.fleet.id };
  await refused(rival.call('POST', '/vehicles', vehicle), 403, /fleet belongs to someone else/);
  assert.deepEqual(await rosterOf(operator), roster);
});

const newsFor = (person) => fieldOf(pushesTo(service, person, 'fleet'), 'title');

/** A member who is online in one of the fleet's cars. */
async function memberAtWork(profile) {
  const operator = await people.operator();
  const van = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const { driver, trip } = await meet(people, null, { driver: profile });
  await people.join(operator, driver);
  const drive = ({ id }) =>
    driver.call('PUT', '/me/offer', { online: true, vehicleId: id, location: trip.pickup });
  await drive(van);
  return { operator, driver, van, drive };
}

test('field case: the roster shows the verified name, the next expiry and the fleet car in use', async () => {
  const { operator, driver, van, drive } = await memberAtWork({
    legalName: 'Maren Okafor',
    insuranceDays: 45,
  });
  await driver.patch('/me', { displayName: 'Speedy' });
  await people.join(operator, await people.passenger());
  assert.deepEqual(fieldOf(await rosterOf(operator), 'legalName'), [null, 'Maren Okafor']);

  const [row] = await rosterOf(operator, 'q=OKAFOR');
  assertHas(row.onlineIn, { plate: van.plate });
  assert.deepEqual(row.nextExpiry, {
    type: 'insurance',
    expiryDate: service.dateIn(45),
  });
  await drive(driver.vehicle);
  assertHas((await rosterOf(operator))[1], { onlineIn: null });
});

test('a paper with no photos is not said to be waiting for review', async () => {
  const [operator, person] = [await people.operator(), await people.passenger()];
  await people.join(operator, person);
  const dates = { issueDate: service.dateIn(-1), expiryDate: service.dateIn(99) };
  await person.post('/documents', { type: 'licence', issuer: 'DVLA', number: '1234', ...dates });
  const [row] = await rosterOf(operator);
  assertHas(row.complianceCause, { problem: 'needs_photos', type: 'licence' });
  assertHas(row.documents[0], { hasPhotos: false });
});

test('a removal is audited and read by the driver, can be repeated, and holds until they are invited back', async () => {
  const { operator, driver, van, drive } = await memberAtWork();
  await refused(move(operator, driver, 'remove', {}), 400, /10 characters/);
  for (const verb of ['suspend', 'suspend', 'remove', 'remove']) {
    assert.equal((await move(operator, driver, verb)).status, 200, verb);
  }
  await refused(move(operator, driver, 'reinstate'), 404);
  assert.deepEqual([await rosterOf(operator), await driver.get('/me/fleets')], [[], []]);
  assert.deepEqual(newsFor(driver), [
    'Sample Cars has suspended you',
    'Sample Cars has removed you',
  ]);
  const audit = await (await people.admin()).get(`/audit-entries?targetId=${driver.id}`);
  assertHas(audit[0], { action: 'fleet_remove', reason, fleetName: 'Sample Cars' });

  await refused(
    drive(await people.addVehicle(driver, { plate: van.plate })),
    403,
    new RegExp(reason),
  );
  await people.join(operator, driver);
  assert.equal((await drive(van)).status, 200);
});

test('the operator is told once when a member becomes non-compliant, and once when they leave', async () => {
  const { operator, driver } = await memberAtWork({ insuranceDays: 1 });
  service.clock.advance(2 * DAY_MS);
  for (const job of ['standings', 'expiry']) await service.runJob(job);
  await driver.put(`/documents/${driver.licence.id}/archive`, { confirm: true });
  await people.suspend(driver);
  await driver.delete(`/me/fleets/${operator.fleet.id}`);
  await driver.delete(`/me/fleets/${operator.fleet.id}`);
  assert.deepEqual(newsFor(operator), [
    'Dana S. joined your fleet',
    'Dana S. is no longer compliant',
    'Dana S. has been suspended',
    'Dana S. left your fleet',
  ]);
  assertHas(pushesTo(service, operator, 'fleet')[1], { body: 'Insurance expired.' });
});

test('an invite names its fleet, and stops while the operator is suspended or closing, as members are told', async () => {
  const { operator, driver } = await memberAtWork();
  const person = await people.passenger();
  const invite = await people.invite(operator, person);
  const preview = (reader) =>
    reader.call('GET', `/fleet-invites/preview?inviteCode=${invite.inviteCode}`);
  await refused(preview(driver), 403, 'invite_for_someone_else');

  await people.suspend(operator);
  await refused(accept(person, invite), 409, 'invite_unavailable');
  await (await people.admin()).put(`/users/${operator.id}/reinstate`, { reason });
  assertHas((await preview(person)).data, { fleetName: 'Sample Cars' });
  await operator.post('/me/deletion-request');
  await refused(preview(person), 409, 'invite_unavailable');
  await refused(accept(person, invite), 409, 'invite_unavailable');
  assert.deepEqual(
    newsFor(driver),
    ['is paused', 'is active again', 'is closing'].map((news) => `Sample Cars ${news}`),
  );
});

test("an invite's audit entry is found by its fleet and by its invitee, who may sign up later", async () => {
  const [operator, admin] = [await people.operator(), await people.admin()];
  const contact = 'joins.later@example.com';
  await people.invite(operator, { contact });
  const person = await people.passenger({ contact });
  for (const id of [operator.fleet.id, person.id, operator.fleet.id.slice(0, 8)]) {
    const entries = await admin.get(`/audit-entries?targetId=${id}&action=fleet_invite`);
    assert.equal(entries.length, 1);
    assertHas(entries[0], {
      fleetId: operator.fleet.id,
      fleetName: 'Sample Cars',
      subjectId: person.id,
    });
  }
});

test('the operator hears of cover that was lost during a suspension', async () => {
  const [operator, admin] = [await people.operator(), await people.admin()];
  const driver = await people.driver({ online: false });
  await people.join(operator, driver);
  await people.suspend(driver);
  await admin.put(`/reviews/${driver.insurance.id}/revoke`, { reason });
  await admin.put(`/users/${driver.id}/reinstate`, { reason });
  assert.match((await operator.get('/notifications'))[0].title, /is no longer compliant/);
});

test('a repeated removal does not name a driver who has asked for deletion', async () => {
  const [operator, driver] = [await people.operator(), await people.passenger()];
  await people.join(operator, driver);
  await move(operator, driver, 'remove');
  await driver.post('/me/deletion-request');
  assertHas((await move(operator, driver, 'remove')).data, { displayName: null });
});

test('looking at an invite never uses up the tries to accept it', async () => {
  const [operator, driver] = [await people.operator(), await people.passenger()];
  const invite = await people.invite(operator, driver);
  for (let look = 0; look < 10; look++)
    await driver.get(`/fleet-invites/preview?inviteCode=${invite.inviteCode}`);
  assertHas(await accept(driver, invite), { status: 201 });
});
