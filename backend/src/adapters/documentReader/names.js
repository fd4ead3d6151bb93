import { distance } from './lines.js';
import {
  isFormWord,
  isTitle,
  labelledNames,
  lettersOf,
  nameIn,
  unlabelledNames,
  wordsOf,
} from './printedNames.js';
import { licenceZoneIn, zoneNamesIn } from './zone.js';

// Without accents; the two ways of a zone (ICAO 9303 part 3); and as the engine sees the letter.
const SPELLINGS = [
  { þ: 'th' },
  { þ: 'th', ä: 'ae', å: 'aa', ö: 'oe', ø: 'oe', ü: 'ue', ő: 'oe', ű: 'ue', đ: 'dj' },
  { þ: 'th', ñ: 'nxx', ü: 'uxx' },
  { þ: 'p', ß: 'b', ł: 't', æ: 'e' },
];
const LEGIBLE_ZONE = 0.6;
const CLEAR_ZONE = 0.88;
// In line heights, from one field of a name to the next.
const FIELD_GAP = { down: 5, across: 4 };

/** The words of a typed name, each as the list of ways in which it may be printed. */
const partsOf = (name) =>
  (
    name
      .normalize('NFC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? []
  )
    .filter((word) => !isTitle(word) && lettersOf(word))
    .map((word) => SPELLINGS.map((way) => lettersOf(word.replace(/./g, (it) => way[it] ?? it))));

const slipsAllowed = (letters) => Math.max(1, Math.floor(letters.length / 3));
const resembles = (letters, other) => distance(letters, other) <= slipsAllowed(letters);

const isRoughlyIn = (letters, text) =>
  [...text].some((_, from) => resembles(letters, text.slice(from, from + letters.length)));

const isRoughlyTyped = (letters, parts) =>
  SPELLINGS.some((_, way) => isRoughlyIn(letters, parts.map((part) => part[way]).join('')));

/** The parts that spell exactly these letters when run together, in any order; else none. */
function partsSpelling(letters, parts) {
  const used = [];
  for (let rest = letters; rest;) {
    const [next] = parts
      .filter((part) => !used.includes(part))
      .flatMap((part) => part.map((spelling) => ({ part, spelling })))
      .filter(({ spelling }) => rest.startsWith(spelling))
      .sort((a, b) => b.spelling.length - a.spelling.length);
    if (!next) return [];
    used.push(next.part);
    rest = rest.slice(next.spelling.length);
  }
  return used;
}

/** Which of the parts are among the words, and which words those are. Spaces may be lost or added. */
function overlap(parts, words) {
  const found = new Set();
  for (const from of words.keys()) {
    for (const run of [1, 2, 3].map((count) => words.slice(from, from + count))) {
      const spelt = partsSpelling(run.map(({ letters }) => letters).join(''), parts);
      if (spelt.length > 0) for (const each of [...spelt, ...run]) found.add(each);
    }
  }
  return found;
}

const allIn = (items, ...sets) => items.every((item) => sets.some((set) => set.has(item)));

/** A zone's name as a field. Its `keyWords` are those that no typed name may leave out. */
function toField({ certainty, ...name }) {
  const [surname, given] = [name.surname, name.given].map((words) =>
    words.filter((text) => !isTitle(lettersOf(text))),
  );
  const words = [...given, ...surname].map((text) => ({
    text,
    letters: lettersOf(text),
    certainty,
  }));
  const keyWords = words.filter((_, index) => index === 0 || index >= given.length);
  return { words, keyWords, certainty, letters: lettersOf([surname, given].join()) };
}

/** Whether a slightly different word was read more often, or more surely, than a typed one. */
function isOutvoted(parts, fields) {
  const votes = new Map(parts.map((part) => [part, 0]));
  const vote = (choice, weight) => votes.set(choice, (votes.get(choice) ?? 0) + weight);
  const rivals = [];
  for (const { words } of fields) {
    const found = overlap(parts, words);
    const certainty = Math.min(...words.map((word) => word.certainty));
    const others = words.filter((word) => !found.has(word)).map(({ letters }) => letters);
    for (const choice of [...parts.filter((part) => found.has(part)), ...others])
      vote(choice, certainty);
    rivals.push(...others);
  }
  const beats = (part) => (rival) =>
    distance(rival, part[0]) === 1 && votes.get(rival) > votes.get(part);
  return parts.some((part) => part[0].length > 2 && rivals.some(beats(part)));
}

/** The zone says whose document it is, and the print makes up for letters misread or left out. */
function agreesWithZone(parts, zone, lines) {
  const inZone = overlap(parts, zone.words);
  if (allIn([...parts, ...zone.keyWords], inZone)) return true;

  const isInZone = (part) => part.some((spelling) => isRoughlyIn(spelling, zone.letters));
  const vouched = parts.filter(isInZone);
  const inPrint = lines
    .map((line) => overlap(parts, wordsOf(line)))
    .filter((found) => vouched.some((part) => found.has(part)));
  return (
    zone.keyWords.every(({ letters }) => isRoughlyTyped(letters, parts)) &&
    allIn(parts, inZone, ...inPrint)
  );
}

/** In the same row, or a few lines away in the same column. */
function isNear(field, other) {
  const [across, down] = ['left', 'y'].map(
    (way) => Math.abs(other[way] - field[way]) / field.height,
  );
  return down < 0.5 || (down < FIELD_GAP.down && across < FIELD_GAP.across);
}

/** With no zone, the words must stand together: within a sentence, or in neighbouring fields. */
function standsTogether(parts, lines) {
  const fields = lines.map(nameIn).filter(Boolean);
  const inFields = (field) =>
    fields.filter((other) => isNear(field, other)).map(({ words }) => overlap(parts, words));
  const inSentence = (words) =>
    allIn(parts, overlap(parts, words)) &&
    words.some((_, from) =>
      allIn(parts, overlap(parts, words.slice(from, from + parts.length + 2))),
    );
  return (
    fields.some((field) => overlap(parts, field.words).size && allIn(parts, ...inFields(field))) ||
    lines.map(wordsOf).some(inSentence)
  );
}

function isPrinted(parts, { pages, zones, labelled }) {
  const lines = pages.flat();
  if (isOutvoted(parts, [...zones, ...lines.map(nameIn).filter(Boolean)])) return false;
  if (zones.length > 0) return zones.some((zone) => agreesWithZone(parts, zone, lines));

  if (parts.length === 1) {
    const stated = Object.values(labelled).flat();
    return stated.length > 0 && allIn(stated, overlap(parts, stated));
  }
  const agrees = (words) =>
    words.length === 0 || words.some(({ letters }) => isRoughlyTyped(letters, parts));
  return (
    !parts.every(([plain]) => isFormWord(plain) || plain.length === 1) &&
    [labelled.surname, labelled.given].every(agrees) &&
    pages.some((page) => standsTogether(parts, page))
  );
}

/** Nothing on the pages could be this part, even misread. */
function isAbsent(part, lines, zones) {
  const words = lines.flatMap(wordsOf).filter(({ letters }) => !isFormWord(letters));
  const couldBe = (spelling) =>
    words.some(({ letters }) => resembles(spelling, letters) || letters.includes(spelling)) ||
    zones.some(({ letters }) => isRoughlyIn(spelling, letters));
  return !part.some(couldBe);
}

/** The `words` of the name that the document gives, and whether they clearly make it `another`. */
function statedName(parts, { pages, zones, labelled }, mustBearName) {
  const isOther = ({ letters }) => !isRoughlyTyped(letters, parts);
  const [zone] = zones.toSorted((a, b) => b.certainty - a.certainty);
  if (zone) {
    return { ...zone, another: zone.certainty >= CLEAR_ZONE && zone.keyWords.some(isOther) };
  }
  const { whole, given, surname } = labelled;
  const words = [...whole, ...given, ...surname];
  if (words.length === 0 && mustBearName) {
    const unlabelled = unlabelledNames(pages);
    return { words: unlabelled, another: unlabelled.some(isOther) };
  }
  // Where one of the two fields is missed, the other may have been taken from the wrong line.
  const hasBoth = given.length > 0 && surname.length > 0;
  const inFields = hasBoth && [given, surname].some((field) => field.every(isOther));
  return { words, another: inFields || whole.some(isOther) };
}

/** A licence's zone has the first eight letters of the surname, and the print has the other names. */
function compareWithLicenceZone(parts, ends, zone, lines) {
  const letters = lettersOf(zone.surname);
  const isCut = !zone.surname.endsWith('<');
  const spells = (run) =>
    SPELLINGS.map((_, way) => run.map((part) => part[way]).join('')).some((typed) =>
      isCut ? typed.startsWith(letters) : typed === letters,
    );
  const runs = [1, 2, 3].flatMap((count) => parts.map((_, at) => parts.slice(at, at + count)));
  const surname = runs.find(spells);
  const read = zone.surname.replaceAll('<', ' ').trim();
  if (!surname) return { result: isRoughlyTyped(letters, parts) ? 'unreadable' : 'differs', read };
  const given = ends.filter((part) => !surname.includes(part));
  const printed = lines.map((line) => overlap(parts, wordsOf(line)));
  return given.length > 0 && allIn(given, ...printed) && { result: 'matches' };
}

/**
 * Looks for a legal name. On a paper (`isPaper`) middle names may be left out. `mustBearName` says
 * that this kind of document always names its holder.
 */
export function compareName(legalName, allPages, { isPaper = false, mustBearName = true } = {}) {
  const names = legalName
    .split(' ')
    .map(partsOf)
    .filter((some) => some.length > 0);
  const parts = names.flat();
  const zones = allPages
    .flatMap(zoneNamesIn)
    .filter(({ certainty }) => certainty >= LEGIBLE_ZONE)
    .map(toField);
  const pages = allPages.map((lines) => lines.filter(({ text }) => !text.includes('<<')));
  const document = { pages, zones, labelled: labelledNames(pages, mustBearName) };
  const stated = statedName(parts, document, mustBearName);
  const read =
    [...new Set(stated.words.map(({ text }) => text))].slice(0, 8).join(' ') || undefined;
  const isLatin = parts.length > 0 && parts.every(([plain]) => /^[a-z]+$/.test(plain));
  if (!isLatin) return { result: 'unreadable', read };

  const ends = [...new Set([names[0], names.at(legalName.includes(',') ? 1 : -1) ?? []])].flat();
  if (isPrinted(parts, document) || (isPaper && isPrinted(ends, document))) {
    return { result: 'matches' };
  }
  const licenceZone = licenceZoneIn(allPages.flat());
  const byZone =
    licenceZone && compareWithLicenceZone(parts, isPaper ? ends : parts, licenceZone, pages.flat());
  if (byZone) return byZone;
  const differs = stated.another && ends.some((part) => isAbsent(part, pages.flat(), zones));
  return { result: differs ? 'differs' : 'unreadable', read };
}
