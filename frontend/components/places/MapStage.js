import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, column, radius, shadows, space } from '../../theme';
import { Stack, useBottomInset } from '../ui';
import { LabelledMap } from './LabelledMap';

// On a short phone, or with large text, the sheet needs the room more than the map does.
const CRAMPED_HEIGHT = 700;
const CRAMPED_EXTRA = 0.12;

/**
 * A full map under a fixed sheet, which scrolls beyond `share` of the height.
 * `top` floats over the map, and `corner` just above the sheet.
 */
export function MapStage({ map, top, corner, header, footer, share = 0.62, fixed, children }) {
  const inset = useBottomInset();
  const { height, fontScale } = useWindowDimensions();
  const percent = 100 * (share + (height / fontScale < CRAMPED_HEIGHT ? CRAMPED_EXTRA : 0));
  const [covered, setCovered] = useState({ top: 0, bottom: 0 });
  // A screen that is hidden behind another measures nothing, and should keep its framing.
  const measure =
    (edge) =>
    ({ nativeEvent: { layout } }) =>
      layout.width > 0 && setCovered((edges) => ({ ...edges, [edge]: layout.height }));

  return (
    <View style={styles.stage}>
      <LabelledMap {...map} inset={covered} />
      <View style={styles.top} onLayout={measure('top')}>
        {top && <View style={styles.floating}>{top}</View>}
      </View>
      <Stack gap={space.sm} align="flex-end" style={styles.corner}>
        {corner}
      </Stack>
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
    justifyContent: 'flex-end',
    padding: space.gutter,
    // Clear of the map's credit line.
    paddingBottom: space.xl,
    pointerEvents: 'box-none',
  },
  sheet: {
    ...column,
    ...shadows.floating,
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
