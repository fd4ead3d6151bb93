import { greatCircleKm } from '#common/geo.js';
import { matchPlace, waysToFind } from './matching.js';

/** A town of 20,000, a railway station or an airport with flights. */
export const WELL_KNOWN_WEIGHT = 4.3;

const POINTS_PER_WEIGHT = 0.8;
const NEARBY_POINTS = 6;
const NEARBY_KM = 25;
const HOME_COUNTRY_POINTS = 2;
const CITY_WEIGHT = 5;

/** Results of one kind and name are one place within this distance. */
const SAME_PLACE_KM = {
  street: 2,
  postcode: 30,
  airport: 5,
  station: 0.5,
  address: 0.1,
  place: 0.1,
};
const SAME_STATION_KM = 0.1;

export const famePoints = (weight) => weight * POINTS_PER_WEIGHT;

/** Being nearby outweighs a whole name and any fame. */
export function nearnessPoints(km) {
  const farness = (km * km) / (NEARBY_KM * NEARBY_KM);
  return NEARBY_POINTS / (1 + farness * farness) - Math.log10(1 + km);
}

/** For fame, and for being near or else in the searcher's country. */
export function likelihoodPoints(place, { near, country }) {
  const atHome = place.country === country ? HOME_COUNTRY_POINTS : 0;
  return famePoints(place.weight) + (near ? nearnessPoints(greatCircleKm(near, place)) : atHome);
}

/** What `matchPlace` says of each place, with points for fame and nearness, best first. */
export function rank(places, query) {
  const { words } = query;
  const ways = words.map(waysToFind);
  const ranked = [];
  for (const place of places) {
    const match = matchPlace(place, words, ways);
    if (!match) continue;
    match.points += likelihoodPoints(place, query);
    ranked.push(match);
  }
  return ranked.sort((one, other) => other.points - one.points);
}

/** "Manchester" typed in London may mean Manchester Street, but the city stays in second place. */
export function keepNamesakeInView(ranked) {
  const isNamesake = ({ isWholeName, missing, place }) =>
    isWholeName && !missing.length && place.weight >= CITY_WEIGHT;
  const index = ranked.findIndex(isNamesake);
  return index > 1 ? ranked.toSpliced(index, 1).toSpliced(1, 0, ranked[index]) : ranked;
}

function isSamePlace(one, other) {
  if (one.kind !== other.kind) return false;
  if (one.name === other.name) return greatCircleKm(one, other) < (SAME_PLACE_KM[one.kind] ?? 0.5);
  return one.kind === 'station' && greatCircleKm(one, other) < SAME_STATION_KM;
}

/** The first `count` places, skipping repeats and any that `clashes` with one already taken. */
export function takeDistinct(places, count, clashes = () => false) {
  const taken = [];
  for (const place of places) {
    if (taken.length === count) break;
    if (!taken.some((other) => isSamePlace(place, other) || clashes(place, other))) {
      taken.push(place);
    }
  }
  return taken;
}
