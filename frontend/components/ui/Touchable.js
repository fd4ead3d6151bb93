import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { onSpace } from './keys';

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touchable({ label, role = 'button', onPress, style, ...props }) {
  // Handlers often take an optional argument, which the press event must not fill.
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [styles.focusRing, style, pressed && styles.pressed]}
      {...(role !== 'button' && !props.disabled && onSpace(press))}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  // A browser's own ring is black and tight, so it would vanish on a black button.
  focusRing: { outlineColor: colors.link, outlineOffset: 2 },
});
