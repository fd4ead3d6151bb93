import { DateTime, Info } from 'luxon';
import { foldText } from '#common/text.js';
import { anyOf, isLevelWith, matchedPiece, neighboursOf } from './lines.js';

const MONTH_LOCALES = 'en fr de de-AT es it nl pt pl sv da fi cs sk sl hu ro lv lt et ga mt';
const MONTH_NAMES = MONTH_LOCALES.split(' ').flatMap((locale) =>
  Info.monthsFormat('long', { locale }).map((name, index) => [foldText(name), index + 1]),
);

// The numbers are those of the fields on UK, EU and US driving licences.
const LABELS = {
  birth: anyOf(String.raw`^3\W*$, birth, \bd\W?[o0]\W?b, born, naissance, geburt, geboorte,
    nacimiento, nascita, nascimento, urodzenia`),
  issue: anyOf(String.raw`issue, \biss, printed, date of (?:the )?(?:test|inspection), test date,
    registered on, delivr, ausstell, expedicion, rilascio, afgifte`),
  start: anyOf(String.raw`4 a\W*$, from, start, effective, \beff\b, commenc, inception, begin,
    \bvom\b, \bab\W*$, \bdu\W*$, desde, \bdal\W*$, d.effet, ingangsdatum`),
  expiry: anyOf(String.raw`4 b\W*$, expir, \bexp\b, exp\W*$, until, \bto\W*$, valid to, thru,
    through, \bend(?:s|ing)?\b, end date, \bbis\b, ablauf, jusqu, \bau\W*$, echeance, hasta, validez,
    caducidad, vencimiento, scadenza, validade, geldig tot, wazn, ervenyes, galioja iki`),
  other: anyOf(String.raw`\bdue, payment, earliest, first regist, first used, \bsince`),
};

const TIME =
  /(?<![\d:.])(?<hour>[012]?\d)(?::(?<minute>[0-5]\d)(?::\d\d)?|\.?(?<dotted>[0-5]\d)(?= ?(?:[ap]\.? ?m|h(?:ou)?rs?|on|noon|midnight))|(?= ?(?:[ap]\.?m\b|noon|midnight)))(?: ?(?<half>[ap])\.? ?m\.?| ?h(?:ou)?rs?)?(?: ?\(?(?<word>noon|midday|midnight)\)?)?|(?<alone>noon|midday|midnight)/gi;
const AROUND_TIME = /\b(?:on|at|the|(?:mon|tues|wednes|thurs|fri|satur|sun)day)\b|#+(?: ?on)?/gi;

// Words that show where a paper is from, and so which way round it writes 03/04.
const DAY_FIRST_WORDS = anyOf(String.raw`licence, united kingdom, great britain, ireland, dvla,
  motor insurance, registration mark, road traffic act, \bmot\b, council, expiry, permiso?\b,
  patente, republi, \b[a-z]{2}\d\d? \d[a-z]{2}$`);
const MONTH_FIRST_WORDS = anyOf(String.raw`\busa\b, united states, driver.?.?.?license, naic,
  expiration, insurance id, state of, \bdmv\b, motor vehicles, \b[a-z]{2} \d{5}(?:-\d{4})?$`);

const YEAR = String.raw`(?<year>(?:19|20)\d\d|\d\d(?![\d:]))`;
const MONTH_WORDS = String.raw`(?<words>[a-z][a-z ./|-]{2,22}?),? ?`;
const GAP = '(?: ?[./,-] ?| )';
const ORDINAL = '(?:st|nd|rd|th|er)?';
// The first pattern to claim some text keeps it.
const PATTERNS = [
  String.raw`(?<![\d./])(?<year>(?:19|20)\d\d)(?<gap>[./-] ?)(?<month>\d\d)\k<gap>(?<day>\d\d)(?!\d)`,
  String.raw`(?<![\d./])(?<year>(?:19|20)\d\d)(?:\.| ?m\.) ?(?<words>[a-z]{3,12})\.? ?(?<day>\d\d?)(?![\d./]\d)`,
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

/** A match of TIME as HH:MM. Midnight on a day is its end. */
function clockTimeOf({ hour, dotted, minute = dotted ?? '00', half, alone, word = alone }) {
  if (word) return /night/i.test(word) ? '24:00' : '12:00';
  const hours = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

const timesIn = (text) => Array.from(text.matchAll(TIME), ({ groups }) => clockTimeOf(groups));
const withoutTimes = (text) => text.replace(TIME, (time) => '#'.repeat(time.length));

/** The dates in a line of text, from left to right. */
export function matchDates(text) {
  // A month's O is often read as a zero, and a day's zero as an O.
  let rest = withoutTimes(text)
    .replace(/0(?=[ck]t)|(?<=n)0(?=v)/gi, 'O')
    .replace(/(?<![a-z])O(?=\d)/gi, '0');
  const found = [];
  for (const pattern of PATTERNS) {
    for (let match; (match = pattern.exec(rest));) {
      // What only looks like a date may overlap one.
      pattern.lastIndex = match.index + 1;
      const meanings = meaningsOf(match.groups);
      if (meanings.length === 0) continue;
      const end = match.index + match[0].length;
      found.push({ match, end, meanings });
      rest = rest.slice(0, match.index).padEnd(end, '#') + rest.slice(end);
    }
  }
  return found.sort((a, b) => a.end - b.end);
}

const asLabel = (text) => withoutTimes(text).replace(AROUND_TIME, ' ').replace(/\s+/g, ' ');
const afterDates = (text) => text.slice(matchDates(text).at(-1)?.end);

/** The roles that some words give, with that of the last label last. */
function rolesIn(text) {
  const placeOf = (role) =>
    [...asLabel(text).matchAll(new RegExp(LABELS[role], 'gi'))].at(-1)?.index ?? -1;
  return Object.keys(LABELS)
    .filter((role) => placeOf(role) >= 0)
    .sort((a, b) => placeOf(a) - placeOf(b));
}

/** From the words that `lead` up to a date, or else from a label beside or over its line. */
function roleOf(lead, followsDate, line, lines) {
  if (followsDate && /^\W*$/.test(asLabel(lead))) return 'expiry';
  const own = rolesIn(lead).at(-1);
  if (own || followsDate) return own;
  const near = neighboursOf(line, lines, -1);
  // A long label runs over two lines.
  const wrapped = near.filter(({ text }) => /^[a-z]\D*$/.test(text));
  const roles = [...near, ...wrapped.flatMap((label) => neighboursOf(label, lines, -1))]
    .map(({ text }) => rolesIn(afterDates(text)))
    .find((some) => some.length > 0);
  return roles?.length === 1 ? roles[0] : undefined;
}

/** The time of day that goes with the last date of a period: before it, after it, or close by. */
function endTimeOf(lead, trail, followsDate, line, lines) {
  // In "1 May 00:01 to 30 April", the time belongs to the earlier date.
  const ownLead = followsDate ? lead.split(/to|until|thr|end|exp|\s-|-\s/i).at(-1) : lead;
  const isAboutEnd = ({ text }) =>
    matchDates(text).length === 0 && (rolesIn(text).includes('expiry') || !rolesIn(text).length);
  const near = [1, -1].flatMap((way) => neighboursOf(line, lines, way)).filter(isAboutEnd);
  const beside = near.filter((other) => isLevelWith(line, other) || rolesIn(other.text).length);
  // American policies give one time for both ends, anywhere on the page.
  const general = lines.filter((other) => /12.?01 ?a/i.test(other.text) && isAboutEnd(other));
  const others = [...beside, ...general].map(({ text }) => timesIn(text).at(-1));
  const ownTrail = rolesIn(trail).includes('start') ? '' : trail;
  // "From 12:01 a.m. 1 May to 1 November" does too.
  const shared = followsDate && /12.?01 ?a/i.test(line.text) ? '00:01' : undefined;
  return [timesIn(ownLead).at(-1), timesIn(ownTrail)[0], ...others, shared].find(Boolean);
}

/** Which way round 03/04 is: the other dates tell, or else the wording and the country suggest. */
function orderOf(dates, lines, countryCode) {
  const shown = new Set(
    dates.flatMap(({ meanings }) => (meanings.length === 1 ? (meanings[0].monthFirst ?? []) : [])),
  );
  if (shown.size === 1) return { monthFirst: shown.has(true), certain: true };
  const says = (words) => lines.some(({ text }) => words.test(text));
  const isDotted = ({ piece }) => /^[\d. ]+$/.test(piece.text);
  if (dates.some(isDotted) || says(DAY_FIRST_WORDS)) return { monthFirst: false };
  return { monthFirst: countryCode === 'US' || says(MONTH_FIRST_WORDS) };
}

/**
 * Every date on a page: its `piece` of print, its `role` if a label gives one, the `day` that it
 * means, and the `otherDay` that it may mean where nothing settles the order of day and month.
 * An expiry has the `time` of day that is printed with it.
 */
export function findDates(lines, countryCode) {
  const dates = lines.flatMap((line) =>
    matchDates(line.text).map(({ match, meanings }, index, all) => {
      const lead = line.text.slice(all[index - 1]?.end, match.index);
      const trail = line.text.slice(all[index].end, all[index + 1]?.match.index);
      const opensPeriod =
        all[index + 1] && /^\W*(to|until|thru|through)?\W*$/i.test(asLabel(trail));
      const labelled = roleOf(lead, index > 0, line, lines);
      const role = opensPeriod && labelled === 'expiry' ? undefined : labelled;
      const time = role === 'expiry' ? endTimeOf(lead, trail, index > 0, line, lines) : undefined;
      return { piece: matchedPiece(line, match), meanings, role, opensPeriod, time };
    }),
  );
  const { monthFirst, certain } = orderOf(dates, lines, countryCode);
  return dates.map(({ meanings, ...date }) => {
    const [day, otherDay] = monthFirst ? meanings.toReversed() : meanings;
    return { ...date, day, otherDay: certain ? undefined : otherDay };
  });
}
