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
const LINES_TO_TELL_UP = 4;
// In characters read surely.
const DECISIVE_LEAD = 20;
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
  const page = boxAround(boxes.flatMap(endsOf), mainDirection(boxes));
  return grow(page, longestSide(page) / 10);
}

/** Turns the boxes that run this way upright. Upside-down print reads too, but less surely. */
async function setUpright(picture, boxes, angle) {
  const forwards = boxes
    .filter((box) => Math.abs(Math.cos(box.angle - angle)) > Math.SQRT1_2)
    .map((box) => (Math.cos(box.angle - angle) > 0 ? box : turnOver(box)));
  const clarityOf = async (box) =>
    (await readLine(picture, box)).sure.reduce((total, odds) => total + odds ** 4, 0);
  let lead = 0;
  for (const box of forwards.toSorted((a, b) => b.width - a.width).slice(0, LINES_TO_TELL_UP)) {
    if (Math.abs(lead) < DECISIVE_LEAD)
      lead += (await clarityOf(box)) - (await clarityOf(turnOver(box)));
  }
  return lead >= 0
    ? forwards.map((box) => ({ ...box, pageAngle: angle }))
    : forwards.map((box) => ({ ...turnOver(box), pageAngle: angle + Math.PI }));
}

/** On a dense page the long lines are left out: they are small print, and the facts are short. */
function withinBudget(boxes) {
  let used = 0;
  return boxes
    .toSorted((a, b) => lengthOf(a) - lengthOf(b))
    .filter((box) => (used += lengthOf(box)) <= MAX_PRINT);
}

function placeOnPage({ box, ...reading }) {
  const { x, y } = turnPoint(box, -box.pageAngle);
  return { ...reading, left: x - box.width / 2, right: x + box.width / 2, y, height: box.height };
}

/**
 * The lines of print in an image, top to bottom: `{text, sure, left, right, y, height}`, placed
 * as on the upright page. The lines of a machine-readable zone come twice, read in two ways.
 */
export async function readPage(image, lookName) {
  const look = LOOKS[lookName];
  const picture = await openPicture(image);
  const page = await findPage(picture, picture, look);
  if (!page) return [];
  const found = await findLines(picture, page, look.pagePixels, look.contrast);
  // The facing page of a passport often has more print, running across.
  const boxes = withinBudget([
    ...(await setUpright(picture, found, page.angle)),
    ...(await setUpright(picture, found, page.angle + Math.PI / 2)),
  ]);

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
    .map(placeOnPage)
    .sort((a, b) => a.y - b.y);
}
