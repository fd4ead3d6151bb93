import { turnPoint } from './picture.js';

const PRINT_ABOVE = 0.3;
const MIN_MEAN_SCORE = 0.5;
const MIN_PIXELS = 12;
// The model marks only a line's core. This gives back the margin that it was trained to leave.
const REGROWTH = 1.6;
const SAME_WAY = Math.cos(Math.PI / 12);

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

/** The connected patches of print in the detector's map, each as a list of points. */
function* patchesIn({ scores, width }) {
  const unseen = Uint8Array.from(scores, (score) => score > PRINT_ABOVE);
  for (let start = unseen.indexOf(1); start >= 0; start = unseen.indexOf(1, start)) {
    const points = [];
    for (const pending = [start]; pending.length > 0;) {
      const at = pending.pop();
      if (!unseen[at]) continue;
      unseen[at] = 0;
      const x = at % width;
      points.push({ x: x + 0.5, y: Math.floor(at / width) + 0.5, score: scores[at] });
      pending.push(at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at);
    }
    const meanScore = sum(points, ({ score }) => score) / points.length;
    if (points.length >= MIN_PIXELS && meanScore >= MIN_MEAN_SCORE) yield points;
  }
}

function longAxisOf(points) {
  const [x, y] = ['x', 'y'].map((axis) => sum(points, (point) => point[axis]) / points.length);
  const skew = sum(points, (point) => 2 * (point.x - x) * (point.y - y));
  const spread = sum(points, (point) => (point.x - x) ** 2 - (point.y - y) ** 2);
  return Math.atan2(skew, spread) / 2;
}

/** The smallest box at this angle that holds the points. */
export function boxAround(points, angle) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = turnPoint(point, -angle);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const centre = turnPoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left + 1, height: bottom - top + 1, angle };
}

export const grow = (box, margin) => ({
  ...box,
  width: box.width + 2 * margin,
  height: box.height + 2 * margin,
});

/** The point that is `along` a box and `down` it, from its centre. */
export function pointIn(box, along, down) {
  const { x, y } = turnPoint({ x: along, y: down }, box.angle);
  return { x: box.x + x, y: box.y + y };
}

/** The box of each line in the detector's map of `view`, in the picture's own pixels. */
export function boxesIn(map, view) {
  const scale = view.width / map.width;
  return Array.from(patchesIn(map), (points) => {
    const fitted = boxAround(points, longAxisOf(points));
    // A letter or two has no direction of its own.
    const core = fitted.width > 3 * fitted.height ? fitted : boxAround(points, 0);
    const box = grow(
      core,
      (REGROWTH * core.width * core.height) / (2 * (core.width + core.height)),
    );
    return {
      ...pointIn(view, (box.x - map.width / 2) * scale, (box.y - map.height / 2) * scale),
      width: box.width * scale,
      height: box.height * scale,
      angle: view.angle + box.angle,
    };
  });
}

/** The way that most of the print runs, give or take a half turn. */
export function mainDirection(boxes) {
  const lengthOf = (some) => sum(some, ({ width, height }) => width - height);
  const aligned = boxes
    .map(({ angle }) => boxes.filter((box) => Math.abs(Math.cos(box.angle - angle)) > SAME_WAY))
    .reduce((most, other) => (lengthOf(other) > lengthOf(most) ? other : most));
  const pull = (part) => sum(aligned, ({ width, angle }) => width ** 2 * part(2 * angle));
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
}
