import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#common/limits.js';
import { PICKUP } from './support/people.js';
import { inBackend } from './support/processes.js';
import { assertHas, meet, refused, step, tablesHolding, useService } from './support/suite.js';

const { service, people } = await useService();
const { stranger } = people;

const key = { 'idempotency-key': 'same' };
const ask = (contact, headers) => stranger.call('POST', '/auth/code', { contact }, headers);
const verify = (body, headers) => stranger.call('POST', '/auth/verify', body, headers);
const codesTo = (contact) => service.codes.filter(({ to }) => to === contact).length;

test('a repeat shows the record as it now is, of which no copy is kept', async () => {
  const person = await people.passenger();
  const place = { label: 'Aunt Myfanwy', location: PICKUP };
  const save = () => person.call('POST', '/saved-places', place, key);
  const { id } = (await save()).data;
  await person.patch(`/saved-places/${id}`, { label: 'Work', addressText: 'Mill Street' });
  assertHas((await save()).data, { id, label: 'Work' });
  assert.deepEqual(await tablesHolding(service, 'Myfanwy'), []);

  await person.delete(`/saved-places/${id}`);
  assertHas(await save(), { status: 201, data: { id, gone: true } });
  assert.deepEqual(await person.get('/saved-places'), []);
  service.clock.advance(DAY_MS);
  assertHas((await save()).data, { label: place.label });
});

test('a repeated message is answered after its ride has ended', async () => {
  const { rider, ride } = await meet(people, 'accepted');
  const message = { text: 'By the gate', clientId: ride.id };
  const sent = await rider.post(`/rides/${ride.id}/messages`, message);
  await step(rider, ride, 'cancel');
  assert.deepEqual(await rider.post(`/rides/${ride.id}/messages`, message), sent);
});

test('a mistyped code costs one try however often it is repeated, and one session is opened', async () => {
  const contact = 'mistyped@example.com';
  await ask(contact);
  for (let tries = 0; tries < 8; tries++)
    await refused(verify({ contact, code: 'wrong' }, key), 401, 'wrong_code');

  const answer = { contact, code: service.lastCodeFor(contact) };
  const replies = await Promise.all([1, 2, 3].map(() => verify(answer, key)));
  for (const reply of replies) assertHas(reply, { status: 200, data: replies[0].data });
  service.clock.advance(10 * MINUTE_MS);
  await refused(verify(answer, key), 401, 'wrong_code');
});

test('asking for a code again with its key costs nothing, while that code lives', async () => {
  const contact = 'impatient@example.com';
  const replies = await Promise.all(Array.from({ length: 8 }, () => ask(contact, key)));
  assert.ok(replies.every(({ status }) => status === 200));
  assert.equal(codesTo(contact), 1);
  service.clock.advance(10 * MINUTE_MS);
  for (const headers of [key, {}, {}, {}]) assertHas(await ask(contact, headers), { status: 200 });
  assert.equal(codesTo(contact), 5);
});

const AS_IN_0_3_0 = `
  drop table request_keys;
  alter table fleet_members drop not_sent_reason;
  alter table sign_in_codes add sent_for text, add used_by text;
  create table stored_replies (
    user_id uuid, key text, request_hash text, reply text, created_at timestamptz)`;

test('keys that 0.3.0 stored still stop a write from happening twice', async () => {
  const { hash } = service.parts.vault;
  const owner = await people.operator();
  const fleetId = owner.fleet.id;
  const contact = 'upgraded@example.com';
  const invite = await people.invite(owner, { contact });
  const unsent = { ...invite, sent: false, notSentReason: 'The mail server was down.' };
  const refusal = { status: 409, code: 'illegal_step', message: 'Too late.', details: {} };
  const writes = [
    ['POST', '/fleets', undefined, { name: owner.fleet.name }, owner.fleet],
    ['POST', '/fleets/:id/invites', fleetId, { contact }, unsent],
    ['POST', '/auth/sign-out-others', undefined, {}, null],
    ['PUT', '/rides/:id/cancel', fleetId, {}, { refusal }],
  ];
  await ask(contact);

  await service.sql(AS_IN_0_3_0);
  await service.sql('update sign_in_codes set sent_for = $1', [hash('/auth/code undefined same')]);
  for (const [method, path, id, body, reply] of writes) {
    await service.sql('insert into stored_replies values ($1, $2, $3, $4, $5)', [
      owner.id,
      hash(`${method === 'PUT' ? 'put ' : ''}${path} ${id} same`),
      hash(JSON.stringify({ ...body, id })),
      JSON.stringify(reply),
      service.clock.now(),
    ]);
  }
  await service.sql(readFileSync(inBackend('migrations/2027-01-10-10-request-keys.sql'), 'utf8'));

  for (const [method, path, id, body, reply] of writes) {
    const { data, error } = await owner.call(method, path.replace(':id', id), body, key);
    if (reply?.refusal) assert.equal(error.message, refusal.message);
    else assert.deepEqual(data, reply);
  }
  assertHas(await ask(contact, key), { status: 200 });
  assert.equal(codesTo(contact), 2, 'only the invite and the first code');
});
