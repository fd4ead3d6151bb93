import { toScreen } from './camera';
import { PIN_BOX } from './mapStyle';

export const LABEL_BOX = { width: 150, height: 52 };

const MAX_LABELS = 14;
const LETTER_WIDTH = 7;
const MARK_BOX = { width: 44, height: 60 };
const SCALE_BAR_HEIGHT = 28;
const FARE_BOX = { width: 72, height: 24 };
const FARE_OFFSETS = { above: -32, below: 32 };

const overlap = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

function crosses([from, to], box) {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const span = {
    x: from.x + across / 2,
    y: from.y + down / 2,
    width: Math.abs(across),
    height: Math.abs(down),
  };
  const offLine = Math.abs(across * (box.y - from.y) - down * (box.x - from.x));
  return overlap(box, span) && offLine < (span.width * box.height + span.height * box.width) / 2;
}

/** The side of a car, 'above' or 'below', on which its fare touches no pin, if there is one. */
export function fareSideOf(car, pins, view, area) {
  const { x, y } = toScreen(car, view, area);
  const heads = pins.map((pin) => {
    const foot = toScreen(pin, view, area);
    const height = PIN_BOX.height / 2;
    return { x: foot.x, y: foot.y - height / 2, width: PIN_BOX.width, height };
  });
  return Object.keys(FARE_OFFSETS).find(
    (side) => !heads.some((head) => overlap(head, { x, y: y + FARE_OFFSETS[side], ...FARE_BOX })),
  );
}

/** The labels that fit in view clear of the marks, of the route and of each other. Earlier ones win. */
export function declutter(labels, { marks, route }, view, area) {
  const taken = marks.map((point) => {
    const { x, y } = toScreen(point, view, area);
    return { x, y: y - MARK_BOX.height / 4, ...MARK_BOX };
  });
  const line = route?.map((point) => toScreen(point, view, area));
  const inView = ({ x, y, width, height }) =>
    Math.min(x, area.width - x) >= width / 2 &&
    Math.min(y - area.top, area.height - area.bottom - SCALE_BAR_HEIGHT - y) >= height / 2;

  const shown = [];
  for (const label of labels) {
    const { x, y } = toScreen(label, view, area);
    const width = Math.min(LABEL_BOX.width, label.name.length * LETTER_WIDTH) + 12;
    // The name hangs below its dot.
    const box = { x, y: y + 10, width, height: 36 };
    if (!inView(box) || taken.some((other) => overlap(box, other))) continue;
    if (line && crosses(line, box)) continue;
    if (shown.some(({ name }) => name === label.name)) continue;
    taken.push(box);
    if (shown.push(label) === MAX_LABELS) break;
  }
  return shown;
}
