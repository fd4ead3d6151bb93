import { createContext, useCallback, useContext, useEffect } from 'react';
import { queryClient } from '../services/server/queryClient';

/** The set in which the parts of one screen list the queries that they show. */
export const ScreenQueriesContext = createContext(null);

export function useListOnScreen(queryHash) {
  const listed = useContext(ScreenQueriesContext);
  useEffect(() => {
    const entry = { queryHash };
    listed?.add(entry);
    return () => listed?.delete(entry);
  }, [listed, queryHash]);
}

/** A function that refetches everything that this screen shows. */
export function useRefreshScreen() {
  const listed = useContext(ScreenQueriesContext);
  return useCallback(() => {
    const hashes = Array.from(listed ?? [], (entry) => entry.queryHash);
    const predicate = ({ queryHash }) => hashes.includes(queryHash);
    return queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false });
  }, [listed]);
}
