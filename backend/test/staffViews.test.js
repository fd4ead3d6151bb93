import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REASON } from './support/people.js';
import { assertHas, fieldOf, meet, readAll, refused, useService } from './support/suite.js';

const { service, people } = await useService();
const admin = await people.admin();

const idsFound = async (q) => fieldOf(await admin.get(`/users?q=${encodeURIComponent(q)}`), 'id');
const report = (person, ride, kind) =>
  person.post(`/rides/${ride.id}/reports`, { kind, text: 'Please look into this.' });
const close = ({ id }) => admin.put(`/reports/${id}/close`, { reason: REASON });

async function erase(person) {
  await person.post('/me/deletion-request');
  await admin.put(`/users/${person.id}/erase`, { reason: REASON });
}

test("a driver who takes another's name as their profile name keeps their own on staff's screens", async () => {
  const legalName = 'Maren Okafor';
  const { driver, rider, ride } = await meet(people, 'completed', { driver: { legalName } });
  const filed = await report(driver, ride, 'fare');
  await people.verify(rider, { legalName: 'Pia Rider' });
  const paper = await people.addDocument(driver, { outcome: null });
  await driver.patch('/me', { displayName: 'Tom Innocent' });

  const entries = await admin.get(`/audit-entries?actorId=${driver.id}&subjectId=${driver.id}`);
  const shown = await admin.get(`/reports/${filed.id}`);
  const ownedBy = (rows) => rows.find(({ owner }) => owner.id === driver.id).owner;
  const accounts = [
    await admin.get(`/users/${driver.id}`),
    ...(await admin.get('/users?q=innocent')),
    ownedBy(await admin.get('/reviews')),
    ownedBy(await admin.get('/me/decisions')),
    (await admin.get(`/reviews/${paper.id}`)).owner,
    (await admin.get('/reports'))[0].reporter,
    shown.ride.driver,
  ];
  const [{ ownerName }] = await admin.get(`/plates?q=${driver.vehicle.plate}`);
  await driver.post('/me/deletion-request');
  accounts.push(...(await admin.get('/deletion-requests')));
  const names = [
    ...fieldOf(accounts, 'verifiedName'),
    ...entries.flatMap(({ actorName, subjectName }) => [actorName, subjectName]),
    ownerName,
  ];
  assert.deepEqual([...new Set(names)], [legalName]);
  assertHas(shown.ride.passenger, { verifiedName: 'Pia Rider' });
  await close(filed);
});

test('an admin finds a person by the words of any name that was approved, until they are erased', async () => {
  const person = await people.passenger({ displayName: 'Speedy' });
  await people.verify(person, { legalName: 'Łukasz Müller-Lüdenscheidt' });
  await people.verify(person, { legalName: 'Łukasz O’Neill' });
  await people.submitIdentity(await people.passenger(), { legalName: 'Lukasz Oneill' });
  for (const typed of ['Łukasz Müller-Lüdenscheidt', 'LUDENSCHEIDT, lukasz', " o'neill "])
    assert.deepEqual(await idsFound(typed), [person.id], typed);
  for (const typed of ['Lukasz Brown', '?']) assert.deepEqual(await idsFound(typed), [], typed);

  await service.sql('update verifications set name_hashes = null');
  await service.runJob('names');
  assert.deepEqual(await idsFound('oneill'), [person.id], 'a name approved by an earlier version');
  const stored = await service.sql('select name_hashes::text from verifications');
  assert.doesNotMatch(JSON.stringify(stored), /ludenscheidt/i);

  await erase(person);
  await service.runJob('names');
  assert.deepEqual(await idsFound('oneill'), []);
});

test("staff list closed reports and those on one person's rides, but never on their own", async () => {
  const [one, other] = [await meet(people, 'completed'), await meet(people, 'completed')];
  const closed = [];
  for (const kind of ['safety', 'fare', 'other'])
    closed.unshift(await report(one.rider, one.ride, kind));
  for (const filed of closed) await close(filed);
  const open = await report(one.rider, one.ride, 'lost_item');
  const elsewhere = await report(other.rider, other.ride, 'fare');
  const listed = async (query, reader = admin) =>
    fieldOf(await readAll(reader, `/reports?${query}`, 2), 'id');

  const aboutDriver = `userId=${one.driver.id}`;
  assert.deepEqual(await listed(aboutDriver), [open.id]);
  assert.deepEqual(await listed(`status=closed&${aboutDriver}`), fieldOf(closed, 'id'));
  assert.deepEqual(await listed('status=open'), [open.id, elsewhere.id]);
  await refused(admin.call('GET', '/reports?status=lost'), 400);

  await admin.put(`/users/${one.driver.id}/role`, { staffRole: 'reviewer', reason: REASON });
  for (const query of [aboutDriver, `status=closed&${aboutDriver}`])
    assert.deepEqual(await listed(query, one.driver), []);
  assert.ok(!(await listed('status=closed', one.driver)).includes(closed[0].id));
});

test('before an erasure, an admin reads what others will lose', async () => {
  const operator = await people.operator();
  const { driver, rider, trip } = await meet(people);
  await people.join(operator, driver);
  const { id: vehicleId } = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  await driver.put('/me/offer', { online: true, vehicleId, location: trip.pickup });
  await people.ride(rider, driver, 'completed', trip);
  const ownRide = await people.ride(operator, driver, 'completed', trip);
  await report(driver, ownRide, 'fare');
  await report(operator, ownRide, 'fare');
  const effectsSeenBy = async (staff) => (await staff.get(`/users/${operator.id}`)).erasureEffects;
  assert.equal(await effectsSeenBy(admin), undefined);

  await operator.post('/me/deletion-request');
  assert.deepEqual(await effectsSeenBy(admin), {
    openReports: 1,
    fleets: ['Sample Cars'],
    fleetMembers: 1,
    rides: 2,
  });
  assert.equal(await effectsSeenBy(await people.staff()), undefined);
});
