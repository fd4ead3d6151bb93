// Cuts the demo's streets and places from an OpenStreetMap extract that holds Newport, Wales.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { greatCircleKm } from '#common/geo.js';
import { DEMO_MAP_FILE, packPoints } from '../backend/src/seeds/demoMap.js';
import { DEMO_LOCATION, PLACES } from '../backend/src/seeds/newport.js';
import { createTownFinder, readExtract } from '../backend/src/services/places/import.js';

// Each row slows the demo's start, so detail thins out away from the centre.
const STREETS_KM = 4;
const DETAIL_KM = 1.2;
const STORY_PLACE_KM = 0.05;
const USED_TAGS =
  /^(name|addr:(housenumber|street|postcode)|highway|railway|waterway|natural|landuse|leisure|amenity|shop|tourism|office|historic|place|building|area|tunnel|bridge|footway|service)$/;

const [file] = process.argv.slice(2);
if (!file) {
  console.error('Usage: demo:map FILE.osm.pbf');
  process.exit(1);
}

const isInStory = (point) =>
  Object.values(PLACES).some((place) => greatCircleKm(place, point) <= STORY_PLACE_KM);

function isKept({ tags, point, paths }) {
  const isDetail =
    !paths || tags.amenity || ['service', 'footway', 'path', 'track'].includes(tags.highway);
  return (
    tags.natural === 'coastline' ||
    greatCircleKm(DEMO_LOCATION, point) <= (isDetail ? DETAIL_KM : STREETS_KM) ||
    isInStory(point)
  );
}

const map = {
  credit: '© OpenStreetMap contributors, ODbL 1.0',
  surroundings: (await createTownFinder())(DEMO_LOCATION),
  streets: [],
  houses: [],
};
for await (const features of readExtract(path.resolve(process.env.INIT_CWD ?? '', file))) {
  for (const { type, tags, point, paths } of features.filter(
    (feature) => feature.point && isKept(feature),
  )) {
    map[paths || (tags.name && isInStory(point)) ? 'streets' : 'houses'].push([
      type,
      Object.fromEntries(Object.entries(tags).filter(([key]) => USED_TAGS.test(key))),
      packPoints([point]),
      paths?.map((points) => packPoints(points.filter(Boolean))),
    ]);
  }
}

const json = JSON.stringify(map);
await writeFile(DEMO_MAP_FILE, gzipSync(json));
console.log(
  `${map.streets.length} streets and places and ${map.houses.length} houses, in ${Buffer.byteLength(json)} bytes before packing.`,
);
