import { useIsRestoring } from '@tanstack/react-query';
import { Suspense, lazy, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SignInScreen } from '../app/auth/SignInScreen';
import { Stage } from '../components/shell/Stage';
import { Crashed, Loading, QueryState } from '../components/ui';
import { useSession, useUserQuery } from '../context/session';

// A browser downloads all of it at once, so that no screen is missing when the connection drops.
const lazySignedInApp = () => lazy(() => import('./SignedInApp'));

function SignedIn() {
  const user = useUserQuery();
  const [SignedInApp, setSignedInApp] = useState(lazySignedInApp);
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
        <SignedInApp user={user.data} />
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
