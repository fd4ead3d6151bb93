import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { useOnline } from '../../context/connectivity';
import { useToast } from '../../context/feedback';
import { api } from '../../services/server/api';
import { newId } from '../../services/server/ids';
import { queryClient } from '../../services/server/queryClient';

const segmentsOf = (path) => path.split('/').filter(Boolean);

/** A query's key is its URL, so no screen has to invent or share one. */
export const keyOf = (path, params = {}) => [...segmentsOf(path), params];

/** Refetches whatever is shown from these paths or below them; with no path, everything. */
export const refresh = (...paths) =>
  Promise.all(
    (paths.length ? paths : ['/']).map((path) =>
      queryClient.invalidateQueries({ queryKey: segmentsOf(path) }),
    ),
  );

export const setCached = (path, data, params) =>
  queryClient.setQueryData(keyOf(path, params), data);

/** `keep` stores the reply on the phone for use offline. Never set it for staff data. */
const keeping = (keep) => keep && { meta: { keep }, gcTime: Infinity };

export const useApiQuery = (path, { params, keep, ...options } = {}) =>
  useQuery({
    queryKey: keyOf(path, params),
    queryFn: () => api.get(path, params),
    ...keeping(keep),
    ...options,
  });

/** The whole of a list that stays short, such as one person's documents. */
export const useWholeList = (path, options) =>
  useApiQuery(path, {
    queryKey: [...keyOf(path), 'all'],
    queryFn: () => api.all(path),
    ...options,
  });

/** A paged list, with the rows of every page so far in `items`. */
export function usePagedQuery(path, { params, keep, ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey: [...keyOf(path, params), 'pages'],
    queryFn: ({ pageParam }) => api.page(path, { ...params, cursor: pageParam ?? undefined }),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    ...keeping(keep),
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.data) ?? [], [query.data]);
  return { ...query, items };
}

/**
 * A change on the server. `send(input, {idempotencyKey})` gets the same key until that input has
 * succeeded, so a double tap or a retry takes effect once. `run` shows a failure as a toast, and
 * `attempt` throws it to the caller.
 */
export function useWrite(send, { refreshes = [], onSuccess, onError } = {}) {
  const online = useOnline();
  const toast = useToast();
  const unfinished = useRef(null);

  const mutation = useMutation({
    async mutationFn(input) {
      const fingerprint = JSON.stringify([input]);
      if (unfinished.current?.fingerprint !== fingerprint) {
        unfinished.current = { fingerprint, idempotencyKey: newId() };
      }
      const result = await send(input, { idempotencyKey: unfinished.current.idempotencyKey });
      unfinished.current = null;
      return result;
    },
    onSuccess,
    onError,
    // Also after a failure: a refusal often means that the screen was out of date.
    onSettled: () => refreshes.forEach((path) => refresh(path)),
  });

  return {
    attempt: mutation.mutateAsync,
    run: (input, onDone) => mutation.mutateAsync(input).then(onDone, toast.error),
    input: mutation.variables,
    pending: mutation.isPending,
    disabled: !online || mutation.isPending,
  };
}
