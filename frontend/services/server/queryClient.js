import { SECOND_MS, SESSION_LIFETIME_MS } from '@ride/common/limits.js';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { deviceStore } from '../storage/deviceStore';
import { serializeRecords } from '../storage/offlineRecords';
import { watchConnection } from './network';

// How often a read is quietly tried again. Any other failure shows its retry button.
const QUIET_RETRIES = { unreachable: 1, too_busy: 3 };

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failures, { code }) => failures < (QUIET_RETRIES[code] ?? 0),
      retryDelay: (_failures, { retryAfterSeconds = 1 }) => retryAfterSeconds * SECOND_MS,
      // useSocketConnection decides what else to fetch again.
      refetchOnReconnect: ({ state }) => state.status === 'error',
    },
    // A write that waited for a connection could fire long after its owner gave up on it.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions = {
  persister: createAsyncStoragePersister({
    storage: deviceStore,
    key: 'cache',
    serialize: serializeRecords,
    // A phone encrypts each save. A browser's page can be reloaded at any moment.
    throttleTime: Platform.OS === 'web' ? 200 : 1000,
  }),
  maxAge: SESSION_LIFETIME_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ meta, state }) => Boolean(meta?.keep) && state.data !== undefined,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
};

/** Replaces every stored reply, provided that the server is there to ask. */
export async function renewReplies() {
  if (!onlineManager.isOnline()) return;
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
  await queryClient.refetchQueries({ type: 'active' });
}

/** Makes queries pause while offline, and refetch when the app comes back. */
export function followDevice() {
  onlineManager.setEventListener(watchConnection);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
