import { foldText } from '#common/text.js';

/*
 * Each word of a place is kept with its usual other spellings, so that a typed word needs only to be
 * folded: "St Pancras" becomes " st saint street , pancras ".
 */

const SAME_WORDS = `street st, saint st, sainte ste, sankt st, road rd, avenue ave av, lane ln,
  drive dr, close cl, court ct, crescent cres, gardens gdns, grove gr, place pl, square sq,
  terrace ter terr, boulevard blvd bd, highway hwy, parkway pkwy, park pk, mount mt, fort ft,
  north n, south s, east e, west w, great gt, station stn, international intl, cross x,
  centre center ctr, university uni, strasse str, straat str, platz pl, hauptbahnhof hbf,
  bahnhof bf bhf, rue r, calle c, avenida avda av, via v, piazza pza, ulica ul, aleja al,
  airport flughafen aeroport aeropuerto aeroporto,
  first 1st, second 2nd, third 3rd, fourth 4th, fifth 5th, sixth 6th, seventh 7th, eighth 8th,
  ninth 9th, tenth 10th`
  .split(',')
  .map((group) => group.trim().split(' '));

const COMMON_WORDS = SAME_WORDS.flat();
const FILLERS = new Set(['the', 'and', 'of']);
const STREET_WORDS = new Set(
  `street st road rd avenue ave av lane ln drive dr close cl court ct crescent cres place pl square
  sq terrace way boulevard blvd highway hwy parkway pkwy strasse str straat platz allee weg rue rua
  calle avenida via viale piazza ulica`.split(/\s+/),
);
const COMPOUND_STREET = /^(.{2,})(strasse|straat|platz|allee|weg|damm|gasse|laan|plein)$/;
const STREET_ENDING = /^(strasse|straat|platz|allee|weg|damm|gasse|laan|plein)$/;
const UMLAUTS = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

const OTHER_SPELLINGS = new Map();
for (const group of SAME_WORDS) {
  for (const word of group) {
    // A lone letter is more often an initial than "Rue" or "West".
    if (word.length > 1)
      OTHER_SPELLINGS.set(word, [...(OTHER_SPELLINGS.get(word) ?? []), ...group]);
  }
}

const spellingsOf = (word) => OTHER_SPELLINGS.get(word) ?? [word];

/** Folded words. "D.C." is one word; "NP201LP", "Wittestr16" and "T5" are two. */
export const foldedWords = (text) =>
  foldText(text.replace(/(?<=(?<![\p{L}\d])\p{L})\.(?=\p{L}(?![\p{L}\d]))/gu, ''))
    .replace(/\b([a-z]{1,2}\d[a-z\d]?)(\d[a-z]{2})\b/g, '$1 $2')
    .replace(/([a-z]{4})(\d)/g, '$1 $2')
    .replace(/\bt(\d)\b/, 'terminal $1')
    .split(' ')
    .filter(Boolean);

/** "Berg" of "Bergstraße", or else the word. */
export const stemOf = (word) => COMPOUND_STREET.exec(word)?.[1] ?? word;

export const isFiller = (word) => FILLERS.has(word);
export const isStreetWord = (word) => STREET_WORDS.has(word);

function wordsOf(text) {
  const words = foldedWords(text);
  return words.every(isFiller) ? words : words.filter((word) => !isFiller(word));
}

/** Alone, "s" and "st" are the start of a name, and not short for "South" and "Street". */
export const isJustAStart = (words) =>
  words.length === 1 && words[0].text.length <= 2 && COMMON_WORDS.includes(words[0].text);

/** Whether a typed word narrows a search of a whole country, as "street" and "s" do not. */
export const isTelling = (word) =>
  word.length >= 3 && !COMMON_WORDS.some((common) => common.startsWith(word));

/** "Wittestraße" is also typed "Witte Str", and "Berliner Straße" is also typed "Berlinerstr". */
function compoundSpellings(word, previous, next) {
  const joined = (stem, ending) => spellingsOf(ending).map((spelling) => stem + spelling);
  const [, stem, ending] = COMPOUND_STREET.exec(word) ?? [];
  if (stem) return [...joined(stem, ending), stem, ...spellingsOf(ending)];
  if (previous && STREET_ENDING.test(word)) return joined(previous, word);
  return next && STREET_ENDING.test(next) ? joined(word, next) : [];
}

/** The words of a name, comma-separated, each a space-bounded list of its spellings. */
export function spellOut(name) {
  const lowerCase = name.toLowerCase();
  // Most names are one plain word, and need none of the work below.
  if (/^([a-z]+|\d+)$/.test(lowerCase) && !COMPOUND_STREET.test(lowerCase)) {
    return ` ${spellingsOf(lowerCase).join(' ')} `;
  }
  const words = wordsOf(name);
  const plain = lowerCase.replace(/[äöüåø]/g, (letter) => UMLAUTS[letter]);
  const withoutUmlauts = plain === lowerCase ? words : wordsOf(plain);
  const elisions = [...name.matchAll(/(\p{L}+)['’](\p{L}{3,})/gu)].map((parts) =>
    [...parts].map(foldText),
  );
  return words
    .map((word, index) => {
      const spellings = new Set([
        ...spellingsOf(word),
        ...compoundSpellings(word, words[index - 1], words[index + 1]),
        ...(elisions.find(([whole]) => whole === word) ?? []),
        withoutUmlauts[index] ?? word,
        ...compoundSpellings(withoutUmlauts[index] ?? word),
      ]);
      return ` ${[...spellings].join(' ')} `;
    })
    .join(',');
}

/** Every distinct spelling in what `spellOut` gave. */
export const spellingsIn = (spelt) => [...new Set(spelt.match(/[^ ,]+/g))];

/** Words that may be typed beside a name, such as its town, as one space-bounded list. */
export const spellContext = (texts) =>
  ` ${spellingsIn(texts.filter(Boolean).map(spellOut).join()).join(' ')} `;
