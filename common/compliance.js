import { isVerified } from './accounts.js';
import { dateIn, shiftDate, spellDate, startOfDate } from './calendar.js';
import { runFrom, soonestFirst } from './cover.js';
import { DOCUMENT_TYPES, endOf, stateAt } from './documents.js';
import { EXPIRING_DAYS } from './limits.js';
import {
  bestCover,
  coverIn,
  endingDocuments,
  endsSoon,
  failedPapers,
  isStillNeeded,
  openWallet,
  papersFor,
  whyMissing,
} from './wallet.js';

export const COMPLIANCE_STATES = ['compliant', 'expiring', 'non_compliant', 'suspended'];

/** The wallet as one fleet may see it: without any other fleet's vehicles and papers. */
export function walletInFleet(wallet, fleetId) {
  const isShown = (one) => !one.fleetId || one.fleetId === fleetId;
  return openWallet({
    ...wallet,
    documents: wallet.documents.filter(isShown),
    vehicles: wallet.vehicles.filter(isShown),
  });
}

/** Marks a paper that the fleet holds, or that one of its vehicles lacks. */
function whose({ holderId }, type, vehicle, document) {
  const isFleets = document
    ? document.ownerId !== holderId
    : vehicle?.fleetId && !DOCUMENT_TYPES[type].personal;
  return isFleets && { ofFleet: true };
}

function paperFaultOf(wallet, { missing: [type], vehicle }) {
  if (type) {
    const { problem, document } = whyMissing(wallet, vehicle, type);
    return { problem, type, ...whose(wallet, type, vehicle, document) };
  }
  const failed = failedPapers(wallet.documents, wallet.now).findLast((document) =>
    isStillNeeded(wallet, document),
  );
  return failed ? { problem: stateAt(failed, wallet.now), type: failed.type } : null;
}

// Only an approval gives a public name, and a revocation leaves it in place.
function identityFaultOf(driver) {
  if (isVerified(driver)) return null;
  return { problem: driver.publicName ? 'identity_revoked' : 'identity_unverified' };
}

/**
 * The state of a fleet member who is not suspended, its cause as
 * `{problem, type?, expiryDate?, ofFleet?}`, and the next paper of theirs to expire.
 */
export function complianceOf(driver, wallet, chosenVehicleId) {
  const cover = bestCover(wallet, chosenVehicleId);
  const [next] = [...endingDocuments(wallet), cover.limit].filter(Boolean).sort(soonestFirst);
  const nextExpiry = next
    ? { type: next.type, expiryDate: next.expiryDate, ...whose(wallet, next.type, null, next) }
    : null;

  const identity = identityFaultOf(driver);
  const isGravest = identity?.problem === 'identity_revoked';
  const fault = isGravest ? identity : (paperFaultOf(wallet, cover) ?? identity);
  if (fault) return { state: 'non_compliant', cause: fault, nextExpiry };
  if (next && endsSoon(wallet, next))
    return { state: 'expiring', cause: { problem: 'expiring', ...nextExpiry }, nextExpiry };
  return { state: 'compliant', cause: null, nextExpiry };
}

/** The required types that a fleet's vehicle does not give its drivers, as `{problem, type}`. */
export function faultsOfVehicle(wallet, vehicle) {
  const requiredTypes = wallet.requiredTypes.filter((type) => !DOCUMENT_TYPES[type].personal);
  const newcomer = openWallet({ ...wallet, holderId: null, documents: [], requiredTypes });
  const faultOf = (type) => ({ problem: whyMissing(newcomer, vehicle, type).problem, type });
  return coverIn(newcomer, vehicle).missing.map(faultOf);
}

function hasCounted(document, since, now) {
  const { approvedAt, archivedAt, revokedAt, startsAt } = document;
  const stopped = Math.min(endOf(document), archivedAt ?? now, revokedAt ?? now);
  return Boolean(approvedAt) && startsAt <= stopped && since <= stopped;
}

/**
 * The required types that once held and now hold in none of the holder's vehicles. A fleet's
 * paper held for them only from the wallet's `joinedAt`, a map by fleet, so joining costs nothing.
 */
export function lapsedTypes(wallet) {
  const { holderId, joinedAt, now } = wallet;
  const vehicles = [null, ...wallet.vehicles];
  const holds = (type, vehicle) => runFrom(papersFor(wallet, vehicle, type), now).length > 0;
  const hasHeld = (type, vehicle) =>
    papersFor(wallet, vehicle, type).some((document) =>
      hasCounted(document, document.ownerId === holderId ? 0 : joinedAt.get(vehicle.fleetId), now),
    );
  return wallet.requiredTypes.filter(
    (type) =>
      !vehicles.some((vehicle) => holds(type, vehicle)) &&
      vehicles.some((vehicle) => hasHeld(type, vehicle)),
  );
}

/** The next instant at which time alone can change cover or compliance, or null. */
export function nextTurningPoint({ documents, vehicles, now, zone }) {
  const horizon = shiftDate(dateIn(now, zone), { days: EXPIRING_DAYS });
  const time = now.getTime();
  const laterExpiries = new Set();
  let next = Infinity;
  for (const document of documents.concat(...vehicles.map((vehicle) => vehicle.documents))) {
    const { status, startsAt, expiryDate } = document;
    if (status === 'archived') continue;
    const edge = startsAt.getTime() > time ? startsAt.getTime() : endOf(document);
    if (edge > time) next = Math.min(next, edge);
    if (expiryDate && expiryDate > horizon) laterExpiries.add(expiryDate);
  }
  const [firstPastHorizon] = [...laterExpiries].sort();
  if (firstPastHorizon)
    next = Math.min(next, startOfDate(shiftDate(firstPastHorizon, { days: -EXPIRING_DAYS }), zone));
  return next === Infinity ? null : new Date(next);
}

const PERSONAL_PROBLEMS = {
  identity_unverified: 'Identity not verified',
  identity_revoked: 'Identity approval revoked',
  suspended_by_fleet: 'Suspended from this fleet',
  suspended_by_admin: 'Account suspended by an admin',
};

const DOCUMENT_PROBLEMS = {
  missing: 'missing',
  needs_photos: 'needs photos',
  pending: 'waiting for review',
  not_started: 'not started yet',
  rejected: 'rejected',
  revoked: 'revoked',
  expired: 'expired',
};

/** "Insurance", or "The fleet’s insurance". */
export function namePaper({ type, ofFleet }) {
  const { label } = DOCUMENT_TYPES[type];
  return ofFleet ? `The fleet’s ${label.toLowerCase()}` : label;
}

/** Why a member has their compliance state, in a few words. */
export function describeCause(cause) {
  if (!cause) return 'Documents are current';
  const { problem, type, expiryDate } = cause;
  if (!type) return PERSONAL_PROBLEMS[problem];
  const fault = expiryDate ? `expires ${spellDate(expiryDate)}` : DOCUMENT_PROBLEMS[problem];
  return `${namePaper(cause)} ${fault}`;
}
