import { foldText } from '#common/text.js';
import { placeEntry } from './placeEntry.js';
import { spellContext, spellOut } from './placeWords.js';

const STREET_WEIGHTS = {
  trunk: 3,
  primary: 3,
  secondary: 3,
  tertiary: 2.8,
  pedestrian: 2.8,
  residential: 2.5,
  unclassified: 2.5,
  living_street: 2.5,
  service: 2,
  footway: 1.8,
};
const PLACE_KEYS = `amenity shop tourism leisure office healthcare historic craft aeroway place
  building landuse`.split(/\s+/);
const LANDMARKS = new Set(
  `hospital university college stadium mall museum attraction theme_park zoo castle theatre
  townhall bus_station ferry_terminal terminal suburb quarter village square`.split(/\s+/),
);
// Towns are bundled, and nobody rides to the rest.
const NOT_DESTINATIONS = new Set('city town county state region country information no'.split(' '));
const NAME_KEYS = ['name', 'name:en', 'alt_name', 'short_name', 'official_name'];
const NUMBER_FIRST = ['GB', 'US', 'IE', 'FR', 'LU', 'MT'];
const WEIGHTS = { station: 4, landmark: 3.5, postcode: 2.4, place: 2, address: 2 };

const isStreet = (tags, type) => type === 'way' && Object.hasOwn(STREET_WEIGHTS, tags.highway);
export const isStation = ({ railway }) => railway === 'station' || railway === 'halt';
const categoriesOf = (tags) => PLACE_KEYS.map((key) => tags[key]).filter(Boolean);
const streetOf = (tags) => tags['addr:street'] ?? tags['addr:place'];
const hasAddress = (tags) => Boolean(tags['addr:housenumber'] && streetOf(tags));
const namesOf = (tags) => NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);

function isDestination(tags) {
  const categories = categoriesOf(tags);
  return categories.length > 0 && !categories.some((category) => NOT_DESTINATIONS.has(category));
}

export const isSearchable = (tags, type) =>
  hasAddress(tags) ||
  Boolean(tags['addr:housename']) ||
  (Boolean(tags.name) && (isStreet(tags, type) || isStation(tags) || isDestination(tags)));

/** A key for what is mapped in many pieces: one row per name and square of the map. */
const keyInSquare = (kind, name, { lat, lng }, degrees) =>
  `${kind}/${foldText(name)}/${Math.floor(lat / degrees)}/${Math.floor(lng / degrees)}`;

/** The rows that one feature gives, each `{key, entry, foundBy?}`. A shop is also an address. */
export function rowsOf({ id, type, tags, point }, surroundings) {
  const { country } = surroundings;
  const { 'addr:housenumber': number, 'addr:postcode': postcode } = tags;
  const town = tags['addr:city'] ?? surroundings.town;
  const street = streetOf(tags);
  const numberFirst = NUMBER_FIRST.includes(country);
  const inOrder = (...parts) => (numberFirst ? parts : parts.reverse()).filter(Boolean).join(' ');
  const addressLine = street && inOrder(number, street);
  const townLine = inOrder(town, postcode);

  const entry = (kind, name, { beside = [], ...details }) =>
    placeEntry({
      kind,
      name,
      weight: WEIGHTS[kind],
      context:
        spellContext([town, tags['addr:suburb'], postcode, ...beside]) + surroundings.context,
      country,
      ...point,
      ...details,
    });

  function namedRow(name) {
    const names = [name, ...namesOf(tags)];
    if (isStreet(tags, type)) {
      const details = { names, within: [town], weight: STREET_WEIGHTS[tags.highway] };
      return {
        key: keyInSquare('street', name, point, 0.005),
        entry: entry('street', name, details),
      };
    }
    if (isStation(tags)) {
      const title = numberFirst && !/station/i.test(name) ? `${name} Station` : name;
      const beside = ['railway train station bahnhof gare estación stazione'];
      return { key: id, entry: entry('station', title, { names, within: [town], beside }) };
    }
    const categories = categoriesOf(tags);
    const isLandmark = categories.some((category) => LANDMARKS.has(category));
    const details = {
      names,
      within: [addressLine, townLine],
      beside: [addressLine, ...categories.filter((category) => category !== 'yes')],
      weight: isLandmark ? WEIGHTS.landmark : WEIGHTS.place,
    };
    return { key: id, entry: entry('place', name, details) };
  }

  const name = tags.name ?? tags['addr:housename'];
  return [
    name && namedRow(name),
    hasAddress(tags) && {
      key: `address/${id}`,
      entry: entry('address', addressLine, { within: [townLine] }),
      foundBy: spellOut(number),
    },
    postcode && {
      key: keyInSquare('postcode', postcode, point, 1),
      entry: entry('postcode', postcode, { within: [town] }),
    },
  ].filter((row) => row?.entry?.name);
}
