import { typedWords } from '../../utils/placeWords.js';

const MAX_WORDS = 16;

const POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?( ?\d[a-z]{0,2})?|\d{5}(-\d{4})?|\d\d-\d{3})\b/gi;
const FLAT = /\b(flat|apartment|apt|unit|suite|floor)\b\.? ?#?\w*\d\w*/gi;
const HOUSE_NUMBER = /(?<![\p{L}\d])\d+[a-z]?(?![\p{L}\d])/giu;

/**
 * Lists of words to try in turn until one finds something: all that was typed, then less of it.
 * The map often lacks an address's postcode, flat or number, or the whole street.
 */
export function readingsOf(typed) {
  const text = typed.normalize('NFKC').replace(/\b(\d{5})-\d{4}\b/g, '$1');
  const address = text.replace(POSTCODE, ' ').replace(FLAT, ' ');
  const street = address.replace(HOUSE_NUMBER, ' ');
  const partsOf = (whole) => whole.split(',').filter((part) => part.trim());
  const readings = [
    text,
    address,
    partsOf(address).slice(0, 2).join(),
    street,
    text.match(POSTCODE)?.at(-1) ?? '',
    partsOf(address).slice(1).join(),
    partsOf(street).slice(1).join(),
    partsOf(street).slice(-2).join(),
  ].map((reading) => typedWords(reading).slice(0, MAX_WORDS).join(' '));
  return [...new Set(readings)].filter(Boolean).map((reading) => reading.split(' '));
}
