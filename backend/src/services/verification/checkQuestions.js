// What the verification partner is asked about each kind of item.
import { dateIn } from '#common/calendar.js';
import { DOCUMENT_TYPES, tiedVehicleId } from '#common/documents.js';
import { findRow, pick } from '../../database/rows.js';
import { approvedIdentityOf, latestSubmission, openSubmission } from '../cover/identities.js';

/** The priority of an identity whose owner is waiting. */
export const URGENT = 1;

/** The verified name or, until there is one, the name last submitted. */
export async function claimedNameOf(unit, user) {
  if (user.identityId) return (await approvedIdentityOf(unit, user)).legalName;
  const submission = await latestSubmission(unit, user.id);
  return submission ? openSubmission(unit, submission).legalName : null;
}

/** The name that a document should bear. A fleet's papers may be in a company's name. */
export async function holderNameOn(unit, document, owner) {
  const vehicleId = tiedVehicleId(document);
  const vehicle = vehicleId && (await findRow(unit.db, 'vehicles', vehicleId));
  const isFleetPaper = document.fleetId || (vehicle?.fleetId && vehicle.ownerId === owner.id);
  return isFleetPaper ? null : claimedNameOf(unit, owner);
}

async function aboutIdentity(parts, id) {
  const submission = openSubmission(parts, await findRow(parts.db, 'verifications', id));
  return {
    typed: pick(submission, ['legalName', 'dateOfBirth', 'countryCode']),
    fileKeys: [submission.idImageKey, submission.selfieKey],
    nameImages: ([idImage, selfie]) => ({ idImage, selfie }),
  };
}

async function aboutDocument(parts, id) {
  const document = await findRow(parts.db, 'documents', id);
  const owner = await findRow(parts.db, 'users', document.ownerId);
  const vehicleId = tiedVehicleId(document);
  const vehicle = vehicleId && (await findRow(parts.db, 'vehicles', vehicleId));
  return {
    typed: {
      ...pick(document, ['type', 'issueDate', 'expiryDate', 'numberMasked']),
      holderName: await holderNameOn(parts, document, owner),
      mustBearName: Boolean(DOCUMENT_TYPES[document.type].personal),
      plate: vehicle?.plate,
      countryCode: owner.countryCode,
    },
    fileKeys: document.fileKeys,
    nameImages: (images) => ({ images }),
  };
}

/** The `question` for the partner, and the item's `photos` by their keys. */
export async function prepareQuestion(parts, { id, kind, priority }) {
  const about = kind === 'identity' ? aboutIdentity : aboutDocument;
  const { typed, fileKeys, nameImages } = await about(parts, id);
  const photos = new Map();
  for (const key of fileKeys) photos.set(key, await parts.fileStore.read(key));
  const today = dateIn(parts.clock.now(), 'UTC');
  const images = nameImages([...photos.values()]);
  return { photos, question: { kind, today, isUrgent: priority === URGENT, ...typed, ...images } };
}
