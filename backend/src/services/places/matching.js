import {
  foldedWords,
  isJustAStart,
  isStreetWord,
  stemOf,
} from '../../adapters/places/placeWords.js';

/** Points for a typed word, by where and how it is found. A query scores the mean over its words. */
export const WORD_POINTS = {
  name: { whole: 12, respelt: 11.5, slip: 8, start: 7 },
  context: { whole: 10, respelt: 9.5, slip: 6.5, start: 6 },
};
const WHOLE_NAME_POINTS = 2;
const IN_ORDER_POINTS = 0.3;
// Front Street before South Front Street, even if that is the bigger road.
const NOTHING_LEFT_POINTS = 1;
const LONG_WORD = 8;

/** The ways in which a word may be found, in the order in which they are tried. */
export function waysToFind(word, index, words) {
  const repeat = words.slice(0, index).filter(({ text }) => text === word.text).length;
  const way = (how, needles) => (where) => ({
    where,
    how,
    needles,
    repeat,
    points: WORD_POINTS[where][how],
  });
  const respelt = (how, isSlip) =>
    word.respellings
      .filter((form) => Boolean(form.isSlip) === isSlip)
      .map(({ texts }) =>
        way(
          how,
          texts.map((text) => ` ${text} `),
        ),
      );
  const certain = isJustAStart(words)
    ? []
    : [way('whole', [` ${word.text} `]), ...respelt('respelt', false)];
  const doubtful = [way('start', [` ${word.text}`]), ...respelt('slip', true)];
  const within = (where, ways) => ways.map((make) => make(where));
  return [certain, doubtful].flatMap((ways) => [
    ...within('name', ways),
    ...(words.length > 1 ? within('context', ways) : []),
  ]);
}

/** Which word of a name holds the text. A word that is typed twice must be there twice. */
function partHolding(parts, needle, repeat) {
  let skipped = 0;
  // The "St" that begins a name is a saint.
  const isSaint = (part, at) => at === 0 && needle === ' street ' && part.includes(' saint ');
  return parts.findIndex(
    (part, at) => part.includes(needle) && !isSaint(part, at) && skipped++ === repeat,
  );
}

function findWord(ways, name, parts, context) {
  for (const way of ways) {
    const text = way.where === 'name' ? name : name + context;
    if (!way.needles.every((needle) => text.includes(needle))) continue;
    const at = way.needles.map((needle) => partHolding(parts, needle, way.repeat));
    const elsewhere = way.needles.filter((_, index) => at[index] < 0);
    const isFound =
      way.where === 'name'
        ? !elsewhere.length
        : elsewhere.every((needle) => context.includes(needle));
    if (isFound) return { way, at: at.filter((index) => index >= 0) };
  }
  return undefined;
}

/** Whether a word such as "Street" was found in another street's name than the typed one. */
function isOtherStreet(index, finds, place, words) {
  const { way, at } = finds[index];
  if (way.where === 'name') {
    // Cardiff Street is not Cardiff Queen Street Station.
    const skipsAWord = at[0] - finds[index - 1]?.at.at(-1) > 1;
    return skipsAWord && !['street', 'address'].includes(place.kind);
  }
  // Mill Street is not the Mill Inn, High Street.
  const street = foldedWords(place.addressText.replace(`${place.name}, `, '').split(',')[0]);
  // Though "St" and "CT" may belong to a town or a state.
  if (!street.some(isStreetWord) && words[index].text.length <= 2) return false;
  const typed = words.flatMap(({ text, respellings }) => [
    text,
    ...respellings.flatMap(({ texts }) => texts),
  ]);
  return !street.some(
    (part) =>
      !isStreetWord(part) &&
      !/^\d+$/.test(part) &&
      [part, stemOf(part)].some((form) => typed.includes(form)),
  );
}

/** Whether a word was found only by taking it for something else. */
function isMistaken(index, finds, place, words) {
  const { text, before, after, role, isKnown } = words[index];
  const { how, where } = finds[index].way;
  // Mill Street is not Hill Street, but long words that nearly agree are the same word.
  if (how === 'slip') return isKnown && stemOf(text).length < LONG_WORD;
  // Park Road is not Parkfield Road, and 27 is not 27a. Only the last word may be unfinished.
  if (how === 'start') {
    if (role !== 'number' && role !== 'flat') return isKnown && Boolean(after);
    const mayGoOn = /\d/.test(text) ? place.kind === 'postcode' : where === 'name';
    return Boolean(after) || !mayGoOn;
  }
  // The end of NP20 1ST is not First Avenue.
  if (role === 'postcode' && /^\d\D/.test(text)) {
    return !foldedWords(place.addressText).join(' ').includes(`${before} ${text}`);
  }
  return role === 'streetWord' && how === 'whole' && isOtherStreet(index, finds, place, words);
}

/** A house number or "Road" does not say which place is meant: 14 Leeds Road is not 14 Any Road, Leeds. */
const isTellingPart = (part) =>
  !/^ \d+[a-z]? $/.test(part) && !isStreetWord(part.slice(1, part.indexOf(' ', 1)));

function matchName(name, place, words, ways) {
  const parts = name.split(',');
  const finds = ways.map((choices) => findWord(choices, name, parts, place.context));
  const found = finds.filter(Boolean);
  const order = found.flatMap(({ at }) => at);
  const typed = new Set(order);
  const isVague =
    words.length > 1 && !order.some((at) => isTellingPart(parts[at])) && parts.some(isTellingPart);
  if (!typed.size || isVague) return undefined;

  const isInOrder = order.every((at, index) => !index || at >= order[index - 1]);
  const isGuess = (find, index) =>
    find?.way.how === 'slip' ||
    (find?.way.how === 'start' &&
      (words[index].after || (words[index].role === 'number' && place.kind !== 'postcode')));
  return {
    points:
      found.reduce((sum, { way }) => sum + way.points, 0) / words.length +
      (WHOLE_NAME_POINTS * typed.size) / parts.length +
      (isInOrder ? IN_ORDER_POINTS : 0) +
      (typed.size === parts.length && parts.length > 1 ? NOTHING_LEFT_POINTS : 0),
    missing: words.filter((word, index) => !finds[index] || isMistaken(index, finds, place, words)),
    isWholeName: typed.size === parts.length && found.every(({ way }) => way.how !== 'start'),
    hasWholeWord: found.some(({ way }) => way.where === 'name' && way.how !== 'start'),
    isGuess: finds.some(isGuess),
    usesContext: found.some(({ way }) => way.where === 'context'),
  };
}

/**
 * How well the best of a place's names fits the words, or undefined if none was typed at all.
 * - missing: the words that the place does not have
 * - isGuess: a slip was corrected, or a number or a word before the last was taken as a start
 * - usesContext: some word is of the place's surroundings, such as its town
 */
export const matchPlace = (place, words, ways) =>
  place.names
    .map((name) => matchName(name, place, words, ways))
    .filter(Boolean)
    .sort(
      (one, other) => one.missing.length - other.missing.length || other.points - one.points,
    )[0];
