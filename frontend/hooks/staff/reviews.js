import { api } from '../../services/server/api';
import { useApiQuery, usePagedQuery, useWrite } from '../server/api';

// Staff are not notified of new items.
const QUEUE_POLL_MS = 15_000;

export const useReviewQueue = () => usePagedQuery('/reviews', { refetchInterval: QUEUE_POLL_MS });

export const useReview = (id) => useApiQuery(`/reviews/${id}`);

export const useDecide = (id, outcome) =>
  useWrite(({ reason }) => api.put(`/reviews/${id}/decide`, { outcome, reason }), {
    refreshes: ['/reviews'],
  });
