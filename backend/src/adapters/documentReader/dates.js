import { shiftDate } from '#common/calendar.js';
import { certaintyOf, disproves, distance, isClear } from './lines.js';
import { findDates, toIsoDate } from './printedDates.js';
import { likelyBirthsIn } from './zone.js';

// No document is valid for longer, so a date this long before the others is a birth.
const MAX_YEARS_VALID = 16;

const yearOf = (date) => Number(date.slice(0, 4));
const clearestFirst = (a, b) => certaintyOf(b.piece) - certaintyOf(a.piece);

function zoneDate(digits, latestYear) {
  if (!digits) return null;
  const [year, month, day] = digits.match(/../g);
  return toIsoDate({ year, month, day }, latestYear);
}

/** Oldest first. */
const datesOn = (pages, countryCode, latestYear) =>
  pages
    .flatMap((lines) => findDates(lines, countryCode).map((found) => ({ ...found, page: lines })))
    .map(({ otherDay, ...found }) => ({
      ...found,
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

export function compareExpiryDate(typed, pages, { today, countryCode }) {
  const all = datesOn(pages, countryCode, yearOf(today) + MAX_YEARS_VALID);
  const labelled = all.filter(({ role }) => role === 'expiry');
  const isLast = ({ date, role }) => !role && date >= today && date === all.at(-1).date;
  return compareDate(typed, labelled.length > 0 ? labelled : all.filter(isLast), all);
}

/** The latest date that is clearly printed as an expiry, if any. */
export const printedExpiryOf = (pages, { today, countryCode }) =>
  datesOn(pages, countryCode, yearOf(today) + MAX_YEARS_VALID).findLast(
    ({ role, piece }) => role === 'expiry' && isClear(piece),
  )?.date;

/** An identity document is in date until the end of its last day. */
export function checkZoneExpiry(zone, today) {
  const read = zoneDate(zone.expiry, yearOf(today) + 50);
  if (!read) return { result: 'unreadable' };
  return { result: read >= today ? 'matches' : 'differs', read };
}
