import { DAY_MS, HOUR_MS, MINUTE_MS } from '@ride/common/limits.js';
import { DateTime } from 'luxon';

const onThisDevice = (instant) => DateTime.fromJSDate(new Date(instant), { locale: 'en-GB' });

/** "14:05" */
export const formatClock = (instant) => onThisDevice(instant).toFormat('HH:mm');

/** "26 Jun 2027". For an instant; a calendar date takes `spellDate`, which ignores the zone. */
export const formatDay = (instant) => onThisDevice(instant).toFormat('d MMM yyyy');

/** "26 Jun 2027, 14:05" */
export const formatMoment = (instant) => `${formatDay(instant)}, ${formatClock(instant)}`;

/** "Just now", "5 min ago", "3 h ago", then the day. */
export function formatAge(instant, now) {
  const age = now - new Date(instant);
  if (age < MINUTE_MS) return 'Just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  return age < DAY_MS ? `${Math.floor(age / HOUR_MS)} h ago` : formatDay(instant);
}
