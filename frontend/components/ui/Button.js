import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, shadows, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: tones.ink,
  secondary: { fill: colors.card, text: colors.ink, edge: colors.border },
  grey: { fill: colors.hairline, text: colors.ink },
  destructive: tones.bad,
  plain: { fill: 'transparent', text: colors.link },
};
const DISABLED = { fill: colors.border, text: colors.muted };

/**
 * A button with words. Other props go to its Touchable.
 * - variant: primary, secondary, grey, destructive or plain
 * - small: the least height that a thumb needs; grow: shares a row with its neighbours
 * - write: a `useWrite`. The button spins while that runs, and is disabled when it cannot run
 * - loading: spins for any other reason
 * - accessibilityLabel: for a label that is unclear out of its context
 */
export function Button({ label, variant = 'primary', icon, small, grow, write, style, ...props }) {
  const { loading = write?.pending, disabled, accessibilityLabel, ...touchable } = props;
  const blocked = Boolean(disabled || loading || write?.disabled);
  const resting = variant === 'plain' ? { ...DISABLED, fill: 'transparent' } : DISABLED;
  const { fill, text, edge = fill } = blocked && !loading ? resting : VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      disabled={blocked}
      aria-busy={Boolean(loading)}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: fill, borderColor: edge },
        style,
      ]}
      {...touchable}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon name={icon} size={small ? 18 : 20} color={text} />
      )}
      <Text variant={small ? 'label' : 'row'} color={text} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A round button with only an icon, so it needs a `label` for screen readers.
 * - variant: grey, primary, plain, or floating for use over a map
 * - children: drawn over it, such as a badge
 */
export function IconButton({ icon, variant = 'grey', color, children, style, ...props }) {
  return (
    <Touchable
      style={[styles.round, styles[variant], props.disabled && styles.faded, style]}
      {...props}
    >
      <Icon name={icon} size={22} color={color ?? (variant === 'primary' ? 'onInk' : 'ink')} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.card,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1.5,
  },
  small: { minHeight: size.touch, borderRadius: radius.small },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grey: { backgroundColor: colors.hairline },
  primary: { backgroundColor: colors.ink },
  floating: { backgroundColor: colors.card, ...shadows.floating },
  faded: { opacity: 0.4 },
});
