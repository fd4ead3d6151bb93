import { NavigationContainerRefContext } from '@react-navigation/native';
import { NOTIFICATION_KINDS } from '@ride/common/notifications.js';
import { use, useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../context/connectivity';
import { useToast } from '../../context/feedback';
import { useTimeZoneSync } from '../../hooks/account/account';
import { useOpenNotification } from '../../hooks/account/notifications';
import { useNews } from '../../hooks/server/news';
import { useSocketConnection } from '../../hooks/server/connection';
import { onPushTapped, registerForPush } from '../../services/alerts/push';

function isInView({ kind, data }, route) {
  const { followsRide, evidentOn } = NOTIFICATION_KINDS[kind] ?? {};
  return followsRide || (evidentOn === route.name && route.params?.rideId === data?.rideId);
}

/** Everything that listens while someone is signed in. Draws nothing. */
export function LiveUpdates() {
  const navigator = use(NavigationContainerRefContext);
  const online = useOnline();
  const toast = useToast();
  const openNotification = useOpenNotification();
  const onTap = useEffectEvent(openNotification);

  useSocketConnection();
  useTimeZoneSync();

  useNews((notification) => {
    const { title, body } = notification;
    if (!isInView(notification, navigator.getCurrentRoute())) {
      toast.show({ title, body, tone: 'waiting', onPress: () => openNotification(notification) });
    }
  });

  useEffect(() => {
    if (online) registerForPush();
  }, [online]);

  useEffect(() => onPushTapped((push) => onTap(push)), []);

  // Nothing meant for this person stays on show after they sign out.
  useEffect(() => toast.clear, [toast]);

  return null;
}
