import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { deviceStore } from '../../services/storage/deviceStore';
import { queryClient } from '../../services/server/queryClient';

/** Like `useState`, but kept on this phone until sign-out. The third value says it has loaded. */
export function useStored(key, fallback) {
  const { data, isPending } = useQuery({
    queryKey: ['stored', key],
    queryFn: () => deviceStore.read(key),
    networkMode: 'always',
    staleTime: 'static',
  });
  const store = useCallback(
    (value) => {
      queryClient.setQueryData(['stored', key], value);
      return deviceStore.write(key, value);
    },
    [key],
  );
  return [data ?? fallback, store, !isPending];
}
