import { boxAround, grow, mainDirection, pointIn } from './boxes.js';
import { findLines, readLine, ZONE_LETTERS, ZONE_SIGNS } from './models.js';
import { openPicture, turnPoint } from './picture.js';
import { zoneRowsAround } from './zoneRows.js';

// Work is bounded in pixels and never in time, so that a busy machine gives the same answer.
// The looks differ in contrast and in how tightly a line is cut, so that they err differently.
const LOOKS = {
  first: { searchPixels: 450_000, pagePixels: 600_000, contrast: 1, lineHeight: 1 },
  closer: { searchPixels: 900_000, pagePixels: 1_000_000, contrast: 2, lineHeight: 0.88 },
};
// The length of all the lines that are read, in line heights: about 4,000 characters.
const MAX_PRINT = 1500;
const LINES_TO_TELL_UP = 3;
const NAME_WITH_DIGITS = /^\D*(\d\D*){1,5}$/;
const PIECE_OF_ZONE = /<<|\w{5}<\w{2}/;

const areaOf = ({ width, height }) => width * height;
const longestSide = ({ width, height }) => Math.max(width, height);
const lengthOf = ({ width, height }) => Math.max(3, width / height);
const turnOver = (box) => ({ ...box, angle: box.angle + Math.PI });
const endsOf = (box) => [-0.5, 0.5].map((end) => pointIn(box, end * box.width, 0));

/**
 * The part of a region that holds print, turned as the print is. From afar only the largest
 * print shows, and its direction may be wrong, so a small find is searched again from closer.
 */
async function findPage(picture, region, look) {
  const boxes = await findLines(picture, region, look.searchPixels, look.contrast);
  if (boxes.length === 0) return null;
  const print = boxAround(boxes.flatMap(endsOf), 0);
  if (region === picture && areaOf(print) < areaOf(picture) / 4) {
    return findPage(picture, grow(print, longestSide(picture) / 8), look);
  }
  const { aligned, angle } = mainDirection(boxes);
  const page = boxAround(aligned.flatMap(endsOf), angle);
  return grow(page, longestSide(page) / 10);
}

/** Upside-down print also reads as text, but with less certainty. */
async function isUpsideDown(picture, boxes) {
  const clarityOf = async (box) =>
    (await readLine(picture, box)).sure.reduce((total, odds) => total + odds ** 4, 0);
  let lead = 0;
  for (const box of boxes.toSorted((a, b) => areaOf(b) - areaOf(a)).slice(0, LINES_TO_TELL_UP)) {
    lead += (await clarityOf(turnOver(box))) - (await clarityOf(box));
  }
  return lead > 0;
}

/** On a dense page the long lines are left out: they are small print, and the facts are short. */
function withinBudget(boxes) {
  let used = 0;
  return boxes
    .toSorted((a, b) => lengthOf(a) - lengthOf(b))
    .filter((box) => (used += lengthOf(box)) <= MAX_PRINT);
}

function placeOn(page, { box, ...reading }) {
  const { x, y } = turnPoint(box, -page.angle);
  return { ...reading, left: x - box.width / 2, right: x + box.width / 2, y, height: box.height };
}

/**
 * The lines of print in an image, top to bottom: `{text, sure, left, right, y, height}`, placed
 * as on the upright page. The lines of a machine-readable zone come twice, read in two ways.
 */
export async function readPage(image, lookName) {
  const look = LOOKS[lookName];
  const picture = await openPicture(image);
  let page = await findPage(picture, picture, look);
  if (!page) return [];
  let boxes = withinBudget(await findLines(picture, page, look.pagePixels, look.contrast));
  if (await isUpsideDown(picture, boxes)) [page, ...boxes] = [page, ...boxes].map(turnOver);

  const lines = [];
  async function read(box, signs) {
    const cut = { ...box, height: box.height * look.lineHeight };
    return { box, ...(await readLine(picture, cut, signs)) };
  }
  for (const box of boxes) lines.push(await read(box));
  // Shortest first, so this is the longest piece.
  const piece = lines.findLast(({ text }) => PIECE_OF_ZONE.test(text));
  for (const row of piece ? zoneRowsAround(picture, page, piece.box) : []) {
    const line = await read(row, ZONE_SIGNS);
    lines.push(NAME_WITH_DIGITS.test(line.text) ? await read(row, ZONE_LETTERS) : line);
  }
  return lines
    .filter(({ text }) => text)
    .map((line) => placeOn(page, line))
    .sort((a, b) => a.y - b.y);
}
