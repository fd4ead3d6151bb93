import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import pg from 'pg';
import { io } from 'socket.io-client';
import { eventually, launch, scratchFolder } from '../support/processes.js';
import { startSmsGateway } from '../support/senders.js';
import { createScratchDatabase } from '../support/service.js';
import { assertHas } from '../support/suite.js';
import { usePostgres, withoutPostgres } from './support/postgres.js';

const postgres = await usePostgres();
const sms = await startSmsGateway();

const PROXY = '127.0.0.1';
const NOT_THE_PROXY = '127.0.0.2';
const OVER_HTTPS = { 'x-forwarded-proto': 'https' };
const CONTACT = '+447400123456';

async function launchProduction(t, env) {
  const folder = await scratchFolder(t);
  await writeFile(path.join(folder, 'index.html'), 'the app');
  const { url: databaseUrl } = await createScratchDatabase(postgres.url);
  const server = await launch(t, {
    NODE_ENV: 'production',
    TEST_SIGN_IN_CODE: '',
    DATABASE_URL: databaseUrl,
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMS_URL: `http://${sms.host}`,
    PUBLIC_URL: 'https://rides.example.com',
    TRUSTED_PROXIES: PROXY,
    FIRST_ADMIN: CONTACT,
    DATA_DIR: folder,
    WEB_DIR: folder,
    ...env,
  });

  /** Starts a request as the proxy would pass it on. `send(body)` finishes it. */
  function begin(method, address, { from = PROXY, headers } = {}) {
    const request = http.request(server.url + address, {
      method,
      localAddress: from,
      headers: { ...OVER_HTTPS, 'content-type': 'application/json', ...headers },
    });
    const answered = once(request, 'response');
    async function send(body) {
      request.end(body && JSON.stringify(body));
      const [reply] = await answered;
      const parsed = await json(reply).catch(() => ({}));
      return { status: reply.statusCode, headers: reply.headers, ...parsed };
    }
    return { request, send };
  }
  const call = (method, address, body, options) => begin(method, address, options).send(body);

  async function signIn() {
    await call('POST', '/api/auth/code', { contact: CONTACT });
    const code = sms.sent.at(-1).text.slice(0, 6);
    const { token } = (await call('POST', '/api/auth/verify', { contact: CONTACT, code })).data;
    return { code, token, headers: { authorization: `Bearer ${token}` } };
  }

  function connect(token, extraHeaders) {
    const options = { transports: ['websocket'], auth: { token }, reconnection: false };
    const socket = io(server.url, { ...options, extraHeaders });
    t.after(() => socket.close());
    return new Promise((resolve, reject) =>
      socket.on('connect', () => resolve(socket)).on('connect_error', reject),
    );
  }
  return { ...server, databaseUrl, begin, call, signIn, connect };
}

describe('production', { skip: withoutPostgres }, () => {
  test('serves only HTTPS, with strict headers, and believes only its proxy', async (t) => {
    const { call, signIn, connect } = await launchProduction(t, { SIGN_INS_PER_IP: '1' });
    for (const address of ['/', '/api/config']) {
      const { status, headers } = await call('GET', address);
      assert.equal(status, 200);
      assert.match(headers['strict-transport-security'], /^max-age=31536000/);
      assert.match(headers['content-security-policy'], /default-src '(self|none)'/);
      for (const plain of [
        { headers: { 'x-forwarded-proto': 'http' } },
        { headers: { 'x-forwarded-proto': '' } },
        { from: NOT_THE_PROXY },
      ]) {
        assertHas((await call('GET', address, null, plain)).error, { code: 'https_required' });
      }
    }
    assertHas(await call('GET', '/api/health', null, { from: NOT_THE_PROXY }), { status: 200 });

    const { token } = await signIn();
    assert.ok((await connect(token, OVER_HTTPS)).connected);
    await assert.rejects(connect(token, {}));

    const statuses = [];
    // The client can write all but the last address, which the proxy adds.
    for (const addresses of ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1']) {
      const headers = { 'x-forwarded-for': addresses };
      statuses.push(
        (await call('POST', '/api/auth/code', { contact: CONTACT }, { headers })).status,
      );
    }
    assert.deepEqual(statuses, [200, 200, 429]);
  });

  test('logs no code, token, contact or position, even when errors quote them', async (t) => {
    const server = await launchProduction(t, { LOG_LEVEL: 'trace' });
    const { code, token, headers } = await server.signIn();
    sms.status = 500;
    assertHas(await server.call('POST', '/api/auth/code', { contact: CONTACT }), { status: 503 });
    sms.status = 200;

    const database = new pg.Client(server.databaseUrl);
    await database.connect();
    await database.query(`
      create function quote_row() returns trigger language plpgsql as
        $$ begin raise 'cannot store %', new using detail = new::text; end $$;
      create trigger quote_row before insert on saved_places for each row execute function quote_row();
      create trigger quote_row before update on users for each row execute function quote_row()`);
    await database.end();
    const place = {
      label: 'Home',
      addressText: '9 Elm Row',
      location: { lat: 51.5074, lng: -0.1278 },
    };
    for (const request of [
      ['POST', '/api/saved-places', place],
      ['PATCH', '/api/me', { displayName: 'Pat Sample' }],
    ]) {
      assertHas(await server.call(...request, { headers }), { status: 500 });
    }

    await server.stop('SIGTERM');
    const log = server.output().replaceAll(/"time":\d+/g, '');
    assert.match(log, /gateway answered 500[^]*cannot store[^]*cannot store/);
    for (const secret of [
      code,
      token,
      '7400123456',
      '51.5074',
      '0.1278',
      'Elm Row',
      'Pat Sample',
    ]) {
      assert.ok(!log.includes(secret), `${secret} is in ${log}`);
    }
  });

  test('SIGTERM lets a request under way finish, and takes no new one', async (t) => {
    const server = await launchProduction(t);
    const { token, headers } = await server.signIn();
    const socket = await server.connect(token, OVER_HTTPS);
    const slow = server.begin('PATCH', '/api/me', {
      headers: { ...headers, expect: '100-continue' },
    });
    await once(slow.request, 'continue');

    const exited = server.stop('SIGTERM');
    // This reason is one after which the client reconnects by itself.
    assert.equal((await once(socket, 'disconnect'))[0], 'transport close');
    await eventually(() =>
      assert.rejects(server.call('GET', '/api/health'), { code: 'ECONNREFUSED' }),
    );
    assertHas((await slow.send({ displayName: 'In time' })).data, { displayName: 'In time' });
    assert.deepEqual(await exited, [0, null]);
  });
});
