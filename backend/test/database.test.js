import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../src/database/migrate.js';
import { inBatches } from '../src/database/paging.js';
import { prepared } from '../src/database/prepared.js';
import { transact } from '../src/services/work/unit.js';
import { assertHas, fieldOf, meet, refused, useService } from './support/suite.js';

// For each release, a hash of its migrations' checksums. A released migration never changes.
const RELEASES = [
  {
    version: '0.2.0',
    prefix: '2027-01-06',
    hash: '008265cd055cf9c025aabeb5c04f69c8e891d10aa10f4c9238e973038482ffac',
  },
  {
    version: '0.3.0',
    prefix: '2027-01-07',
    hash: 'a9117cdb3fabe52ca0c60b410f42e384d517e3b0378ec2f56732ac769d7073c5',
  },
  {
    version: '0.4.0',
    prefix: '2027-01-10',
    hash: 'dc8db6d6982c2698851b59f22df1c8a6d27a51611220f3dd6898287f724cbf3f',
  },
];

const { service, people } = await useService();

test('the migrations of each release are as it shipped them', async () => {
  const recorded = await service.sql('select * from migrations order by name collate "C"');
  for (const { version, prefix, hash } of RELEASES) {
    const own = recorded.filter(({ name }) => name.startsWith(prefix));
    const all = createHash('sha256').update(fieldOf(own, 'checksum').join());
    assert.equal(all.digest('hex'), hash, `A migration of ${version} has changed`);
  }
});

test('a migration that differs from the one that ran stops the start, and a missing checksum is filled in', async () => {
  const first = `name = '2027-01-06-01-accounts.sql'`;
  const recorded = await service.sql(`select checksum from migrations where ${first}`);
  await service.sql(`update migrations set checksum = 'another' where ${first}`);
  await assert.rejects(migrate(service.parts.pool), /01-accounts\.sql has changed/);

  await service.sql(`update migrations set checksum = null where ${first}`);
  await migrate(service.parts.pool);
  assert.deepEqual(await service.sql(`select checksum from migrations where ${first}`), recorded);
});

test('a prepared query takes null, and refuses a value that is missing or misspelt', async () => {
  const echo = prepared((db, { someText }) => sql`select ${someText}::text as some_text`);
  assert.deepEqual(await echo(service.parts, { someText: null }), [{ someText: null }]);
  for (const values of [{}, { sometext: 'a' }, { someText: undefined }]) {
    await assert.rejects(echo(service.parts, values), /no value for someText/);
  }
});

test('a transaction that loses a deadlock is undone, logged and run again, three times at most', async (t) => {
  const warn = t.mock.method(service.parts.logger, 'warn');
  await service.sql('create table tries (n integer)');
  const DEADLOCK = sql`do $$ begin raise deadlock_detected; end $$`;
  const followUps = [];
  function deadlocking(times) {
    let n = 0;
    return transact(service.parts, null, async ({ db, afterCommit }) => {
      await sql`insert into tries values (${++n})`.execute(db);
      afterCommit(() => followUps.push(n));
      if (n <= times) await DEADLOCK.execute(db);
    });
  }
  await deadlocking(2);
  await assert.rejects(deadlocking(3), { code: '40P01' });
  assert.deepEqual(await service.sql('select n from tries'), [{ n: 3 }]);
  assert.deepEqual(followUps, [3]);
  assert.equal(warn.mock.callCount(), 4);
});

test('batches hold every row once, in order', async () => {
  for (const count of [0, 100, 201]) {
    const rows = service.parts.db.selectFrom(sql`generate_series(1, ${count}::int)`.as('seq'));
    const seen = [];
    for await (const batch of inBatches(rows.select('seq'))) seen.push(...fieldOf(batch, 'seq'));
    assert.deepEqual(
      seen,
      Array.from({ length: count }, (_, at) => at + 1),
    );
  }
});

test('any change that is repeated with its Idempotency-Key gets its first reply, even a refusal', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'arrived', { requirePin: true });
  const key = { 'idempotency-key': 'same' };

  const { id } = await rider.post('/saved-places', { label: 'Home', location: trip.pickup });
  assertHas(await rider.patch(`/saved-places/${id}`, { label: 'Work' }, key), { label: 'Work' });
  await rider.delete(`/saved-places/${id}`, undefined, key);
  await rider.delete(`/saved-places/${id}`, undefined, key);
  await refused(rider.call('DELETE', `/saved-places/${id}`), 404);

  const wrong = { pin: ride.pin === '0000' ? '1111' : '0000' };
  const start = (...request) => driver.call('PUT', `/rides/${ride.id}/start`, ...request);
  await refused(start(wrong, key), 400, /4 attempts left/);
  await refused(start(wrong, key), 400, /4 attempts left/);
  await refused(start(wrong), 400, /3 attempts left/);
  await refused(start({ pin: ride.pin }, key), 409, 'idempotency_key_reused');
});
