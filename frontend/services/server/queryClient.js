import { SESSION_LIFETIME_MS } from '@ride/common/limits.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { deviceStore } from '../storage/deviceStore';
import { watchConnection } from './network';

export const queryClient = new QueryClient({
  defaultOptions: {
    // One quiet second try covers a dropped connection; anything else shows its retry button.
    queries: { retry: (failures, error) => failures < 1 && error.code === 'unreachable' },
    // A write that waited for a connection could fire long after its owner gave up on it.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({ storage: deviceStore, key: 'cache', throttleTime: 200 }),
  maxAge: SESSION_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keep) && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Makes queries pause while offline, and refetch when the app or the connection comes back. */
export function followDevice() {
  onlineManager.setEventListener(watchConnection);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
