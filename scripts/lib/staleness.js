import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const WEB_SOURCES = ['frontend', 'common'];
const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|test|.*\.test\.js)$/;

const packagesIn = (lockFile) =>
  existsSync(lockFile) ? JSON.parse(readFileSync(lockFile, 'utf8')).packages : {};

/** For ranges such as "^22.13.0 || >=24.3.0". It runs before any package is installed. */
export const isInRange = (version, range) =>
  range.split(' || ').some((choice) => {
    const oldest = choice.replace(/^\D+/, '');
    const isNewEnough = version.localeCompare(oldest, 'en', { numeric: true }) >= 0;
    return isNewEnough && (choice.startsWith('>=') || parseInt(version) === parseInt(oldest));
  });

/** Whether every locked package is installed at its version. `dev` includes development tools. */
export function isInstalled(root, { dev }) {
  // npm writes this file last, so an interrupted install does not count.
  const installed = packagesIn(path.join(root, 'node_modules', '.package-lock.json'));
  return Object.entries(packagesIn(path.join(root, 'package-lock.json')))
    .filter(([folder]) => folder.includes('node_modules/'))
    .filter(([, locked]) => !locked.optional && (dev || !(locked.dev || locked.devOptional)))
    .every(
      ([folder, { version }]) =>
        installed[folder] &&
        installed[folder].version === version &&
        existsSync(path.join(root, folder, 'package.json')),
    );
}

const sourcesIn = (root, folder) =>
  readdirSync(path.join(root, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_A_SOURCE.test(name))
    .flatMap((entry) => {
      const name = `${folder}/${entry.name}`;
      return entry.isDirectory() ? sourcesIn(root, name) : name;
    });

/** Changes whenever anything that goes into the web build does. */
export function webFingerprint(root) {
  const hash = createHash('sha256');
  const sources = WEB_SOURCES.flatMap((folder) => sourcesIn(root, folder)).sort();
  for (const name of ['package-lock.json', ...sources]) {
    hash.update(`${name}\0`).update(readFileSync(path.join(root, name)));
  }
  return hash.digest('hex');
}
