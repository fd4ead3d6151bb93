import { formatMoment } from './dates';

export const IDENTITY_STATES = {
  none: { label: 'Not verified', icon: 'shield-outline', tone: 'neutral' },
  pending: { label: 'Pending', icon: 'timer-sand', tone: 'waiting' },
  in_review: { label: 'In review', icon: 'account-search', tone: 'waiting' },
  approved: { label: 'Approved', icon: 'check-decagram', tone: 'good' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
  revoked: { label: 'Revoked', icon: 'shield-remove', tone: 'bad' },
};

export const isBeingChecked = (status) => ['pending', 'in_review'].includes(status);

export const stateOfSubmission = ({ status, revokedAt }) => (revokedAt ? 'revoked' : status);

/** Where someone's identity stands, and the reason of the decision that put it there. */
export function standingOf({ status, events }) {
  const cause = events.findLast((event) => event.status === status);
  if (cause?.kind === 'revocation') return { state: 'revoked', reason: cause.reason };
  return { state: status, reason: cause?.kind === 'decision' ? cause.reason : null };
}

export function describeIdentityEvent({ kind, status, reason, createdAt }) {
  const time = formatMoment(createdAt);
  if (kind === 'submitted') return { title: 'Submitted', icon: 'tray-arrow-up', time };
  if (kind === 'partner_result')
    return { title: 'Passed to a reviewer', icon: 'account-search', time };
  const { label, icon, tone } = IDENTITY_STATES[kind === 'revocation' ? 'revoked' : status];
  return { title: label, detail: reason, icon, tone, time };
}
