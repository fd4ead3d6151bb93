import { sql } from 'kysely';
import { countRows, findRow, isAnyOf, pick } from '../../database/rows.js';
import { holderNameOn, URGENT } from './checkQuestions.js';

const rowsOf = (db, ownerId) =>
  db.selectFrom('itemChecks').where('itemChecks.ownerId', '=', ownerId);

/** Identities come first, since their owners wait. Documents are then taken in turn by owner. */
const priorityOf = async (db, kind, ownerId) =>
  kind === 'identity'
    ? URGENT
    : URGENT + 1 + (await countRows(rowsOf(db, ownerId).where('state', '=', 'waiting')));

/** Has an item checked, or checked again, once the transaction commits. */
export async function queueChecks(unit, { id, kind, ownerId }) {
  const fresh = {
    state: 'waiting',
    priority: await priorityOf(unit.db, kind, ownerId),
    tries: 0,
    results: '[]',
    sealedReadings: null,
  };
  await unit.db
    .insertInto('itemChecks')
    .values({ id, kind, ownerId, ...fresh })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...fresh, seq: sql`default` }))
    .execute();
  unit.afterCommit(() => void unit.jobs.run(kind === 'identity' ? 'partner' : 'paperChecks'));
}

/** A row's checks, each with what was `typed` and `read` where it has them. */
export function openChecks({ vault }, { results, sealedReadings }) {
  const readings = sealedReadings ? JSON.parse(vault.open(sealedReadings)) : [];
  return results.map((result, index) => ({ ...result, ...readings[index] }));
}

/** Whether these checks found that a policy does not cover carrying passengers. */
export const excludesPassengers = (checks = []) =>
  checks.some(({ name, result }) => name === 'hire_use' && result === 'differs');

/** The id of the first item that is not among these, of the `urgent` ones or of the rest. */
export async function nextToCheck({ db }, urgent, passedIds) {
  const next = await db
    .selectFrom('itemChecks')
    .select('id')
    .where('priority', urgent ? '=' : '>', URGENT)
    .where((eb) => eb.not(isAnyOf('id', passedIds)))
    .orderBy('priority')
    .orderBy('seq')
    .limit(1)
    .executeTakeFirst();
  return next?.id;
}

/** Counts a try, and gives the item's row if it is still queued. */
export const beginTry = ({ db }, id) =>
  db
    .updateTable('itemChecks')
    .set({ tries: sql`tries + 1` })
    .where('id', '=', id)
    .where('priority', 'is not', null)
    .returningAll()
    .executeTakeFirst();

function outcomeOf({ vault }, answer) {
  if (!answer) return { state: 'failed' };
  return {
    state: 'done',
    results: JSON.stringify(answer.checks, ['name', 'result']),
    sealedReadings: vault.seal(
      JSON.stringify(answer.checks, ['typed', 'read', 'printed', 'date', 'time']),
    ),
  };
}

/** Stores the partner's answer, if any. False if the item was queued again or erased meanwhile. */
export async function finishChecks(unit, { id, seq, state }, answer) {
  const finished = await unit.db
    .updateTable('itemChecks')
    .set({ priority: null, ...(state === 'waiting' && outcomeOf(unit, answer)) })
    .where('id', '=', id)
    .where('seq', '=', seq)
    .returning('id')
    .executeTakeFirst();
  return Boolean(finished);
}

/** Checks again the person's papers in review that were not compared with their present name. */
export async function recheckPapers(unit, ownerId) {
  const owner = await findRow(unit.db, 'users', ownerId);
  const inReview = await rowsOf(unit.db, ownerId)
    .selectAll('itemChecks')
    .innerJoin('reviewItems', 'reviewItems.id', 'itemChecks.id')
    .where('itemChecks.kind', '=', 'document')
    .execute();
  for (const row of inReview) {
    const compared = openChecks(unit, row).find(({ name }) => name === 'name')?.typed;
    const name = await holderNameOn(unit, await findRow(unit.db, 'documents', row.id), owner);
    if (name && name !== compared) await queueChecks(unit, row);
  }
}

/** For a person's own copy of their data. Duplicates concern other accounts, so are left out. */
export const checksOf = async (unit, ownerId) =>
  (await rowsOf(unit.db, ownerId).selectAll().orderBy('seq').execute()).map((row) => ({
    ...pick(row, ['id', 'kind']),
    checks: openChecks(unit, row),
  }));

/** The hashes in photo_patches go with the person's files. */
export async function eraseChecks({ db }, ownerId) {
  await db.deleteFrom('itemChecks').where('ownerId', '=', ownerId).execute();
  await db.deleteFrom('itemHashes').where('ownerId', '=', ownerId).execute();
}
