import { dateIn, daysBetween, endOfDate, startOfDate } from './calendar.js';

export const DOCUMENT_LABELS = {
  licence: 'Licence',
  hire_licence: 'Private-hire licence',
  insurance: 'Insurance',
  vehicle_licence: 'Vehicle licence',
  vehicle_inspection: 'Vehicle inspection',
  vehicle_registration: 'Vehicle registration',
  background_check: 'Background check',
  other: 'Other document',
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_LABELS);
export const ALWAYS_REQUIRED = ['licence', 'insurance'];

/** About the person, so they count in any vehicle. */
export const PERSONAL_TYPES = ['licence', 'hire_licence', 'background_check'];
/** They must name a vehicle. */
export const VEHICLE_ONLY_TYPES = ['vehicle_licence', 'vehicle_inspection'];
/** They may have no expiry date. */
export const UNDATED_TYPES = ['vehicle_registration', 'background_check', 'other'];

/** The statuses that become `expired` when the last day ends. */
export const EXPIRABLE_STATUSES = ['pending', 'valid'];

export const isPersonal = ({ type, vehicleId }) =>
  PERSONAL_TYPES.includes(type) || (type === 'other' && !vehicleId);

export const isAnyCarPolicy = ({ type, vehicleId }) => type === 'insurance' && !vehicleId;

/** The id of the one vehicle that a document is about, or null. */
export const tiedVehicleId = (document) =>
  isPersonal(document) ? null : (document.vehicleId ?? null);

/** "Insurance for KX21 TRV", given the vehicle that the document names. */
export const nameOf = (document, vehicle) =>
  tiedVehicleId(document) && vehicle?.plate
    ? `${DOCUMENT_LABELS[document.type]} for ${vehicle.plate}`
    : DOCUMENT_LABELS[document.type];

export const maskNumber = (number) =>
  `••••${[...number.replace(/[^\p{L}\p{N}]/gu, '')].slice(-4).join('').toUpperCase()}`;

/** The instants between which a document's calendar dates count in a time zone. */
export const periodOf = ({ issueDate, expiryDate }, zone) => ({
  startsAt: startOfDate(issueDate, zone),
  endsAt: expiryDate ? endOfDate(expiryDate, zone) : null,
});

/** The period after its owner changes zone. Once approved, it can shrink but never grow. */
export function periodAfterMove(document, zone) {
  const moved = periodOf(document, zone);
  if (!document.approvedAt) return moved;
  const { startsAt, endsAt } = document;
  return { startsAt, endsAt: moved.endsAt < endsAt ? moved.endsAt : endsAt };
}

/** A document from a JSON reply, as the rules need it. */
export const withInstants = (document) => ({
  ...document,
  startsAt: new Date(document.startsAt),
  endsAt: document.endsAt && new Date(document.endsAt),
});

/** In milliseconds, so that a document with no expiry compares as the last to end. */
export const endOf = ({ endsAt }) => (endsAt ? new Date(endsAt).getTime() : Infinity);

/** The status at this instant, whether or not the expiry job has recorded it yet. */
export const statusAt = (document, now) =>
  EXPIRABLE_STATUSES.includes(document.status) && endOf(document) <= now
    ? 'expired'
    : document.status;

/** A reply that withholds the photos says only whether there are any. */
export const hasPhotos = (document) => document.hasPhotos ?? document.fileKeys.length > 0;

/** The status, with `needs_photos` and `not_started` told apart from it. */
export function stateAt(document, now) {
  const status = statusAt(document, now);
  if (status === 'pending' && !hasPhotos(document)) return 'needs_photos';
  return status === 'valid' && new Date(document.startsAt) > now ? 'not_started' : status;
}

/** 0 on the last day, negative afterwards, and null with no expiry date. */
export function daysLeft(document, now, zone) {
  if (!document.expiryDate) return null;
  const days = daysBetween(dateIn(now, zone), document.expiryDate);
  return endOf(document) <= now ? Math.min(days, -1) : Math.max(days, 0);
}

export const canReplace = (replacement, document, now) =>
  replacement.id !== document.id &&
  replacement.type === document.type &&
  EXPIRABLE_STATUSES.includes(statusAt(replacement, now));

/** For a document or an identity submission. One that is back in review is decided instead. */
export const canRevoke = ({ approvedAt, revokedAt, status }) =>
  Boolean(approvedAt) && !revokedAt && status !== 'pending';
