import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, space } from '../../theme';
import { IconButton, Inline, Text } from '../ui';

const MAX_ZOOM = 5;

/** A photo over the whole screen. It pinches, drags and double-taps, and has buttons for the same. */
export function ZoomViewer({ uri, label, onClose }) {
  const view = useRef(null);
  const { width, height } = useWindowDimensions();
  const [turns, setTurns] = useState(0);
  const frame =
    turns % 2 ? { width: height * 0.8, height: width } : { width, height: height * 0.8 };

  function zoomBy(step) {
    const level = view.current.zoomLevel + step;
    view.current.zoomTo(Math.min(Math.max(level, 1), MAX_ZOOM));
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Dismiss"
        contentContainerStyle={styles.fill}
      >
        <View role="dialog" aria-label={label} style={styles.viewer}>
          <Inline justify="space-between" style={styles.bar}>
            <Text variant="section" color="onInk">
              {label}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <ReactNativeZoomableView
            ref={view}
            minZoom={1}
            maxZoom={MAX_ZOOM}
            zoomStep={1.5}
            visualTouchFeedbackEnabled={false}
          >
            <Image
              source={uri}
              accessibilityLabel={label}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              draggable={false}
              style={[frame, styles.photo, { transform: [{ rotate: `${turns * 90}deg` }] }]}
            />
          </ReactNativeZoomableView>
          <Inline justify="center" gap={space.gutter} style={styles.bar}>
            <IconButton icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />
            <IconButton icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />
            <IconButton icon="rotate-right" label="Turn" onPress={() => setTurns(turns + 1)} />
          </Inline>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: { padding: space.gutter },
  photo: { pointerEvents: 'none' },
});
