import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { createCodeSender } from '../src/adapters/codeSender.js';
import { assertHas, refused, useService } from './support/suite.js';

async function listen(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}

const gateway = { status: 200, calls: [] };
const gatewayHost = await listen(
  http.createServer(async (req, res) => {
    gateway.calls.push({ authorization: req.headers.authorization, ...(await json(req)) });
    res.writeHead(gateway.status, { connection: 'close' }).end();
  }),
);

const mail = [];
const mailHost = await listen(
  net.createServer((socket) => {
    let inBody = false;
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', (line) => {
      mail.push(line);
      if (inBody && line !== '.') return;
      inBody = line === 'DATA';
      socket.write(`${{ DATA: 354, STARTTLS: 502 }[line] ?? 250} noted\r\n`);
    });
  }),
);

const { service, people, takeErrors } = await useService({
  overrides: { codeSender: undefined, pushSender: undefined },
  env: {
    SMTP_URL: `smtp://${mailHost}`,
    MAIL_FROM: 'rides@example.com',
    SMS_URL: `http://rides:p%40ss@${gatewayHost}/sms`,
    PUSH_GATEWAY_URL: `http://${gatewayHost}/api/push`,
    IOS_BUNDLE_ID: 'com.example.rides',
  },
});
service.lastCodeFor = () =>
  mail
    .join('\n')
    .match(/\d{6}(?= is your)/g)
    .at(-1);

async function deliver() {
  gateway.calls.length = 0;
  await service.runJob('pushes');
  return gateway.calls.flatMap(({ notifications }) => notifications);
}

test('a code goes by SMTP to an address, and through the SMS gateway to a number', async () => {
  await people.signIn('sam@example.com');
  assert.ok(mail.includes('RCPT TO:<sam@example.com>'));

  const contact = '+447400123456';
  await people.stranger.post('/auth/code', { contact });
  const sms = gateway.calls.at(-1);
  assertHas(sms, { to: contact, authorization: `Basic ${btoa('rides:p@ss')}` });
  await people.stranger.post('/auth/verify', { contact, code: sms.text.slice(0, 6) });

  gateway.status = 500;
  await refused(people.stranger.call('POST', '/auth/code', { contact }), 503);
  gateway.status = 200;
  assert.doesNotMatch(JSON.stringify(takeErrors()), /7400/);
});

test('in production a code is neither printed nor mailed unencrypted', async () => {
  const sender = createCodeSender({ ...service.parts.settings, smsUrl: null, production: true });
  assert.deepEqual([sender.printsCodes, sender.canReach('+447400123456')], [false, false]);
  await assert.rejects(sender.send('sam@example.com', { subject: 'Code', text: '1' }), /STARTTLS/);
});

test("a push reaches each device once in Gorush's format, and waits out a failure", async () => {
  const person = await people.passenger();
  await person.post('/devices', { token: 'iphone', platform: 'ios' });
  await person.post('/devices', { token: 'pixel', platform: 'android' });
  const { id } = await people.addDocument(person);
  gateway.status = 500;
  await deliver();
  gateway.status = 200;
  assert.equal(takeErrors().length, 1);

  const [ios, android] = (await deliver()).sort((one, other) => one.platform - other.platform);
  const text = { title: 'Licence approved', message: 'Checked against the photos.' };
  assertHas(ios, { ...text, tokens: ['iphone'], platform: 1, topic: 'com.example.rides' });
  assertHas(android, { ...text, tokens: ['pixel'], platform: 2, topic: undefined });
  assertHas(android.data, { kind: 'document_decision', documentId: id });
  assert.deepEqual(await deliver(), []);
});

test("field case: B, on the phone that A used, gets none of A's pushes", async () => {
  const [first, second] = [await people.passenger(), await people.passenger()];
  const phone = { token: 'shared', platform: 'ios' };
  await first.post('/devices', phone);
  await people.addDocument(first);
  await second.post('/devices', phone);
  await people.addDocument(first);
  assert.deepEqual(await deliver(), []);

  await people.addDocument(second);
  assert.equal((await deliver()).length, 1);
  await people.addDocument(second);
  await second.post('/auth/sign-out');
  assert.deepEqual(await deliver(), []);
});
