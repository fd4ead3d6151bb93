import { describeCause } from '@ride/common/compliance.js';
import { formatContact } from './contact';

export const COMPLIANCE_LOOKS = {
  compliant: { label: 'Compliant', icon: 'check-circle', tone: 'good' },
  expiring: { label: 'Expiring', icon: 'clock-alert-outline', tone: 'warning' },
  non_compliant: { label: 'Non-compliant', icon: 'alert-circle', tone: 'bad' },
  suspended: { label: 'Suspended', icon: 'account-lock', tone: 'ended' },
};

/** A member's state and its cause, as a Banner's props. */
export function describeCompliance({ compliance, complianceCause, suspensionReason }) {
  const { label, icon, tone } = COMPLIANCE_LOOKS[compliance];
  const title = suspensionReason ? 'Suspended from this fleet' : label;
  return { tone, icon, title, message: suspensionReason ?? describeCause(complianceCause) };
}

export const MEMBERSHIP_LOOKS = {
  active: { label: 'Active', icon: 'account-check' },
  invited: { label: 'Invited', icon: 'email-outline', tone: 'waiting' },
  lapsed: { label: 'Invite expired', icon: 'calendar-remove' },
};

export const NOT_VERIFIED = { label: 'Identity not verified', icon: 'shield-alert', tone: 'ended' };

/** A display name is whatever its owner types, so the verified name comes first. */
export const memberName = ({ legalName, displayName, contact }) =>
  legalName ?? displayName ?? (contact ? formatContact(contact) : 'Unnamed driver');

export const hasLapsed = (invite, now) => new Date(invite.expiresAt) <= now;

/** In fives, to be read out or typed. */
export const spaceCode = (code) => code.match(/.{1,5}/g).join(' ');
