import { PUSH_CHANNELS } from '@ride/common/notifications.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { api } from '../server/api';
import { socket } from '../server/socket';

const RINGING_BUZZ_MS = [0, 600, 300, 600, 300, 600];

async function createChannels() {
  const { general, request } = PUSH_CHANNELS;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(general.id, { name: general.name, importance });
  await Notifications.setNotificationChannelAsync(request.id, {
    name: request.name,
    importance,
    sound: request.sound,
    vibrationPattern: RINGING_BUZZ_MS,
  });
}

/** With the app open, the socket brings the same news, so a push shows only while that is down. */
export const handleForegroundPushes = () =>
  Notifications.setNotificationHandler({
    async handleNotification() {
      const show = !socket.connected;
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: show,
        shouldSetBadge: false,
      };
    },
  });

/** Resolves to whether this phone will get pushes. The inbox works either way. */
export async function registerForPush() {
  try {
    // Android asks for permission only once a channel exists.
    if (Platform.OS === 'android') await createChannels();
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
