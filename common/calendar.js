import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from './limits.js';

const localTime = (instant, zone) => DateTime.fromJSDate(instant, { zone });
const utcDay = (date) => DateTime.fromISO(date, { zone: 'utc' });

export const isTimeZone = (name) => IANAZone.isValidZone(name);

export const isCalendarDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && utcDay(text).isValid;

// Looking a zone up is slow, and every document in a list asks for the same minute.
const latestDates = new Map();

export function dateIn(instant, zone) {
  const minute = Math.floor(instant / MINUTE_MS);
  if (latestDates.get(zone)?.minute !== minute) {
    latestDates.set(zone, { minute, date: localTime(instant, zone).toISODate() });
  }
  return latestDates.get(zone).date;
}

export const shiftDate = (date, duration) => utcDay(date).plus(duration).toISODate();

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const startOfDate = (date, zone) => DateTime.fromISO(date, { zone }).toJSDate();

export const atHour = (date, hour, zone) =>
  DateTime.fromISO(date, { zone }).set({ hour }).toJSDate();

export const endOfDate = (date, zone) => startOfDate(shiftDate(date, { days: 1 }), zone);

/** `period` is 'day' or 'week'; weeks start on Monday. */
export const startOfPeriod = (instant, zone, period) =>
  localTime(instant, zone).startOf(period).toJSDate();

export const later = (instant, ms) => new Date(instant.getTime() + ms);

/** "26 June 2027" on every device, whatever its zone. */
export const spellDate = (date) => utcDay(date).setLocale('en-GB').toFormat('d MMMM yyyy');
