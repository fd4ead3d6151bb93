import { maskNumber } from '@ride/common/documents.js';
import { api, ApiError } from './api';
import { newId } from './ids';

// Adding a document takes two requests, and either reply can be lost. So the draft notes each one
// before it is sent, and the next try, even after a restart, starts from what the server holds:
// - record: `{details, idempotencyKey, id?}`
// - upload: `{uris, idempotencyKey}`, with every photo that was sent to the record, in order
// - sentAsIs: the form has not been changed since its photos set off
// - replaces: the id of an earlier version that its owner has chosen to archive

const isSame = (one, other) => JSON.stringify(one) === JSON.stringify(other);

const readDocument = (id) => api.get(`/documents/${id}`);

export const archiveDocument = (id, replacedById) =>
  api.put(`/documents/${id}/archive`, replacedById ? { replacedById } : { confirm: true });

async function createRecord(draft, { details, idempotencyKey }) {
  await draft.update({ record: { details, idempotencyKey }, upload: null });
  const { id } = await api.post('/documents', details, { idempotencyKey });
  await draft.update({ record: { details, id } });
  return id;
}

/** The document that an earlier try made, if it made one. */
async function findEarlier(draft) {
  const { record } = draft.read();
  if (!record) return null;
  try {
    const earlier = await readDocument(record.id ?? (await createRecord(draft, record)));
    return earlier.status === 'archived' ? null : earlier;
  } catch (error) {
    if ([400, 403, 404].includes(error.status)) return null;
    throw error;
  }
}

// An upload arrives whole or not at all, and its photos go last. So a document with two files
// holds the first two photos that were sent.
const heldPhotos = ({ fileKeys }, draft) =>
  fileKeys.map((_key, index) => draft.read().upload?.uris[index]);

/** Uploads those of `photos` that the document does not hold yet. */
export async function sendPhotos(document, photos, draft, upload) {
  const held = heldPhotos(document, draft);
  const files = photos.filter(({ uri }) => !held.includes(uri));
  if (!files.length) return document;

  const uris = [...held, ...files.map(({ uri }) => uri)];
  if (!isSame(uris, draft.read().upload?.uris)) {
    await draft.update({ upload: { uris, idempotencyKey: newId() } });
  }
  await draft.update({ sentAsIs: true });
  const { idempotencyKey } = draft.read().upload;
  try {
    return await upload(`/documents/${document.id}/files`, { files }, { idempotencyKey });
  } catch (error) {
    // A small read can get through where the reply to a slow upload did not.
    const latest = error.unsure && (await readDocument(document.id).catch(() => null));
    if (latest && latest.fileKeys.length === uris.length) return latest;
    throw error;
  }
}

/** A record with these details, ready for these photos. */
async function recordFor(details, photos, draft) {
  const earlier = await findEarlier(draft);
  if (!earlier) {
    return { id: await createRecord(draft, { details, idempotencyKey: newId() }), fileKeys: [] };
  }

  const held = heldPhotos(earlier, draft);
  const isOpen = earlier.status === 'pending';
  const keepsHeld = held.every((uri) => photos.some((photo) => photo.uri === uri));
  const fits = keepsHeld && (isOpen || photos.length === held.length);
  if (fits && isSame(details, draft.read().record.details)) return earlier;

  if (isOpen && !held.length) {
    // Until this is answered, the server may hold either version of the details.
    await draft.update({ record: { id: earlier.id } });
    await api.put(`/documents/${earlier.id}`, details, { idempotencyKey: newId() });
    await draft.update({ record: { details, id: earlier.id } });
    return earlier;
  }

  // A reviewer may be reading the earlier version, so it cannot change under them.
  const message = 'An earlier version arrived, so these changes are not sent yet.';
  throw new ApiError({ code: 'earlier_version_arrived', message, earlier });
}

async function archiveReplaced(id, replacement) {
  const { status, type } = await readDocument(id);
  if (status !== 'archived') await archiveDocument(id, type === replacement.type && replacement.id);
}

/** Resolves once the server holds exactly these details and photos, as one document. */
export async function sendDocument({ photos, ...details }, draft, upload) {
  const document = await sendPhotos(await recordFor(details, photos, draft), photos, draft, upload);
  const { replaces } = draft.read();
  if (replaces) await archiveReplaced(replaces, document);
  return document;
}

/** After `earlier_version_arrived`: the next try adds a document, and archives `replaces` if given. */
export const sendAsNew = (draft, replaces) => draft.update({ record: null, replaces });

/** Whether a document is the one that this draft made, even if the reply with its id was lost. */
export function isMadeFrom(document, draft) {
  const { id, details } = draft.read().record ?? {};
  if (id || !details) return id === document.id;
  return (
    !document.hasPhotos &&
    document.numberMasked === maskNumber(details.number) &&
    ['type', 'issuer', 'issueDate'].every((field) => document[field] === details[field])
  );
}

/** Whether a draft has nothing left to send to its document, though no reply ever said so. */
export function hasArrived(document, draft) {
  const { sentAsIs, upload, replaces } = draft.read();
  return Boolean(sentAsIs && !replaces && document.fileKeys.length === upload?.uris.length);
}
