import { useQuery } from '@tanstack/react-query';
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

/** Where the phone is: `point`, or a `problem`, or neither while it is being found. */
export function useHere() {
  const { data, refetch } = useQuery({
    queryKey: ['here', useDemoLocation()],
    queryFn: locate,
    networkMode: 'always',
    // Asking again by itself after a refusal would bring the permission prompt back.
    staleTime: 'static',
    gcTime: RELOCATE_MS,
    refetchInterval: ({ state }) => (state.data?.point ? RELOCATE_MS : false),
  });
  return { ...data, relocate: async () => (await refetch()).data };
}
