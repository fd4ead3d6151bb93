import { createContext, useContext, useId, useLayoutEffect, useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { Arriving } from './Arriving';
import { useModalKeys } from './useModalKeys';

// Not Paper's Portal, which would load Paper and its four themes before the first screen.
const LayersContext = createContext(() => {});

/** Where overlays are drawn. While one is open, a phone's screen reader skips what it covers. */
export function OverlayHost({ children }) {
  const [layers, setLayers] = useState({});
  const open = Object.entries(layers);
  return (
    <LayersContext value={setLayers}>
      <View
        aria-hidden={Platform.OS !== 'web' && open.length > 0}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
      {open.map(([id, props]) => (
        <Layer key={id} {...props} />
      ))}
    </LayersContext>
  );
}

function Layer({ role, label, onClose, arrival = 'fade', placement, style, children }) {
  const { top } = useSafeAreaInsets();
  const panel = useRef(null);
  useModalKeys(panel, onClose);

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Arriving by="fade" aria-hidden style={styles.scrim}>
        <Pressable tabIndex={-1} onPress={() => onClose()} style={styles.fill} />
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
          {children}
        </Arriving>
      </View>
    </View>
  );
}

/**
 * A panel over a dimmed screen: the base of sheets, dialogs and the photo viewer. Not a native
 * modal, of which iOS shows only one at a time, and which would cover toasts.
 */
export function Overlay(props) {
  const setLayers = useContext(LayersContext);
  const id = useId();
  useLayoutEffect(
    () => setLayers((layers) => ({ ...layers, [id]: props })),
    [setLayers, id, props],
  );
  useLayoutEffect(() => () => setLayers(({ [id]: closed, ...others }) => others), [setLayers, id]);
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  stage: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
