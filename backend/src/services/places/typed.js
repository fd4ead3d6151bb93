import { foldedWords, isFiller, isStreetWord } from '../../adapters/places/placeWords.js';

const MAX_WORDS = 16;

const PIECES = /[,;&@+/]|[^\s,;&@+/]+/g;
const COMMA = /^[,;]$/;
const CROSSING = /^([&@+/]|and|at|ecke|und|et|con)$/i;
const CORNER = /^(corner|junction|at|ecke|und|et|con)$/;
const FLAT = /^(flat|apartment|apt|unit|suite|floor)$/;
const OUTWARD_CODE = /^[a-z]{1,2}\d[a-z\d]?$/;
const INWARD_CODE = /^\d[a-z]{0,2}$/;
const HOUSE_NUMBER = /^\d+[a-z]?$/;

function roleOf({ text, before, after, piece, startsPart }) {
  if (FLAT.test(text) || FLAT.test(before)) return 'flat';
  if (OUTWARD_CODE.test(text) || (OUTWARD_CODE.test(before) && INWARD_CODE.test(text)))
    return 'postcode';
  // An American house number can have five digits too, but it comes first.
  const isFirstOfMore = !before && after && startsPart;
  if (/^(\d{5}|\d\d-\d{3}|\d{4}-\d{3})$/.test(piece.typed) && !isFirstOfMore) return 'postcode';
  const isHouseLetter = text.length === 1 && /^\d+$/.test(before) && !/[nsw]/.test(text);
  if (HOUSE_NUMBER.test(text) || isHouseLetter) return 'number';
  if (CORNER.test(text)) return 'corner';
  return isStreetWord(text) ? 'streetWord' : 'name';
}

/**
 * The words of a query, without "the", "and" and "of". Each has:
 * - text: the word, folded; `before` and `after` are its neighbours
 * - piece: `{typed}`, the stretch of the query that it came from
 * - startsPart, crosses: whether it follows a comma, or something like "&"
 * - role: flat, postcode, number, corner, streetWord or name
 * - respellings: empty until `respell` fills it
 */
export function readWords(query) {
  const words = [];
  let marks = { startsPart: true, crosses: false };
  const plain = query.normalize('NFKC').replace(/\b(\d{5})-\d{4}\b/g, '$1');
  const pieces = (plain.match(PIECES) ?? []).map((typed) => ({ typed, texts: foldedWords(typed) }));
  const texts = pieces.flatMap((piece) => piece.texts);
  const keepsFillers = texts.every(isFiller);

  let position = 0;
  for (const piece of pieces) {
    for (const text of piece.texts) {
      const [before = '', after = ''] = [texts[position - 1], texts[++position]];
      if (isFiller(text) && !keepsFillers) continue;
      const word = { text, before, after, piece, respellings: [], ...marks };
      words.push({ ...word, role: roleOf(word) });
      marks = { startsPart: false, crosses: false };
    }
    marks.startsPart ||= COMMA.test(piece.typed);
    marks.crosses ||= CROSSING.test(piece.typed);
  }
  return words.slice(0, MAX_WORDS);
}

/** Words as they were typed. */
export const asTyped = (words) =>
  [...new Set(words.map(({ piece }) => piece))].map(({ typed }) => typed).join(' ');

/** Splits words before each one that passes the test. */
export function splitBefore(words, test) {
  const runs = [];
  for (const word of words) {
    if (!runs.length || test(word)) runs.push([]);
    runs.at(-1).push(word);
  }
  return runs;
}

export const namesSomething = (words) =>
  words.some(({ role, text }) => role === 'name' && text.length > 2);
