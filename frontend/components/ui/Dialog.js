import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Inline, Stack } from './layout';
import { Text } from './Text';

/** A question with two equal answers. For a plain yes or no, `useConfirm` is shorter. */
export function Dialog({ visible, title, message, icon, destructive, children, ...answers }) {
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel, disabled, write } = answers;
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel="Dismiss"
        style={styles.wrapper}
        contentContainerStyle={styles.frame}
      >
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Stack align="center" gap={space.sm}>
              <IconCircle
                name={icon ?? (destructive ? 'alert-outline' : 'help')}
                tone={destructive ? 'bad' : 'waiting'}
                size={56}
              />
              <Text variant="section" heading center>
                {title}
              </Text>
              {message && <Text center>{message}</Text>}
            </Stack>
            {children}
          </ScrollView>
          <Inline align="stretch">
            <Button grow variant="secondary" label={cancelLabel} onPress={onCancel} />
            <Button
              grow
              variant={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              disabled={disabled}
              write={write}
              onPress={onConfirm}
            />
          </Inline>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', padding: space.gutter },
  frame: { width: '100%', maxWidth: 400, maxHeight: '100%', borderRadius: radius.dialog },
  dialog: {
    flexShrink: 1,
    gap: space.sheet,
    padding: space.sheet,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: space.gutter },
});
