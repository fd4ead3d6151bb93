import { isJustAStart } from '../../adapters/places/placeWords.js';
import { isMistaken, isTellingPart } from './mistakes.js';

/** Points for a typed word, by where and how it is found. A query scores the mean over its words. */
export const WORD_POINTS = {
  name: { whole: 12, respelt: 11.5, slip: 8, start: 7 },
  context: { whole: 10, respelt: 9.5, slip: 6.5, start: 6 },
};
const WHOLE_NAME_POINTS = 2;
const IN_ORDER_POINTS = 0.3;
// Front Street before South Front Street, even if that is the bigger road.
const NOTHING_LEFT_POINTS = 1;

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
  const reading = { words, finds, parts, place };
  const typed = [];
  words.forEach((word, index) => {
    if (!finds[index] || isMistaken(reading, index)) match.missing.push(word);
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
  const isCodeTyped = words.some(({ text }) => text === place.code);
  for (const name of isCodeTyped ? [...place.names, ` ${place.code} `] : place.names) {
    const match = matchName(name, place, words, ways);
    if (match && (!best || betterFirst(match, best) < 0)) best = match;
  }
  return best;
}
