import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../context/connectivity';
import { useToast } from '../../context/feedback';
import { useTimeZoneSync } from '../../hooks/account/account';
import { refresh } from '../../hooks/server/api';
import { useOpenNotification } from '../../hooks/account/notifications';
import { useSocketConnection, useSocketEvent } from '../../hooks/server/socket';
import { onPushTapped, registerForPush } from '../../services/alerts/push';

// The screens on which each kind of news is plain to see already.
const SHOWN_ON = { ride_update: ['Ride'], ride_message: ['Ride', 'Messages'] };

const isInView = ({ kind, data }, route) =>
  SHOWN_ON[kind]?.includes(route?.name) && route.params?.rideId === data?.rideId;

/** Everything that listens while someone is signed in. Draws nothing. */
export function LiveUpdates() {
  const navigator = use(NavigationContainerRefContext);
  const online = useOnline();
  const toast = useToast();
  const openNotification = useOpenNotification();
  const onTap = useEffectEvent(openNotification);

  useSocketConnection();
  useTimeZoneSync();

  useSocketEvent('notification', (notification) => {
    const { title, body } = notification;
    if (!isInView(notification, navigator.getCurrentRoute())) {
      toast.show({ title, body, tone: 'waiting', onPress: () => openNotification(notification) });
    }
    refresh();
  });

  useEffect(() => {
    if (online) registerForPush();
  }, [online]);

  useEffect(() => onPushTapped((push) => onTap(push)), []);

  // Nothing meant for this person stays on show after they sign out.
  useEffect(() => toast.clear, [toast]);

  return null;
}
