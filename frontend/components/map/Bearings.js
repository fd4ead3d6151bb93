// What a map with no streets shows instead, so that distance and direction can still be read.
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { scaleOf } from './camera';
import { declutter, LABEL_BOX } from './declutter';
import { LAYERS, mapColors } from './mapStyle';

// In lengths of the scale bar.
const RING_RADII = [2, 1];

function Rings({ Anchor, point, step }) {
  const square = (steps) => ({ width: 2 * steps * step, height: 2 * steps * step });
  return (
    <Anchor point={point} box={square(RING_RADII[0])} layer={LAYERS.rings}>
      {RING_RADII.map((steps) => (
        <View key={steps} style={[styles.ring, square(steps)]} />
      ))}
    </Anchor>
  );
}

/** The names of places, and rings of distance around the user when no trip is shown. */
export function Bearings({ Anchor, scene, view, area }) {
  const { pickup, dropoff, me, cars, labels, holdsPin, units } = scene;
  const marks = [pickup, dropoff, me, holdsPin && view, ...cars].filter(Boolean);
  const route = pickup && dropoff && [pickup, dropoff];
  const origin = !dropoff && (pickup ?? me);
  return (
    <>
      {origin && <Rings Anchor={Anchor} point={origin} step={scaleOf(view, units).width} />}
      {declutter(labels, { marks, route }, view, area).map((label) => (
        <Anchor key={label.name} point={label} box={LABEL_BOX} layer={LAYERS.label}>
          <View style={styles.dot} />
          <Text
            aria-hidden
            variant="meta"
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {label.name}
          </Text>
        </Anchor>
      ))}
    </>
  );
}

/** The data credit, and a scale bar if there are no streets, just above the sheet. */
export function MapFoot({ view, area, scene: { units, isBare } }) {
  const scale = scaleOf(view, units);
  return (
    <View style={[styles.foot, { bottom: area.bottom + space.xs }]}>
      {isBare && (
        <View>
          <Text variant="meta" allowFontScaling={false} style={styles.scaleText}>
            {scale.text}
          </Text>
          <View style={[styles.bar, { width: scale.width }]} />
        </View>
      )}
      <Text variant="meta" allowFontScaling={false} style={styles.credit}>
        {isBare ? '© OpenStreetMap, GeoNames' : '© OpenStreetMap contributors'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: `${colors.route}26`,
    backgroundColor: `${colors.route}08`,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill, backgroundColor: colors.faint },
  name: {
    position: 'absolute',
    top: LABEL_BOX.height / 2 + 5,
    width: LABEL_BOX.width,
    textAlign: 'center',
    fontWeight: '600',
  },
  foot: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'none',
  },
  scaleText: { fontWeight: '600', color: colors.body },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.body },
  credit: {
    flexShrink: 1,
    paddingHorizontal: space.xs,
    fontSize: 10,
    lineHeight: 13,
    color: colors.body,
    borderRadius: radius.tag,
    backgroundColor: `${mapColors.land}CC`,
  },
});
