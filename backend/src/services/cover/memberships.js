import { notYours } from '../../errors.js';
import { getRow, isAnyOf } from '../../database/rows.js';
import { writeAudit } from '../work/audit.js';

export const MEMBER_STATUSES = ['active', 'suspended'];

export const isMember = (eb) => eb('fleetMembers.status', 'in', MEMBER_STATUSES);

export const isBarred = (eb) => eb('fleetMembers.suspensionReason', 'is not', null);

/** The suspensions and removals that hold against these drivers, whether or not they have left. */
export const fleetBars = ({ db }, driverIds) =>
  db
    .selectFrom('fleetMembers')
    .innerJoin('fleets', 'fleets.id', 'fleetMembers.fleetId')
    .select(['fleetMembers.driverId', 'fleetMembers.fleetId', 'fleets.name as fleetName'])
    .select(['fleetMembers.status', 'fleetMembers.suspensionReason as reason'])
    .where(isAnyOf('fleetMembers.driverId', driverIds))
    .where(isBarred);

/** The present member who has these values, such as a `fleetId` and a `driverId` or `contact`. */
export const findMembership = ({ db }, values) =>
  db
    .selectFrom('fleetMembers')
    .selectAll()
    .where((eb) => eb.and(values))
    .where(isMember)
    .executeTakeFirst();

export async function getOwnFleet({ db, user }, id) {
  const fleet = await getRow(db, 'fleets', id, 'fleet');
  if (fleet.operatorId !== user.id) throw notYours('fleet');
  return fleet;
}

/** Records a roster row's move from one status to another. */
export const auditMember = (
  unit,
  { action, reason, from, inviteeId },
  { id, fleetId, driverId, status },
) =>
  writeAudit(unit, {
    action,
    operatorReason: reason,
    targetType: driverId ? 'fleet_member' : 'fleet_invite',
    targetId: driverId ?? id,
    subjectId: driverId ?? inviteeId,
    before: from && { status: from, fleetId },
    after: { status, fleetId, ...([status, from].includes('invited') && { inviteId: id }) },
  });
