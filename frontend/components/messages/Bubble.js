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

/** A message of the outbox. Without `onRetry` it can only be discarded. */
export function UnsentBubble({ message: { text, sending, error }, onRetry, onDiscard }) {
  const online = useOnline();
  const failure = error?.status < 500 ? 'Not sent' : 'Not confirmed';
  return (
    <Stack gap={space.xs} align="flex-end">
      <Bubble mine text={text} caption={sending ? 'Sending…' : failure} style={styles.unsent} />
      {!sending && (
        <>
          {error && (
            <Text variant="meta" color="danger" role="alert" style={styles.cause}>
              {error.message}
            </Text>
          )}
          <Inline>
            <Button small variant="plain" label="Discard" onPress={onDiscard} />
            {onRetry && (
              <Button
                small
                variant="secondary"
                icon="refresh"
                label="Retry"
                disabled={!online}
                onPress={onRetry}
              />
            )}
          </Inline>
        </>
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
  cause: { maxWidth: '82%', textAlign: 'right' },
});
