// A document's number and a vehicle's plate.
import { maskNumber } from '#common/documents.js';
import { foldText } from '#common/text.js';
import {
  anyOf,
  certaintyOf,
  disproves,
  distance,
  isClear,
  matchedPiece,
  pieceOf,
  valuesOf,
} from './lines.js';
import { matchDates } from './printedDates.js';
import { licenceZoneIn } from './zone.js';

const NUMBER_WORD = String.raw`(?:number|num\b|no\b|no(?=\d)|nr\b|#)`;
const NUMBERED = 'policy|certificate|licen[cs]e|document|reference|badge|test|permit|card|driver';
const numberOf = (things) => `(?:${things}) ${NUMBER_WORD}`;
const ON_LICENCE = String.raw`^5[.](?!\d\d?[.]), ^5\s(?!DD), ^(?:4d\W*)?dln?(?![a-z]{2})(?: ${NUMBER_WORD})?`;
const ON_POLICY = String.raw`scheinn(?:ummer|r), polisnummer, de (?:police|contrat|poliza), polizza n\w*, numer polisy`;
const BARE_NUMBER = `^${NUMBER_WORD}(?! of| plate)`;
const NUMBER_LABEL = anyOf([numberOf(NUMBERED), BARE_NUMBER, ON_LICENCE, ON_POLICY].join(', '));

// A paper bears several numbers. These are the labels of its own, likeliest first.
const OWN_NUMBER_LABELS = {
  licence: [ON_LICENCE, numberOf('licen[cs]e|lic\\W?|driver')],
  insurance: [`${numberOf('policy')}, ${ON_POLICY}`],
  hire_licence: [numberOf('(?<!driving.?|dvla.?|operator.{0,3})licen[cs]e'), numberOf('badge')],
  vehicle_licence: [numberOf('(?<!operator.{0,3})licen[cs]e'), numberOf('plate')],
  vehicle_inspection: [numberOf('test|inspection')],
  vehicle_registration: [numberOf('reference|ref\\W?')],
};
const ANY_OWN_NUMBER = [numberOf('certificate|permit|document'), BARE_NUMBER];

const OF_VEHICLE = String.raw`(?: of(?: the| your| insured| motor)* (?:vehicle|car)(?:s|\(s\))?)?`;
const PLATE_LABEL =
  anyOf(String.raw`reg(?:istration|\W)? (?:mark|plate|${NUMBER_WORD})${OF_VEHICLE},
  ^\W*(?:vehicle |car )?reg(?:istration)?\b(?!\W*(?:mark|plate|${NUMBER_WORD})), (?:^|insured |of )vehicles?(?=:|$),
  index mark(?! and)${OF_VEHICLE}, (?:plate|\btag)(?: ${NUMBER_WORD})?, \bvr[mn]\b, kennzeichen,
  immatriculation, matricula, targa, kenteken, rejestracyjny`);
const BRITISH_PLATE = /\b[A-Z]{2}\d\d ?[A-Z]{3}\b/;

const LOOK_ALIKES = { o: 0, q: 0, i: 1 };
const MODEL_YEAR = /^20[0-4]\d/;
const PLATE_LENGTHS = { min: 4, max: 9 };

const shapeOf = (text) =>
  foldText(text)
    .replaceAll(' ', '')
    .replace(/./g, (sign) => LOOK_ALIKES[sign] ?? sign);

/** The groups of letters and digits in a line, leaving out its dates. */
function groupsIn(text) {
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
const runsIn = (text) =>
  groupsIn(text).flatMap((_, from, groups) =>
    [1, 2, 3, 4].map((count) => groups.slice(from, from + count).join('')),
  );

/** The code that a piece starts with, short of any word or a UK licence's issue number after it. */
function codeIn(piece) {
  const match =
    /(?<=^\W*)(?:[A-Z9]{5}\d{6}\w{5}(?=\d\d\b)|[A-Z\d]{16,}\b(?=\W\d\d$)|[A-Z\d]+(?:(?! [A-Z]{4,}\b)[ ./-]{1,3}[A-Z\d]+)*\b)/.exec(
      piece.text,
    );
  const isCode = match && /\d/.test(match[0]) && shapeOf(match[0]).length >= PLATE_LENGTHS.min;
  return (
    isCode && matchDates(piece.text)[0]?.match.index !== match.index && matchedPiece(piece, match)
  );
}

const codesAt = (label, pages) => pages.flatMap((lines) => valuesOf(label, lines, codeIn));

function compareCode(wanted, pages, { label, fits, keyOf, show }) {
  const runs = pages
    .flat()
    .flatMap(({ text, secondText = '' }) => [text, secondText].flatMap(runsIn));
  const gapTo = ({ text }) => distance(keyOf(shapeOf(text)), wanted);
  const [stated] = codesAt(label, pages)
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

const isPlate = (shape) =>
  shape.length <= PLATE_LENGTHS.max && /[a-z]/.test(shape) && !MODEL_YEAR.test(shape);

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
    fits: isPlate,
    keyOf: (shape) => shape,
    show: (text) => text,
  });
}

const isContradicted = ({ text, secondText = text }) =>
  !shapeOf(secondText).includes(shapeOf(text));

/** Two readings that agree make up for some doubt, but not between signs that look alike. */
const isReliable = (piece) =>
  isClear(piece) ||
  (piece.secondText?.includes(piece.text) &&
    piece.sure.every(
      (odds, at) =>
        odds > 0.5 && (isClear(pieceOf(piece, at, at + 1)) || !/[O0I1]/.test(piece.text[at])),
    ));

/** The code, where it was reliably read and no other code is in its place. */
function agreedCode(pieces) {
  const doubted = pieces.filter(isContradicted).map(({ text }) => shapeOf(text));
  const clear = pieces.filter(
    (piece) => isReliable(piece) && !doubted.includes(shapeOf(piece.text)),
  );
  const shapes = new Set(clear.map(({ text }) => shapeOf(text)));
  return shapes.size === 1 ? clear[0].text : undefined;
}

export function printedNumberOf(pages, type) {
  const inZone = licenceZoneIn(pages.flat())?.number;
  const labelled = [...(OWN_NUMBER_LABELS[type] ?? []), ...ANY_OWN_NUMBER]
    .map((label) => codesAt(anyOf(label), pages))
    .find((pieces) => pieces.length > 0);
  return inZone ?? agreedCode(labelled ?? []);
}

export function printedPlateOf(pages) {
  const labelled = codesAt(PLATE_LABEL, pages).filter(({ text }) => isPlate(shapeOf(text)));
  const british = pages.flat().flatMap((line) => {
    const match = BRITISH_PLATE.exec(line.text);
    return match ? matchedPiece(line, match) : [];
  });
  return agreedCode(british.length > 0 ? british : labelled);
}
