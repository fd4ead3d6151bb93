import { QUEUE_POLL_MS } from '@ride/common/traffic.js';
import { api } from '../../services/server/api';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';

const CHECKS_POLL_MS = 2000;
const refreshes = ['/reviews', '/me/decisions', '/users'];

// Staff are not notified of new items.
export const useReviewQueue = () => usePagedQuery('/reviews', { refetchInterval: QUEUE_POLL_MS });

export const useMyDecisions = () => usePagedQuery('/me/decisions');

export const useReview = (id) =>
  useApiQuery(`/reviews/${id}`, {
    refetchInterval: ({ state }) => state.data?.checksState === 'waiting' && CHECKS_POLL_MS,
  });

export const useDecide = (id, outcome) =>
  useWrite(({ reason }) => api.put(`/reviews/${id}/decide`, { outcome, reason }), { refreshes });

export const useRevoke = (id) =>
  useWrite(({ reason }) => api.put(`/reviews/${id}/revoke`, { reason }), { refreshes });
