import { greatCircleKm } from '#common/geo.js';
import { nearestBundled, notableBundled } from './bundled.js';
import { nearestImported, notableImported } from './imported.js';
import { takeDistinct } from './ranking.js';

const MAX_LABELS = 30;
const LABEL_CANDIDATES = 200;
const LABEL_GAPS_PER_RADIUS = 8;

export async function nearestPlaces(unit, near, count) {
  const found = await Promise.all([
    nearestImported(unit, near, count * 2),
    nearestBundled(near, count),
  ]);
  const byDistance = (one, other) => greatCircleKm(near, one) - greatCircleKm(near, other);
  return takeDistinct(found.flat().sort(byDistance), count);
}

/** Labels for a map: the most notable places within the radius, spread over it. */
export async function notablePlaces(unit, near, radiusKm) {
  const found = await Promise.all([
    notableImported(unit, near, radiusKm, LABEL_CANDIDATES),
    notableBundled(near, radiusKm, LABEL_CANDIDATES),
  ]);
  const places = found
    .flat()
    .filter((place) => greatCircleKm(near, place) <= radiusKm)
    .sort((one, other) => other.weight - one.weight);
  const crowds = (one, other) => greatCircleKm(one, other) < radiusKm / LABEL_GAPS_PER_RADIUS;
  return takeDistinct(places, MAX_LABELS, crowds);
}
