import { isActive } from '@ride/common/accounts.js';
import { useIsRestoring } from '@tanstack/react-query';
import { SignInScreen } from '../app/auth/SignInScreen';
import { WelcomeScreen } from '../app/auth/WelcomeScreen';
import { Question } from '../components/shell/Feedback';
import { StatusFrame } from '../components/shell/Frame';
import { Loading, OverlayHost, QueryState } from '../components/ui';
import { ModeProvider } from '../context/mode';
import { UserProvider, useSession, useUserQuery } from '../context/session';
import { AppNavigator } from './AppNavigator';

/** Sheets and dialogs are drawn here, over the whole screen and below the providers around it. */
const Stage = ({ children }) => (
  <OverlayHost>
    <StatusFrame>{children}</StatusFrame>
    <Question />
  </OverlayHost>
);

function SignedIn() {
  const query = useUserQuery();
  const user = query.data;
  if (!user) {
    return (
      <Stage>
        <QueryState query={query} />
      </Stage>
    );
  }
  const isNew = isActive(user) && !(user.displayName && user.countryCode);
  return (
    <UserProvider value={user}>
      <ModeProvider>
        <Stage>{isNew ? <WelcomeScreen /> : <AppNavigator />}</Stage>
      </ModeProvider>
    </UserProvider>
  );
}

/** Sign-in sits outside the navigator, so a link that opened the app is still there afterwards. */
export function Gate() {
  const { phase } = useSession();
  const restoring = useIsRestoring();
  if (restoring || phase === 'starting' || phase === 'leaving') return <Loading />;
  if (phase === 'signed_in') return <SignedIn />;
  return (
    <Stage>
      <SignInScreen />
    </Stage>
  );
}
