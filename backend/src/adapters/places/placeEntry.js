import { MAX_ADDRESS_LENGTH } from '#common/limits.js';
import { cleanLine } from '#common/text.js';
import { spellOut } from './placeWords.js';

const fit = (text) => cleanLine(text.slice(0, MAX_ADDRESS_LENGTH));
const toMetre = (degrees) => Math.round(degrees * 1e5) / 1e5;

/**
 * A place as search keeps it, whatever its source.
 * - within: the rest of its address, narrowest first
 * - names: everything that it is called
 * - code: the code of an airport or a station, which matches only as it is written
 * - category: its kind in `placeKinds.js`, if it is one of those
 * - context: from `spellContext`
 * - weight: how notable it is, on the scale of log10(population)
 */
export function placeEntry({ name, within, names = [name], code, lat, lng, ...rest }) {
  return {
    name: fit(name),
    addressText: fit([...new Set([name, ...within])].filter(Boolean).join(', ')),
    lat: toMetre(lat),
    lng: toMetre(lng),
    names: [...new Set(names)].filter(Boolean).map(spellOut),
    code: code?.toLowerCase() || undefined,
    ...rest,
  };
}
