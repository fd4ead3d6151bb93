import { countRows } from '../../database/rows.js';
import { isMember } from '../cover/memberships.js';
import { isRideOf } from '../rides/records.js';
import { notOnRideOf, openReports } from './reports.js';

/** What other people would lose if this account were erased now. */
export async function erasureEffectsOf(unit, userId) {
  const { db, user } = unit;
  const othersReports = openReports(unit)
    .where(isRideOf(userId))
    .where('reporterId', '!=', userId)
    .where(notOnRideOf(user.id));
  const ownFleets = db.selectFrom('fleets').where('operatorId', '=', userId);
  const fleets = await ownFleets.select('name').orderBy('seq').execute();
  const members = ownFleets.innerJoin('fleetMembers', 'fleetId', 'fleets.id').where(isMember);
  // A ride in a fleet's car is covered by its operator's papers.
  const inTheirCars = db
    .selectFrom('rides')
    .innerJoin('vehicles', 'vehicles.id', 'vehicleId')
    .where('ownerId', '=', userId)
    .where(notOnRideOf(userId));
  return {
    openReports: await countRows(othersReports),
    fleets: fleets.map(({ name }) => name),
    fleetMembers: await countRows(members),
    rides:
      (await countRows(db.selectFrom('rides').where(isRideOf(userId)))) +
      (await countRows(inTheirCars)),
  };
}
