import { api } from '../../services/server/api';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';
import { useSearchedList } from '../server/search';

export const useUserSearch = (typed) => useSearchedList('/users', typed);

export const useAccount = (userId) => useApiQuery(`/users/${userId}`);

export const useRatingComments = (userId) => usePagedQuery(`/users/${userId}/comments`);

export const useDeletionRequests = () => usePagedQuery('/deletion-requests');

export const useAuditEntries = (params) => usePagedQuery('/audit-entries', { params });

/** `step` is 'role', 'suspend', 'reinstate' or 'erase'. */
export const useAccountStep = (userId, step) =>
  useWrite((change) => api.put(`/users/${userId}/${step}`, change), {
    refreshes: ['/users', '/deletion-requests', '/audit-entries', '/me'],
  });
