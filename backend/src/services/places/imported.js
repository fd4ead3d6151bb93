import { EARTH_RADIUS_KM } from '#common/geo.js';
import { NOTABLE_WEIGHT, queriesFor } from './terms.js';

const NEAREST_WITHIN_KM = 1;
// Past the first radius a map shows only notable imported places, and past the second none.
const ALL_LABELS_KM = 1;
const NOTABLE_LABELS_KM = 15;

const MATCH = {
  name: 'match-imported-places',
  text: `
    select entry from match_imported_places($1::text[]::tsquery[], globe_point($3, $4), 8) entry
    union all
    select entry from match_imported_places($2::text[]::tsquery[], globe_point($3, $4), 24) entry`,
};

const AROUND = `
  select entry from imported_places
  where spot <@ cube_enlarge(globe_point($1, $2), $3, 3) and kind <> 'postcode'`;

const entriesOf = async (pool, statement) =>
  (await pool.query(statement)).rows.map(({ entry }) => entry);

const areaValues = ({ lat, lng }, km) => [lat, lng, km / EARTH_RADIUS_KM];

export async function matchImported({ pool }, query) {
  const { notable, all } = queriesFor(query);
  return entriesOf(pool, { ...MATCH, values: [notable, all, query.near?.lat, query.near?.lng] });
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
