import { useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { api, onSessionEnded } from '../services/server/api';
import { deviceStore } from '../services/storage/deviceStore';
import { forgetLink } from '../services/otherApps/links';
import { discardEveryPhoto } from '../services/photos/photoFiles';
import { stopPush } from '../services/alerts/push';
import { queryClient } from '../services/server/queryClient';
import { forgetToken, readToken, saveToken } from '../services/storage/token';

const USER_KEY = ['me', 'profile'];
const ONE_QUICK_TRY = { bestEffort: true, timeout: 4000 };

const SessionContext = createContext(null);
const UserContext = createContext(null);

/** Shows a user that the server has just returned, without waiting for a refetch. */
export const setUser = (user) => queryClient.setQueryData(USER_KEY, user);

async function clearRecords() {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'config' });
  await deviceStore.clear();
  discardEveryPhoto();
}

async function leave(endedByServer) {
  stopPush();
  if (!endedByServer) {
    // With no signal the phone still signs out, and the session runs out by itself.
    await api.post('/auth/sign-out', undefined, ONE_QUICK_TRY).catch(() => {});
    forgetLink();
  }
  await Promise.allSettled([forgetToken(), clearRecords()]);
}

export function SessionProvider({ children }) {
  // `phase` is starting, signed_in, leaving or signed_out.
  const [{ phase, endedByServer }, setState] = useState({ phase: 'starting' });

  useEffect(() => {
    readToken().then((token) => setState({ phase: token ? 'signed_in' : 'signed_out' }));
    return onSessionEnded(() =>
      setState((state) =>
        state.phase === 'signed_in' ? { phase: 'leaving', endedByServer: true } : state,
      ),
    );
  }, []);

  // This runs once the screens have gone, so none of them can write a record back.
  useEffect(() => {
    if (phase !== 'leaving') return;
    leave(endedByServer).then(() => setState({ phase: 'signed_out', endedByServer }));
  }, [phase, endedByServer]);

  const signIn = useCallback(async ({ token, user }, mode) => {
    await clearRecords();
    if (mode) await deviceStore.write('mode', mode);
    await saveToken(token);
    setUser(user);
    setState({ phase: 'signed_in' });
  }, []);

  const signOut = useCallback(() => setState({ phase: 'leaving' }), []);

  const session = useMemo(
    () => ({ phase, endedByServer, signIn, signOut }),
    [phase, endedByServer, signIn, signOut],
  );
  return <SessionContext value={session}>{children}</SessionContext>;
}

export const useSession = () => useContext(SessionContext);

export const useUserQuery = () =>
  useQuery({
    queryKey: USER_KEY,
    queryFn: () => api.get('/me'),
    meta: { keep: true },
    gcTime: Infinity,
  });

export const UserProvider = UserContext.Provider;

/** The signed-in user. Always there below the sign-in screens. */
export const useUser = () => useContext(UserContext);
