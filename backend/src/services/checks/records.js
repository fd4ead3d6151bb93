import { sql } from 'kysely';
import { pick } from '../../database/rows.js';

// An applicant waits for an identity's checks; nobody waits for a document's.
const PRIORITIES = { identity: 1, document: 2 };

/** Has an item checked, or checked again, once the transaction commits. */
export async function queueChecks(unit, { id, kind, ownerId }) {
  const fresh = {
    state: 'waiting',
    priority: PRIORITIES[kind],
    tries: 0,
    results: '[]',
    sealedReadings: null,
  };
  await unit.db
    .insertInto('itemChecks')
    .values({ id, kind, ownerId, ...fresh })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...fresh, seq: sql`default` }))
    .execute();
  unit.afterCommit(() => void unit.jobs.run('partner'));
}

/** A row's checks, each with what was `typed` and `read` where it has them. */
export function openChecks({ vault }, { results, sealedReadings }) {
  const readings = sealedReadings ? JSON.parse(vault.open(sealedReadings)) : [];
  return results.map((result, index) => ({ ...result, ...readings[index] }));
}

/** The columns that hold `checks`. */
export const sealChecks = ({ vault }, checks) => ({
  results: JSON.stringify(checks, ['name', 'result']),
  sealedReadings: vault.seal(JSON.stringify(checks, ['typed', 'read'])),
});

const rowsOf = (db, ownerId) =>
  db.selectFrom('itemChecks').selectAll('itemChecks').where('itemChecks.ownerId', '=', ownerId);

/** Checks again the person's papers in review that were not compared with this name. */
export async function recheckPapers(unit, ownerId, legalName) {
  const inReview = await rowsOf(unit.db, ownerId)
    .innerJoin('reviewItems', 'reviewItems.id', 'itemChecks.id')
    .where('itemChecks.kind', '=', 'document')
    .execute();
  for (const row of inReview) {
    const compared = openChecks(unit, row).find(({ name }) => name === 'name')?.typed;
    if (compared !== legalName) await queueChecks(unit, row);
  }
}

/** For a person's own copy of their data. Duplicates concern other accounts, so are left out. */
export const checksOf = async (unit, ownerId) =>
  (await rowsOf(unit.db, ownerId).orderBy('seq').execute()).map((row) => ({
    ...pick(row, ['id', 'kind']),
    checks: openChecks(unit, row),
  }));

/** The hashes in photo_patches go with the person's files. */
export async function eraseChecks({ db }, ownerId) {
  await db.deleteFrom('itemChecks').where('ownerId', '=', ownerId).execute();
  await db.deleteFrom('itemHashes').where('ownerId', '=', ownerId).execute();
}
