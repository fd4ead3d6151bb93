import { DateTime, IANAZone } from 'luxon';
import { DAY_MS } from './limits.js';

const localTime = (instant, zone) => DateTime.fromJSDate(instant, { zone });
const utcDay = (date) => DateTime.fromISO(date, { zone: 'utc' });

export const isTimeZone = (name) => IANAZone.isValidZone(name);

export const isCalendarDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && utcDay(text).isValid;

export const dateIn = (instant, zone) => localTime(instant, zone).toISODate();

export const hourIn = (instant, zone) => localTime(instant, zone).hour;

export const shiftDate = (date, duration) => utcDay(date).plus(duration).toISODate();

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const startOfDate = (date, zone) => DateTime.fromISO(date, { zone }).toJSDate();

export const endOfDate = (date, zone) => startOfDate(shiftDate(date, { days: 1 }), zone);

/** `period` is 'day' or 'week'; weeks start on Monday. */
export const startOfPeriod = (instant, zone, period) =>
  localTime(instant, zone).startOf(period).toJSDate();

export const later = (instant, ms) => new Date(instant.getTime() + ms);

/** "26 June 2027" on every device, whatever its zone. */
export const spellDate = (date) => utcDay(date).setLocale('en-GB').toFormat('d MMMM yyyy');
