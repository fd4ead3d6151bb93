import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Animated, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { useModalKeys } from './useModalKeys';

const ARRIVAL_MS = 180;

const CountContext = createContext(() => {});

/** Where overlays are drawn. While one is open, a phone's screen reader skips what it covers. */
export function OverlayHost({ children }) {
  const [count, setCount] = useState(0);
  return (
    <CountContext value={setCount}>
      <Portal.Host>
        <View
          aria-hidden={Platform.OS !== 'web' && count > 0}
          collapsable={false}
          style={styles.fill}
        >
          {children}
        </View>
      </Portal.Host>
    </CountContext>
  );
}

function Layer({ role, label, onClose, rise = 0, placement, style, children }) {
  const { top } = useSafeAreaInsets();
  const panel = useRef(null);
  const [arrival] = useState(() => new Animated.Value(0));
  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  useModalKeys(panel, onClose);

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(arrival, { toValue: 1, duration: ARRIVAL_MS, useNativeDriver }).start();
  }, [arrival]);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View aria-hidden style={[styles.scrim, { opacity: arrival }]}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
      </Animated.View>
      <View style={[styles.stage, { marginTop: top }, placement]}>
        <Animated.View
          ref={panel}
          role={role}
          aria-modal
          aria-label={label}
          tabIndex={-1}
          style={[styles.panel, { transform: [{ translateY }] }, style]}
        >
          {children}
        </Animated.View>
      </View>
    </View>
  );
}

/**
 * A panel over a dimmed screen: the base of sheets, dialogs and the photo viewer. Not a native
 * modal, of which iOS shows only one at a time, and which would cover toasts.
 */
export function Overlay(props) {
  const setCount = useContext(CountContext);
  useEffect(() => {
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [setCount]);

  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
