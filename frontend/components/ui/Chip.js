import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A status in one of the theme's tones: an icon and a word, so colour never carries it alone. */
export function Chip({ label, icon, tone = 'neutral', style }) {
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="meta" color={text} style={styles.word}>
        {label}
      </Text>
    </View>
  );
}

/** A small grey fact, such as a seat count. */
export const Tag = (props) => <Chip style={styles.tag} {...props} />;

/**
 * A small rounded button.
 * - selected: draws it black. Given at all, it makes the pill a checkbox
 * - menu: it opens a list, and shows an arrow
 */
export function Pill({ label, icon, menu, selected, accessibilityLabel, style, ...props }) {
  const color = selected ? 'onInk' : 'ink';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      {...(selected !== undefined && !menu && { role: 'checkbox', 'aria-checked': selected })}
      style={[styles.pill, selected && styles.selected, props.disabled && styles.faded, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} numberOfLines={1} style={styles.shrink}>
        {label}
      </Text>
      {menu && <Icon name="chevron-down" size={18} color={color} style={styles.chevron} />}
    </Touchable>
  );
}

/** One line of pills, which scrolls sideways. */
export const PillStrip = ({ children }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.strip}
    contentContainerStyle={styles.pills}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  word: { fontWeight: '700', flexShrink: 1 },
  tag: { borderRadius: radius.tag, paddingHorizontal: space.sm },
  pill: {
    minHeight: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
  faded: { opacity: 0.5 },
  chevron: { marginLeft: -2, marginRight: -6 },
  strip: { flexGrow: 0, flexShrink: 0 },
  pills: { gap: space.sm },
  shrink: { flexShrink: 1 },
});
