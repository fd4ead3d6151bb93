import { useIsRestoring } from '@tanstack/react-query';
import { SignInScreen } from '../app/auth/SignInScreen';
import { Stage } from '../components/shell/Stage';
import { Loading, QueryState } from '../components/ui';
import { useSession, useUserQuery } from '../context/session';
import { useLaterCode } from './laterCode';

function SignedIn({ later }) {
  const user = useUserQuery();
  const awaited = [later, user].find((query) => !query.data);
  if (awaited) {
    return (
      <Stage>
        <QueryState query={awaited} />
      </Stage>
    );
  }
  return <later.data.SignedInApp user={user.data} />;
}

/** Sign-in sits outside the navigator, so a link that opened the app is still there afterwards. */
export function Gate() {
  const { phase } = useSession();
  const restoring = useIsRestoring();
  const later = useLaterCode(phase === 'signed_in');
  // Reading the device's storage is over before a spinner could be seen.
  if (restoring || phase === 'starting') return null;
  if (phase === 'leaving') return <Loading />;
  if (phase === 'signed_in') return <SignedIn later={later} />;
  return (
    <Stage>
      <SignInScreen later={later} />
    </Stage>
  );
}
