import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import express from 'express';
import { readSettings } from '../env.js';
import { webApp } from '../src/middleware/webApp.js';

const SCRIPT = '/_expo/static/js/web/index-0123abcd.js';
const CODE = 'console.log("é");\n'.repeat(500);
const FINGERPRINT = Array(32).fill('AB').join(':');

async function serve(t, env) {
  const webDir = mkdtempSync(path.join(tmpdir(), 'ride-web-'));
  mkdirSync(path.dirname(path.join(webDir, SCRIPT)), { recursive: true });
  writeFileSync(path.join(webDir, SCRIPT), CODE);
  writeFileSync(path.join(webDir, 'index.html'), '<p>The app</p>');
  const app = express().use(webApp(readSettings({ WEB_DIR: webDir, ...env })));
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close().closeAllConnections();
    rmSync(webDir, { recursive: true });
  });
  return (address, headers) =>
    fetch(`http://127.0.0.1:${server.address().port}${address}`, { headers });
}

test('a script arrives whole and cacheable in whichever encoding the browser takes', async (t) => {
  const get = await serve(t);
  for (const encoding of ['br', 'br', 'gzip', 'identity']) {
    const reply = await get(SCRIPT, { 'Accept-Encoding': encoding });
    assert.equal(reply.headers.get('Content-Encoding') ?? 'identity', encoding);
    assert.match(reply.headers.get('Content-Type'), /javascript/);
    assert.match(reply.headers.get('Cache-Control'), /immutable/);
    assert.equal(reply.headers.get('Vary'), 'Accept-Encoding');
    assert.equal(await reply.text(), CODE);
  }
  const gone = await get(SCRIPT.replace('0123', '9999'), { 'Accept-Encoding': 'br' });
  assert.equal(gone.status, 404);
});

test('the server vouches for the phone apps that its settings name', async (t) => {
  const get = await serve(t, {
    IOS_TEAM_ID: 'ABCDE12345',
    IOS_BUNDLE_ID: 'com.example.rides',
    ANDROID_PACKAGE: 'com.example.rides',
    ANDROID_CERT_SHA256: FINGERPRINT.toLowerCase(),
  });
  const apple = await get('/.well-known/apple-app-site-association');
  assert.match(apple.headers.get('Content-Type'), /^application\/json/);
  assert.deepEqual((await apple.json()).applinks.details, [
    { appIDs: ['ABCDE12345.com.example.rides'], components: [{ '/': '/join/*' }] },
  ]);
  const [{ target }] = await (await get('/.well-known/assetlinks.json')).json();
  assert.equal(target.package_name, 'com.example.rides');
  assert.deepEqual(target.sha256_cert_fingerprints, [FINGERPRINT]);
});

test('with no such settings it vouches for none, and an invite opens the web app', async (t) => {
  const get = await serve(t);
  assert.equal((await get('/.well-known/apple-app-site-association')).status, 404);
  assert.equal((await get('/.well-known/assetlinks.json')).status, 404);
  assert.equal(await (await get('/join/ABCDE23456')).text(), '<p>The app</p>');
});
