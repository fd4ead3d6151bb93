import { sql } from 'kysely';
import { greatCircleKm } from '#common/geo.js';
import { placeEntry } from '../../adapters/places/placeEntry.js';
import { extentOf, fromSpot, SHAPE_ZOOM, toSpot, widen } from '../../adapters/tiles/geometry.js';
import { prepared } from '../../database/prepared.js';
import { matchImported } from './imported.js';
import { rank } from './ranking.js';

const NAMES_TRIED = 4;
// Streets that meet at a small roundabout do not touch.
const WIDEST_JUNCTION_KM = 0.04;
// About 12 km.
const REACH = 2 ** 16;

const selectShapes = prepared(
  (db, { names, extent }) => sql`
    select shape from (
      select shape, extent from map_shapes where street_name = any(${names}::text[]) offset 0) named
    where extent && ${extent}::text::cube`,
);

/** The best streets for the words, one of each name. */
async function streetsFor(unit, query) {
  const streets = (await matchImported(unit, query)).filter(({ kind }) => kind === 'street');
  return rank(streets, query)
    .filter(({ missing }) => !missing.length)
    .map(({ place }) => place)
    .filter((street, index, all) => all.findIndex(({ name }) => name === street.name) === index)
    .slice(0, NAMES_TRIED);
}

function meetingOf(spots, otherSpots) {
  let closest = { gap: Infinity };
  for (const one of spots) {
    for (const other of otherSpots) {
      const gap = (one[0] - other[0]) ** 2 + (one[1] - other[1]) ** 2;
      if (gap < closest.gap) closest = { gap, ends: [one, other] };
    }
  }
  const ends = closest.ends?.map(fromSpot);
  return ends && greatCircleKm(...ends) <= WIDEST_JUNCTION_KM ? ends[0] : undefined;
}

/** The place where the streets of "A & B" meet, if the words are such a pair and they do. */
export async function findCorner(unit, query) {
  const words = query.words.filter(({ role }) => role !== 'corner');
  const split = words.findIndex(({ crosses }, index) => crosses && index > 0);
  if (split < 0) return undefined;

  // Any town was typed after the second street, so that one says where to look for the first.
  const seconds = await streetsFor(unit, { ...query, words: words.slice(split) });
  const [near] = seconds;
  if (!near) return undefined;
  const firsts = await streetsFor(unit, { words: words.slice(0, split), near });
  const rows = await selectShapes(unit, {
    names: [...firsts, ...seconds].map(({ name }) => name),
    extent: extentOf(widen([...toSpot(near), ...toSpot(near)], REACH), SHAPE_ZOOM),
  });
  const spotsOf = ({ name }) =>
    rows.flatMap(({ shape }) => (shape.name === name ? shape.lines.flat() : []));

  for (const first of firsts) {
    for (const second of seconds.filter(({ name }) => name !== first.name)) {
      const point = meetingOf(spotsOf(first), spotsOf(second));
      if (!point) continue;
      return placeEntry({
        kind: 'street',
        name: `${first.name} & ${second.name}`,
        within: [second.addressText.slice(`${second.name}, `.length)],
        country: second.country,
        ...point,
      });
    }
  }
  return undefined;
}
