import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { colors } from '../../theme';
import { fromRegion, toRegion } from './camera';
import { ROUTE_WIDTH } from './mapStyle';
import { Marks } from './Marks';

const MOVE_MS = 350;
const REDRAW_MS = 500;
const CENTRE = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

function Anchor({ point, box, layer, name, look = '', onPress, children }) {
  // Google's map copies a tracked marker to a bitmap on every frame, so track only after a change.
  const [drawnLook, setDrawnLook] = useState(null);
  useEffect(() => {
    const timer = setTimeout(setDrawnLook, REDRAW_MS, look);
    return () => clearTimeout(timer);
  }, [look]);

  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={CENTRE}
      zIndex={layer}
      accessibilityLabel={name}
      tracksViewChanges={drawnLook !== look}
      onPress={onPress}
    >
      <View collapsable={false} style={[styles.box, box]}>
        {children}
      </View>
    </Marker>
  );
}

/** Apple's or Google's map. With `mapPadding`, its regions describe the uncovered part. */
export function PlatformMap({ area, target, onGrab, onSettle, scene }) {
  const map = useRef(null);
  const touched = useRef(false);
  // Android crashes on padding, and ignores moves, until its map is ready.
  const [ready, setReady] = useState(false);

  const moveTo = useEffectEvent((view) => {
    touched.current = false;
    map.current.animateToRegion(toRegion(view, area), MOVE_MS);
  });
  useEffect(() => {
    if (ready) moveTo(target);
  }, [ready, target]);

  // Only Google's map says whether a move was a gesture.
  const noteTouch = () => {
    touched.current = true;
  };
  const noteDrag = () => {
    noteTouch();
    onGrab();
  };
  const settle = (region, details) =>
    onSettle(fromRegion(region, area), details?.isGesture || touched.current);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(target, area)}
      mapPadding={ready ? { top: area.top, bottom: area.bottom, left: 0, right: 0 } : undefined}
      onMapReady={() => setReady(true)}
      onTouchStart={noteTouch}
      onPanDrag={noteDrag}
      onRegionChangeComplete={settle}
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {scene.pickup && scene.dropoff && (
        <Polyline
          coordinates={[scene.pickup, scene.dropoff].map(toCoordinate)}
          strokeColor={colors.route}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      <Marks Anchor={Anchor} scene={scene} />
    </MapView>
  );
}

const styles = StyleSheet.create({
  // The marker takes the tap, not the button drawn inside it.
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
