import { spellDate } from '@ride/common/calendar.js';
import { soonestFirst } from '@ride/common/cover.js';
import { DOCUMENT_TYPES, daysLeft, isAnyCarPolicy } from '@ride/common/documents.js';
import {
  coverIn,
  endsSoon,
  isStillNeeded,
  openWallet,
  outlookOf,
  whyMissing,
} from '@ride/common/wallet.js';
import { documentAt, typeInWords } from './documents';

/** Opens a wallet from replies. All follows from the dates, so one cached days ago is still true. */
export function walletAt({ documents, vehicles, ...holder }) {
  const { now, zone } = holder;
  const dated = (one) => ({ ...documentAt(one, now), daysLeft: daysLeft(one, now, zone) });
  const wallet = openWallet({
    ...holder,
    documents: documents.map(dated),
    vehicles: vehicles.map((vehicle) => ({ ...vehicle, documents: vehicle.documents.map(dated) })),
  });
  const isExpiring = (one) =>
    one.state === 'valid' && endsSoon(wallet, one) && isStillNeeded(wallet, one);
  for (const document of wallet.documents.filter(isExpiring)) document.state = 'expiring';
  return wallet;
}

export const findDocument = (wallet, id) => wallet.documents.find((one) => one.id === id);

/** For a document or a vehicle: whether it is the holder's, and not their fleet's. */
export const isOwn = ({ holderId }, { ownerId }) => ownerId === holderId;

/** What a fleet's vehicle gives any member who drives it, without the operator's own papers. */
export const asLent = (wallet, vehicle) =>
  openWallet({
    ...wallet,
    documents: wallet.byVehicle.get(vehicle.id) ?? [],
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

/** A required type that does not hold: the nearest `document`, and whether that is `onItsWay`. */
export function shortfallOf(wallet, vehicle, type) {
  const { problem, document } = whyMissing(wallet, vehicle, type);
  const progress = ON_ITS_WAY[problem]?.(document);
  const whose = document && isOwn(wallet, document) ? 'Your' : 'The fleet’s';
  return {
    type,
    document,
    onItsWay: Boolean(progress),
    sentence: progress
      ? `${whose} ${typeInWords(type)} ${progress}.`
      : `${DOCUMENT_TYPES[type].label} required.`,
  };
}

/** Cover at a glance: a chip's props, and the shortfalls behind it. */
export function summariseCover(wallet, { vehicle, missing, limit }) {
  if (!limit) {
    const shortfalls = missing.map((type) => shortfallOf(wallet, vehicle, type));
    return { label: 'Not covered', icon: 'shield-off', tone: 'bad', shortfalls };
  }
  const soon = endsSoon(wallet, limit);
  return {
    label: `Covered until ${spellDate(limit.expiryDate)}`,
    icon: soon ? 'shield-alert' : 'shield-check',
    tone: soon ? 'warning' : 'good',
    shortfalls: [],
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
  const onlyFor = forAnyCar && renewal?.vehicle ? ` for ${renewal.vehicle.plate}` : '';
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
