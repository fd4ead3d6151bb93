import { sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../errors.js';
import { queryBuilderOn } from './queryBuilder.js';
import { migrate } from './migrate.js';

// Counts fit a number, and a calendar date must never become an instant.
const PARSERS = { [pg.types.builtins.INT8]: Number, [pg.types.builtins.DATE]: String };

export const isInMemory = ({ databaseUrl }) => Boolean(databaseUrl?.startsWith('memory:'));

async function openServerPool(connectionString, logger) {
  const getTypeParser = (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // Finds out when the database's machine has vanished without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A new connection would have to plan every hot query again.
    idleTimeoutMillis: 0,
    // Lets a transaction send a statement without waiting for the last one's result.
    pipeline: true,
    types: { getTypeParser },
  });
  // Without listeners, a database restart would take this process down with it.
  const report = (err) => logger.error({ err }, 'A database connection was lost');
  pool.on('error', () => {}).on('connect', (client) => client.on('error', report));
  await pool.query('select 1').catch((error) => {
    throw new StartupError(`Cannot open DATABASE_URL: ${error.message || error.code}`);
  });
  return pool;
}

async function openEmbedded(settings) {
  const { openEmbeddedPool } = await import('./embeddedPool.js');
  return openEmbeddedPool(isInMemory(settings) ? undefined : settings.dataDir, PARSERS);
}

/** A migrated database: `db` builds queries, and `pool` runs the hot prepared statements. */
export async function openDatabase(settings, logger) {
  const embedded = !settings.databaseUrl || isInMemory(settings);
  const pool = await (embedded
    ? openEmbedded(settings)
    : openServerPool(settings.databaseUrl, logger));
  await migrate(pool).catch(async (error) => {
    await pool.end();
    throw error;
  });
  return { db: queryBuilderOn(pool), pool, embedded, close: () => pool.end() };
}

/** Runs `work` unless another server is at work on `name`. A claim ends with its server. */
export async function unlessClaimed({ db, embedded }, name, work) {
  if (embedded) return work();
  await db.transaction().execute(async (holder) => {
    const claim = sql`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as won`;
    if ((await claim.execute(holder)).rows[0].won) await work();
  });
}
