import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { UserCard } from '../../components/admin/UserCard';
import { Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useUserSearch } from '../../hooks/staff/admin';
import { useRefreshOnFocus } from '../../hooks/screen/navigation';

const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'Nobody matches',
  hint: 'Try part of a name, an e-mail address or a phone number.',
};

export function UsersScreen({ navigation }) {
  const [typed, setTyped] = useState('');
  const found = useUserSearch(typed);
  useRefreshOnFocus('/users');
  return (
    <Screen scroll={false}>
      <ListControls search={{ label: 'Name, contact or id', value: typed, onChange: setTyped }} />
      <PagedList
        query={found}
        empty={NO_MATCH}
        renderItem={(account) => (
          <UserCard
            account={account}
            onPress={() => navigation.navigate('User', { userId: account.id })}
          />
        )}
      />
    </Screen>
  );
}
