import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, TEXTED_NOTICES } from '#common/limits.js';
import { TOPICS } from '#common/notifications.js';
import { useNews } from './support/news.js';
import { assertHas, fieldOf, meet, pushesTo, step } from './support/suite.js';

const { service, people, newNumber, sentTo, drain } = await useNews({
  SUPPORT_CONTACT: 'help@example.com',
});
const admin = await people.admin();
afterEach(drain);

const WORDS = 'He has left the route and will not stop';
const report = (person, ride, kind = 'safety') =>
  person.post(`/rides/${ride.id}/reports`, { kind, text: WORDS });
const close = ({ id }, by = admin) =>
  by.put(`/reports/${id}/close`, { reason: 'We have spoken to the driver.' });
const inboxOf = async (person, kind) =>
  (await person.get('/notifications')).filter((notice) => notice.kind === kind);

test('with no member of staff who may open it, the reporter is told whom to turn to', async () => {
  const { driver, trip } = await meet(people);
  const ride = await people.ride(admin, driver, 'completed', trip);
  const filed = await report(driver, ride);
  // The test trips start in the US.
  assert.match(filed.receipt, /no member of staff can be alerted.*help@example.com.*call 911/);
  assert.deepEqual(await inboxOf(admin, 'safety_report'), []);
  assertHas(await admin.get('/waiting'), { reports: 0, safetyReportIds: [] });
  const reviewer = await people.staff();
  await close(filed, reviewer);
  await people.suspend(reviewer);
});

test('a safety report alerts staff on every channel, unmuted, once in 5 minutes', async () => {
  const texted = await people.staff('reviewer', { contact: newNumber() });
  const suspended = await people.staff();
  await people.suspend(suspended);
  await texted.post('/devices', { token: 'on-call', platform: 'ios' });
  await texted.patch('/me', { mutedTopics: Object.keys(TOPICS) });
  await sentTo(suspended);
  const { rider, driver, ride, trip } = await meet(people, 'in_progress');

  const filed = await report(rider, ride);
  assert.match(filed.receipt, /staff have been alerted.*not an emergency service.*911/);
  const text =
    'Driver Verification Ride: A safety report needs attention now. Open https://rides.example.com';
  assert.deepEqual([await sentTo(admin), await sentTo(texted)], [[text], [text]]);
  assert.deepEqual(await sentTo(suspended), []);
  const [push] = pushesTo(service, texted, 'safety_report');
  assertHas(push, { title: 'A safety report has been made', body: 'Open it now.' });
  assertHas(await admin.get('/waiting'), { reports: 1, safetyReportIds: [filed.id] });
  const { driverPosition } = (await admin.get(`/reports/${filed.id}`)).ride;
  assertHas(driverPosition, { lat: trip.pickup.lat, lng: trip.pickup.lng });

  await step(driver, ride, 'complete', { reason: 'felt_unsafe' });
  assert.equal((await inboxOf(texted, 'safety_report')).length, 2);
  assert.deepEqual([await sentTo(admin), await sentTo(texted)], [[], []]);
  assert.equal(pushesTo(service, texted, 'safety_report').length, 1);
  assert.match((await driver.get(`/rides/${ride.id}/reports`))[0].receipt, /have been alerted/);
  assert.equal((await admin.get(`/reports/${filed.id}`)).ride.driverPosition, null);

  // More than a day's allowance of texts.
  for (let round = 0; round <= TEXTED_NOTICES.count; round++) {
    service.clock.advance(5 * MINUTE_MS);
    await driver.put('/me/position', trip.pickup);
    const passenger = await people.passenger();
    const next = await people.ride(passenger, driver, 'requested', trip);
    await report(passenger, next);
    await step(passenger, next, 'cancel');
    assert.deepEqual(await sentTo(texted), [text]);
  }

  await sentTo(rider);
  for (const open of await admin.get('/reports')) await close(open);
  assert.match((await sentTo(rider)).join(), /^[^,]*Your report has an answer\. Open [^ ]*$/);
});

test('staff who can act hear once a day, from 08:00, of what has waited over a day', async () => {
  const reviewer = await people.staff('reviewer', { timeZone: 'America/New_York' });
  const { rider, ride } = await meet(people, 'completed');
  await report(rider, ride, 'fare');
  await people.addDocument(rider, { outcome: null });
  await people.addDocument(reviewer, { outcome: null });
  await (await people.passenger()).post('/me/deletion-request');
  assertHas(await admin.get('/waiting'), { reviews: 2, reports: 1, deletions: 1 });
  await sentTo(admin);

  async function toldAfter(ms) {
    service.clock.advance(ms);
    await service.runJob('waitingWork');
    await service.runJob('waitingWork');
    return [(await sentTo(admin)).length, (await sentTo(reviewer)).length];
  }
  assert.deepEqual(await toldAfter(DAY_MS - 1), [0, 0]);
  assert.deepEqual(await toldAfter(1), [1, 1]);
  // 07:00 in London, 08:00 there, then 08:00 in New York.
  assert.deepEqual(await toldAfter(19 * HOUR_MS), [0, 0]);
  assert.deepEqual(await toldAfter(HOUR_MS), [1, 0]);
  assert.deepEqual(await toldAfter(4 * HOUR_MS), [0, 1]);

  const latest = async (person) => (await inboxOf(person, 'work_waiting'))[0].body;
  assert.equal(await latest(admin), '2 reviews, 1 report, 1 deletion request.');
  assert.equal(await latest(reviewer), '1 review, 1 report.');
});

test('the queue stays oldest first, and marks a renewal whose old paper ends within three days', async () => {
  const ids = [];
  for (const days of [4, 3, 0]) {
    const person = await people.passenger();
    await people.addDocument(person, { days });
    ids.push((await people.addDocument(person, { outcome: null })).id);
    ids.push((await people.addDocument(person, { type: 'insurance', outcome: null })).id);
  }
  const queue = (await admin.get('/reviews')).filter(({ id }) => ids.includes(id));
  assert.deepEqual(fieldOf(queue, 'id'), ids);
  const marks = [null, null, service.dateIn(3), null, service.dateIn(0), null];
  assert.deepEqual(fieldOf(queue, 'oldPaperExpiry'), marks);
});
