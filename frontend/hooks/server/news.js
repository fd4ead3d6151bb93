import { NOTIFICATION_KINDS } from '@ride/common/notifications.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSocketDown } from '../../context/connectivity';
import { refresh, useApiQuery } from './api';
import { useSocketEvent } from './socket';

/** While the socket is down, finds new notifications by asking the inbox for its latest. */
function usePolledNews(onNews) {
  const down = useSocketDown();
  const { data } = useApiQuery('/notifications', {
    queryKey: ['notifications', 'latest', down],
    params: { limit: 1 },
    enabled: down,
    live: true,
    gcTime: 0,
  });
  const tell = useEffectEvent(onNews);
  const known = useRef(data);
  useEffect(() => {
    const [before, latest] = [known.current, data?.[0]];
    known.current = data;
    if (!before || !latest || latest.id === before[0]?.id) return;
    // Other news may have come between two polls, with no event to say what changed.
    refresh();
    tell(latest);
  }, [data]);
}

/** Refreshes what each new notification concerns, and calls `onNews(notification)`. */
export function useNews(onNews) {
  usePolledNews(onNews);
  useSocketEvent('score:changed', () => refresh('/me/driver-summary', '/me/trust-score'));
  useSocketEvent('notification', (notification) => {
    refresh('/notifications', ...(NOTIFICATION_KINDS[notification.kind]?.refreshes ?? ['/']));
    onNews(notification);
  });
}
