import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { CrashedScreen } from '../components/shell/CrashedScreen';
import { InViewContext } from '../context/inView';
import { ScreenQueriesContext, useRefreshScreen } from '../context/screenQueries';

/** A screen stays mounted behind others, so coming back to it would not otherwise refetch. */
function RefreshOnFocus() {
  const navigation = useNavigation();
  const refreshScreen = useRefreshScreen();
  useEffect(() => navigation.addListener('focus', refreshScreen), [navigation, refreshScreen]);
  return null;
}

/** Goes round every screen. It keeps the screen fresh, and keeps its crash from the rest. */
export function ScreenHost({ children }) {
  const [queries] = useState(() => new Set());
  return (
    <ScreenQueriesContext value={queries}>
      <RefreshOnFocus />
      <InViewContext value={useIsFocused()}>
        <ErrorBoundary FallbackComponent={CrashedScreen}>{children}</ErrorBoundary>
      </InViewContext>
    </ScreenQueriesContext>
  );
}
