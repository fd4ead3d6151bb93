import { notYours } from '../../errors.js';
import { getRow } from '../../database/rows.js';
import { writeAudit } from '../audit.js';

export const isMember = (eb) => eb('fleetMembers.status', 'in', ['active', 'suspended']);

export const findMembership = ({ db }, fleetId, driverId) =>
  db
    .selectFrom('fleetMembers')
    .selectAll()
    .where((eb) => eb.and({ fleetId, driverId }))
    .where(isMember)
    .executeTakeFirst();

export async function getOwnFleet({ db, user }, id) {
  const fleet = await getRow(db, 'fleets', id, 'fleet');
  if (fleet.operatorId !== user.id) throw notYours('fleet');
  return fleet;
}

/** Records a roster row's move from one status to another. */
export const auditMember = (unit, { action, reason, from }, { id, fleetId, driverId, status }) =>
  writeAudit(unit, {
    action,
    reason,
    targetType: driverId ? 'fleet_member' : 'fleet_invite',
    targetId: driverId ?? id,
    subjectId: driverId,
    before: from && { status: from, fleetId },
    after: { status, fleetId },
  });
