import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, shadows, space, tones } from '../../theme';
import { Arriving, IconButton, Text, Touchable } from '../ui';

// A plain confirmation goes sooner than something to read or tap.
const GLANCE_MS = 2500;
const READ_MS = 6000;
// Clear of a strip and the header, whose buttons must stay within reach.
const TOP = 84;

export function Toast({ title, body, tone = 'good', onPress, onClose }) {
  const top = useSafeAreaInsets().top + TOP;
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
          <Text variant="row">{title}</Text>
          {body ? <Text numberOfLines={3}>{body}</Text> : null}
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
    paddingHorizontal: space.md,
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
  words: { flex: 1, gap: 2, padding: space.card, paddingRight: 0 },
});
