import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// A browser cannot shrink text to fit, and would cut an amount such as £104.50 short.
const FULL_SIZE_LENGTH = 6;

/** A `value` over its `label`, tinted by `tone`. Tiles in an `Inline` share the width equally. */
export function StatTile({ value, label, icon, tone, onPress, style }) {
  const Frame = onPress ? Touchable : View;
  const { fill = colors.canvas, text } = tones[tone] ?? {};
  const words = String(value).split(' ');
  return (
    <Frame onPress={onPress} style={[styles.tile, { backgroundColor: fill }, style]}>
      {icon && <Icon name={icon} size={18} color={text ?? 'muted'} />}
      <Text
        variant="section"
        color={text}
        center
        numberOfLines={words.length}
        adjustsFontSizeToFit
        style={words.some((word) => word.length > FULL_SIZE_LENGTH) && styles.long}
      >
        {value}
      </Text>
      <Text variant="meta" color={text} center>
        {label}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  long: { fontSize: 14 },
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.card,
  },
});
