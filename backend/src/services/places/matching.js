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
  const certain = isJustAStart(words) ? [] : [['whole', [` ${word.text} `]]];
  const doubtful = [['start', [` ${word.text}`]]];
  for (const { texts, isSlip } of word.respellings) {
    const needles = texts.map((text) => ` ${text} `);
    if (isSlip) doubtful.push(['slip', needles]);
    else certain.push(['respelt', needles]);
  }

  const ways = [];
  for (const forms of [certain, doubtful]) {
    for (const where of words.length > 1 ? ['name', 'context'] : ['name']) {
      for (const [how, needles] of forms)
        ways.push({ where, how, needles, repeat, points: WORD_POINTS[where][how] });
    }
  }
  return ways;
}

/** Which word of a name holds the text, or -1. A word that is typed twice must be there twice. */
function partHolding(parts, needle, repeat) {
  // The "St" that begins a name is a saint.
  const first = needle.startsWith(' street') && parts[0].includes(' saint ') ? 1 : 0;
  for (let at = first, skipped = 0; at < parts.length; at++) {
    if (parts[at].includes(needle) && skipped++ === repeat) return at;
  }
  return -1;
}

/** The first of the ways that works, and `at` which words of the name. */
function findWord(ways, parts, context) {
  for (const way of ways) {
    const at = [];
    const isFound = way.needles.every((needle) => {
      const index = partHolding(parts, needle, way.repeat);
      return index >= 0 ? at.push(index) : way.where === 'context' && context.includes(needle);
    });
    if (isFound) return { way, at };
  }
  return undefined;
}

const isStreetOrHouse = ({ kind }) => kind === 'street' || kind === 'address';

/** Whether a word such as "Street" was found in another street's name than the typed one. */
function isOtherStreet(index, finds, place, words) {
  const { way, at } = finds[index];
  if (way.where === 'name') {
    // Park Road is not Park Hill Road.
    return words[index - 1]?.role === 'name' && at[0] - finds[index - 1]?.at.at(-1) > 1;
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
  // Balham High Street is not Clapham High Street, Balham.
  if (
    role === 'name' &&
    where === 'context' &&
    isStreetOrHouse(place) &&
    !words[index + 1]?.startsPart
  ) {
    const replaced = finds[index + 1]?.at[0] - 1;
    return replaced >= 0 && !finds.some((find) => find?.at.includes(replaced));
  }
  return role === 'streetWord' && how === 'whole' && isOtherStreet(index, finds, place, words);
}

/** A house number or "Road" does not say which place is meant: 14 Leeds Road is not 14 Any Road, Leeds. */
const isTellingPart = (part) =>
  !/^ \d+[a-z]? $/.test(part) && !isStreetWord(part.slice(1, part.indexOf(' ', 1)));

function matchName(name, place, words, ways) {
  const parts = name.split(',');
  const finds = ways.map((choices) => findWord(choices, parts, place.context));
  const match = {
    place,
    points: 0,
    missing: [],
    isWholeName: true,
    hasWholeWord: false,
    isGuess: false,
    usesContext: false,
  };
  const typed = [];
  words.forEach((word, index) => {
    if (!finds[index] || isMistaken(index, finds, place, words)) match.missing.push(word);
    if (!finds[index]) return;
    const { way, at } = finds[index];
    const isStart = way.how === 'start';
    const isFinished = Boolean(word.after) || (word.role === 'number' && place.kind !== 'postcode');
    for (const part of at) if (!typed.includes(part)) typed.push(part);
    match.points += way.points / words.length;
    match.isWholeName &&= !isStart;
    match.hasWholeWord ||= !isStart && way.where === 'name';
    match.isGuess ||= way.how === 'slip' || (isStart && isFinished);
    match.usesContext ||= way.where === 'context';
  });

  const isVague =
    words.length > 1 && !typed.some((at) => isTellingPart(parts[at])) && parts.some(isTellingPart);
  if (!typed.length || isVague) return undefined;

  const isAllTyped = typed.length === parts.length;
  match.isWholeName &&= isAllTyped;
  match.points += (WHOLE_NAME_POINTS * typed.length) / parts.length;
  if (isAllTyped && parts.length > 1) match.points += NOTHING_LEFT_POINTS;
  if (typed.every((at, index) => !index || at > typed[index - 1])) match.points += IN_ORDER_POINTS;
  return match;
}

const betterFirst = (one, other) =>
  one.missing.length - other.missing.length || other.points - one.points;

/**
 * How well the best of a place's names fits the words, or undefined if none was typed at all.
 * - missing: the words that the place does not have
 * - isGuess: a slip was corrected, or a number or a word before the last was taken as a start
 * - usesContext: some word is of the place's surroundings, such as its town
 */
export function matchPlace(place, words, ways) {
  let best;
  for (const name of place.names) {
    const match = matchName(name, place, words, ways);
    if (match && (!best || betterFirst(match, best) < 0)) best = match;
  }
  return best;
}
