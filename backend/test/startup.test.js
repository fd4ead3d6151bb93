import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { readSettings } from '../env.js';
import { createClient } from './support/client.js';
import { launch, scratchFolder, signInTo } from './support/processes.js';
import { assertHas } from './support/suite.js';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://ride@127.0.0.1/ride',
  SECRET_KEY: randomBytes(32).toString('hex'),
  SMS_URL: 'http://127.0.0.1:9000/send',
  PUBLIC_URL: 'https://rides.example.com',
  TRUSTED_PROXIES: '10.0.0.0/24, ::1',
};

const assertRefuses = (base, faults) => {
  for (const fault of faults) {
    assert.throws(() => readSettings({ ...base, ...fault }), new RegExp(Object.keys(fault)[0]));
  }
};

test('settings have safe defaults, and a faulty one is refused by name', () => {
  assertHas(readSettings({}), { host: '127.0.0.1', port: 4040, testSignInCode: undefined });
  assert.equal(readSettings({}).trustsProxy('127.0.0.1', 0), false);
  assertRefuses({}, [
    { PORT: 'eighty' },
    { DATABASE_URL: 'mysql://localhost' },
    { FIRST_ADMIN: 'admin' },
    { SECRET_KEY: 'short' },
    { PUBLIC_URL: 'https://' },
    { SMTP_URL: 'smtp://localhost' },
    { S3_URL: 'http://127.0.0.1:8333/files' },
    { TRUSTED_PROXIES: 'proxy.example.com' },
    { TRUSTED_PROXIES: '1', HOST: '0.0.0.0' },
    { LOG_LEVEL: 'loud' },
  ]);
});

test('production refuses each unsafe setting, and names all that are missing at once', async (t) => {
  assertHas(readSettings(PRODUCTION), { production: true, firstAdmin: undefined });
  assertRefuses(PRODUCTION, [
    { DATABASE_URL: 'memory:' },
    { SECRET_KEY: '0'.repeat(64) },
    { SECRET_KEY: '0123456789abcdef'.repeat(4) },
    { SMS_URL: ' ' },
    { PUBLIC_URL: 'http://rides.example.com' },
    { TRUSTED_PROXIES: '0' },
    { TEST_SIGN_IN_CODE: '123456' },
  ]);
  await assert.rejects(
    launch(t, { NODE_ENV: 'production' }),
    /^Error: Ended by 1.*DATABASE_URL.*SECRET_KEY.*SMTP_URL.*PUBLIC_URL.*TRUSTED_PROXIES.*TEST_SIGN/s,
  );
});

test('a second process on one DATA_DIR is refused, and a restart after a crash is not', async (t) => {
  const env = { DATA_DIR: await scratchFolder(t) };
  const first = await launch(t, env);
  await assert.rejects(launch(t, env), /Another process is using/);
  const person = await signInTo(first);
  await person.patch('/me', { displayName: 'Kept' });
  await first.stop('SIGKILL');

  const second = await launch(t, env);
  assertHas(await createClient(second, person.token).get('/me'), { displayName: 'Kept' });
  assert.deepEqual(await second.stop('SIGTERM'), [0, null]);
});
