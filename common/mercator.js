// Web Mercator, as map tiles use it: at zoom 0 the world is one tile, and each zoom doubles it.
export const TILE_SIZE = 256;

const MAX_LATITUDE = 85;
const RADIANS = Math.PI / 180;

export const worldSize = (zoom) => TILE_SIZE * 2 ** zoom;

export function project({ lat, lng }, zoom) {
  const bounded = Math.min(MAX_LATITUDE, Math.max(-MAX_LATITUDE, lat));
  const north = Math.asinh(Math.tan(bounded * RADIANS));
  return {
    x: worldSize(zoom) * (0.5 + lng / 360),
    y: worldSize(zoom) * (0.5 - north / (2 * Math.PI)),
  };
}

export function unproject({ x, y }, zoom) {
  const north = (0.5 - y / worldSize(zoom)) * 2 * Math.PI;
  const turns = x / worldSize(zoom);
  return {
    lat: Math.atan(Math.sinh(north)) / RADIANS,
    lng: (turns - Math.floor(turns) - 0.5) * 360,
  };
}
