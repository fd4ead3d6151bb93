import { project } from '@ride/common/mercator.js';
import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, size, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Bearings, MapFoot } from './Bearings';
import { clampZoom, middleOf, shift, toScreen } from './camera';
import { centredOn, GRID_STEP, mapColors, ROUTE_WIDTH } from './mapStyle';
import { Marks } from './Marks';
import { StreetTiles } from './StreetTiles';

export const ZOOM_BUTTONS_WIDTH = size.touch;

const ZOOM_BUTTONS = [
  { label: 'Zoom in', icon: 'plus', by: 1 },
  { label: 'Zoom out', icon: 'minus', by: -1 },
];

const Placement = createContext(null);

function Anchor({ point, box, layer, onPress, children }) {
  const place = use(Placement);
  const touches = onPress ? styles.childTouches : styles.noTouches;
  return (
    <View style={[styles.anchor, touches, centredOn(place(point), box), { zIndex: layer }]}>
      {children}
    </View>
  );
}

function Grid({ view, area }) {
  const centre = project(view, view.zoom);
  const offsets = (length, world) =>
    Array.from(
      { length: Math.ceil(length / GRID_STEP) + 1 },
      (_, index) => index * GRID_STEP - (world % GRID_STEP),
    );
  return (
    <View style={[StyleSheet.absoluteFill, styles.noTouches]}>
      {offsets(area.width, centre.x).map((left, index) => (
        <View
          key={`across ${index}`}
          style={[styles.gridLine, { left, width: 2, height: '100%' }]}
        />
      ))}
      {offsets(area.height, centre.y).map((top, index) => (
        <View key={`down ${index}`} style={[styles.gridLine, { top, height: 2, width: '100%' }]} />
      ))}
    </View>
  );
}

function Route({ from, to }) {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const middle = { x: from.x + across / 2, y: from.y + down / 2 };
  const line = centredOn(middle, { width: Math.hypot(across, down), height: ROUTE_WIDTH });
  const transform = [{ rotate: `${Math.atan2(down, across)}rad` }];
  return <View style={[styles.route, styles.noTouches, line, { transform }]} />;
}

/** The middle of the fingers on the screen, and how far apart the first two are. */
function handOf({ nativeEvent: { touches } }) {
  const [one, other = one] = touches;
  return {
    fingers: touches.length,
    x: (one.pageX + other.pageX) / 2,
    y: (one.pageY + other.pageY) / 2,
    spread: Math.hypot(one.pageX - other.pageX, one.pageY - other.pageY) || 1,
  };
}

/** A map made of plain views and the server's tiles, for Android with no maps key. */
export function DrawnMap({ area, target, tilesUrl, onGrab, onSettle, onBare, scene }) {
  const [moved, setMoved] = useState(null);
  const view = moved?.from === target ? moved.view : target;
  const show = (next) => setMoved({ from: target, view: next });
  const place = (point) => toScreen(point, view, area);

  const arrive = useEffectEvent((next) => onSettle(next, false));
  useEffect(() => {
    arrive(target);
  }, [target]);

  function moveTo(next) {
    show(next);
    onSettle(next, true);
  }

  const grip = useRef(null);
  function takeGrip(event) {
    grip.current = { ...grip.current, hand: handOf(event), view };
  }
  function drag(event) {
    const now = handOf(event);
    if (now.fingers !== grip.current.hand.fingers) return takeGrip(event);
    const { hand, view: from } = grip.current;
    const zoom = clampZoom(from.zoom + Math.log2(now.spread / hand.spread));
    grip.current.dragged = true;
    onGrab();
    show(shift({ ...from, zoom }, hand.x - now.x, hand.y - now.y));
  }
  function release() {
    if (grip.current.dragged) moveTo(view);
    grip.current = null;
  }
  const aboveCorner = area.height - area.bottom - (area.corner?.height ?? 0) - space.sm;
  const zoomTop = Math.min(middleOf(area).y + size.touch, aboveCorner) - 2 * size.touch;

  return (
    <>
      <View
        testID="drawn-map"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={takeGrip}
        onResponderMove={drag}
        onResponderRelease={release}
        onResponderTerminate={release}
      >
        {scene.isBare && <Grid view={view} area={area} />}
        <StreetTiles tilesUrl={tilesUrl} view={view} area={area} onBare={onBare} />
        {scene.pickup && scene.dropoff && (
          <Route from={place(scene.pickup)} to={place(scene.dropoff)} />
        )}
        <Placement value={place}>
          {scene.isBare && <Bearings Anchor={Anchor} scene={scene} view={view} area={area} />}
          <Marks Anchor={Anchor} scene={scene} />
        </Placement>
      </View>
      <View style={[styles.zoom, { top: zoomTop }]}>
        {ZOOM_BUTTONS.map(({ label, icon, by }) => (
          <Touchable
            key={label}
            label={label}
            repeatable
            style={styles.zoomButton}
            onPress={() => moveTo({ ...view, zoom: clampZoom(view.zoom + by) })}
          >
            <Icon name={icon} />
          </Touchable>
        ))}
      </View>
      <MapFoot view={view} area={area} scene={scene} />
    </>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  anchor: centred,
  childTouches: { pointerEvents: 'box-none' },
  noTouches: { pointerEvents: 'none' },
  gridLine: { position: 'absolute', backgroundColor: mapColors.grid },
  route: { borderRadius: ROUTE_WIDTH, backgroundColor: colors.route },
  zoom: {
    position: 'absolute',
    right: space.gutter,
    borderRadius: radius.small,
    backgroundColor: colors.card,
    ...shadows.soft,
  },
  zoomButton: { width: size.touch, height: size.touch, ...centred },
});
