import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { spellDate } from '#common/calendar.js';
import { DAY_MS } from '#common/limits.js';
import { revoker } from './support/cover.js';
import { useNews } from './support/news.js';
import { assertHas, fieldOf, freshTrip, pushesTo } from './support/suite.js';

const { service, people, newNumber, sentTo, drain } = await useNews();
const admin = await people.admin();
const revoke = revoker(admin);
afterEach(drain);

const FRAME = /^Driver Verification Ride: (.*) Open https:\/\/rides\.example\.com$/;
/** What has been mailed or texted to a person since this was last asked, sorted. */
const newsFor = async (person) => (await sentTo(person)).map((text) => FRAME.exec(text)[1]).sort();
const titlesFor = (person, kind) => fieldOf(pushesTo(service, person, kind), 'title');

async function passDays(days) {
  service.clock.advance(days * DAY_MS);
  for (const job of ['standings', 'expiry', 'reminders', 'reminders']) await service.runJob(job);
}

for (const [way, contactOf] of [
  ['mail', () => undefined],
  ['text', newNumber],
]) {
  test(`decisions, reminders, an expiry and a suspension each go once by ${way}, naming nothing`, async () => {
    const person = await people.passenger({ contact: contactOf() });
    await people.verify(person);
    assert.deepEqual(await newsFor(person), ['Identity approved.']);
    const { id: vehicleId } = await people.addVehicle(person);
    const policy = await people.addDocument(person, { type: 'insurance', vehicleId, days: 31 });
    const paper = `(Insurance). Expiry date: ${spellDate(policy.expiryDate)}.`;
    assert.deepEqual(await newsFor(person), [`A document of yours was approved ${paper}`]);

    for (const days of [1, 16, 7, 6]) {
      await passDays(days);
      assert.deepEqual(await newsFor(person), [`A document expires soon ${paper}`]);
    }
    await passDays(2);
    assert.deepEqual(await newsFor(person), [`A document has expired ${paper}`]);
    await revoke(policy);
    await people.suspend(person);
    await admin.put(`/users/${person.id}/reinstate`, { reason: 'The matter is settled.' });
    assert.deepEqual(await newsFor(person), [
      `A document of yours was revoked ${paper}`,
      'Your account is active again.',
      'Your account is suspended.',
    ]);
  });
}

/** A fleet with one insured car, and verified members who hold only a licence. */
async function fleetOf(count, policyFields) {
  const operator = await people.operator();
  const car = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const insure = (fields) =>
    people.addDocument(operator, { type: 'insurance', vehicleId: car.id, ...fields });
  const policy = await insure(policyFields);
  const members = [];
  while (members.length < count) {
    const member = await people.passenger();
    await people.verify(member);
    await people.addDocument(member);
    await people.join(operator, member);
    members.push(member);
  }
  for (const person of [operator, ...members]) await sentTo(person);
  return { operator, car, insure, policy, members };
}

test("members hear when the fleet's policy lapses, is renewed and is revoked", async () => {
  const { operator, car, insure, members } = await fleetOf(2, { days: 0 });
  const ownCar = await people.driver({ location: freshTrip().pickup });
  await people.join(operator, ownCar);
  const offer = { vehicleId: car.id, baseFare: '2', farePerKm: '1', location: freshTrip().pickup };
  await members[0].put('/me/offer', { online: true, ...offer });

  const stopped = `The fleet’s insurance no longer covers you in ${car.plate}`;
  const started = `The fleet’s insurance now covers you in ${car.plate}`;
  await passDays(1);
  for (const member of members) {
    assert.deepEqual(await newsFor(member), [
      'A fleet’s document no longer covers you (Insurance).',
    ]);
    assert.match(pushesTo(service, member, 'fleet_cover')[0].body, /Ask Sample Cars/);
  }
  const toOperator = (await newsFor(operator)).filter((news) => /no longer compliant/.test(news));
  assert.deepEqual(toOperator, ['A driver in your fleet is no longer compliant (Insurance).']);

  const renewal = await insure({ issueDate: service.dateIn(2) });
  assert.deepEqual(titlesFor(members[1], 'fleet_cover'), [stopped]);
  await passDays(2);
  await revoke(renewal);
  await insure({ vehicleId: undefined, fleetId: operator.fleet.id });
  for (const member of members)
    assert.deepEqual(titlesFor(member, 'fleet_cover'), [stopped, started, stopped, started]);
  assert.deepEqual(titlesFor(ownCar, 'fleet_cover'), []);
});

test('members hear nothing of a renewal that leaves no gap', async () => {
  const { insure, members } = await fleetOf(1, { days: 0 });
  await insure({ issueDate: service.dateIn(1) });
  await passDays(1);
  assert.deepEqual(await newsFor(members[0]), []);
});

test('an operator hears once, from 14 days, of a paper whose end leaves a member uncovered', async () => {
  const { operator } = await fleetOf(0);
  const [ending, renewed, onlyInsurance] = [
    await people.passenger(),
    await people.passenger(),
    await people.passenger(),
  ];
  const licence = await people.addDocument(ending, { days: 15 });
  await people.addDocument(renewed, { days: 15 });
  await people.addDocument(renewed, { issueDate: service.dateIn(16) });
  // The fleet's policy takes over, and the other paper is not required.
  await people.addDocument(onlyInsurance, { type: 'insurance', days: 15 });
  await people.addDocument(onlyInsurance, { type: 'background_check', days: 15 });
  for (const member of [ending, renewed, onlyInsurance]) await people.join(operator, member);

  await passDays(0);
  assert.deepEqual(await newsFor(operator), []);
  await passDays(1);
  assert.deepEqual(await newsFor(operator), [
    `A driver in your fleet will soon lose cover (Licence). Expiry date: ${spellDate(licence.expiryDate)}.`,
  ]);
  for (const days of [7, 6]) await passDays(days);
  assert.deepEqual(await newsFor(operator), []);
});

test("an operator hears of an admin's suspension and its end, without its reason, and a member of the fleet's", async () => {
  const { operator, members } = await fleetOf(2);
  await people.suspend(members[0], 'A private matter.');
  assert.deepEqual(await newsFor(operator), ['A driver in your fleet has been suspended.']);
  assertHas((await operator.get('/notifications'))[0], {
    title: 'Dana S. has been suspended',
    body: 'Account suspended by an admin.',
  });
  const admin = await people.admin();
  await admin.put(`/users/${members[0].id}/reinstate`, { reason: 'The matter is settled.' });
  assert.deepEqual(await newsFor(operator), ['A driver in your fleet has been reinstated.']);

  const move = (step) =>
    operator.put(`/fleets/${operator.fleet.id}/members/${members[1].id}/${step}`, {
      reason: 'As we discussed.',
    });
  await move('suspend');
  await move('reinstate');
  assert.deepEqual(await newsFor(members[1]), [
    'A fleet has reinstated you.',
    'A fleet has suspended you.',
  ]);
});

test('an invite reaches the inbox of an existing account, which the operator cannot tell', async () => {
  const operator = await people.operator();
  const person = await people.passenger();
  const known = await people.invite(operator, person);
  const unknown = await people.invite(operator, { contact: 'nobody@example.com' });
  const varying = { id: 0, contact: 0, inviteCode: 0 };
  assert.deepEqual({ ...known, ...varying }, { ...unknown, ...varying });

  const [{ title, data }] = await person.get('/notifications');
  assert.equal(title, 'Sample Cars invites you to drive with them');
  assert.deepEqual(await sentTo(person), [], 'the invite itself is the only mail');
  await person.post('/fleet-invites/accept', data);
});

test("a second device's choice leaves the first's alone", async () => {
  const phone = await people.passenger();
  const laptop = await people.signIn(phone.contact);
  await Promise.all([
    phone.patch('/me', { mute: 'rides' }),
    laptop.patch('/me', { mute: 'reviews' }),
  ]);
  await laptop.patch('/me', { mute: 'messages' });
  const { mutedTopics } = await phone.patch('/me', { unmute: 'reviews' });
  assert.deepEqual(mutedTopics, ['rides', 'messages']);
});
