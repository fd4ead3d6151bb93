// A place can hold every typed word and still be the wrong one. These rules read the words' order.
import { foldedWords, isStreetWord, stemOf } from '../../adapters/places/placeWords.js';

const LONG_WORD = 8;
// Such as the "de" of Rue de Lyon.
const SHORT_WORD = 3;

const isStreetOrHouse = ({ kind }) => kind === 'street' || kind === 'address';
const isStreetPart = (part) => isStreetWord(part.slice(1, part.indexOf(' ', 1)));

/** A house number or "Road" does not say which place is meant: 14 Leeds Road is not 14 Any Road, Leeds. */
export const isTellingPart = (part) => !/^ \d+[a-z]? $/.test(part) && !isStreetPart(part);

/** The words of what follows a place's name in its address: its `street`, and the `rest`. */
function addressOf({ name, addressText }) {
  const [street, ...rest] = addressText.replace(`${name}, `, '').split(',').map(foldedWords);
  return { street, rest: rest.flat() };
}

/** The find of the next or previous typed word, unless a comma or "&" comes between. */
function neighbourOf({ words, finds }, index, step) {
  const later = words[Math.max(index, index + step)];
  return later && !later.startsPart && !later.crosses ? finds[index + step] : undefined;
}

/** Whether a word such as "Street" was found in another street's name than the typed one. */
function isOtherStreet(reading, index) {
  const { words, finds, parts, place } = reading;
  const { way, at } = finds[index];
  const previous = words[index - 1]?.role === 'name' && neighbourOf(reading, index, -1);
  if (way.where === 'name') {
    // Park Road is neither Park Hill Road, nor Hill Road in a district called Park.
    if (previous?.at?.length) return at[0] - previous.at.at(-1) > 1;
    return previous && parts.slice(Math.max(at[0] - 1, 0), at[0] + 1).some(isTellingPart);
  }
  // Mill Street is not the Mill Inn, High Street.
  const street = addressOf(place).street.filter((word) => !/^\d+[a-z]?$/.test(word));
  // Though "St" and "CT" may belong to a town or a state.
  if (street.every((word) => !isStreetWord(word) && stemOf(word) === word))
    return words[index].text.length > 2;
  const named = isStreetWord(street[0]) ? words.slice(index + 1) : words.slice(index - 1, index);
  const typed = named
    .filter(({ ofTown }) => !ofTown)
    .flatMap(({ text, respellings }) => [text, ...respellings.flatMap(({ texts }) => texts)]);
  return !street.some(
    (word) => !isStreetWord(word) && [word, stemOf(word)].some((form) => typed.includes(form)),
  );
}

/**
 * Whether a word of a street's surroundings was typed where the street's name has another word:
 * Newport Road is not Cardiff Road, Newport, and Via Roma is not Via Milano, Roma.
 */
function standsInForName(reading, index) {
  const { parts, words } = reading;
  const [previous, next] = [-1, 1].map((step) => neighbourOf(reading, index, step)?.at[0]);
  if (next > 0 && words[index + 1].role !== 'number' && isTellingPart(parts[next - 1])) return true;
  const isStillNameless = words
    .slice(0, index)
    .every(({ role, text }) => role !== 'name' || text.length <= SHORT_WORD);
  return (
    isStillNameless &&
    previous < parts.length - 1 &&
    parts.slice(0, previous + 1).some(isStreetPart)
  );
}

/** Whether a place that is not in the typed town has the town's word for another reason. */
function spendsTown(reading, index) {
  const { words, finds, parts, place } = reading;
  const { way, at } = finds[index];
  const { text, ofTown, after } = words[index];
  if (way.needles.every((needle) => place.context.includes(needle))) {
    const { street, rest } = addressOf(place);
    const isOnlyStreet = street.includes(text) && street.some(isStreetWord) && !rest.includes(text);
    if (!isOnlyStreet || way.where === 'context') return isOnlyStreet;
  }
  // The Bristol Hotel is rightly found, but not Bath House for "High Street, Bath".
  if (way.how === 'slip' || way.how === 'start') return true;
  const typed = finds.flatMap((find) => find?.at ?? []);
  const joinsName = [-1, 1].some((step) => neighbourOf(reading, index, step)?.at.length);
  if (ofTown === 'apart') return !joinsName || new Set(typed).size < parts.length;
  if (!joinsName && isStreetOrHouse(place)) return true;
  // "Old Cardiff" may yet become Old Cardiff Road.
  const next = at.at(-1) + 1;
  const leavesOutStreet = parts[next] && isStreetPart(parts[next]) && !typed.includes(next);
  return leavesOutStreet && (Boolean(after) || !joinsName);
}

/** "Chepstow station" is a station, unless it is part of a name such as "Police Station". */
function isOtherKind({ words, finds, place }, index) {
  const adjoins = (step) => finds[index + step]?.at.includes(finds[index].at[0] + step);
  return place.kind !== words[index].kind && !adjoins(-1) && !adjoins(1);
}

/**
 * Whether a word was found only by taking it for something else. A `reading` is the typed `words`,
 * a `place`, the `parts` of one of its names, and `finds`: where each word was found, if it was.
 */
export function isMistaken(reading, index) {
  const { words, finds, place } = reading;
  const { text, before, after, role, isKnown, ofTown } = words[index];
  const { how, where } = finds[index].way;
  if (ofTown && spendsTown(reading, index)) return true;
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
  if (role === 'kind') return words.length > 1 && isOtherKind(reading, index);
  if (role === 'name' && where === 'context' && isStreetOrHouse(place))
    return standsInForName(reading, index);
  return role === 'streetWord' && how === 'whole' && isOtherStreet(reading, index);
}
