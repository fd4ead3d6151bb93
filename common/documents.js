import { dateIn, daysBetween, endOfDate, startOfDate } from './calendar.js';

/**
 * Every type of document. `issuer` and `hint` guide the form. A `personal` type counts in any
 * vehicle, a `forOneVehicle` type must name one, and a `mayNotExpire` type needs no expiry date.
 */
export const DOCUMENT_TYPES = {
  licence: {
    label: 'Licence',
    icon: 'card-account-details-outline',
    issuer: 'The licensing authority',
    personal: true,
  },
  hire_licence: {
    label: 'Private-hire licence',
    icon: 'badge-account-outline',
    hint: 'Your private-hire or taxi badge',
    issuer: 'The council or authority',
    personal: true,
  },
  insurance: { label: 'Insurance', icon: 'shield-car', issuer: 'The insurance company' },
  vehicle_licence: {
    label: 'Vehicle licence',
    icon: 'taxi',
    hint: 'The car’s private-hire or taxi licence',
    issuer: 'The council or authority',
    forOneVehicle: true,
  },
  vehicle_inspection: {
    label: 'Vehicle inspection',
    icon: 'car-wrench',
    hint: 'An MOT or roadworthiness test',
    issuer: 'The test centre',
    forOneVehicle: true,
  },
  vehicle_registration: {
    label: 'Vehicle registration',
    icon: 'car-info',
    issuer: 'The registration authority',
    mayNotExpire: true,
  },
  background_check: {
    label: 'Background check',
    icon: 'account-check-outline',
    issuer: 'Who ran the check',
    personal: true,
    mayNotExpire: true,
  },
  other: { label: 'Other document', icon: 'file-document-outline', mayNotExpire: true },
};

export const ALWAYS_REQUIRED = ['licence', 'insurance'];

/** The statuses that become `expired` when the last day ends. */
export const EXPIRABLE_STATUSES = ['pending', 'valid'];

export const isPersonal = ({ type, vehicleId }) =>
  DOCUMENT_TYPES[type].personal || (type === 'other' && !vehicleId);

export const isAnyCarPolicy = ({ type, vehicleId, fleetId }) =>
  type === 'insurance' && !vehicleId && !fleetId;

/** The id of the one vehicle that a document is about, or null. */
export const tiedVehicleId = (document) =>
  isPersonal(document) ? null : (document.vehicleId ?? null);

/** The id of the vehicle or fleet that a document is about, or null. */
export const namedIdOf = (document) => document.fleetId ?? tiedVehicleId(document);

/** Whether a document names this vehicle, or the whole fleet that the vehicle is in. */
export const namesCar = (document, vehicle) =>
  document.fleetId ? document.fleetId === vehicle.fleetId : tiedVehicleId(document) === vehicle.id;

/** "Insurance for KX21 TRV", given the vehicle that the document names. */
export function nameOf(document, vehicle) {
  const { label } = DOCUMENT_TYPES[document.type];
  if (document.fleetId) return `${label} for the fleet`;
  return tiedVehicleId(document) && vehicle?.plate ? `${label} for ${vehicle.plate}` : label;
}

/** A policy is often printed before it starts, and ends partway through a day. */
export const dateLabelsOf = (type) =>
  type === 'insurance'
    ? { issueDate: 'First day of cover', expiryDate: 'Last whole day of cover' }
    : { issueDate: 'Issue date', expiryDate: 'Expiry date' };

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

/** The status, with `needs_photos`, `not_started` and `revoked` told apart from it. */
export function stateAt(document, now) {
  if (document.revokedAt) return 'revoked';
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
