import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...names) => path.join(ROOT, ...names);
export const readManifest = (folder = '') =>
  JSON.parse(readFileSync(inRoot(folder, 'package.json'), 'utf8'));

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const IS_WINDOWS = process.platform === 'win32';
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/**
 * Runs a program, by default in the project's root, and says whether it succeeded. A signal to this
 * process stops the program with all its children, and then this process.
 * With `aside`, its output goes to standard error.
 */
export async function run(program, args, { env, cwd = ROOT, aside = false, shell = false } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', aside ? process.stderr : 'inherit', 'inherit'],
    detached: !IS_WINDOWS,
    shell,
  });

  let stoppedBy;
  function passOn(signal) {
    if (!stoppedBy)
      process.kill(IS_WINDOWS ? child.pid : -child.pid, IS_WINDOWS ? 'SIGTERM' : signal);
    stoppedBy = signal;
  }
  for (const signal of STOP_SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit');
  for (const signal of STOP_SIGNALS) process.off(signal, passOn);

  if (stoppedBy) fail(`Stopped by ${stoppedBy}.`);
  return code === 0;
}

export const npm = (args, options) => run('npm', args, { shell: IS_WINDOWS, ...options });

/** Runs an installed package's program. */
export const tool = (args, options) => npm(['exec', '--no', '--', ...args], options);

/** Carries on as another script in this same process, so that nothing can outlive it. */
export async function become(script, args = process.argv.slice(2)) {
  process.argv = [process.execPath, inRoot(script), ...args];
  await import(pathToFileURL(inRoot(script)));
}
