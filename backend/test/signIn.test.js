import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#common/limits.js';
import { createClient } from './support/client.js';
import { assertHas, fieldOf, refused, tablesHolding, useService } from './support/suite.js';

const { service, people } = await useService({
  env: { TRUSTED_PROXIES: '1', SIGN_INS_PER_IP: '60' },
});
const { stranger } = people;

const newContact = () => `${randomUUID()}@example.com`;
const verify = (contact, code) => stranger.call('POST', '/auth/verify', { contact, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const askFrom = (address, contact) =>
  stranger.call('POST', '/auth/code', { contact }, { 'x-forwarded-for': address });

async function codeFor(contact) {
  await stranger.post('/auth/code', { contact });
  return service.lastCodeFor(contact);
}

test('the first sign-in creates an active, unverified passenger', async () => {
  const person = await people.signIn(newContact(), 'America/Chicago');
  assertHas(await person.get('/me'), {
    authId: person.contact,
    modes: ['passenger'],
    staffRole: 'none',
    status: 'active',
    verificationStatus: 'none',
    timeZone: 'America/Chicago',
  });
});

test('one person has one account, however the contact is typed', async () => {
  const spellings = {
    'sam@example.com': [{ contact: ' Sam@Example.COM ' }, { contact: 'sam@example.com' }],
    '+447400123456': [
      { contact: '+44 (0)7400 123456' },
      { contact: '0044 7400-123-456' },
      { contact: '07400 123456', countryCode: 'GB' },
    ],
  };
  for (const [stored, ways] of Object.entries(spellings)) {
    const users = [];
    for (const typed of ways) {
      await stranger.post('/auth/code', typed);
      const code = service.lastCodeFor(stored).replace(/^.../, '$& ');
      users.push((await stranger.post('/auth/verify', { ...typed, code })).user);
    }
    assert.equal(new Set(fieldOf(users, 'id')).size, 1);
    assert.equal(users[0].authId, stored);
  }
});

test('a contact that is neither an address nor a number is refused, and nothing is sent', async () => {
  const sent = service.codes.length;
  const disguised = ['a@example.com, b@example.com', '=?utf-8?q?a?=@example.com'];
  for (const contact of ['', 'sam', '12345', 'a@b', ...disguised]) {
    const error = await refused(stranger.call('POST', '/auth/code', { contact }), 400);
    assert.ok(error.fields.contact, contact);
  }
  assert.equal(service.codes.length, sent);
});

test('a code is six digits, stored hashed, and good for one use', async () => {
  const contact = newContact();
  const code = await codeFor(contact);
  assert.match(code, /^\d{6}$/);
  assert.deepEqual(await tablesHolding(service, contact), []);
  assert.ok(!JSON.stringify(await service.sql('select * from sign_in_codes')).includes(code));
  assert.equal((await verify(contact, code)).status, 200);
  await refused(verify(contact, code), 401, /wrong or has expired/);
});

test('a code that arrives after a newer one says to use the newest', async () => {
  const contact = newContact();
  const first = await codeFor(contact);
  let newest = first;
  while (newest === first) newest = await codeFor(contact);
  await refused(verify(contact, first), 401, /Use the newest/);
  assert.equal((await verify(contact, newest)).status, 200);
});

test('after lost replies, the same request sends one code and still signs in, and no other does', async () => {
  const contact = newContact();
  const [asking, answering, another] = ['a', 'b', 'c'].map((key) => ({ 'idempotency-key': key }));
  for (let tries = 0; tries < 2; tries++) await stranger.post('/auth/code', { contact }, asking);
  assert.equal(service.codes.filter(({ to }) => to === contact).length, 1);

  const answer = { contact, code: service.lastCodeFor(contact), timeZone: 'Etc/Unknown' };
  for (let tries = 0; tries < 6; tries++) await stranger.post('/auth/verify', answer, answering);
  await refused(stranger.call('POST', '/auth/verify', answer, another), 401, 'wrong_code');
  await refused(verify(contact, answer.code), 401, 'wrong_code');
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [newContact(), newContact()];
  const codes = [await codeFor(early), await codeFor(late)];
  service.clock.advance(10 * MINUTE_MS - 1);
  assert.equal((await verify(early, codes[0])).status, 200);
  service.clock.advance(1);
  await refused(verify(late, codes[1]), 401);
});

test('a code allows five tries, and a wrong one creates no account', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const contact = newContact();
    const code = await codeFor(contact);
    for (let done = 0; done < wrongTries; done++) {
      await refused(verify(contact, otherThan(code)), 401, 'wrong_code');
    }
    assert.deepEqual(await tablesHolding(service, contact), []);
    assert.equal((await verify(contact, code)).status, status);
  }
});

test('replies never show whether an account exists', async () => {
  const replies = [];
  for (const contact of [(await people.passenger()).contact, newContact()]) {
    const asked = await stranger.call('POST', '/auth/code', { contact });
    const tried = await verify(contact, otherThan(service.lastCodeFor(contact)));
    replies.push([asked.status, asked.body, tried.status, tried.body]);
  }
  assert.deepEqual(replies[0], replies[1]);
});

test('a contact gets five codes from one address, and twenty from all', async () => {
  const contact = newContact();
  for (const address of ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']) {
    for (let sent = 0; sent < 5; sent++) {
      assert.equal((await askFrom(address, contact)).status, 200);
    }
    const reply = await askFrom(address, contact);
    await refused(reply, 429, /5 in 15 minutes/);
    assert.ok(Number(reply.headers.get('retry-after')) > 0);
  }
  await refused(askFrom('192.0.2.5', contact), 429, /20 in 1 hour/);
});

test('an IPv6 /48 is one address, and so is an IPv4 address in either spelling', async () => {
  for (const [spell, neighbour] of [
    [(sent) => `2001:db8:1:${sent}00::1`, '2001:db8:2::1'],
    [(sent) => `${sent % 2 ? '::ffff:' : ''}192.0.2.20`, '::ffff:192.0.2.21'],
  ]) {
    const contact = newContact();
    for (let sent = 0; sent < 5; sent++) await askFrom(spell(sent), contact);
    await refused(askFrom(spell(5), contact), 429);
    assert.equal((await askFrom(neighbour, contact)).status, 200);
  }
});

test('SIGN_INS_PER_IP limits an address across contacts', async () => {
  for (let sent = 0; sent < 60; sent++) {
    assert.equal((await askFrom('192.0.2.9', newContact())).status, 200);
  }
  await refused(askFrom('192.0.2.9', newContact()), 429, /this network/);
});

test('signing out ends that session only', async () => {
  const phone = await people.passenger();
  const tablet = await people.signIn(phone.contact);
  await phone.post('/auth/sign-out');
  await refused(phone.call('GET', '/me'), 401);
  assert.equal((await tablet.get('/me')).id, phone.id);
});

test('an altered, unsigned or old token is refused', async () => {
  const person = await people.passenger();
  const [header, payload] = person.token.split('.');
  const unsigned = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');
  for (const token of ['x', `${header}.${payload}.AAAA`, `${unsigned}.${payload}.`]) {
    await refused(createClient(service, token).call('GET', '/me'), 401);
  }
  service.clock.advance(90 * DAY_MS);
  await refused(person.call('GET', '/me'), 401);
});

test('the profile derives its region, drops unknown fields, and is audited without values', async () => {
  const person = await people.passenger();
  for (const [countryCode, country] of Object.entries({ uk: 'UK', US: 'US', pl: 'EU' })) {
    assertHas(await person.patch('/me', { countryCode }), { country });
  }
  const wishes = { staffRole: 'admin', verificationStatus: 'approved' };
  assertHas(await person.patch('/me', { displayName: '  Zoë   Unusual ', ...wishes }), {
    displayName: 'Zoë Unusual',
    staffRole: 'none',
    verificationStatus: 'none',
  });
  const [entry] = await (await people.admin()).get(`/audit-entries?targetId=${person.id}`);
  assertHas(entry, { action: 'profile_change', after: { changed: ['displayName'] } });
  assert.deepEqual(await tablesHolding(service, 'Zoë Unusual'), ['users']);

  for (const change of [{ countryCode: 'CH' }, { timeZone: 'Mars/Base' }, { displayName: ' ' }]) {
    const { fields } = await refused(person.call('PATCH', '/me', change), 400);
    assert.deepEqual(Object.keys(fields), Object.keys(change));
  }
});

test('adding a mode always succeeds, once', async () => {
  const person = await people.passenger();
  for (const mode of ['driver', 'fleet_operator', 'driver']) {
    await person.post('/me/modes', { mode });
  }
  assertHas(await person.get('/me'), { modes: ['passenger', 'driver', 'fleet_operator'] });
  await refused(person.call('POST', '/me/modes', { mode: 'admin' }), 400, /Mode/);
});

test('a JSON body may be 100 KB and no more, and must be JSON', async () => {
  const person = await people.passenger();
  const send = (text, type = 'application/json') =>
    person.call('PATCH', '/me', Buffer.from(text), { 'content-type': type });
  assert.equal((await send('{}'.padEnd(100 * 1024))).status, 200);
  await refused(send('{}'.padEnd(100 * 1024 + 1)), 413, /100 KB/);
  await refused(send('{"displayName": '), 400, /not valid JSON/);
  await refused(send('[]'), 400, /^The request body must be an object/);
  await refused(send(`{"mutedTopics":${'['.repeat(40_000)}${']'.repeat(40_000)}}`), 400);
  await refused(send('displayName=Sam', 'application/x-www-form-urlencoded'), 415, /JSON/);
});

test('replies are private, and dated by the server', async () => {
  const { headers } = await stranger.call('GET', '/health');
  assert.equal(headers.get('cache-control'), 'private, no-store');
  assert.deepEqual(new Date(headers.get('date')), service.clock.now());
  await refused(stranger.call('GET', '/nowhere'), 404);
});
