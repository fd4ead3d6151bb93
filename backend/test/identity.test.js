import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { drawIdCard, drawSelfie } from '../src/seeds/specimens.js';
import { multipart } from './support/client.js';
import { PHOTO, REASON } from './support/people.js';
import {
  assertHas,
  fieldOf,
  pushesTo,
  refused,
  tablesHolding,
  useService,
} from './support/suite.js';

const { service, people } = await useService({ realPartner: true });
const admin = await people.admin();

// Reading takes seconds, so only the test that is about it has the images read.
const { partner } = service.parts;
const readImages = partner.check;
const checking = mock.method(partner, 'check', async () => ({ reference: 'test', checks: [] }));

const IDENTITY = { legalName: 'Dana Sample', dateOfBirth: '1985-03-12', countryCode: 'GB' };
const submit = (person, fields) =>
  person.call(
    'POST',
    '/verifications',
    multipart({ ...IDENTITY, idImage: PHOTO, selfie: PHOTO, ...fields }),
  );
const decide = (reviewer, id, outcome, reason = REASON) =>
  reviewer.call('PUT', `/reviews/${id}/decide`, { outcome, reason });

test('the built-in partner reads the images and advises, but only a person decides', async () => {
  checking.mock.mockImplementationOnce(readImages);
  const person = await people.passenger();
  const holder = { ...IDENTITY, expiryDate: '2035-01-01' };
  const images = { idImage: await drawIdCard(holder), selfie: await drawSelfie(holder) };
  const { id } = await people.submitIdentity(person, { ...images, dateOfBirth: '1990-07-01' });

  const review = await admin.get(`/reviews/${id}`);
  assertHas(Object.fromEntries(review.checks.map(({ name, result }) => [name, result])), {
    name: 'matches',
    date_of_birth: 'differs',
  });
  assertHas(review.submission, { legalName: 'Dana Sample', dateOfBirth: '1990-07-01' });
  assert.equal(review.fileKeys.length, 2);
  assertHas(await person.get('/me'), { verificationStatus: 'in_review' });
});

test('a submission is pending until the partner answers, even if it answers with a failure', async () => {
  let fail;
  const failure = new Promise((resolve) => (fail = resolve));
  checking.mock.mockImplementationOnce(async () => Promise.reject(await failure));
  const person = await people.passenger();
  const { data } = await submit(person);
  assert.equal(data.status, 'pending');
  assertHas(await person.get('/me/verification'), { status: 'pending' });
  await refused(decide(admin, data.id, 'approved'), 409, 'not_ready');
  await refused(submit(person), 409, /already being checked/);

  fail(new Error('Out of order'));
  await service.runJob('partner');
  assertHas(await person.get('/me/verification'), { status: 'in_review', reason: null });
  assertHas(await admin.get(`/reviews/${data.id}`), { open: true, checks: [] });
  await refused(submit(person), 409, /already being checked/);
});

test('acceptance check 6: "bad" is no reason, and a valid one reaches the user', async () => {
  const person = await people.passenger();
  const { id } = await people.submitIdentity(person);
  for (const reason of ['bad', '    bad       ', '123456789', 'x'.repeat(501)]) {
    await refused(decide(admin, id, 'rejected', reason), 400, /(10|500) characters/);
  }
  assertHas(await person.get('/me/verification'), { status: 'in_review' });

  await people.decide(id, 'rejected', ' Too blurry ');
  const { events, ...verification } = await person.get('/me/verification');
  assertHas(verification, { status: 'rejected', reason: 'Too blurry' });
  assert.deepEqual(fieldOf(events, 'kind'), ['submitted', 'partner_result', 'decision']);
  assertHas(pushesTo(service, person, 'identity_decision')[0], { body: 'Too blurry' });
  assertHas((await admin.get(`/audit-entries?targetId=${id}`))[0], {
    action: 'decision',
    reason: 'Too blurry',
    after: { status: 'rejected' },
  });
});

test('field case: resubmitting after a rejection with the fields unchanged', async () => {
  const person = await people.passenger();
  await people.decide((await people.submitIdentity(person)).id, 'rejected');
  assertHas((await person.get('/me/verification')).submission, IDENTITY);
  await people.verify(person);

  const { status, events } = await person.get('/me/verification');
  assert.equal(status, 'approved');
  assert.equal(events.length, 6);
});

test('field case: names with accents, apostrophes and hyphens are shown as typed', async () => {
  const names = {
    "Siobhán O'Neill": 'Siobhán O.',
    'Łukasz Żółć': 'Łukasz Ż.',
    'Jörg Müller-Lüdenscheidt': 'Jörg M.',
  };
  const rider = await people.passenger();
  for (const [legalName, shownName] of Object.entries(names)) {
    const person = await people.passenger({ displayName: 'Any Nickname' });
    await people.verify(person, { legalName });
    assertHas((await person.get('/me/verification')).submission, { legalName });
    assertHas(await rider.get(`/drivers/${person.id}`), { displayName: shownName });
    assert.deepEqual(await tablesHolding(service, legalName), []);
  }
});

test('a faulty submission is refused by field, and leaves no event or file', async () => {
  const person = await people.passenger();
  const faults = [
    [{ dateOfBirth: '2012-03-13' }, 400, /18 or over/],
    [{ dateOfBirth: '1990-02-30' }, 400, /real date/],
    [{ legalName: '  ' }, 400, /Legal name/],
    [{ countryCode: 'CA' }, 400, /Country/],
    [{ selfie: [] }, 400, /selfie is required/],
    [{ selfie: Buffer.from('%PDF-1.7') }, 415, /JPEG or PNG/],
  ];
  for (const [fields, status, cause] of faults) {
    const error = await refused(submit(person, fields), status, cause);
    assert.deepEqual(Object.keys(error.fields), Object.keys(fields));
  }
  assertHas(await person.get('/me/verification'), { status: 'none', events: [] });
  assert.deepEqual(await service.sql('select from files where owner_id = $1', [person.id]), []);
  assert.equal((await submit(person, { dateOfBirth: '2012-03-12' })).status, 201);
  await service.runJob('partner');
});

test('nobody decides on their own records, admins included', async () => {
  for (const role of ['reviewer', 'admin']) {
    const person = await people.staff(role);
    const items = [
      await people.submitIdentity(person),
      await people.addDocument(person, { outcome: null }),
    ];
    for (const { id } of items) await refused(decide(person, id, 'approved'), 403, 'own_record');
  }
});

test('the queue is oldest first, names the next item, and takes one decision on each', async () => {
  for (const { id } of await admin.get('/reviews')) await people.decide(id);
  const [reviewer, person] = [await people.staff(), await people.passenger()];
  const items = [
    await people.addDocument(person, { outcome: null }),
    await people.submitIdentity(person),
    await people.addDocument(person, { outcome: null, type: 'insurance' }),
  ];
  const ids = fieldOf(items, 'id');
  assert.deepEqual(fieldOf(await reviewer.get('/reviews'), 'id'), ids);

  for (const [index, id] of ids.entries()) {
    assertHas((await decide(reviewer, id, 'approved')).data, { nextId: ids[index + 1] ?? null });
    await refused(decide(admin, id, 'rejected'), 409, 'already_decided');
  }
  assert.deepEqual(await reviewer.get('/reviews'), []);
  assert.deepEqual(fieldOf(await person.get('/documents'), 'status'), ['valid', 'valid']);
});
