import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeSchema, NO_DESCRIPTION, readSchemaFile } from './support/schemaFile.js';

test('schema.sql shows what the migrations build', async () => {
  const isCurrent = (await readSchemaFile()) === (await describeSchema());
  assert.ok(isCurrent, 'backend/schema.sql is out of date. Run `npm run schema`.');
});

test('schema.sql says what a row of each table is', async () => {
  const tables = (await readSchemaFile()).split('\n\n');
  const undescribed = tables.filter((table) => table.startsWith(NO_DESCRIPTION));
  assert.deepEqual(undescribed, []);
});
