import { foldText } from '#common/text.js';
import { numbersInRange } from './osmHouses.js';
import { placeEntry } from './placeEntry.js';
import { isKind } from './placeKinds.js';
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
const NAME_KEYS = ['name', 'alt_name', 'short_name', 'official_name'];
// The official and regional languages of the countries served.
const TRANSLATION_KEYS =
  `en bg br ca co cs cy da de el es et eu fi fr fy ga gd gl hr hsb hu it lb lt
  lv mt nl oc pl pt ro se sk sl sv bg-Latn el-Latn`
    .split(/\s+/)
    .map((language) => `name:${language}`)
    .concat('int_name');
const NUMBER_FIRST = ['GB', 'US', 'IE', 'FR', 'LU', 'MT'];
const WEIGHTS = { station: 4, landmark: 3.5, postcode: 2.4, place: 2, address: 2 };

const isStreet = (tags, type) => type === 'way' && Object.hasOwn(STREET_WEIGHTS, tags.highway);
export const isStation = ({ railway }) => railway === 'station' || railway === 'halt';
const categoriesOf = (tags) => PLACE_KEYS.map((key) => tags[key]).filter(Boolean);
const streetOf = (tags) => tags['addr:street'] ?? tags['addr:place'];
const hasAddress = (tags) => Boolean(tags['addr:housenumber'] && streetOf(tags));
const valuesOf = (tags, keys) => keys.flatMap((key) => tags[key]?.split(';') ?? []);

export const translationsOf = (tags) =>
  valuesOf(tags, TRANSLATION_KEYS).filter((name) => name !== tags.name);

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
export function rowsOf({ id, type, tags, point, otherStreetNames = [] }, surroundings) {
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
    const names = [name, ...valuesOf(tags, NAME_KEYS), ...translationsOf(tags)];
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
      const details = { names, within: [town], beside, category: 'station' };
      return { key: id, entry: entry('station', title, details) };
    }
    const categories = categoriesOf(tags);
    const isLandmark = categories.some((category) => LANDMARKS.has(category));
    const details = {
      names,
      within: [addressLine, townLine],
      beside: [addressLine, ...categories.filter((category) => category !== 'yes')],
      category: [tags.amenity, tags.shop, tags.tourism].find(isKind),
      weight: isLandmark ? WEIGHTS.landmark : WEIGHTS.place,
    };
    return { key: id, entry: entry('place', name, details) };
  }

  function houseRow(key, houseNumber) {
    const names = [street, ...otherStreetNames].map((name) => inOrder(houseNumber, name));
    const details = { names, within: [townLine] };
    return { key, entry: entry('address', names[0], details), foundBy: spellOut(houseNumber) };
  }
  const houseRows = () => [
    houseRow(`address/${id}`, number),
    ...numbersInRange(tags, country).map((each) => houseRow(`address/${id}/${each}`, `${each}`)),
  ];

  const name = tags.name ?? tags['addr:housename'];
  return [
    name && namedRow(name),
    ...(hasAddress(tags) ? houseRows() : []),
    postcode && {
      key: keyInSquare('postcode', postcode, point, 1),
      entry: entry('postcode', postcode, { within: [town] }),
    },
  ].filter((row) => row?.entry?.name);
}
