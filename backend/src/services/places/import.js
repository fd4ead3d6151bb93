import { bundledIndex } from '../../adapters/places/bundled.js';
import { readFeatures } from '../../adapters/places/osmFeatures.js';
import { isSearchable, rowsOf } from '../../adapters/places/osmPlaces.js';
import { spellingsIn } from '../../adapters/places/placeWords.js';
import { surroundingsFinder } from '../../adapters/places/surroundings.js';
import { boxOf, extentOf, SHAPE_ZOOM } from '../../adapters/tiles/geometry.js';
import { isDrawn, shapesOf } from '../../adapters/tiles/osmShapes.js';
import { createSeaFinder } from '../../adapters/tiles/sea.js';
import { termsOf } from './terms.js';

const BATCH_ROWS = 1000;
const SQUARES_PER_DEGREE = 100;

// Rows go in key order, so that two imports at once cannot deadlock.
const SAVE_PLACES = `
  insert into imported_places as stored (key, kind, weight, lat, lng, entry, terms)
  select key, entry->>'kind', (entry->>'weight')::real, (entry->>'lat')::float8,
    (entry->>'lng')::float8, entry, array_to_tsvector(string_to_array(terms, ' '))
  from json_to_recordset($1::text::json) as given (key text, entry json, terms text)
  order by key
  on conflict (key) do update
  set (kind, weight, lat, lng, entry, terms) =
    (excluded.kind, excluded.weight, excluded.lat, excluded.lng, excluded.entry, excluded.terms)
  where stored.entry::text <> excluded.entry::text`;

const SAVE_WORDS = `
  insert into place_words (word)
  select word from unnest($1::text[]) word order by word on conflict do nothing`;

const SAVE_SHAPES = `
  insert into map_shapes as stored (key, street_name, extent, shape)
  select * from json_to_recordset($1::text::json) as given (key text, street text, extent cube, shape json)
  order by key
  on conflict (key) do update
  set (street_name, extent, shape) = (excluded.street_name, excluded.extent, excluded.shape)
  where (stored.extent, stored.shape::text) <> (excluded.extent, excluded.shape::text)`;

/** Finds the town around a point, once for each square of about a kilometre. */
export async function createTownFinder() {
  const { tree, placeAt, flags } = await bundledIndex();
  const surroundingsOf = surroundingsFinder(tree, placeAt, (id) => flags.town[id]);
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
  const { rows } = await pool.query(`
    select kind, count(*) from imported_places group by kind
    union all select 'shape', count(*) from map_shapes`);
  return Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
}

async function savePlaces(pool, places) {
  const rows = places.map(({ key, entry, foundBy }) => ({
    key,
    entry,
    terms: termsOf(entry, foundBy),
  }));
  const words = spellingsIn(places.flatMap(({ entry }) => [...entry.names, entry.context]).join());
  await pool.query(SAVE_WORDS, [words.filter((word) => !/\d/.test(word))]);
  await pool.query(SAVE_PLACES, [JSON.stringify(rows)]);
  // Until they are merged into the index, every search has to read through the new rows.
  await pool.query(`select gin_clean_pending_list('imported_place_terms')`);
}

function saveShapes(pool, shapes) {
  const rows = shapes.map(({ key, minZoom, isStreet, ...shape }) => ({
    key,
    street: isStreet ? shape.name : null,
    extent: extentOf(boxOf(shape.lines.flat()), minZoom, SHAPE_ZOOM),
    shape,
  }));
  return pool.query(SAVE_SHAPES, [JSON.stringify(rows)]);
}

/** Gathers rows by key, and hands them to `save` whenever there are enough. */
function createBatch(save) {
  const rows = new Map();
  async function flush() {
    await save([...rows.values()]);
    rows.clear();
  }
  async function add(newRows) {
    for (const row of newRows) if (rows.set(row.key, row).size >= BATCH_ROWS) await flush();
  }
  return { add, flush };
}

/**
 * Adds or updates places and map shapes, a batch at a time, so it can be stopped and run again.
 * Gives the rows now stored by kind, and how many features had no position.
 */
export async function saveFeatures({ pool }, blocks, townFinder) {
  const surroundingsOf = townFinder ?? (await createTownFinder());
  const places = createBatch((rows) => savePlaces(pool, rows));
  const shapes = createBatch((rows) => saveShapes(pool, rows));
  const sea = createSeaFinder();
  let unplaced = 0;

  for await (const features of blocks) {
    for (const feature of features) {
      const { type, tags, point } = feature;
      if (!point) {
        unplaced++;
        continue;
      }
      if (isSearchable(tags, type)) await places.add(rowsOf(feature, surroundingsOf(point)));
      sea.note(feature);
      await shapes.add(shapesOf(feature));
    }
  }
  await shapes.add(sea.shapes());
  await places.flush();
  await shapes.flush();
  await pool.query('vacuum analyze imported_places, place_words, map_shapes');
  return { stored: await countByKind(pool), unplaced };
}

export const readExtract = (file, onProgress) => readFeatures(file, isDrawn, onProgress);

export const importExtract = (database, file, onProgress) =>
  saveFeatures(database, readExtract(file, onProgress));
