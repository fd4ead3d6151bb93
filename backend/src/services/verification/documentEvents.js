import { presentDocumentEvent } from '../../presenters/documents.js';
import { insertRow, updateRow } from '../../database/rows.js';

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

export const queueForReview = ({ db, now }, { id, ownerId }) =>
  insertRow(db, 'reviewItems', { id, kind: 'document', ownerId, ready: true, createdAt: now });

/** Changes a document together with its event. Lock its owner first. */
export async function changeStatus(unit, document, status, reason, changes) {
  await writeDocumentEvent(unit, {
    documentId: document.id,
    fromStatus: document.status,
    toStatus: status,
    reason,
    revoked: Boolean(changes?.revokedAt),
  });
  if (status !== 'pending')
    await unit.db.deleteFrom('reviewItems').where('id', '=', document.id).execute();
  const isRefusal = status === 'rejected' || changes?.revokedAt;
  const refusal = isRefusal && { refusedAt: unit.now, refusalReason: reason };
  return updateRow(unit.db, 'documents', document.id, { status, ...refusal, ...changes });
}
