import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { findPostgres, startScratchPostgres } from '../../scripts/lib/postgres.js';
import { readSettings } from '../env.js';
import { createClient } from './support/client.js';
import { listenAs } from './support/sockets.js';
import { assertHas } from './support/suite.js';

const ENTRY = fileURLToPath(new URL('../index.js', import.meta.url));
const CODE = '123456';

/** Gives `launch(env)`, which starts a server process on one scratch DATA_DIR. */
async function launcher(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'ride-start-'));
  const children = [];
  t.after(async () => {
    for (const child of children) child.kill('SIGKILL');
    await rm(folder, { recursive: true, force: true, maxRetries: 5 });
  });
  return (settings) => {
    const env = { PORT: '0', DATA_DIR: folder, TEST_SIGN_IN_CODE: CODE, ...settings };
    const child = spawn(process.execPath, [ENTRY], { env, cwd: folder });
    children.push(child);
    let output = '';
    return new Promise((resolve, reject) => {
      child.stderr.on('data', (text) => (output += text));
      child.stdout.on('data', (text) => {
        const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(text) ?? [];
        if (url) resolve({ url, child });
      });
      child.on('close', () => reject(new Error(output)));
    });
  };
}

async function signIn(server, contact = 'admin@example.com') {
  await createClient(server).post('/auth/code', { contact });
  return createClient(server).post('/auth/verify', { contact, code: CODE });
}

test('settings have safe defaults, and a faulty one is refused by name', () => {
  assertHas(readSettings({}), { host: '127.0.0.1', port: 4040, testSignInCode: undefined });
  assertHas(readSettings({ NODE_ENV: 'production' }), { firstAdmin: undefined });
  for (const env of [
    { TEST_SIGN_IN_CODE: CODE, NODE_ENV: 'production' },
    { HOST: '0.0.0.0', NODE_ENV: 'production' },
    { PORT: 'eighty' },
    { DATABASE_URL: 'mysql://localhost' },
    { FIRST_ADMIN: 'admin' },
    { SECRET_KEY: 'short' },
    { PUBLIC_URL: 'https://' },
    { SMTP_URL: 'smtp://localhost' },
    { LOG_LEVEL: 'loud' },
  ]) {
    assert.throws(() => readSettings(env), new RegExp(Object.keys(env)[0]));
  }
});

describe('server processes', { concurrency: true, timeout: 150_000 }, () => {
  test('an embedded folder takes one process, and recovers after a kill with nothing lost', async (t) => {
    const launch = await launcher(t);
    const first = await launch();
    await assert.rejects(launch(), /Another process is using/);
    const { token } = await signIn(first);
    await createClient(first, token).patch('/me', { displayName: 'Kept' });
    first.child.kill('SIGKILL');
    assertHas(await createClient(await launch(), token).get('/me'), { displayName: 'Kept' });
  });

  const skip = !findPostgres() && 'PostgreSQL is not installed';
  test('two servers start at once on one PostgreSQL and act as one', { skip }, async (t) => {
    const launch = await launcher(t);
    const postgres = await startScratchPostgres();
    t.after(postgres.stop);
    const env = { DATABASE_URL: postgres.url };
    const [one, other] = await Promise.all([launch(env), launch(env)]);
    await assert.rejects(launch({ ...env, SECRET_KEY: 'a'.repeat(64) }), /different key/);

    const admin = createClient(one, (await signIn(one)).token);
    const { token, user } = await signIn(one, 'sam@example.com');
    const { heard } = await listenAs(t, other, token);
    await admin.put(`/users/${user.id}/suspend`, { reason: 'Under investigation.' });
    assertHas(await heard('notification'), { kind: 'account' });

    one.child.kill('SIGTERM');
    assert.deepEqual(await once(one.child, 'exit'), [0, null]);
  });
});
