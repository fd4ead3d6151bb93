import { api } from '../services/api';
import { destinationOf } from '../utils/notifications';
import { useApiQuery, usePagedQuery, useWrite } from './api';
import { useOpen } from './navigation';

export const useInbox = () => usePagedQuery('/notifications', { keep: true });

export const useUnreadCount = () =>
  useApiQuery('/notifications/unread', { keep: true }).data?.count ?? 0;

export const useMarkRead = () =>
  useWrite(() => api.put('/notifications/read'), { refreshes: ['/notifications'] });

export function useOpenNotification() {
  const open = useOpen();
  return (notification) => open(...(destinationOf(notification) ?? ['Inbox']));
}
