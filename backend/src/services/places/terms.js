import { spellingsIn } from '../../adapters/places/placeWords.js';

/*
 * What the index of imported places holds. A term is a letter and a text: `n` and the start of a
 * word of the name, `c` and the start of a word of the context, `k` and a kind of place, or `m` and a
 * map square. Since starts and squares are plain terms, no search has to walk the vocabulary or the whole map.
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

export const termForKind = (kind) => `k${kind.replace('_', '')}`;

const square = (level, row, column) => `m${level}_${Math.floor(row)}_${Math.floor(column)}`;

/** `foundBy` is the part of the name that a query must touch: for an address, its number. */
export function termsOf({ names, context, category, lat, lng, weight }, foundBy) {
  const terms = new Set(SQUARE_DEGREES.map((size, level) => square(level, lat / size, lng / size)));
  function addStarts(letter, spelt) {
    for (const word of spellingsIn(spelt)) {
      for (const start of startsOf(word)) terms.add(letter + start);
    }
  }
  addStarts('n', foundBy ?? names.join());
  addStarts('c', foundBy ? names.join() + context : context);
  if (category) terms.add(termForKind(category));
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

/**
 * `text` is the tsquery for places that hold every word in some spelling, and one of them in the
 * name. `byName` wants them all in the name, and is null if that is no narrower or fits no address.
 */
export function queriesFor(words) {
  // Folded words hold only letters and digits, so they cannot be read as operators.
  const spellings = words.map(({ text, respellings }) =>
    [{ texts: [text] }, ...respellings.filter(({ isImported }) => isImported)].map(({ texts }) =>
      texts.map((each) => startsOf(each).at(-1)),
    ),
  );
  const holdingAll = (term) =>
    spellings.map((forms) => anyOf(forms.map((form) => form.map(term).join('&')))).join('&');
  const allInName = holdingAll((start) => `n${start}`);
  if (!allInName.includes('&')) return { text: allInName, byName: null };
  return {
    text: `(${allInName.replaceAll('&', '|')})&${holdingAll((start) => `(n${start}|c${start})`)}`,
    byName: words.some(({ role }) => role === 'number') ? null : allInName,
  };
}

/** Lists of tsqueries that widen outwards, for notable places and for all, and one by name in town. */
export function wideningQueries({ text, byName }, near, { isFarReaching, isPhrase }) {
  // Common words can add up to a whole name, such as Station Road.
  const areas = near ? areasAround(near).slice(0, isFarReaching || isPhrase ? 3 : 2) : [];
  const rings = areas.map((area, level) => (level ? `&${area}&!${areas[level - 1]}` : `&${area}`));
  if (isFarReaching) rings.push(near ? `&!${areas.at(-1)}` : '');
  const outwards = (query) => rings.map((ring) => query + ring);
  return {
    notable: outwards(`${text}&${NOTABLE}`),
    named: byName && near ? [`${byName}&${areas[1]}`] : [],
    all: outwards(text),
  };
}
