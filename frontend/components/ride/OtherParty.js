import { StyleSheet, View } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { colors, radius, space } from '../../theme';
import { describeCar } from '../../utils/rides';
import { DriverFigures, DriverName } from '../offers/DriverBadges';
import { Portrait } from '../portrait/Portrait';
import { Avatar, Inline, Stack, Tag, Text, Touchable } from '../ui';

const PassengerLine = ({ ride: { passenger, trusted } }) => (
  <Inline grow gap={space.md}>
    <Avatar name={passenger.displayName} />
    <Stack grow gap={3} align="flex-start">
      <Text variant="row" numberOfLines={2}>
        {passenger.displayName}
      </Text>
      {trusted ? (
        <Tag icon="heart" tone="done" label="Trusts you" />
      ) : (
        <Text variant="meta">Passenger</Text>
      )}
    </Stack>
  </Inline>
);

function DriverLine({ ride }) {
  const open = useOpen();
  const { driver, hasPortrait } = ride;
  const words = (
    <>
      {!hasPortrait && <Avatar name={driver.displayName} />}
      <Stack grow gap={3}>
        <DriverName driver={driver} />
        {driver.gone ? (
          <Text variant="meta">No longer taking rides</Text>
        ) : (
          <DriverFigures driver={driver} />
        )}
      </Stack>
    </>
  );
  return (
    <Inline grow gap={space.md}>
      {hasPortrait && (
        <Portrait ride={ride}>
          <CarLine vehicle={ride.vehicle} />
        </Portrait>
      )}
      {driver.gone ? (
        words
      ) : (
        <Touchable
          label={`Profile of ${driver.displayName}`}
          onPress={() => open('Driver', { driverId: driver.id })}
          style={styles.driver}
        >
          {words}
        </Touchable>
      )}
    </Inline>
  );
}

/** The other person on a ride. A driver's row opens their profile. `action` sits beside it. */
export const OtherParty = ({ ride, action }) => (
  <Inline>
    {ride.role === 'driver' ? <PassengerLine ride={ride} /> : <DriverLine ride={ride} />}
    {action}
  </Inline>
);

/** What to look for at the kerb, with the `pin` to give there, if any. */
export const CarLine = ({ vehicle, pin }) => (
  <Inline align="stretch" gap={0} style={styles.car}>
    <Inline grow gap={space.xs} style={styles.vehicle}>
      <Text variant="label" numberOfLines={2} style={styles.words}>
        {describeCar(vehicle)}
      </Text>
      {vehicle.plate && (
        <View style={styles.plate}>
          <Text variant="row" style={styles.letters}>
            {vehicle.plate}
          </Text>
        </View>
      )}
    </Inline>
    {pin && (
      <Stack gap={0} align="center" style={styles.pin}>
        <Text variant="meta" color="onInkMuted">
          Start PIN
        </Text>
        <Text variant="hero" color="onInk" testID="start-pin" style={styles.letters}>
          {pin}
        </Text>
      </Stack>
    )}
  </Inline>
);

const styles = StyleSheet.create({
  driver: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  car: { minHeight: 48, borderRadius: radius.small, overflow: 'hidden' },
  vehicle: {
    alignContent: 'center',
    flexWrap: 'wrap-reverse',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.canvas,
  },
  pin: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.ink,
  },
  plate: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    borderWidth: 1.5,
    borderColor: colors.ink,
    backgroundColor: colors.card,
  },
  letters: { letterSpacing: 1 },
});
