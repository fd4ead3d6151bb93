import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { StartupError } from '../errors.js';
import { inTransaction } from './transaction.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

// Git on Windows may check a file out with other line endings.
const checksumOf = (text) => createHash('sha256').update(text.replaceAll('\r', '')).digest('hex');

async function applyNew({ connection }) {
  const names = (await readdir(FOLDER)).filter((name) => name.endsWith('.sql')).sort();
  await connection.query(`
    select pg_advisory_xact_lock(hashtext('migrations'));
    create table if not exists migrations (name text primary key);
    alter table migrations add if not exists checksum text`);
  const { rows } = await connection.query('select name, checksum from migrations');
  if (rows.some(({ name }) => !names.includes(name))) {
    throw new StartupError('This database was written by a newer version. Upgrade to open it.');
  }

  for (const name of names) {
    const text = await readFile(new URL(name, FOLDER), 'utf8');
    const applied = rows.find((row) => row.name === name);
    if (applied?.checksum === checksumOf(text)) continue;
    if (applied?.checksum) {
      throw new StartupError(
        `The migration ${name} has changed since this database ran it. Restore the file, and put the change in a new one.`,
      );
    }
    if (!applied) await connection.query(text);
    // 0.2.0 recorded no checksums, so its rows gain theirs here.
    await connection.query(
      'insert into migrations values ($1, $2) on conflict (name) do update set checksum = $2',
      [name, checksumOf(text)],
    );
  }
  // Keeps people's details out of the query planner's statistics, where erasure cannot reach.
  await connection.query('select stop_sampling()');
}

/** Applies the SQL files that this database has not seen, all or none. */
export const migrate = (pool) => inTransaction(pool, applyNew);
