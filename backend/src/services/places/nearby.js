import { greatCircleKm } from '#common/geo.js';
import { isFar } from '#common/places.js';
import { nearestBundled, notableBundled } from './bundled.js';
import { importedOfKind, nearestImported, notableImported } from './imported.js';
import { takeDistinct } from './ranking.js';

const MAX_LABELS = 30;
const LABEL_CANDIDATES = 200;
const LABEL_GAPS_PER_RADIUS = 8;

/** With a `kind` from `placeKinds.js`, only places of that kind that are not far. */
export async function nearestPlaces(unit, near, count, kind) {
  const found = await Promise.all([
    kind ? importedOfKind(unit, near, kind) : nearestImported(unit, near, count * 2),
    nearestBundled(near, count, kind),
  ]);
  const places = found.flat().filter((place) => !kind || !isFar(near, place));
  const byDistance = (one, other) => greatCircleKm(near, one) - greatCircleKm(near, other);
  return takeDistinct(places.sort(byDistance), count);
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
