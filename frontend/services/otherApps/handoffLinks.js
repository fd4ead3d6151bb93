import { cleanLine } from '@ride/common/text.js';

// Brackets delimit the label of a geo: link, and encodeURIComponent leaves them as they are.
const encodeLabel = (text) =>
  encodeURIComponent(cleanLine(text)).replaceAll('(', '%28').replaceAll(')', '%29');

// Very small numbers would otherwise be written with an exponent.
const coordinates = ({ lat, lng }) => `${lat.toFixed(6)},${lng.toFixed(6)}`;

export function geoLink(place) {
  const label = place.addressText ? `(${encodeLabel(place.addressText)})` : '';
  return `geo:${coordinates(place)}?q=${coordinates(place)}${label}`;
}

export const appleMapsLink = (place) =>
  `maps://?ll=${coordinates(place)}&q=${encodeLabel(place.addressText || coordinates(place))}`;
