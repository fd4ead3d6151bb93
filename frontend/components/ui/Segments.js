import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One of a few equal choices. `options` is `[{value, label}]`. */
export function Segments({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[styles.segment, active && styles.active]}
          >
            <Text
              variant="label"
              color={active ? 'onInk' : 'body'}
              center
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
  },
  active: { backgroundColor: colors.ink },
});
