import { useState } from 'react';
import { View } from 'react-native';
import { useUserSearch } from '../../hooks/staff/admin';
import { accountDetail, accountName } from '../../utils/accounts';
import { ChoiceRow, QueryState, SearchInput, Sheet, Text } from '../ui';

/** Picks an account, or `undefined` for anyone. */
export function PersonPicker({ title, value, onChange, onClose }) {
  const [typed, setTyped] = useState('');
  const found = useUserSearch(typed);
  const choice = (account) => ({
    selected: account?.id === value?.id,
    onPress() {
      onChange(account);
      onClose();
    },
  });
  return (
    <Sheet
      visible
      tall
      title={title}
      onClose={onClose}
      header={<SearchInput label="Name, contact or id" value={typed} onChange={setTyped} />}
    >
      <QueryState query={found}>
        {() => (
          <>
            <View role="radiogroup" aria-label={title}>
              <ChoiceRow title="Anyone" {...choice(undefined)} />
              {found.items.map((account) => (
                <ChoiceRow
                  key={account.id}
                  title={accountName(account)}
                  subtitle={accountDetail(account)}
                  {...choice(account)}
                />
              ))}
            </View>
            {!found.items.length && <Text color="muted">Nobody matches. Try fewer letters.</Text>}
            {found.hasNextPage && <Text color="muted">Search to find anyone else.</Text>}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
