import { DateTime, Info } from 'luxon';
import { foldText } from '#common/text.js';
import { isConfident } from './legibility.js';

// Issue and expiry dates are more recent than this; a birth date is not.
const MIN_YEARS_SINCE_BIRTH = 16;
const MONTH_LOCALES = ['en', 'fr', 'de', 'es', 'it', 'nl', 'pt', 'pl', 'sv'];

const MONTH_NAMES = MONTH_LOCALES.flatMap((locale) =>
  Info.months('long', { locale }).map((name, index) => ({
    name: foldText(name),
    month: index + 1,
  })),
);

const YEAR = String.raw`(?<year>\d{4}|\d{2})(?!\d)`;
const MONTH_WORDS = String.raw`(?<words>\p{L}{3}[\p{L} ./|-]{0,16}?)`;
const GAP = String.raw`(?: ?[./,-] ?| )`;
const pattern = (source) => new RegExp(source, 'gu');

// Like gaps keep a licence's field number out of the date: "3. 12.03.85" is not 3.12.03.
const NUMERIC = pattern(
  String.raw`(?<!\d)(?<a>\d\d?)(?<gap>${GAP})(?<b>\d\d?)(?:\k<gap>|${GAP}(?=\d{4}))${YEAR}(?![./]\d)`,
);
const UNAMBIGUOUS = [
  pattern(String.raw`(?<!\d)(?<year>\d{4})${GAP}(?<month>\d\d)${GAP}(?<day>\d\d)(?!\d)`),
  pattern(String.raw`(?<!\d)(?<day>\d\d?)${GAP}?${MONTH_WORDS}${YEAR}`),
  pattern(String.raw`(?<words>\p{L}{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})(?!\d)`),
];

/** The month in "MAR", "March" or a bilingual "MAR /MARS". */
function monthIn(words) {
  for (const word of words.match(/\p{L}{3,}/gu).map(foldText)) {
    const found = MONTH_NAMES.find(({ name }) => name.startsWith(word));
    if (found) return found.month;
  }
  return 0;
}

/** A two-digit year is taken to be the latest one that is not after `latestYear`. */
export function toIsoDate({ year, month, day }, latestYear) {
  const fullYear = year.length === 4 ? Number(year) : latestYear - ((latestYear - year) % 100);
  return DateTime.utc(fullYear, Number(month), Number(day)).toISODate();
}

const groupsIn = (lines, expression) =>
  lines.flatMap((line) =>
    [...line.text.matchAll(expression)].map((match) => ({
      ...match.groups,
      confident: line.words.filter((word) => /\d\d/.test(word.text)).every(isConfident),
    })),
  );

/** Which way round 03/04 is: the document's other dates tell, or else its American wording. */
function numericOrder(dates, lines) {
  const dayFirst = dates.some(({ a, b }) => a > 12 && a <= 31 && b <= 12);
  const monthFirst = dates.some(({ a, b }) => b > 12 && b <= 31 && a <= 12);
  if (dayFirst !== monthFirst) return { monthFirst, certain: true };
  const american = /\b(usa|united states|license|dob)\b/i;
  return { monthFirst: lines.some((line) => american.test(line.text)), certain: false };
}

export function compareBirthDate(dateOfBirth, lines, today) {
  const thisYear = DateTime.fromISO(today).year;
  const toIso = (date) => toIsoDate(date, thisYear);

  const numeric = groupsIn(lines, NUMERIC);
  const order = numericOrder(numeric, lines);
  const readAs = (monthFirst) =>
    numeric.map(({ a, b, ...rest }) => ({
      ...rest,
      day: monthFirst ? b : a,
      month: monthFirst ? a : b,
    }));
  const dates = UNAMBIGUOUS.flatMap((expression) => groupsIn(lines, expression))
    .map((date) => ({ ...date, month: date.month ?? monthIn(date.words) }))
    .concat(readAs(order.monthFirst));

  const isTyped = (date) => toIso(date) === dateOfBirth;
  if (dates.some(isTyped)) return 'matches';
  if (!order.certain && readAs(!order.monthFirst).some(isTyped)) return 'unreadable';

  const latestBirth = DateTime.fromISO(today).minus({ years: MIN_YEARS_SINCE_BIRTH }).toISODate();
  // An expiry in '35 would otherwise pass for a birth in 1935.
  const couldBeBirth = (date) => toIsoDate(date, thisYear + 15)?.localeCompare(latestBirth) <= 0;
  return dates.some((date) => date.confident && couldBeBirth(date)) ? 'differs' : 'unreadable';
}
