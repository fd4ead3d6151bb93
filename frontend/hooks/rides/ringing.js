import { useEffect, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';
import { startVibrating } from '../../services/alerts/haptics';
import { dismissPushes } from '../../services/alerts/push';
import { startRinging } from '../../services/alerts/ringtone';
import { useStored } from '../screen/stored';

/** Whether requests ring aloud on this phone, as `[on, set, loaded]`. */
export const useRequestSound = () => useStored('requestSound', true);

function onAppStateChange(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// In the background a phone's timers freeze, so a ring could not stop, and the push rings instead.
// A browser has no pushes, so a hidden page still rings.
const mayRing = () => Platform.OS === 'web' || AppState.currentState === 'active';

/** Rings and vibrates while a request is waiting. Muted, it still vibrates. */
export function useRinging(isWaiting) {
  const [aloud, , loaded] = useRequestSound();
  const ringing = useSyncExternalStore(onAppStateChange, mayRing) && isWaiting;
  useEffect(() => {
    if (!ringing) return undefined;
    // Or the request's push would go on ringing too.
    dismissPushes();
    return startVibrating();
  }, [ringing]);
  useEffect(() => {
    if (ringing && loaded && aloud) return startRinging();
  }, [ringing, loaded, aloud]);
}
