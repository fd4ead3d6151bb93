import { daysLeft, statusAt } from '#common/documents.js';
import { pick } from '../database/rows.js';

/** All that a fleet operator sees: no images, issuer or number. */
export const presentDocumentDates = (document, now, zone) => ({
  ...pick(document, ['id', 'type', 'issueDate', 'expiryDate']),
  status: statusAt(document, now),
  daysLeft: daysLeft(document, now, zone),
});

export const presentDocument = (document, now, zone) => ({
  ...presentDocumentDates(document, now, zone),
  ...pick(document, [
    'ownerId',
    'vehicleId',
    'issuer',
    'numberMasked',
    'fileKeys',
    'replacedById',
    'startsAt',
    'endsAt',
    'createdAt',
  ]),
});

export const presentDocumentEvent = (event) =>
  pick(event, ['id', 'documentId', 'fromStatus', 'toStatus', 'reason', 'actorId', 'createdAt']);

export const presentVerificationEvent = (event) =>
  pick(event, ['id', 'userId', 'kind', 'status', 'reason', 'actorId', 'partnerRef', 'createdAt']);

export const presentCover = ({ covered, missing, limit }, now, zone) => ({
  covered,
  missing,
  coveredUntil: limit?.expiryDate ?? null,
  endsAt: limit?.endsAt ?? null,
  daysLeft: limit && daysLeft(limit, now, zone),
  limitedBy: limit && pick(limit, ['id', 'type']),
});
