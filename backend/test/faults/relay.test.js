import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { usePostgres, withoutPostgres } from './support/postgres.js';
import { startWorld } from './support/world.js';

const postgres = await usePostgres();

test(
  'an event of any size can be relayed to other servers',
  { skip: withoutPostgres },
  async (t) => {
    const { service } = await startWorld(t, { postgresUrl: postgres.url });
    const { pool, live } = service.parts;
    const queries = t.mock.method(pool, 'query');
    // These lengths pass PostgreSQL's limit for NOTIFY, one byte at a time.
    for (let length = 7850; length <= 8000; length++) {
      const before = queries.mock.callCount();
      live.tell('nobody', 'notification', 'x'.repeat(length));
      do await sleep(6);
      while (queries.mock.callCount() === before);
    }
    await Promise.all(queries.mock.calls.map(({ result }) => result));
    assert.deepEqual(service.loggedErrors, []);
  },
);
