import { canReplace, maskNumber, periodOf, statusAt } from '#common/documents.js';
import { MAX_DOCUMENT_IMAGES } from '#common/limits.js';
import { countOf } from '#common/text.js';
import { invalidField, notYours, problem } from '../../errors.js';
import { getRow, insertRow } from '../../database/rows.js';
import { lockActiveCaller } from '../accounts/users.js';
import { writeAudit } from '../audit.js';
import { refreshStanding } from '../drivers/standing.js';
import { getOwnVehicle } from '../drivers/vehicles.js';
import { keepImage } from '../files.js';
import { changeStatus, writeDocumentEvent } from './records.js';
import { describeDocument } from './wallet.js';

async function getOwnDocument({ db, user }, id) {
  const document = await getRow(db, 'documents', id, 'document');
  if (document.ownerId !== user.id) throw notYours('document');
  return document;
}

export async function addDocument(unit, { number, ...fields }) {
  const owner = await lockActiveCaller(unit);
  if (fields.vehicleId) await getOwnVehicle(unit, fields.vehicleId);
  const document = await insertRow(unit.db, 'documents', {
    ...fields,
    ...periodOf(fields, owner.timeZone),
    numberMasked: maskNumber(number),
    ownerId: owner.id,
    status: 'pending',
    createdAt: unit.now,
  });
  await writeDocumentEvent(unit, {
    documentId: document.id,
    toStatus: 'pending',
    reason: 'added to the wallet',
  });
  await refreshStanding(unit, owner);
  return describeDocument(unit, document, owner);
}

export async function addImages(unit, { id, files }) {
  const owner = await lockActiveCaller(unit);
  const document = await getOwnDocument(unit, id);
  if (statusAt(document, unit.now) !== 'pending') throw problem('images_locked');
  if (document.fileKeys.length + files.length > MAX_DOCUMENT_IMAGES)
    throw problem('too_many_images');

  const fileKeys = [...document.fileKeys];
  for (const image of files) fileKeys.push(await keepImage(unit, image));
  if (!document.fileKeys.length) {
    await insertRow(unit.db, 'reviewItems', {
      id,
      kind: 'document',
      ownerId: owner.id,
      ready: true,
      createdAt: unit.now,
    });
  }
  const reason = `${countOf(files.length, 'photo')} sent for review`;
  return describeDocument(
    unit,
    await changeStatus(unit, document, 'pending', reason, { fileKeys }),
    owner,
  );
}

export async function archiveDocument(unit, { id, replacedById, confirm }) {
  const owner = await lockActiveCaller(unit);
  const document = await getOwnDocument(unit, id);
  if (document.status === 'archived') throw problem('already_archived');
  if (!replacedById && !confirm) throw problem('confirmation_required');
  if (replacedById && !canReplace(await getOwnDocument(unit, replacedById), document, unit.now)) {
    throw invalidField(
      'replacedById',
      'The replacement must be another current document of the same type.',
    );
  }

  const reason = replacedById ? 'replaced by a newer document' : 'archived by its owner';
  const archived = await changeStatus(unit, document, 'archived', reason, {
    replacedById,
    archivedAt: unit.now,
  });
  await writeAudit(unit, {
    action: 'archive',
    targetType: 'document',
    targetId: id,
    subjectId: owner.id,
    reason,
    before: { status: document.status },
    after: { status: 'archived', replacedById },
  });
  await refreshStanding(unit, owner);
  return describeDocument(unit, archived, owner);
}
