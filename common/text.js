// Control characters, half surrogates, invisible marks and direction overrides: never meant, and
// they can disguise text.
const UNPRINTABLE =
  /[\p{Cc}\p{Cs}\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\u3164\ufeff]/gu;
const LINE_BREAK = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;

// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ł: 'l', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };

// Joiners and fillers belong inside some words and emoji, but draw nothing by themselves.
const ONLY_INVISIBLE = /^[\s\p{Cf}\p{M}\u115f\u1160\u2800\uffa0]*$/u;

const isDigit = (codePoint) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

/** The digits of any script as 0 to 9. Unicode keeps each set of ten together and in order. */
export const plainDigits = (text) =>
  text.replace(/(?!\d)\p{Nd}/gu, (digit) => {
    let digitsBefore = 0;
    while (isDigit(digit.codePointAt(0) - digitsBefore - 1)) digitsBefore += 1;
    return digitsBefore % 10;
  });

export const cleanParagraphs = (text) =>
  text
    .normalize('NFC')
    .replace(LINE_BREAK, '\n')
    .replace(UNPRINTABLE, (character) => ({ '\n': '\n', '\t': ' ' })[character] ?? '')
    .replace(ONLY_INVISIBLE, '')
    .trim();

export const cleanLine = (text) => cleanParagraphs(text).replace(/\s+/g, ' ');

/** A line for a machine to read: the usual width of letters, plain digits, and nothing unseen. */
export const plainLine = (text) =>
  cleanLine(plainDigits(text.normalize('NFKC')).replace(/\p{Cf}/gu, ''));

/** Text as it is compared in searches: lower case, with no accents or punctuation. */
export const foldText = (text) =>
  plainDigits(text)
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[łøđðħıßæœ]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** A code however it was typed or pasted: any case, with spaces or dashes. */
export const compactCode = (text) =>
  plainLine(text)
    .replace(/[\s\p{Pd}]/gu, '')
    .toUpperCase();

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "identity, licence and insurance" */
export const listInWords = (words) =>
  [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');

/** For comparing plates, however they were spaced or punctuated. */
export const lettersAndDigits = (text) => foldText(text).replaceAll(' ', '');
