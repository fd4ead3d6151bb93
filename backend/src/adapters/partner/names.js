import { foldText } from '#common/text.js';
import { isConfident, isLegible } from './legibility.js';

// How a passport's zone spells a letter (ICAO 9303 part 3), then how English-only OCR sees it.
const OTHER_SPELLINGS = {
  ä: ['ae'],
  å: ['aa'],
  æ: ['ae'],
  ð: ['d'],
  ł: ['l', 't', 'k'],
  ñ: ['nxx'],
  ö: ['oe'],
  ø: ['oe', 'o'],
  œ: ['oe'],
  ß: ['ss'],
  þ: ['th'],
  ü: ['ue', 'uxx', 'ii'],
};

// Printed on most documents, so finding them says nothing about the holder.
const FORM_WORDS = new Set(
  `birth card date driver driving expiry given identity issue kingdom licence license name names
  national nationality of passport sex specimen states surname the united`.split(/\s+/),
);

const lettersOf = (text) => foldText(text).replaceAll(' ', '');
const isPlain = (letter) => /[a-z]/.test(letter);
const spellings = (letter) =>
  `(?:${[lettersOf(letter), ...(OTHER_SPELLINGS[letter] ?? [])].join('|')})`;

const exactPattern = (part) => [...part].map(spellings).join('');
const accentBlindPattern = (part) =>
  [...part].map((letter) => (isPlain(letter) ? letter : '.{0,2}')).join('');

/** The indexes of the parts not printed. Neighbouring parts may share a word, as in O'NEILL. */
function missingParts(patterns, words) {
  const missing = new Set(patterns.keys());
  for (let from = 0; from < patterns.length; from += 1) {
    for (let to = from; to < patterns.length; to += 1) {
      const run = new RegExp(`^${patterns.slice(from, to + 1).join('')}$`);
      if (!words.some((word) => run.test(word.letters))) continue;
      for (let index = from; index <= to; index += 1) missing.delete(index);
    }
  }
  return [...missing];
}

function resembles(part, letters) {
  if (Math.abs(part.length - letters.length) > 2) return false;
  const half = Math.max(1, Math.floor(part.length / 2));
  return letters.startsWith(part.slice(0, half)) || letters.endsWith(part.slice(-half));
}

function printedWords(lines) {
  return lines
    .flatMap((line) => line.words)
    .flatMap((word) =>
      // A licence numbers its fields ("1.SMITH"); a hyphen stays, as half a surname is no match.
      word.text.split(/[<.,:;/]+/).map((text) => ({ ...word, letters: lettersOf(text) })),
    );
}

/** Whether every word of the typed name is a whole word on the document, in any order. */
export function compareName(legalName, lines) {
  const parts =
    legalName
      .normalize('NFC')
      .toLowerCase()
      .match(/\p{L}+/gu) ?? [];
  const isLatin = parts.every((part) => /^\p{Script=Latin}+$/u.test(part));
  if (!isLatin) return 'unreadable';

  const words = printedWords(lines);
  const missing = missingParts(parts.map(exactPattern), words);
  if (missing.length === 0) {
    const telling = new Set(parts.filter((part) => part.length > 1 && !FORM_WORDS.has(part)));
    return telling.size >= 2 ? 'matches' : 'unreadable';
  }

  const doubtful = words.filter((word) => !isConfident(word));
  const beyondAccents = missingParts(parts.map(accentBlindPattern), words);
  const plainlyAbsent = missing
    .filter((index) => beyondAccents.includes(index))
    .some((index) => !doubtful.some((word) => resembles(lettersOf(parts[index]), word.letters)));
  return plainlyAbsent && isLegible(lines) ? 'differs' : 'unreadable';
}
