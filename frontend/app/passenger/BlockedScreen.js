import { Avatar, Button, Row, RowGroup, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useBlockedDrivers, useSetMark } from '../../hooks/rides/marks';
import { formatDay } from '../../utils/dates';

export function BlockedScreen() {
  const setMark = useSetMark();
  return (
    <Screen scroll={false}>
      <PagedList
        query={useBlockedDrivers()}
        keyExtractor={({ driverId }) => driverId}
        renderItem={({ driverId, driver, createdAt }) => (
          <RowGroup>
            <Row
              left={<Avatar name={driver.displayName} />}
              title={driver.displayName}
              subtitle={`Blocked ${formatDay(createdAt)}`}
              action={
                <Button
                  small
                  variant="grey"
                  label="Unblock"
                  accessibilityLabel={`Unblock ${driver.displayName}`}
                  disabled={setMark.disabled}
                  onPress={() => setMark.run({ driverId, mark: 'blocked', on: false })}
                />
              }
            />
          </RowGroup>
        )}
        empty={{
          icon: 'account-cancel-outline',
          title: 'No blocked drivers',
          hint: 'A driver whom you block is never offered to you. You can block one from their profile or after a low rating.',
        }}
      />
    </Screen>
  );
}
