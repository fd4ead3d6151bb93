import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '#common/limits.js';
import { TILE_SIZE } from '#common/mercator.js';
import {
  BLOCK_TILES,
  extentOf,
  FIRST_ZOOM,
  SHAPE_ZOOM,
  widen,
} from '../../adapters/tiles/geometry.js';
import { paintBlock, PAINTERS } from '../../adapters/tiles/painter.js';
import { notFound } from '../../errors.js';
import { inLane } from '../work/lanes.js';

const CACHE_BYTES = 64 * 1024 * 1024;
/** How long a server, and then a phone, keeps a tile. So a new import shows without a restart. */
export const TILE_LASTS_MS = 30 * MINUTE_MS;
const DRAWING = { what: 'new map tiles', running: PAINTERS, waiting: 100, waitMs: 20 * SECOND_MS };
const MAX_SHAPES = 20_000;
// Half of the widest road, in points: one that runs just outside a block still shows in it.
const OVERHANG = 24;

const SHAPES_WITHIN = `
  select json_agg(shape)::text as shapes from (
    select shape from map_shapes where extent && $1::cube
    order by cube_ll_coord(extent, 3), key limit ${MAX_SHAPES}) most_prominent`;

async function drawBlock(pool, { zoom, column, row }) {
  const pointSize = 2 ** (SHAPE_ZOOM - zoom);
  const box = [column, row, column + 1, row + 1].map(
    (at) => at * BLOCK_TILES * TILE_SIZE * pointSize,
  );
  const { rows } = await pool.query(SHAPES_WITHIN, [
    extentOf(widen(box, OVERHANG * pointSize), zoom),
  ]);
  return rows[0].shapes ? paintBlock({ zoom, box, shapesJson: rows[0].shapes }) : undefined;
}

/** Requests for one block share its drawing. Empty blocks are not kept, so they push nothing out. */
function createBlockCache(pool) {
  return new LRUCache({
    maxSize: CACHE_BYTES,
    sizeCalculation: (tiles) => tiles.reduce((bytes, tile) => bytes + tile.length, 0),
    ttl: TILE_LASTS_MS,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context: block }) =>
      inLane(DRAWING, 'everyone', () => drawBlock(pool, block)),
  });
}

const cachesByDatabase = new WeakMap();

/** The bytes of a PNG. */
export async function showTile({ pool }, { z, x, y }) {
  const isOnTheMap = z >= FIRST_ZOOM && z <= SHAPE_ZOOM && x < 2 ** z && y < 2 ** z;
  if (!isOnTheMap) throw notFound('tile');
  if (!cachesByDatabase.has(pool)) cachesByDatabase.set(pool, createBlockCache(pool));

  const [column, row] = [x, y].map((at) => Math.floor(at / BLOCK_TILES));
  const tiles = await cachesByDatabase
    .get(pool)
    .fetch(`${z}/${column}/${row}`, { context: { zoom: z, column, row } });
  if (!tiles) throw notFound('tile');
  return tiles[(y % BLOCK_TILES) * BLOCK_TILES + (x % BLOCK_TILES)];
}
