import { Pressable, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import { onSpace } from './keys';

const dimming = ({ pressed, hovered }) => (pressed || hovered) && { opacity: pressed ? 0.6 : 0.88 };

/** Anything that can be tapped: a button to assistive technology, and dimmed while pressed. */
export function Touchable({ label, role = 'button', onPress, style, ...props }) {
  // Handlers often take an optional argument, which the press event must not fill.
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      style={(state) => [styles.focusRing, style, dimming(state)]}
      {...(role !== 'button' && !props.disabled && onSpace(press))}
      {...props}
    />
  );
}

// A browser's own ring is black and tight, so it would vanish on a black button.
const styles = StyleSheet.create({ focusRing: { outlineColor: colors.link, outlineOffset: 2 } });
