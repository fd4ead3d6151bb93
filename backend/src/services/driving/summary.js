import { startOfPeriod } from '#common/calendar.js';
import { averageRating } from '#common/trustScore.js';
import { countRows, pick } from '../../database/rows.js';
import { readTrustRecord } from '../cover/trustScores.js';

async function totalsFor({ db, user, now }, period) {
  const byCurrency = await db
    .selectFrom('rides')
    .select((eb) => [
      'currency',
      eb.fn.countAll().as('rides'),
      eb.fn.sum('fareEstimate').as('amount'),
    ])
    .where('driverId', '=', user.id)
    .where('completedAt', '>=', startOfPeriod(now, user.timeZone, period))
    .groupBy('currency')
    .orderBy('currency')
    .execute();
  return {
    rides: byCurrency.reduce((sum, { rides }) => sum + rides, 0),
    earnings: byCurrency.map((total) => pick(total, ['currency', 'amount'])),
  };
}

export async function showDriverSummary(unit) {
  const { db, user } = unit;
  const record = await readTrustRecord(unit, user.id);
  return {
    today: await totalsFor(unit, 'day'),
    week: await totalsFor(unit, 'week'),
    ...pick(record, ['ridesCompleted', 'ratingCount', 'tagTotals']),
    ratingAverage: averageRating(record),
    trustScore: record.score,
    // A count that fell with a block would tell the driver of it.
    trustedByCount: await countRows(
      db
        .selectFrom('driverMarks')
        .where('driverId', '=', user.id)
        .where((eb) => eb.or({ mark: 'trusted', wasTrusted: true })),
    ),
  };
}
