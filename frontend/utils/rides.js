import { firstNameOf } from '@ride/common/accounts.js';
import { formatMoney } from '@ride/common/fare.js';
import { spellDistance } from '@ride/common/geo.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { REASON_LABELS } from '@ride/common/rideSteps.js';
import { RIDES_BEFORE_CREDIT } from '@ride/common/trustScore.js';
import { formatClock, formatMoment } from './dates';

export const STATUS_CHIPS = {
  requested: { label: 'Requested', icon: 'timer-sand', tone: 'waiting' },
  accepted: { label: 'Accepted', icon: 'car-arrow-right', tone: 'good' },
  arrived: { label: 'At the pickup', icon: 'map-marker-check', tone: 'good' },
  in_progress: { label: 'Under way', icon: 'car', tone: 'warning' },
  completed: { label: 'Completed', icon: 'flag-checkered', tone: 'done' },
  cancelled: { label: 'Cancelled', icon: 'close-circle', tone: 'bad' },
  declined: { label: 'Declined', icon: 'account-cancel', tone: 'ended' },
};

// After this, a ride that ended is history rather than something to act on.
const JUST_ENDED_MS = 30 * MINUTE_MS;

export const lastEventOf = (ride) => ride.events.at(-1);

export const otherPartyOf = (ride) => (ride.role === 'passenger' ? ride.driver : ride.passenger);

export const endedJustNow = (ride, now) => now - new Date(ride.updatedAt) < JUST_ENDED_MS;

/** The passenger still wants to travel: someone else stopped the ride before it started. */
export const wasLetDown = (ride) =>
  ride.role === 'passenger' &&
  ['declined', 'cancelled'].includes(ride.status) &&
  lastEventOf(ride).actor !== 'passenger';

export function statusChipOf(ride) {
  if (ride.status === 'arrived' && ride.arrivalDoubted) return STATUS_CHIPS.accepted;
  const chip = STATUS_CHIPS[ride.status];
  const byOther = ride.status === 'cancelled' && lastEventOf(ride).actor !== ride.role;
  return byOther ? { ...chip, tone: 'ended' } : chip;
}

export function describeRideEvent(ride, { step, status, actor, reason, createdAt }) {
  const who = actor === ride.role ? 'You' : ride[actor]?.displayName;
  const byServer = {
    decline: 'Request closed',
    cancel: 'Cancelled automatically',
    complete: 'Ride closed',
  };
  const byPerson = {
    request: `${who} requested the ride`,
    accept: `${who} accepted`,
    decline: `${who} declined`,
    arrive: `${who} ${reason ? 'reported arriving' : 'arrived'} at the pickup`,
    start: 'The ride started',
    complete: `${who} ended the ride`,
    cancel: `${who} cancelled`,
  };
  const ownWords = step === 'cancel' && ride.endNote;
  const detail = [reason !== 'other' && REASON_LABELS[reason], ownWords].filter(Boolean).join(': ');
  const { icon, tone } = STATUS_CHIPS[status];
  return {
    title: (actor === 'server' ? byServer : byPerson)[step],
    detail,
    time: formatClock(createdAt),
    icon,
    tone,
  };
}

export const fareOf = ({ fareEstimate, currency }) => formatMoney(fareEstimate, currency);

export const awaitsRating = (ride) =>
  ride.role === 'passenger' && ride.status === 'completed' && !ride.rating;

/** "Pay £8.33 to Alan". No money moves through the app, so nothing says that it has been paid. */
export function spellPaymentDue(ride) {
  if (ride.role === 'driver') return `Collect ${fareOf(ride)}`;
  return `Pay ${fareOf(ride)} to ${ride.driver.gone ? 'your driver' : firstNameOf(ride.driver)}`;
}

/** A driver who has changed country can have earned in two currencies. */
export const spellEarnings = ({ earnings }, currency) =>
  earnings.map((total) => formatMoney(total.amount, total.currency)).join(' + ') ||
  formatMoney(0, currency);

export const describeCar = ({ colour, make, model }) => `${colour} ${make} ${model}`;

export const spellMinutes = (minutes) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

/** "4:05" */
export function spellTimer(ms) {
  const seconds = Math.max(0, Math.floor(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const spellUnrated = ({ ridesCompleted }) =>
  ridesCompleted < RIDES_BEFORE_CREDIT ? 'New driver' : 'No ratings yet';

export const spellRating = (driver) =>
  driver.ratingCount
    ? `${driver.ratingAverage.toFixed(1)} (${driver.ratingCount})`
    : spellUnrated(driver);

/** A completed ride in plain words, for an expense claim or a driver's books. */
export const summariseTrip = (ride, units) =>
  [
    `Ride on ${formatMoment(ride.createdAt)}`,
    `From: ${ride.pickup.addressText}`,
    `To: ${ride.dropoff.addressText}`,
    `Distance: ${spellDistance(ride.distanceKm, units)} in a straight line`,
    `Fare: ${fareOf(ride)}, payable directly to the driver`,
    `Driver: ${ride.driver.displayName}`,
    `Car: ${[describeCar(ride.vehicle), ride.vehicle.plate].filter(Boolean).join(', ')}`,
  ].join('\n');
