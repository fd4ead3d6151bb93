import { useEffect } from 'react';
import { startVibrating } from '../../services/alerts/haptics';
import { startRinging } from '../../services/alerts/ringtone';
import { useStored } from '../screen/stored';

/** Whether requests ring aloud on this phone, as `[on, set, loaded]`. */
export const useRequestSound = () => useStored('requestSound', true);

/** Rings and vibrates for as long as its component is on show. Muted, it still vibrates. */
export function useRinging() {
  const [aloud, , loaded] = useRequestSound();
  useEffect(() => startVibrating(), []);
  useEffect(() => {
    if (loaded && aloud) return startRinging();
  }, [loaded, aloud]);
}
