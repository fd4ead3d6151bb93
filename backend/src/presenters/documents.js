import { daysLeft, hasPhotos, statusAt } from '#common/documents.js';
import { pick } from '../database/rows.js';

const DATES = ['issueDate', 'expiryDate', 'startsAt', 'endsAt'];
const DECIDED = ['approvedAt', 'revokedAt', 'refusedAt'];

/** All that a fleet and its members see of each other's papers: no images, issuer or number. */
export const presentDocumentDates = (document, now, zone) => ({
  ...pick(document, ['id', 'type', 'ownerId', 'vehicleId', 'fleetId', ...DATES, ...DECIDED]),
  status: statusAt(document, now),
  daysLeft: daysLeft(document, now, zone),
  hasPhotos: hasPhotos(document),
});

export const presentDocument = (document, now, zone) => ({
  ...presentDocumentDates(document, now, zone),
  ...pick(document, ['issuer', 'numberMasked', 'fileKeys', 'replacedById', 'createdAt']),
  ...pick(document, ['readFromPhoto', 'refusalReason']),
});

export const presentDocumentEvent = (event) =>
  pick(event, [
    'id',
    'documentId',
    'fromStatus',
    'toStatus',
    'revoked',
    'reason',
    'actorId',
    'createdAt',
  ]);

export const presentVerificationEvent = (event) =>
  pick(event, ['id', 'userId', 'kind', 'status', 'reason', 'actorId', 'partnerRef', 'createdAt']);

const idAndType = ({ id, type }) => ({ id, type });

export const presentCover = ({ vehicle, covered, missing, documents, limit }, now, zone) => ({
  vehicleId: vehicle?.id ?? null,
  covered,
  missing,
  documents: documents.map(idAndType),
  coveredUntil: limit?.expiryDate ?? null,
  endsAt: limit?.endsAt ?? null,
  daysLeft: limit && daysLeft(limit, now, zone),
  limitedBy: limit && idAndType(limit),
});
