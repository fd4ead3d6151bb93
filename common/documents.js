import { dateIn, daysBetween, endOfDate, startOfDate } from './calendar.js';

export const DOCUMENT_LABELS = {
  licence: 'Licence',
  insurance: 'Insurance',
  vehicle_registration: 'Vehicle registration',
  background_check: 'Background check',
  other: 'Other document',
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_LABELS);
export const REQUIRED_TYPES = ['licence', 'insurance'];

/** The statuses that become `expired` when the last day ends. */
export const EXPIRABLE_STATUSES = ['pending', 'valid'];

export const maskNumber = (number) =>
  `••••${[...number.replace(/[^\p{L}\p{N}]/gu, '')].slice(-4).join('').toUpperCase()}`;

/** The instants between which a document's calendar dates count in a time zone. */
export const periodOf = ({ issueDate, expiryDate }, zone) => ({
  startsAt: startOfDate(issueDate, zone),
  endsAt: endOfDate(expiryDate, zone),
});

/** The status at this instant, whether or not the expiry job has recorded it yet. */
export const statusAt = (document, now) =>
  EXPIRABLE_STATUSES.includes(document.status) && new Date(document.endsAt) <= now
    ? 'expired'
    : document.status;

/** 0 on the last day, negative afterwards. */
export function daysLeft(document, now, zone) {
  const days = daysBetween(dateIn(now, zone), document.expiryDate);
  return new Date(document.endsAt) <= now ? Math.min(days, -1) : days;
}

/**
 * Periods after their owner changes zone. An approved document may end sooner but never later,
 * and starts sooner only to follow the document that it renews, so no gap opens between them.
 */
export function moveToZone(documents, zone) {
  const endOf = (document) => Math.min(document.endsAt, periodOf(document, zone).endsAt);
  return documents.map((document) => {
    if (document.status !== 'valid') return { ...document, ...periodOf(document, zone) };
    const renewed = documents.filter(
      (other) =>
        other.status === 'valid' &&
        other.type === document.type &&
        other.startsAt < document.startsAt &&
        other.endsAt >= document.startsAt,
    );
    return {
      ...document,
      startsAt: new Date(Math.min(document.startsAt, ...renewed.map(endOf))),
      endsAt: new Date(endOf(document)),
    };
  });
}

export const canReplace = (replacement, document, now) =>
  replacement.id !== document.id &&
  replacement.type === document.type &&
  EXPIRABLE_STATUSES.includes(statusAt(replacement, now));
