import { NOTIFICATION_KINDS } from '@ride/common/notifications.js';
import { api } from '../../services/server/api';
import { useChosenFleetId } from '../fleets/fleets';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';
import { useOpen } from '../screen/navigation';

export const useInbox = () => usePagedQuery('/notifications', { keep: true });

export const useUnreadCount = () =>
  useApiQuery('/notifications/unread', { keep: true }).data?.count ?? 0;

export const useMarkRead = () =>
  useWrite(() => api.put('/notifications/read', undefined, { bestEffort: true }), {
    refreshes: ['/notifications'],
    whileInactive: true,
  });

export const destinationOf = ({ kind, data }) => NOTIFICATION_KINDS[kind]?.opens?.(data);

export function useOpenNotification() {
  const open = useOpen();
  const [, chooseFleet] = useChosenFleetId();
  return (notification) => {
    // An operator with several fleets must land on the roster that the notice is about.
    if (notification.data?.rosterId) chooseFleet(notification.data.rosterId);
    open(...(destinationOf(notification) ?? ['Inbox']));
  };
}
