// OCR spends many seconds on wood grain, cloth or noise, and misreads tilted lines. This finds
// the print first, as rows of letter-sized marks, so that OCR is shown only that, level.

const INK_BELOW = 185;
const LETTER_SIZES = { min: 9, max: 170 };
const MIN_LETTERS = 8;
const MAX_BEND_DEGREES = 14;
const MAX_TILT_DEGREES = 5;
const MARGIN_LETTERS = 6;

/** The centre and size of each letter-sized patch of connected dark pixels. */
function findMarks({ data, width }) {
  const ink = data.map((grey) => Number(grey < INK_BELOW));
  const marks = [];
  for (let start = ink.indexOf(1); start >= 0; start = ink.indexOf(1, start)) {
    let [left, right, bottom] = [width, 0, start];
    const pending = [start];
    while (pending.length > 0) {
      const at = pending.pop();
      if (!ink[at]) continue;
      ink[at] = 0;
      left = Math.min(left, at % width);
      right = Math.max(right, at % width);
      bottom = Math.max(bottom, at);
      pending.push(at + 1, at - 1, at + width, at - width);
    }
    const [y0, y1] = [Math.floor(start / width), Math.floor(bottom / width)];
    const size = Math.max(right - left, y1 - y0);
    if (size < LETTER_SIZES.min || size > LETTER_SIZES.max) continue;
    marks.push({ x: (left + right) / 2, y: (y0 + y1) / 2, size, neighbours: [] });
  }
  return marks;
}

function linkNeighbours(marks) {
  marks.sort((a, b) => a.x - b.x);
  marks.forEach((mark, index) => {
    for (let next = index + 1; marks[next]?.x < mark.x + 2 * mark.size; next += 1) {
      const other = marks[next];
      const larger = Math.max(mark.size, other.size);
      if (larger > 1.5 * Math.min(mark.size, other.size)) continue;
      if (Math.hypot(other.x - mark.x, other.y - mark.y) > 1.3 * larger) continue;
      mark.neighbours.push(other);
      other.neighbours.push(mark);
    }
  });
}

const direction = (from, to) => (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

/** The turn from one line to another, from -90 to 90 degrees. */
const turnBetween = (from, to) => ((to - from + 450) % 180) - 90;

/** The direction of the row that a mark is in, or null where its neighbours form no row. */
function rowDirection(mark) {
  if (mark.neighbours.length < 2) return null;
  const row = direction(mark.neighbours[0], mark.neighbours.at(-1));
  const inRow = (other) => Math.abs(turnBetween(row, direction(mark, other))) <= MAX_BEND_DEGREES;
  return mark.neighbours.every(inRow) ? row : null;
}

/** The letters of words that run the commonest way, and that way. */
function findLetters(marks) {
  for (const mark of marks) mark.row = rowDirection(mark);
  const inWords = marks.filter(
    (mark) => mark.row !== null && mark.neighbours.some((other) => other.row !== null),
  );
  const along = (degrees) =>
    inWords.filter((mark) => Math.abs(turnBetween(degrees, mark.row)) <= MAX_TILT_DEGREES);
  const { degrees, letters } = Array.from({ length: 180 }, (_, each) => ({
    degrees: each,
    letters: along(each),
  })).reduce((best, other) => (other.letters.length > best.letters.length ? other : best));
  // Chance rows in a texture run every way alike.
  const byChance = (inWords.length * 2 * MAX_TILT_DEGREES) / 180;
  if (letters.length < MIN_LETTERS + 3 * byChance) return null;
  const turns = letters.map((mark) => turnBetween(degrees, mark.row));
  return { letters, degrees: degrees + turns.reduce((sum, turn) => sum + turn) / turns.length };
}

/** The page with only its print left, and the print's tilt; null if it has none. */
export function findPrint(page) {
  const marks = findMarks(page);
  linkNeighbours(marks);
  const found = findLetters(marks);
  if (!found) return null;

  const { width, height } = page;
  const data = new Uint8Array(width * height).fill(255);
  for (const { x, y, size } of found.letters) {
    const span = (centre, limit) => [
      Math.max(0, Math.round(centre - MARGIN_LETTERS * size)),
      Math.min(limit, Math.round(centre + MARGIN_LETTERS * size)),
    ];
    const [[left, right], [top, bottom]] = [span(x, width), span(y, height)];
    for (let row = top * width; row < bottom * width; row += width) {
      data.set(page.data.subarray(row + left, row + right), row + left);
    }
  }
  return { data, width, height, tilt: turnBetween(0, found.degrees) };
}
