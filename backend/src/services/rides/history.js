import { presentRide } from '../../presenters/rides.js';
import { readPage } from '../../utils/paging.js';
import { isAnyOf } from '../../utils/rows.js';
import { readRide, requireParticipant, rideDetails } from './records.js';

const STATUS_GROUPS = { completed: ['completed'], not_completed: ['cancelled', 'declined'] };

export const showRide = async (unit, { id }) =>
  presentRide(requireParticipant(await readRide(unit, id), unit.user), unit.user.id);

const matching =
  ({ live, status }) =>
  (rides) =>
    rides
      .$if(live !== undefined, (all) => all.where('deadlineAt', live ? 'is not' : 'is', null))
      .$if(Boolean(status), (all) => all.where('rides.status', 'in', STATUS_GROUPS[status]));

/** The newest rides in one role, straight from that role's index. */
const newestAs = ({ db, user }, role, { cursor, limit, ...filters }) =>
  db
    .selectFrom('rides')
    .select(['id', 'seq'])
    .where(`${role}Id`, '=', user.id)
    .$call(matching(filters))
    .$if(Boolean(cursor), (rides) => rides.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();

export async function listRides(unit, { role, ...filters }) {
  const roles = role ? [role] : ['passenger', 'driver'];
  const newest = await Promise.all(roles.map((one) => newestAs(unit, one, filters)));
  const ids = newest.flat().map(({ id }) => id);
  // Filtered again, as a ride may have ended in between.
  const query = rideDetails(unit).where(isAnyOf('rides.id', ids)).$call(matching(filters));
  const page = await readPage(query, filters, { by: 'rides.seq' });
  return page.map((ride) => presentRide(ride, unit.user.id));
}
