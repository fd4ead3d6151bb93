import { divIcon, map as createMap, marker, polyline, tileLayer } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { colors } from '../../theme';
import { Bearings, MapFoot } from './Bearings';
import { middleOf, shift, ZOOMS } from './camera';
import { createLandLayer } from './landLayer';
import { ROUTE_WIDTH } from './mapStyle';
import { Marks } from './Marks';
import { retryTile } from './tileRetries';

// Leaflet stacks markers by their height on the screen plus an offset.
const LAYER_OFFSET = 100_000;
const FOLLOW_SECONDS = 1;

const LeafletMap = createContext(null);

/** React draws into the marker through a portal, so no text is ever handed to Leaflet as HTML. */
function Anchor({ point: { lat, lng }, box, layer, children }) {
  const map = use(LeafletMap);
  const [{ element, pin }] = useState(() => {
    const html = document.createElement('div');
    const icon = divIcon({ html, className: '', iconSize: [0, 0] });
    return {
      element: html,
      pin: marker([lat, lng], { icon, interactive: false, keyboard: false }),
    };
  });
  useEffect(() => {
    pin.addTo(map);
    return () => pin.remove();
  }, [pin, map]);
  useEffect(() => {
    pin.setLatLng([lat, lng]).setZIndexOffset(layer * LAYER_OFFSET);
  }, [pin, lat, lng, layer]);
  return createPortal(<div style={{ ...styles.box, ...box }}>{children}</div>, element);
}

function Route({ from, to }) {
  const map = use(LeafletMap);
  useEffect(() => {
    const ends = [
      [from.lat, from.lng],
      [to.lat, to.lng],
    ];
    const lines = [
      { color: colors.card, weight: ROUTE_WIDTH + 4 },
      { color: colors.route, weight: ROUTE_WIDTH },
    ].map((stroke) => polyline(ends, { ...stroke, interactive: false }).addTo(map));
    return () => lines.forEach((line) => line.remove());
  }, [map, from.lat, from.lng, to.lat, to.lng]);
  return null;
}

function useLeaflet({ tilesUrl, isBare, onBare }) {
  const [map, setMap] = useState(null);
  const attach = useCallback((container) => {
    const created = createMap(container, {
      attributionControl: false,
      zoomControl: false,
      minZoom: ZOOMS.min,
      maxZoom: ZOOMS.max,
      zoomSnap: 0,
      trackResize: false,
      worldCopyJump: true,
    });
    setMap(created);
    return () => {
      // Leaflet would finish a zoom on a timer, after the map has gone, and throw.
      created._animatingZoom = false;
      created.remove();
    };
  }, []);

  useEffect(() => {
    if (!map) return undefined;
    const land = createLandLayer(map, isBare).addTo(map);
    return () => land.remove();
  }, [map, isBare]);

  useEffect(() => {
    if (!map) return undefined;
    const streets = tileLayer(tilesUrl, { zIndex: 2, updateWhenIdle: false }).addTo(map);
    streets.on('load', () => onBare(!streets.getContainer().querySelector('.leaflet-tile-loaded')));
    streets.on('tileerror', ({ tile }) => {
      tile.failures = (tile.failures ?? 0) + 1;
      retryTile(tile.failures, () => tile.isConnected && tile.setAttribute('src', tile.src));
    });
    return () => streets.off('load').remove();
  }, [map, tilesUrl, onBare]);
  return { map, attach };
}

export function MapSurface({ area, target, tilesUrl, onGrab, onSettle, onBare, scene }) {
  const { map, attach } = useLeaflet({ tilesUrl, isBare: scene.isBare, onBare });
  const touched = useRef(false);
  const [view, setView] = useState(null);
  // Leaflet's centre is that of the whole map, covered or not.
  const below = area.height / 2 - middleOf(area).y;

  const settle = useEffectEvent(() => {
    const settled = shift({ ...map.getCenter(), zoom: map.getZoom() }, 0, -below);
    setView(settled);
    onSettle(settled, touched.current);
  });
  const start = useEffectEvent(() => touched.current && onGrab());
  useEffect(() => {
    const listeners = { movestart: () => start(), moveend: () => settle() };
    map?.on(listeners);
    return () => map?.off(listeners);
  }, [map]);

  const moveTo = useEffectEvent((next) => {
    touched.current = false;
    map.invalidateSize({ pan: false });
    const centre = shift(next, 0, below);
    if (next.gently && view) map.flyTo(centre, next.zoom, { duration: FOLLOW_SECONDS });
    // Leaflet drops a move that is asked for during its zoom animation, so it animates none.
    else map.setView(centre, next.zoom, { zoom: { animate: false } });
  });
  useEffect(() => {
    if (!map) return undefined;
    // Leaflet cannot measure a screen that is hidden behind another, so the move waits for it.
    const observer = new ResizeObserver(([{ contentRect }]) => {
      if (contentRect.width === 0) return;
      observer.disconnect();
      moveTo(target);
    });
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map, target]);

  const noteTouch = () => {
    touched.current = true;
  };
  // The map may follow the car between a finger's landing and its first move.
  const noteDrag = ({ buttons }) => buttons && noteTouch();

  return (
    <>
      <div
        ref={attach}
        role="group"
        aria-label="Map"
        style={styles.map}
        onPointerDownCapture={noteTouch}
        onPointerMoveCapture={noteDrag}
        onWheelCapture={noteTouch}
        onKeyDownCapture={noteTouch}
      />
      {view && (
        <LeafletMap value={map}>
          {scene.pickup && scene.dropoff && <Route from={scene.pickup} to={scene.dropoff} />}
          {scene.isBare && <Bearings Anchor={Anchor} scene={scene} view={view} area={area} />}
          <Marks Anchor={Anchor} scene={scene} />
          <MapFoot view={view} area={area} scene={scene} />
        </LeafletMap>
      )}
    </>
  );
}

const styles = {
  // The z-index keeps Leaflet's panes under everything that is drawn over the map.
  map: { position: 'absolute', inset: 0, zIndex: 0, background: 'none', outlineOffset: -2 },
  box: {
    position: 'absolute',
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'center',
    transform: 'translate(-50%, -50%)',
  },
};

export const controlsWidth = () => 0;
