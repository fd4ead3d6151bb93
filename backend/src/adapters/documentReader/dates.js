import { shiftDate } from '#common/calendar.js';
import { certaintyOf, disproves, distance, isClear } from './lines.js';
import { findDates, toIsoDate } from './printedDates.js';
import { licenceZoneIn, likelyBirthsIn } from './zone.js';

// No document is valid for longer, so a date this long before the others is a birth.
const MAX_YEARS_VALID = 16;

// A paper that ends earlier in the day than this does not cover that day.
const END_OF_DAY = '23:59';

const yearOf = (date) => Number(date.slice(0, 4));
const clearestFirst = (a, b) => certaintyOf(b.piece) - certaintyOf(a.piece);

function zoneDate(digits, latestYear) {
  if (!/^\d{6}$/.test(digits)) return null;
  const [year, month, day] = digits.match(/../g);
  return toIsoDate({ year, month, day }, latestYear);
}

/** A month's name is known despite a doubtful letter, so only the figures need to be clear. */
const figuresOf = ({ text, sure }) => ({
  text,
  sure: sure.map((odds, at) => (/\d/.test(text[at]) ? odds : Math.max(odds, odds > 0.5))),
});

/** Oldest first. */
const datesOn = (pages, countryCode, latestYear) =>
  pages
    .flatMap((lines) => findDates(lines, countryCode).map((found) => ({ ...found, page: lines })))
    .map(({ otherDay, ...found }) => ({
      ...found,
      piece: figuresOf(found.piece),
      date: toIsoDate(found.day, latestYear),
      otherDate: otherDay && toIsoDate(otherDay, latestYear),
    }))
    .sort((a, b) => a.date.localeCompare(b.date));

/** Compares with the `candidates` for that field. A date found elsewhere on the page is in doubt. */
function compareDate(typed, candidates, all) {
  const ranked = candidates.toSorted(clearestFirst);
  // Of several readings of one date, the clearest counts.
  const nearest = ranked.find(({ date }) => distance(date, typed) <= 1);
  if (nearest?.date === typed) return { result: 'matches' };
  const best = nearest ?? ranked[0];
  if (!best) return { result: 'unreadable' };
  const inDoubt = all.some(
    (found) =>
      found.otherDate === typed ||
      (found.date === typed && (!found.role || !best.role || found.role === best.role)),
  );
  const differs = !inDoubt && disproves(best.piece, best.date, typed);
  return { result: differs ? 'differs' : 'unreadable', read: best.date };
}

export function compareBirthDate(typed, pages, { zone, today, countryCode }) {
  const all = datesOn(pages, countryCode, yearOf(today) + MAX_YEARS_VALID / 2);
  const inZone = zoneDate(zone?.birth, yearOf(today));
  const likely = likelyBirthsIn(pages.flat()).map((digits) => zoneDate(digits, yearOf(today)));
  if (inZone ? inZone === typed : likely.includes(typed)) return { result: 'matches' };

  const longBefore = (date) => shiftDate(date, { years: -MAX_YEARS_VALID });
  const old = all.filter(({ date }) => date < longBefore(today));
  const labelled = old.filter(({ role }) => role === 'birth');
  const standsAlone = ({ date, role, page }) => {
    const others = all.filter((other) => other.page === page && other.date !== date);
    return !role && others.every((other) => date < longBefore(other.date));
  };
  const candidates = labelled.length > 0 ? labelled : old.filter(standsAlone);
  const printed = compareDate(typed, candidates, all);
  if (inZone)
    return { result: printed.result === 'matches' ? 'unreadable' : 'differs', read: inZone };
  // With no label and no later date beside it, an old date may be the day of issue.
  const mayBeIssue = labelled.length === 0 && candidates.length === all.length;
  const hasZone = pages.flat().some(({ text }) => text.includes('<<'));
  return mayBeIssue && (hasZone || printed.result === 'differs')
    ? { result: 'unreadable' }
    : printed;
}

const datesOnPaper = (pages, { today, countryCode }) =>
  datesOn(pages, countryCode, yearOf(today) + MAX_YEARS_VALID);

/** The dates with each expiry as its last whole day, and what was `printed` where that is another. */
function withLastWholeDays(all) {
  return all.map((found) => {
    const { date, otherDate, role } = found;
    // One page may give the time, and another only the date.
    const time = all.find((other) => other.date === date && other.time)?.time;
    if (!(time < END_OF_DAY) || (role && role !== 'expiry')) return found;
    const dayBefore = (day) => day && shiftDate(day, { days: -1 });
    return {
      ...found,
      date: dayBefore(date),
      otherDate: dayBefore(otherDate),
      printed: { date, time },
    };
  });
}

const zoneExpiryOf = (pages, { today }) =>
  zoneDate(licenceZoneIn(pages.flat())?.expiry, yearOf(today) + MAX_YEARS_VALID);

export function compareExpiryDate(typed, pages, context) {
  const inZone = zoneExpiryOf(pages, context);
  if (inZone) return inZone === typed ? { result: 'matches' } : { result: 'differs', read: inZone };
  const all = withLastWholeDays(datesOnPaper(pages, context));
  const labelled = all.filter(({ role }) => role === 'expiry');
  const isLast = ({ date, role }) => !role && date >= context.today && date === all.at(-1).date;
  const check = compareDate(typed, labelled.length > 0 ? labelled : all.filter(isLast), all);
  const { printed, time, piece } =
    labelled.find(({ date }) => date === (check.read ?? typed)) ?? {};
  if (printed) {
    // The printed day was typed. That is no misreading, though the two differ by one figure.
    const isPrintedDay = printed.date === typed && check.read && isClear(piece);
    return { ...check, printed, ...(isPrintedDay && { result: 'differs' }) };
  }
  // A card may leave out the hour at which its policy ends, and its holder may know it.
  const mayEndEarly = context.isInsurance && !time && check.read === shiftDate(typed, { days: 1 });
  return mayEndEarly ? { ...check, result: 'unreadable' } : check;
}

/** A policy is printed before its cover starts. Other papers count from their issue. */
function startsOn(pages, context) {
  const all = datesOnPaper(pages, context);
  const starts = all.filter(({ role, opensPeriod }) => role === 'start' || opensPeriod);
  if (starts.length > 0 || context.isInsurance) return starts;
  return all.filter(({ role }) => role === 'issue');
}

/** Typing a later start than the paper's claims nothing that it does not give. */
export function compareStartDate(typed, pages, context) {
  const starts = startsOn(pages, context).toSorted(clearestFirst);
  if (starts.some(({ date }) => date === typed)) return { result: 'matches' };
  if (starts.length === 0) return { result: 'unreadable' };
  const [{ date: read, otherDate, piece }] = starts;
  const later = starts.filter(({ date }) => date > typed);
  if (otherDate === typed || !isClear(piece)) return { result: 'unreadable', read };
  if (later.length === 0) return { result: 'matches', read };
  const differs = later.length === starts.length && disproves(piece, read, typed);
  return { result: differs ? 'differs' : 'unreadable', read };
}

/** The date, where there is a clear reading of it and none of another. */
function agreedDate(candidates) {
  const dates = new Set(candidates.filter(({ piece }) => isClear(piece)).map(({ date }) => date));
  return dates.size === 1 ? [...dates][0] : undefined;
}

/** The paper's first day and last whole day, where they are clearly printed. */
export function printedPeriodOf(pages, context) {
  const all = withLastWholeDays(datesOnPaper(pages, context));
  const issueDate = agreedDate(startsOn(pages, context));
  const expiryDate =
    zoneExpiryOf(pages, context) ?? agreedDate(all.filter(({ role }) => role === 'expiry'));
  return issueDate > expiryDate ? {} : { issueDate, expiryDate };
}

/** An identity document is in date until the end of its last day. */
export function checkZoneExpiry(zone, today) {
  const read = zoneDate(zone.expiry, yearOf(today) + 50);
  if (!read) return { result: 'unreadable' };
  return { result: read >= today ? 'matches' : 'differs', read };
}
