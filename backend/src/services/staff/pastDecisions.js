import { sql } from 'kysely';
import { readPage } from '../../database/paging.js';
import { pick } from '../../database/rows.js';
import { addVerifiedNames } from '../cover/identities.js';

/** What the caller has decided or revoked, newest first. Each `id` opens the item's review. */
export async function listMyDecisions(unit, page) {
  const { db, user } = unit;
  const query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select([
      sql`(select display_name from users where id = subject_id)`.as('ownerName'),
      sql`(select type from documents where id = target_id)`.as('documentType'),
    ])
    .where('actorId', '=', user.id)
    .where('action', 'in', ['decision', 'revoke']);
  const decisions = (await readPage(query, page)).map((entry) => ({
    id: entry.targetId,
    entryId: entry.id,
    kind: entry.targetType === 'document' ? 'document' : 'identity',
    status: entry.after.status,
    owner: { id: entry.subjectId, displayName: entry.ownerName },
    ...pick(entry, ['documentType', 'action', 'reason', 'createdAt']),
  }));
  const owners = decisions.data.map(({ owner }) => owner);
  await addVerifiedNames(unit, owners);
  return decisions;
}
