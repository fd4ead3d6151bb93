import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { api } from '../server/api';

/** Resolves to whether this phone will get pushes. The inbox works either way. */
export async function registerForPush() {
  try {
    if (Platform.OS === 'android') {
      // Android asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync('default', {
        name: 'Rides and documents',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return false;
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    await api.post('/devices', { token, platform: Platform.OS });
    return true;
  } catch {
    // Expo Go on Android and builds without push credentials have no token to give.
    return false;
  }
}

/** Works even when the server could not be told, so the next person sees none of these pushes. */
export const stopPush = () =>
  Promise.allSettled([
    Notifications.unregisterForNotificationsAsync(),
    Notifications.dismissAllNotificationsAsync(),
  ]);

/** Calls back with `{kind, data}` for each tapped push, including one that opened the app. */
export function onPushTapped(listener) {
  const deliver = (response) => {
    Notifications.clearLastNotificationResponse();
    const { content, trigger } = response.notification.request;
    // Pushes sent straight through Apple or Google carry their data on the trigger.
    const { kind, ...data } = {
      ...trigger?.payload,
      ...trigger?.remoteMessage?.data,
      ...content.data,
    };
    listener({ kind, data });
  };
  const opener = Notifications.getLastNotificationResponse();
  if (opener) deliver(opener);
  const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
  return () => subscription.remove();
}
