import { sql } from 'kysely';
import { EARTH_RADIUS_KM } from '#common/geo.js';
import { isTelling } from '../../adapters/places/placeWords.js';
import { prepared } from '../../database/prepared.js';
import { NOTABLE_WEIGHT, queriesFor, termForKind, wideningQueries } from './terms.js';

const NEAREST_WITHIN_KM = 1;
const COVERED_WITHIN_KM = 10;
// Past the first radius a map shows only notable imported places, and past the second none.
const ALL_LABELS_KM = 1;
const NOTABLE_LABELS_KM = 15;

const NOTABLE_MATCHES = sql.lit(8);
const MATCHES = sql.lit(24);

const selectIfRare = prepared(
  (db, { text, byName, lat, lng }) => sql`
    select match_rare_places(${text}::text::tsquery, ${byName}::text::tsquery,
      globe_point(${lat}, ${lng}), ${sql.lit(NOTABLE_WEIGHT)}, ${NOTABLE_MATCHES}, ${MATCHES}) as entries`,
);

const selectOutwards = prepared((db, { notable, named, all, lat, lng }) => {
  const matching = (queries, count) =>
    sql`select match_imported_places(${queries}::text[]::tsquery[], globe_point(${lat}, ${lng}), ${count})`;
  return sql`
    select array_to_json(array(
      ${matching(notable, NOTABLE_MATCHES)} union all ${matching(named, NOTABLE_MATCHES)}
      union all ${matching(all, MATCHES)})) as entries`;
});

const selectWords = prepared(
  (db, { roughly, exactly }) => sql`
    select word from place_words where word = any(${exactly}::text[])
    union all
    select word from unnest(${roughly}::text[]) typed, shortenings(typed) sought,
      lateral (select word from place_words where shortened && sought offset 0) alike`,
);

const AROUND = `
  select entry from imported_places
  where spot <@ cube_enlarge(globe_point($1, $2), $3, 3) and kind <> 'postcode'`;

const entriesOf = async (pool, statement) =>
  (await pool.query(statement)).rows.map(({ entry }) => entry);

const areaValues = ({ lat, lng }, km) => [lat, lng, km / EARTH_RADIUS_KM];

export async function matchImported(unit, { words, near }) {
  const queries = queriesFor(words);
  const { lat = null, lng = null } = near ?? {};
  const isFarReaching = words.some(({ text }) => isTelling(text));
  const [rare] = isFarReaching ? await selectIfRare(unit, { ...queries, lat, lng }) : [];
  if (rare?.entries) return rare.entries;
  const [found] = await selectOutwards(unit, {
    ...wideningQueries(queries, near, { isFarReaching, isPhrase: words.length > 1 }),
    lat,
    lng,
  });
  return found.entries;
}

export async function importedOfKind(unit, near, kind) {
  const { all } = wideningQueries({ text: termForKind(kind) }, near, { isPhrase: true });
  const [found] = await selectOutwards(unit, { notable: [], named: [], all, ...near });
  return found.entries;
}

/** The imported words that are `exactly` these, and those that may be one slip from `roughly` these. */
export const importedWordsLike = async (unit, texts) =>
  (await selectWords(unit, texts)).map(({ word }) => word);

// The middle of the busiest square of about 10 km, in a sample that is quick to read.
const IMPORTED_CENTRE = `
  select avg(lat) as lat, avg(lng) as lng from (select lat, lng from imported_places limit 2000) sample
  group by round(lat * 10), round(lng * 10) order by count(*) desc limit 1`;

/** Whether any place has been imported around `near`. Without it: anywhere, and their `centre`. */
export async function showCoverage({ pool }, { near }) {
  const { rows } = await (near
    ? pool.query(
        `${AROUND} order by spot <-> globe_point($1, $2) limit 1`,
        areaValues(near, COVERED_WITHIN_KM),
      )
    : pool.query(IMPORTED_CENTRE));
  return { addresses: rows.length > 0, centre: near ? undefined : rows[0] };
}

export const nearestImported = ({ pool }, near, count) =>
  entriesOf(pool, {
    text: `${AROUND} order by spot <-> globe_point($1, $2) limit $4`,
    values: [...areaValues(near, NEAREST_WITHIN_KM), count],
  });

export async function notableImported({ pool }, near, radiusKm, count) {
  if (radiusKm > NOTABLE_LABELS_KM) return [];
  const shown = radiusKm > ALL_LABELS_KM ? `weight >= ${NOTABLE_WEIGHT}` : `kind <> 'address'`;
  return entriesOf(pool, {
    text: `${AROUND} and ${shown} order by weight desc, md5(key) limit $4`,
    values: [...areaValues(near, radiusKm), count],
  });
}
