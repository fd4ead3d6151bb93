import { test } from 'node:test';
import { createScratchDatabase } from './support/service.js';
import {
  assertOpensWhole,
  runPostgresTool,
  storedReleases,
  unpack,
} from './support/storedWorlds.js';

const postgresUrl = process.env.TEST_DATABASE_URL;

for (const name of storedReleases(postgresUrl ? 'postgres' : 'embedded')) {
  test(`data stored by an earlier release opens whole: ${name}`, async (t) => {
    const folder = await unpack(t, name);
    const { url, drop } = await createScratchDatabase(postgresUrl, true);
    t.after(drop);
    if (url) runPostgresTool('psql', '--set=ON_ERROR_STOP=1', `--file=${folder}/dump.sql`, url);
    await assertOpensWhole(folder, { DATA_DIR: folder, DATABASE_URL: url });
  });
}
