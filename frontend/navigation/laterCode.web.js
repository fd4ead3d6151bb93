import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../services/server/queryClient';
import { readToken } from '../services/storage/token';

// Long enough for the sign-in screen to settle, and over before anyone has a code to type.
const FETCH_AHEAD_MS = 1000;

// One piece, so that no screen is missing when the connection drops. Expo would also move whatever
// two pieces share back into the first download.
const fetchCode = () =>
  import('./later').catch((cause) => {
    throw new Error('Check your connection and try again.', { cause });
  });

const CODE = {
  queryKey: ['code'],
  queryFn: fetchCode,
  staleTime: Infinity,
  gcTime: Infinity,
  structuralSharing: false,
  // The browser may have it cached, so it is worth trying even with no server.
  networkMode: 'always',
  refetchOnReconnect: true,
};

// Someone who is signed in already should not wait for the first render to ask for it.
readToken().then((token) => token && queryClient.prefetchQuery(CODE));

/** A query for the second download. */
export function useLaterCode(needed) {
  useEffect(() => {
    if (needed) return;
    const timer = setTimeout(() => queryClient.prefetchQuery(CODE), FETCH_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [needed]);
  return useQuery({ ...CODE, enabled: needed });
}
