import { project, TILE_SIZE as TILE } from '@ride/common/mercator.js';
import { bounds, GridLayer, point, PolyUtil } from 'leaflet';
import { kmPerPoint } from './camera';
import { GRID_STEP, mapColors } from './mapStyle';

// The coastline can be a kilometre or two out. So land is widened by that much, and the sea fades
// away as the map closes in: a seafront street must never appear to be under water.
const COAST_ERROR_KM = 1.5;
const SEA_FADES = { from: 11, to: 13 };
const ANTARCTIC_LATITUDE = -60;

// Fetched only when a tile needs them: the fine one is 3 MB.
const ATLASES = {
  rough: () => import('world-atlas/land-50m.json'),
  fine: () => import('world-atlas/land-10m.json'),
};
const FINE_FROM_ZOOM = 7;

// With no streets, a grid shows that the map is moving.
const gridLines = (towards) => `linear-gradient(to ${towards}, ${mapColors.grid} 2px, #0000 0)`;
const GRID = `${gridLines('right')} 0 0 / ${GRID_STEP}px, ${gridLines('bottom')} 0 0 / 100% ${GRID_STEP}px`;

/** The atlas lets a ring jump across the date line, which would draw a stripe round the world. */
function unwrap(ring) {
  let last = ring[0][0];
  const joined = ring.map(([lng, lat]) => {
    last = lng + 360 * Math.round((last - lng) / 360);
    return { lat, lng: last };
  });
  const mean = joined.reduce((sum, { lng }) => sum + lng, 0) / joined.length;
  return joined.map(({ lat, lng }) => ({ lat, lng: lng - 360 * Math.round(mean / 360) }));
}

async function fetchCoasts(detail) {
  const [{ feature }, { default: atlas }] = await Promise.all([
    import('topojson-client'),
    ATLASES[detail](),
  ]);
  return feature(atlas, atlas.objects.land)
    .features.flatMap(({ geometry }) => geometry.coordinates.flat())
    .filter((ring) => ring[0][1] > ANTARCTIC_LATITUDE)
    .map((ring) => unwrap(ring).map((place) => point(project(place, 0))))
    .map((points) => ({ points, extent: bounds(points) }));
}

const coasts = {};

function loadCoasts(zoom) {
  const detail = zoom >= FINE_FROM_ZOOM ? 'fine' : 'rough';
  // Without them the map is all land, and the next tile tries again.
  coasts[detail] ??= fetchCoasts(detail).catch(() => {
    delete coasts[detail];
  });
  return coasts[detail];
}

function drawSea(context, rings, { x, y, z }, lat) {
  const scale = 2 ** z;
  const widening = COAST_ERROR_KM / kmPerPoint({ lat, zoom: z });
  const corner = point(x * TILE, y * TILE);
  const reach = widening + 2;
  const crop = bounds(
    corner.subtract([reach, reach]).divideBy(scale),
    corner.add([TILE + reach, TILE + reach]).divideBy(scale),
  );

  const land = new Path2D();
  for (const { points, extent } of rings) {
    if (!extent.intersects(crop)) continue;
    PolyUtil.clipPolygon(points, crop).forEach((at, index) =>
      land[index ? 'lineTo' : 'moveTo'](at.x * scale - corner.x, at.y * scale - corner.y),
    );
    land.closePath();
  }

  context.globalAlpha = Math.min(1, (SEA_FADES.to - z) / (SEA_FADES.to - SEA_FADES.from));
  context.fillStyle = mapColors.water;
  context.fillRect(0, 0, TILE, TILE);
  // The land is cut out of the sea, and shows the map's own background.
  Object.assign(context, {
    globalAlpha: 1,
    globalCompositeOperation: 'destination-out',
    lineWidth: 2 * widening,
    lineJoin: 'round',
  });
  context.fill(land, 'evenodd');
  context.stroke(land);
}

/** Land and sea, behind the street tiles. */
export function createLandLayer(map, hasGrid) {
  const Layer = GridLayer.extend({
    createTile(coords) {
      const canvas = document.createElement('canvas');
      canvas.width = canvas.height = Math.round(TILE * devicePixelRatio);
      const context = canvas.getContext('2d');
      context.scale(canvas.width / TILE, canvas.width / TILE);
      if (hasGrid) canvas.style.background = GRID;
      if (coords.z >= SEA_FADES.to) return canvas;

      const { lat } = map.unproject(coords.multiplyBy(TILE), coords.z);
      loadCoasts(coords.z).then((rings) => {
        if (rings && canvas.isConnected) drawSea(context, rings, coords, lat);
      });
      return canvas;
    },
  });
  return new Layer({ updateWhenIdle: false });
}
