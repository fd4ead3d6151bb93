import { shiftDate, spellDate, startOfDate } from './calendar.js';
import { coverAt, lastInRun, seriesOf } from './cover.js';
import { DOCUMENT_LABELS, statusAt } from './documents.js';
import { EXPIRING_DAYS } from './limits.js';

export const COMPLIANCE_STATES = ['compliant', 'expiring', 'non_compliant', 'suspended'];

const expiringFrom = (document, zone) =>
  startOfDate(shiftDate(document.expiryDate, { days: -EXPIRING_DAYS }), zone);

/** Documents that end a run of cover within the warning period, soonest first. */
export const expiringDocuments = (documents, now, zone) =>
  documents
    .filter((document) => lastInRun(seriesOf(document, documents), now) === document)
    .filter((document) => expiringFrom(document, zone) <= now)
    .sort((one, other) => one.endsAt - other.endsAt);

const problemWith = (document, now) =>
  ({ valid: 'not_started' })[statusAt(document, now)] ?? statusAt(document, now);

/**
 * A fleet member's state, and its cause as `{problem, type?, expiryDate?}`.
 * `suspendedBy` is 'fleet', 'admin' or null; `documents` are oldest first.
 */
export function complianceOf({ suspendedBy, documents, zone }, now) {
  if (suspendedBy) return { state: 'suspended', cause: { problem: `suspended_by_${suspendedBy}` } };

  const kept = documents.filter((document) => document.status !== 'archived');
  const [uncoveredType] = coverAt(kept, now).missing;
  if (uncoveredType) {
    const newest = kept.findLast((document) => document.type === uncoveredType);
    const problem = newest ? problemWith(newest, now) : 'missing';
    return { state: 'non_compliant', cause: { problem, type: uncoveredType } };
  }

  const faulty = kept.find(
    (document) =>
      ['expired', 'rejected'].includes(statusAt(document, now)) &&
      !lastInRun(seriesOf(document, kept), now),
  );
  if (faulty) {
    const cause = { problem: problemWith(faulty, now), type: faulty.type };
    return { state: 'non_compliant', cause };
  }

  const [expiring] = expiringDocuments(kept, now, zone);
  if (!expiring) return { state: 'compliant', cause: null };
  const { type, expiryDate } = expiring;
  return { state: 'expiring', cause: { problem: 'expiring', type, expiryDate } };
}

/** The next instant at which time alone can change cover or compliance, or null. */
export function nextTurningPoint(documents, now, zone) {
  const ahead = documents
    .filter((document) => document.status !== 'archived')
    .flatMap((document) => [document.startsAt, expiringFrom(document, zone), document.endsAt])
    .filter((instant) => instant > now);
  return ahead.length ? new Date(Math.min(...ahead)) : null;
}

const SUSPENSIONS = {
  suspended_by_fleet: 'Suspended from this fleet',
  suspended_by_admin: 'Account suspended by an admin',
};

const DOCUMENT_PROBLEMS = {
  missing: 'missing',
  needs_photos: 'needs photos',
  pending: 'waiting for review',
  not_started: 'not started yet',
  rejected: 'rejected',
  expired: 'expired',
};

/** Why a member has their compliance state, in a few words. */
export function describeCause(cause) {
  if (!cause) return 'Documents are current';
  const { problem, type, expiryDate } = cause;
  if (!type) return SUSPENSIONS[problem];
  const fault = expiryDate ? `expires ${spellDate(expiryDate)}` : DOCUMENT_PROBLEMS[problem];
  return `${DOCUMENT_LABELS[type]} ${fault}`;
}
