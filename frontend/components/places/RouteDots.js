import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { lineOf } from '../../utils/places';
import { Inline, Stack, Text } from '../ui';

export const END_LABELS = { pickup: 'Pickup', dropoff: 'Drop-off' };

export const Dot = ({ end }) => (
  <View aria-hidden style={[styles.dot, { backgroundColor: colors[end] }]} />
);

/** The two ends of a trip. `lines` caps each address; 0 shows it whole. */
export function RouteDots({ trip, lines = 1 }) {
  return (
    <View>
      {Object.keys(END_LABELS).map((end) => (
        <Inline key={end} align="stretch" gap={space.md}>
          <Stack align="center" gap={0} style={styles.rail}>
            <Dot end={end} />
            {end === 'pickup' && <View style={styles.thread} />}
          </Stack>
          <Text
            variant="label"
            numberOfLines={lines || undefined}
            style={[styles.address, end === 'pickup' && styles.spaced]}
          >
            {lineOf(trip[end])}
          </Text>
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.pill },
  rail: { paddingTop: 5 },
  thread: { flex: 1, width: 2, marginTop: 3, marginBottom: -2, backgroundColor: colors.border },
  address: { flex: 1 },
  spaced: { paddingBottom: 10 },
});
