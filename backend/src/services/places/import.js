import { bundledIndex } from '../../adapters/places/bundled.js';
import { readFeatures } from '../../adapters/places/osmFeatures.js';
import { isSearchable, rowsOf } from '../../adapters/places/osmPlaces.js';
import { surroundingsFinder } from '../../adapters/places/surroundings.js';
import { termsOf } from './terms.js';

const BATCH_ROWS = 1000;
const SQUARES_PER_DEGREE = 100;

// Rows go in key order, so that two imports at once cannot deadlock.
const SAVE = `
  insert into imported_places as stored (key, kind, weight, lat, lng, entry, terms)
  select key, entry->>'kind', (entry->>'weight')::real, (entry->>'lat')::float8,
    (entry->>'lng')::float8, entry, array_to_tsvector(string_to_array(terms, ' '))
  from json_to_recordset($1::text::json) as given (key text, entry json, terms text)
  order by key
  on conflict (key) do update
  set (kind, weight, lat, lng, entry, terms) =
    (excluded.kind, excluded.weight, excluded.lat, excluded.lng, excluded.entry, excluded.terms)
  where stored.entry::text <> excluded.entry::text`;

/** Finds the town around a point, once for each square of about a kilometre. */
async function createTownFinder() {
  const { tree, placeAt, townFlags } = await bundledIndex();
  const surroundingsOf = surroundingsFinder(tree, placeAt, (id) => townFlags[id]);
  const snap = (degrees) => Math.round(degrees * SQUARES_PER_DEGREE) / SQUARES_PER_DEGREE;
  const known = new Map();
  return (point) => {
    const centre = { lat: snap(point.lat), lng: snap(point.lng) };
    const key = `${centre.lat},${centre.lng}`;
    if (!known.has(key)) known.set(key, surroundingsOf(centre));
    return known.get(key);
  };
}

async function countByKind(pool) {
  const { rows } = await pool.query('select kind, count(*) from imported_places group by kind');
  return Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
}

/**
 * Adds or updates places, a batch at a time, so it can be stopped and run again.
 * Gives the rows now stored by kind, and how many features had no position.
 */
export async function saveFeatures({ pool }, blocks) {
  const surroundingsOf = await createTownFinder();
  const batch = new Map();
  let unplaced = 0;

  async function save() {
    await pool.query(SAVE, [JSON.stringify([...batch.values()])]);
    // Until they are merged into the index, every search has to read through the new rows.
    await pool.query(`select gin_clean_pending_list('imported_place_terms')`);
    batch.clear();
  }

  for await (const features of blocks) {
    for (const feature of features) {
      if (!feature.point) {
        unplaced++;
        continue;
      }
      for (const { key, entry, foundBy } of rowsOf(feature, surroundingsOf(feature.point))) {
        batch.set(key, { key, entry, terms: termsOf(entry, foundBy) });
      }
      if (batch.size >= BATCH_ROWS) await save();
    }
  }
  await save();
  await pool.query('vacuum analyze imported_places');
  return { stored: await countByKind(pool), unplaced };
}

export const importExtract = (database, file, onProgress = () => {}) =>
  saveFeatures(database, readFeatures(file, isSearchable, onProgress));
