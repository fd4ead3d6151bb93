import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

/** A browser only stacks inactive tabs behind the active one, where the Tab key still finds them. */
export function HiddenUnlessFocused({ fill, children }) {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <View style={{ visibility, flex: fill ? 1 : undefined, zIndex: fill ? 0 : 1 }}>{children}</View>
  );
}
