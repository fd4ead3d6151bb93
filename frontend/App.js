import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackProvider, Notices } from './components/shell/Feedback';
import { KeyboardFrame } from './components/shell/Frame';
import { useGlyphsSettled } from './components/ui';
import { SessionProvider } from './context/session';
import { Gate } from './navigation/Gate';
import { persistOptions, queryClient } from './services/server/queryClient';

export function App() {
  const glyphsSettled = useGlyphsSettled();
  return (
    <SafeAreaProvider>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <SessionProvider>
          <FeedbackProvider>
            <StatusBar style="dark" />
            <KeyboardFrame>
              {glyphsSettled && <Gate />}
              <Notices />
            </KeyboardFrame>
          </FeedbackProvider>
        </SessionProvider>
      </PersistQueryClientProvider>
    </SafeAreaProvider>
  );
}
