import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** `action` holds a Button's props. */
export function EmptyState({ icon, title, hint, action }) {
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
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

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
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});
