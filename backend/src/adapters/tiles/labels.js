import { clipPolyline } from 'lineclip';
import simplify from 'simplify-js';
import { gapBetween, joinLines, widen } from './geometry.js';
import { FONT, HALO, NAMES } from './style.js';

const CLEARANCE = 4;
const LINE_HEIGHT = 1.2;
const LETTERS_IN_A_LINE = /\S.{0,15}(?=\s|$)|\S+/g;
// How far a street may bend away from the straight name that is laid on it.
const BEND = 4;
const SAME_NAME_GAP = 220;
const DOT_RADIUS = 3;

const overlap = (a, b) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];
const between = (from, to, share) => from.map((at, axis) => at + (to[axis] - at) * share);

function write(context, text, x, y) {
  context.strokeText(text, x, y);
  context.fillText(text, x, y);
}

/** Ways to lay a name on the straight stretches of its lines, longest first. */
function* placingsAlong(context, { name, lines }, { size }, bounds) {
  const { width } = context.measureText(name);
  const stretches = joinLines(lines)
    .flatMap((line) => clipPolyline(line, bounds))
    .map((line) =>
      simplify(
        line.map(([x, y]) => ({ x, y })),
        BEND,
        true,
      ).map(({ x, y }) => [x, y]),
    )
    .flatMap((line) =>
      line.slice(1).map((to, index) => [line[index], to].sort((a, b) => a[0] - b[0])),
    )
    .filter((ends) => gapBetween(...ends) > width)
    .sort((one, other) => gapBetween(...other) - gapBetween(...one));

  for (const [from, to] of stretches) {
    const length = gapBetween(from, to);
    const steps = Math.ceil(width / size);
    for (const slid of [0.5, 0.1, 0.9]) {
      const spotAt = (share) =>
        between(from, to, ((length - width) * slid + width * share) / length);
      yield {
        spot: spotAt(0.5),
        boxes: Array.from({ length: steps + 1 }, (_, step) => spotAt(step / steps)).map((spot) =>
          widen([...spot, ...spot], size / 2),
        ),
        draw() {
          context.rotate(Math.atan2(to[1] - from[1], to[0] - from[0]));
          write(context, name, 0, 0);
        },
      };
    }
  }
}

/** Ways to set a name at its spot, nudged so that the edge of the block does not cut it. */
function* placingsAt(context, { name, lines }, { size, dot, capitals }, bounds) {
  const rows = (capitals ? name.toUpperCase() : name).match(LETTERS_IN_A_LINE);
  const across = Math.max(...rows.map((row) => context.measureText(row).width)) / 2;
  const down = (rows.length * size * LINE_HEIGHT) / 2;
  const nudged = (at, half) => Math.min(bounds[2] - half - 1, Math.max(bounds[0] + half + 1, at));
  const beside = down + 2 * DOT_RADIUS;

  for (const spot of lines.flat().filter((at) => overlap([...at, ...at], bounds))) {
    for (const drop of dot ? [beside, -beside] : [0, beside, -beside]) {
      const x = nudged(spot[0], across);
      const y = dot ? spot[1] + drop : nudged(spot[1] + drop, down);
      yield {
        spot,
        boxes: [
          [x - across, y - down, x + across, y + down],
          ...(dot ? [widen([...spot, ...spot], DOT_RADIUS)] : []),
        ],
        draw() {
          rows.forEach((row, index) =>
            write(
              context,
              row,
              x - spot[0],
              y - spot[1] - down + (index + 0.5) * size * LINE_HEIGHT,
            ),
          );
          if (!dot) return;
          context.beginPath();
          context.arc(0, 0, DOT_RADIUS, 0, 2 * Math.PI);
          context.stroke();
          context.fill();
        },
      };
    }
  }
}

function gatherByName(shapes) {
  const gathered = new Map();
  for (const { name, lines } of shapes.filter((shape) => shape.name)) {
    if (!gathered.has(name)) gathered.set(name, { name, lines: [] });
    gathered.get(name).lines.push(...lines);
  }
  return gathered.values();
}

/** Writes the names that fit wholly inside a block of `side` points, clear of each other. */
export function drawNames(context, shapesOfKind, { zoom, side }) {
  const bounds = widen([0, 0, side, side], -CLEARANCE);
  const taken = [];
  const isFree = (box) =>
    box.every((edge) => edge >= bounds[0] && edge <= bounds[2]) &&
    !taken.some((other) => overlap(box, other));
  Object.assign(context, {
    textAlign: 'center',
    textBaseline: 'middle',
    strokeStyle: HALO,
    lineWidth: 3,
  });

  for (const [kind, style] of Object.entries(NAMES)) {
    if (zoom < style.fromZoom || zoom > style.toZoom) continue;
    context.font = `${style.bold ? 600 : 500} ${style.size}px ${FONT}`;
    context.fillStyle = style.color;
    for (const named of gatherByName(shapesOfKind(kind))) {
      const written = [];
      for (const { spot, boxes, draw } of (style.along ? placingsAlong : placingsAt)(
        context,
        named,
        style,
        bounds,
      )) {
        if (written.some((other) => gapBetween(spot, other) < SAME_NAME_GAP)) continue;
        if (!boxes.every(isFree)) continue;
        written.push(spot);
        taken.push(...boxes.map((box) => widen(box, CLEARANCE)));
        context.save();
        context.translate(...spot);
        draw();
        context.restore();
      }
    }
  }
}
