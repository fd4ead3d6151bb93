import { sql } from 'kysely';
import pg from 'pg';
import { StartupError } from '../errors.js';
import { queryBuilderOn } from './queryBuilder.js';
import { migrate } from './migrate.js';

// Counts fit a number, and a calendar date must never become an instant.
const PARSERS = { [pg.types.builtins.INT8]: Number, [pg.types.builtins.DATE]: String };
const types = {
  getTypeParser: (oid, format) => PARSERS[oid] ?? pg.types.getTypeParser(oid, format),
};

export const isInMemory = ({ databaseUrl }) => Boolean(databaseUrl?.startsWith('memory:'));

// PostgreSQL itself must stop a slow statement, or it could still apply a write that was reported
// as failed. The client waits a little longer, in case the database has frozen and cannot.
const STATEMENT_LIMIT_MS = 8000;
const PATIENCE_MS = STATEMENT_LIMIT_MS + 1000;

function serverPool(connectionString, logger, { patient }) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: PATIENCE_MS,
    ...(!patient && {
      query_timeout: PATIENCE_MS,
      // Not as a start-up parameter, which connection poolers refuse.
      onConnect: (client) => client.query(`set statement_timeout = ${STATEMENT_LIMIT_MS}`),
    }),
    // Only in this mode does pg close a connection whose query has timed out.
    pipeline: true,
    // Finds out when the database's machine has vanished without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A new connection would have to plan every hot query again.
    idleTimeoutMillis: 0,
    types,
  });
  // Without listeners, a database restart would take this process down with it.
  const report = (err) => logger.error({ err }, 'A database connection was lost');
  return pool.on('error', () => {}).on('connect', (client) => client.on('error', report));
}

async function openServer({ databaseUrl }, logger, options) {
  const migrator = serverPool(databaseUrl, logger, { patient: true });
  try {
    await migrator.query('select 1').catch((error) => {
      throw new StartupError(`Cannot open DATABASE_URL: ${error.message || error.code}`);
    });
    await migrate(migrator);
  } finally {
    await migrator.end();
  }
  return serverPool(databaseUrl, logger, options);
}

async function openEmbedded(settings) {
  const { openEmbeddedPool } = await import('./embeddedPool.js');
  const pool = await openEmbeddedPool(isInMemory(settings) ? undefined : settings.dataDir, types);
  await migrate(pool).catch(async (error) => {
    await pool.end();
    throw error;
  });
  return pool;
}

/**
 * A migrated database: `db` builds queries, and `pool` runs the hot prepared statements.
 * `patient` lifts the time limit on a query, for commands that load a lot of data.
 */
export async function openDatabase(settings, logger, { patient = false } = {}) {
  const embedded = !settings.databaseUrl || isInMemory(settings);
  const pool = await (embedded
    ? openEmbedded(settings)
    : openServer(settings, logger, { patient }));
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
