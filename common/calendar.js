import { DateTime, IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from './limits.js';

const localTime = (instant, zone) => DateTime.fromJSDate(instant, { zone });
const utcDay = (date) => DateTime.fromISO(date, { zone: 'utc' });

export const isTimeZone = (name) => IANAZone.isValidZone(name);

export const isCalendarDate = (text) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && utcDay(text).isValid;

const ANSWERS_KEPT = 5000;

/** Looking a zone up is slow, and the documents in a list or a job ask the same few questions. */
function remembered(work) {
  const answers = new Map();
  return (...question) => {
    const key = question.join(' ');
    if (answers.size >= ANSWERS_KEPT) answers.clear();
    if (!answers.has(key)) answers.set(key, work(...question));
    return answers.get(key);
  };
}

const dateAtMinute = remembered((minute, zone) =>
  localTime(new Date(minute * MINUTE_MS), zone).toISODate(),
);
const timeAtHour = remembered((date, hour, zone) =>
  DateTime.fromISO(date, { zone }).set({ hour }).toMillis(),
);

export const dateIn = (instant, zone) => dateAtMinute(Math.floor(instant / MINUTE_MS), zone);

export const shiftDate = (date, duration) => utcDay(date).plus(duration).toISODate();

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const atHour = (date, hour, zone) => new Date(timeAtHour(date, hour, zone));

export const startOfDate = (date, zone) => atHour(date, 0, zone);

export const endOfDate = (date, zone) => startOfDate(shiftDate(date, { days: 1 }), zone);

/** `period` is 'day' or 'week'; weeks start on Monday. */
export const startOfPeriod = (instant, zone, period) =>
  localTime(instant, zone).startOf(period).toJSDate();

export const later = (instant, ms) => new Date(instant.getTime() + ms);

/** "26 June 2027" on every device, whatever its zone. */
export const spellDate = (date) => utcDay(date).setLocale('en-GB').toFormat('d MMMM yyyy');
