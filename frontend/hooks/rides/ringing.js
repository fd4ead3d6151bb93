import { useEffect } from 'react';
import { startVibrating } from '../../services/alerts/haptics';
import { startRinging } from '../../services/alerts/ringtone';
import { useStored } from '../screen/stored';

/** Whether requests ring aloud on this phone, as `[on, set, loaded]`. */
export const useRequestSound = () => useStored('requestSound', true);

/** Rings and vibrates while `ringing`. Muted, it still vibrates. */
export function useRinging(ringing) {
  const [aloud, , loaded] = useRequestSound();
  useEffect(() => {
    if (ringing) return startVibrating();
  }, [ringing]);
  useEffect(() => {
    if (ringing && loaded && aloud) return startRinging();
  }, [ringing, loaded, aloud]);
}
