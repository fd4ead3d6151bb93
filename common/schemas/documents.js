import { mixed } from 'yup';
import { isCalendarDate } from '../calendar.js';
import { dateLabelsOf, DOCUMENT_TYPES } from '../documents.js';
import { calendarDate, choice, flag, form, id, line, listOf, rule } from './fields.js';

function expiryProblem(expiryDate, issueDate, today) {
  if (!isCalendarDate(expiryDate)) return null;
  if (isCalendarDate(issueDate) && expiryDate < issueDate) {
    return 'The expiry date cannot be before the issue date.';
  }
  return expiryDate < today ? 'This document has already expired. Add a current one.' : null;
}

/** A document's `expiryDate`, which is optional here. */
export const lastDay = (type) =>
  calendarDate(dateLabelsOf(type).expiryDate).test(
    'in date',
    (expiryDate, { parent, options, createError }) => {
      const message = expiryProblem(expiryDate, parent.issueDate, options.context.today);
      return !message || createError({ message });
    },
  );

// `plate` is a reading's name for the vehicle.
const READABLE_FIELDS = ['number', 'issueDate', 'expiryDate', 'vehicleId', 'plate'];

/** Validate with `context: {today}`, the date in the owner's zone. */
export const documentSchema = form({
  type: choice('Type', Object.keys(DOCUMENT_TYPES)).required(),
  issuer: line('Issuer', 120).required(),
  number: rule(line('Number', 60), 'Number must contain letters or digits.', (number) =>
    /[\p{L}\p{N}]/u.test(number),
  ).required(),
  issueDate: mixed().when('type', ([type]) =>
    calendarDate(dateLabelsOf(type).issueDate).required(),
  ),
  expiryDate: mixed().when('type', ([type]) =>
    DOCUMENT_TYPES[type]?.mayNotExpire ? lastDay(type) : lastDay(type).required(),
  ),
  vehicleId: id('Vehicle').when('type', ([type], vehicle) =>
    DOCUMENT_TYPES[type]?.forOneVehicle
      ? vehicle.required('Choose the vehicle that this document is for.')
      : vehicle,
  ),
  fleetId: rule(
    id('Fleet'),
    'Only insurance can name a fleet, and then it names no vehicle.',
    (_fleetId, { parent }) => parent.type === 'insurance' && !parent.vehicleId,
  ),
  readFromPhoto: listOf(
    'Fields read from the photo',
    line('Each field read from the photo', 20).oneOf(READABLE_FIELDS),
  ),
});

export const readingSchema = documentSchema.pick(['type']);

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
