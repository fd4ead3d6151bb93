import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useNews } from './support/news.js';
import { assertHas, freshTrip, refused, tablesHolding } from './support/suite.js';

const { service, people, sentTo, newNumber } = await useNews();
const admin = await people.admin();
const reason = 'Lost their phone, and showed their ID.';
const move = ({ id }, contact) => admin.call('PUT', `/users/${id}/contact`, { contact, reason });

test('an account moves whole to a new contact, and the old one is shut out', async () => {
  const operator = await people.operator();
  const driver = await people.driver({ location: freshTrip().pickup });
  await people.join(operator, driver);
  await sentTo(driver);
  await people.addDocument(driver, { type: 'other' });
  const contact = newNumber();

  assertHas(await move(driver, contact.replace('+44', '0044 ')), { status: 200 });
  await refused(driver.call('GET', '/me'), 401);

  // The decision that was still queued for the old contact is dropped.
  const [toOld, toNew] = [await sentTo(driver), await sentTo({ contact })];
  assert.match(toOld.join('|'), /^[^|]*no longer signs in here[^|]*$/);
  assert.match(toNew.join('|'), /^[^|]*now signs in here[^|]*$/);
  assert.doesNotMatch(`${toOld} ${toNew}`, /Dana|Lost their|@|\d{6}/);
  assert.deepEqual(await tablesHolding(service, driver.contact), []);

  const moved = await people.signIn(contact);
  assertHas(await moved.get('/me'), { id: driver.id, verificationStatus: 'approved' });
  assertHas(await moved.get('/me/offer'), { online: false });
  assertHas((await operator.get(`/fleets/${operator.fleet.id}/roster`))[0], { contact });
  assert.notEqual((await people.signIn(driver.contact)).id, driver.id);

  const [entry] = await admin.get(`/audit-entries?targetId=${driver.id}&action=contact_change`);
  assertHas(entry, { actorId: admin.id, reason, after: { changed: ['contact'] } });
});

test('a fleet that the driver is no longer in does not learn their new contact', async () => {
  const [left, removedBy] = [await people.operator(), await people.operator()];
  const driver = await people.driver({ location: freshTrip().pickup });
  for (const operator of [left, removedBy]) await people.join(operator, driver);
  const remove = () =>
    removedBy.put(`/fleets/${removedBy.fleet.id}/members/${driver.id}/remove`, { reason });
  await remove();
  assertHas(await driver.call('DELETE', `/me/fleets/${left.fleet.id}`), { status: 200 });

  assertHas(await move(driver, 'out.of.reach@example.com'), { status: 200 });
  const seen = [await remove(), await removedBy.get('/me/export'), await left.get('/me/export')];
  assert.doesNotMatch(JSON.stringify(seen), /out\.of\.reach/);
});

test('it is refused for staff, a closing account or a contact in use, and changes nothing', async () => {
  const [person, other] = [await people.passenger(), await people.passenger()];
  await refused(move(await people.staff(), newNumber()), 409, 'staff_contact');
  await refused(move(person, ` ${other.contact.toUpperCase()}`), 409, 'contact_in_use');
  await refused(move(person, person.contact), 409, 'contact_in_use');
  await refused(move(person, '07400 123456'), 400);
  await other.post('/me/deletion-request');
  await refused(move(other, newNumber()), 409, 'account_closing');
  await refused(move(person, other.contact), 409, 'contact_in_use');
  assertHas(await person.get('/me'), { authId: person.contact });
});
