import { useEffect, useEffectEvent } from 'react';
import { useOnline } from '../../context/connectivity';
import { useToast } from '../../context/feedback';
import { useTimeZoneSync } from '../../hooks/account';
import { refresh } from '../../hooks/api';
import { useOpenNotification } from '../../hooks/notifications';
import { useSocketConnection, useSocketEvent } from '../../hooks/socket';
import { onPushTapped, registerForPush } from '../../services/push';

/** Everything that listens while someone is signed in. Draws nothing. */
export function LiveUpdates() {
  const online = useOnline();
  const toast = useToast();
  const openNotification = useOpenNotification();
  const onTap = useEffectEvent(openNotification);

  useSocketConnection();
  useTimeZoneSync();

  useSocketEvent('notification', (notification) => {
    const { title, body } = notification;
    toast.show({ title, body, tone: 'waiting', onPress: () => openNotification(notification) });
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
