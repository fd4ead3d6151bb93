import { isCalendarDate, shiftDate } from '../calendar.js';
import { MIN_AGE } from '../limits.js';
import { calendarDate, countryCode, form, line, rule } from './fields.js';

/** Validate with `context: {today}`, the date in the user's zone. */
export const identitySchema = form({
  legalName: rule(line('Legal name', 120), 'Legal name must contain letters.', (name) =>
    /\p{L}/u.test(name),
  ).required(),
  dateOfBirth: rule(
    calendarDate('Date of birth'),
    `You must be ${MIN_AGE} or over.`,
    (born, { options }) =>
      !isCalendarDate(born) || born <= shiftDate(options.context.today, { years: -MIN_AGE }),
  ).required(),
  countryCode: countryCode().required(),
});
