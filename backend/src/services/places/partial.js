// Finds what it can of an address that is not all on the map, and only where it could be meant.
import { greatCircleKm } from '#common/geo.js';
import { isFar } from '#common/places.js';
import { spreadKm, TOWN_REACH_KM } from '../../adapters/places/surroundings.js';
import { gather } from './gather.js';
import { matchImported } from './imported.js';
import { rank } from './ranking.js';
import { hasRole, isPlain, namesSomething, splitBefore } from './typed.js';

const SMALLEST_TOWN_KM = 3;
// Each shorter reading costs as much as a whole search.
const MOST_READINGS = 6;
const LONGEST_READING = 8;
const PARTS_TRIED = 2;
const MAX_MATCHES = 8;

/** Within the town's likely spread, or near it and with the town in its address. */
function liesIn(town, { place, missing }) {
  const km = greatCircleKm(town, place);
  const isSaidTo = missing?.every(({ ofTown }) => !ofTown);
  return km <= Math.max(SMALLEST_TOWN_KM, spreadKm(town)) || (isSaidTo && km <= TOWN_REACH_KM);
}

/** Ever less of an address: 12a, 12, the street, most of the street's name, the postcode. */
function* shorterReadings(words) {
  const numbers = words.filter(hasRole('number')).slice(0, 2);
  const postcode = words.filter(hasRole('postcode'));
  const names = splitBefore(words, ({ startsPart, crosses }) => startsPart || crosses)
    .map((part) => part.filter(isPlain))
    .filter(namesSomething)
    .slice(0, PARTS_TRIED);
  const street = names.find(([{ part }]) => part === numbers[0]?.part) ?? names[0];
  if (street && numbers.length) {
    yield [...numbers, ...street];
    const bare = numbers[0].text.replace(/\D/, '');
    if (bare && (bare !== numbers[0].text || numbers.length > 1))
      yield [{ ...numbers[0], text: bare }, ...street];
  }
  yield* names;
  if (postcode.length) yield postcode;
  if (names.length) yield* [names[0].slice(0, -1), names[0].slice(1)].filter(namesSomething);
  if (postcode.length > 1) yield postcode.slice(0, 1);
}

/** Somebody who typed Harrogate Road does not want Harrogate, nor a shop for a station. */
const isRightSort = ({ place, missing }) =>
  !missing.some(hasRole('kind')) &&
  (!missing.some(hasRole('streetWord')) || ['address', 'street', 'postcode'].includes(place.kind));

/**
 * Matches that lack some of the words, best first, with any `doubtful` ones already found. They lie
 * in the town that was typed or, if none was, near the searcher. The town itself comes last.
 */
export async function findPartly(unit, query, doubtful) {
  const { town } = query;
  const isElsewhere = town && !(query.near && liesIn(town.place, { place: query.near }));
  const near = isElsewhere ? town.place : query.near;
  const isNearby = ({ place }) => !query.near || !isFar(query.near, place);
  const isInArea = (match) => (town ? liesIn(town.place, match) : isNearby(match));
  const rest = query.words.filter(({ ofTown }) => !ofTown);

  const readings = [...shorterReadings(rest)].filter(
    (words) => words.length <= LONGEST_READING && query.words.some((word) => !words.includes(word)),
  );
  let matches = [];
  for (const words of readings.slice(0, MOST_READINGS)) {
    const shorter = { ...query, words, near };
    const find = words.some(hasRole('number')) ? matchImported : gather;
    matches = rank(await find(unit, shorter), shorter)
      .filter((match) => !match.missing.length && match.hasWholeWord)
      .slice(0, 2 * MAX_MATCHES)
      .flatMap((match) => rank([match.place], query).map(({ missing }) => ({ ...match, missing })))
      .filter((match) => isInArea(match) && isRightSort(match));
    if (matches.length) break;
  }
  // "Lidl Cardiff" may mean the one on Cardiff Road, but "Lidl, Cardiff" does not.
  const mayBeMeant = (match) =>
    isInArea(match) || (town?.words[0].ofTown === 'beside' && isNearby(match));
  const found = [...matches, ...doubtful.filter(isRightSort).filter(mayBeMeant)];
  const townItself = town ? [{ place: town.place, missing: rest, isWholeName: true }] : [];
  return [...found.slice(0, MAX_MATCHES), ...townItself];
}
