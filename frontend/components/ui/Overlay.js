import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { Arriving } from './Arriving';
import { Crashed } from './EmptyState';
import { noteUncovered, useTapGuard } from './tapGuard';
import { useModalKeys } from './useModalKeys';

const OpenCountContext = createContext(null);

/** Where overlays are drawn. While one is open, a phone's screen reader skips what it covers. */
export function OverlayHost({ children }) {
  const [openCount, setOpenCount] = useState(0);
  const covered = Platform.OS !== 'web' && openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      <Portal.Host>
        <View aria-hidden={covered} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OpenCountContext>
  );
}

function Layer({ role, label, onClose, arrival = 'fade', placement, style, children }) {
  const { top } = useSafeAreaInsets();
  const setOpenCount = useContext(OpenCountContext);
  const scrim = useTapGuard(onClose, {});
  const panel = useRef(null);
  useModalKeys(panel, onClose);

  useLayoutEffect(() => {
    setOpenCount((count) => count + 1);
    return () => {
      setOpenCount((count) => count - 1);
      noteUncovered();
    };
  }, [setOpenCount]);

  const showCrash = ({ resetErrorBoundary }) => (
    <Crashed onRetry={resetErrorBoundary} wayOut={{ label: 'Close', onPress: onClose }} />
  );
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Arriving by="fade" aria-hidden style={styles.scrim}>
        <Pressable tabIndex={-1} {...scrim} style={styles.fill} />
      </Arriving>
      <View style={[styles.stage, { marginTop: top }, placement]}>
        <Arriving
          by={arrival}
          ref={panel}
          role={role}
          aria-modal
          aria-label={label}
          tabIndex={-1}
          style={[styles.panel, style]}
        >
          <ErrorBoundary fallbackRender={showCrash}>{children}</ErrorBoundary>
        </Arriving>
      </View>
    </View>
  );
}

/**
 * A panel over a dimmed screen: the base of sheets, dialogs and the photo viewer. Not a native
 * modal, of which iOS shows only one at a time, and which would cover toasts.
 * - role, label: what a screen reader calls it
 * - onClose: called by a tap outside it, Escape and Back
 * - arrival: one of the theme's `motion.arrivals`
 * - placement: the style that places the panel on the screen; `style` is the panel's own
 */
export const Overlay = (props) => (
  <Portal>
    <Layer {...props} />
  </Portal>
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
