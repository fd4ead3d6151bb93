import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider, Notices } from './components/shell/Feedback';
import { KeyboardFrame } from './components/shell/Frame';
import { Icon, iconFont } from './components/ui';
import { SessionProvider } from './context/session';
import { Gate } from './navigation/Gate';
import { persistOptions, queryClient } from './services/queryClient';
import { paperTheme } from './theme/libraries';

const paperSettings = { icon: Icon };

export function App() {
  const [fontLoaded, fontError] = useFonts(iconFont);
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SessionProvider>
          <PaperProvider theme={paperTheme} settings={paperSettings}>
            <FeedbackProvider>
              <StatusBar style="dark" />
              <KeyboardFrame>
                {(fontLoaded || fontError) && <Gate />}
                <Notices />
              </KeyboardFrame>
            </FeedbackProvider>
          </PaperProvider>
        </SessionProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
