import { spellDate } from '@ride/common/calendar.js';
import { soonestFirst } from '@ride/common/cover.js';
import { DOCUMENT_TYPES, daysLeft, isAnyCarPolicy, namesCar } from '@ride/common/documents.js';
import {
  coverIn,
  endsSoon,
  isStillNeeded,
  isUnused,
  openWallet,
  outlookOf,
  whyMissing,
} from '@ride/common/wallet.js';
import { documentAt, typeInWords } from './documents';

/** Builds a wallet from the server's replies. States follow from dates, so a cached one stays true. */
export function walletAt({ documents, vehicles, ...holder }) {
  const { now, zone } = holder;
  const dated = (one) => ({ ...documentAt(one, now), daysLeft: daysLeft(one, now, zone) });
  const wallet = openWallet({
    ...holder,
    documents: documents.map(dated),
    vehicles: vehicles.map((vehicle) => ({ ...vehicle, documents: vehicle.documents.map(dated) })),
  });
  for (const document of wallet.documents.filter(({ state }) => state === 'valid')) {
    if (isUnused(wallet, document)) document.state = 'unused';
    else if (endsSoon(wallet, document) && isStillNeeded(wallet, document))
      document.state = 'expiring';
  }
  return wallet;
}

export const findDocument = (wallet, id) => wallet.documents.find((one) => one.id === id);

/** For a document or a vehicle: whether it is the holder's, and not their fleet's. */
export const isOwn = ({ holderId }, { ownerId }) => ownerId === holderId;

/** The holder's own papers that name a vehicle or its fleet. */
export const papersNaming = ({ byVehicle }, vehicle) =>
  [vehicle.id, null]
    .flatMap((id) => byVehicle.get(id) ?? [])
    .filter((one) => namesCar(one, vehicle));

/** The wallet that any member would have in a fleet's vehicle: only the papers that name it. */
export const asLent = (wallet, vehicle) =>
  openWallet({
    ...wallet,
    unverified: false,
    documents: papersNaming(wallet, vehicle),
    requiredTypes: wallet.requiredTypes.filter((type) => !DOCUMENT_TYPES[type].personal),
  });

/** A section for each type that is held, then the archive. */
export function sectionsOf(documents) {
  const latestFirst = [...documents].sort((one, other) => soonestFirst(other, one));
  const sectionKeyOf = ({ type, status }) => (status === 'archived' ? status : type);
  return [...Object.keys(DOCUMENT_TYPES), 'archived']
    .map((key) => ({
      key,
      title: DOCUMENT_TYPES[key]?.label ?? 'Archived',
      documents: latestFirst.filter((document) => sectionKeyOf(document) === key),
    }))
    .filter((section) => section.documents.length);
}

const ON_ITS_WAY = {
  not_started: ({ issueDate }) => `starts on ${spellDate(issueDate)}`,
  pending: () => 'is waiting for review',
  needs_photos: () => 'needs its photos',
};

const FAILED = {
  rejected: () => 'was rejected',
  revoked: () => 'was revoked',
  expired: ({ expiryDate }) => `ended on ${spellDate(expiryDate)}`,
};

/** Why a required type is missing: the `document` closest to counting, and if it is `onItsWay`. */
export function shortfallOf(wallet, vehicle, type) {
  const { problem, document } = whyMissing(wallet, vehicle, type);
  const progress = ON_ITS_WAY[problem]?.(document);
  const own = document && isOwn(wallet, document);
  const fate = FAILED[problem]?.(document);
  const failure =
    fate && (own ? ` Yours ${fate}.` : ` The fleet’s ${fate}. Ask ${vehicle.fleetName} about it.`);
  return {
    type,
    document,
    onItsWay: Boolean(progress),
    sentence: progress
      ? `${own ? 'Your' : 'The fleet’s'} ${typeInWords(type)} ${progress}.`
      : `${DOCUMENT_TYPES[type].label} required.${failure ?? ''}`,
  };
}

const NO_IDENTITY = { sentence: 'Your identity is not verified.' };

/** Cover at a glance: a chip's props, and the shortfalls behind it. */
export function summariseCover(wallet, { vehicle, missing, limit }) {
  const shortfalls = missing.map((type) => shortfallOf(wallet, vehicle, type));
  if (wallet.unverified) shortfalls.unshift(NO_IDENTITY);
  if (shortfalls.length)
    return { label: 'Not covered', icon: 'shield-off', tone: 'bad', shortfalls };
  const soon = endsSoon(wallet, limit);
  return {
    label: `Covered until ${spellDate(limit.expiryDate)}`,
    icon: soon ? 'shield-alert' : 'shield-check',
    tone: soon ? 'warning' : 'good',
    shortfalls,
  };
}

export const summariseVehicle = (wallet, vehicle) =>
  summariseCover(wallet, coverIn(wallet, vehicle));

const spellGap = ({ from, to }) =>
  from === to ? `on ${spellDate(from)}` : `from ${spellDate(from)} to ${spellDate(to)}`;

const RENEWAL_DELAYS = {
  pending: 'is still waiting for review',
  needs_photos: 'still needs its photos',
};

const MOST_PLATES_NAMED = 3;

const listCars = (vehicles) =>
  vehicles.length > MOST_PLATES_NAMED
    ? `${vehicles.length} of your cars`
    : vehicles.map(({ plate }) => plate).join(', ');

/** What stands between a valid document and a seamless renewal, a line each. Empty if nothing. */
export function adviseOnRenewal(wallet, document) {
  if (!document.expiryDate || !isStillNeeded(wallet, document)) return '';
  const { renewal, gap, losing } = outlookOf(wallet, document);
  // A policy for any car can be followed by ones that each name a single car.
  const forAnyCar = isAnyCarPolicy(document);
  const onlyFor =
    (forAnyCar || document.fleetId) && renewal?.vehicle ? ` for ${renewal.vehicle.plate}` : '';
  const delay = RENEWAL_DELAYS[renewal?.state];
  return [
    forAnyCar && losing.length < wallet.vehicles.length && `Still needed for ${listCars(losing)}.`,
    delay && `Its renewal${onlyFor} ${delay}.`,
    gap && `The renewal leaves a gap ${spellGap(gap)}.`,
    !renewal &&
      endsSoon(wallet, document) &&
      'Add the renewal now, so that it is approved in time.',
  ]
    .filter(Boolean)
    .join('\n');
}
