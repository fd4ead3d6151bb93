import { isVerified } from './accounts.js';
import { daysBetween } from './calendar.js';
import {
  ALWAYS_REQUIRED,
  DOCUMENT_TYPES,
  endOf,
  isAnyCarPolicy,
  isPersonal,
  namesCar,
} from './documents.js';

/** Whether a document, if approved and in date, counts for this driver in this vehicle. */
export function bearsOn(document, driverId, vehicle) {
  if (isPersonal(document) || isAnyCarPolicy(document)) return document.ownerId === driverId;
  return (
    Boolean(vehicle) &&
    namesCar(document, vehicle) &&
    (document.ownerId === driverId || document.ownerId === vehicle.ownerId)
  );
}

// Two documents can have their midnights in different zones. If their dates are consecutive, the
// later one starts as the earlier one ends.
const hasHandedOver = (earlier, document, instant) =>
  Boolean(earlier.approvedAt) &&
  !earlier.revokedAt &&
  endOf(earlier) <= instant &&
  daysBetween(earlier.expiryDate, document.issueDate) <= 1;

const countsAt = (document, series, instant) =>
  document.status === 'valid' &&
  endOf(document) > instant &&
  (document.startsAt <= instant || series.some((one) => hasHandedOver(one, document, instant)));

export const soonestFirst = (one, other) => Math.sign(endOf(one) - endOf(other)) || 0;

/** Those of a series of like documents that count one after another, unbroken, from `instant`. */
export function runFrom(series, instant) {
  const counting = series.filter((document) => countsAt(document, series, instant));
  const longest = counting.sort(soonestFirst).at(-1);
  return longest ? [longest, ...runFrom(series, endOf(longest))] : [];
}

/**
 * The policy: whether a driver is covered in a vehicle, or with `vehicle: null` by their own
 * documents alone.
 * - missing: the required types that do not hold
 * - documents: those that count now, one for each type that holds
 * - runs: for each type, that document and the renewals that follow it with no gap
 * - limit: the document whose end ends the cover, or null when there is no cover
 */
export function coverOf({ driverId, vehicle, documents, requiredTypes, now }) {
  const relevant = documents.filter((document) => bearsOn(document, driverId, vehicle));
  const runs = {};
  for (const type of requiredTypes) {
    const series = relevant.filter((document) => document.type === type);
    runs[type] = runFrom(series, now);
  }
  const held = Object.values(runs).filter((run) => run.length);
  const covered = held.length === requiredTypes.length;
  return {
    vehicle,
    covered,
    missing: requiredTypes.filter((type) => !runs[type].length),
    documents: held.map(([current]) => current),
    runs,
    limit: covered ? held.map((run) => run.at(-1)).sort(soonestFirst)[0] : null,
  };
}

/** What going online needs, in the order that it is asked for. */
export function onlineChecklist({ user, cover, hasVehicle, whyNoVehicle = 'Vehicle required' }) {
  const itemFor = (type) => ({
    item: type,
    met: !cover.missing.includes(type),
    message: `${DOCUMENT_TYPES[type].label} required`,
  });
  const extraTypes = Object.keys(cover.runs).filter((type) => !ALWAYS_REQUIRED.includes(type));
  return [
    { item: 'identity', met: isVerified(user), message: 'Identity verification required' },
    ...ALWAYS_REQUIRED.map(itemFor),
    { item: 'vehicle', met: hasVehicle, message: whyNoVehicle },
    ...extraTypes.map(itemFor),
  ];
}
