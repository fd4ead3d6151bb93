import { MINUTE_MS } from '@ride/common/limits.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { NotificationCard } from '../../components/account/NotificationCard';
import { Screen } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import {
  destinationOf,
  useInbox,
  useMarkRead,
  useOpenNotification,
} from '../../hooks/account/notifications';
import { useNow } from '../../hooks/screen/time';

const EMPTY = {
  icon: 'bell-outline',
  title: 'Nothing here yet',
  hint: 'Ride updates, review decisions and expiry reminders will be kept here.',
};

export function InboxScreen() {
  const inbox = useInbox();
  const markRead = useMarkRead();
  const openNotification = useOpenNotification();
  const now = useNow(MINUTE_MS);
  // Opening the inbox reads everything, but what was new stays marked until the person leaves.
  const [wereNew, setWereNew] = useState([]);
  const isNew = ({ id, readAt }) => !readAt || wereNew.includes(id);

  const unread = inbox.items.filter(({ readAt }) => !readAt).map(({ id }) => id);
  const readAll = useEffectEvent(() =>
    // If this fails they simply stay unread.
    markRead.attempt().then(
      () => setWereNew((earlier) => [...earlier, ...unread]),
      () => {},
    ),
  );
  // The stored copy may lack the latest news, which would be marked as read before it was seen.
  const newestUnread = inbox.isFetchedAfterMount && unread[0];
  useEffect(() => {
    if (newestUnread) readAll();
  }, [newestUnread]);

  return (
    <Screen scroll={false}>
      <PagedList
        query={inbox}
        empty={EMPTY}
        renderItem={(notification) => (
          <NotificationCard
            notification={notification}
            isNew={isNew(notification)}
            now={now}
            onPress={destinationOf(notification) && (() => openNotification(notification))}
          />
        )}
      />
    </Screen>
  );
}
