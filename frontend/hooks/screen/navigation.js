import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMode } from '../../context/mode';

/**
 * `open(name, params)` shows any screen: as its tab if the mode has one, else on the stack. It goes
 * back to one that is already open, since without `pop` React Navigation would move that screen to
 * the top, and a native stack cannot be reordered.
 */
export function useOpen() {
  const navigation = useNavigation();
  const { tabs } = useMode();
  return useCallback(
    (name, params) =>
      tabs.includes(name)
        ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
        : navigation.navigate(name, params, { pop: true }),
    [navigation, tabs],
  );
}
