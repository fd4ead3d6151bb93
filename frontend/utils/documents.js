import { spellDate } from '@ride/common/calendar.js';
import {
  DOCUMENT_TYPES,
  isAnyCarPolicy,
  stateAt,
  statusAt,
  tiedVehicleId,
  withInstants,
} from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { formatMoment } from './dates';

/** What the app calls a document: its status, told apart further where someone must act. */
export const DOCUMENT_STATES = {
  needs_photos: { label: 'Needs photos', icon: 'camera-outline', tone: 'ended' },
  pending: { label: 'Pending review', icon: 'timer-sand', tone: 'waiting' },
  not_started: { label: 'Starts later', icon: 'calendar-arrow-right', tone: 'done' },
  valid: { label: 'Valid', icon: 'check-circle', tone: 'good' },
  expiring: { label: 'Expiring', icon: 'clock-alert-outline', tone: 'warning' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
  revoked: { label: 'Revoked', icon: 'shield-remove', tone: 'bad' },
  expired: { label: 'Expired', icon: 'calendar-remove', tone: 'bad' },
  unused: { label: 'Not in use', icon: 'car-off', tone: 'neutral' },
  archived: { label: 'Archived', icon: 'archive-outline', tone: 'neutral' },
};

/** A document from a reply, with its status and `state` as they are now. */
export const documentAt = (document, now) => ({
  ...withInstants(document),
  status: statusAt(document, now),
  state: stateAt(document, now),
});

export const typeInWords = (type) => DOCUMENT_TYPES[type].label.toLowerCase();

export const spellDaysLeft = (days) =>
  days === 0 ? 'Last day today' : `${countOf(days, 'day')} left`;

export const spellExpiry = ({ expiryDate, daysLeft }) =>
  expiryDate ? `${daysLeft < 0 ? 'Expired' : 'Expires'} ${spellDate(expiryDate)}` : 'No expiry';

// Erasure takes a vehicle's plate.
export const describeVehicle = ({ make, model, plate, removed }) =>
  `${make} ${model}${plate ? `, ${plate}` : ''}${removed ? ' (removed)' : ''}`;

/** Which car a document is for, if it is about a car at all. */
export function describeScope(document) {
  if (isAnyCarPolicy(document)) return 'Any car';
  if (document.fleetId) return `Every car in ${document.fleetName ?? 'the fleet'}`;
  return tiedVehicleId(document) && document.vehicle ? describeVehicle(document.vehicle) : null;
}

export function describeDocumentEvent({ fromStatus, toStatus, revoked, reason, createdAt }) {
  const time = formatMoment(createdAt);
  if (!fromStatus) return { title: 'Added', icon: 'plus', time };
  const { label, icon, tone } = DOCUMENT_STATES[revoked ? 'revoked' : toStatus];
  const titles = {
    valid: 'Approved',
    pending: fromStatus === 'pending' ? 'Updated' : 'Returned to review',
  };
  return { title: titles[toStatus] ?? label, detail: reason, icon, tone, time };
}
