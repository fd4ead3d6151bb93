// A document's number and a vehicle's plate.
import { maskNumber } from '#common/documents.js';
import { foldText } from '#common/text.js';
import { anyOf, certaintyOf, disproves, distance, matchedPiece, valuesOf } from './lines.js';
import { matchDates } from './printedDates.js';

const NUMBER_WORD = String.raw`(?:number|num\b|no\b|no(?=\d)|nr\b|#)`;
const NUMBERED = 'policy|certificate|licen[cs]e|document|reference|badge|test|permit|card|driver';
const NUMBER_LABEL = anyOf(String.raw`(?:${NUMBERED}) ${NUMBER_WORD}, ^${NUMBER_WORD}(?! of| plate),
  ^5[.](?!\d\d?[.]), ^5\s(?!DD), ^(?:4d\W*)?dln?(?![a-z]{2}), scheinn(?:ummer|r), polisnummer,
  de (?:police|contrat|poliza), polizza n\w*, numer polisy`);
const PLATE_LABEL = anyOf(String.raw`reg(?:istration|\W)? (?:mark|plate|${NUMBER_WORD}),
  ^(?:vehicle )?reg(?:istration)?\b, ^vehicle(?=:|$), plate(?: ${NUMBER_WORD})?, \bvr[mn]\b, kennzeichen,
  immatriculation, matricula, targa, kenteken, rejestracyjny`);

const LOOK_ALIKES = { o: 0, q: 0, i: 1 };
const MODEL_YEAR = /^20[0-4]\d/;
const PLATE_LENGTHS = { min: 4, max: 9 };

const shapeOf = (text) =>
  foldText(text)
    .replaceAll(' ', '')
    .replace(/./g, (sign) => LOOK_ALIKES[sign] ?? sign);

/** The groups of letters and digits in a line, leaving out its dates. */
function groupsIn({ text }) {
  const written = matchDates(text).filter(({ match }) => /[^\d ]/.test(match[0]));
  return (
    written
      .reduce((rest, { match }) => rest.replace(match[0], ' '), text)
      // A UK driver number is followed by the card's issue number.
      .replace(/([A-Z9]{5}\d{6}\w{5})(\d\d)\b/, '$1 $2')
      .split(/[^a-z\d]+/i)
      .flatMap((group) => group.split(/(?<=[a-z]{2})(?=[A-Z\d])/))
      .map(shapeOf)
  );
}

/** Every run of whole groups, since people and printers space a code in different ways. */
const runsIn = (line) =>
  groupsIn(line).flatMap((_, from, groups) =>
    [1, 2, 3, 4].map((count) => groups.slice(from, from + count).join('')),
  );

/** The code that a piece starts with. */
function codeIn(piece) {
  const match = /(?<=^\W*)[A-Z\d]+(?:[ ./-]{1,3}[A-Z\d]+)*\b/.exec(piece.text);
  const isCode = match && /\d/.test(match[0]) && shapeOf(match[0]).length >= PLATE_LENGTHS.min;
  return (
    isCode && matchDates(piece.text)[0]?.match.index !== match.index && matchedPiece(piece, match)
  );
}

function compareCode(wanted, pages, { label, fits, keyOf, show }) {
  const runs = pages.flat().flatMap(runsIn);
  const gapTo = ({ text }) => distance(keyOf(shapeOf(text)), wanted);
  const [stated] = pages
    .flatMap((lines) => valuesOf(label, lines, codeIn))
    .filter(({ text }) => fits(shapeOf(text)))
    .sort((a, b) => gapTo(a) - gapTo(b) || certaintyOf(b) - certaintyOf(a));
  if (runs.some((run) => keyOf(run) === wanted)) {
    const isOnlyPart = stated && gapTo(stated) > 0 && keyOf(shapeOf(stated.text)).includes(wanted);
    return isOnlyPart ? { result: 'unreadable', read: show(stated.text) } : { result: 'matches' };
  }
  if (!stated) return { result: 'unreadable' };
  const mayBeMisread = gapTo(stated) > 1 && runs.some((run) => distance(keyOf(run), wanted) <= 1);
  const differs = !mayBeMisread && disproves(stated, keyOf(shapeOf(stated.text)), wanted);
  return { result: differs ? 'differs' : 'unreadable', read: show(stated.text) };
}

const isLatin = (shape) => /^[a-z\d]+$/.test(shape);

/** Only the last four characters are known, and no more than those are given back. */
export function compareNumber(numberMasked, pages) {
  const ending = shapeOf(numberMasked);
  if (!isLatin(ending)) return { result: 'unreadable' };
  return compareCode(ending, pages, {
    label: NUMBER_LABEL,
    fits: () => true,
    keyOf: (shape) => shape.slice(-4),
    show: maskNumber,
  });
}

export function comparePlate(plate, pages) {
  if (!isLatin(shapeOf(plate))) return { result: 'unreadable' };
  return compareCode(shapeOf(plate), pages, {
    label: PLATE_LABEL,
    fits: (shape) =>
      shape.length <= PLATE_LENGTHS.max && /[a-z]/.test(shape) && !MODEL_YEAR.test(shape),
    keyOf: (shape) => shape,
    show: (text) => text,
  });
}
