import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { IconButton, Inline, Overlay, Text } from '../ui';

const MAX_ZOOM = 5;
// Of the window's height; the rest holds the buttons.
const PHOTO_SHARE = 0.7;

/** A photo over the whole screen. It pinches, drags and double-taps, and has buttons for the same. */
export function ZoomViewer({ uri, label, firstTurns = 0, onClose }) {
  const view = useRef(null);
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [turns, setTurns] = useState(firstTurns);
  const frame =
    turns % 2
      ? { width: height * PHOTO_SHARE, height: width }
      : { width, height: height * PHOTO_SHARE };

  function zoomBy(step) {
    const level = view.current.zoomLevel + step;
    view.current.zoomTo(Math.min(Math.max(level, 1), MAX_ZOOM));
  }

  return (
    <Overlay
      role="dialog"
      label={label}
      onClose={onClose}
      style={[styles.viewer, { paddingBottom: bottom }]}
    >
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
        <IconButton repeatable icon="minus" label="Zoom out" onPress={() => zoomBy(-1)} />
        <IconButton repeatable icon="plus" label="Zoom in" onPress={() => zoomBy(1)} />
        <IconButton
          repeatable
          icon="rotate-right"
          label="Turn"
          onPress={() => setTurns(turns + 1)}
        />
      </Inline>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: { padding: space.gutter },
  photo: { pointerEvents: 'none' },
});
