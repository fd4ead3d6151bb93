import { sql } from 'kysely';
import { greatCircleKm } from '#common/geo.js';
import { MAX_TRIP_KM } from '#common/limits.js';
import { isFar } from '#common/places.js';
import { countryAt } from '../../adapters/places/country.js';
import { placeEntry } from '../../adapters/places/placeEntry.js';
import { kindCalled } from '../../adapters/places/placeKinds.js';
import { spellContext, spellOut } from '../../adapters/places/placeWords.js';
import { Page } from '../../database/paging.js';
import { prepared } from '../../database/prepared.js';
import { readCoordinates } from './coordinates.js';
import { findCorner } from './corners.js';
import { gather } from './gather.js';
import { nearestImported } from './imported.js';
import { nearestPlaces, notablePlaces } from './nearby.js';
import { findPartly } from './partial.js';
import { keepNamesakeInView, rank, takeDistinct, WELL_KNOWN_WEIGHT } from './ranking.js';
import { respell } from './respelling.js';
import { asTyped, readWords } from './typed.js';
import { withTown } from './typedTown.js';

const MAX_RESULTS = 10;
const MAX_SAVED_RESULTS = 5;
const MAX_OF_KIND = 6;
// Every town has these under the same names, so a distant one is seldom what was meant.
const LOCAL_KINDS = ['address', 'street', 'place'];

const selectSearcher = prepared(
  (db, { id }) => sql`
    select country_code as country, (
      select coalesce(json_agg(json_build_object(
        'name', label, 'addressText', address_text, 'lat', lat, 'lng', lng) order by seq), '[]')
      from saved_places where user_id = users.id) as saved
    from users where id = ${id}`,
);

const present = ({ name, addressText, lat, lng, kind, country = null }, missing = []) => ({
  name,
  addressText,
  lat,
  lng,
  kind,
  countryCode: country,
  partial: missing.length > 0,
  notFound: missing.length ? asTyped(missing) : null,
});

const savedEntry = (place) => ({
  ...place,
  kind: 'saved',
  names: [place.name, place.addressText].map(spellOut),
  context: spellContext([place.addressText]),
  weight: 0,
});

const isComplete = ({ missing }) => !missing.length;

/** Further than any trip, a place must be named in full, and only a large town may be misspelt. */
const isWorthShowing = (near, { place, isWholeName, isGuess }) =>
  !near ||
  greatCircleKm(near, place) <= MAX_TRIP_KM ||
  (isWholeName && (!isGuess || (place.kind === 'town' && place.weight >= WELL_KNOWN_WEIGHT)));

/** Tries the words as typed, then as a corner, then respelt, then with some left out. */
async function bestMatches(unit, typed, candidates) {
  const isInReach = ({ place, usesContext }) =>
    !typed.near || usesContext || !isFar(typed.near, place);
  const isLikely = (match) =>
    isComplete(match) &&
    (isInReach(match) ||
      (match.isGuess
        ? match.place.weight >= WELL_KNOWN_WEIGHT
        : !LOCAL_KINDS.includes(match.place.kind)));
  const mayBeCorner = typed.words.some(({ crosses }) => crosses);
  const leavesNoDoubt = (match) =>
    isLikely(match) &&
    !match.isGuess &&
    (isInReach(match) ||
      match.place.weight >= WELL_KNOWN_WEIGHT ||
      match.place.kind === 'postcode') &&
    !(mayBeCorner && (match.usesContext || !match.isWholeName));

  const ranked = (query) =>
    rank(candidates, query).filter((match) => isWorthShowing(typed.near, match));

  const literal = ranked(await withTown(typed)).filter(isComplete);
  if (literal.some(leavesNoDoubt)) return literal.filter(({ isGuess }) => !isGuess);

  const respelt = { ...typed, words: await respell(unit, typed.words) };
  const corner = await findCorner(unit, respelt);
  if (corner) return [{ place: corner }, ...literal];

  const query = await withTown(respelt);
  if (query.words.some(({ respellings }) => respellings.length))
    candidates.push(...(await gather(unit, query)));
  // The full name of a distant town is no slip for a street nearby.
  const isSpeltRight = literal.some((match) => match.isWholeName && isLikely(match));
  const matches = ranked(query).filter(({ isGuess }) => !(isGuess && isSpeltRight));
  const distant = matches.filter(
    (match) => isComplete(match) && !isLikely(match) && !match.isGuess,
  );
  if (matches.some(isLikely)) return [...matches.filter(isLikely), ...distant];

  const doubtful = matches.filter(
    ({ missing, isGuess }) => missing.length && (isGuess || missing.every(({ ofTown }) => ofTown)),
  );
  const partial = await findPartly(unit, query, doubtful);
  return [...partial.filter((match) => isWorthShowing(typed.near, match)), ...distant];
}

async function matching(unit, text, near) {
  const words = readWords(text);
  if (!words.length) return [];
  const kind = near && kindCalled(words.map((word) => word.text).join(' '));
  const [[{ country, saved }], candidates, ofKind] = await Promise.all([
    selectSearcher(unit, unit.user),
    gather(unit, { words, near }),
    kind ? nearestPlaces(unit, near, MAX_OF_KIND, kind) : [],
  ]);
  const query = { words, near, country };
  const byName = keepNamesakeInView(await bestMatches(unit, query, candidates));
  // After the stations comes Station Road, but no town of that name and nothing far.
  const fitsKind = ({ place }) => place.kind !== 'town' && !isFar(near, place);
  const matches = [
    ...rank(saved.map(savedEntry), query).filter(isComplete).slice(0, MAX_SAVED_RESULTS),
    ...ofKind.map((place) => ({ place })),
    ...(kind ? byName.filter(fitsKind) : byName),
  ];
  const places = matches.map(({ place }) => place);
  return takeDistinct(places, MAX_RESULTS).map((place) =>
    present(place, matches[places.indexOf(place)].missing),
  );
}

async function placeAt(unit, point) {
  const [nearest] = await nearestImported(unit, point, 1);
  return placeEntry({
    kind: 'place',
    name: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`,
    within: [nearest && `near ${nearest.addressText}`],
    country: await countryAt(point),
    ...point,
  });
}

async function find(unit, { q, near, radiusKm }) {
  const point = q && readCoordinates(q);
  if (point) return [present(await placeAt(unit, point))];
  if (q) return matching(unit, q, near);
  if (!near) return [];
  const places = await (radiusKm
    ? notablePlaces(unit, near, radiusKm)
    : nearestPlaces(unit, near, MAX_RESULTS));
  return places.map((place) => present(place));
}

export const findPlaces = async (unit, query) => new Page(await find(unit, query));
