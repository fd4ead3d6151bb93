import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';

/** Android's back button closes the overlay rather than the screen behind it. */
export function useModalKeys(_panel, onClose) {
  const close = useEffectEvent(onClose);

  // The field that opened the keyboard is now covered.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
