import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { createImagePartner } from '../src/adapters/documentReader/index.js';
import { drawIdCard, drawSelfie } from '../src/seeds/specimens.js';
import { createScriptedReader } from './documentReader/layouts.js';
import { multipart } from './support/client.js';
import { PHOTO } from './support/people.js';
import { assertHas, fieldOf, readAll, tablesHolding, useService } from './support/suite.js';

const reader = createScriptedReader();
const { service, people } = await useService({
  overrides: { partner: createImagePartner(reader) },
});
const admin = await people.admin();

async function reviewOf({ id }) {
  await service.runJob('partner');
  const review = await admin.get(`/reviews/${id}`);
  return { ...review, by: Object.fromEntries(review.checks.map((check) => [check.name, check])) };
}

const addPaper = (person, fields) =>
  people.addDocument(person, { outcome: null, number: randomUUID(), ...fields });

async function verified(legalName, fields) {
  const person = await people.passenger({ displayName: legalName });
  return { ...person, identity: await people.verify(person, { legalName, ...fields }) };
}

const sharedWith = ({ duplicates }) => duplicates.map(({ subject, owner }) => [subject, owner.id]);

async function erase(person) {
  await person.post('/me/deletion-request');
  await admin.put(`/users/${person.id}/erase`, { reason: 'They asked for it.' });
}

test('a paper is checked for its name, expiry, number and plate, and what was read stays private', async (t) => {
  const logs = ['info', 'warn'].map((level) => t.mock.method(service.parts.logger, level).mock);
  const person = await verified('Maren Okafor');
  const vehicle = await people.addVehicle(person, { plate: 'KX21 TRV' });
  reader.printed = [
    'Policyholder: Quentin Zabriskie',
    'Policy number: WXYZ-99887766',
    'Registration: KX21 TRV',
    'Valid until 14 June 2030',
  ];
  const typed = { number: 'WXYZ-99887766', expiryDate: '2031-06-14', vehicleId: vehicle.id };
  const paper = await addPaper(person, { type: 'insurance', ...typed });

  const review = await reviewOf(paper);
  assertHas(review, { checksState: 'done', anyCar: false });
  assert.deepEqual(review.checks, [
    { name: 'name', result: 'differs', typed: 'Maren Okafor', read: 'Quentin Zabriskie' },
    { name: 'expiry_date', result: 'differs', typed: '2031-06-14', read: '2030-06-14' },
    { name: 'number', result: 'matches', typed: '••••7766' },
    { name: 'plate', result: 'matches', typed: 'KX21 TRV' },
    { name: 'duplicate', result: 'matches' },
  ]);
  const listed = (await readAll(admin, '/reviews')).find(({ id }) => id === paper.id);
  assert.deepEqual(listed.checks[0], { name: 'name', result: 'differs' });
  for (const text of ['Zabriskie', '99887766']) {
    assert.deepEqual(await tablesHolding(service, text), []);
    assert.ok(
      !JSON.stringify(logs.flatMap(({ calls }) => fieldOf(calls, 'arguments'))).includes(text),
    );
  }
  assert.match(JSON.stringify(await person.get('/me/export')), /Zabriskie/);
});

test('a fleet’s paper is not expected to bear a name, and an "any car" policy is marked', async () => {
  const operator = await people.operator();
  const vehicle = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const fleets = await reviewOf(
    await addPaper(operator, { type: 'insurance', vehicleId: vehicle.id }),
  );
  assert.deepEqual(Object.keys(fleets.by), ['expiry_date', 'number', 'plate', 'duplicate']);

  const own = await reviewOf(await addPaper(operator, { type: 'insurance' }));
  assert.deepEqual(Object.keys(own.by), ['name', 'expiry_date', 'number', 'duplicate']);
  assert.equal(own.anyCar, true);
});

test('part of the printed plate does not match', async () => {
  const person = await people.passenger();
  const { id } = await people.addVehicle(person, { plate: 'KX21' });
  reader.printed = ['Registration: KX21 TRV'];
  const { by } = await reviewOf(await addPaper(person, { type: 'insurance', vehicleId: id }));
  assertHas(by.plate, { result: 'unreadable', read: 'KX21 TRV' });
});

test('a paper sent before the identity is checked for the name once that is approved', async () => {
  const person = await people.passenger();
  reader.printed = ['Name: Ines Duarte'];
  const paper = await addPaper(person);
  assert.equal((await reviewOf(paper)).by.name, undefined);
  await people.verify(person, { legalName: 'Inês Duarte' });
  assert.equal((await reviewOf(paper)).by.name.result, 'matches');
});

test('a paper can be decided while it is read, and photos added meanwhile are read too', async (t) => {
  const person = await verified('Noor Haddad');
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const begun = new Promise((resolve) => {
    t.mock.method(reader, 'read', () => (resolve(), held), { times: 2 });
  });
  const paper = await addPaper(person);
  await begun;
  assertHas(await admin.get(`/reviews/${paper.id}`), { checksState: 'waiting', checks: [] });
  await person.post(`/documents/${paper.id}/files`, multipart({ files: PHOTO }));
  await people.decide(paper.id);

  reader.printed = ['Name: Noor Haddad'];
  release([]);
  const review = await reviewOf(paper);
  assertHas(review, { status: 'valid', checksState: 'done', revocable: true });
  assert.equal(review.by.name.result, 'matches');
});

test('an expiry that is printed but was left out of the form differs', async () => {
  reader.printed = ['Valid until 14 June 2029'];
  const undated = { type: 'background_check', expiryDate: null };
  const { by } = await reviewOf(await addPaper(await people.passenger(), undated));
  assertHas(by.expiry_date, { result: 'differs', read: '2029-06-14' });
});

test('checks that could not run say so, and blame no photo', async (t) => {
  t.mock.method(reader, 'read', () => Promise.reject(new Error('Out of memory')));
  const review = await reviewOf(await addPaper(await people.passenger()));
  assertHas(review, { open: true, checksState: 'failed', checks: [] });
});

test('the same name and birth date on another account is shown both ways, to staff alone', async () => {
  const first = await verified("Zoë O'Hara");
  const second = await people.passenger();
  const submission = await people.submitIdentity(second, { legalName: 'OHARA, zoe' });
  await people.suspend(first);
  await first.post('/me/deletion-request');

  const review = await reviewOf(submission);
  assert.equal(review.by.duplicate.result, 'differs');
  const owner = { id: first.id, displayName: "Zoë O'Hara", status: 'suspended' };
  assert.deepEqual(review.duplicates, [
    { subject: 'identity', reviewId: first.identity.id, owner },
  ]);
  assert.deepEqual(sharedWith(await reviewOf(first.identity)), [['identity', second.id]]);
  for (const path of ['/me/export', '/me/verification']) {
    assert.doesNotMatch(
      JSON.stringify(await second.get(path)),
      new RegExp(`duplicate|${first.id}`),
    );
  }

  const namesake = await verified("Zoë O'Hara", { dateOfBirth: '1991-01-01' });
  assert.equal((await reviewOf(namesake.identity)).by.duplicate.result, 'matches');
});

test('a number counts however it is typed, for the same type and on another account', async () => {
  const [first, second] = [await people.passenger(), await people.passenger()];
  await addPaper(first, { number: 'PH-2291 7730' });
  assert.deepEqual(sharedWith(await reviewOf(await addPaper(first, { number: 'PH22917730' }))), []);
  const otherType = await addPaper(second, { type: 'other', number: 'PH-2291 7730' });
  const sameEnding = await addPaper(second, { number: 'XX-0000 7730' });
  for (const paper of [otherType, sameEnding])
    assert.deepEqual(sharedWith(await reviewOf(paper)), []);
  const reused = await addPaper(second, { number: 'ph 2291/7730' });
  assert.deepEqual(sharedWith(await reviewOf(reused)), [['number', first.id]]);
});

test('a photo saved again or resized is found among cards of the same design', async () => {
  const holders = [];
  for (const given of ['Dana', 'Dina', 'Dona', 'Dara', 'Dena', 'Lana', 'Jana', 'Hana', 'Sana']) {
    const person = await people.passenger();
    const card = await drawIdCard({ legalName: `${given} Sample`, dateOfBirth: '1985-03-12' });
    assert.deepEqual(sharedWith(await reviewOf(await addPaper(person, { files: card }))), []);
    holders.push({ person, card });
  }
  const copiers = [
    (card) => card.jpeg({ quality: 40 }),
    (card) => card.resize(487).png(),
    (card) => card.resize(2000).jpeg(),
  ];
  for (const [index, copy] of copiers.entries()) {
    const { person, card } = holders[index];
    const files = await copy(sharp(card)).toBuffer();
    const paper = await addPaper(await people.passenger(), { files });
    assert.deepEqual(sharedWith(await reviewOf(paper)), [['photo', person.id]]);
  }
});

test('erasure leaves no reading or hash, and ends the warning on the other account', async () => {
  const countRows = () =>
    service.sql(`select (select count(*) from item_checks) as checks,
      (select count(*) from item_hashes) as hashes, (select count(*) from photo_patches) as patches`);
  const selfie = await drawSelfie({ legalName: 'Tomas Berg' });
  const stays = await verified('Tomas Berg', { selfie });
  const before = await countRows();

  const leaves = await verified('Lena Berg', { selfie });
  await addPaper(leaves);
  assert.deepEqual(sharedWith(await reviewOf(stays.identity)), [['photo', leaves.id]]);
  await erase(leaves);
  assert.deepEqual(await countRows(), before);
  assert.equal((await reviewOf(stays.identity)).by.duplicate.result, 'matches');
  assertHas(await reviewOf(leaves.identity), { checks: [], duplicates: [], publicName: null });
});

test('a resubmission shows the earlier identity, its revocation and the public name', async () => {
  const person = await verified('Priya Nair');
  const reason = 'The passport was reported stolen.';
  await admin.put(`/reviews/${person.identity.id}/revoke`, { reason });
  const revoked = await reviewOf(person.identity);
  assertHas(revoked, { revocable: false, earlier: null });
  assertHas(revoked.revocation, { reason });

  const again = await reviewOf(
    await people.submitIdentity(person, { legalName: 'Dr Priya Menon' }),
  );
  assertHas(again, { publicName: 'Priya M.', revocation: null });
  assert.deepEqual(again.earlier, {
    submission: revoked.submission,
    revocation: revoked.revocation,
  });
});
