import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { parse } from 'yaml';
import { NOTIFICATION_KINDS, TOPICS } from '../notifications.js';

// The app's files need its bundler, so the names of its screens are read as text.
const registry = new URL('../../frontend/navigation/screens/', import.meta.url);
const screens = readdirSync(registry)
  .map((file) => readFileSync(new URL(file, registry), 'utf8'))
  .join()
  .match(/(?<=name: ')\w+/g);
const glyphs = createRequire(registry)(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json',
);
const api = parse(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));
const documentedKinds = api.components.schemas.Notification.properties.kind.enum;

for (const [kind, row] of Object.entries(NOTIFICATION_KINDS)) {
  test(`${kind} has every column, names screens that exist, and is in the API's description`, () => {
    assert.ok(row.topic === null || row.topic in TOPICS, 'topic');
    assert.ok(row.icon in glyphs, 'icon');
    assert.ok(row.keptMs > 0, 'keptMs');
    assert.ok(documentedKinds.includes(kind), 'openapi.yaml');
    assert.ok(Array.isArray(row.refreshes), 'refreshes');
    for (const screen of [row.opens?.({})[0], row.evidentOn].filter(Boolean))
      assert.ok(screens.includes(screen), screen);
  });
}

test('every topic mutes something', () => {
  const used = Object.values(NOTIFICATION_KINDS).map(({ topic }) => topic);
  for (const topic of Object.keys(TOPICS)) assert.ok(used.includes(topic), topic);
});
