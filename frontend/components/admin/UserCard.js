import { isActive } from '@ride/common/accounts.js';
import { ROLE_LABELS, accountName, accountStateOf } from '../../utils/accounts';
import { formatContact } from '../../utils/contact';
import { PersonCard } from '../account/PersonCard';

export const roleChipOf = ({ staffRole }) =>
  staffRole !== 'none' && { label: ROLE_LABELS[staffRole], icon: 'shield-account', tone: 'ink' };

export const UserCard = ({ account, onPress }) => (
  <PersonCard
    name={accountName(account)}
    icon={account.displayName ? undefined : 'account-outline'}
    detail={account.displayName && formatContact(account.authId)}
    chips={[!isActive(account) && accountStateOf(account), roleChipOf(account)]}
    onPress={onPress}
  />
);
