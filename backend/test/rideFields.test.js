import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RIDE_COLUMNS, rideFields } from '../src/presenters/rideFields.js';
import { useService } from './support/suite.js';

const { service } = await useService();

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const columns = (
  await service.sql(`
    select column_name as name, data_type as type from information_schema.columns
    where table_schema = 'public' and table_name = 'rides'`)
).map(({ name, type }) => ({ name: camelCase(name), type }));

test('every column of a ride is in the table of its fields, once', () => {
  assert.deepEqual(RIDE_COLUMNS.toSorted(), columns.map(({ name }) => name).sort());
});

test("a column that can hold someone's words or places is blanked by erasure", () => {
  const chosenByTheServer = ['countryCode', 'currency', 'pin', 'ratingTags', 'status'];
  const erased = ['passenger', 'driver'].flatMap((role) => rideFields('erasedWith', role));
  const kept = columns.filter(
    ({ name, type }) => /text|char|json|bytea|ARRAY/.test(type) && !erased.includes(name),
  );
  assert.deepEqual(kept.map(({ name }) => name).sort(), chosenByTheServer);
});
