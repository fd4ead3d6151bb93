import { REMINDER_THRESHOLDS } from './limits.js';

/**
 * The thresholds that are due and not yet recorded. One that had already passed when the
 * document was added is never due.
 */
export const dueThresholds = ({ daysLeft, daysLeftWhenAdded, sent }) =>
  REMINDER_THRESHOLDS.filter(
    (threshold) =>
      daysLeft >= 0 &&
      daysLeft <= threshold &&
      threshold <= daysLeftWhenAdded &&
      !sent.includes(threshold),
  );

export const expiryPhrase = (daysLeft) =>
  `expires ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;
