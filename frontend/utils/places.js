import { COUNTRY_NAMES } from '@ride/common/countries.js';
import { greatCircleKm } from '@ride/common/geo.js';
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

/** What a trip needs of any kind of place. Nobody tells a driver which country they are in. */
export const toPlace = ({ location, lat = location.lat, lng = location.lng, addressText }) => ({
  lat,
  lng,
  addressText: addressText.replace(TRAILING_COUNTRY, ''),
});

/** A point, named after the nearest places. A landmark within a walk says more than a town. */
export function placeAt({ lat, lng }, nearest = []) {
  const kmTo = (place) => greatCircleKm(place, { lat, lng });
  const landmark =
    nearest.find((place) => !AREA_KINDS.includes(place.kind) && kmTo(place) <= WALK_KM) ??
    nearest.find((place) => kmTo(place) <= NEARBY_KM);
  if (!landmark) return { lat, lng, addressText: `Pin at ${lat.toFixed(4)}, ${lng.toFixed(4)}` };
  const prefix = kmTo(landmark) > ON_THE_SPOT_KM ? 'Near ' : '';
  return toPlace({ lat, lng, addressText: prefix + landmark.addressText });
}

/** An address as a first line and the rest. */
export function splitAddress(addressText, name = addressText.split(', ')[0]) {
  const rest = addressText.startsWith(name)
    ? addressText.slice(name.length).replace(/^[,\s]+/, '')
    : addressText;
  return { title: name, subtitle: rest };
}
