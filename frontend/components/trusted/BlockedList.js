import { Avatar, Button, Row, RowGroup, Screen } from '../ui';
import { PagedList } from '../ui/PagedList';
import { useBlockedBy, useSetMark } from '../../hooks/rides/marks';
import { formatDay } from '../../utils/dates';

/** The people whom the user has blocked in `role`. `hint` says how to block one. */
export function BlockedList({ role, hint }) {
  const setMark = useSetMark(role);
  const whom = role === 'passenger' ? 'driver' : 'passenger';
  return (
    <Screen scroll={false}>
      <PagedList
        query={useBlockedBy(role)}
        keyExtractor={(row) => row[whom].id}
        renderItem={({ [whom]: person, createdAt }) => (
          <RowGroup>
            <Row
              left={<Avatar name={person.displayName} />}
              title={person.displayName}
              subtitle={`Blocked on ${formatDay(createdAt)}`}
              action={
                <Button
                  small
                  variant="grey"
                  label="Unblock"
                  accessibilityLabel={`Unblock ${person.displayName}`}
                  disabled={setMark.disabled}
                  onPress={() => setMark.run({ personId: person.id, mark: 'blocked', on: false })}
                />
              }
            />
          </RowGroup>
        )}
        empty={{
          icon: 'account-cancel-outline',
          title: `No blocked ${whom}s`,
          hint,
        }}
      />
    </Screen>
  );
}
