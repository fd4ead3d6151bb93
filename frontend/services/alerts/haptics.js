import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// A browser logs an error if a page vibrates before it has been touched.
const mayBuzz = () => Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive;

async function buzz(type) {
  // A device with no motor has nothing to tell the user.
  if (mayBuzz()) await Haptics.notificationAsync(type).catch(() => {});
}

export const buzzForRequest = () => buzz(Haptics.NotificationFeedbackType.Warning);
export const buzzForStep = () => buzz(Haptics.NotificationFeedbackType.Success);
