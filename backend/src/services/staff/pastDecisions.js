import { sql } from 'kysely';
import { readPage } from '../../database/paging.js';
import { pick } from '../../database/rows.js';

/** What the caller has decided or revoked, newest first. Each `id` opens the item's review. */
export async function listMyDecisions({ db, user }, page) {
  const query = db
    .selectFrom('auditEntries')
    .selectAll()
    .select([
      sql`(select display_name from users where id = subject_id)`.as('ownerName'),
      sql`(select type from documents where id = target_id)`.as('documentType'),
    ])
    .where('actorId', '=', user.id)
    .where('action', 'in', ['decision', 'revoke']);
  return (await readPage(query, page)).map((entry) => ({
    id: entry.targetId,
    entryId: entry.id,
    kind: entry.targetType === 'document' ? 'document' : 'identity',
    status: entry.after.status,
    owner: { id: entry.subjectId, displayName: entry.ownerName },
    ...pick(entry, ['documentType', 'action', 'reason', 'createdAt']),
  }));
}
