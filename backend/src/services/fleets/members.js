import { presentMember, presentMembership } from '../../presenters/fleets.js';
import { notFound, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, updateRow } from '../../database/rows.js';
import { lockUser } from '../accounts/users.js';
import { takeBackFleetVehicles } from '../drivers/availability.js';
import { refreshStanding } from '../drivers/standing.js';
import { notify } from '../notifications.js';
import { auditMember, findMembership, getOwnFleet, isMember } from '../memberships/records.js';

export const membershipsOf = ({ db }, driverId) =>
  db
    .selectFrom('fleetMembers')
    .selectAll()
    .select((eb) =>
      eb.selectFrom('fleets').select('name').whereRef('fleets.id', '=', 'fleetId').as('fleetName'),
    )
    .where('driverId', '=', driverId)
    .where(isMember);

export const listMyMemberships = async (unit, page) =>
  (await readPage(membershipsOf(unit, unit.user.id), page, { order: 'asc' })).map(
    presentMembership,
  );

async function moveMember(unit, { fleetId, driverId }, { action, status, reason }) {
  const driver = await lockUser(unit, driverId);
  const member = await findMembership(unit, fleetId, driverId);
  if (!member) throw notFound('member of this fleet');
  if (member.status === status)
    throw problem('no_change', { message: `This member is already ${status}.` });

  const moved = await updateRow(unit.db, 'fleetMembers', member.id, {
    status,
    suspensionReason: status === 'suspended' ? reason : null,
    compliance: null,
    complianceCause: null,
  });
  await auditMember(unit, { action, reason, from: member.status }, moved);
  if (status !== 'active') await takeBackFleetVehicles(unit, driverId, fleetId);
  await refreshStanding(unit, driver);
  return {
    ...(await findRow(unit.db, 'fleetMembers', member.id)),
    displayName: driver.displayName,
  };
}

const operatorStep =
  (action, status, verb) =>
  async (unit, { id, driverId, reason }) => {
    const fleet = await getOwnFleet(unit, id);
    const member = await moveMember(unit, { fleetId: id, driverId }, { action, status, reason });
    await notify(unit, driverId, {
      kind: 'fleet',
      title: `${fleet.name} has ${verb} you`,
      body: reason,
      data: { fleetId: id },
      aboutUserId: fleet.operatorId,
    });
    return presentMember(member);
  };

export const suspendMember = operatorStep('suspend', 'suspended', 'suspended');
export const reinstateMember = operatorStep('reinstate', 'active', 'reinstated');

const release = (unit, member) =>
  moveMember(unit, member, { action: 'fleet_leave', status: 'left' });

export async function leaveFleet(unit, { id }) {
  await release(unit, { fleetId: id, driverId: unit.user.id });
}

export async function leaveEveryFleet(unit, driver) {
  for (const member of await membershipsOf(unit, driver.id).execute()) await release(unit, member);
}

/** For an operator who is being erased. A fleet's name can be its operator's own. */
export async function closeFleetsOf(unit, operatorId) {
  const { db } = unit;
  const fleets = await db
    .updateTable('fleets')
    .set({ name: 'Closed fleet' })
    .where('operatorId', '=', operatorId)
    .returning('id')
    .execute();
  for (const { id } of fleets) {
    const members = await db
      .selectFrom('fleetMembers')
      .selectAll()
      .where('fleetId', '=', id)
      .where(isMember)
      .orderBy('driverId')
      .execute();
    for (const member of members) await release(unit, member);
    await db.deleteFrom('fleetMembers').where('fleetId', '=', id).execute();
    await db.deleteFrom('storedReplies').where('reply', 'like', `%${id}%`).execute();
  }
}
