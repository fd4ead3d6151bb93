import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '#common/limits.js';
import { readSettings } from '../env.js';
import { useNews } from './support/news.js';
import { assertHas, fieldOf, refused } from './support/suite.js';

const PER_HOUR = 6;
const { service, people, sms, takeErrors, newNumber, sentTo } = await useNews({
  SMS_PER_HOUR: `${PER_HOUR}`,
});
const admin = await people.admin();
const operator = await people.operator();

const ask = (contact) => people.stranger.call('POST', '/auth/code', { contact });

async function isTexted(contact) {
  const before = service.codes.length;
  assertHas(await ask(contact), { status: 200, body: { data: null } });
  return service.codes.length > before;
}

let hoursUsed = 0;
const inFreshHour = () => service.clock.advance(++hoursUsed * 2 * HOUR_MS);

test('a new number is texted only if it may be a mobile in a country that is served', async () => {
  inFreshHour();
  const held = {
    landline: '+442079460000',
    premium: '+449098790000',
    personal: '+447010000000',
    usPremium: '+19005551234',
    jamaica: '+18765551234',
    satellite: '+881612345678',
    nigeria: '+2348031234567',
  };
  for (const [name, number] of Object.entries(held)) assert.ok(!(await isTexted(number)), name);
  // The last is in a range that the library does not know.
  const served = [
    '+12025550123',
    '+4915112345678',
    '+262692123456',
    '+447911123456',
    '+447700900123',
  ];
  for (const number of served) assert.ok(await isTexted(number), number);

  const invite = await people.invite(operator, { contact: held.premium });
  assert.equal(invite.sent, false);
  assert.match(invite.notSentReason, /only to mobile numbers/);
  assert.equal(service.lastCodeFor(held.premium), undefined);
});

test("the hour's limit holds back new numbers and invites, tells admins once, and spares accounts", async () => {
  inFreshHour();
  const known = await people.passenger({ contact: newNumber() });
  const numbers = Array.from({ length: 2 * PER_HOUR }, newNumber);
  await Promise.all(numbers.map((contact) => ask(contact)));
  assert.equal(numbers.filter(service.lastCodeFor).length, PER_HOUR - 1);

  assert.ok(await isTexted(known.contact));
  assert.ok(await isTexted('new@example.com'));
  assertHas(await people.invite(operator, known), { sent: false });
  const titles = fieldOf(await admin.get('/notifications'), 'title');
  assert.deepEqual(titles, ['The hourly limit on texts has been reached']);
  assert.equal((await sentTo(admin)).length, 1);

  service.clock.advance(HOUR_MS);
  assert.ok(await isTexted(newNumber()));
});

test("an existing account's number gets its code wherever it is", async () => {
  inFreshHour();
  const { id } = await people.passenger();
  await service.sql(`update users set contact = '+2348031230000' where id = $1`, [id]);
  assert.ok(await isTexted('+2348031230000'));
});

test('a text that fails does not use up the hour', async (t) => {
  inFreshHour();
  const send = t.mock.method(service.parts.codeSender, 'send', () => Promise.reject(new Error()));
  for (let tried = 0; tried <= PER_HOUR; tried++) await refused(ask(newNumber()), 503);
  takeErrors();
  send.mock.restore();
  assert.ok(await isTexted(newNumber()));
});

test('while the gateway is down, a number that is held back fails as an account does', async () => {
  inFreshHour();
  const { codeSender } = service.parts;
  const notice = () => codeSender.send(newNumber(), { subject: 'News', text: 'News' });
  sms.status = 500;
  await assert.rejects(notice());
  await refused(ask('+2348031234560'), 503, 'code_not_sent');
  sms.status = 200;
  await notice();
  assert.ok(!(await isTexted('+2348031234560')));
});

test('SMS_COUNTRIES takes ISO codes in any case, and names one that is wrong', () => {
  assert.deepEqual(readSettings({ SMS_COUNTRIES: 'gb, IE,' }).smsCountries, ['GB', 'IE']);
  assert.throws(() => readSettings({ SMS_COUNTRIES: 'UK' }), /SMS_COUNTRIES names "UK"/);
});
