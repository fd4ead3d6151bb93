import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider, Notices } from './components/shell/Feedback';
import { KeyboardFrame } from './components/shell/Frame';
import { Icon, useGlyphsSettled } from './components/ui';
import { SessionProvider } from './context/session';
import { Gate } from './navigation/Gate';
import { watchLinks } from './services/otherApps/links';
import { persistOptions, queryClient } from './services/server/queryClient';
import { paperTheme } from './theme/libraries';

const paperSettings = { icon: Icon };

export function App() {
  const glyphsSettled = useGlyphsSettled();
  useEffect(() => watchLinks(), []);
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SessionProvider>
          <FeedbackProvider>
            <StatusBar style="dark" />
            <PaperProvider theme={paperTheme} settings={paperSettings}>
              <KeyboardFrame>
                {glyphsSettled && <Gate />}
                <Notices />
              </KeyboardFrame>
            </PaperProvider>
          </FeedbackProvider>
        </SessionProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
