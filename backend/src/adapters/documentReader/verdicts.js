// From what was typed and the pages that were read, to checks: `{name, result, typed, read}`.
import { DOCUMENT_TYPES } from '#common/documents.js';
import { compareNumber, comparePlate, printedNumberOf, printedPlateOf } from './codes.js';
import {
  checkZoneExpiry,
  compareBirthDate,
  compareExpiryDate,
  compareStartDate,
  printedPeriodOf,
} from './dates.js';
import { checkHireUse } from './hireUse.js';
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

/** `pages` may hold two readings of a photo, and `clearest` holds the better one of each. */
export function judgeDocument(typed, pages, clearest = pages) {
  const context = { ...typed, isPaper: true, isInsurance: typed.type === 'insurance' };
  const checks = compareEach(
    [
      ['name', typed.holderName, compareName],
      ['start_date', typed.issueDate, compareStartDate],
      ['expiry_date', typed.expiryDate, compareExpiryDate],
      ['number', typed.numberMasked, compareNumber],
      ['plate', typed.plate, comparePlate],
    ],
    pages,
    context,
  );
  const leftOut = !typed.expiryDate && printedPeriodOf(pages, context).expiryDate;
  if (leftOut) checks.push({ name: 'expiry_date', result: 'differs', read: leftOut });
  if (context.isInsurance) checks.push({ name: 'hire_use', ...checkHireUse(clearest) });
  return checks;
}

/** What a form for this `type` of paper can be filled in with. Unclear fields are undefined. */
export function suggestFields({ type, ...context }, pages, clearest = pages) {
  const isInsurance = type === 'insurance';
  const hireUse = isInsurance ? checkHireUse(clearest) : {};
  return {
    number: printedNumberOf(pages, type),
    ...printedPeriodOf(pages, { ...context, isInsurance }),
    plate: DOCUMENT_TYPES[type].personal ? undefined : printedPlateOf(pages),
    hireUse: hireUse.result,
    hireUseWords: hireUse.read,
  };
}
