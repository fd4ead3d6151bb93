import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { open } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { freePort } from '../../../scripts/lib/freePort.js';
import { createClient } from '../support/client.js';
import { inBackend, launch, scratchFolder } from '../support/processes.js';
import { refused } from '../support/suite.js';

// The mount is private to the process, and ends with it.
const IN_NAMESPACE = ['--map-root-user', '--mount', 'sh', '-c'];
const ON_SMALL_DISK = 'mount -t tmpfs -o size=120m tmpfs "$TMPDIR" && exec "$0" "$1"';

const skip =
  spawnSync('unshare', [...IN_NAMESPACE, 'true']).status !== 0 &&
  'this needs Linux with user namespaces';

test('a full disk gives 503 and loses nothing, and room brings recovery', { skip }, async (t) => {
  const script = inBackend('test/faults/support/onSmallDisk.js');
  const { status, stdout, stderr } = spawnSync(
    'unshare',
    [...IN_NAMESPACE, ON_SMALL_DISK, process.execPath, script],
    {
      env: { PATH: process.env.PATH, TMPDIR: await scratchFolder(t), ROOMY_DISK: tmpdir() },
      timeout: 180_000,
      killSignal: 'SIGKILL',
    },
  );
  assert.equal(status, 0, `${stdout}${stderr}`);
  assert.match(String(stdout), /^# pass 1$/m);
});

test('a log on a full disk does not stop the server', { skip }, async (t) => {
  const log = await open('/dev/full', 'w');
  t.after(() => log.close());
  const env = { DATABASE_URL: 'memory:', SMS_URL: `http://127.0.0.1:${await freePort()}` };
  const server = await launch(t, env, { stderr: log.fd });
  for (const contact of ['+447400123456', '+447400123457']) {
    await refused(createClient(server).call('POST', '/auth/code', { contact }), 503);
  }
  assert.deepEqual(await server.stop('SIGTERM'), [0, null]);
});
