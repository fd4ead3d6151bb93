import { spellDate } from '@ride/common/calendar.js';
import { coverAt, isRenewed, seriesOf } from '@ride/common/cover.js';
import {
  DOCUMENT_LABELS,
  DOCUMENT_TYPES,
  EXPIRABLE_STATUSES,
  daysLeft,
  statusAt,
} from '@ride/common/documents.js';
import { EXPIRING_DAYS } from '@ride/common/limits.js';
import { countOf } from '@ride/common/text.js';
import { formatMoment } from './dates';

export const DOCUMENT_ICONS = {
  licence: 'card-account-details-outline',
  insurance: 'shield-car',
  vehicle_registration: 'car-info',
  background_check: 'account-check-outline',
  other: 'file-document-outline',
};

/** What the wallet calls a document: its status, told apart further where the owner must act. */
export const DOCUMENT_STATES = {
  needs_photos: { label: 'Needs photos', icon: 'camera-outline', tone: 'ended' },
  pending: { label: 'Pending review', icon: 'timer-sand', tone: 'waiting' },
  upcoming: { label: 'Starts later', icon: 'calendar-arrow-right', tone: 'done' },
  valid: { label: 'Valid', icon: 'check-circle', tone: 'good' },
  expiring: { label: 'Expiring', icon: 'clock-alert-outline', tone: 'warning' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
  expired: { label: 'Expired', icon: 'calendar-remove', tone: 'bad' },
  archived: { label: 'Archived', icon: 'archive-outline', tone: 'neutral' },
};

function stateOf(document, wallet, now) {
  if (document.status === 'pending' && !document.fileKeys.length) return 'needs_photos';
  if (document.status !== 'valid') return document.status;
  if (document.startsAt > now) return 'upcoming';
  return document.daysLeft <= EXPIRING_DAYS && !isRenewed(document, wallet) ? 'expiring' : 'valid';
}

/** Works everything out from the dates, so a wallet that was cached days ago is still true. */
export function walletAt(documents, now, zone) {
  const wallet = documents.map((document) => ({
    ...document,
    startsAt: new Date(document.startsAt),
    endsAt: new Date(document.endsAt),
    status: statusAt(document, now),
    daysLeft: daysLeft(document, now, zone),
  }));
  return wallet.map((document) => ({ ...document, state: stateOf(document, wallet, now) }));
}

export const spellDaysLeft = (days) =>
  days === 0 ? 'Last day today' : `${countOf(days, 'day')} left`;

export const describeVehicle = ({ make, model, plate }) => `${make} ${model}, ${plate}`;

/** Sections by type, then one for each of `vehicles` even when it is empty, then the archive. */
export function walletSections(wallet, vehicles) {
  const latestFirst = [...wallet].sort((one, other) => other.endsAt - one.endsAt);
  const current = latestFirst.filter(({ status }) => status !== 'archived');
  const personal = current.filter(({ vehicleId }) => !vehicles.some(({ id }) => id === vehicleId));
  return [
    ...DOCUMENT_TYPES.map((type) => ({
      key: type,
      title: DOCUMENT_LABELS[type],
      byType: true,
      documents: personal.filter((document) => document.type === type),
    })),
    ...vehicles.map((vehicle) => ({
      key: vehicle.id,
      title: describeVehicle(vehicle),
      vehicle,
      documents: current.filter(({ vehicleId }) => vehicleId === vehicle.id),
    })),
    {
      key: 'archived',
      title: 'Archived',
      documents: latestFirst.filter(({ status }) => status === 'archived'),
    },
  ].filter(({ documents, vehicle }) => documents.length || vehicle);
}

/** Whether a later one has been added, approved or not. */
export const hasRenewal = (document, wallet) =>
  seriesOf(document, wallet).some(
    (other) => other.endsAt > document.endsAt && EXPIRABLE_STATUSES.includes(other.status),
  );

export const spellExpiry = ({ expiryDate, daysLeft }) =>
  `${daysLeft < 0 ? 'Expired' : 'Expires'} ${spellDate(expiryDate)}`;

/** Whether this is the only licence or insurance that counts right now. */
export function isOnlyCover(document, wallet, now) {
  const others = wallet.filter(({ id }) => id !== document.id);
  return coverAt(others, now).missing.length > coverAt(wallet, now).missing.length;
}

export function describeDocumentEvent({ fromStatus, toStatus, reason, createdAt }) {
  const time = formatMoment(createdAt);
  if (toStatus === 'pending') {
    return fromStatus
      ? { title: 'Sent for review', icon: 'tray-arrow-up', time }
      : { title: 'Added', icon: 'plus', time };
  }
  const { label, icon, tone } = DOCUMENT_STATES[toStatus];
  return { title: toStatus === 'valid' ? 'Approved' : label, detail: reason, icon, tone, time };
}
