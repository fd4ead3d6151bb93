import { api } from './api';
import { newId } from './ids';

export const archiveDocument = (id, replacedById) =>
  api.put(`/documents/${id}/archive`, replacedById ? { replacedById } : { confirm: true });

/**
 * The record for a draft's details. The draft remembers each attempt before it is sent, so however
 * often the reply or the photos are lost, and even across a restart, there is one document.
 */
export async function recordFor(details, draft) {
  const { attempt } = draft.read();
  const unchanged = JSON.stringify(attempt?.details) === JSON.stringify(details);
  const earlier = attempt?.documentId && (await api.get(`/documents/${attempt.documentId}`));

  if (earlier && earlier.status !== 'archived') {
    if (unchanged) return earlier;
    // A document's details cannot be edited, so a corrected one takes the place of the first.
    if (!earlier.fileKeys.length) await archiveDocument(earlier.id);
  }

  const idempotencyKey = unchanged && !earlier ? attempt.idempotencyKey : newId();
  await draft.update({ attempt: { details, idempotencyKey } });
  const document = await api.post('/documents', details, { idempotencyKey });
  await draft.update({ attempt: { details, idempotencyKey, documentId: document.id } });
  return document;
}
