import { sql } from 'kysely';
import { LIVE_STATUSES, MATCHED_STATUSES } from '#common/rideSteps.js';
import { exists } from '../../database/rows.js';

// Written into the query's text, as only then can a prepared query use a partial index.
const listOf = (statuses) => sql`(${sql.join(statuses.map(sql.lit))})`;

export const LIVE = listOf(LIVE_STATUSES);
export const MATCHED = listOf(MATCHED_STATUSES);

export const liveRides = ({ db }) => db.selectFrom('rides').where('rides.status', 'in', LIVE);

/** `column` is the person's role: passengerId or driverId. */
export const liveRidesOf = (unit, column, userId) => liveRides(unit).where(column, '=', userId);

export const hasRideInProgress = ({ db }, userId) =>
  exists(
    db
      .selectFrom('rides')
      .where((eb) => eb.or({ passengerId: userId, driverId: userId }))
      .where('status', '=', sql.lit('in_progress')),
  );
