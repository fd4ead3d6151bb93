import { isActive } from '@ride/common/accounts.js';
import { WelcomeScreen } from '../app/auth/WelcomeScreen';
import { Stage } from '../components/shell/Frame';
import { UndoBar } from '../components/shell/UndoBar';
import { ModeProvider } from '../context/mode';
import { UserProvider } from '../context/session';
import { AppNavigator } from './AppNavigator';

export default function SignedInApp({ user }) {
  const isNew = isActive(user) && !(user.displayName && user.countryCode);
  return (
    <UserProvider value={user}>
      <ModeProvider>
        <Stage>{isNew ? <WelcomeScreen /> : <AppNavigator />}</Stage>
      </ModeProvider>
      <UndoBar />
    </UserProvider>
  );
}
