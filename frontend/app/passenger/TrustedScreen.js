import { useIsFocused } from '@react-navigation/native';
import { BookButton, TrustedRow } from '../../components/trusted/TrustedRow';
import { Card, IconButton, Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useToast } from '../../context/feedback';
import { useSetMark, useTrustedDrivers } from '../../hooks/rides/marks';
import { useTripPlanner } from '../../hooks/rides/trip';

export function TrustedScreen() {
  const toast = useToast();
  const { pickup, begin } = useTripPlanner();
  const query = useTrustedDrivers(pickup, useIsFocused());
  const setMark = useSetMark('passenger');

  function removeWithUndo({ id: personId, displayName }) {
    const trust = (on) => ({ personId, mark: 'trusted', on });
    setMark.run(trust(false), () =>
      toast.undo({ message: `${displayName} removed`, onUndo: () => setMark.attempt(trust(true)) }),
    );
  }

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        keyExtractor={({ driverId }) => driverId}
        renderItem={(row) => (
          <Card>
            <TrustedRow
              row={row}
              pickup={pickup}
              action={
                <IconButton
                  icon="heart-remove-outline"
                  variant="plain"
                  color="muted"
                  label={`Remove ${row.driver.displayName}`}
                  disabled={setMark.disabled}
                  onPress={() => removeWithUndo(row.driver)}
                />
              }
            />
            {row.offer && (
              <BookButton
                driver={row.driver}
                onPress={() => begin({ driver: row.driver, end: 'dropoff' })}
              />
            )}
          </Card>
        )}
        empty={{
          icon: 'heart-outline',
          title: 'No trusted drivers yet',
          hint: 'After a good ride, choose “Trust this driver”. They will lead your offers from then on.',
          action: { label: 'Book a ride', onPress: () => begin({ end: 'dropoff' }) },
        }}
      />
    </Screen>
  );
}
