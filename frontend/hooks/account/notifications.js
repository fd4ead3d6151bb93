import { api } from '../../services/server/api';
import { destinationOf } from '../../utils/notifications';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';
import { useOpen } from '../screen/navigation';

export const useInbox = () => usePagedQuery('/notifications', { keep: true });

export const useUnreadCount = () =>
  useApiQuery('/notifications/unread', { keep: true }).data?.count ?? 0;

export const useMarkRead = () =>
  useWrite(() => api.put('/notifications/read'), { refreshes: ['/notifications'] });

export function useOpenNotification() {
  const open = useOpen();
  return (notification) => open(...(destinationOf(notification) ?? ['Inbox']));
}
