import { sql } from 'kysely';
import { presentDocumentEvent } from '../../presenters/documents.js';
import { prepared } from '../../database/prepared.js';
import { insertRow, updateRow } from '../../database/rows.js';

const selectWallet = prepared(
  (db, { ownerId }) => sql`
    select id, seq, owner_id, vehicle_id, type, issuer, number_masked, issue_date, expiry_date,
      starts_at, ends_at, status, file_keys, replaced_by_id, approved_at, archived_at, created_at
    from documents where owner_id = ${ownerId} order by seq`,
);

/** Oldest first. */
export const documentsOf = (unit, ownerId) => selectWallet(unit, { ownerId });

export const documentEventsOf = async ({ db }, documentId) =>
  (
    await db
      .selectFrom('documentEvents')
      .selectAll()
      .where('documentId', '=', documentId)
      .orderBy('seq')
      .execute()
  ).map(presentDocumentEvent);

export const writeDocumentEvent = ({ db, user, now }, event) =>
  insertRow(db, 'documentEvents', { ...event, actorId: user?.id, createdAt: now });

/** The only way that a document changes: together with its event. Lock its owner first. */
export async function changeStatus(unit, document, status, reason, changes) {
  await writeDocumentEvent(unit, {
    documentId: document.id,
    fromStatus: document.status,
    toStatus: status,
    reason,
  });
  if (status !== 'pending')
    await unit.db.deleteFrom('reviewItems').where('id', '=', document.id).execute();
  return updateRow(unit.db, 'documents', document.id, { status, ...changes });
}
