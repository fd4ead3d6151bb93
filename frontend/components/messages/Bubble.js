import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../context/connectivity';
import { colors, radius, space } from '../../theme';
import { Button, Inline, Stack, Text } from '../ui';

/** One message. `caption` is the small line beneath its words. */
export const Bubble = ({ text, caption, mine, style }) => (
  <View style={[styles.bubble, mine && styles.mine, style]}>
    <Text color={mine ? 'onInk' : 'ink'} selectable>
      {text}
    </Text>
    <Text variant="meta" color={mine ? 'onInkMuted' : 'muted'}>
      {caption}
    </Text>
  </View>
);

/** Says why a message of the outbox is still there, or nothing while it is simply on its way. */
export function describeUnsent({ refusal, delayed }, online) {
  if (refusal) return 'Not sent';
  return delayed || !online ? 'Not sent yet' : null;
}

export function UnsentBubble({ message, onDiscard }) {
  const trouble = describeUnsent(message, useOnline());
  return (
    <Stack gap={space.xs} align="flex-end">
      <Bubble mine text={message.text} caption={trouble ?? 'Sending…'} style={styles.unsent} />
      {trouble && (
        <Inline>
          <Text variant="meta" color="danger" role="alert" style={styles.cause}>
            {message.refusal ?? 'It will go by itself as soon as it can.'}
          </Text>
          <Button small variant="plain" label="Discard" onPress={onDiscard} />
        </Inline>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingHorizontal: space.card,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.ink },
  unsent: { backgroundColor: colors.body },
  cause: { flexShrink: 1, textAlign: 'right' },
});
