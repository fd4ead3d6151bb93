import { api } from '../services/api';
import { destinationOf } from '../utils/notifications';
import { usePagedQuery, useWrite } from './api';
import { useOpen } from './navigation';

export const useInbox = () => usePagedQuery('/notifications', { keep: true });

export const useUnreadCount = () => useInbox().items.filter(({ readAt }) => !readAt).length;

export const useMarkRead = () =>
  useWrite(() => api.post('/notifications/read'), { refreshes: ['/notifications'] });

export function useOpenNotification() {
  const open = useOpen();
  return (notification) => open(...(destinationOf(notification) ?? ['Inbox']));
}
