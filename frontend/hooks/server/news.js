import { NOTIFICATION_KINDS } from '@ride/common/notifications.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useSocketDown } from '../../context/connectivity';
import { queryClient } from '../../services/server/queryClient';
import { keyOf, refresh, useApiQuery } from './api';
import { useSocketEvent } from './socket';

const INBOX = [...keyOf('/notifications'), 'pages'];
const UNREAD = keyOf('/notifications/unread');

const unreadNow = () => queryClient.getQueryData(UNREAD)?.count;
const inboxNow = () => queryClient.getQueryData(INBOX)?.pages[0].data ?? [];

const outdatedBy = ({ kind }) => NOTIFICATION_KINDS[kind]?.refreshes ?? ['/'];

/** The event holds all that the inbox and its count need, so neither is usually fetched again. */
function addToInbox(notification) {
  const { pages: [first, ...older] = [], pageParams } = queryClient.getQueryData(INBOX) ?? {};
  // A reply that is on its way, or has just come, may or may not have counted it already.
  const isInDoubt =
    queryClient.isFetching({ queryKey: ['notifications'] }) ||
    first?.data.some(({ id }) => id === notification.id);
  if (!first || isInDoubt) return refresh('/notifications');
  const pages = [{ ...first, data: [notification, ...first.data] }, ...older];
  queryClient.setQueryData(INBOX, { pages, pageParams });
  queryClient.setQueryData(UNREAD, (unread) => unread && { ...unread, count: unread.count + 1 });
}

/** Refreshes what the inbox's new arrivals concern, with their rides, whose events were missed too. */
async function refreshMissedNews() {
  const knownIds = inboxNow().map(({ id }) => id);
  await queryClient.refetchQueries({ queryKey: INBOX });
  const missed = inboxNow().filter(({ id }) => !knownIds.includes(id));
  const rides = missed.flatMap(({ data }) => (data?.rideId ? `/rides/${data.rideId}` : []));
  refresh(...new Set([...missed.flatMap(outdatedBy), ...rides]));
}

/** News that the socket missed leaves the server's unread count ahead of this phone's. */
export async function refreshIfNewsWasMissed() {
  const known = unreadNow();
  await refresh('/notifications/unread');
  if (unreadNow() !== known) refreshMissedNews();
}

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
    refresh('/');
    tell(latest);
  }, [data]);
}

/** Refreshes what each new notification concerns, and calls `onNews(notification)`. */
export function useNews(onNews) {
  usePolledNews(onNews);
  useSocketEvent('score:changed', () => refresh('/me/driver-summary', '/me/trust-score'));
  useSocketEvent('notification', (notification) => {
    addToInbox(notification);
    refresh(...outdatedBy(notification));
    onNews(notification);
  });
}
