// The detector often breaks or misses the widely spaced lines of a machine-readable zone. One
// piece of it is enough to find them all, since they are parallel and equally tall.
import { pointIn } from './boxes.js';
import { cutOut, turnPoint } from './picture.js';

const PIXELS_PER_LINE = 32;
const BAND_LINES = 7;
const MAX_ROWS = 3;

/** For each row of pixels, how much it changes from left to right. Print changes most. */
function busynessOf({ planes, width, height }) {
  return Array.from({ length: height }, (_, row) =>
    planes
      .subarray((height + row) * width, (height + row + 1) * width)
      .reduce((total, green, at, all) => total + Math.abs(green - (all[at - 2] ?? green)), 0),
  );
}

function runsAbove(values, threshold) {
  const marks = values.map((value) => (value > threshold ? '#' : ' ')).join('');
  return Array.from(marks.matchAll(/#+(?: {1,2}#+)*/g), ({ 0: { length }, index }) => ({
    offset: index + length / 2 - values.length / 2,
    length,
  }));
}

/** Boxes across the whole page, over the line that `piece` is part of and the lines beside it. */
export function zoneRowsAround(picture, page, piece) {
  const scale = piece.height / PIXELS_PER_LINE;
  const band = { ...piece, height: BAND_LINES * piece.height };
  const busyness = busynessOf(
    cutOut(picture, band, Math.ceil(piece.width / scale), BAND_LINES * PIXELS_PER_LINE),
  );
  const ownLine = busyness.slice(2.75 * PIXELS_PER_LINE, -2.75 * PIXELS_PER_LINE);
  const runs = runsAbove(busyness, 0.6 * Math.min(...ownLine) + 0.4 * Math.max(...ownLine));
  const along = turnPoint({ x: page.x - piece.x, y: page.y - piece.y }, -piece.angle).x;

  return runs
    .filter(({ length }) => length > PIXELS_PER_LINE / 3 && length < 1.2 * PIXELS_PER_LINE)
    .sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset))
    .slice(0, MAX_ROWS)
    .map(({ offset, length }) => ({
      ...pointIn(piece, along, offset * scale),
      width: Math.abs(turnPoint({ x: page.width, y: page.height }, page.angle - piece.pageAngle).x),
      height: 1.6 * length * scale,
      angle: piece.angle,
    }));
}
