import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, shadows, size, space, tones } from '../../theme';
import { Arriving, IconButton, Text, Touchable } from '../ui';

// A plain confirmation goes sooner than something to read or tap.
const GLANCE_MS = 2500;
const READ_MS = 6000;

/** Takes the place of the header's title, so that it hides neither the screen nor Back. */
export function Toast({ title, body, tone = 'good', onPress, onClose }) {
  const { top } = useSafeAreaInsets();
  const shownMs = tone === 'good' && !onPress ? GLANCE_MS : READ_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility([title, body].filter(Boolean).join('. '));
    const timer = setTimeout(onClose, shownMs);
    return () => clearTimeout(timer);
  }, [title, body, onClose, shownMs]);

  function follow() {
    onClose();
    onPress?.();
  }

  return (
    <View style={[styles.layer, { top }]}>
      <Arriving
        by="drop"
        role="status"
        style={[styles.toast, { borderLeftColor: tones[tone].text }]}
      >
        <Touchable onPress={follow} style={styles.words}>
          {/* One that can be tapped may be cut short, since the screen that it opens says it all. */}
          <Text numberOfLines={onPress && 3} style={styles.lines}>
            <Text variant="label" style={styles.lines}>
              {title}
            </Text>
            {body ? `\n${body}` : null}
          </Text>
        </Touchable>
        <IconButton icon="close" variant="plain" color="muted" label="Hide" onPress={onClose} />
      </Arriving>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...column,
    position: 'absolute',
    paddingTop: 2,
    paddingLeft: size.touch + space.sm,
    paddingRight: space.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.small,
    borderLeftWidth: 5,
    backgroundColor: colors.card,
  },
  lines: { fontSize: 13, lineHeight: 17 },
  words: {
    flex: 1,
    minHeight: size.control,
    justifyContent: 'center',
    paddingVertical: 2,
    paddingLeft: 10,
  },
});
