import { isActive } from '@ride/common/accounts.js';
import { PaperProvider } from 'react-native-paper';
import { WelcomeScreen } from '../app/auth/WelcomeScreen';
import { Stage } from '../components/shell/Stage';
import { UndoBar } from '../components/shell/UndoBar';
import { Icon } from '../components/ui';
import { ModeProvider } from '../context/mode';
import { UserProvider } from '../context/session';
import { paperTheme } from '../theme/libraries';
import { AppNavigator } from './AppNavigator';

const paperSettings = { icon: Icon };

export function SignedInApp({ user }) {
  const isNew = isActive(user) && !(user.displayName && user.countryCode);
  return (
    <PaperProvider theme={paperTheme} settings={paperSettings}>
      <UserProvider value={user}>
        <ModeProvider>
          <Stage>{isNew ? <WelcomeScreen /> : <AppNavigator />}</Stage>
        </ModeProvider>
      </UserProvider>
      <UndoBar />
    </PaperProvider>
  );
}
