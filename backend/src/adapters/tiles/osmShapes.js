import { MAX_ADDRESS_LENGTH } from '#common/limits.js';
import { cleanLine } from '#common/text.js';
import { isStation } from '../places/osmPlaces.js';
import { boxOf, FIRST_ZOOM, isRing, joinLines, SHAPE_ZOOM, toSpot } from './geometry.js';

/** Rules for tags, of which the first that fits wins: a kind, its first zoom, a key and its values. */
const kindFinder = (...rules) => {
  const table = rules.map(([kind, minZoom, key, values]) => ({
    kind,
    minZoom,
    key,
    values: values.split(' '),
  }));
  return (tags) => table.find(({ key, values }) => values.includes(tags[key]));
};

const streetKind = kindFinder(
  ['motorway', FIRST_ZOOM, 'highway', 'motorway'],
  ['main', 9, 'highway', 'trunk'],
  ['main', 10, 'highway', 'primary'],
  ['through', 11, 'highway', 'secondary'],
  ['through', 12, 'highway', 'tertiary motorway_link trunk_link primary_link secondary_link'],
  [
    'street',
    13,
    'highway',
    'residential unclassified living_street pedestrian tertiary_link busway',
  ],
  ['lane', 15, 'highway', 'service'],
);
const otherLineKind = kindFinder(
  ['path', 16, 'highway', 'footway cycleway path track'],
  ['railway', 12, 'railway', 'rail light_rail subway'],
  ['river', 11, 'waterway', 'river canal'],
  ['stream', 15, 'waterway', 'stream'],
);
const areaKind = kindFinder(
  ['water', FIRST_ZOOM, 'natural', 'water'],
  ['water', FIRST_ZOOM, 'waterway', 'riverbank dock'],
  ['water', FIRST_ZOOM, 'landuse', 'reservoir'],
  ['park', 11, 'leisure', 'park golf_course pitch recreation_ground common'],
  ['park', 11, 'landuse', 'forest cemetery recreation_ground village_green allotments'],
  ['park', 11, 'natural', 'wood'],
);
const nameKind = kindFinder(
  ['city', FIRST_ZOOM, 'place', 'city'],
  ['town', 10, 'place', 'town'],
  ['district', 12, 'place', 'suburb village borough'],
  ['district', 14, 'place', 'quarter neighbourhood hamlet'],
  ['landmark', 12, 'aeroway', 'aerodrome'],
  ['landmark', 15, 'amenity', 'hospital university'],
  ['landmark', 15, 'leisure', 'stadium'],
  ['parkName', 15, 'leisure', 'park'],
  ['landmark', 16, 'amenity', 'theatre townhall bus_station ferry_terminal college marketplace'],
  ['landmark', 16, 'tourism', 'museum attraction zoo theme_park'],
  ['landmark', 16, 'shop', 'mall'],
  ['landmark', 17, 'amenity', 'school cinema library place_of_worship pub police'],
  ['landmark', 17, 'tourism', 'hotel'],
  ['landmark', 17, 'shop', 'supermarket'],
);
const STATION = { kind: 'station', minZoom: 14 };

// An area is left out until it is this many points across.
const SMALLEST_AREA = 8;

function lineKind(tags) {
  const isClutter = tags.tunnel || tags.footway || tags.indoor || (tags.railway && tags.service);
  return tags.area === 'yes'
    ? undefined
    : (streetKind(tags) ?? (!isClutter && otherLineKind(tags)));
}

export const isCoast = (tags) => tags.natural === 'coastline';

export function isDrawn(tags, type) {
  if (type === 'node') return Boolean(tags.name && nameKind(tags));
  return Boolean(areaKind(tags) || (type === 'way' && (isCoast(tags) || lineKind(tags))));
}

/** A feature's paths as lines, broken where they leave the extract. */
export function linesOf(paths) {
  const lines = [];
  for (const path of paths) {
    path.forEach((point, index) => {
      if (point && !path[index - 1]) lines.push([]);
      if (point) lines.at(-1).push(toSpot(point));
    });
  }
  return lines.filter((line) => line.length > 1);
}

function areaShape({ kind, minZoom }, paths) {
  const lines = joinLines(linesOf(paths));
  // Guessing the rest of an outline that the extract cuts off could put streets under water.
  if (!lines.length || !lines.every(isRing)) return undefined;
  const [left, top, right, bottom] = boxOf(lines.flat());
  const across = Math.sqrt((right - left) * (bottom - top));
  const visibleFrom = Math.ceil(SHAPE_ZOOM - Math.log2(across / SMALLEST_AREA));
  return { kind, minZoom: Math.min(SHAPE_ZOOM, Math.max(minZoom, visibleFrom)), lines };
}

/** What one feature puts on the map: its outline or line, and its name, each `{key, kind, minZoom, lines, name?}`. */
export function shapesOf({ id, type, tags, point, paths = [] }) {
  const name = tags.name && cleanLine(tags.name.slice(0, MAX_ADDRESS_LENGTH));
  const line = type === 'way' && lineKind(tags);
  const area = !line && areaKind(tags);
  const named = name && (isStation(tags) ? STATION : nameKind(tags));
  const shape = ({ kind, minZoom }, details) => ({ key: id, kind, minZoom, ...details });
  return [
    line && shape(line, { lines: linesOf(paths), name, isStreet: Boolean(streetKind(tags)) }),
    area && { key: id, ...areaShape(area, paths) },
    named && shape(named, { key: `name/${id}`, lines: [[toSpot(point)]], name }),
  ].filter((made) => made?.lines?.length);
}
