import { readdir, readFile } from 'node:fs/promises';
import { StartupError } from '../errors.js';

const FOLDER = new URL('../../migrations/', import.meta.url);

/** Applies the SQL files that this database has not seen, all or none. */
export async function migrate(pool) {
  const names = (await readdir(FOLDER)).filter((name) => name.endsWith('.sql')).sort();
  const client = await pool.connect();
  try {
    await client.query(`
      begin;
      select pg_advisory_xact_lock(hashtext('migrations'));
      create table if not exists migrations (name text primary key)`);
    const applied = (await client.query('select name from migrations')).rows.map((row) => row.name);
    if (applied.some((name) => !names.includes(name))) {
      throw new StartupError('This database was written by a newer version. Upgrade to open it.');
    }
    for (const name of names.filter((name) => !applied.includes(name))) {
      await client.query(await readFile(new URL(name, FOLDER), 'utf8'));
      await client.query('insert into migrations values ($1)', [name]);
    }
    await client.query('commit');
  } catch (error) {
    await client.query('rollback');
    throw error;
  } finally {
    client.release();
  }
}
