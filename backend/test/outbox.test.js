import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS, TEXTED_NOTICES } from '#common/limits.js';
import { deliverBy } from '../src/services/notices/mailAndTexts.js';
import { notify, notifyAll } from '../src/services/notices/notifications.js';
import { transact } from '../src/services/work/unit.js';
import { useNews } from './support/news.js';
import { asLogged } from './support/senders.js';
import { fieldOf, meet, tablesHolding } from './support/suite.js';

const { service, people, takeErrors, mail, sms, relay, newNumber, sentTo, drain } = await useNews();
afterEach(drain);

const NEWS = { kind: 'identity_decision', title: 'Identity approved', body: 'Looks right to me.' };
const tell = (person, notice) =>
  transact(service.parts, null, (unit) => notify(unit, person.id, { ...NEWS, ...notice }));
const numbered = (count) => Array.from({ length: count }, (_, at) => ({ subject: `News ${at}` }));

test('mail goes beside a push, and a text only when no push can', async () => {
  const [mailed, pushed, browsing] = [
    await people.passenger(),
    await people.passenger({ contact: newNumber() }),
    await people.passenger({ contact: newNumber() }),
  ];
  await mailed.post('/devices', { token: 'mailed', platform: 'ios' });
  await pushed.post('/devices', { token: 'pushed', platform: 'android' });
  await browsing.post('/devices', { token: 'browsing', platform: 'web' });
  for (const person of [mailed, pushed, browsing]) await tell(person);

  const text =
    'Driver Verification Ride: There is a decision on your identity. Open https://rides.example.com';
  assert.deepEqual(await sentTo(mailed), [text]);
  assert.deepEqual(await sentTo(pushed), []);
  assert.deepEqual(await sentTo(browsing), [text]);
  assert.deepEqual(fieldOf(relay.received, 'tokens'), [['mailed'], ['pushed']]);

  await pushed.post('/auth/sign-out');
  await tell(pushed);
  assert.deepEqual(await sentTo(pushed), [text]);
  assert.equal(relay.received.length, 2);
});

test('a muted topic, and ride steps and messages, are neither mailed nor texted', async () => {
  const { rider, driver, ride } = await meet(people, 'in_progress');
  await sentTo(driver);
  await rider.post(`/rides/${ride.id}/messages`, { text: 'Left here, please' });
  await driver.put(`/rides/${ride.id}/complete`);
  const texted = await people.passenger({ contact: newNumber() });
  for (const person of [rider, texted]) {
    await person.patch('/me', { mutedTopics: ['reviews'] });
    await tell(person);
    assert.equal((await person.get('/notifications'))[0].title, NEWS.title);
  }
  for (const person of [rider, driver, texted]) assert.deepEqual(await sentTo(person), []);
});

test('an account gets 10 notices by text in a day, and mail has no such limit', async () => {
  const texted = await people.passenger({ contact: newNumber() });
  const mailed = await people.passenger();
  for (const news of numbered(12)) for (const person of [texted, mailed]) await tell(person, news);
  assert.equal((await sentTo(texted)).length, TEXTED_NOTICES.count);
  assert.equal((await sentTo(mailed)).length, 12);
  service.clock.advance(DAY_MS);
  await tell(texted);
  assert.equal((await sentTo(texted)).length, 1);
});

test('one change that has the same news for a person many times mails it once', async () => {
  const person = await people.passenger();
  await transact(service.parts, null, async (unit) => {
    await notifyAll(unit, Array(3).fill({ ...NEWS, userId: person.id }));
    await notify(unit, person.id, NEWS);
  });
  assert.equal((await sentTo(person)).length, 1);
});

for (const [name, sender, profile] of [
  ['mail server', mail, () => undefined],
  ['SMS gateway', sms, () => ({ contact: newNumber() })],
]) {
  test(`news waits up to a day for a ${name} that is down`, async () => {
    const person = await people.passenger(profile());
    await tell(person, { subject: 'Stale' });
    service.clock.advance(2 * HOUR_MS);
    await tell(person, { subject: 'Fresh' });
    await sender.whileDown(drain);
    const logged = asLogged(takeErrors());
    assert.match(logged, /stays queued/);
    assert.ok(!logged.includes(person.contact));

    service.clock.advance(23 * HOUR_MS);
    assert.match((await sentTo(person)).join('|'), /^[^|]*Fresh[^|]*$/);
  });
}

test('a hard bounce is not tried again, and a soft one is, holding nobody else up', async (t) => {
  t.after(() => [(mail.refusal = null), (sms.status = 200)]);
  const cases = [
    [undefined, () => (mail.refusal = [550, '5.1.1 No such user']), 0],
    [undefined, () => (mail.refusal = [554, '5.7.1 Refused']), 0],
    [undefined, () => (mail.refusal = [451, '4.7.1 Try later']), 1],
    [newNumber(), () => (sms.status = 422), 0],
    [newNumber(), () => (sms.status = 504), 0],
    [newNumber(), () => (sms.status = 503), 1],
  ];
  for (const [contact, refuse, arriving] of cases) {
    const person = await people.passenger({ contact });
    await tell(person);
    refuse();
    await drain();
    assert.equal(takeErrors().length, 1);
    [mail.refusal, sms.status] = [null, 200];

    const next = await people.passenger(contact && { contact: newNumber() });
    await tell(next);
    assert.equal((await sentTo(next)).length, 1);
    service.clock.advance(MINUTE_MS);
    assert.equal((await sentTo(person)).length, arriving);
  }
});

test('mail waits for a server that hangs up at once, but is not repeated if it may have gone', async (t) => {
  const person = await people.passenger();
  await tell(person);
  await mail.whileDown(drain, (socket) => socket.destroy());
  assert.match(takeErrors()[0].message, /stays queued/);

  service.clock.advance(MINUTE_MS);
  mail.beforeReply = () => mail.cutOff();
  t.after(() => (mail.beforeReply = null));
  assert.equal((await sentTo(person)).length, 1);
  assert.match(takeErrors()[0].message, /not repeated/);
  service.clock.advance(HOUR_MS);
  assert.deepEqual(await sentTo(person), []);
});

test('a mail server that is slow delays no request, push or text', async (t) => {
  const mailed = await people.passenger();
  const texted = await people.passenger({ contact: newNumber() });
  await mailed.post('/devices', { token: 'prompt', platform: 'ios' });
  await tell(mailed);
  let mailing;
  const release = await new Promise((held) => {
    mail.beforeReply = () => new Promise(held);
    mailing = service.runJob('mail');
  });
  t.after(() => (mail.beforeReply = null));

  await tell(texted);
  await Promise.all([service.runJob('pushes'), service.runJob('texts')]);
  assert.deepEqual(
    [relay.received.at(-1).tokens, sms.sent.at(-1).to],
    [['prompt'], texted.contact],
  );
  release();
  await mailing;
});

test('servers that share a database send each mail once', async () => {
  const person = await people.passenger();
  for (const news of numbered(20)) await tell(person, news);
  await Promise.all([1, 2, 3].map(() => deliverBy('mail')(service.parts)));
  const texts = await sentTo(person);
  assert.deepEqual([texts.length, new Set(texts).size], [20, 20]);
});

test('erasure leaves nothing queued', async () => {
  const person = await people.passenger();
  await tell(person);
  await person.post('/me/deletion-request');
  await (await people.admin()).put(`/users/${person.id}/erase`, { reason: 'They asked for it.' });
  assert.deepEqual(await tablesHolding(service, person.contact), []);
  assert.deepEqual(await sentTo(person), []);
});

test('with no sender for a contact, nothing is queued', async (t) => {
  const { settings } = service.parts;
  const { smtpUrl } = settings;
  t.after(() => Object.assign(settings, { smtpUrl }));
  settings.smtpUrl = undefined;
  const person = await people.passenger();
  await tell(person);
  assert.deepEqual(await service.sql('select from outbox where user_id = $1', [person.id]), []);
});
