import { notifyManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { queryClient } from '../../services/server/queryClient';

const RETRY_MS = 5000;

const REFUSED = { type: 'active', predicate: ({ state }) => state.error?.status === 503 };

const cache = queryClient.getQueryCache();
const subscribe = (onChange) => cache.subscribe(notifyManager.batchCalls(onChange));

// A query with nothing to show has its own error and retry button.
const showsOldRecords = () => cache.findAll(REFUSED).some(({ state }) => state.data !== undefined);

/** Whether records on show are old because part of the service is down. It keeps trying. */
export function useOutage() {
  const outage = useSyncExternalStore(subscribe, showsOldRecords);
  useEffect(() => {
    if (!outage) return;
    const timer = setInterval(
      () => queryClient.refetchQueries(REFUSED, { cancelRefetch: false }),
      RETRY_MS,
    );
    return () => clearInterval(timer);
  }, [outage]);
  return outage;
}
