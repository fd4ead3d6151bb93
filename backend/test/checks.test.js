import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { DOCUMENTS_PER_DAY } from '#common/limits.js';
import { createImagePartner } from '../src/adapters/documentReader/index.js';
import { RANKS } from '../src/adapters/documentReader/reader.js';
import { drawIdCard, drawSelfie } from '../src/seeds/specimens.js';
import { loadReader } from '../src/services/verification/checkRunner.js';
import { createScriptedReader } from './documentReader/layouts.js';
import { multipart } from './support/client.js';
import { PHOTO, REASON } from './support/people.js';
import {
  assertHas,
  fieldOf,
  readAll,
  refused,
  tablesHolding,
  useService,
} from './support/suite.js';

const reader = createScriptedReader();
const { service, people } = await useService({
  overrides: { partner: createImagePartner(reader) },
});
const admin = await people.admin();

async function reviewOf({ id }) {
  await service.runJob('partner');
  await service.runJob('paperChecks');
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
    'Valid from 1 June 2020',
    'Valid until 14 June 2030',
    'Use for private hire.',
  ];
  const typed = {
    number: 'WXYZ-99887766',
    issueDate: '2020-05-13',
    expiryDate: '2031-06-14',
    vehicleId: vehicle.id,
  };
  const paper = await addPaper(person, { type: 'insurance', ...typed });

  const review = await reviewOf(paper);
  assertHas(review, { checksState: 'done', anyCar: false });
  assert.deepEqual(review.checks, [
    { name: 'name', result: 'differs', typed: 'Maren Okafor', read: 'Quentin Zabriskie' },
    { name: 'start_date', result: 'differs', typed: '2020-05-13', read: '2020-06-01' },
    { name: 'expiry_date', result: 'differs', typed: '2031-06-14', read: '2030-06-14' },
    { name: 'number', result: 'matches', typed: '••••7766' },
    { name: 'plate', result: 'matches', typed: 'KX21 TRV' },
    { name: 'hire_use', result: 'matches', read: 'Use for private hire.' },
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
  assert.deepEqual(Object.keys(fleets.by), [
    'start_date',
    'expiry_date',
    'number',
    'plate',
    'hire_use',
    'duplicate',
  ]);

  const own = await reviewOf(await addPaper(operator, { type: 'insurance' }));
  assert.deepEqual(Object.keys(own.by), [
    'name',
    'start_date',
    'expiry_date',
    'number',
    'hire_use',
    'duplicate',
  ]);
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

test('a name that is corrected and sent again is what waiting papers are compared with', async () => {
  const person = await people.passenger();
  reader.printed = ['Name: Ines Duarte'];
  const wrong = await people.submitIdentity(person, { legalName: 'Agnes Dwight' });
  const paper = await addPaper(person);
  assert.equal((await reviewOf(paper)).by.name.result, 'differs');
  await admin.put(`/reviews/${wrong.id}/decide`, { outcome: 'rejected', reason: REASON });
  await people.submitIdentity(person, { legalName: 'Ines Duarte' });
  assertHas((await reviewOf(paper)).by.name, { result: 'matches', typed: 'Ines Duarte' });
});

const SOCIAL_ONLY = 'Social, domestic and pleasure only. Excluding use for hire or reward';
const approval = { outcome: 'approved', reason: REASON };
const warningsTo = async (staff) =>
  (await readAll(staff, '/notifications')).filter(({ kind }) => kind === 'review_warning');

/** Keeps papers unread until `release` is called. Other pages are read as usual. */
function holdPapers(t) {
  const { read } = reader;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  t.after(() => release());
  const begun = new Promise((resolve) => {
    t.mock.method(reader, 'read', (image, look, { rank }) =>
      rank === RANKS.background ? (resolve(), held.then(read)) : read(),
    );
  });
  return { begun, release };
}

test('approving a policy that excludes passengers needs confirming, and rejecting it does not', async () => {
  const person = await people.passenger();
  reader.printed = [SOCIAL_ONLY];
  const policy = await addPaper(person, { type: 'insurance' });
  const other = await addPaper(person, { type: 'insurance' });
  assertHas((await reviewOf(policy)).by.hire_use, {
    result: 'differs',
    read: 'Excluding use for hire or reward',
  });
  const path = `/reviews/${policy.id}/decide`;
  await refused(admin.call('PUT', path, approval), 409, 'hire_use_unconfirmed');
  assertHas(await admin.put(path, { ...approval, confirm: true }), { status: 'valid' });
  await admin.put(`/reviews/${other.id}/decide`, { outcome: 'rejected', reason: REASON });
  assert.deepEqual(await warningsTo(admin), []);
});

test('an identity does not wait for a paper, and whoever approved that hears of its exclusion', async (t) => {
  const reviewer = await people.staff();
  const { begun, release } = holdPapers(t);
  const policy = await addPaper(await people.passenger(), { type: 'insurance' });
  await begun;
  const submission = await people.submitIdentity(await people.passenger());
  await service.runJob('partner');
  assertHas(await admin.get(`/reviews/${submission.id}`), { status: 'in_review' });

  await reviewer.put(`/reviews/${policy.id}/decide`, approval);
  reader.printed = [SOCIAL_ONLY];
  release();
  await reviewOf(policy);
  assert.deepEqual(fieldOf(await warningsTo(reviewer), 'data'), [{ reviewId: policy.id }]);
  assert.deepEqual(await warningsTo(admin), []);
});

test('a policy that ends at noon does not cover that day', async () => {
  reader.printed = ['Cover ends at noon on 1 July 2030'];
  const typed = { type: 'insurance', expiryDate: '2030-07-01' };
  const { by } = await reviewOf(await addPaper(await people.passenger(), typed));
  assertHas(by.expiry_date, { result: 'differs', read: '2030-06-30' });
  assert.deepEqual(by.expiry_date.printed, { date: '2030-07-01', time: '12:00' });
});

const askToRead = (person, fields) =>
  person.call(
    'POST',
    '/document-readings',
    multipart({ type: 'insurance', files: PHOTO, ...fields }),
  );
const readPhotos = async (...asked) => (await askToRead(...asked)).data;

test('a reading suggests what is clear, past dates too, and leaves nothing behind', async (t) => {
  const logs = ['info', 'warn'].map((level) => t.mock.method(service.parts.logger, level).mock);
  const written = t.mock.method(service.parts.fileStore, 'write').mock;
  const person = await people.passenger();
  reader.printed = [
    'Policy number: QRST-55443322',
    'Registration mark of vehicle: KX21 TRV',
    'From 2 July 2020 to noon on 2 July 2021',
    SOCIAL_ONLY,
  ];
  assert.deepEqual(await readPhotos(person), {
    number: 'QRST-55443322',
    issueDate: '2020-07-02',
    expiryDate: '2021-07-01',
    plate: 'KX21 TRV',
    hireUse: 'differs',
    hireUseWords: 'Excluding use for hire or reward',
  });
  assert.equal(written.callCount(), 0);
  assert.deepEqual(await service.sql(`select key from files where owner_id = '${person.id}'`), []);
  assert.deepEqual(await tablesHolding(service, '55443322'), []);
  assert.doesNotMatch(JSON.stringify(logs.map(({ calls }) => calls)), /55443322/);

  reader.printed = ['Licence number: AB123456', 'Licence number: CD654321'];
  assert.deepEqual(await readPhotos(person, { type: 'licence' }), {});
});

test('a reading refuses a bad file or type, one that takes too long, and the 41st in a day', async (t) => {
  const person = await people.passenger();
  await refused(askToRead(person, { files: Buffer.from('%PDF-1.7') }), 415, 'unsupported_image');
  await refused(askToRead(person, { type: 'passport' }), 400, 'invalid_input');
  t.mock.method(reader, 'read', async () => null, { times: 1 });
  await refused(askToRead(person), 429, 'too_busy');

  const busy = await people.passenger();
  for (let count = 0; count < DOCUMENTS_PER_DAY; count += 1) assert.ok(await readPhotos(busy));
  await refused(askToRead(busy), 429, /readings/);
  await addPaper(busy);
});

test('a reader that cannot load says so, and what it needs', async (t) => {
  const errors = t.mock.method(service.parts.logger, 'error', () => {}).mock;
  const failing = { load: () => Promise.reject(new Error('ld-linux-x86-64.so.2')) };
  await loadReader({ ...service.parts, partner: failing, stopping: {} });
  assert.match(errors.calls[0].arguments[1], /cannot load.*glibc/);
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
  const name = "Zoë O'Hara";
  const owner = { id: first.id, displayName: name, verifiedName: name, status: 'suspended' };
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

test('a name counts without its middle names and in any ICAO spelling, but not a twin’s', async () => {
  const submit = async (legalName) =>
    sharedWith(
      await reviewOf(
        await people.submitIdentity(await people.passenger(), {
          legalName,
          dateOfBirth: '1972-02-03',
        }),
      ),
    );
  reader.printed = [];
  const first = await verified('Jürgen Åke Müller-Weiß', { dateOfBirth: '1972-02-03' });
  assert.deepEqual(await submit('Klaus Åke Müller-Weiß'), []);
  for (const name of [
    'Jürgen Müller-Weiß',
    'JUERGEN AAKE MUELLER WEISS',
    'MUELLER-WEISS, Juergen',
    'Dr Jurgen Muller-Weiss',
  ]) {
    assert.ok(
      (await submit(name)).some(([, id]) => id === first.id),
      name,
    );
  }
});

test('the same passport is found under any name, also where an earlier release checked it', async () => {
  const zone = [
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ];
  reader.printed = [];
  const first = await verified('Anna Eriksson');
  const { checks } = await reviewOf(first.identity);
  reader.printed = zone;
  // As the upgrade leaves it.
  await service.sql(`update item_checks set priority = 30000 where id = '${first.identity.id}'`);
  assert.deepEqual((await reviewOf(first.identity)).checks, checks);

  const second = await verified('Maja Lindqvist');
  assert.deepEqual(sharedWith(await reviewOf(second.identity)), [['id_number', first.id]]);
  assert.deepEqual(await tablesHolding(service, '898902C3'), []);
  reader.printed = [];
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
