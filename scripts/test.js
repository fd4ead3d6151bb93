import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fail, inRoot } from './lib/processes.js';
import { installPackages } from './lib/setUp.js';
import { STAGES } from './lib/stages.js';
import { judge } from './lib/verdict.js';

const USUAL_STAGES = ['lint', 'server', 'app', 'browser'];
const SAMPLES = inRoot('..', 'shared', 'samples');

const names = process.argv.length > 2 ? process.argv.slice(2) : USUAL_STAGES;
const unknown = names.find((name) => !Object.hasOwn(STAGES, name));
if (unknown)
  fail(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);

process.env.NODE_ENV = 'test';
await installPackages();

const reports = mkdtempSync(path.join(tmpdir(), 'ride-reports-'));
process.on('exit', () => rmSync(reports, { recursive: true, force: true }));

const summary = [];
for (const name of names) {
  console.log(`\n=== ${name} ===`);
  const startedAt = performance.now();
  const outcome = await STAGES[name](path.join(reports, name));
  const { ok, words } = judge(outcome, { strict: process.env.CI === 'true' });
  if (!ok) process.exitCode = 1;
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  summary.push(`${name.padEnd(9)} ${words} (${seconds} s)`);
}

console.log(`\n=== summary ===\n${summary.join('\n')}`);
if (names.includes('server') && !existsSync(SAMPLES)) {
  console.log(`Found no sample photos or maps in ${SAMPLES}, so the tests that read them skipped.`);
}
