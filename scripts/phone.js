import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { become, inRoot, readManifest } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';

const expoFlags = process.argv.slice(2);

await installPackages();
process.env.HOST ||= '0.0.0.0';
await become('backend/index.js', []);

const { readSettings } = await import('../backend/env.js');
const [sdk] = readManifest('frontend').dependencies.expo.match(/\d+/);
console.log(
  `This app needs the Expo Go for SDK ${sdk}, which the app stores may not hold.\n` +
    `Get it from https://expo.dev/go?sdkVersion=${sdk}, as docs/phones.md explains.`,
);

const expoCli = createRequire(inRoot('frontend', 'package.json')).resolve('expo/bin/cli');
// Expo shares this terminal, for its QR code and its keys.
const expo = spawn(process.execPath, [expoCli, 'start', ...expoFlags], {
  cwd: inRoot('frontend'),
  // Not forced offline: Expo Go on an iPhone opens only a project whose owner is signed in to Expo.
  env: { ...process.env, EXPO_NO_TELEMETRY: '1', API_PORT: readSettings(process.env).port },
  stdio: 'inherit',
});

// Whichever of the two stops first takes the other with it.
process.on('exit', () => expo.kill());
expo.on('exit', (code) => {
  if (code) process.on('exit', () => (process.exitCode = code));
  process.emit('SIGTERM');
});
