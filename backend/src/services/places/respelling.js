import editDistance from 'damerau-levenshtein';
import numbers from 'number-to-words';
import { foldText } from '#common/text.js';
import { isFiller, isStreetWord } from '../../adapters/places/placeWords.js';
import { bundledVocabulary } from './bundled.js';
import { importedWordsLike } from './imported.js';

const HIGHEST_SPELT = 299;
const LONGEST_SPELT = 4;
const SHORTEST_SLIP = 3;
// Short words have the most neighbours, so a long query corrects only its longest.
const MOST_SUSPECTS = 4;
const LONGEST_WORD = 40;
// "ß" is one key but two letters, so one slip on it looks like two.
const MISTYPED_STRASSE = /str(a[^s]?e|aess|asssse|ssae)$/;

/** From "twenty third" to "23rd", and from "twelve" to "12". */
const FIGURES = new Map(
  Array.from({ length: HIGHEST_SPELT }, (_, index) => index + 1).flatMap((number) => [
    [foldText(numbers.toWords(number)), String(number)],
    [foldText(numbers.toWordsOrdinal(number)), numbers.toOrdinal(number)],
  ]),
);
const SPELT = new Map([...FIGURES].map(([spelt, figure]) => [figure, spelt.split(' ')]));

const hasDigit = (text) => /\d/.test(text);
const maySlip = (text) =>
  text.length >= SHORTEST_SLIP && text.length <= LONGEST_WORD && !hasDigit(text);

/** For each word that is part of a number in words, that number in figures. */
function figuresOf(words) {
  const figures = [];
  while (figures.length < words.length) {
    const run = words.slice(figures.length, figures.length + LONGEST_SPELT).map(({ text }) => text);
    while (run.length > 1 && !FIGURES.has(run.join(' '))) run.pop();
    figures.push(...run.map(() => FIGURES.get(run.join(' '))));
  }
  return figures;
}

/** "Twelfth" and "12th", "W 12 St" and "W 12th St", "50 a" and "50a". */
function numberForms({ text, before, after }, figure) {
  const isLettered = (joined) => /^\d+([a-z]|bis|ter|st|nd|rd|th)$/.test(joined);
  const figured = figure ?? text;
  const namesStreet = /^\d{1,3}$/.test(figured) && isStreetWord(after);
  return [
    figure && [figure],
    SPELT.get(text),
    namesStreet && [numbers.toOrdinal(figured)],
    !hasDigit(after) && isLettered(text + after) && after && [text + after],
    !hasDigit(text) && isLettered(before + text) && [before + text],
    /^(\d+(?:st|nd|rd|th))(\D{2,})$/.exec(text)?.slice(1),
    !SPELT.has(text) && /^(\d+)(\D+)$/.exec(text)?.slice(1),
  ].filter(Boolean);
}

/** The word run together with each neighbour, cut in two at each place, and with its "ß" mended. */
function respacings({ text, before, after }) {
  if (hasDigit(text) || text.length > LONGEST_WORD) return [];
  const halves = Array.from({ length: text.length - 1 }, (_, at) => [
    text.slice(0, at + 1),
    text.slice(at + 1),
  ]);
  return [
    before && [before + text],
    MISTYPED_STRASSE.test(text) && [text.replace(MISTYPED_STRASSE, 'strasse')],
    after && [text + after],
    ...halves,
  ]
    .filter(Boolean)
    .map((texts) => texts.filter((half) => !isFiller(half)))
    .filter((texts) => texts.length);
}

/**
 * Gives each word its `respellings`: `{texts, isSlip, isImported}` for each other thing that it may
 * stand for. `isKnown` marks a large town or a word of some imported place, which may be no slip.
 */
export async function respell(unit, words) {
  const spacings = words.map(respacings);
  const texts = words.map(({ text }) => text);
  const suspects = [...new Set(texts)]
    .filter((text) => maySlip(text) && !isStreetWord(text))
    .sort((one, other) => other.length - one.length)
    .slice(0, MOST_SUSPECTS);
  const imported = new Set(
    await importedWordsLike(unit, { roughly: suspects, exactly: [...texts, ...spacings.flat(2)] }),
  );
  const bundled = await bundledVocabulary();
  const figures = figuresOf(words);

  function slipsOf(text) {
    if (!suspects.includes(text)) return [];
    // Nearly every real word is one slip from the name of some village.
    const isUnheardOf = !imported.has(text) && !bundled.has(text);
    return [...new Set([...imported, ...(isUnheardOf ? bundled.oneSlipFrom(text) : [])])].filter(
      (other) =>
        maySlip(other) &&
        Math.abs(other.length - text.length) <= 1 &&
        editDistance(text, other).steps === 1,
    );
  }

  const holdsAll = (vocabulary, wanted) => wanted.every((text) => vocabulary.has(text));
  return words.map((word, index) => ({
    ...word,
    isKnown: imported.has(word.text) || bundled.isLargeTown(word.text),
    respellings: [
      ...(word.role === 'postcode' ? [] : numberForms(word, figures[index])).map((form) => ({
        texts: form,
        isImported: true,
      })),
      ...spacings[index]
        .map((form) => ({ texts: form, isImported: holdsAll(imported, form) }))
        .filter((form) => form.isImported || holdsAll(bundled, form.texts)),
      ...slipsOf(word.text).map((slip) => ({
        texts: [slip],
        isSlip: true,
        isImported: imported.has(slip),
      })),
    ],
  }));
}
