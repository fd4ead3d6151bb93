import { MINUTE_MS } from '@ride/common/limits.js';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/screen/time';
import { radius } from '../../theme';
import { formatAge } from '../../utils/dates';
import { RideMap } from '../map/RideMap';
import { Card, Section, Text } from '../ui';

/** Where the car of a live ride was last seen, with figures to read out to the emergency services. */
export function CarPosition({ ride: { pickup, dropoff, driverPosition } }) {
  const { lat, lng, at } = driverPosition;
  const now = useNow(MINUTE_MS);
  return (
    <Section title="The car’s last position">
      <Card>
        <View style={styles.map}>
          <RideMap
            pickup={pickup}
            dropoff={dropoff}
            cars={[{ id: 'car', lat, lng, selected: true }]}
            frame={[pickup, dropoff, driverPosition]}
            frameKey={at}
          />
        </View>
        <Text variant="row" selectable>{`${lat.toFixed(5)}, ${lng.toFixed(5)}`}</Text>
        <Text variant="meta">{`${formatAge(at, now)}. Open the report again for a newer one.`}</Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 200, borderRadius: radius.inset, overflow: 'hidden', pointerEvents: 'none' },
});
