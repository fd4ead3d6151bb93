import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, radius, space } from '../../theme';
import { IconButton } from './Button';
import { Inline, Stack } from './layout';
import { Text } from './Text';

/** A sheet over the screen. Its content scrolls, and `footer` stays pinned beneath it. */
export function Sheet({ visible, onClose, title, header, footer, tall, children }) {
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={[styles.frame, tall && styles.tall]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { paddingBottom: bottom + space.gutter }]}
        >
          <View style={styles.handle} />
          <Inline style={styles.padded}>
            <Text variant="header" heading style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          {header && <View style={styles.padded}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <Stack gap={space.sm} style={styles.padded}>
              {footer}
            </Stack>
          )}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.xl },
  frame: { ...column, maxHeight: '100%', boxShadow: 'none', shadowOpacity: 0 },
  tall: { flex: 1 },
  sheet: {
    flexGrow: 1,
    flexShrink: 1,
    gap: space.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  title: { flex: 1 },
  padded: { paddingHorizontal: space.sheet },
  content: { gap: space.md, paddingHorizontal: space.sheet, paddingVertical: space.xs },
});
