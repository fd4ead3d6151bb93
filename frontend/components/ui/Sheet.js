import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, space } from '../../theme';
import { IconButton } from './Button';
import { Inline, Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * A panel that rises over the screen while `visible`. Its children scroll.
 * - header, footer: pinned above and beneath them
 * - tall: fills the screen, so that it holds still while its content changes
 */
export function Sheet({ visible, onClose, title, header, footer, tall, children }) {
  const { bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay
      role="dialog"
      label={title}
      onClose={onClose}
      arrival="rise"
      placement={styles.placement}
      style={[styles.sheet, tall && styles.fill, { paddingBottom: bottom + space.gutter }]}
    >
      <View style={styles.handle} />
      <Inline style={styles.padded}>
        <Text variant="header" heading style={styles.fill}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Inline>
      {header && <View style={styles.padded}>{header}</View>}
      <ScrollView
        // Lets a keyboard scroll a sheet that holds no controls.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && (
        <Stack gap={space.sm} style={styles.padded}>
          {footer}
        </Stack>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', paddingTop: space.xl, overflow: 'hidden' },
  sheet: {
    ...column,
    gap: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  padded: { paddingHorizontal: space.sheet },
  content: { gap: space.md, paddingHorizontal: space.sheet, paddingVertical: space.xs },
});
