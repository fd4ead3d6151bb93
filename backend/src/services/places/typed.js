import { kindCalled } from '../../adapters/places/placeKinds.js';
import { foldedWords, isFiller, isStreetWord } from '../../adapters/places/placeWords.js';

const MAX_WORDS = 16;
const MAX_REPEATS = 2;

// The slash in "Flat 2/1" is no crossing.
const PIECES = /[,;&@+/]|(?:[^\s,;&@+/]|(?<=\d)\/(?=\d+\b))+/g;
const COMMA = /^[,;]$/;
const CROSSING = /^([&@+/]|and|at|ecke|und|et|con)$/i;
const CORNER = /^(corner|junction|at|ecke|und|et|con)$/;
const FLAT = /^(flat|apartment|apt|unit|suite|floor)$/;
const OUTWARD_CODE = /^[a-z]{1,2}\d[a-z\d]?$/;
const INWARD_CODE = /^\d[a-z]{0,2}$/;
const HOUSE_NUMBER = /^\d+[a-z]?$/;

/** 'station' or 'airport' for a word that asks for one, as "bus station" and "Station Road" do not. */
function kindAskedBy({ text, before, after }) {
  const kind = !isStreetWord(after) && (kindCalled(`${before} ${text}`) ?? kindCalled(text));
  return kind === 'station' || kind === 'airport' ? kind : undefined;
}

/** The query between its spaces and marks. What follows "Flat" or "#" names a flat. */
function piecesOf(query) {
  const plain = query.normalize('NFKC').replace(/\b(\d{5})-\d{4}\b/g, '$1');
  const pieces = (plain.replace(/#\s*/g, ' #').match(PIECES) ?? []).map((typed) => ({
    typed,
    texts: foldedWords(typed),
  }));
  const hasHouse = pieces.some(({ typed }) => /^\d/.test(typed));
  return pieces.map((piece, at) => ({
    ...piece,
    namesFlat: FLAT.test(pieces[at - 1]?.texts.at(-1)) || (hasHouse && piece.typed.startsWith('#')),
  }));
}

function roleOf({ text, before, after, piece, startsPart, kind }) {
  if (FLAT.test(text) || piece.namesFlat) return 'flat';
  if (OUTWARD_CODE.test(text) || (OUTWARD_CODE.test(before) && INWARD_CODE.test(text)))
    return 'postcode';
  // An American house number can have five digits too, but it comes first.
  const isFirstOfMore = !before && after && startsPart;
  if (/^(\d{5}|\d\d-\d{3}|\d{4}-\d{3})$/.test(piece.typed) && !isFirstOfMore) return 'postcode';
  const isHouseLetter = text.length === 1 && /^\d+$/.test(before) && !/[nsw]/.test(text);
  if (HOUSE_NUMBER.test(text) || isHouseLetter) return 'number';
  if (CORNER.test(text) && !isStreetWord(after)) return 'corner';
  if (kind) return 'kind';
  return isStreetWord(text) ? 'streetWord' : 'name';
}

/**
 * The words of a query, without "the", "and" and "of". Each has:
 * - text: the word, folded; `before` and `after` are its neighbours
 * - piece: `{typed}`, the stretch of the query that it came from
 * - part: how many commas come before it
 * - startsPart, crosses: whether it follows a comma, or something like "&"
 * - role: flat, postcode, number, corner, kind, streetWord or name
 * - respellings: empty until `respell` fills it
 */
export function readWords(query) {
  const words = [];
  let marks = { startsPart: true, crosses: false };
  const pieces = piecesOf(query);
  const texts = pieces.flatMap((piece) => piece.texts);
  const keepsFillers = texts.every(isFiller);

  let [position, part] = [0, -1];
  for (const piece of pieces) {
    for (const text of piece.texts) {
      const [before = '', after = ''] = [texts[position - 1], texts[++position]];
      if (isFiller(text) && !keepsFillers) continue;
      if (words.filter((word) => word.text === text).length === MAX_REPEATS) continue;
      if (marks.startsPart) part++;
      const word = { text, before, after, piece, part, respellings: [], ...marks };
      word.kind = kindAskedBy(word);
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

export const hasRole =
  (...roles) =>
  ({ role }) =>
    roles.includes(role);

export const isPlain = hasRole('name', 'kind', 'streetWord');

export const namesSomething = (words) =>
  words.some(({ role, text }) => (role === 'name' || role === 'kind') && text.length > 2);
