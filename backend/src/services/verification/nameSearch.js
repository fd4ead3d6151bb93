// Verified names are stored encrypted, so they are searched by a keyed hash of each word.
import { sql } from 'kysely';
import { foldText } from '#common/text.js';
import { inBatches } from '../../database/paging.js';
import { openSubmission } from '../cover/identities.js';

export const hashWordsOf = ({ vault }, name) =>
  foldText(name)
    .split(' ')
    .map((word) => vault.hash(`name word ${word}`));

/** The ids of those who have had a name approved that holds every typed word. */
export const usersNamed = (unit, typed) =>
  unit.db
    .selectFrom('verifications')
    .select('userId')
    .where(sql`name_hashes @> ${hashWordsOf(unit, typed)}::text[]`);

/** Makes the names that an earlier version approved searchable. */
export async function hashEarlierNames(parts) {
  const isUnhashed = sql`approved_at is not null and sealed_fields is not null and name_hashes is null`;
  const unhashed = parts.db.selectFrom('verifications').selectAll().where(isUnhashed);
  for await (const submissions of inBatches(unhashed)) {
    if (parts.stopping.aborted) return;
    for (const submission of submissions) {
      await parts.db
        .updateTable('verifications')
        .set({ nameHashes: hashWordsOf(parts, openSubmission(parts, submission).legalName) })
        .where('id', '=', submission.id)
        .where(isUnhashed)
        .execute();
    }
  }
}
