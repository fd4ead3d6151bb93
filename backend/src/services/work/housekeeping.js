import { later } from '#common/calendar.js';
import { DAY_MS } from '#common/limits.js';

export async function clearExpiredRows({ db, clock, live }) {
  const now = clock.now();
  const dayAgo = later(now, -DAY_MS);
  await db.deleteFrom('signInCodes').where('expiresAt', '<', now).execute();
  await db.deleteFrom('rateLimits').where('expire', '<', dayAgo.getTime()).execute();
  await db.deleteFrom('requestKeys').where('expiresAt', '<', now).execute();
  await db.deleteFrom('outbox').where('createdAt', '<', dayAgo).execute();
  const ended = await db
    .deleteFrom('sessions')
    .where('expiresAt', '<', now)
    .returning('id')
    .execute();
  for (const { id } of ended) live.endSession(id);
}

/**
 * The embedded database has no autovacuum and no checkpointer. It blocks while it works, so only
 * stale tables get a vacuum. A restart resets its counts of changes, so growth counts as stale too.
 */
export async function vacuumEmbedded({ database, pool }) {
  if (!database.embedded) return;
  const { rows } = await pool.query(`
    select relid::regclass::text as name from pg_stat_user_tables join pg_class on oid = relid
    where n_dead_tup + n_mod_since_analyze > 50 + reltuples / 10
      or pg_relation_size(relid) / current_setting('block_size')::int > 2 + relpages * 1.1`);
  for (const { name } of rows) await pool.query(`vacuum analyze ${name}`);
  await pool.query('checkpoint');
}
