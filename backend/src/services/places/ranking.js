import { greatCircleKm } from '#common/geo.js';
import { isJustAStart } from '../../adapters/places/placeWords.js';

/** Points for a typed word, by where it is found. A query scores the mean over its words. */
export const WORD_POINTS = { name: 12, nameStart: 7, context: 10, contextStart: 6 };

const WHOLE_NAME_POINTS = 2;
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

function matchName(name, context, words) {
  let points = 0;
  for (const { whole, start } of words) {
    if (name.includes(whole)) points += WORD_POINTS.name;
    else if (name.includes(start)) points += WORD_POINTS.nameStart;
    else if (context.includes(whole)) points += WORD_POINTS.context;
    else if (context.includes(start)) points += WORD_POINTS.contextStart;
    else return null;
  }
  const parts = name.split(',');
  const typed = parts.filter((part) => words.some(({ start }) => part.includes(start))).length;
  return {
    points: points / words.length + (WHOLE_NAME_POINTS * typed) / parts.length,
    exact: typed === parts.length && points === WORD_POINTS.name * words.length,
  };
}

/** The places that hold every typed word, best first, as `{place, points, exact}`. */
export function rank(places, { words, near, country }) {
  const ending = isJustAStart(words) ? '' : ' ';
  const patterns = words.map((word) => ({ whole: ` ${word}${ending}`, start: ` ${word}` }));
  const byPoints = (one, other) => other.points - one.points;
  const ranked = [];
  for (const place of places) {
    const [match] = place.names
      .map((name) => matchName(name, place.context, patterns))
      .filter(Boolean)
      .sort(byPoints);
    if (!match) continue;
    const atHome = place.country === country ? HOME_COUNTRY_POINTS : 0;
    const nearness = near ? nearnessPoints(greatCircleKm(near, place)) : atHome;
    const points = match.points + famePoints(place.weight) + nearness;
    ranked.push({ place, exact: match.exact, points });
  }
  return ranked.sort(byPoints);
}

/** "Manchester" typed in London may mean Manchester Street, but the city stays in second place. */
export function keepNamesakeInView(ranked) {
  const isNamesake = ({ exact, place }) => exact && place.weight >= CITY_WEIGHT;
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
