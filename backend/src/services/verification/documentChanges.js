import {
  canReplace,
  maskNumber,
  namedIdOf,
  periodOf,
  stateAt,
  statusAt,
  tiedVehicleId,
} from '#common/documents.js';
import { MAX_DOCUMENT_IMAGES } from '#common/limits.js';
import { countOf } from '#common/text.js';
import { invalidField, notYours, problem } from '../../errors.js';
import { getRow, insertRow } from '../../database/rows.js';
import { lockActiveCaller, lockUsers } from '../work/users.js';
import { writeAudit } from '../work/audit.js';
import { rememberNumber } from './duplicates.js';
import { queueChecks } from './checkQueue.js';
import { getOwnFleet } from '../cover/memberships.js';
import { refreshAfterChanges } from '../driving/coverChanges.js';
import { getUsableVehicle, retireVehicle } from '../driving/vehicles.js';
import { keepImage } from '../work/files.js';
import { changeStatus, queueForReview, writeDocumentEvent } from './documentEvents.js';
import { describeDocument } from './wallet.js';

async function getOwnDocument({ db, user }, id) {
  const document = await getRow(db, 'documents', id, 'document');
  if (document.ownerId !== user.id) throw notYours('document');
  return document;
}

async function finishChange(unit, owner, document) {
  const wallets = await refreshAfterChanges(unit, [owner], [document]);
  return describeDocument(unit, document, wallets.get(owner.id));
}

async function columnsFrom(unit, owner, { number, ...typed }) {
  const fields = { expiryDate: null, vehicleId: null, fleetId: null, readFromPhoto: [], ...typed };
  if (fields.vehicleId) await getUsableVehicle(unit, fields.vehicleId);
  if (fields.fleetId) await getOwnFleet(unit, fields.fleetId);
  return { ...fields, ...periodOf(fields, owner.timeZone), numberMasked: maskNumber(number) };
}

export async function addDocument(unit, details) {
  const owner = await lockActiveCaller(unit);
  const document = await insertRow(unit.db, 'documents', {
    ...(await columnsFrom(unit, owner, details)),
    ownerId: owner.id,
    status: 'pending',
    createdAt: unit.now,
  });
  await writeDocumentEvent(unit, {
    documentId: document.id,
    toStatus: 'pending',
    reason: 'added to the wallet',
  });
  await rememberNumber(unit, document, details.number);
  return finishChange(unit, owner, document);
}

/** Only until it has photos, so that nothing changes under a reviewer's eyes. */
export async function correctDocument(unit, { id, ...details }) {
  const owner = await lockActiveCaller(unit);
  const document = await getOwnDocument(unit, id);
  if (stateAt(document, unit.now) !== 'needs_photos') throw problem('details_locked');
  const columns = await columnsFrom(unit, owner, details);
  const corrected = await changeStatus(unit, document, 'pending', 'details corrected', columns);
  await rememberNumber(unit, corrected, details.number);
  if (namedIdOf(corrected) !== namedIdOf(document))
    await refreshAfterChanges(unit, [owner], [document]);
  return finishChange(unit, owner, corrected);
}

export async function addImages(unit, { id, files }) {
  const owner = await lockActiveCaller(unit);
  const document = await getOwnDocument(unit, id);
  if (statusAt(document, unit.now) !== 'pending' || document.approvedAt)
    throw problem('images_locked');
  if (document.fileKeys.length + files.length > MAX_DOCUMENT_IMAGES)
    throw problem('too_many_images');

  const fileKeys = [...document.fileKeys];
  for (const image of files) fileKeys.push(await keepImage(unit, image));
  if (!document.fileKeys.length) await queueForReview(unit, document);
  await queueChecks(unit, { id, kind: 'document', ownerId: owner.id });
  const reason = `${countOf(files.length, 'photo')} sent for review`;
  return finishChange(
    unit,
    owner,
    await changeStatus(unit, document, 'pending', reason, { fileKeys }),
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
  return finishChange(unit, owner, archived);
}

/** Retires a vehicle, and archives its papers that still wait, so that nobody reviews them. */
export async function removeVehicle(unit, { id }) {
  await retireVehicle(unit, { id });
  const waiting = unit.db
    .selectFrom('documents')
    .selectAll()
    .where((eb) => eb.and({ vehicleId: id, status: 'pending' }));
  // A former member of its fleet may hold one, and is not locked yet.
  const ownerIds = (await waiting.execute()).map(({ ownerId }) => ownerId);
  if (!ownerIds.length) return;
  await lockUsers(unit, ownerIds);
  for (const document of (await waiting.execute()).filter(tiedVehicleId))
    await changeStatus(unit, document, 'archived', 'its vehicle was removed', {
      archivedAt: unit.now,
    });
}
