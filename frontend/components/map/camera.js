// An `area` is the map's size in points, with what overlays cover of its `top`, `bottom` and `right`,
// and the size of any buttons in its lower right `corner`. A `view` is `{lat, lng, zoom}`: the place
// midway between the top and bottom overlays.
import { EARTH_RADIUS_KM, KM_PER_MILE } from '@ride/common/geo.js';
import { project, TILE_SIZE, unproject, worldSize } from '@ride/common/mercator.js';

export const ZOOMS = { min: 2, district: 13, street: 16, door: 17, max: 18 };

const OVERVIEW = { lat: 50, lng: 0, zoom: 4 };
// A pin or a fare stands above the point that it marks.
const MARGINS = { top: 50, side: 44, bottom: 26 };
export const MIN_OPEN_HEIGHT = 120;
const SCALE_BAR_MAX = 96;
const SCALE_UNITS = {
  km: { large: 'km', small: 'm', largeKm: 1, smallPerLarge: 1000 },
  mi: { large: 'mi', small: 'yd', largeKm: KM_PER_MILE, smallPerLarge: 1760 },
};

const RADIANS = Math.PI / 180;
const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

export const clampZoom = (zoom) => clamp(zoom, ZOOMS.min, ZOOMS.max);

/** Overlays that leave almost nothing, as with a keyboard open, are taken to cover less. */
export function areaOf({ width, height }, { top = 0, bottom = 0, right = 0, corner } = {}) {
  const share = clamp((height - MIN_OPEN_HEIGHT) / (top + bottom || 1), 0, 1);
  return { width, height, top: top * share, bottom: bottom * share, right, corner };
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

/** The closest view, up to `closest`, that has the points within a box of the screen. */
function fitInto({ left, top, right, bottom }, points, area, closest) {
  const projected = points.map((point) => project(point, 0));
  const fit = (axis, room) => {
    const values = projected.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, zoom: room > 0 ? Math.log2(room / (high - low)) : 0 };
  };
  const [across, down] = [fit('x', right - left), fit('y', bottom - top)];
  const centred = {
    ...unproject({ x: across.middle, y: down.middle }, 0),
    zoom: clampZoom(Math.min(across.zoom, down.zoom, closest)),
  };
  const middle = middleOf(area);
  return shift(centred, middle.x - (left + right) / 2, middle.y - (top + bottom) / 2);
}

/** Where a point may be: in the `open` part, and either `beside` or `above` the corner's buttons. */
function clearBoxes(area) {
  const { width = 0, height = 0 } = area.corner ?? {};
  const open = {
    left: MARGINS.side,
    top: area.top + MARGINS.top,
    right: area.width - area.right - MARGINS.side,
    bottom: area.height - area.bottom - MARGINS.bottom,
  };
  const beside = { ...open, right: Math.min(open.right, area.width - width - MARGINS.side / 2) };
  const above = { ...open, bottom: open.bottom - height };
  return { open, beside, above };
}

/** Whether a view has all the points clear of edges, overlays and buttons, give or take `slack`. */
export function showsClearly(points, view, area, slack = 1) {
  const { beside, above } = clearBoxes(area);
  const isIn = ({ x, y }, { left, top, right, bottom }) =>
    Math.max(left - x, x - right, top - y, y - bottom) <= slack;
  return points
    .map((point) => toScreen(point, view, area))
    .every((spot) => isIn(spot, beside) || isIn(spot, above));
}

/** The closest view, up to `closest`, that shows all the points clearly. */
export function fitView(points, area, closest = ZOOMS.street) {
  if (points.length === 0) return OVERVIEW;
  const { open, beside, above } = clearBoxes(area);
  const [{ lat, lng }] = points;
  const centred =
    points.length === 1 ? { lat, lng, zoom: closest } : fitInto(open, points, area, closest);
  if (showsClearly(points, centred, area)) return centred;
  const [one, other] = [above, beside].map((box) => fitInto(box, points, area, closest));
  return one.zoom >= other.zoom ? one : other;
}

/** The tiles that cover the map, each as `{z, x, y}` and its `box` on the screen. */
export function tilesIn(view, area) {
  const z = Math.round(view.zoom);
  const side = TILE_SIZE * 2 ** (view.zoom - z);
  const [centre, middle] = [project(view, view.zoom), middleOf(area)];
  const spans = (axis, length) => {
    const origin = centre[axis] - middle[axis];
    const first = Math.max(0, Math.floor(origin / side));
    const end = Math.min(2 ** z, Math.ceil((origin + length) / side));
    // Whole points, or hairlines would show between the tiles.
    const edge = (index) => Math.round(index * side - origin);
    return Array.from({ length: end - first }, (_, step) => first + step).map((index) => [
      index,
      edge(index),
      edge(index + 1) - edge(index),
    ]);
  };
  return spans('y', area.height).flatMap(([y, top, height]) =>
    spans('x', area.width).map(([x, left, width]) => ({
      z,
      x,
      y,
      box: { left, top, width, height },
    })),
  );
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
  zoom: Math.log2((360 * area.width) / (TILE_SIZE * Math.abs(longitudeDelta))),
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
