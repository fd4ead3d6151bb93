import { isCalendarDate } from '../calendar.js';
import { DOCUMENT_TYPES } from '../documents.js';
import { calendarDate, choice, flag, form, id, line, rule } from './fields.js';

function expiryProblem(expiryDate, issueDate, today) {
  if (!isCalendarDate(expiryDate)) return null;
  if (isCalendarDate(issueDate) && expiryDate < issueDate) {
    return 'The expiry date cannot be before the issue date.';
  }
  return expiryDate < today ? 'This document has already expired. Add a current one.' : null;
}

/** Validate with `context: {today}`, the date in the owner's zone. */
export const documentSchema = form({
  type: choice('Type', Object.keys(DOCUMENT_TYPES)).required(),
  issuer: line('Issuer', 120).required(),
  number: rule(line('Number', 60), 'Number must contain letters or digits.', (number) =>
    /[\p{L}\p{N}]/u.test(number),
  ).required(),
  issueDate: calendarDate('Issue date').required(),
  expiryDate: calendarDate('Expiry date')
    .when('type', ([type], date) => (DOCUMENT_TYPES[type]?.mayNotExpire ? date : date.required()))
    .test('in date', (expiryDate, { parent, options, createError }) => {
      const message = expiryProblem(expiryDate, parent.issueDate, options.context.today);
      return !message || createError({ message });
    }),
  vehicleId: id('Vehicle').when('type', ([type], vehicle) =>
    DOCUMENT_TYPES[type]?.forOneVehicle
      ? vehicle.required('Choose the vehicle that this document is for.')
      : vehicle,
  ),
});

export const archiveSchema = form({ replacedById: id('Replacement'), confirm: flag('Confirm') });

export const rideRecordsQuery = form({
  separator: choice('Separator', ['comma', 'semicolon']),
  from: calendarDate('The "from" date').required(),
  to: calendarDate('The "to" date')
    .required()
    .test('in order', 'The "to" date cannot be before the "from" date.', (to, { parent }) =>
      [parent.from, to].every(isCalendarDate) ? parent.from <= to : true,
    ),
});
