import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createClient } from './client.js';

export const CODE = '123456';

export const inBackend = (name) => fileURLToPath(new URL(`../../${name}`, import.meta.url));

/** `t` is a test, or anything else with `after`. */
export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'ride-test-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Starts the server as a process of its own, and rejects with its output if it ends instead. */
export function launch(t, settings, { script = 'index.js', stderr = 'pipe' } = {}) {
  const child = spawn(process.execPath, [inBackend(script)], {
    env: { PORT: '0', TEST_SIGN_IN_CODE: CODE, ...settings },
    // Where there is no .env file.
    cwd: inBackend('test'),
    stdio: ['ignore', 'pipe', stderr],
  });
  const exited = once(child, 'close');
  const stop = (signal) => (child.kill(signal), exited);
  t.after(() => stop('SIGKILL'));

  let output = '';
  return new Promise((resolve, reject) => {
    child.stderr?.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec((output += text)) ?? [];
      if (url) resolve({ url, pid: child.pid, stop, output: () => output });
    });
    exited.then(([code, signal]) => reject(new Error(`Ended by ${signal ?? code}. ${output}`)));
  });
}

export async function signInTo(server, contact = 'admin@example.com') {
  await createClient(server).post('/auth/code', { contact });
  const { token, user } = await createClient(server).post('/auth/verify', { contact, code: CODE });
  return { ...createClient(server, token), id: user.id };
}

/** Repeats `check` until it stops throwing, for at most a minute. */
export async function eventually(check) {
  for (const deadline = Date.now() + 60_000; ; await sleep(100)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}
