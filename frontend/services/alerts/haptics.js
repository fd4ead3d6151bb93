import * as Haptics from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const PULSE_MS = 600;
const PULSE_EVERY_MS = 1500;

// A browser logs an error if a page vibrates before it has been touched.
const mayBuzz = () => Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive;

export async function buzzForStep() {
  if (!mayBuzz()) return;
  // A device with no motor has nothing to tell the user.
  await Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
}

/** Vibrates like a call. Returns a way to stop. */
export function startVibrating() {
  const pulse = () => mayBuzz() && Vibration.vibrate(PULSE_MS);
  pulse();
  const timer = setInterval(pulse, PULSE_EVERY_MS);
  return () => clearInterval(timer);
}
