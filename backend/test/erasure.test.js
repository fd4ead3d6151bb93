import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '#common/limits.js';
import { PERSONAL_TABLES, SHARED_TABLES } from './support/personalTables.js';
import {
  assertHas,
  fieldOf,
  freshTrip,
  meet,
  refused,
  reread,
  step,
  tablesHolding,
  useService,
} from './support/suite.js';

const { service, people } = await useService({
  onDisk: true,
});
const admin = await people.admin();

const reason = 'Requested by the account holder.';
const erase = ({ id }, headers) => admin.call('PUT', `/users/${id}/erase`, { reason }, headers);
const once = { 'idempotency-key': 'once' };

test('a request hides the profile, ends driving, blocks writes and is listed with its due date', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'completed');
  await rider.put(`/trusted-drivers/${driver.id}`);
  const waiting = await people.addDocument(driver, { outcome: null });
  await driver.post('/me/deletion-request');
  assertHas(await driver.post('/me/deletion-request'), { status: 'deletion_requested' });

  await refused(rider.call('GET', `/drivers/${driver.id}`), 404);
  assert.deepEqual(await rider.get('/trusted-drivers'), []);
  assert.deepEqual(await people.offersFor(rider, trip.pickup, trip.dropoff), []);
  const shown = JSON.stringify([await reread(rider, ride), await rider.get('/notifications')]);
  assert.doesNotMatch(shown, new RegExp(`Dana|${driver.vehicle.plate}`));
  assertHas(await driver.get('/me/offer'), { online: false, location: null });
  await refused(driver.call('PATCH', '/me', {}), 403, 'deletion_requested');
  assert.ok(!fieldOf(await admin.get('/reviews'), 'id').includes(waiting.id));

  const request = (await admin.get('/deletion-requests')).find(({ id }) => id === driver.id);
  assertHas(request, { deletionDueDate: '2030-04-12' });
  const audit = await admin.get(`/audit-entries?targetId=${driver.id}&action=deletion_request`);
  assert.deepEqual(fieldOf(audit, 'after'), [{ status: 'deletion_requested' }]);
});

test('only an account that asked and has no open safety report is erased, and its page shows an earlier suspension', async () => {
  const { driver, rider, ride } = await meet(people, 'in_progress');
  await refused(erase(rider), 409, /not asked for deletion/);
  await people.suspend(rider, 'Abusive to a driver.');
  await rider.post('/me/deletion-request');
  assertHas(await admin.get(`/users/${rider.id}`), {
    wasSuspended: true,
    suspensionReason: 'Abusive to a driver.',
  });
  await refused(admin.call('PUT', `/users/${rider.id}/reinstate`, { reason }), 409);
  await refused(erase(rider), 409, 'ride_under_way');

  await step(rider, ride, 'complete');
  assert.doesNotMatch(JSON.stringify(await driver.get('/notifications')), /Pat/);
  const report = await driver.post(`/rides/${ride.id}/reports`, {
    kind: 'safety',
    text: 'Abusive',
  });
  assertHas(await admin.get(`/users/${rider.id}`), { hasOpenSafetyReport: true });
  await refused(erase(rider), 409, 'open_safety_report');

  await admin.put(`/reports/${report.id}/close`, { reason });
  const { data } = await erase(rider, once);
  assertHas(await erase(rider, once), { status: 200, data });
  await refused(
    admin.call('PUT', `/users/${rider.id}/erase`, { reason: 'For another reason.' }),
    409,
    /already erased/,
  );
  assert.ok(!fieldOf(await admin.get('/deletion-requests'), 'id').includes(rider.id));
});

/** Someone who has used every part of the product, and whose details appear nowhere else. */
async function liveAFullLife() {
  const { pickup, dropoff } = freshTrip();
  const person = await people.driver({
    contact: 'zq.private@example.org',
    legalName: 'Zenobia Quillfeather',
    location: pickup,
    insuranceDays: 31,
    vehicle: { plate: 'ZQ99 XYZ' },
  });
  await people.addDocument(person, { issuer: 'Ottershaw Mutual', number: 'WXKJ', outcome: null });
  await person.post('/devices', { token: 'phone-of-zq', platform: 'ios' });
  const home = { label: 'Nuthatch House', location: pickup, addressText: '9 Larkspur Walk' };
  await person.post('/saved-places', home, once);

  const other = await people.driver({ location: pickup });
  await other.post('/devices', { token: 'phone-of-other', platform: 'android' });
  const ownTrip = {
    pickup: { ...pickup, addressText: '9 Larkspur Walk' },
    dropoff: { ...dropoff, addressText: 'Bramblewick Clinic' },
  };
  for (const [rider, driver, trip] of [
    [person, other, ownTrip],
    [other, person, { pickup, dropoff }],
  ]) {
    const booking = await people.bookingFor(driver, { ...trip, note: 'Ask for Zenobia' });
    const ride = await rider.post('/rides', booking, once);
    await step(driver, ride, 'accept');
    await person.post(`/rides/${ride.id}/messages`, { text: 'I wear a vermilion hat' }, once);
    await other.post(`/rides/${ride.id}/messages`, { text: 'Hello Zenobia' }, once);
    for (const name of ['arrive', 'start', 'complete']) await step(driver, ride, name);
    await rider.post(
      `/rides/${ride.id}/rating`,
      { rating: 5, tags: ['friendly'], comment: 'Zenobia was here' },
      once,
    );
    await rider.put(`/trusted-drivers/${driver.id}`);
    for (const reporter of [person, other]) {
      await reporter.post(
        `/rides/${ride.id}/reports`,
        { kind: 'fare', text: 'About Zenobia' },
        once,
      );
    }
    const dropped = await people.ride(rider, driver, 'accepted', trip);
    await step(person, dropped, 'cancel', { reason: 'Back to Larkspur Walk' });
  }

  await person.put(`/blocked-passengers/${other.id}`);
  await other.put(`/blocked-passengers/${person.id}`);
  await person.put('/me/portrait', { show: true });

  const employer = await people.operator();
  const invites = `/fleets/${employer.fleet.id}/invites`;
  const { inviteCode } = await employer.post(invites, { contact: person.contact }, once);
  await person.post('/fleet-invites/accept', { inviteCode }, once);
  await employer.put(
    `/fleets/${employer.fleet.id}/members/${person.id}/suspend`,
    { reason: 'Zenobia was late twice.' },
    once,
  );
  await people.invite(await people.operator(), person);

  person.fleet = await person.post('/fleets', { name: 'Quillfeather Cars' }, once);
  await people.addVehicle(person, { fleetId: person.fleet.id, plate: 'ZQ98 XYZ' });
  const code = (await people.invite(person, other)).inviteCode;
  await other.post('/fleet-invites/accept', { inviteCode: code }, once);
  await person.put(`/fleets/${person.fleet.id}/members/${other.id}/suspend`, { reason });
  service.clock.advance(DAY_MS);
  await service.runJob('reminders');
  await people.stranger.post('/auth/code', { contact: person.contact });
  return { person, other, employer };
}

const PERSONAL_DETAILS = [
  'zq.private',
  'Zenobia',
  'Quillfeather',
  'ZQ99',
  'ZQ98',
  'Ottershaw',
  'WXKJ',
  'phone-of-zq',
  'Nuthatch',
  'Larkspur',
  'Bramblewick',
  'vermilion',
];

test('every table is known to hold personal data or to hold none', async () => {
  const tables = await service.sql(`select tablename from pg_tables where schemaname = 'public'`);
  const known = [...Object.keys(PERSONAL_TABLES), ...SHARED_TABLES];
  assert.deepEqual(
    fieldOf(tables, 'tablename').filter((name) => !known.includes(name)),
    [],
  );
});

test("the export is whole, and erasure leaves a person's details in no table and their files gone, with the audit rows kept", async () => {
  const { person, other, employer } = await liveAFullLife();
  const exported = await person.get('/me/export');
  for (const [name, rows] of Object.entries(exported)) assert.notDeepEqual(rows, [], name);
  for (const table of await tablesHolding(service, person.id)) {
    assert.ok(exported[PERSONAL_TABLES[table]?.exportedAs], `${table} is not exported`);
  }
  assertHas(exported.summary, { tagTotals: { friendly: 1 } });
  assertHas(exported.verifications[0], { legalName: 'Zenobia Quillfeather' });
  for (const detail of PERSONAL_DETAILS) {
    assert.notDeepEqual(await tablesHolding(service, detail), [], detail);
  }
  const { idImageKey, selfieKey } = exported.verifications[0];
  const keys = [idImageKey, selfieKey, ...fieldOf(exported.documents, 'fileKeys').flat()];
  const storedFiles = () => readdir(path.join(service.dataDir, 'files'));
  const othersFiles = (await storedFiles()).filter((key) => !keys.includes(key));
  const auditOf = async () =>
    fieldOf(await admin.get(`/audit-entries?subjectId=${person.id}`), 'id');
  const audit = await auditOf();
  await service.sql('analyze');

  await person.post('/me/deletion-request');
  assert.equal((await erase(person)).status, 200);

  const samples = JSON.stringify(await service.sql('select pg_stats::text from pg_stats'));
  for (const detail of PERSONAL_DETAILS) {
    assert.deepEqual(await tablesHolding(service, detail), [], detail);
    assert.ok(!samples.includes(detail), `pg_stats holds ${detail}`);
  }
  for (const table of await tablesHolding(service, person.id)) {
    assert.ok(PERSONAL_TABLES[table]?.keepsBareId, `${table} is not erased`);
  }
  const shortId = person.id.slice(0, 8).toUpperCase();
  assertHas((await admin.get(`/audit-entries?targetId=${shortId}`))[0], { action: 'erasure' });
  assertHas((await admin.get(`/audit-entries?actorId=${shortId}`))[0], { actorId: person.id });
  assert.equal(
    (await admin.get(`/audit-entries?targetId=${shortId}&action=fleet_invite`)).length,
    2,
  );
  assert.deepEqual(fieldOf(await admin.get(`/users?q=${shortId}`), 'id'), [person.id]);
  assert.deepEqual(await storedFiles(), othersFiles);
  await refused(admin.call('GET', `/files/${idImageKey}`), 404);
  const submission = await admin.get(`/reviews/${exported.verifications[0].id}`);
  assertHas(submission.submission, { legalName: null, dateOfBirth: null });
  assert.deepEqual((await auditOf()).slice(-audit.length), audit);
  assertHas((await admin.get(`/documents/${person.licence.id}`)).events.at(-2), {
    reason: 'Checked against the photos.',
  });
  await refused(person.call('GET', '/me'), 401);

  assert.equal((await other.get('/me/export')).rides.length, 4);
  assertHas(await other.get('/me/driver-summary'), { ridesCompleted: 1, trustedByCount: 0 });
  assert.deepEqual(await other.get('/me/fleets'), []);
  assert.deepEqual(await employer.get(`/fleets/${employer.fleet.id}/roster`), []);

  const newcomer = await people.signIn(person.contact);
  assert.notEqual(newcomer.id, person.id);
  assert.deepEqual(await newcomer.get('/documents'), []);
});

test('of thousands of notices about a person, the newest lose their words and the rest go', async () => {
  const [reader, leaver] = [await people.passenger(), await people.passenger()];
  await service.sql(
    `insert into notifications (user_id, about_user_id, kind, title, body, data, created_at)
    select $1, $2, 'ride_message', 'From Ignatius', n, '{}', $3 from generate_series(1, 1500) n`,
    [reader.id, leaver.id, service.clock.now()],
  );
  await leaver.post('/me/deletion-request');
  const left = 'select title, count(*) from notifications where user_id = $1 group by title';
  assert.deepEqual(await service.sql(left, [reader.id]), [
    { title: 'Details removed', count: 1000 },
  ]);
});

test("erasing an operator tells their members, and leaves other people's rides and notices alone", async () => {
  const operator = await people.operator();
  const van = await people.addVehicle(operator, { fleetId: operator.fleet.id, plate: 'OP77 VAN' });
  const { driver, rider, trip } = await meet(people);
  await people.join(operator, driver);
  await driver.put('/me/offer', { online: true, vehicleId: van.id });
  const ride = await people.ride(rider, driver, 'completed', trip);
  const inbox = await rider.get('/notifications');

  await operator.post('/me/deletion-request');
  await erase(operator);
  assert.deepEqual(await rider.get('/notifications'), inbox);
  assertHas((await reread(rider, ride)).vehicle, { plate: 'OP77 VAN' });
  assert.match((await driver.get('/notifications'))[0].title, /fleet .* has closed/);
  assertHas(await driver.get('/me/offer'), { online: false });
});
