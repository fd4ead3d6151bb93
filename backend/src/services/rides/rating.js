import { isLowRating } from '#common/rating.js';
import { problem } from '../../errors.js';
import { pick, updateRow } from '../../database/rows.js';
import { changeTallies } from '../cover/trustScores.js';
import { showRide } from './history.js';
import { unmarkDriver } from './marks.js';
import { lockRide } from './records.js';

export async function rateRide(unit, { id, rating, tags = [], comment }) {
  const ride = await lockRide(unit, id);
  if (ride.passengerId !== unit.user.id) throw problem('passenger_only');
  if (ride.status !== 'completed') throw problem('ride_not_completed');
  if (ride.rating !== null) throw problem('already_rated');

  // updatedAt stays, and the ride is not sent again: the driver is not told which ride was rated.
  await updateRow(unit.db, 'rides', id, { rating, ratingTags: tags, ratingComment: comment });
  const tagTotals = { ...ride.tagTotals };
  for (const tag of tags) tagTotals[tag] = (tagTotals[tag] ?? 0) + 1;
  await changeTallies(unit, ride, {
    ratingCount: ride.ratingCount + 1,
    ratingSum: ride.ratingSum + rating,
    tagTotals,
  });
  if (isLowRating(rating)) await unmarkDriver('trusted')(unit, ride);
  unit.afterCommit(() => unit.live.tell(ride.driverId, 'score:changed', pick(ride, ['driverId'])));
  return showRide(unit, { id });
}
