import Big from 'big.js';

export const BASELINE_SCORE = 70;
export const NEUTRAL_RATING = 4;
export const RIDES_BEFORE_CREDIT = 5;
export const MAX_RIDES_CREDIT = 15;
export const MAX_PENALTY = 30;

/** Ratings and cancellations are averaged over at least this many, so one bad day weighs little. */
export const SETTLING_COUNT = 20;

function factor(name, value, weight, points) {
  const bounded = Math.max(-MAX_PENALTY, points.round(1, Big.roundHalfUp).toNumber());
  // Adding 0 turns -0 into 0.
  return { name, value: value.round(4).toNumber(), weight, contribution: bounded + 0 };
}

function ridesFactor({ ridesCompleted }) {
  const weight = 0.15;
  const points = Big(ridesCompleted < RIDES_BEFORE_CREDIT ? 0 : ridesCompleted).times(weight);
  const capped = points.gt(MAX_RIDES_CREDIT) ? Big(MAX_RIDES_CREDIT) : points;
  return factor('rides', Big(ridesCompleted), weight, capped);
}

function ratingFactor({ ratingCount, ratingSum }) {
  const weight = 15;
  const count = Math.max(SETTLING_COUNT, ratingCount);
  const surplus = Big(ratingSum - ratingCount * NEUTRAL_RATING);
  const mean = surplus.div(count).plus(NEUTRAL_RATING);
  return factor('rating', mean, weight, surplus.times(weight).div(count));
}

function documentsFactor({ lapsedTypeCount }) {
  const weight = -15;
  return factor('documents', Big(lapsedTypeCount), weight, Big(lapsedTypeCount).times(weight));
}

function cancellationsFactor({ cancellations, ridesAccepted }) {
  const weight = -60;
  const count = Math.max(SETTLING_COUNT, ridesAccepted);
  const own = Big(cancellations);
  return factor('cancellations', own.div(count), weight, own.times(weight).div(count));
}

/** The baseline plus every contribution, before rounding and clamping. */
export const exactTotal = (factors) =>
  factors.reduce((sum, { contribution }) => sum.plus(contribution), Big(BASELINE_SCORE)).toNumber();

export function trustScoreOf(tallies) {
  const factors = [ridesFactor, ratingFactor, documentsFactor, cancellationsFactor].map((make) =>
    make(tallies),
  );
  return { score: Math.min(100, Math.max(0, Math.round(exactTotal(factors)))), factors };
}

/** The plain average that people see, or null for a driver with no ratings. */
export const averageRating = ({ ratingSum, ratingCount }) =>
  ratingCount ? Math.round((ratingSum * 100) / ratingCount) / 100 : null;
