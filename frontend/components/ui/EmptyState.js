import { useTransition } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { renewReplies } from '../../services/server/queryClient';
import { colors, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills the room when there is nothing to show. `action` holds a Button's props. */
export function EmptyState({ icon, title, hint, action, children }) {
  return (
    <View style={styles.centre}>
      <Icon name={icon} size={56} color="faint" />
      <Text variant="section" heading center>
        {title}
      </Text>
      {hint && (
        <Text color="muted" center style={styles.hint}>
          {hint}
        </Text>
      )}
      {action && <Button style={[styles.action, styles.wide]} {...action} />}
      {children}
    </View>
  );
}

/** Stands in for a part that could not be drawn. `wayOut` holds a second Button's props. */
export function Crashed({ onRetry, wayOut }) {
  const [loading, start] = useTransition();
  // A stored reply may be what broke it.
  const retry = () => start(() => renewReplies().then(() => onRetry()));
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="This could not be shown"
      hint="Your rides and documents are safe. Check your connection and try again."
      action={{ label: 'Try again', loading, onPress: retry }}
    >
      {wayOut ? <Button variant="secondary" style={styles.wide} {...wayOut} /> : null}
    </EmptyState>
  );
}

/** A centred spinner. `label` is for screen readers. */
export function Loading({ label = 'Loading', style }) {
  return (
    <View style={[styles.centre, style]}>
      <ActivityIndicator aria-label={label} size="large" color={colors.ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  hint: { maxWidth: 300 },
  action: { marginTop: space.md },
  wide: { minWidth: 200, paddingHorizontal: space.xxl },
});
