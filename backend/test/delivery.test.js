import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CODE_TRIES, CODES_PER_CONTACT } from '#common/limits.js';
import { PRIVACY_NOTICE } from '#common/privacy.js';
import { createCodeSender } from '../src/adapters/codeSender.js';
import { postJson } from '../src/adapters/postJson.js';
import {
  asLogged,
  SMTP_LOGIN,
  startMailServer,
  startPushRelay,
  startSmsGateway,
} from './support/senders.js';
import { assertHas, fieldOf, meet, refused, useService } from './support/suite.js';

const mail = await startMailServer();
const sms = await startSmsGateway();
const relay = await startPushRelay();
const login = Object.values(SMTP_LOGIN).map(encodeURIComponent).join(':');
const smtpUrl = `smtp://${login}@${mail.host}?tls.rejectUnauthorized=false`;

const { service, people, takeErrors } = await useService({
  overrides: { codeSender: undefined },
  env: {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Sample Rides <rides@example.com>',
    SMS_URL: `http://rides:p%40ss@${sms.host}/sms?account=7`,
    PUSH_GATEWAY_URL: `http://${relay.host}/api/push`,
    IOS_BUNDLE_ID: 'com.example.rides',
    SUPPORT_CONTACT: " Help&O'Neill@Example.com ",
    PUBLIC_URL: 'https://rides.example.com',
  },
});
const lastTo = (contact) => [...mail.inbox, ...sms.sent].findLast(({ to }) => `${to}` === contact);
service.lastCodeFor = (contact) => lastTo(contact).text.slice(0, 6);

let numbersUsed = 0;
const newAddress = () => `${randomUUID()}@example.com`;
const newNumber = () => `+44740012${String(numbersUsed++).padStart(4, '0')}`;
const ask = (contact) => people.stranger.call('POST', '/auth/code', { contact });
const verify = (contact, code) => people.stranger.call('POST', '/auth/verify', { contact, code });

const productionSender = (settings) =>
  createCodeSender({ production: true, mailFrom: 'rides@example.com', ...settings });
const sendThrough = (url) =>
  productionSender({ smtpUrl: url }).send(newAddress(), { subject: 'Code', text: '1' });

function assertLoggedWithout(secret, cause) {
  const logged = asLogged(takeErrors());
  assert.match(logged, cause);
  assert.ok(!logged.includes(secret), logged);
}

test('a code goes by SMTP, after STARTTLS and a login', async () => {
  const { contact } = await people.signIn("o'neill+rides@example.com");
  assertHas(lastTo(contact), { from: 'rides@example.com', secure: true });
  assert.match(lastTo(contact).head, /^Subject: Sign-in code$/m);
});

test('a code goes through the SMS gateway, signed with the login in its address', async () => {
  const { contact } = await people.signIn(newNumber());
  assertHas(lastTo(contact), { url: '/sms?account=7', auth: `Basic ${btoa('rides:p@ss')}` });
});

test('a ride request leaves through the push relay ringing, and lapses with its minute', async () => {
  const { trip, driver, rider } = await meet(people);
  const secondPhone = await people.signIn(driver.contact);
  await driver.post('/devices', { token: 'iphone', platform: 'ios' });
  await secondPhone.post('/devices', { token: 'pixel', platform: 'android' });
  const ride = await people.ride(rider, driver, 'requested', trip);
  service.clock.advance(15_000);
  await service.runJob('pushes');

  const sentTo = (token) => relay.received.find(({ tokens }) => tokens[0] === token);
  assertHas(sentTo('iphone'), {
    topic: 'com.example.rides',
    push_type: 'alert',
    priority: 'high',
    sound: 'ride_request.wav',
    interruption_level: 'time-sensitive',
    expiration: Date.parse(ride.createdAt) / 1000 + 60,
  });
  assertHas(sentTo('pixel'), {
    priority: 'high',
    android: {
      ttl: '45s',
      notification: { channel_id: 'ride_request_alarms', sound: 'ride_request.wav' },
    },
  });
  assertHas(sentTo('pixel').data, { kind: 'ride_request', rideId: ride.id });
});

test('anyone can read the privacy notice, and how to reach support', async () => {
  const reply = await fetch(`${service.url}/privacy`);
  assert.equal(reply.headers.get('Content-Type'), 'text/html; charset=utf-8');
  const page = await reply.text();
  for (const { subtitle } of Object.values(PRIVACY_NOTICE).flat()) {
    assert.ok(page.includes(subtitle), subtitle);
  }
  assert.match(page, /href="mailto:help%26o&#39;neill@example.com">help&amp;o&#39;neill@/);
  assertHas(await people.stranger.get('/config'), { supportContact: "help&o'neill@example.com" });
});

test('in production, mail needs encryption, a trusted certificate and the right login', async () => {
  const plain = await startMailServer({ disabledCommands: ['STARTTLS', 'AUTH'] });
  const sent = mail.inbox.length;
  await assert.rejects(sendThrough(`smtp://${plain.host}`), /STARTTLS/);
  await assert.rejects(sendThrough(`smtp://${login}@${mail.host}`), /CERT/);
  await assert.rejects(sendThrough(smtpUrl.replace(login, 'rides:wrong')), /EAUTH/);
  assert.deepEqual([plain.inbox.length, mail.inbox.length], [0, sent]);

  const wrapped = await startMailServer({ secure: true });
  await sendThrough(smtpUrl.replace('smtp:', 'smtps:').replace(mail.host, wrapped.host));
  await sendThrough(`smtp://${plain.host}?requireTLS=false`);
  assert.deepEqual(fieldOf([...wrapped.inbox, ...plain.inbox], 'secure'), [true, false]);
});

test("a fleet's name stays text in an invite", async () => {
  const owner = await people.operator();
  owner.fleet = await owner.post('/fleets', { name: '.Żółć <b>\r\nBcc: x@example.com\r\n.\r\n' });
  for (const contact of [newAddress(), newNumber()]) {
    const { inviteCode, sent, notSentReason } = await people.invite(owner, { contact });
    assert.deepEqual([sent, notSentReason], [true, null]);
    const { text, head = '' } = lastTo(contact);
    assert.ok(text.startsWith(`${owner.fleet.name} invites you`), text);
    assert.ok(text.endsWith(`https://rides.example.com/join/${inviteCode}`), text);
    assert.doesNotMatch(head, /bcc:|x@example|html/i);
  }
});

test('a kind of contact with no sender is told so, on signing in and on inviting', async (t) => {
  const owner = await people.operator();
  const reach = t.mock.method(service.parts.codeSender, 'canReach');
  for (const [settings, contact, advice] of [
    [{ smtpUrl }, newNumber(), /cannot send text messages\. Use an e-mail address/],
    [{ smsUrl: `http://${sms.host}` }, newAddress(), /cannot send e-mail\. Use a phone number/],
  ]) {
    const { canReach, printsCodes } = productionSender(settings);
    assert.equal(printsCodes, false);
    reach.mock.mockImplementation(canReach);
    const { fields } = await refused(ask(contact), 400, 'channel_unavailable');
    assert.match(fields.contact, advice);
    assertHas(await people.invite(owner, { contact }), {
      sent: false,
      notSentReason: fields.contact,
    });
  }
});

for (const [name, sender, newContact] of [
  ['mail server', mail, newAddress],
  ['SMS gateway', sms, newNumber],
]) {
  test(`a dead ${name} gives 503, and costs no allowance and no earlier code`, async () => {
    const contact = newContact();
    await ask(contact);
    await sender.whileDown(async () => {
      for (let asked = 0; asked <= CODES_PER_CONTACT.count; asked++) {
        await refused(ask(contact), 503, 'code_not_sent');
      }
    });
    assertLoggedWithout(contact, /ECONNREFUSED/);
    assert.equal((await verify(contact, service.lastCodeFor(contact))).status, 200);
    await people.signIn(contact);
  });

  test(`an invite outlives a dead ${name}, and a repeat says the same`, async () => {
    const owner = await people.operator();
    const driver = await people.passenger({ contact: newContact() });
    const { contact } = driver;
    const invite = (key) =>
      owner.post(`/fleets/${owner.fleet.id}/invites`, { contact }, { 'idempotency-key': key });

    const sent = await invite('first');
    assert.deepEqual(await invite('first'), { ...sent, sent: true });
    const unsent = await sender.whileDown(() => invite('second'));
    assert.deepEqual(await invite('second'), { ...unsent, sent: false });
    assert.match(unsent.notSentReason, /could not be sent/);
    assertLoggedWithout(unsent.inviteCode, /ECONNREFUSED/);
    await driver.post('/fleet-invites/accept', { inviteCode: unsent.inviteCode });
  });
}

test('a failed send gives no fresh tries at a code', async () => {
  const contact = newAddress();
  await ask(contact);
  for (let tried = 0; tried < CODE_TRIES; tried++) await refused(verify(contact, 'wrong'), 401);
  const storedCodes = () => service.sql('select * from sign_in_codes order by contact_hash');
  const before = await storedCodes();
  await mail.whileDown(() => refused(ask(contact), 503));
  takeErrors();
  assert.deepEqual(await storedCodes(), before);
  await refused(verify(contact, service.lastCodeFor(contact)), 401);
});

test('a refused recipient is told to check it; other refusals are 503; neither is quoted', async (t) => {
  t.after(() => [(mail.refusal = null), (sms.status = 200)]);
  for (const [refusal, status] of [
    [[550, '5.1.1 No such user'], 400],
    [[550, '5.7.1 Relaying denied'], 503],
    [[451, '4.3.0 Try later'], 503],
  ]) {
    const contact = newAddress();
    mail.refusal = refusal;
    await refused(ask(contact), status, status === 400 ? /Check it/ : /Try again/);
    assertLoggedWithout(contact, new RegExp(`RCPT TO, ${refusal[0]}`));
  }
  for (const [answer, status] of Object.entries({ 422: 400, 302: 503, 401: 503, 500: 503 })) {
    const contact = newNumber();
    sms.status = Number(answer);
    await refused(ask(contact), status);
    assertLoggedWithout(contact, new RegExp(`answered ${answer}`));
  }
});

test('a sender that hangs is given up on', async () => {
  const hang = (socket) => socket.resume();
  const impatient = `${smtpUrl}&greetingTimeout=50`;
  await mail.whileDown(() => assert.rejects(sendThrough(impatient), /ETIMEDOUT/), hang);

  const gateway = { name: 'It', url: `http://${sms.host}`, timeoutMs: 50, askFirst: true };
  const failure = { message: /timed out/, maybeSent: false };
  await sms.whileDown(() => assert.rejects(postJson(gateway, {}), failure), hang);
});
