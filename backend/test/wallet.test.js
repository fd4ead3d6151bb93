import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { DOCUMENT_TYPES } from '#common/documents.js';
import { DAY_MS } from '#common/limits.js';
import { multipart } from './support/client.js';
import { reference } from './support/contract.js';
import { PHOTO, REASON } from './support/people.js';
import {
  assertHas,
  fieldOf,
  freshTrip,
  pushesTo,
  readAll,
  refused,
  tablesHolding,
  useService,
} from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();

const LICENCE = {
  type: 'licence',
  issuer: 'DVLA',
  number: 'MORGA 657054 sm9ij',
  issueDate: '2029-01-01',
  expiryDate: '2031-01-01',
};
const upload = (person, id, files = PHOTO, headers) =>
  person.call('POST', `/documents/${id}/files`, multipart({ files }), headers);
const archive = (person, { id }, body) => person.call('PUT', `/documents/${id}/archive`, body);
const isQueued = async (id) => fieldOf(await admin.get('/reviews'), 'id').includes(id);

test('acceptance check 1: a new account has no documents', async () => {
  const person = await people.passenger();
  assert.deepEqual((await person.call('GET', '/documents')).body, { data: [], next: null });
  assertHas(await person.get('/me/cover'), { covered: false, missing: ['licence', 'insurance'] });
});

test('every document type has a label and an icon, is in the API reference and can be stored', async () => {
  const icons = createRequire(new URL('../../frontend/', import.meta.url))(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
  );
  const person = await people.passenger();
  const vehicleId = (await people.addVehicle(person)).id;
  assert.deepEqual(reference.components.schemas.DocumentType.enum, Object.keys(DOCUMENT_TYPES));
  for (const [type, { label, icon }] of Object.entries(DOCUMENT_TYPES)) {
    assert.ok(label && icon in icons, `${type} needs a label and an icon`);
    assertHas(await person.post('/documents', { ...LICENCE, type, vehicleId }), { type });
  }
  for (const type of ['constructor', { toString: 1 }]) {
    await refused(person.call('POST', '/documents', { ...LICENCE, type }), 400);
  }
});

test('only the last four characters of a number are kept', async () => {
  const person = await people.passenger();
  const document = await person.post('/documents', LICENCE, { 'idempotency-key': 'a' });
  assertHas(document, { numberMasked: '••••M9IJ', status: 'pending', daysLeft: 295 });
  assert.deepEqual(await tablesHolding(service, 'MORGA'), []);
});

test('a document is queued once it has images, which a decision locks', async () => {
  const person = await people.passenger();
  const { id } = await person.post('/documents', LICENCE);
  assert.equal(await isQueued(id), false);
  const decision = { outcome: 'approved', reason: REASON };
  await refused(admin.call('PUT', `/reviews/${id}/decide`, decision), 409, 'not_ready');

  await upload(person, id);
  assert.equal(await isQueued(id), true);
  await people.decide(id, 'rejected', 'The photo cuts off the date.');
  await refused(upload(person, id), 409, 'images_locked');
  assertHas((await person.get(`/documents/${id}`)).events.at(-1), {
    fromStatus: 'pending',
    toStatus: 'rejected',
    reason: 'The photo cuts off the date.',
    actorId: admin.id,
  });
  assert.equal(pushesTo(service, person, 'document_decision').length, 1);
});

test('faulty details are refused by field, and leave no document', async () => {
  const person = await people.passenger();
  const faults = [
    [{ expiryDate: '2031-02-30' }, /real date/],
    [{ issueDate: '2029-01-01T00:00:00Z' }, /real date/],
    [{ expiryDate: '2028-12-31' }, /before the issue date/],
    [{ expiryDate: '2030-03-11' }, /already expired/],
    [{ type: 'passport' }, /Type must be one of/],
    [{ issuer: '' }, /Issuer is required/],
    [{ number: '--' }, /letters or digits/],
    [{ vehicleId: '42' }, /not a valid id/],
  ];
  for (const [fault, cause] of faults) {
    const call = person.call('POST', '/documents', { ...LICENCE, ...fault });
    assert.deepEqual(Object.keys((await refused(call, 400, cause)).fields), Object.keys(fault));
  }
  await refused(person.call('GET', '/documents/42'), 404, /malformed/);
  assert.deepEqual(await person.get('/documents'), []);
  assertHas(await person.post('/documents', { ...LICENCE, expiryDate: '2030-03-12' }), {
    daysLeft: 0,
  });
});

test("a document may name its owner's vehicle, and nobody else's", async () => {
  const [owner, other] = [await people.passenger(), await people.passenger()];
  const { id: vehicleId } = await people.addVehicle(owner);
  assertHas(await owner.post('/documents', { ...LICENCE, vehicleId }), { vehicleId });
  await refused(other.call('POST', '/documents', { ...LICENCE, vehicleId }), 403, /vehicle/);
});

test('field case: a failed upload that is retried makes one document, not two', async () => {
  const person = await people.passenger();
  const key = { 'idempotency-key': 'form-1' };
  const first = await person.post('/documents', LICENCE, key);
  await refused(upload(person, first.id, PHOTO.subarray(0, 200), key), 400);

  assert.deepEqual(await person.post('/documents', LICENCE, key), first);
  const sent = await upload(person, first.id, PHOTO, key);
  assert.deepEqual((await upload(person, first.id, PHOTO, key)).body, sent.body);
  const wallet = await person.get('/documents');
  assert.deepEqual(fieldOf(wallet, 'fileKeys'), [sent.data.fileKeys]);
  assert.equal(sent.data.fileKeys.length, 1);
});

test('an Idempotency-Key belongs to one person and one request, in any order of fields', async () => {
  const [person, other] = [await people.passenger(), await people.passenger()];
  const key = { 'idempotency-key': 'form-1' };
  const { id } = await person.post('/documents', LICENCE, key);
  const reordered = Object.fromEntries(Object.entries(LICENCE).reverse());
  assertHas(await person.post('/documents', reordered, key), { id });
  assertHas(await other.post('/documents', LICENCE, key), { ownerId: other.id });
  const changed = { ...LICENCE, issuer: 'DVA' };
  await refused(person.call('POST', '/documents', changed, key), 409, /different request/);
});

test('a document that expires while it waits cannot be approved', async () => {
  const person = await people.passenger();
  const { id } = await people.addDocument(person, { days: 0, outcome: null });
  service.clock.advance(DAY_MS);
  const decision = { outcome: 'approved', reason: REASON };
  await refused(admin.call('PUT', `/reviews/${id}/decide`, decision), 409, /past its expiry/);
  await service.runJob('expiry');
  assertHas((await person.get(`/documents/${id}`)).events.at(-1), { toStatus: 'expired' });
  assert.equal(await isQueued(id), false);
});

test('acceptance check 11: an archived document stays, and its image still streams', async () => {
  const person = await people.passenger();
  const document = await people.addDocument(person);
  const image = await person.call('GET', `/files/${document.fileKeys[0]}`);
  await refused(archive(person, document, {}), 400, 'confirmation_required');
  await refused(archive(person, document, { confirm: false }), 400, 'confirmation_required');

  await archive(person, document, { confirm: true });
  assert.deepEqual(fieldOf(await person.get('/documents'), 'status'), ['archived']);
  assertHas(await person.call('GET', `/files/${document.fileKeys[0]}`), {
    status: 200,
    body: image.body,
  });
  await refused(archive(person, document, { confirm: true }), 409);
  await refused(person.call('DELETE', `/documents/${document.id}`), 404);
});

test("a replacement is another current document of the same type, and the owner's own", async () => {
  const person = await people.passenger();
  const old = await people.addDocument(person);
  const unfit = [
    [old, 400],
    [await people.addDocument(person, { type: 'insurance' }), 400],
    [await people.addDocument(person, { outcome: 'rejected' }), 400],
    [await people.addDocument(await people.passenger()), 403],
  ];
  for (const [{ id }, status] of unfit) {
    await refused(archive(person, old, { replacedById: id }), status);
  }
  const { id: replacedById } = await people.addDocument(person);
  assertHas((await archive(person, old, { replacedById })).data, {
    status: 'archived',
    replacedById,
  });
});

test('archiving the only valid insurance is flagged first, then sets the driver offline', async () => {
  const driver = await people.driver({ location: freshTrip().pickup });
  const second = await people.addDocument(driver, { type: 'insurance' });
  assert.equal(second.endsCover, false);
  await archive(driver, second, { confirm: true });
  assertHas(await driver.get('/me/offer'), { online: true });

  assertHas(await driver.get(`/documents/${driver.insurance.id}`), { endsCover: true });
  await archive(driver, driver.insurance, { confirm: true });
  assertHas(await driver.get('/me/offer'), { online: false, eligible: false });
  assert.equal(pushesTo(service, driver, 'offer').length, 1);
});

test('the inbox keeps every push, and a silenced topic reaches only the inbox', async () => {
  const person = await people.passenger();
  await people.addDocument(person);
  await person.patch('/me', { mutedTopics: ['reviews'] });
  await people.addDocument(person, { type: 'insurance' });

  assert.deepEqual(fieldOf(pushesTo(service, person, 'document_decision'), 'title'), [
    'Licence approved',
  ]);
  assert.deepEqual(fieldOf(await person.get('/notifications'), 'title'), [
    'Insurance approved',
    'Licence approved',
  ]);
  assert.deepEqual(await person.get('/notifications/unread'), { count: 2 });
  await person.put('/notifications/read');
  assert.deepEqual(await person.get('/notifications/unread'), { count: 0 });
});

test('the wallet is paged newest first, and a renewal on one page counts on another', async () => {
  const person = await people.passenger();
  const old = await people.addDocument(person, { days: 5 });
  const renewal = await people.addDocument(person);
  const listed = await readAll(person, '/documents', 1);
  assert.deepEqual(
    listed.map(({ id, renewed }) => [id, renewed]),
    [
      [renewal.id, false],
      [old.id, true],
    ],
  );
});
