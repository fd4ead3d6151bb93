// Web Mercator arithmetic. An `area` is the map's size in points with the `top` and `bottom` that
// overlays cover. A `view` is `{lat, lng, zoom}`: the place at the middle of the uncovered part.
import { EARTH_RADIUS_KM, KM_PER_MILE } from '@ride/common/geo.js';

export const ZOOMS = { min: 2, district: 13, street: 15.5, max: 18 };
export const WORLD_AT_ZOOM_0 = 256;

const OVERVIEW = { lat: 50, lng: 0, zoom: 4 };
const MAX_LATITUDE = 85;
const FRAME_MARGIN = 50;
const MIN_OPEN_HEIGHT = 120;
const SCALE_BAR_MAX = 96;
const SCALE_UNITS = {
  km: { large: 'km', small: 'm', largeKm: 1, smallPerLarge: 1000 },
  mi: { large: 'mi', small: 'yd', largeKm: KM_PER_MILE, smallPerLarge: 1760 },
};

const RADIANS = Math.PI / 180;
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));
const worldSize = (zoom) => WORLD_AT_ZOOM_0 * 2 ** zoom;

export const clampZoom = (zoom) => clamp(zoom, ZOOMS.min, ZOOMS.max);

export function project({ lat, lng }, zoom) {
  const north = Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS));
  return {
    x: worldSize(zoom) * (0.5 + lng / 360),
    y: worldSize(zoom) * (0.5 - north / (2 * Math.PI)),
  };
}

function unproject({ x, y }, zoom) {
  const north = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  const turns = x / worldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(north)) / RADIANS,
    lng: (turns - Math.floor(turns) - 0.5) * 360,
  };
}

/** Overlays that leave almost nothing, as with a keyboard open, are taken to cover less. */
export function areaOf({ width, height }, { top = 0, bottom = 0 } = {}) {
  const share = clamp((height - MIN_OPEN_HEIGHT) / (top + bottom || 1), 0, 1);
  return { width, height, top: top * share, bottom: bottom * share };
}

const openHeight = (area) => area.height - area.top - area.bottom;

export const middleOf = (area) => ({ x: area.width / 2, y: area.top + openHeight(area) / 2 });

/** The view whose middle is this far to the right and down. */
export function shift(view, right, down) {
  const { x, y } = project(view, view.zoom);
  return { ...unproject({ x: x + right, y: y + down }, view.zoom), zoom: view.zoom };
}

export function toScreen(point, view, area) {
  const [at, centre, middle] = [
    project(point, view.zoom),
    project(view, view.zoom),
    middleOf(area),
  ];
  return { x: middle.x + at.x - centre.x, y: middle.y + at.y - centre.y };
}

/** The closest view, up to `closest`, with all the points clear of edges and overlays. */
export function fitView(points, area, closest = ZOOMS.street) {
  if (points.length === 0) return OVERVIEW;
  const projected = points.map((point) => project(point, 0));
  const fit = (axis, room) => {
    const values = projected.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const usable = Math.max(room - 2 * FRAME_MARGIN, room / 3);
    return { middle: (low + high) / 2, zoom: Math.log2(usable / (high - low)) };
  };
  const [across, down] = [fit('x', area.width), fit('y', openHeight(area))];
  return {
    ...unproject({ x: across.middle, y: down.middle }, 0),
    zoom: clampZoom(Math.min(across.zoom, down.zoom, closest)),
  };
}

export const kmPerPoint = ({ lat, zoom }) =>
  (2 * Math.PI * EARTH_RADIUS_KM * Math.cos(lat * RADIANS)) / worldSize(zoom);

export const radiusKmOf = (view, area) =>
  (kmPerPoint(view) * Math.hypot(area.width, openHeight(area))) / 2;

/** A view as react-native-maps describes it. */
export function toRegion(view, area) {
  const half = openHeight(area) / 2;
  return {
    latitude: view.lat,
    longitude: view.lng,
    latitudeDelta: shift(view, 0, -half).lat - shift(view, 0, half).lat,
    longitudeDelta: (360 * area.width) / worldSize(view.zoom),
  };
}

export const fromRegion = ({ latitude, longitude, longitudeDelta }, area) => ({
  lat: latitude,
  lng: longitude,
  zoom: Math.log2((360 * area.width) / (WORLD_AT_ZOOM_0 * Math.abs(longitudeDelta))),
});

/** The longest round distance that fits the scale bar, and its width. */
export function scaleOf(view, units) {
  const { large, small, largeKm, smallPerLarge } = SCALE_UNITS[units];
  const inLarge = (SCALE_BAR_MAX * kmPerPoint(view)) / largeKm;
  const [most, unit] = inLarge >= 1 ? [inLarge, large] : [inLarge * smallPerLarge, small];
  const power = 10 ** Math.floor(Math.log10(most));
  const round = [5, 2, 1].map((step) => step * power).find((length) => length <= most);
  return { width: (SCALE_BAR_MAX * round) / most, text: `${round} ${unit}` };
}
