import { formatDay } from '../../utils/dates';
import {
  COMPLIANCE_LOOKS,
  MEMBERSHIP_LOOKS,
  describeCause,
  hasLapsed,
  memberName,
} from '../../utils/fleets';
import { PersonCard } from '../account/PersonCard';

const chipsOfMember = ({ status, compliance }) =>
  [COMPLIANCE_LOOKS[compliance], MEMBERSHIP_LOOKS[status]].filter(Boolean);

function lookOf(row, now) {
  if (row.status !== 'invited') {
    return { detail: describeCause(row.complianceCause), chips: chipsOfMember(row) };
  }
  const lapsed = hasLapsed(row, now);
  return {
    icon: 'account-clock-outline',
    detail: `Code ${lapsed ? 'ran out on' : 'works until'} ${formatDay(row.expiresAt)}`,
    chips: [MEMBERSHIP_LOOKS[lapsed ? 'lapsed' : 'invited']],
  };
}

/** A member, or an invite that is still open. */
export const RosterCard = ({ row, now, onPress }) => (
  <PersonCard name={memberName(row)} {...lookOf(row, now)} onPress={onPress} />
);
