// Finds what it can of an address that is not all on the map, and only where it could be meant.
import { greatCircleKm } from '#common/geo.js';
import { isFar } from '#common/places.js';
import { spellingsIn } from '../../adapters/places/placeWords.js';
import { spreadKm, TOWN_REACH_KM } from '../../adapters/places/surroundings.js';
import { matchBundled } from './bundled.js';
import { gather } from './gather.js';
import { rank, WELL_KNOWN_WEIGHT } from './ranking.js';
import { namesSomething, splitBefore } from './typed.js';

const TOWN_AND_REGION_WORDS = 6;
const SMALLEST_TOWN_KM = 3;
const PARTS_TRIED = 2;
const MAX_MATCHES = 8;

const hasRole =
  (...roles) =>
  ({ role }) =>
    roles.includes(role);
const isStreetWord = hasRole('streetWord');
const isPlain = hasRole('name', 'streetWord');

/** The stretches that may be a town and its region. `isSetApart` by a comma, a postcode or the like. */
function* townSpans(words) {
  const parts = splitBefore(words, ({ startsPart }) => startsPart);
  for (const part of parts) {
    for (const [at, first] of part.entries()) {
      const from = words.indexOf(first);
      const opensQuery = from === 0 && parts.length > 1;
      if (!isPlain(first) || first.crosses || part.slice(at + 1).some(isStreetWord)) continue;
      if (isStreetWord(first) && at > 0 && at === part.length - 1) continue;
      if (opensQuery) yield { words: part.filter(isPlain), isSetApart: false };
      if (!namesSomething(words.slice(0, from))) continue;
      const isSetApart =
        at === 0 || hasRole('postcode', 'streetWord', at > 1 && 'number')(part[at - 1]);
      yield {
        words: words.slice(from).filter(isPlain).slice(0, TOWN_AND_REGION_WORDS),
        isSetApart,
      };
    }
  }
}

async function townAtStartOf({ words, isSetApart }, query) {
  for (let count = words.length; count > 0; count--) {
    const asked = { ...query, words: words.slice(0, count) };
    const endsPart = words[count]?.startsPart ?? true;
    // Most words are the name of some village, so a small town must stand clearly by itself.
    const isMeant = ({ weight }) =>
      (isSetApart && endsPart) || ((isSetApart || endsPart) && weight >= WELL_KNOWN_WEIGHT);
    const town = rank(await matchBundled(asked), asked).find(
      ({ place, isWholeName, missing }) =>
        place.kind === 'town' && isWholeName && !missing.length && isMeant(place),
    );
    if (town) return { ...town, words: asked.words };
  }
  return undefined;
}

async function typedTown(query) {
  const towns = await Promise.all(
    [...townSpans(query.words)].map((span) => townAtStartOf(span, query)),
  );
  return towns
    .filter(Boolean)
    .sort((one, other) => other.words.length - one.words.length || other.points - one.points)[0];
}

function liesIn(town, place) {
  const km = greatCircleKm(town, place);
  const isSaidTo = () =>
    spellingsIn(town.names[0]).every((word) => place.context.includes(` ${word} `));
  return km <= Math.max(SMALLEST_TOWN_KM, spreadKm(town)) || (km <= TOWN_REACH_KM && isSaidTo());
}

/** Ever less of an address: 12a, 12, the street, most of the street's name, the postcode. */
function* shorterReadings(words) {
  const numbers = words.filter(hasRole('number'));
  const postcode = words.filter(hasRole('postcode'));
  const names = splitBefore(words, ({ startsPart, crosses }) => startsPart || crosses)
    .map((part) => part.filter(isPlain))
    .filter(namesSomething)
    .slice(0, PARTS_TRIED);
  if (numbers.length) yield* names.map((name) => [...numbers, ...name]);
  const bare = numbers.map((word) => ({ ...word, text: word.text.replace(/\D/, '') }));
  if (bare.some(({ text }, index) => text !== numbers[index].text)) {
    yield* names.map((name) => [...bare.filter(({ text }) => text), ...name]);
  }
  yield* names;
  if (postcode.length) yield postcode;
  if (names.length) yield* [names[0].slice(0, -1), names[0].slice(1)].filter(namesSomething);
  if (postcode.length > 1) yield postcode.slice(0, 1);
}

/**
 * Matches that lack some of the words, best first, with any `doubtful` ones already found. They lie
 * in the town that was typed or, if none was, near the searcher. The town itself comes last.
 */
export async function findPartly(unit, query, doubtful) {
  const town = await typedTown(query);
  const near =
    town && !(query.near && liesIn(town.place, { ...query.near, context: '' }))
      ? town.place
      : query.near;
  if (!near) return [];
  const isInArea = ({ place }) => (town ? liesIn(town.place, place) : !isFar(near, place));
  // Somebody who typed Harrogate Road does not want Harrogate.
  const isRightSort = ({ place, missing }) =>
    !missing.some(isStreetWord) || ['address', 'street', 'postcode'].includes(place.kind);

  let matches = [];
  for (const words of shorterReadings(query.words.filter((word) => !town?.words.includes(word)))) {
    if (query.words.every((word) => words.includes(word))) continue;
    const shorter = { ...query, words, near };
    matches = rank(await gather(unit, shorter), shorter)
      .filter((match) => !match.missing.length && match.hasWholeWord && isInArea(match))
      .slice(0, MAX_MATCHES)
      .flatMap(({ place }) => rank([place], query))
      .filter(isRightSort);
    if (matches.length) break;
  }
  const townItself = town && {
    ...town,
    missing: query.words.filter((word) => !town.words.includes(word)),
  };
  return [...matches, ...doubtful.filter(isInArea), ...(town ? [townItself] : [])];
}
