import { spellingsIn } from '../../adapters/places/placeWords.js';

/*
 * What the index of imported places holds. A term is a letter and a text: `n` and the start of a
 * word of the name, `c` and the start of a word of the context, or `m` and a map square. Since
 * starts and squares are plain terms, no search has to walk the vocabulary or the whole map.
 */

/** The same figure bounds a partial index. */
export const NOTABLE_WEIGHT = 3;
const NOTABLE = 'top';
const SQUARE_DEGREES = [0.02, 0.16, 1.28];
const LONGEST_START = 10;

/** A number counts only whole: 2 finds 2 and 2a, but not 27. */
function startsOf(word) {
  const shortest = Math.min(/^\d*/.exec(word)[0].length, LONGEST_START);
  const starts = [];
  let start = '';
  for (const letter of word) {
    start += letter;
    if (start.length >= shortest) starts.push(start);
    if (start.length >= LONGEST_START) break;
  }
  return starts;
}

const square = (level, row, column) => `m${level}_${Math.floor(row)}_${Math.floor(column)}`;

/** `foundBy` is the part of the name that a query must touch: for an address, its number. */
export function termsOf({ names, context, lat, lng, weight }, foundBy) {
  const terms = new Set(SQUARE_DEGREES.map((size, level) => square(level, lat / size, lng / size)));
  function addStarts(letter, spelt) {
    for (const word of spellingsIn(spelt)) {
      for (const start of startsOf(word)) terms.add(letter + start);
    }
  }
  addStarts('n', foundBy ?? names.join());
  addStarts('c', foundBy ? names.join() + context : context);
  if (weight >= NOTABLE_WEIGHT) terms.add(NOTABLE);
  return [...terms].join(' ');
}

const anyOf = (terms) => `(${terms.join('|')})`;

/** The four squares that meet nearest to the point, at each size. */
const areasAround = ({ lat, lng }) =>
  SQUARE_DEGREES.map((size, level) =>
    anyOf(
      [-0.5, 0.5].flatMap((up) =>
        [-0.5, 0.5].map((across) => square(level, lat / size + up, lng / size + across)),
      ),
    ),
  );

/** The tsquery for places that hold every word in some spelling, and one of them in the name. */
export function queryFor(words) {
  const inName = [];
  // Folded words hold only letters and digits, so they cannot be read as operators.
  function holding(text) {
    const start = startsOf(text).at(-1);
    inName.push(`n${start}`);
    return `(n${start}|c${start})`;
  }
  const held = words.map(({ text, respellings }) => {
    const others = respellings.filter(({ isImported }) => isImported);
    return anyOf([holding(text), ...others.map(({ texts }) => texts.map(holding).join('&'))]);
  });
  return [anyOf(inName), ...(inName.length > 1 ? held : [])].join('&');
}

/** Two lists of tsqueries that each widen outwards: one for notable places, one for all. */
export function wideningQueries(text, near, isFarReaching) {
  const areas = near ? areasAround(near).slice(0, isFarReaching ? 3 : 2) : [];
  const rings = areas.map((area, level) => (level ? `${area}&!${areas[level - 1]}` : area));
  const all = rings.map((ring) => `${text}&${ring}`);
  if (isFarReaching) all.push(near ? `${text}&!${areas.at(-1)}` : text);
  return { notable: all.map((query) => `${query}&${NOTABLE}`), all };
}
