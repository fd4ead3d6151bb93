import { isPoint } from '#common/geo.js';

const DECIMAL = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)`;
const SIGNED = new RegExp(String.raw`^[([]?${DECIMAL}°?(?:\s*[,;]\s*|\s+)${DECIMAL}°?[)\]]?$`);
const IN_A_LINK = /^(?:geo:|https?:\S*?[@=])(-?\d{1,2}\.\d+)(?:,|%2C)(-?\d{1,3}\.\d+)/i;

const PART = String.raw`(\d{1,3}(?:[.,]\d+)?)\s*`;
const ANGLE = String.raw`${PART}(?:°\s*(?:${PART}['′’]\s*(?:${PART}["″”'′’]{1,2}\s*)?)?)?`;
const WITH_COMPASS = new RegExp(String.raw`^${ANGLE}([NS])[,;\s]*${ANGLE}([EW])$`, 'i');

const numberOf = (text = '0') => Number(text.replace(',', '.'));

const angleOf = ([degrees, minutes, seconds, side]) =>
  (/[SW]/i.test(side) ? -1 : 1) *
  (numberOf(degrees) + numberOf(minutes) / 60 + numberOf(seconds) / 3600);

function anglesIn(text) {
  const compass = WITH_COMPASS.exec(text);
  if (compass) return [compass.slice(1, 5), compass.slice(5)].map(angleOf);
  const pair = (SIGNED.exec(text) ?? IN_A_LINK.exec(text))?.slice(1);
  // Two whole numbers are more likely part of an address.
  return pair?.some((angle) => /[.,]/.test(angle)) ? pair.map(numberOf) : [];
}

/** The point in pasted coordinates or a maps link, or null. */
export function readCoordinates(query) {
  const [lat, lng] = anglesIn(query.replace(/[−–]/g, '-'));
  return isPoint({ lat, lng }) ? { lat, lng } : null;
}
