import { Pressable } from 'react-native';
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
      style={(state) => [style, dimming(state)]}
      {...(role !== 'button' && !props.disabled && onSpace(press))}
      {...props}
    />
  );
}
