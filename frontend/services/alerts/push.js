import { PUSH_CHANNELS } from '@ride/common/notifications.js';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { isCoveredBySystem } from '../otherApps/systemSheet';
import { api } from '../server/api';
import { socket } from '../server/socket';

// A pause and a buzz, for as long as the sound lasts.
const RINGING_BUZZ_MS = Array(20).fill([900, 600]).flat();

async function createChannels() {
  const { general, request } = PUSH_CHANNELS;
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(general.id, { name: general.name, importance });
  await Notifications.setNotificationChannelAsync(request.id, {
    name: request.name,
    importance,
    sound: request.sound,
    // An alarm has its own volume, and sounds on a silenced phone.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    vibrationPattern: RINGING_BUZZ_MS,
  });
  // A channel's sound cannot be changed, so the one above replaced this.
  await Notifications.deleteNotificationChannelAsync('ride_requests');
}

/** An open app shows the socket's news itself, so a push shows only when it cannot. */
export const handleForegroundPushes = () =>
  Notifications.setNotificationHandler({
    async handleNotification() {
      const show = !socket.connected || isCoveredBySystem();
      return {
        shouldShowBanner: show,
        shouldShowList: show,
        shouldPlaySound: !socket.connected,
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

export const arePushesRefused = async () =>
  (await Notifications.getPermissionsAsync()).status === 'denied';

/** Clears this app's pushes from the phone. The inbox still has them. */
export const dismissPushes = () => Notifications.dismissAllNotificationsAsync().catch(() => {});

/** Works even when the server could not be told, so the next person sees none of these pushes. */
export const stopPush = () =>
  Promise.allSettled([Notifications.unregisterForNotificationsAsync(), dismissPushes()]);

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
