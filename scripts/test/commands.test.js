import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { inRoot, readManifest, ROOT } from '../lib/processes.js';
import { isInRange, isInstalled, webFingerprint } from '../lib/staleness.js';
import { judge } from '../lib/verdict.js';

function scratchProject(t) {
  const root = fs.mkdtempSync(path.join(tmpdir(), 'ride-project-'));
  t.after(() => fs.rmSync(root, { recursive: true, force: true }));
  function write(name, content) {
    fs.mkdirSync(path.dirname(path.join(root, name)), { recursive: true });
    fs.writeFileSync(path.join(root, name), JSON.stringify(content));
  }
  return { root, write };
}

test('a checkout accepts the Node.js versions that React Native does', () => {
  const ranges = ['frontend', 'node_modules/react-native'].map(
    (folder) => readManifest(folder).engines.node,
  );
  for (const range of ranges) {
    for (const version of ['20.19.4', '22.13.0', '24.3.0', '26.1.0'])
      assert.ok(isInRange(version, range), `${version} in ${range}`);
    for (const version of ['20.19.3', '21.7.0', '22.12.0', '23.11.0', '24.2.0'])
      assert.ok(!isInRange(version, range), `${version} outside ${range}`);
  }
});

test('an install is needed only when a locked package is missing or at another version', (t) => {
  const { root, write } = scratchProject(t);
  const lock = (version) => ({
    packages: {
      '': {},
      'node_modules/server': { version },
      'node_modules/linter': { version: '1.0.0', dev: true },
      'node_modules/other-platform': { version: '1.0.0', optional: true },
    },
  });
  write('package-lock.json', lock('1.0.0'));
  write('node_modules/server/package.json', {});
  assert.equal(isInstalled(root, { dev: false }), false, 'interrupted');

  write('node_modules/.package-lock.json', lock('1.0.0'));
  assert.equal(isInstalled(root, { dev: false }), true);
  assert.equal(isInstalled(root, { dev: true }), false, 'no linter');

  write('node_modules/linter/package.json', {});
  assert.equal(isInstalled(root, { dev: true }), true);

  write('package-lock.json', lock('1.0.1'));
  assert.equal(isInstalled(root, { dev: false }), false, 'outdated');
});

test('the web app is rebuilt for a change to its sources, and for nothing else', (t) => {
  const { root, write } = scratchProject(t);
  const sources = ['package-lock.json', 'frontend/app/Home.js', 'common/fare.js'];
  const others = ['frontend/dist/index.html', 'frontend/app/Home.test.js', 'backend/app.js'];
  for (const name of sources) write(name, 'first');

  function rebuildsAfterChanging(name) {
    const before = webFingerprint(root);
    write(name, 'second');
    return webFingerprint(root) !== before;
  }
  assert.deepEqual([...sources, ...others].filter(rebuildsAfterChanging), sources);
});

test('a skipped test or stage is said plainly, and fails only in CI', () => {
  for (const outcome of [{ passed: true, skipped: 2 }, { missing: 'found no Chromium' }]) {
    assert.equal(judge(outcome, { strict: false }).ok, true);
    assert.match(judge(outcome, { strict: false }).words, /2 skipped|no Chromium/);
    assert.equal(judge(outcome, { strict: true }).ok, false);
  }
  assert.equal(judge({ passed: false }, { strict: false }).ok, false);
  assert.equal(judge({ passed: true, skipped: 0 }, { strict: true }).ok, true);
});

test('every setting is in .env.example and in the settings page', () => {
  const read = (name) => fs.readFileSync(inRoot(name), 'utf8');
  const settings = [...read('backend/env.js').matchAll(/\(\s*'([A-Z][A-Z\d_]+)'/g)].map(
    ([, name]) => name,
  );
  assert.ok(settings.includes('DATABASE_URL'));
  for (const name of settings) {
    assert.match(read('.env.example'), new RegExp(`^# ${name}=`, 'm'));
    assert.ok(read('docs/settings.md').includes(`\`${name}\``), name);
  }
});

test('npm start prints its address, and a signal to npm stops the server', async (t) => {
  const { root, write } = scratchProject(t);
  write('index.html', 'the app');
  const env = { ...process.env, PORT: '0', HOST: '127.0.0.1', DATABASE_URL: 'memory:' };
  const npm = spawn('npm', ['start'], { cwd: ROOT, env: { ...env, WEB_DIR: root } });
  t.after(() => npm.kill());

  let url;
  for await (const chunk of npm.stdout.iterator({ destroyOnReturn: false })) {
    if ((url = String(chunk).match(/http:\S+/)?.[0])) break;
  }
  assert.match(await (await fetch(url)).text(), /the app/);

  npm.kill('SIGTERM');
  await once(npm, 'exit');
  await assert.rejects(fetch(`${url}/api/health`));
});
