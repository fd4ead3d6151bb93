// Finds the town in a query. Most words are the name of some village, so position decides.
import { greatCircleKm } from '#common/geo.js';
import { MAX_TRIP_KM } from '#common/limits.js';
import { bundledIndex } from '../../adapters/places/bundled.js';
import { TOWN_REACH_KM } from '../../adapters/places/surroundings.js';
import { townsCalled } from './bundled.js';
import { likelihoodPoints, WELL_KNOWN_WEIGHT } from './ranking.js';
import { hasRole, isPlain, namesSomething } from './typed.js';

const LONGEST_NAME = 4;
/** How far away a town may be, by how clearly it was named. A well-known town gains one step. */
const REACH_KM = [TOWN_REACH_KM, MAX_TRIP_KM, Infinity, Infinity];

const isStreetWord = hasRole('streetWord');

/** Each stretch of plain words that no comma breaks, and the ways to spell it as one word. */
function* stretchesOf(words) {
  for (const [from, first] of words.entries()) {
    const stretch = [];
    for (const word of words.slice(from, from + LONGEST_NAME)) {
      if (!isPlain(word) || word.crosses || word.part !== first.part) break;
      stretch.push(word.text);
      const respelt = word === first ? word.respellings.map(({ texts }) => texts.join('')) : [];
      yield { from, to: from + stretch.length, spellings: [stretch.join(''), ...respelt] };
    }
  }
}

/** From 2 for "High Street, Bath" to 0 for "lidl cardiff", or undefined for "Newport Road". */
function clarityOf(words, from, to) {
  const { part, startsPart } = words[from];
  const [before, after] = [words.slice(0, from), words.slice(to)];
  const [leading, trailing] = [before, after].map((side) =>
    side.filter((word) => word.part === part),
  );
  const followsVia = leading.some(isStreetWord) && !namesSomething(leading);
  if (followsVia || trailing.some(isStreetWord)) return undefined;
  if (!namesSomething(before)) return !from && namesSomething(after) ? 0 : undefined;

  const isSetApart = startsPart || !hasRole('name', 'kind')(before.at(-1));
  if (trailing.some(isPlain)) return isSetApart ? 0 : undefined;
  return Number(isSetApart) + Number(startsPart);
}

/**
 * The query with the `town` that it names beside something else, as `{place, words}`. Each of those
 * words gains `ofTown`: 'apart' if a comma or an address sets it apart, and otherwise 'beside'.
 */
export async function withTown(query) {
  const index = await bundledIndex();
  const { words, near } = query;
  let best;
  for (const { from, to: nameEnd, spellings } of stretchesOf(words)) {
    for (const [choice, spelling] of spellings.entries()) {
      for (const place of townsCalled(index, spelling)) {
        const isRegion = (word) =>
          word && isPlain(word) && place.context.includes(` ${word.text} `);
        let to = nameEnd;
        while (isRegion(words[to])) to++;
        const clarity = clarityOf(words, from, to);
        const reachKm = REACH_KM[clarity + Number(place.weight >= WELL_KNOWN_WEIGHT)];
        if (!((near ? greatCircleKm(near, place) : MAX_TRIP_KM) <= reachKm)) continue;
        // More words count first, then a name as it was typed, then clarity, then fame and nearness.
        const order = [to - from, Number(!choice), clarity, likelihoodPoints(place, query)];
        const lead = order.map((value, at) => value - best?.order[at]).find(Boolean);
        if (!best || lead > 0) best = { place, from, to, clarity, order };
      }
    }
  }
  if (!best) return query;
  const { place, from, to, clarity } = best;
  const ofTown = clarity ? 'apart' : 'beside';
  const marked = words.map((word, at) => (at >= from && at < to ? { ...word, ofTown } : word));
  return { ...query, words: marked, town: { place, words: marked.slice(from, to) } };
}
