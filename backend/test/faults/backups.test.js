import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { inBackend, launch, scratchFolder } from '../support/processes.js';
import { createScratchDatabase } from '../support/service.js';
import {
  assertOpensWhole,
  runPostgresTool,
  storedReleases,
  unpack,
} from '../support/storedWorlds.js';
import { usePostgres, withoutPostgres as skip } from './support/postgres.js';

const postgres = await usePostgres();

const move = (env) =>
  promisify(execFile)(process.execPath, [inBackend('moveToPostgres.js')], {
    env,
    cwd: env.DATA_DIR,
  });

test(
  "a laptop's data moves to PostgreSQL, and its backup restores elsewhere",
  { skip },
  async (t) => {
    const laptop = await unpack(t, storedReleases('embedded')[0]);
    const live = await createScratchDatabase(postgres.url);
    await move({ DATA_DIR: laptop, DATABASE_URL: live.url });
    await assert.rejects(move({ DATA_DIR: laptop, DATABASE_URL: live.url }), /already has users/);

    // The steps of the deployment guide.
    const elsewhere = await scratchFolder(t);
    const dump = path.join(elsewhere, 'ride.dump');
    runPostgresTool('pg_dump', '--format=custom', `--file=${dump}`, live.url);
    await cp(path.join(laptop, 'files'), path.join(elsewhere, 'files'), { recursive: true });
    const restored = await createScratchDatabase(postgres.url);
    runPostgresTool(
      'pg_restore',
      '--no-owner',
      '--exit-on-error',
      `--dbname=${restored.url}`,
      dump,
    );

    const env = { DATA_DIR: elsewhere, DATABASE_URL: restored.url };
    await assert.rejects(launch(t, env), /secret\.key is missing/);
    const SECRET_KEY = await readFile(path.join(laptop, 'secret.key'), 'utf8');
    await assertOpensWhole(laptop, { ...env, SECRET_KEY });
  },
);
