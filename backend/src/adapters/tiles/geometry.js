// A shape's `lines` are lists of [x, y], in whole points of the map at SHAPE_ZOOM: about 20 cm.
// A box is [left, top, right, bottom].
import { project, unproject } from '#common/mercator.js';

export const FIRST_ZOOM = 8;
export const SHAPE_ZOOM = 19;
/** Tiles are drawn in squares of this many a side, so that a name can cross from one to the next. */
export const BLOCK_TILES = 2;

export function toSpot(point) {
  const { x, y } = project(point, SHAPE_ZOOM);
  return [Math.round(x), Math.round(y)];
}

export const fromSpot = ([x, y]) => unproject({ x, y }, SHAPE_ZOOM);

export const gapBetween = (one, other) => Math.hypot(one[0] - other[0], one[1] - other[1]);

export const isRing = (line) => line.length > 3 && gapBetween(line[0], line.at(-1)) === 0;

export const boxOf = (spots) =>
  spots.reduce(
    ([left, top, right, bottom], [x, y]) => [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );

export const widen = ([left, top, right, bottom], by) => [
  left - by,
  top - by,
  right + by,
  bottom + by,
];

/** A box through a range of zooms, as PostgreSQL's cube type reads it. */
export const extentOf = ([left, top, right, bottom], fromZoom, toZoom = fromZoom) =>
  `(${left},${top},${fromZoom}),(${right},${bottom},${toZoom})`;

/** Joins lines end to end. Each result runs the way that its first piece did. */
export function joinLines(lines) {
  const byEnd = new Map();
  for (const line of lines) {
    for (const end of [line[0], line.at(-1)].map(String)) {
      byEnd.set(end, [line, ...(byEnd.get(end) ?? [])]);
    }
  }

  const unused = new Set(lines);
  function extend(chain) {
    while (!isRing(chain)) {
      const end = String(chain.at(-1));
      const next = byEnd.get(end).find((line) => unused.delete(line));
      if (!next) break;
      chain.push(...(String(next[0]) === end ? next : next.toReversed()).slice(1));
    }
    return chain;
  }
  return lines.flatMap((line) =>
    unused.delete(line) ? [extend(extend([...line]).reverse()).reverse()] : [],
  );
}
