import { presentDocumentEvent } from '../../presenters/documents.js';
import { insertRow, updateRow } from '../../utils/rows.js';

/** Oldest first. */
export const documentsOf = ({ db }, ownerId) =>
  db.selectFrom('documents').selectAll().where('ownerId', '=', ownerId).orderBy('seq').execute();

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
