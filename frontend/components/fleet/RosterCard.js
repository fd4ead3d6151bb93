import { spellDate } from '@ride/common/calendar.js';
import { describeCause, namePaper } from '@ride/common/compliance.js';
import { formatDay } from '../../utils/dates';
import {
  COMPLIANCE_LOOKS,
  MEMBERSHIP_LOOKS,
  NOT_VERIFIED,
  hasLapsed,
  memberName,
} from '../../utils/fleets';
import { PersonCard } from '../account/PersonCard';

function lookOfMember({ status, compliance, complianceCause, legalName, nextExpiry, onlineIn }) {
  // An expiring member's cause already is their next expiry.
  const next =
    nextExpiry &&
    compliance !== 'expiring' &&
    `Next expiry: ${namePaper(nextExpiry).toLowerCase()}, ${spellDate(nextExpiry.expiryDate)}`;
  return {
    detail: [describeCause(complianceCause), next].filter(Boolean).join('\n'),
    chips: [
      COMPLIANCE_LOOKS[compliance],
      MEMBERSHIP_LOOKS[status],
      !legalName && NOT_VERIFIED,
      onlineIn && { label: `Online in ${onlineIn.plate}`, icon: 'access-point', tone: 'waiting' },
    ],
  };
}

function lookOfInvite(invite, now) {
  const lapsed = hasLapsed(invite, now);
  return {
    icon: 'account-clock-outline',
    detail: `Code ${lapsed ? 'expired on' : 'expires on'} ${formatDay(invite.expiresAt)}`,
    chips: [MEMBERSHIP_LOOKS[lapsed ? 'lapsed' : 'invited']],
  };
}

/** A member, or an invite that is still open. */
export const RosterCard = ({ row, now, onPress }) => (
  <PersonCard
    name={memberName(row)}
    {...(row.status === 'invited' ? lookOfInvite(row, now) : lookOfMember(row))}
    onPress={onPress}
  />
);
