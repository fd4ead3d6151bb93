import { useIsRestoring } from '@tanstack/react-query';
import { Suspense, lazy, useDeferredValue, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SignInScreen } from '../app/auth/SignInScreen';
import { Stage } from '../components/shell/Frame';
import { Crashed, Loading, QueryState } from '../components/ui';
import { useSession, useUserQuery } from '../context/session';

// A browser downloads all of it at once, so that no screen is missing when the connection drops.
function lazySignedInApp() {
  const download = import('./SignedInApp');
  // It runs beside the request for the user, and a failure shows once that has answered.
  download.catch(() => {});
  return lazy(() => download);
}

function SignedIn() {
  const user = useUserQuery();
  const [SignedInApp, setSignedInApp] = useState(lazySignedInApp);
  // React holds a Suspense fallback for at least 300 ms, but shows a deferred render at once.
  const isDue = useDeferredValue(Boolean(user.data), false);
  if (!user.data) {
    return (
      <Stage>
        <QueryState query={user} />
      </Stage>
    );
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => <Crashed onRetry={resetErrorBoundary} />}
      // React remembers a failed download, so another try needs another lazy component.
      onReset={() => setSignedInApp(lazySignedInApp)}
    >
      <Suspense fallback={<Loading />}>
        {isDue ? <SignedInApp user={user.data} /> : <Loading />}
      </Suspense>
    </ErrorBoundary>
  );
}

/** Sign-in sits outside the navigator, so a link that opened the app is still there afterwards. */
export function Gate() {
  const { phase } = useSession();
  const restoring = useIsRestoring();
  // Reading the device's storage is over before a spinner could be seen.
  if (restoring || phase === 'starting') return null;
  if (phase === 'leaving') return <Loading />;
  if (phase === 'signed_in') return <SignedIn />;
  return (
    <Stage>
      <SignInScreen />
    </Stage>
  );
}
