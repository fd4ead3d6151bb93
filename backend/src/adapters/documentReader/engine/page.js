import { boxAround, grow, mainDirection, pointIn } from './boxes.js';
import { findLines, readLine, ZONE_LETTERS, ZONE_SIGNS } from './models.js';
import { openPicture, turnPoint } from './picture.js';
import { trimToPrint, zoneRowsAround } from './rows.js';

// Work is bounded in pixels and never in time, so that a busy machine gives the same answer.
// The looks differ in contrast and in how tightly a line is cut, so that they err differently.
// `print` is the length of all the lines that are read, in line heights of about three characters.
const LOOKS = {
  first: { searchPixels: 450_000, pagePixels: 600_000, contrast: 1, lineHeight: 1, print: 1500 },
  closer: { searchPixels: 900_000, pagePixels: 1e6, contrast: 2, lineHeight: 0.88, print: 5000 },
};
// In line heights.
const LONG_LINE = 10;
const LINES_TO_TELL_UP = 4;
// In characters read surely.
const DECISIVE_LEAD = 20;
const NAME_WITH_DIGITS = /^\D*(\d\D*){1,5}$/;
const WITH_CODE = /^(?=[^<]{4,90}$).*([A-Z]\d|\d[A-Z]|\d{5})/;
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
  async function clarityOf(box) {
    const middle = { ...box, width: Math.min(box.width, 2 * LONG_LINE * box.height) };
    return (await readLine(picture, middle)).sure.reduce((total, odds) => total + odds ** 4, 0);
  }
  let lead = 0;
  for (const box of forwards.toSorted((a, b) => b.width - a.width).slice(0, LINES_TO_TELL_UP)) {
    if (Math.abs(lead) < DECISIVE_LEAD)
      lead += (await clarityOf(box)) - (await clarityOf(turnOver(box)));
  }
  return lead >= 0
    ? forwards.map((box) => ({ ...box, pageAngle: angle }))
    : forwards.map((box) => ({ ...turnOver(box), pageAngle: angle + Math.PI }));
}

function placeOnPage({ box, ...reading }) {
  const { x, y } = turnPoint(box, -box.pageAngle);
  return { ...reading, left: x - box.width / 2, right: x + box.width / 2, y, height: box.height };
}

/**
 * The lines of print in an image, top to bottom: `{text, sure, left, right, y, height}`, placed
 * as on the upright page. The lines of a machine-readable zone come twice, read in two ways,
 * and a line with a code in it has a `secondText`.
 * The longest lines of a very dense page are `skipped`, and have no text. Reading pauses between
 * lines for as long as `giveWay` takes.
 */
export async function readPage(image, lookName, giveWay) {
  const look = LOOKS[lookName];
  const picture = await openPicture(image);
  const page = await findPage(picture, picture, look);
  if (!page) return [];
  await giveWay();
  const found = (await findLines(picture, page, look.pagePixels, look.contrast)).map((box) =>
    lengthOf(box) > LONG_LINE ? trimToPrint(picture, box) : box,
  );
  // The facing page of a passport often has more print, running across.
  const boxes = [
    ...(await setUpright(picture, found, page.angle)),
    ...(await setUpright(picture, found, page.angle + Math.PI / 2)),
  ].sort((a, b) => lengthOf(a) - lengthOf(b));

  const lines = [];
  async function read(box, how) {
    await giveWay();
    const cut = { ...box, height: box.height * look.lineHeight };
    return { box, ...(await readLine(picture, cut, how)) };
  }
  let print = 0;
  for (const box of boxes) {
    print += lengthOf(box);
    lines.push(print <= look.print ? await read(box) : { box, text: '', sure: [], skipped: true });
  }
  // A narrow letter is easily dropped, which in a code cannot be told from the letters around it.
  for (const line of lines.filter(({ text }) => WITH_CODE.test(text))) {
    line.secondText = (await read(line.box, { thinSigns: true })).text;
  }
  // Shortest first, so this is the longest piece.
  const piece = lines.findLast(({ text }) => PIECE_OF_ZONE.test(text));
  for (const row of piece ? zoneRowsAround(picture, page, piece.box) : []) {
    const line = await read(row, { allowed: ZONE_SIGNS });
    lines.push(
      NAME_WITH_DIGITS.test(line.text) ? await read(row, { allowed: ZONE_LETTERS }) : line,
    );
  }
  return lines
    .filter(({ text, skipped }) => text || skipped)
    .map(placeOnPage)
    .sort((a, b) => a.y - b.y);
}
