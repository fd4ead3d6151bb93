// From what was typed and the pages that were read, to checks: `{name, result, typed, read}`.
import { compareNumber, comparePlate } from './codes.js';
import { checkZoneExpiry, compareBirthDate, compareExpiryDate, printedExpiryOf } from './dates.js';
import { compareName } from './names.js';
import { readZone } from './zone.js';

/** Runs each `[name, typed, compare]` for which something was typed. */
const compareEach = (comparisons, pages, context) =>
  comparisons
    .filter(([, typed]) => typed)
    .map(([name, typed, compare]) => ({ name, typed, ...compare(typed, pages, context) }));

export function judgeIdentity({ legalName, dateOfBirth, countryCode, today }, pages) {
  const zone = readZone(pages.flat());
  const checks = compareEach(
    [
      ['name', legalName, compareName],
      ['date_of_birth', dateOfBirth, compareBirthDate],
    ],
    pages,
    { zone, countryCode, today },
  );
  if (!zone) return checks;
  return [
    ...checks,
    { name: 'passport_zone', result: zone.digits },
    { name: 'passport_expiry', ...checkZoneExpiry(zone, today) },
  ];
}

export function judgeDocument({ holderName, expiryDate, numberMasked, plate, ...context }, pages) {
  const checks = compareEach(
    [
      ['name', holderName, compareName],
      ['expiry_date', expiryDate, compareExpiryDate],
      ['number', numberMasked, compareNumber],
      ['plate', plate, comparePlate],
    ],
    pages,
    { ...context, isPaper: true },
  );
  const leftOut = !expiryDate && printedExpiryOf(pages, context);
  return leftOut ? [...checks, { name: 'expiry_date', result: 'differs', read: leftOut }] : checks;
}
