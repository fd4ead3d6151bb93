import { presentRide } from '../../presenters/rides.js';
import { readPage } from '../../utils/paging.js';
import { isAnyOf } from '../../utils/rows.js';
import { readRide, requireParticipant, rideDetails } from './records.js';

const STATUS_GROUPS = { completed: ['completed'], not_completed: ['cancelled', 'declined'] };

export const showRide = async (unit, { id }) =>
  presentRide(requireParticipant(await readRide(unit, id), unit.user), unit.user.id);

/** The newest rides in one role, straight from that role's index. */
const newestAs = ({ db, user }, role, { live, status, cursor, limit }) =>
  db
    .selectFrom('rides')
    .select(['id', 'seq'])
    .where(`${role}Id`, '=', user.id)
    .$if(live !== undefined, (rides) => rides.where('deadlineAt', live ? 'is not' : 'is', null))
    .$if(Boolean(status), (rides) => rides.where('status', 'in', STATUS_GROUPS[status]))
    .$if(Boolean(cursor), (rides) => rides.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();

export async function listRides(unit, { role, ...filters }) {
  const roles = role ? [role] : ['passenger', 'driver'];
  const newest = await Promise.all(roles.map((one) => newestAs(unit, one, filters)));
  const query = rideDetails(unit).where(
    isAnyOf(
      'rides.id',
      newest.flat().map(({ id }) => id),
    ),
  );
  const page = await readPage(query, filters, { by: 'rides.seq' });
  return page.map((ride) => presentRide(ride, unit.user.id));
}
