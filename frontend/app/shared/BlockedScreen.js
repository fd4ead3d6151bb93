import { Avatar, Button, Row, RowGroup, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useBlockedBy, useSetMark } from '../../hooks/rides/marks';
import { formatDay } from '../../utils/dates';

const HINTS = {
  driver:
    'A driver whom you block is never offered to you. You can block one from their profile or after a low rating.',
  passenger:
    'A passenger whom you block can never book you, and is not told. To block one, open their ride or request under Rides.',
};

/** The people whom the user has blocked in `role`. */
function BlockedList({ role }) {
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
          hint: HINTS[whom],
        }}
      />
    </Screen>
  );
}

export const BlockedDriversScreen = () => <BlockedList role="passenger" />;
export const BlockedPassengersScreen = () => <BlockedList role="driver" />;
