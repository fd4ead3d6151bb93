import { sql } from 'kysely';
import { greatCircleKm } from '#common/geo.js';
import { Page } from '../../database/paging.js';
import { spellContext, spellOut } from '../../adapters/places/placeWords.js';
import { prepared } from '../../database/prepared.js';
import { matchBundled, nearestBundled, notableBundled } from './bundled.js';
import { matchImported, nearestImported, notableImported } from './imported.js';
import { keepNamesakeInView, rank, takeDistinct } from './ranking.js';
import { readingsOf } from './readings.js';

const MAX_RESULTS = 10;
const MAX_SAVED_RESULTS = 5;
const MAX_LABELS = 30;
const LABEL_CANDIDATES = 200;
const LABEL_GAPS_PER_RADIUS = 8;

const selectSearcher = prepared(
  (db, { id }) => sql`
    select country_code as country, (
      select coalesce(json_agg(json_build_object(
        'name', label, 'addressText', address_text, 'lat', lat, 'lng', lng) order by seq), '[]')
      from saved_places where user_id = users.id) as saved
    from users where id = ${id}`,
);

const present = ({ name, addressText, lat, lng, kind }) => ({ name, addressText, lat, lng, kind });
const placesOf = (ranked) => ranked.map(({ place }) => place);

const savedEntry = (place) => ({
  ...place,
  kind: 'saved',
  names: [spellOut(place.name)],
  context: spellContext([place.addressText]),
  weight: 0,
});

async function matching(unit, typed, near) {
  const [searcher] = await selectSearcher(unit, unit.user);
  const saved = searcher.saved.map(savedEntry);
  for (const words of readingsOf(typed)) {
    const query = { words, near, country: searcher.country };
    const found = await Promise.all([matchImported(unit, query), matchBundled(query)]);
    const places = [
      ...placesOf(rank(saved, query)).slice(0, MAX_SAVED_RESULTS),
      ...placesOf(keepNamesakeInView(rank(found.flat(), query))),
    ];
    if (places.length) return takeDistinct(places, MAX_RESULTS);
  }
  return [];
}

async function nearest(unit, near) {
  const found = await Promise.all([
    nearestImported(unit, near, MAX_RESULTS * 2),
    nearestBundled(near, MAX_RESULTS),
  ]);
  const byDistance = (one, other) => greatCircleKm(near, one) - greatCircleKm(near, other);
  return takeDistinct(found.flat().sort(byDistance), MAX_RESULTS);
}

/** Labels for a map: the most notable places within the radius, spread over it. */
async function notable(unit, near, radiusKm) {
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

function find(unit, { q, near, radiusKm }) {
  if (q) return matching(unit, q, near);
  if (!near) return [];
  return radiusKm ? notable(unit, near, radiusKm) : nearest(unit, near);
}

export const findPlaces = async (unit, query) => new Page(await find(unit, query)).map(present);
