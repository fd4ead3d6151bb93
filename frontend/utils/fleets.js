import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { formatContact } from './contact';

export const COMPLIANCE_LOOKS = {
  compliant: { label: 'Compliant', icon: 'check-circle', tone: 'good' },
  expiring: { label: 'Expiring', icon: 'clock-alert-outline', tone: 'warning' },
  non_compliant: { label: 'Non-compliant', icon: 'alert-circle', tone: 'bad' },
  suspended: { label: 'Suspended', icon: 'account-lock', tone: 'ended' },
};

export const MEMBERSHIP_LOOKS = {
  active: { label: 'Active', icon: 'account-check' },
  invited: { label: 'Invited', icon: 'email-outline', tone: 'waiting' },
  lapsed: { label: 'Invite expired', icon: 'calendar-remove' },
};

const SUSPENSIONS = {
  suspended_by_fleet: 'Suspended from this fleet',
  suspended_by_admin: 'Account suspended by an admin',
};

const DOCUMENT_PROBLEMS = {
  missing: 'missing',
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

export const memberName = ({ displayName, contact }) => displayName ?? formatContact(contact);

export const hasLapsed = (invite, now) => new Date(invite.expiresAt) <= now;

/** In fives, to be read out or typed. */
export const spaceCode = (code) => code.match(/.{1,5}/g).join(' ');
