// Each stage gives `{passed, skipped}`, or `{missing}` to say why it could not run.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { findChromium } from '../../e2e/support/chromium.js';
import { findPostgres, startScratchPostgres } from './postgres.js';
import { EXPO_ENV, inRoot, npm, run, tool } from './processes.js';
import { prepareToServe } from './setUp.js';

// These never read TEST_DATABASE_URL, so a second run would only repeat them.
const WITHOUT_DATABASE = /(demo|documentReader|schema|startup|webApp)\.test\.js$/;

// Each of these folders is a stage of its own.
const FAULT_TESTS = path.join('backend', 'test', 'faults');
const PACKED_TESTS = path.join('scripts', 'test', 'packed');

const NO_CHROMIUM = { missing: 'found no Chromium on the PATH or in CHROMIUM_PATH' };
const NO_POSTGRES = { missing: 'found no PostgreSQL' };

const readReport = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : '{}');

const testsIn = (folder) =>
  readdirSync(inRoot(folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => path.join(folder, name))
    .sort();

const usualTestsIn = (folder) =>
  testsIn(folder).filter((file) => ![FAULT_TESTS, PACKED_TESTS].includes(path.dirname(file)));

async function runNodeTests(files, reportFile, env) {
  const passed = await run(
    process.execPath,
    [
      '--test',
      `--test-concurrency=${Math.min(4, availableParallelism())}`,
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${reportFile}`],
      ...files,
    ],
    { env },
  );
  // The runner's own total leaves out skipped suites.
  const skips = readReport(reportFile).match(/^ *(not )?ok .* # (SKIP|TODO)/gm);
  return { passed, skipped: skips?.length };
}

export const STAGES = {
  async lint() {
    const linted = await tool(['eslint', '--max-warnings=0', '.']);
    const formatted = await tool(['prettier', '--check', '.']);
    return { passed: linted && formatted };
  },

  server: (reportFile) =>
    runNodeTests(['common', 'backend', 'scripts'].flatMap(usualTestsIn), reportFile),

  async app(reportFile) {
    const report = ['--json', `--outputFile=${reportFile}`];
    const passed = await npm(['test', '--workspace=frontend', '--', ...report]);
    const { numPendingTests, numTodoTests } = JSON.parse(readReport(reportFile));
    return { passed, skipped: numPendingTests + numTodoTests };
  },

  async browser(reportFile) {
    if (!findChromium()) return NO_CHROMIUM;
    await prepareToServe();
    const passed = await tool(['playwright', 'test', '--reporter=list,json'], {
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    });
    return { passed, skipped: JSON.parse(readReport(reportFile)).stats?.skipped };
  },

  async postgres(reportFile) {
    if (!findPostgres()) return NO_POSTGRES;
    const { url, stop } = await startScratchPostgres();
    const files = usualTestsIn('backend/test').filter((file) => !WITHOUT_DATABASE.test(file));
    return runNodeTests(files, reportFile, { TEST_DATABASE_URL: url }).finally(stop);
  },

  async faults(reportFile) {
    if (!findPostgres()) return NO_POSTGRES;
    return runNodeTests(testsIn(FAULT_TESTS), reportFile);
  },

  async packed(reportFile) {
    if (!findChromium()) return NO_CHROMIUM;
    return runNodeTests(testsIn(PACKED_TESTS), reportFile);
  },

  async bundles() {
    const env = { ...EXPO_ENV, NODE_ENV: 'production' };
    return { passed: await npm(['run', 'build:native', '--workspace=frontend'], { env }) };
  },
};
