import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, column, radius, shadows, size, space } from '../../theme';
import { MIN_OPEN_HEIGHT } from '../map/camera';
import { RideMap } from '../map/RideMap';
import { IconButton, Stack, useBottomInset } from '../ui';

// On a short phone, or with large text, the sheet needs the room more than the map does.
const CRAMPED_HEIGHT = 700;
const CRAMPED_EXTRA = 0.12;
const CREDIT_HEIGHT = 22;

/**
 * A full map under a fixed sheet, which scrolls beyond `share` of the height.
 * `top` floats over the map, and `corner` just above the sheet. The map frames the trip clear of
 * both, and of a passing `notice` as far as there is room. Once the user has moved it, a button
 * brings the trip back.
 */
export function MapStage({ map, top, notice, corner, header, footer, children, ...sheet }) {
  const { share = 0.62, fixed } = sheet;
  const inset = useBottomInset();
  const { width, height, fontScale } = useWindowDimensions();
  const percent = 100 * (share + (height / fontScale < CRAMPED_HEIGHT ? CRAMPED_EXTRA : 0));
  const [covered, setCovered] = useState({ top: 0, bottom: 0, notice: 0, spare: 0 });
  const [resumed, setResumed] = useState(0);
  const frameKey = `${map.frameKey} ${resumed}`;
  const [pannedFrom, setPannedFrom] = useState(null);
  if (pannedFrom && pannedFrom !== frameKey) setPannedFrom(null);

  // A screen that is hidden behind another measures nothing, and should keep its framing.
  const measure =
    (part, read = ({ height }) => height) =>
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 && setCovered((parts) => ({ ...parts, [part]: read(layout) }));
  const margin = space.gutter + Math.max(0, width - size.column) / 2;
  const measureCorner = measure('corner', (buttons) => ({
    width: buttons.width + margin,
    height: buttons.height + CREDIT_HEIGHT,
  }));
  const measureSpare = measure('spare', (open) => open.height - MIN_OPEN_HEIGHT);
  const noticeHeight = notice ? Math.min(covered.notice, covered.spare) : 0;

  return (
    <View style={styles.stage}>
      <RideMap
        {...map}
        frameKey={frameKey}
        inset={{
          top: covered.top + noticeHeight,
          bottom: covered.bottom,
          corner: corner ? covered.corner : undefined,
        }}
        onPan={() => setPannedFrom(frameKey)}
      />
      <View style={styles.top} onLayout={measure('top')}>
        {top && <View style={styles.floating}>{top}</View>}
      </View>
      <View style={styles.corner} onLayout={measureSpare}>
        {notice && (
          <View style={styles.notice} onLayout={measure('notice')}>
            {notice}
          </View>
        )}
        {pannedFrom && map.dropoff && (
          <IconButton
            icon="crosshairs-gps"
            variant="floating"
            color="link"
            label={map.movingMark ? 'Follow the car' : 'Show the whole trip'}
            onPress={() => setResumed(resumed + 1)}
          />
        )}
        {corner && <View onLayout={measureCorner}>{corner}</View>}
      </View>
      <View
        style={[
          styles.sheet,
          { [fixed ? 'height' : 'maxHeight']: `${percent}%`, paddingBottom: inset },
        ]}
        onLayout={measure('bottom')}
      >
        {header && <View style={[styles.padded, styles.header]}>{header}</View>}
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <Stack gap={space.sm} style={[styles.padded, styles.footer]}>
            {footer}
          </Stack>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  top: { ...column, pointerEvents: 'box-none' },
  floating: { padding: space.gutter, paddingBottom: 0, pointerEvents: 'box-none' },
  corner: {
    ...column,
    flex: 1,
    minHeight: MIN_OPEN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: CREDIT_HEIGHT,
    pointerEvents: 'box-none',
  },
  notice: {
    position: 'absolute',
    top: space.sm,
    left: space.gutter,
    right: space.gutter,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    ...column,
    ...shadows.floating,
    flexShrink: 1,
    paddingTop: space.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  padded: { paddingHorizontal: space.sheet },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.sheet, paddingBottom: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
});
