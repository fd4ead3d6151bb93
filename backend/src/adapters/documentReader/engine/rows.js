// Finds rows of print from the pixels, where the detector's boxes are not good enough.
import { pointIn } from './boxes.js';
import { cutOut, turnPoint } from './picture.js';

const PIXELS_PER_LINE = 32;
const BAND_LINES = 7;
const MAX_ROWS = 3;
// A line's height, in heights of its small letters.
const LINE_PER_LETTER = 2.85;

/** For each row of pixels, how much it changes from left to right. Print changes most. */
function busynessOf({ planes, width, height }) {
  return Array.from({ length: height }, (_, row) =>
    planes
      .subarray((height + row) * width, (height + row + 1) * width)
      .reduce((total, green, at, all) => total + Math.abs(green - (all[at - 2] ?? green)), 0),
  );
}

/** The runs of busy rows, nearest the middle first. The rows in `sample` show what counts as busy. */
function busyRuns(values, sample) {
  const threshold = 0.6 * Math.min(...sample) + 0.4 * Math.max(...sample);
  const marks = values.map((value) => (value > threshold ? '#' : ' ')).join('');
  return Array.from(marks.matchAll(/#+(?: {1,2}#+)*/g), ({ 0: { length }, index }) => ({
    offset: index + length / 2 - values.length / 2,
    length,
  })).sort((a, b) => Math.abs(a.offset) - Math.abs(b.offset));
}

/**
 * The detector's box around a long line of small print is too tall. Scaled to the model's height,
 * its letters would be too narrow to tell apart, and most would be dropped.
 */
export function trimToPrint(picture, box) {
  const scale = box.height / PIXELS_PER_LINE;
  const busyness = busynessOf(cutOut(picture, box, Math.ceil(box.width / scale), PIXELS_PER_LINE));
  const [letters] = busyRuns(busyness, busyness);
  const height = LINE_PER_LETTER * letters?.length * scale;
  if (!(height < box.height && height > box.height / 3)) return box;
  return { ...box, ...pointIn(box, 0, letters.offset * scale), height };
}

/**
 * Boxes across the whole page, over the line that `piece` is part of and the lines beside it. The
 * detector often breaks the widely spaced lines of a machine-readable zone, but they are parallel
 * and equally tall, so one piece is enough to find them all.
 */
export function zoneRowsAround(picture, page, piece) {
  const scale = piece.height / PIXELS_PER_LINE;
  const band = { ...piece, height: BAND_LINES * piece.height };
  const busyness = busynessOf(
    cutOut(picture, band, Math.ceil(piece.width / scale), BAND_LINES * PIXELS_PER_LINE),
  );
  const ownLine = busyness.slice(2.75 * PIXELS_PER_LINE, -2.75 * PIXELS_PER_LINE);
  const along = turnPoint({ x: page.x - piece.x, y: page.y - piece.y }, -piece.angle).x;

  return busyRuns(busyness, ownLine)
    .filter(({ length }) => length > PIXELS_PER_LINE / 3 && length < 1.2 * PIXELS_PER_LINE)
    .slice(0, MAX_ROWS)
    .map(({ offset, length }) => ({
      ...pointIn(piece, along, offset * scale),
      width: Math.abs(turnPoint({ x: page.width, y: page.height }, page.angle - piece.pageAngle).x),
      height: 1.6 * length * scale,
      angle: piece.angle,
    }));
}
