import { foldText } from '#common/text.js';
import {
  anyOf,
  certaintyOf,
  isClear,
  matchedPiece,
  meanCertaintyOf,
  pieceOf,
  valuesOf,
} from './lines.js';

// The engine often reads "rn" as "m".
const SURNAME_LABEL = anyOf(String.raw`su(?:rn|m)ame, last name, family name, ^LN, ^nom(?=\W*$|:),
  apellidos?, cognome, nazwisko, achternaam, nachname`);
const GIVEN_LABEL = anyOf(String.raw`(?:given|first|fore) name(?:s|\(s\))?, ^FN, vornamen?,
  prenom(?:s|\(s\))?, ^nombre(?=\W*$|:), imiona, voornamen`);
const HOLDER_LABEL =
  anyOf(String.raw`(?:name of (?:the )?)?(?:policy )?holder(?!'?s? sign)(?: name)?,
  insured(?: name|\(s\))?(?=\W*$|:), ^(?:full |driver |applicant )?name(?!\s*of|d),
  (?:keeper|owner|named driver)(?=\W*$|:), licensee, issued to, certify that, ^driver:,
  versicherungsnehmer, titulaire, assure, tomador, contraente, verzekeringnemer`);
// On UK, EU and US driving licences.
const SURNAME_NUMBER = /^1\W*(?=[a-z]|$)/i;
const GIVEN_NUMBER = /^2\W*(?=[a-z]|$)/i;
// The back of a card has no title, and may bear no name.
const FRONT_TITLE = /licen[cs]e|identity|passport|badge|permit|certificate|check/i;
const LEGIBLE_NAME = 0.93;
const FIELD_MARK = /^(?:.*:|[12]\W*(?:[LF]N )?|[LF]N(?= |[A-Z]{2}))/;

// Printed on many documents, so they are no sign of a person.
const FORM_WORDS = new Set(
  `address and authority background badge birth britain british car card category certificate
  check city class code company council country county cover date department dob document donor
  driver drivers driving european expires expiry family first for forename forenames from full
  gender geschlecht given great height hire holder identity inspection insurance insured insurer
  issue issued kingdom last licence license make model motor nacionalidad name names national
  nationalite nationality no nom number of official passeport passport period permis permit place
  plate policy policyholder prenom prenoms private registration republic sesso sex sexe sexo
  signature state states surname taxi test the type union united until usa valid vehicle vorname
  vornamen`.split(/\s+/),
);
const TITLES = new Set(
  'mr mrs ms miss mx dr prof sir herr frau mme jr jnr sr snr ii iii iv'.split(' '),
);

export const isFormWord = (letters) => FORM_WORDS.has(letters);
export const isTitle = (letters) => TITLES.has(letters);
export const lettersOf = (text) => foldText(text).replaceAll(' ', '');

/** A hyphen stays inside a word, as half a surname is no match. A lost space is put back. */
export const wordsOf = (line) =>
  Array.from(line.text.matchAll(/[a-zA-Z\d](?:(?!(?<=[a-z])[A-Z])[\w'-])*/g), (match) => {
    const inCapitals = /[A-Z].*[A-Z]/.test(match[0]) && !/\d\d|[a-km-z]/.test(match[0]);
    const text = inCapitals ? match[0].replace(/[l1]/g, 'I').replaceAll('0', 'O') : match[0];
    return { text, letters: lettersOf(text), certainty: certaintyOf(matchedPiece(line, match)) };
  }).filter(({ letters }) => !isTitle(letters));

/** The words of a piece that could hold nothing but a name, after any label; else null. */
export function nameIn(piece) {
  const words = wordsOf(pieceOf(piece, FIELD_MARK.exec(piece.text)?.[0].length));
  const name = words.slice(words.findLastIndex(({ letters }) => isFormWord(letters)) + 1);
  const label = words.slice(0, -name.length);
  const isName =
    name.length > 0 &&
    name.length <= 6 &&
    label.every(({ letters }) => isFormWord(letters)) &&
    !name.some(({ letters }) => /\d/.test(letters)) &&
    /^[A-Z]/.test(name.at(-1).text);
  return isName ? { ...piece, words: name } : null;
}

function bareNameIn(piece) {
  const isBare = !wordsOf(piece).some(({ letters }) => isFormWord(letters));
  return isBare && !piece.text.includes('/') ? nameIn(piece) : null;
}

/**
 * The legible words that labels call the holder's `surname`, `given` names or `whole` name. Only on
 * a card do numbers count as labels: a policy numbers its clauses.
 */
export function labelledNames(pages, isCard) {
  const wordsAt = (label) =>
    pages
      .flatMap((lines) => valuesOf(label, lines, bareNameIn))
      .filter((field) => meanCertaintyOf(field) >= LEGIBLE_NAME)
      .flatMap(({ words }) => words);
  const [whole, given, surname] = [HOLDER_LABEL, GIVEN_LABEL, SURNAME_LABEL].map(wordsAt);
  if (!isCard || given.length + surname.length > 0) return { whole, given, surname };
  return { whole, given: wordsAt(GIVEN_NUMBER), surname: wordsAt(SURNAME_NUMBER) };
}

/** The words of what could be a whole name, on pages so legible that none can have been missed. */
export const unlabelledNames = (pages) =>
  pages
    .filter((lines) => lines.length >= 4 && lines.every(isClear))
    .filter((lines) => lines.some(({ text }) => FRONT_TITLE.test(text)))
    .flatMap((lines) => lines.map(bareNameIn))
    .flatMap((field) => (field?.words.length > 1 ? field.words : []));
