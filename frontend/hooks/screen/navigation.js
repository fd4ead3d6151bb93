import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useMode } from '../../context/mode';
import { refresh } from '../server/api';

/** `open(name, params)` shows any screen: as its tab if the mode has one, else on the stack. */
export function useOpen() {
  const navigation = useNavigation();
  const { tabs } = useMode();
  return useCallback(
    (name, params) =>
      tabs.includes(name)
        ? navigation.navigate('Tabs', { screen: name, params }, { pop: true })
        : navigation.navigate(name, params),
    [navigation, tabs],
  );
}

/** A screen stays mounted behind others, so coming back to it would not otherwise refetch. */
export function useRefreshOnFocus(path) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('focus', () => refresh(path)), [navigation, path]);
}
