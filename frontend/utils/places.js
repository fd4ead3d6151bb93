import { COUNTRY_NAMES } from '@ride/common/countries.js';
import { greatCircleKm, pointParam } from '@ride/common/geo.js';
import { MAX_ADDRESS_LENGTH } from '@ride/common/limits.js';
import { foldText } from '@ride/common/text.js';

const ON_THE_SPOT_KM = 0.04;
const AREA_KINDS = ['town', 'postcode'];
const WALK_KM = 0.8;
const NEARBY_KM = 5;
const TRAILING_COUNTRY = new RegExp(`, (${Object.values(COUNTRY_NAMES).join('|')})$`);

export const PLACE_ICONS = {
  saved: 'star-outline',
  recent: 'history',
  town: 'city-variant-outline',
  airport: 'airplane',
  station: 'train',
  postcode: 'mailbox-outline',
  street: 'road-variant',
  address: 'home-outline',
  place: 'map-marker-outline',
};

export const iconOfLabel = (label) =>
  ({ home: 'home-outline', work: 'briefcase-outline' })[foldText(label)] ?? PLACE_ICONS.saved;

/** What the server needs of any kind of place. Nobody tells a driver which country they are in. */
export const toPlace = ({ location, lat = location.lat, lng = location.lng, addressText }) => ({
  lat,
  lng,
  addressText: addressText.replace(TRAILING_COUNTRY, ''),
});

/** A search result, a recent place or a saved one as an end of a trip. A saved one keeps its label. */
export const toTripEnd = (place) => ({
  ...toPlace(place),
  label: place.kind === 'saved' ? place.name : place.label,
});

export const lineOf = ({ label, addressText }) =>
  label && label !== addressText ? `${label} · ${addressText}` : addressText;

export function describePickup(chosen, { point, approximate }) {
  if (chosen) return lineOf(chosen);
  return point && (approximate ? 'Approximate location' : 'Current location');
}

/** A point, named after the nearest places. A landmark within a walk says more than a town. */
export function placeAt({ lat, lng }, nearest = [], approximate = false) {
  const kmTo = (place) => greatCircleKm(place, { lat, lng });
  const landmark =
    nearest.find((place) => !AREA_KINDS.includes(place.kind) && kmTo(place) <= WALK_KM) ??
    nearest.find((place) => kmTo(place) <= NEARBY_KM);
  const name = landmark?.addressText ?? `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  const named = (prefix) =>
    toPlace({ lat, lng, addressText: (prefix + name).slice(0, MAX_ADDRESS_LENGTH) });
  // In the address itself, so that the driver reads it too.
  if (approximate) return named('Approximate: near ');
  if (!landmark) return named('Pin at ');
  return named(kmTo(landmark) > ON_THE_SPOT_KM ? 'Near ' : '');
}

/** A place as a first line and the rest. */
export function describePlace(place, { withCountry } = {}) {
  const { addressText } = toPlace(place);
  const title = place.name ?? addressText.split(/, (?!-?\d+\.\d)/)[0];
  const rest = addressText.startsWith(title)
    ? addressText.slice(title.length).replace(/^[,\s]+/, '')
    : addressText;
  const country = withCountry && COUNTRY_NAMES[place.countryCode];
  return { title, subtitle: [rest, country].filter(Boolean).join(', ') };
}

/**
 * Route params for the pin picker, to set an `end` of the trip or a 'saved' place. It opens on a
 * search result if given one, and a partial result does not lend the pin its name.
 */
export function pinParams(end, result) {
  if (!result) return { end };
  const at = pointParam(result);
  return result.partial
    ? { end, at, notFound: result.notFound }
    : { end, at, addressText: toPlace(result).addressText };
}
