import { createContext, useContext, useLayoutEffect, useRef, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InViewContext } from '../../context/inView';
import { colors } from '../../theme';
import { Arriving } from './Arriving';
import { Crashed } from './EmptyState';
import { unlessDoubleTap } from './tapGuard';
import { useModalKeys } from './useModalKeys';

// The overlays that are open, each as a number. A higher one was opened later, and is drawn on top.
const OpenContext = createContext(null);
let lastNumber = 0;

/** Where overlays are drawn. While one is open, a phone's screen reader skips what it covers. */
export function OverlayHost({ children }) {
  const [open, setOpen] = useState([]);
  const covers = (number) => Platform.OS !== 'web' && open.some((other) => other > number);
  return (
    <OpenContext value={{ covers, setOpen }}>
      <Portal.Host>
        <View aria-hidden={covers(0)} collapsable={false} style={styles.fill}>
          {children}
        </View>
      </Portal.Host>
    </OpenContext>
  );
}

/** Takes the keys and the screen reader from whatever is beneath, for as long as it is mounted. */
function HoldAttention({ number, panel, onClose }) {
  const { setOpen } = useContext(OpenContext);
  useModalKeys(panel, onClose);
  useLayoutEffect(() => {
    setOpen((open) => [...open, number]);
    return () => setOpen((open) => open.filter((other) => other !== number));
  }, [number, setOpen]);
  return null;
}

function Layer({ role, label, onClose, arrival = 'fade', placement, style, children }) {
  const { top } = useSafeAreaInsets();
  const inView = useContext(InViewContext);
  const panel = useRef(null);
  const [number] = useState(() => ++lastNumber);
  const isCovered = useContext(OpenContext).covers(number);

  const showCrash = ({ resetErrorBoundary }) => (
    <Crashed onRetry={resetErrorBoundary} wayOut={{ label: 'Close', onPress: onClose }} />
  );
  return (
    <View
      aria-hidden={isCovered}
      accessibilityViewIsModal={inView && !isCovered}
      onAccessibilityEscape={onClose}
      style={inView ? StyleSheet.absoluteFill : styles.hidden}
    >
      <Arriving by="fade" aria-hidden style={styles.scrim}>
        <Pressable tabIndex={-1} onPress={unlessDoubleTap(onClose)} style={styles.fill} />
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
      {inView && <HoldAttention number={number} panel={panel} onClose={onClose} />}
    </View>
  );
}

/**
 * A panel over a dimmed screen: the base of sheets, dialogs and the photo viewer. Not a native
 * modal, of which iOS shows only one at a time, and which would cover toasts. While another
 * screen covers its own, it is hidden but keeps what was typed.
 * - role, label: what a screen reader calls it
 * - onClose: called by a tap outside it, Escape and Back
 * - arrival: one of the theme's `motion.arrivals`
 * - placement: the style that places the panel on the screen; `style` is the panel's own
 */
export function Overlay(props) {
  const inView = useContext(InViewContext);
  return (
    <Portal>
      <InViewContext value={inView}>
        <Layer {...props} />
      </InViewContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
