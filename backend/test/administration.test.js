import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertHas,
  fieldOf,
  freshTrip,
  meet,
  readAll,
  refused,
  useService,
} from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();
const reason = 'Reported by two passengers.';

const auditOf = (query) => admin.get(`/audit-entries?${new URLSearchParams(query)}`);
const setRole = (actor, { id }, staffRole) =>
  actor.call('PUT', `/users/${id}/role`, { staffRole, reason });

test('FIRST_ADMIN becomes admin on signing in, with an audit entry', async () => {
  const [entry] = await auditOf({ targetId: admin.id, action: 'role_change' });
  assertHas(entry, { before: { staffRole: 'none' }, after: { staffRole: 'admin' } });
});

test('acceptance check 7: a suspension is audited with its before and after states', async () => {
  const person = await people.passenger();
  await admin.put(`/users/${person.id}/suspend`, { reason });
  const entries = await auditOf({ targetId: person.id, action: 'suspend' });
  assert.equal(entries.length, 1);
  assertHas(entries[0], {
    actorId: admin.id,
    reason,
    before: { status: 'active' },
    after: { status: 'suspended' },
  });
});

test('a suspended user signs in, reads their records and the reason, and writes once reinstated', async () => {
  const person = await people.passenger();
  const document = await people.addDocument(person);
  await people.suspend(person, reason);

  const again = await people.signIn(person.contact);
  assertHas(await again.get('/me'), { status: 'suspended', suspensionReason: reason });
  assert.deepEqual(fieldOf(await again.get('/documents'), 'id'), [document.id]);
  await again.get(`/files/${document.fileKeys[0]}`);
  await refused(again.call('PATCH', '/me', { displayName: 'New' }), 403, 'suspended');

  await admin.put(`/users/${person.id}/reinstate`, { reason: 'The report was mistaken.' });
  assertHas(await again.patch('/me', { displayName: 'New' }), { suspensionReason: null });
  const [entry] = await auditOf({ targetId: person.id, action: 'reinstate' });
  assertHas(entry, { before: { status: 'suspended' }, after: { status: 'active' } });
});

test('a role change, suspension or deletion request ends staff rights on the next request', async () => {
  const endings = [
    (reviewer) => setRole(admin, reviewer, 'none'),
    (reviewer) => people.suspend(reviewer),
    (reviewer) => reviewer.post('/me/deletion-request'),
  ];
  const { id, fileKeys } = await people.addDocument(await people.passenger());
  for (const end of endings) {
    const reviewer = await people.staff();
    const paths = ['/reviews', `/documents/${id}`, `/files/${fileKeys[0]}`];
    for (const path of paths) await reviewer.get(path);
    await end(reviewer);
    for (const path of paths) await refused(reviewer.call('GET', path), 403);
  }
});

test('a short reason, or a change to what is already so, changes nothing', async () => {
  const person = await people.passenger();
  const before = await auditOf({ targetId: person.id });
  const put = (step, body) => admin.call('PUT', `/users/${person.id}/${step}`, body);
  await refused(put('suspend', { reason: '  too short  ' }), 400, /10 characters/);
  await refused(put('role', { staffRole: 'reviewer' }), 400, /10 characters/);
  await refused(put('role', { staffRole: 'owner', reason }), 400, /Role/);
  await refused(put('reinstate', { reason }), 409, /not suspended/);
  assertHas(await person.get('/me'), { status: 'active', staffRole: 'none' });
  assert.deepEqual(await auditOf({ targetId: person.id }), before);
});

test('the last active admin cannot be demoted or suspended, or ask for deletion', async () => {
  await people.suspend(await people.staff('admin'));
  await refused(setRole(admin, admin, 'reviewer'), 409, 'last_admin');
  await refused(admin.call('PUT', `/users/${admin.id}/suspend`, { reason }), 409, 'last_admin');
  await refused(admin.call('POST', '/me/deletion-request'), 409, /last active admin/);
  assertHas(await admin.get('/me'), { status: 'active', staffRole: 'admin' });
});

test('FIRST_ADMIN gains nothing while another admin exists', async () => {
  const successor = await people.staff('admin');
  await setRole(successor, admin, 'none');
  assertHas(await (await people.signIn(admin.contact)).get('/me'), { staffRole: 'none' });
  await setRole(successor, admin, 'admin');
  assert.equal((await setRole(admin, successor, 'none')).status, 200);
});

test('an admin finds a user by name, contact or id, as they would type it', async () => {
  const person = await people.passenger({ displayName: 'Łukasz Żółć', contact: '+447400555123' });
  const find = async (q) => fieldOf(await admin.get(`/users?${new URLSearchParams({ q })}`), 'id');
  for (const q of ['zolc LUKASZ', '07400 555123', '+44 7400 555123', person.id.toUpperCase()]) {
    assert.deepEqual(await find(q), [person.id], q);
  }
  assert.deepEqual(await find("zolc' or 1=1 --"), []);
  assert.deepEqual(await find('%'), []);
});

test("a reviewer never sees a user's contact", async () => {
  const [reviewer, person] = [await people.staff(), await people.passenger()];
  await person.post('/me/deletion-request');
  for (const path of [`/users/${person.id}`, '/deletion-requests']) {
    const shown = JSON.stringify(await reviewer.get(path));
    assert.ok(shown.includes(person.id) && !shown.includes(person.contact), path);
  }
});

test('the audit log is newest first, paged, and filtered by actor, target, subject and action', async () => {
  const person = await people.passenger();
  const { id } = await people.addDocument(person);
  await person.put(`/documents/${id}/archive`, { confirm: true });
  const actionsOf = async (query) => fieldOf(await auditOf(query), 'action');

  assert.deepEqual(await actionsOf({ targetId: id }), ['archive', 'decision']);
  assert.deepEqual(await actionsOf({ targetId: id, actorId: admin.id }), ['decision']);
  const whole = ['archive', 'decision', 'profile_change', 'sign_up'];
  assert.deepEqual(await actionsOf({ subjectId: person.id }), whole);
  assert.deepEqual(
    await readAll(admin, '/audit-entries', 7),
    await readAll(admin, '/audit-entries'),
  );

  await refused(admin.call('GET', '/audit-entries?limit=101'), 400, /1 to 100/);
  await refused(admin.call('GET', '/audit-entries?cursor=abc'), 400, /Cursor/);
  await refused(admin.call('GET', '/audit-entries?actorId=abc'), 400, /not a valid id/);
});

test('acceptance check 5: the database refuses to change any history, or delete a document', async () => {
  const trip = freshTrip();
  const driver = await people.driver({ location: trip.pickup });
  await people.ride(await people.passenger(), driver, 'completed', trip);

  for (const table of ['verification_events', 'document_events', 'audit_entries', 'ride_events']) {
    const read = () => service.sql(`select * from ${table} order by seq`);
    const before = await read();
    assert.ok(before.length > 0);
    for (const statement of [
      `update ${table} set reason = 'rewritten'`,
      `delete from ${table}`,
      `truncate ${table} cascade`,
    ]) {
      await assert.rejects(service.sql(statement), /is not allowed/, statement);
    }
    assert.deepEqual(await read(), before);
  }
  await assert.rejects(service.sql('delete from documents'), /is not allowed/);
  await assert.rejects(service.sql('truncate users cascade'), /is not allowed/);
});

test('a change whose audit entry cannot be written does not happen', async () => {
  const person = await people.passenger();
  await service.sql(
    `alter table audit_entries add constraint out_of_order check (action <> 'suspend') not valid`,
  );
  await assert.rejects(
    admin.call('PUT', `/users/${person.id}/suspend`, { reason }),
    /The 500 reply .*: Something went wrong on our side/,
  );
  await service.sql('alter table audit_entries drop constraint out_of_order');

  assert.equal(service.loggedErrors.splice(0).length, 1);
  assertHas(await person.get('/me'), { status: 'active' });
  assert.deepEqual(await person.get('/notifications'), []);
});

test('a repeat succeeds and records nothing, and only a suspension needs no key for that', async () => {
  const person = await people.passenger();
  const key = { 'idempotency-key': 'same' };
  for (const [step, body] of [['suspend'], ['reinstate'], ['role', { staffRole: 'reviewer' }]]) {
    const put = (why, headers) =>
      admin.call('PUT', `/users/${person.id}/${step}`, { ...body, reason: why }, headers);
    const { data } = await put(reason, key);
    assertHas(await put(reason, key), { status: 200, data });
    assertHas(await put(reason), step === 'suspend' ? { status: 200, data } : { status: 409 });
    await refused(put('For quite another reason.'), 409, 'no_change');
  }
  assert.equal((await auditOf({ targetId: person.id, actorId: admin.id })).length, 3);
  assert.equal((await person.get('/notifications')).length, 3);
});

test('a suspended account can clear its bell and sign out its other devices', async () => {
  const person = await people.passenger();
  const lostPhone = await people.signIn(person.contact);
  await people.suspend(person);
  await person.put('/notifications/read');
  await person.post('/auth/sign-out-others');
  assertHas(await person.get('/notifications/unread'), { count: 0 });
  await refused(lostPhone.call('GET', '/me'), 401);
});

test("an admin sees a person's rides with plates and addresses, and each look is audited", async () => {
  const { driver, rider, trip } = await meet(people, 'completed');
  const [ride] = await admin.get(`/users/${rider.id}/rides`);
  assertHas(ride, { ...trip, role: 'passenger', plate: driver.vehicle.plate });
  assertHas((await auditOf({ targetId: rider.id }))[0], {
    action: 'rides_view',
    actorId: admin.id,
  });
});
