import { greatCircleKm } from '@ride/common/geo.js';
import { foldText } from '@ride/common/text.js';

const ON_THE_SPOT_KM = 0.04;
const NEARBY_KM = 5;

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

/** The three fields that a trip needs from any kind of place. */
export const toPlace = ({ location, lat = location.lat, lng = location.lng, addressText }) => ({
  lat,
  lng,
  addressText,
});

/** Named after a public place: the driver reads this, and the user's saved places are private. */
export function placeAt({ lat, lng }, nearest = []) {
  const landmark = nearest.find(({ kind }) => kind !== 'saved');
  const km = landmark ? greatCircleKm(landmark, { lat, lng }) : Infinity;
  if (km > NEARBY_KM)
    return { lat, lng, addressText: `Pin at ${lat.toFixed(4)}, ${lng.toFixed(4)}` };
  return { lat, lng, addressText: `${km > ON_THE_SPOT_KM ? 'Near ' : ''}${landmark.addressText}` };
}

/** An address as a first line and the rest. */
export function splitAddress(addressText, name = addressText.split(', ')[0]) {
  const rest = addressText.startsWith(name)
    ? addressText.slice(name.length).replace(/^[,\s]+/, '')
    : addressText;
  return { title: name, subtitle: rest };
}
