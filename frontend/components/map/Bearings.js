// What a map with no streets shows instead, so that distance and direction can still be read.
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui/Text';
import { scaleOf } from './camera';
import { declutter, LABEL_BOX } from './declutter';
import { LAYERS, mapColors } from './mapStyle';

/** The names of places. */
export function Bearings({ Anchor, scene, view, area }) {
  const { pickup, dropoff, me, cars, labels, holdsPin } = scene;
  const marks = [pickup, dropoff, me, holdsPin && view, ...cars].filter(Boolean);
  const route = pickup && dropoff && [pickup, dropoff];
  return declutter(labels, { marks, route }, view, area).map((label) => (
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
  ));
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
