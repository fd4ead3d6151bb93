import { isActive } from '@ride/common/accounts.js';
import { ROLE_LABELS, accountDetail, accountName, accountStateOf } from '../../utils/accounts';
import { PersonCard } from '../account/PersonCard';

export const roleChipOf = ({ staffRole }) =>
  staffRole !== 'none' && { label: ROLE_LABELS[staffRole], icon: 'shield-account', tone: 'ink' };

export const UserCard = ({ account, onPress }) => (
  <PersonCard
    name={accountName(account)}
    icon={account.displayName ? undefined : 'account-outline'}
    detail={accountDetail(account)}
    chips={[!isActive(account) && accountStateOf(account), roleChipOf(account)]}
    onPress={onPress}
  />
);
