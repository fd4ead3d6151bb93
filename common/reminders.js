import { spellDate } from './calendar.js';
import { daysLeft, nameOf, stateAt } from './documents.js';
import { REMINDER_THRESHOLDS } from './limits.js';
import { findVehicle, outlookOf } from './wallet.js';

/** The thresholds that have been reached, but for any that had passed when the document was added. */
export const dueThresholds = ({ daysLeft, daysLeftWhenAdded }) =>
  REMINDER_THRESHOLDS.filter(
    (threshold) => daysLeft <= threshold && threshold <= daysLeftWhenAdded,
  );

/** Infinity when no threshold is left. */
export const daysToNextThreshold = (daysLeft) =>
  daysLeft - Math.max(...REMINDER_THRESHOLDS.filter((threshold) => threshold < daysLeft));

export const expiryPhrase = (daysLeft) =>
  `expires ${['today', 'tomorrow'][daysLeft] ?? `in ${daysLeft} days`}`;

const PLATES_NAMED = 3;

function listPlates(vehicles) {
  const named = vehicles
    .slice(0, PLATES_NAMED)
    .map(({ plate }) => plate)
    .join(', ');
  return vehicles.length > PLATES_NAMED
    ? `${named} and ${vehicles.length - PLATES_NAMED} more`
    : named;
}

const RENEWAL_ADVICE = {
  pending: 'Its renewal is still waiting for review.',
  needs_photos: 'Its renewal needs photos before it can be reviewed.',
};

/** What became of a document's renewal, or `otherwise` if there is none. */
export function renewalAdvice(wallet, document, otherwise) {
  const { renewal, gap } = outlookOf(wallet, document);
  if (!renewal) return otherwise;
  const start =
    gap && `There is a gap until the renewal starts on ${spellDate(renewal.issueDate)}.`;
  return (
    [RENEWAL_ADVICE[stateAt(renewal, wallet.now)], start].filter(Boolean).join(' ') || otherwise
  );
}

/** The title and body of a reminder about one of a wallet's ending documents. */
export function reminderText(wallet, document) {
  const { now, zone } = wallet;
  const { losing } = outlookOf(wallet, document);
  const name = nameOf(document, findVehicle(wallet, document.vehicleId));
  const sentences = [
    `It is valid until the end of ${spellDate(document.expiryDate)}.`,
    !document.vehicleId && losing.length > 0 && `${listPlates(losing)} will then be without it.`,
    renewalAdvice(wallet, document, 'Add the renewal in time for review.'),
  ];
  return {
    title: `${name} ${expiryPhrase(daysLeft(document, now, zone))}`,
    body: sentences.filter(Boolean).join(' '),
  };
}
