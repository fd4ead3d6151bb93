import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { locate, pretendToBeAt } from '../../services/location/location';
import { useConfig } from '../server/config';

const RELOCATE_MS = 20_000;

/** In the demo, the phone is wherever the sample drivers are. */
export function useDemoLocation() {
  const point = useConfig().demo?.location ?? null;
  useLayoutEffect(() => pretendToBeAt(point), [point]);
  return point;
}

/**
 * Where the phone is: `point` and whether it is `approximate`, or a `problem`, or neither while it
 * is being found. `relocate` is for a tap, and may ask for permission again.
 */
export function useHere() {
  const queryClient = useQueryClient();
  const queryKey = ['here', useDemoLocation()];
  const { data } = useQuery({
    queryKey,
    queryFn: () => locate({ unprompted: true }),
    networkMode: 'always',
    staleTime: RELOCATE_MS,
    gcTime: RELOCATE_MS,
    refetchInterval: RELOCATE_MS,
  });
  return { ...data, relocate: async () => queryClient.setQueryData(queryKey, await locate()) };
}
