import { after } from 'node:test';
import { findPostgres, startScratchPostgres } from '../../../../scripts/lib/postgres.js';

export const withoutPostgres = !findPostgres() && 'PostgreSQL is not installed';

/** One cluster for a test file, with commits that wait for the disk. */
export async function usePostgres() {
  if (withoutPostgres) return undefined;
  const postgres = await startScratchPostgres({ durable: true });
  after(postgres.stop);
  return postgres;
}
