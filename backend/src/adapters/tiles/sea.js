// OpenStreetMap has no outline for the sea, only coastlines with the water on their right. So the
// sea is made a square at a time, and a square where the coastline breaks off is left as land.
import { clipPolyline } from 'lineclip';
import { boxOf, FIRST_ZOOM, isRing, joinLines, toSpot } from './geometry.js';
import { isCoast, linesOf } from './osmShapes.js';

// About 1.5 km.
const SQUARE = 2 ** 13;
const OFFSHORE_SQUARES = 4;
const FLOODED_SHARE = 0.05;
// Across the top, right, bottom and left edges: clockwise, like everything here.
const NEIGHBOURS = [
  [0, -1],
  [1, 0],
  [0, 1],
  [-1, 0],
];

// Edges lie between whole points, so that no point of a coastline is on one.
const boxOfSquare = ([column, row]) =>
  [column, row, column + 1, row + 1].map((at) => at * SQUARE - 0.5);
const inSquares = (lengths) => lengths.map((length) => Math.floor(length / SQUARE));
const cornersOf = ([left, top, right, bottom]) => [
  [left, top],
  [right, top],
  [right, bottom],
  [left, bottom],
];

/** How far round a box's edge a spot is, from 0 to 4, or undefined for one inside it. */
function roundEdge([x, y], [left, top, right, bottom]) {
  if (y === top) return (x - left) / SQUARE;
  if (x === right) return 1 + (y - top) / SQUARE;
  if (y === bottom) return 2 + (right - x) / SQUARE;
  return x === left ? 3 + (bottom - y) / SQUARE : undefined;
}

/** The sea's outlines in a box: along a coast, then round the edge to where the next one enters. */
function outlinesIn(box, pieces) {
  const joined = joinLines(pieces);
  const corners = cornersOf(box);
  const outlines = joined.filter(isRing);
  const coasts = joined
    .filter((line) => !isRing(line))
    .map((line) => ({
      line,
      enters: roundEdge(line[0], box),
      leaves: roundEdge(line.at(-1), box),
    }));
  if (coasts.some(({ enters, leaves }) => enters === undefined || leaves === undefined)) return [];
  if (!coasts.length) return [corners, ...outlines];

  const unused = new Set(coasts);
  for (let coast of unused) {
    const outline = [];
    while (unused.delete(coast)) {
      const { line, leaves } = coast;
      const wayTo = ({ enters }) => (enters - leaves + 4) % 4;
      [coast] = coasts.toSorted((one, other) => wayTo(one) - wayTo(other));
      outline.push(...line);
      for (let corner = Math.ceil(leaves); corner < leaves + wayTo(coast); corner++) {
        outline.push(corners[corner % 4]);
      }
    }
    outlines.push(outline);
  }
  return outlines;
}

function piecesBySquare(coastlines) {
  const squares = new Map();
  for (const line of coastlines) {
    const [left, top, right, bottom] = inSquares(boxOf(line));
    for (let column = left; column <= right; column++) {
      for (let row = top; row <= bottom; row++) {
        const at = [column, row];
        const pieces = clipPolyline(line, boxOfSquare(at));
        if (!pieces.length) continue;
        if (!squares.has(`${at}`)) squares.set(`${at}`, { at, pieces: [], offshore: 0 });
        squares.get(`${at}`).pieces.push(...pieces);
      }
    }
  }
  return squares;
}

function isInside([x, y], outlines) {
  let crossings = 0;
  for (const outline of outlines) {
    outline.forEach(([x1, y1], index) => {
      const [x2, y2] = outline.at(index - 1);
      if (y1 > y !== y2 > y && x < x1 + ((y - y1) / (y2 - y1)) * (x2 - x1)) crossings++;
    });
  }
  return crossings % 2 === 1;
}

function* seaShapes(coastlines, homes, mapped) {
  const squares = piecesBySquare(coastlines);
  const [left, top, right, bottom] = boxOf([...squares.values()].map(({ at }) => at));
  const isMapped = (piece) => clipPolyline(piece, mapped).length > 0;

  // The loop also visits the open sea that it adds.
  for (const { at, pieces, offshore } of squares.values()) {
    const box = boxOfSquare(at);
    const lines = outlinesIn(box, pieces);
    // At its edge, an extract may hold only one bank of an estuary.
    const streets = homes.get(`${at}`) ?? [];
    const floods =
      streets.filter((spot) => isInside(spot, lines)).length > streets.length * FLOODED_SHARE;
    if (!lines.length || floods || (!offshore && !pieces.some(isMapped))) continue;
    yield { key: `sea/${at}`, kind: 'water', minZoom: FIRST_ZOOM, lines };
    if (offshore === OFFSHORE_SQUARES) continue;

    const wetCorners = new Set(lines.flat().map((spot) => roundEdge(spot, box)));
    NEIGHBOURS.forEach(([across, down], edge) => {
      const next = [at[0] + across, at[1] + down];
      const isWet = wetCorners.has(edge) && wetCorners.has((edge + 1) % 4);
      const isWithin = next[0] >= left && next[0] <= right && next[1] >= top && next[1] <= bottom;
      if (isWet && isWithin && !squares.has(`${next}`)) {
        squares.set(`${next}`, { at: next, pieces: [], offshore: offshore + 1 });
      }
    });
  }
}

/** `note` every feature, and then `shapes` gives the water beside the coast, out to a few kilometres. */
export function createSeaFinder() {
  const coastlines = [];
  // By square, a spot on each residential street: land, whatever the coastlines say.
  const homes = new Map();
  // Ways run on past the edge of an extract, but lone nodes do not.
  let mapped = [];
  return {
    note({ type, tags, point, paths = [] }) {
      if (isCoast(tags)) coastlines.push(...linesOf(paths));
      const spot = toSpot(point);
      if (type === 'node') mapped = cornersOf(boxOf([...mapped, spot]));
      if (tags.highway !== 'residential' || tags.bridge) return;
      const square = `${inSquares(spot)}`;
      if (!homes.has(square)) homes.set(square, []);
      homes.get(square).push(spot);
    },
    shapes: () => seaShapes(coastlines, homes, boxOf(mapped)),
  };
}
