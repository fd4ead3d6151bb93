import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Constants from 'expo-constants';
import { useEffect, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Header } from '../components/shell/Header';
import { SafetyStrip } from '../components/shell/SafetyStrip';
import { AccountStrip } from '../components/shell/Strips';
import { useMode } from '../context/mode';
import { linkingFor } from './linking';
import { ModeTabs } from './ModeTabs';
import { ScreenHost } from './ScreenHost';
import { overlays, screens } from './screens';
import { navigationTheme } from './theme';

const RESTART_MS = 5000;

const Stack = createNativeStackNavigator();

const documentTitle = {
  formatter: (options) => [options?.title, Constants.expoConfig?.name].filter(Boolean).join(' · '),
};

const StackHeader = ({ navigation, options }) => (
  <Header title={options.title} onBack={navigation.goBack} />
);

const hostScreen = ({ children }) => <ScreenHost>{children}</ScreenHost>;

/** Takes the place of an overlay that crashed, which has no room of its own for a button. */
function RestartSoon({ resetErrorBoundary }) {
  useEffect(() => {
    const timer = setTimeout(resetErrorBoundary, RESTART_MS);
    return () => clearTimeout(timer);
  }, [resetErrorBoundary]);
  return null;
}

// Another ride or document is another screen, rather than new params for the one that is open.
const idFromPath = (path) => {
  const param = path.match(/:(\w+)/)?.[1];
  return param && (({ params }) => params?.[param]);
};

export function AppNavigator() {
  const { tabs } = useMode();
  const [ready, setReady] = useState(false);
  const linking = useMemo(() => linkingFor(tabs), [tabs]);
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={documentTitle}
      onReady={() => setReady(true)}
    >
      <AccountStrip />
      <SafetyStrip />
      <Stack.Navigator screenLayout={hostScreen} screenOptions={{ header: StackHeader }}>
        <Stack.Screen name="Tabs" component={ModeTabs} options={{ headerShown: false }} />
        {screens.map(({ name, component, title, path }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={idFromPath(path)}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
      {ready &&
        overlays.map((Overlay, index) => (
          <ErrorBoundary key={index} FallbackComponent={RestartSoon}>
            <Overlay />
          </ErrorBoundary>
        ))}
    </NavigationContainer>
  );
}
