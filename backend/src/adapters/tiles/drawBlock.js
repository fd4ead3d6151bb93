// Runs in a worker thread.
import { fileURLToPath } from 'node:url';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { GROUND_COLORS } from '#common/mapColors.js';
import { TILE_SIZE } from '#common/mercator.js';
import { BLOCK_TILES, SHAPE_ZOOM } from './geometry.js';
import { drawNames } from './labels.js';
import { AREAS, FONT, GROUND_FROM_ZOOM, LINES, widthAt } from './style.js';

const PIXELS_PER_POINT = 2;
const SIDE = BLOCK_TILES * TILE_SIZE;

// A server may have no fonts of its own.
for (const face of ['500Medium', '600SemiBold']) {
  const file = import.meta.resolve(`@expo-google-fonts/inter/${face}/Inter_${face}.ttf`);
  GlobalFonts.registerFromPath(fileURLToPath(file), FONT);
}

const squareCanvas = (side) => createCanvas(side * PIXELS_PER_POINT, side * PIXELS_PER_POINT);

function trace(context, lines) {
  context.beginPath();
  for (const [first, ...rest] of lines) {
    context.moveTo(...first);
    for (const spot of rest) context.lineTo(...spot);
  }
}

function drawGround(context, shapesOfKind, zoom) {
  context.fillStyle = GROUND_COLORS.land;
  if (zoom >= GROUND_FROM_ZOOM) context.fillRect(0, 0, SIDE, SIDE);
  for (const [kind, color] of Object.entries(AREAS)) {
    Object.assign(context, { fillStyle: color, strokeStyle: color, lineWidth: 1 });
    for (const { lines } of shapesOfKind(kind)) {
      trace(context, lines);
      context.fill('evenodd');
      // Hides the seam between areas that touch.
      context.stroke();
    }
  }
}

/** Every edge goes under every road, so that roads run into each other at junctions. */
function drawLines(context, shapesOfKind, zoom) {
  for (const [part, extra] of [
    ['edge', 1.2],
    ['color', 0],
  ]) {
    for (const [kind, style] of Object.entries(LINES)) {
      if (!style[part]) continue;
      context.strokeStyle = style[part];
      context.lineWidth = widthAt(style.width, zoom) + extra;
      for (const { lines } of shapesOfKind(kind)) {
        trace(context, lines);
        context.stroke();
      }
    }
  }
}

/** The PNG tiles of a block, row by row, from its shapes as JSON text. */
export default function drawBlock({ zoom, box: [left, top], shapesJson }) {
  const scale = 2 ** (zoom - SHAPE_ZOOM);
  const onBlock = ([x, y]) => [(x - left) * scale, (y - top) * scale];
  const shapes = JSON.parse(shapesJson).map((shape) => ({
    ...shape,
    lines: shape.lines.map((line) => line.map(onBlock)),
  }));
  const shapesOfKind = (kind) => shapes.filter((shape) => shape.kind === kind);

  const context = squareCanvas(SIDE).getContext('2d');
  context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
  Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
  drawGround(context, shapesOfKind, zoom);
  drawLines(context, shapesOfKind, zoom);
  drawNames(context, shapesOfKind, { zoom, side: SIDE });

  return Array.from({ length: BLOCK_TILES ** 2 }, (_, index) => {
    const tile = squareCanvas(TILE_SIZE);
    const [x, y] = [index % BLOCK_TILES, Math.floor(index / BLOCK_TILES)].map(
      (at) => at * tile.width,
    );
    tile.getContext('2d').putImageData(context.getImageData(x, y, tile.width, tile.width), 0, 0);
    return new Uint8Array(tile.encodeSync('png'));
  });
}
