import { daysBetween, shiftDate } from './calendar.js';
import { bearsOn, coverOf, runFrom, soonestFirst } from './cover.js';
import {
  DOCUMENT_TYPES,
  daysLeft,
  endOf,
  EXPIRABLE_STATUSES,
  isPersonal,
  namedIdOf,
  namesCar,
  stateAt,
  statusAt,
  tiedVehicleId,
} from './documents.js';
import { EXPIRING_DAYS } from './limits.js';
import { foldText } from './text.js';

/**
 * One person's papers at one instant, for the questions in this file.
 * - holderId, zone, now, requiredTypes
 * - documents: their own
 * - vehicles: those that they own or may borrow. Each has `documents`, its owner's papers that
 *   name it or its fleet, and `barredBy` if a fleet with the same plate has suspended or removed
 *   the holder.
 */
export function openWallet(contents) {
  const byVehicle = new Map([[null, []]]);
  for (const document of contents.documents) {
    const vehicleId = tiedVehicleId(document);
    if (!byVehicle.has(vehicleId)) byVehicle.set(vehicleId, []);
    byVehicle.get(vehicleId).push(document);
  }
  return { ...contents, byVehicle };
}

/** Every paper that is about the holder, about no one vehicle, or about this one. */
function papersAround({ holderId, byVehicle }, vehicle) {
  if (!vehicle) return byVehicle.get(null);
  const lent = vehicle.ownerId === holderId ? [] : vehicle.documents;
  return byVehicle.get(null).concat(byVehicle.get(vehicle.id) ?? [], lent);
}

/** The papers of one type that bear on the holder in a vehicle, whatever their status. */
export const papersFor = (wallet, vehicle, type) =>
  papersAround(wallet, vehicle).filter(
    (document) => document.type === type && bearsOn(document, wallet.holderId, vehicle),
  );

export const findVehicle = (wallet, id) => wallet.vehicles.find((one) => one.id === id) ?? null;

const drivableVehicles = (wallet) => wallet.vehicles.filter(({ barredBy }) => !barredBy);

export const describeBar = ({ fleetName, status }) =>
  `${fleetName} has ${status === 'removed' ? 'removed' : 'suspended'} you`;

export const findDrivable = (wallet, id) =>
  drivableVehicles(wallet).find((one) => one.id === id) ?? null;

export const coverIn = (wallet, vehicle) =>
  coverOf({
    driverId: wallet.holderId,
    vehicle,
    documents: papersAround(wallet, vehicle),
    requiredTypes: wallet.requiredTypes,
    now: wallet.now,
  });

export const endsSoon = ({ now, zone }, document) =>
  Boolean(document.expiryDate) && daysLeft(document, now, zone) <= EXPIRING_DAYS;

const isBetter = (one, other) =>
  one.covered && other.covered
    ? endOf(one.limit) > endOf(other.limit)
    : one.missing.length < other.missing.length;

const anotherVehicleMayHelp = (wallet, { covered, missing, limit }) =>
  covered
    ? endsSoon(wallet, limit) && !isPersonal(limit)
    : missing.some((type) => !DOCUMENT_TYPES[type].personal);

/** Cover in the chosen vehicle, unless it falls short or ends soon and another does better. */
export function bestCover(wallet, chosenId) {
  const vehicles = drivableVehicles(wallet);
  let best = coverIn(wallet, findDrivable(wallet, chosenId) ?? vehicles[0] ?? null);
  for (const vehicle of vehicles) {
    if (!anotherVehicleMayHelp(wallet, best)) break;
    const cover = coverIn(wallet, vehicle);
    if (isBetter(cover, best)) best = cover;
  }
  return best;
}

const ON_THEIR_WAY = ['not_started', 'pending', 'needs_photos'];

/** Those of these papers that were rejected, revoked or expired, in the order that it happened. */
export function failedPapers(papers, now) {
  const failedAt = (paper) => +new Date(paper.refusedAt ?? paper.endsAt);
  return papers
    .filter((paper) => ['rejected', 'expired'].includes(statusAt(paper, now)))
    .sort((one, other) => failedAt(one) - failedAt(other));
}

/** Why a type does not hold in a vehicle: the state of the paper that comes nearest, if any. */
export function whyMissing(wallet, vehicle, type) {
  const { now } = wallet;
  const papers = papersFor(wallet, vehicle, type);
  const [document = failedPapers(papers, now).at(-1) ?? null] = ON_THEIR_WAY.flatMap((state) =>
    papers.filter((paper) => stateAt(paper, now) === state),
  );
  return { problem: document ? stateAt(document, now) : 'missing', document };
}

/** The vehicles in which one of the holder's documents is needed. Null stands for the holder. */
function usesOf(wallet, document) {
  const { fleetId, ownerId, type } = document;
  if (!namedIdOf(document))
    return wallet.vehicles.length && !DOCUMENT_TYPES[type].personal ? wallet.vehicles : [null];
  const named = wallet.vehicles.filter((vehicle) => namesCar(document, vehicle));
  // A fleet with no cars yet still needs its policy, for the first one that it adds.
  return fleetId && !named.length ? [{ fleetId, ownerId }] : named;
}

const issuerOf = ({ ownerId, issuer }) => `${ownerId} ${foldText(issuer ?? '')}`;

/** The papers that could take a document's place in one of its uses, the document among them. */
function seriesIn(wallet, document, vehicle) {
  // An operator's own any-car policy does nothing for the members who drive a fleet's vehicle.
  const isForMembers =
    namedIdOf(document) && vehicle.fleetId && vehicle.ownerId === document.ownerId;
  const counts = (paper) => bearsOn(paper, wallet.holderId, vehicle);
  return papersAround(wallet, vehicle).filter(
    (other) =>
      other.type === document.type &&
      (counts(other) || !counts(document)) &&
      (other.type !== 'other' || issuerOf(other) === issuerOf(document)) &&
      (!isForMembers || namedIdOf(other)),
  );
}

const gapBetween = ({ expiryDate }, { issueDate }) =>
  daysBetween(expiryDate, issueDate) > 1
    ? { from: shiftDate(expiryDate, { days: 1 }), to: shiftDate(issueDate, { days: -1 }) }
    : null;

/** The uses in which nothing approved follows a valid document, or now stands in for another. */
function usesLeftBare(wallet, document) {
  const instant = statusAt(document, wallet.now) === 'valid' ? endOf(document) : wallet.now;
  return usesOf(wallet, document).filter(
    (vehicle) => !runFrom(seriesIn(wallet, document, vehicle), instant).length,
  );
}

/** Whether it names a vehicle that is removed, or no longer the holder's to drive. */
export const isUnused = (wallet, document) => !usesOf(wallet, document).length;

/** False once a document is superseded or its vehicle is gone: nobody need hear of its end. */
export const isStillNeeded = (wallet, document) => usesLeftBare(wallet, document).length > 0;

/**
 * What comes after one of the holder's documents.
 * - superseded: approved papers follow it with no gap, wherever it is used
 * - losing: otherwise, the vehicles that will be left without it
 * - renewal: for those, the first later paper that is approved or waiting
 * - gap: the dates between the two, both included
 */
export function outlookOf(wallet, document) {
  const bare = usesLeftBare(wallet, document);
  const [renewal = null] = bare
    .flatMap((vehicle) => seriesIn(wallet, document, vehicle))
    .filter((other) => EXPIRABLE_STATUSES.includes(statusAt(other, wallet.now)))
    .filter((other) => endOf(other) > endOf(document))
    .sort((one, other) => one.startsAt - other.startsAt);
  return {
    superseded: !bare.length && !isUnused(wallet, document),
    losing: isPersonal(document) ? [] : bare.filter((vehicle) => vehicle?.id),
    renewal,
    gap: renewal && gapBetween(document, renewal),
  };
}

/** The holder's valid documents that will expire with nothing to follow, soonest first. */
export const endingDocuments = (wallet) =>
  wallet.documents
    .filter((document) => document.expiryDate && statusAt(document, wallet.now) === 'valid')
    .filter((document) => isStillNeeded(wallet, document))
    .sort(soonestFirst);

/** Whether a required type would stop holding right now, in any vehicle, without this document. */
export function endsCover(wallet, document) {
  const holds = (series) => runFrom(series, wallet.now).length > 0;
  const dependsOnIt = (vehicle) => {
    const series = seriesIn(wallet, document, vehicle).filter((other) =>
      bearsOn(other, wallet.holderId, vehicle),
    );
    return holds(series) && !holds(series.filter(({ id }) => id !== document.id));
  };
  return wallet.requiredTypes.includes(document.type) && usesOf(wallet, document).some(dependsOnIt);
}
