import { sql } from 'kysely';
import { LIVE_STATUSES } from '#common/rideSteps.js';
import { presentRide } from '../../presenters/rides.js';
import { ceilingOf, pageOf } from '../../database/paging.js';
import { preparedWithCaller } from '../work/sessions.js';
import { liveRidesOf } from './liveRides.js';
import { readRide, requireParticipant, rideDetails } from './records.js';

const STATUS_GROUPS = { completed: ['completed'], not_completed: ['cancelled', 'declined'] };
const STATUSES = [...LIVE_STATUSES, ...Object.values(STATUS_GROUPS).flat()];

export const showRide = async (unit, { id }) =>
  presentRide(requireParticipant(await readRide(unit, id), unit.user), unit.user.id, unit.now);

/** The newest of `ridesOf` in each role, straight from that role's index, with their details. */
const newestOf = (ridesOf) =>
  preparedWithCaller((db, { passengerId, driverId, statuses, below, rows, now }) => {
    const newestAs = (column, id) =>
      sql`${ridesOf({ db }, column, id)
        .select('id')
        .where('status', '=', sql`any(${statuses})`)
        .where('seq', '<', below)
        .orderBy('seq', 'desc')
        .limit(rows)}`;
    const both = sql`${newestAs('passengerId', passengerId)} union all ${newestAs('driverId', driverId)}`;
    return rideDetails({ db, now })
      .where('rides.id', '=', sql`any(array(${both}))`)
      .orderBy('rides.seq', 'desc');
  });

const selectLive = newestOf(liveRidesOf);
const selectAny = newestOf(({ db }, column, id) => db.selectFrom('rides').where(column, '=', id));

export async function listRides(unit, { role, live, status, cursor, limit }) {
  const { user, now } = unit;
  const rides = await (live ? selectLive : selectAny)(unit, {
    passengerId: role === 'driver' ? null : user.id,
    driverId: role === 'passenger' ? null : user.id,
    statuses: (STATUS_GROUPS[status] ?? STATUSES).filter(
      (one) => live === undefined || live === LIVE_STATUSES.includes(one),
    ),
    below: ceilingOf(cursor),
    rows: limit + 1,
    now,
  });
  return pageOf(rides, limit).map((ride) => presentRide(ride, user.id, now));
}
