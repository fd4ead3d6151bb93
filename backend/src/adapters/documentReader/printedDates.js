import { DateTime, Info } from 'luxon';
import { foldText } from '#common/text.js';
import { anyOf, matchedPiece, neighboursOf } from './lines.js';

const MONTH_LOCALES = 'en fr de es it nl pt pl sv da fi cs sk sl hu ro lv et ga mt'.split(' ');
const MONTH_NAMES = MONTH_LOCALES.flatMap((locale) =>
  Info.monthsFormat('long', { locale }).map((name, index) => [foldText(name), index + 1]),
);

// The numbers are those of the fields on UK, EU and US driving licences.
const LABELS = {
  birth: anyOf(String.raw`^3\W*$, birth, \bd\W?[o0]\W?b, born, naissance, geburt, geboorte,
    nacimiento, nascita, nascimento, urodzenia`),
  issue: anyOf(String.raw`4 a\W*$, issue, \biss, from, start, effective, commence, inception,
    printed, \bdue, payment, delivr, ausstell, beginn, expedicion, rilascio, afgifte`),
  expiry: anyOf(String.raw`4 b\W*$, expir, \bexp\b, exp\W*$, until, \bto\W*$, valid to, thru,
    through, \bends?\b, end date, \bbis\b, ablauf, jusqu, \bau\W*$, echeance, hasta, validez,
    caducidad, vencimiento, scadenza, validade, geldig tot, wazn`),
};

const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d(?![\d:]))`;
const MONTH_WORDS = String.raw`(?<words>[a-z][a-z ./|-]{2,22}?),? ?`;
const GAP = '(?: ?[./,-] ?| )';
const ORDINAL = '(?:st|nd|rd|th|er)?';
// The first pattern to claim some text keeps it.
const PATTERNS = [
  String.raw`(?<![\d./])(?<year>(?:19|20)\d\d)(?<gap>[./-] ?)(?<month>\d\d)\k<gap>(?<day>\d\d)(?!\d)`,
  // Two digits each, so that it is found where the field's number has run into it.
  String.raw`(?<a>\d\d)(?<gap>${GAP})(?<b>\d\d)${GAP}(?<year>(?:19|20)\d\d)`,
  // Like gaps keep the field's number out of the date: "3. 12.03.85" is not 3.12.03.
  String.raw`(?<!\d)(?<a>\d\d?)(?<gap>${GAP})(?<b>\d\d?)\k<gap>${YEAR}(?![./]\d)`,
  String.raw`(?<!\d)(?<day>\d\d?)${ORDINAL}${GAP}?${MONTH_WORDS}${YEAR}`,
  String.raw`(?<words>[a-z]{3,20})\.? ?(?<day>\d\d?)${ORDINAL}[, ]+(?<year>\d{4})(?!\d)`,
  // Spaced, as on Spanish and Dutch cards, with a space lost.
  String.raw`^(?<a>\d\d) ?(?<b>\d\d) ?(?<year>(?:19|20)\d\d)$`,
].map((source) => new RegExp(source, 'gi'));

/** The month in "MAR", "March", "de marzo de" or a bilingual "MAR /MARS". */
function monthIn(words) {
  const found = words.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const among = (fits) => MONTH_NAMES.find(([name]) => found.some((word) => fits(name, word)));
  const runTogether = (name, word) =>
    word.endsWith(name) || (/^[A-Z]{6,8}\W*$/.test(words) && word.startsWith(name.slice(0, 3)));
  return (among((name, word) => name.startsWith(word)) ?? among(runTogether))?.[1];
}

/** Null if there is no such day. A two-digit year is the latest that is not after `latestYear`. */
export function toIsoDate({ year, month, day }, latestYear) {
  const fullYear = year.length === 4 ? Number(year) : latestYear - ((latestYear - year) % 100);
  return DateTime.utc(fullYear, Number(month ?? 0), Number(day)).toISODate();
}

/** The real days that a match could mean, day first before month first. */
function meaningsOf({ a, b, words, year, day, month = words && monthIn(words) }) {
  const orders = a
    ? [
        [a, b],
        [b, a],
      ]
    : [[day, month]];
  return orders
    .map(([day, month], index) => ({ year, month, day, monthFirst: a && index === 1 }))
    .filter((meaning) => toIsoDate(meaning, 2000));
}

/** The dates in a line of text, from left to right. */
export function matchDates(text) {
  // A month's O is often read as a zero, and a day's zero as an O.
  let rest = text.replace(/0(?=[CK]T)|(?<=N)0(?=V)/g, 'O').replace(/(?<![a-z])O(?=\d)/gi, '0');
  const found = [];
  for (const pattern of PATTERNS) {
    for (const match of rest.matchAll(pattern)) {
      const meanings = meaningsOf(match.groups);
      if (meanings.length === 0) continue;
      const end = match.index + match[0].length;
      found.push({ match, end, meanings });
      rest = rest.slice(0, match.index).padEnd(end, '#') + rest.slice(end);
    }
  }
  return found.sort((a, b) => a.end - b.end);
}

const rolesIn = (text) => Object.keys(LABELS).filter((role) => LABELS[role].test(text));

function roleOf(lead, followsDate, line, lines) {
  if (followsDate && /^\W*$/.test(lead)) return 'expiry';
  const labels = followsDate ? [] : neighboursOf(line, lines, -1).map(({ text }) => text);
  const roles = [lead, ...labels.filter((text) => matchDates(text).length === 0)]
    .map(rolesIn)
    .find((some) => some.length > 0);
  return roles?.length === 1 ? roles[0] : null;
}

/** Which way round 03/04 is: the other dates tell, or else the wording and the country suggest. */
function orderOf(dates, lines, countryCode) {
  const shown = new Set(
    dates.flatMap(({ meanings }) => (meanings.length === 1 ? (meanings[0].monthFirst ?? []) : [])),
  );
  if (shown.size === 1) return { monthFirst: shown.has(true), certain: true };
  const says = (words) => lines.some(({ text }) => words.test(text));
  const isDotted = ({ piece }) => /^[\d. ]+$/.test(piece.text);
  if (dates.some(isDotted) || says(/licence|united ?kingdom|permiso?\b|patente|republi/i))
    return { monthFirst: false };
  return {
    monthFirst: countryCode === 'US' || says(/\busa\b|united ?states|driver.{0,3}license/i),
  };
}

/**
 * Every date on a page: its `piece` of print, its `role` if a label gives one, the `day` that it
 * means, and the `otherDay` that it may mean where nothing settles the order of day and month.
 */
export function findDates(lines, countryCode) {
  const dates = lines.flatMap((line) =>
    matchDates(line.text).map(({ match, meanings }, index, all) => {
      const lead = line.text.slice(all[index - 1]?.end, match.index);
      const role = roleOf(lead, index > 0, line, lines);
      return { piece: matchedPiece(line, match), meanings, role };
    }),
  );
  const { monthFirst, certain } = orderOf(dates, lines, countryCode);
  return dates.map(({ meanings, ...date }) => {
    const [day, otherDay] = monthFirst ? meanings.toReversed() : meanings;
    return { ...date, day, otherDay: certain ? undefined : otherDay };
  });
}
