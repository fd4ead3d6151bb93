import { QUEUE_POLL_MS } from '@ride/common/traffic.js';
import { api } from '../../services/server/api';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';

const CHECKS_POLL_MS = 2000;
const refreshes = ['/reviews', '/waiting', '/me/decisions', '/users'];

// Staff are not notified of new items.
export const useReviewQueue = () => usePagedQuery('/reviews', { refetchInterval: QUEUE_POLL_MS });

export const useMyDecisions = () => usePagedQuery('/me/decisions');

// Asking again brings a colleague's decision, and tells the server that the item is still open.
const pollingOf = (review) =>
  review?.checksState === 'waiting' ? CHECKS_POLL_MS : Boolean(review?.open) && QUEUE_POLL_MS;

export const useReview = (id) =>
  useApiQuery(`/reviews/${id}`, { refetchInterval: ({ state }) => pollingOf(state.data) });

export const useDecide = (id, verdict) =>
  useWrite(({ reason }) => api.put(`/reviews/${id}/decide`, { ...verdict, reason }), { refreshes });

export const useRevoke = (id) =>
  useWrite(({ reason }) => api.put(`/reviews/${id}/revoke`, { reason }), { refreshes });
