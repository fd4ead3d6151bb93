import { isActive } from '@ride/common/accounts.js';
import { recheckInterval } from '@ride/common/traffic.js';
import { hashKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useOnline, useSocketDown } from '../../context/connectivity';
import { useToast } from '../../context/feedback';
import { useListOnScreen } from '../../context/screenQueries';
import { useUser } from '../../context/session';
import { api } from '../../services/server/api';
import { queryClient } from '../../services/server/queryClient';

const segmentsOf = (path) => path.split('/').filter(Boolean);

/** A query's key is its URL, so no screen has to invent or share one. */
export const keyOf = (path, params = {}) => [...segmentsOf(path), params];

// A query that needs no network reads the device, such as its location.
const isFromServer = ({ options }) => options.networkMode !== 'always';

/** Refetches whatever is shown from these paths or below them. So '/' is everything. */
export const refresh = (...paths) =>
  Promise.all(
    paths.map((path) =>
      queryClient.invalidateQueries({ queryKey: segmentsOf(path), predicate: isFromServer }),
    ),
  );

export const setCached = (path, data) => queryClient.setQueryData(keyOf(path), data);

/**
 * Every query is refetched when its screen comes into view or is pulled. Beside TanStack's options:
 * - keep: stores the reply on the phone for use offline. Never set it for staff data
 * - live: true, or a test of the data, for what the socket announces. Polled while that is down
 */
function useQueryOptions({ keep, live, ...options }) {
  const socketDown = useSocketDown();
  useListOnScreen(hashKey(options.queryKey));
  const isLive = (data) => live === true || (data !== undefined && Boolean(live(data)));
  const refetchInterval = ({ state }) => isLive(state.data) && recheckInterval(!socketDown);
  return {
    ...(keep && { meta: { keep }, gcTime: Infinity }),
    ...(live && { refetchInterval }),
    ...options,
  };
}

export const useApiQuery = (path, { params, ...options } = {}) =>
  useQuery(
    useQueryOptions({
      queryKey: keyOf(path, params),
      queryFn: () => api.get(path, params),
      ...options,
    }),
  );

/** The whole of a list that stays short, such as one person's documents. */
export const useWholeList = (path, options) =>
  useApiQuery(path, {
    queryKey: [...keyOf(path), 'all'],
    queryFn: () => api.all(path),
    ...options,
  });

/** A paged list, with the rows of every page so far in `items`. */
export function usePagedQuery(path, { params, ...options } = {}) {
  const query = useInfiniteQuery(
    useQueryOptions({
      queryKey: [...keyOf(path, params), 'pages'],
      queryFn: ({ pageParam }) => api.page(path, { ...params, cursor: pageParam ?? undefined }),
      initialPageParam: null,
      getNextPageParam: (page) => page.next,
      ...options,
    }),
  );
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.data) ?? [], [query.data]);
  return { ...query, items };
}

/** Whether a change could be made now: the server answers, and the account is free to act. */
export function useCanWrite({ whileInactive } = {}) {
  const user = useUser();
  return useOnline() && Boolean(whileInactive || !user || isActive(user));
}

/**
 * A change on the server, made by `send(input)`. `run(input, onDone)` shows a failure as a toast,
 * and `attempt(input)` throws it. Both use the `send` of the render that made them, so a dialog
 * that was opened earlier still does what it said. Beside TanStack's options:
 * - refreshes: the paths that it puts out of date
 * - whileInactive: a suspended or closing account may make it too
 */
export function useWrite(send, { refreshes = [], whileInactive, ...options } = {}) {
  const allowed = useCanWrite({ whileInactive });
  const toast = useToast();

  const mutation = useMutation({
    ...options,
    mutationFn: (intent) => intent.send(intent.input),
    onSuccess: (result, { input }) => options.onSuccess?.(result, input),
    // Also after a failure: the write may have arrived, or the screen was out of date.
    onSettled: () => void refresh(...refreshes),
  });
  const attempt = (input) => mutation.mutateAsync({ send, input });

  // A control is disabled only at the next render, which a quick second press can beat.
  const underWay = useRef(new Set());
  async function run(input, onDone) {
    const change = hashKey([input]);
    if (underWay.current.has(change)) return;
    underWay.current.add(change);
    const result = attempt(input).finally(() => underWay.current.delete(change));
    await result.then(onDone, toast.error);
  }

  return {
    attempt,
    run,
    input: mutation.variables?.input,
    pending: mutation.isPending,
    disabled: !allowed || mutation.isPending,
  };
}
