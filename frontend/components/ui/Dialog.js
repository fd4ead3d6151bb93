import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Inline, Stack } from './layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

/**
 * A question with two equal answers. For a plain yes or no, `useConfirm` is shorter.
 * - title: names the action. If it changes while the question is open, because what lies beneath
 *   has changed, the question keeps the words, fields and action that it was opened with
 * - message, icon, children: shown with the title
 * - confirmLabel, onConfirm, cancelLabel, onCancel: the two answers
 * - destructive: draws it in red
 * - write, disabled: as on the confirming Button
 */
export const Dialog = ({ visible, ...props }) => (visible ? <OpenDialog {...props} /> : null);

function OpenDialog({ write, ...latest }) {
  const [first] = useState(latest);
  const asked = latest.title === first.title ? latest : first;
  const { title, message, icon, destructive, disabled, children } = asked;
  const { confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel } = asked;
  return (
    <Overlay
      role="alertdialog"
      label={title}
      onClose={onCancel}
      arrival="lift"
      placement={styles.placement}
      style={styles.dialog}
    >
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
    </Overlay>
  );
}

const styles = StyleSheet.create({
  placement: { alignItems: 'center', justifyContent: 'center', padding: space.gutter },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: space.sheet,
    padding: space.sheet,
    borderRadius: radius.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: space.gutter },
});
