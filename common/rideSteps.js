import { greatCircleKm } from './geo.js';
import {
  ANSWER_WINDOW_MS,
  LONGEST_RIDE_MS,
  NO_SHOW_RADIUS_KM,
  NO_SHOW_WAIT_MS,
  STALLED_RIDE_MS,
} from './limits.js';
import { isRecent } from './whereabouts.js';

/** Driver and passenger are matched: they can write to each other and the car is shown. */
export const MATCHED_STATUSES = ['accepted', 'arrived', 'in_progress'];
export const LIVE_STATUSES = ['requested', ...MATCHED_STATUSES];

const AWAITING_PICKUP = ['accepted', 'arrived'];

/** For each step: where it leads, and the statuses from which each actor may take it. */
export const RIDE_STEPS = {
  accept: { to: 'accepted', from: { driver: ['requested'] } },
  decline: { to: 'declined', from: { driver: ['requested'], server: ['requested'] } },
  arrive: { to: 'arrived', from: { driver: ['accepted'] } },
  start: { to: 'in_progress', from: { driver: ['arrived'] } },
  complete: {
    to: 'completed',
    from: { driver: ['in_progress'], passenger: ['in_progress'], server: ['in_progress'] },
  },
  cancel: {
    to: 'cancelled',
    from: {
      passenger: ['requested', ...AWAITING_PICKUP],
      driver: AWAITING_PICKUP,
      server: ['requested', ...AWAITING_PICKUP],
    },
  },
};

export const canTakeStep = (step, actor, status) =>
  RIDE_STEPS[step].from[actor]?.includes(status) ?? false;

export const isLive = (ride) => LIVE_STATUSES.includes(ride.status);
export const isMatched = (ride) => MATCHED_STATUSES.includes(ride.status);

/** What the server does to a ride that stays too long in one status. */
export const DEADLINES = {
  requested: { afterMs: ANSWER_WINDOW_MS, step: 'decline', reason: 'no_answer' },
  accepted: { afterMs: STALLED_RIDE_MS, step: 'cancel', reason: 'stalled' },
  arrived: { afterMs: STALLED_RIDE_MS, step: 'cancel', reason: 'stalled' },
  in_progress: { afterMs: LONGEST_RIDE_MS, step: 'complete', reason: 'left_open' },
};

/** The reasons that each side can pick when cancelling. */
export const CANCEL_REASONS = {
  passenger: {
    plans_changed: 'Plans changed',
    wait_too_long: 'The wait is too long',
    wrong_pickup: 'Wrong pickup point',
    wrong_car: 'The driver or car did not match',
    other: 'Another reason',
  },
  driver: {
    cannot_reach: 'Cannot reach the pickup',
    vehicle_problem: 'Problem with the vehicle',
    felt_unsafe: 'Felt unsafe',
    no_show: 'The passenger did not show up',
    other: 'Another reason',
  },
};

/** Every reason code that a ride event can carry. */
export const REASON_LABELS = {
  ...CANCEL_REASONS.passenger,
  ...CANCEL_REASONS.driver,
  no_answer: 'No answer in time',
  driver_busy: 'The driver took another ride',
  driver_offline: 'The driver went offline',
  stalled: 'Nothing happened for two hours',
  car_not_seen: 'The car was not seen there at the time',
  wrong_pins: 'Too many wrong PINs',
  cover_lapsed: "The driver's documents are no longer current",
  vehicle_unavailable: 'The vehicle is no longer available',
  account_unavailable: 'One of the accounts is no longer available',
  left_open: 'Closed after twelve hours',
};

const FREE_REASONS = ['no_show', 'felt_unsafe'];

export const countsAgainstDriver = ({ step, actor, reason }) =>
  step === 'cancel' && actor === 'driver' && !FREE_REASONS.includes(reason);

/** Why a no-show cannot be claimed yet, or null when it can. */
export function noShowObstacle({ status, arrivedAt, pickup, driverPosition }, now) {
  if (status !== 'arrived' || now - new Date(arrivedAt) < NO_SHOW_WAIT_MS) {
    return 'You can report a no-show 5 minutes after arriving.';
  }
  if (!isRecent(driverPosition, now)) {
    return 'A no-show needs your position from the last 2 minutes. Check that location is on.';
  }
  if (greatCircleKm(driverPosition, pickup) > NO_SHOW_RADIUS_KM) {
    return 'You need to be within 300 m of the pickup to report a no-show.';
  }
  return null;
}
