import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { UserCard } from '../../components/admin/UserCard';
import { Inline, Pill, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useUserSearch } from '../../hooks/staff/admin';
import { useOpen } from '../../hooks/screen/navigation';

const NO_MATCH = {
  icon: 'account-search-outline',
  title: 'Nobody matches',
  hint: 'Try part of a profile name or contact, or whole words of a verified name.',
};

export function UsersScreen() {
  const open = useOpen();
  const [typed, setTyped] = useState('');
  const found = useUserSearch(typed);
  const tools = (
    <Inline wrap>
      <Pill icon="car-search-outline" label="Find a plate" onPress={() => open('Plates')} />
      <Pill icon="file-table-outline" label="Ride records" onPress={() => open('RideRecords')} />
    </Inline>
  );
  return (
    <Screen scroll={false}>
      <ListControls search={{ label: 'Name, contact or id', value: typed, onChange: setTyped }} />
      <PagedList
        query={found}
        header={typed ? undefined : tools}
        empty={NO_MATCH}
        renderItem={(account) => (
          <UserCard account={account} onPress={() => open('User', { userId: account.id })} />
        )}
      />
    </Screen>
  );
}
