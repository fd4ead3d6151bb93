// Set-up talks on standard error only, because standard output belongs to the command.
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { EXPO_ENV, fail, inRoot, npm, readManifest, ROOT } from './processes.js';
import { isInRange, isInstalled, webFingerprint } from './staleness.js';

const FINGERPRINT_FILE = inRoot('frontend', 'dist', '.fingerprint');

// A packed copy comes with its web build, and whoever installed it brought its dependencies.
const IS_PACKED = !existsSync(inRoot('frontend', 'package.json'));

// These override what npm passes down from the command that the user typed, and NODE_ENV.
const INSTALL_FLAGS = ['--include=dev', '--include=optional', '--no-dry-run', '--loglevel=error'];

function requireSupportedNode() {
  // Building the app needs what React Native does, which is more than the server alone.
  const range = readManifest(IS_PACKED ? '' : 'frontend').engines.node;
  if (!isInRange(process.versions.node, range))
    fail(`This needs Node.js ${range}, and found ${process.versions.node}. We recommend 24.`);
}

/** With `dev: false`, missing development tools are no reason to install. */
export async function installPackages({ dev = true } = {}) {
  requireSupportedNode();
  if (IS_PACKED || isInstalled(ROOT, { dev })) return;
  console.error('Installing packages. The first time, this takes a minute or two.');
  // `npm ci` starts by deleting node_modules, so it is only for when there is none.
  const command = existsSync(inRoot('node_modules')) ? ['install', '--no-save'] : ['ci'];
  if (!(await npm([...command, ...INSTALL_FLAGS], { aside: true }))) {
    fail('The packages could not be installed. The reason is above.');
  }
}

export async function buildWebApp() {
  if (IS_PACKED) return;
  const fingerprint = webFingerprint(ROOT);
  if (existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, 'utf8') === fingerprint)
    return;

  await installPackages();
  console.error('Building the web app.');
  // Without API_URL, the build talks to whichever server serves it.
  const env = { ...EXPO_ENV, NODE_ENV: 'production', API_URL: undefined };
  if (!(await npm(['run', 'build:web', '--workspace=frontend'], { env, aside: true }))) {
    fail('The web app could not be built. The reason is above.');
  }
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}

/** All that a server needs. WEB_DIR names a build of the user's own, which is left alone. */
export async function prepareToServe() {
  await installPackages({ dev: false });
  if (!process.env.WEB_DIR) await buildWebApp();
}
