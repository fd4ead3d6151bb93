import { sql } from 'kysely';
import { startOfPeriod } from '#common/calendar.js';
import { averageRating } from '#common/trustScore.js';
import { asJson, prepared } from '../../database/prepared.js';
import { pick } from '../../database/rows.js';
import { readTrustRecord } from '../cover/trustScores.js';

const totalsSince = (driverId, instant) => sql`
  select currency, count(*) as rides, sum(fare_estimate)::text as amount from rides
  where driver_id = ${driverId} and completed_at >= ${instant} group by currency order by currency`;

// A count of those who trust the driver must not fall with a block, or it would tell them of it.
const selectTotals = prepared(
  (db, { driverId, day, week }) => sql`
    select ${asJson(totalsSince(driverId, day))} as today, ${asJson(totalsSince(driverId, week))} as week,
      (select count(*) from driver_marks
        where driver_id = ${driverId} and (mark = 'trusted' or was_trusted)) as trusted_by_count`,
);

const presentTotals = (byCurrency) => ({
  rides: byCurrency.reduce((sum, { rides }) => sum + rides, 0),
  earnings: byCurrency.map((total) => pick(total, ['currency', 'amount'])),
});

export async function showDriverSummary(unit) {
  const { user, now } = unit;
  const record = await readTrustRecord(unit, user.id);
  const [{ today, week, trustedByCount }] = await selectTotals(unit, {
    driverId: user.id,
    day: startOfPeriod(now, user.timeZone, 'day'),
    week: startOfPeriod(now, user.timeZone, 'week'),
  });
  return {
    today: presentTotals(today),
    week: presentTotals(week),
    ...pick(record, ['ridesCompleted', 'ratingCount', 'tagTotals']),
    ratingAverage: averageRating(record),
    trustScore: record.score,
    trustedByCount,
  };
}
