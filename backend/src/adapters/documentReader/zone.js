// The machine-readable zone of ICAO 9303: passports, visas, and cards of two or three lines.
// Fields are found by their pattern, since the engine miscounts long runs of the filler "<".
import { isClear, meanCertaintyOf, pieceOf } from './lines.js';

const AS_DIGIT = { O: 0, Q: 0, D: 0, I: 1, L: 1, Z: 2, S: 5, G: 6, B: 8 };
const AS_LETTER = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const CHECKED_DATE = `[\\d${Object.keys(AS_DIGIT).join('')}]{7}`;
// The unknown parts of a birth date are fillers.
const PART_OF_BIRTH = /(?<!\d)((?:\d\d){0,2})<{2,}(?=\d[MFX]\d{7})/;
const DATES = new RegExp(
  `(?=(?<birth>${CHECKED_DATE}|[\\d<]{4}<<\\d)(?<sex>[MFXHNEK<])(?<expiry>${CHECKED_DATE}))`,
  'g',
);
const DATES_LENGTH = 15;
const NAME_LINE = /^(?=.*<<)(?=.{14})(?!(.*\d){5}).*[A-Z]{2}.*<[A-Z]/;
const ONE_NAME_LINE = /^(?=.{14})(?:.<)?(?:D<<)?[A-Z]{3,}<{3,}$/;
const FRENCH_LICENCE = /^D[1I]FRA(?<number>\w{9})\d(?<expiry>\d{6})(?<surname>[A-Z<]+)\d$/;
// The document's code and its country.
const HEADING = 5;
const NUMBER = 10;
const CARD_LINE = 30;

const swap = (text, table) => text.replace(/./g, (sign) => table[sign] ?? sign);

export function checkDigit(text) {
  const weigh = (sign, index) => (parseInt(sign, 36) || 0) * [7, 3, 1][index % 3];
  return String([...text].map(weigh).reduce((total, weighed) => total + weighed, 0) % 10);
}

const addsUp = (field) => checkDigit(field.slice(0, -1)) === swap(field.slice(-1), AS_DIGIT);

/** Without spaces, or a stray mark that was read from the card's edge. */
function compact(whole) {
  // The engine also puts spaces inside a line, but is sure of the characters before them.
  const [start = ''] = /^\w\w? (?=\w)/.exec(whole.text) ?? [];
  const isStray = /[a-z]/.test(start) || !isClear(pieceOf(whole, 0, start.length));
  const line = pieceOf(whole, isStray ? start.length : 0);
  return {
    ...line,
    text: line.text.replace(/[^a-z\d<]/gi, '').toUpperCase(),
    sure: line.sure.filter((_, index) => /[a-z\d<]/i.test(line.text[index])),
  };
}

/** With its last run of fillers lengthened or shortened to make it this long. */
const fitted = (text, length) =>
  text.replace(/<+(?=[^<]*$)/, (run) => '<'.repeat(Math.max(1, run.length + length - text.length)));

const isDate = (digits) => /^..(0[1-9]|1[0-2]|<<)(0[1-9]|[12]\d|3[01]|<<)/.test(digits);

/** Other numbers on a line can have the dates' pattern, so the likeliest place is taken. */
function dataIn(read) {
  const text = read.text.replace(PART_OF_BIRTH, (_, known) => known.padEnd(6, '<'));
  const line = { ...read, text };
  const places = Array.from(line.text.matchAll(DATES), ({ index, groups }) => ({
    y: line.y,
    before: line.text.slice(0, index),
    birth: swap(groups.birth, AS_DIGIT),
    sex: groups.sex,
    expiry: swap(groups.expiry, AS_DIGIT),
    after: line.text.slice(index + DATES_LENGTH),
    clear: isClear(pieceOf(line, index, index + DATES_LENGTH)),
  }));
  const digitsRight = ({ birth, expiry }) => [birth, expiry].filter(addsUp).length;
  return places
    .filter(({ birth, sex, expiry }) => isDate(birth) && (isDate(expiry) || /[MF]/.test(sex)))
    .sort((a, b) => digitsRight(b) - digitsRight(a))
    .slice(0, 1);
}

const zoneLinesIn = (lines) =>
  lines.map(compact).filter(({ text }) => text.includes('<') || text.length >= CARD_LINE);

function dataLinesIn(lines) {
  const found = zoneLinesIn(lines).flatMap(dataIn);
  const withSex = found.filter(({ sex }) => sex !== '<');
  return withSex.length > 0 ? withSex : found;
}

/** Each way to read what the last check digit covers, as `[number, all]`. */
function wholeReadings({ before, birth, expiry, after }, texts) {
  if (before.length < NUMBER) {
    const tail = fitted(after, 15).slice(3);
    return texts
      .filter((text) => /^[IAC].{4}.*\d/.test(text) && text.length > 20)
      .map((text) => fitted(text, CARD_LINE).slice(HEADING))
      .map((top) => [top.slice(0, NUMBER), top + birth + expiry + tail]);
  }
  const number = before.slice(-NUMBER - 3, -3);
  // A visa has no check digit over the whole.
  if (texts.some((text) => text.startsWith('V') && NAME_LINE.test(text))) return [[number]];
  return [16, 8].map((length) => [number, number + birth + expiry + fitted(after, length)]);
}

function isSound(data, texts) {
  // A number too long for its field has a filler in place of its check digit.
  const holds = (field) => field.endsWith('<') || [field, field.replaceAll('O', '0')].some(addsUp);
  return (
    [data.birth, data.expiry].every(addsUp) &&
    wholeReadings(data, texts).some(
      ([number, all]) => holds(number) && (!all || (holds(all) && !all.endsWith('<'))),
    )
  );
}

/** The issuing state and the document's number, in a form that look-alike signs do not change. */
function idNumberIn(readings, texts) {
  const numbers = readings
    .flatMap((data) => wholeReadings(data, texts))
    .map(([number, all]) =>
      // The rest of a long number, and its check digit, follow the filler.
      number.endsWith('<') ? number + (/^\w+/.exec(all?.slice(NUMBER)) ?? '') : number,
    );
  const number = numbers.find(
    (field) =>
      /\d/.test(field) && [field, field.replace('<', ''), field.replaceAll('O', '0')].some(addsUp),
  );
  // On a three-line card the heading comes before the number, and otherwise before the name.
  const isFirstLine = (text) =>
    readings[0].before.length < NUMBER ? text.startsWith(number, HEADING) : /^\D{14}/.test(text);
  const states = texts
    .filter((text) => /^[PVIAC].*</.test(text) && isFirstLine(text))
    .map((text) => text.slice(2, HEADING));
  // No check digit covers the state, but it is nearly always the holder's nationality too.
  const isNationality = (code) =>
    readings.some(({ before, after }) => before.endsWith(code) || after.startsWith(code));
  const state = states.find(isNationality) ?? states.at(-1);
  if (!number || !state) return undefined;
  return swap(`${state} ${number.slice(0, -1)}`, AS_DIGIT).replaceAll('<', '');
}

/** The one line on a French driving licence: its `number`, `expiry` and the start of the `surname`. */
export function licenceZoneIn(lines) {
  for (const { text } of zoneLinesIn(lines)) {
    const zone = FRENCH_LICENCE.exec(text)?.groups;
    if (zone && addsUp(fitted(text.replace('DI', 'D1'), CARD_LINE))) return zone;
  }
  return null;
}

/**
 * Null where there is no zone. Else the result for its check `digits`, and its `birth` and `expiry`
 * dates as YYMMDD and its `idNumber`, where their own digits add up.
 */
export function readZone(lines) {
  const readings = dataLinesIn(lines);
  if (readings.length === 0) return null;
  const texts = lines.map((line) => compact(line).text);
  const sound = readings.find((data) => isSound(data, texts));
  // A slip by one place passes one check digit in ten, so it takes both dates or two readings.
  const isRepeated = (data, field, among = readings) =>
    among.some((other) => other !== data && other[field] === data[field]);
  const trusted = (field) =>
    (sound ? [sound] : readings)
      .filter((data) => addsUp(data[field]))
      .find((data) => [data.birth, data.expiry].every(addsUp) || isRepeated(data, field))
      ?.[field].slice(0, -1);

  const clear = readings.filter((data) => data.clear);
  const isAltered = (field) =>
    !readings.some((data) => addsUp(data[field])) &&
    clear.some((data) => isRepeated(data, field, clear));
  const doubt = ['birth', 'expiry'].some(isAltered) ? 'differs' : 'unreadable';
  return {
    digits: sound ? 'matches' : doubt,
    birth: trusted('birth'),
    expiry: trusted('expiry'),
    idNumber: idNumberIn(sound ? [sound] : readings, texts),
  };
}

/**
 * Birth dates as YYMMDD from a zone that is broken or of a national kind: enough to confirm a date,
 * but not to deny one. Each adds up, or else was read the same way twice.
 */
export function likelyBirthsIn(lines) {
  const fields = zoneLinesIn(lines).flatMap(({ text }) => text.match(/\d{7}(?=[MF])/g) ?? []);
  const repeated = fields.filter((field, index) => fields.indexOf(field) < index);
  return (fields.some(addsUp) ? fields.filter(addsUp) : repeated).map((field) =>
    field.slice(0, -1),
  );
}

/** Where a name may start. On a three-line card it comes last, and has the line to itself. */
function startsOfName({ text, y }, data) {
  if (data) return y < data.y ? [HEADING] : [0];
  if (/^(.<|ID[A-Z]{3})/.test(text)) return [HEADING];
  return /^[PV]/.test(text) ? [HEADING, 0] : [0];
}

/** In a small photo, the fillers after the name are often read as C or K. */
function splitName(text) {
  const [surname, given = []] = swap(text, AS_LETTER)
    .replace(/^<+|(<{3}|<[<CK]{4}).*/g, '')
    .split(/<<(.*)/)
    .map((words) => words.match(/\w+/g) ?? []);
  return { surname, given };
}

/** Each reading of the holder's name: the words of the `surname`, and the `given` names. */
export function zoneNamesIn(lines) {
  const [data] = dataLinesIn(lines);
  const like = (pattern) => zoneLinesIn(lines).filter(({ text }) => pattern.test(text));
  // Some people have one name only.
  const [pattern, fewestWords] = like(NAME_LINE).length > 0 ? [NAME_LINE, 2] : [ONE_NAME_LINE, 1];
  const readings = like(pattern);
  const inLetters = readings.filter(({ text }) => !/\d/.test(text));
  return (inLetters.length > 0 ? inLetters : readings)
    .flatMap((line) =>
      startsOfName(line, data).map((start) => ({
        ...splitName(line.text.slice(start)),
        certainty: meanCertaintyOf(line),
      })),
    )
    .filter(({ surname, given }) => surname.length + given.length >= fewestWords);
}
