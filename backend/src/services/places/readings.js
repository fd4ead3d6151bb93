import { typedWords } from '../../adapters/places/placeWords.js';

const MAX_WORDS = 16;
const TRUSTED_LETTERS = 5;

const POSTCODE = /\b([a-z]{1,2}\d[a-z\d]?( ?\d[a-z]{0,2})?|\d{5}|\d\d-\d{3})\b/gi;
const FLAT = /\b(flat|apartment|apt|unit|suite|floor)\b\.? ?#?\w*\d\w*/gi;
const HOUSE_NUMBER = /(?<![\p{L}\d])\d+[a-z]?(?![\p{L}\d])/giu;

const partsOf = (text) => text.split(',').filter((part) => part.trim());

function* textsToTry(text) {
  yield text;
  // The map often lacks an address's postcode, flat, county or number.
  const address = text.replace(POSTCODE, ' ').replace(FLAT, ' ');
  yield address;
  yield partsOf(address).slice(0, 2).join();
  const words = typedWords(address);
  if (words.length > 3) yield words.slice(0, -1).join(' ');
  const street = address.replace(HOUSE_NUMBER, ' ');
  yield street;
  // Or the whole street, which leaves the postcode or the town.
  yield text.match(POSTCODE)?.at(-1) ?? '';
  yield partsOf(address).slice(1).join();
  yield partsOf(street).slice(1).join();
  yield partsOf(street).slice(-2).join();
  // A slip of the thumb seldom comes early in a word.
  yield words.map((word) => word.slice(0, TRUSTED_LETTERS)).join(' ');
}

/** Lists of words to try in turn until one finds something: all that was typed, then less. */
export function* readingsOf(typed) {
  const tried = new Set(['']);
  for (const text of textsToTry(typed.normalize('NFKC').replace(/\b(\d{5})-\d{4}\b/g, '$1'))) {
    const words = typedWords(text).slice(0, MAX_WORDS);
    if (!tried.has(words.join())) yield words;
    tried.add(words.join());
  }
}
