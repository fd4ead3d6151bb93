import { presentMember, presentMembership } from '../../presenters/fleets.js';
import { notFound, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { updateRow } from '../../database/rows.js';
import { lockUser } from '../work/users.js';
import { hasDoneAlready } from '../work/audit.js';
import { STANDING_COLUMNS } from '../cover/compliance.js';
import { refreshStanding } from '../driving/coverChanges.js';
import { tellOperator } from '../cover/operatorNotices.js';
import { auditMember, getOwnFleet, isMember, MEMBER_STATUSES } from '../cover/memberships.js';
import { notify } from '../notices/notifications.js';

/** Members and invites, with all that their presenters need. */
export const rosterRows = ({ db }) =>
  db
    .selectFrom('fleetMembers')
    .selectAll('fleetMembers')
    .select(STANDING_COLUMNS)
    .select((eb) =>
      eb.selectFrom('fleets').select('name').whereRef('fleets.id', '=', 'fleetId').as('fleetName'),
    );

export const readRosterRow = (unit, id) => rosterRows(unit).where('id', '=', id).executeTakeFirst();

export const membershipsOf = (unit, driverId) =>
  rosterRows(unit).where('driverId', '=', driverId).where(isMember);

export const listMyMemberships = async (unit, page) =>
  (await readPage(membershipsOf(unit, unit.user.id), page, { order: 'asc' })).map(
    presentMembership,
  );

const latestMembership = ({ db }, { fleetId, driverId }) =>
  db
    .selectFrom('fleetMembers')
    .selectAll()
    .where((eb) => eb.and({ fleetId, driverId }))
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();

/** While a row has a reason, the driver is barred from the fleet's plates. Leaving does not lift that. */
const reasonAfter = (member, { status, reason }) =>
  ({ suspended: reason, removed: reason, left: member.suspensionReason, active: null })[status];

/** `tell({member, driver})` sends the notice. A repeat changes nothing and tells nobody. */
async function moveMember(unit, pair, move, tell) {
  const { action, status, reason } = move;
  const driver = await lockUser(unit, pair.driverId);
  const member = await latestMembership(unit, pair);
  const unchanged = member?.status === status;
  if (unchanged && (await hasDoneAlready(unit, { action, targetId: driver.id, reason })))
    return { member, driver };
  if (!MEMBER_STATUSES.includes(member?.status)) throw notFound('member of this fleet');
  if (unchanged) throw problem('no_change', { message: `This member is already ${status}.` });

  const changes = { status, suspensionReason: reasonAfter(member, move) };
  const moved = await updateRow(unit.db, 'fleetMembers', member.id, changes);
  await auditMember(unit, { action, reason, from: member.status }, moved);
  await refreshStanding(unit, driver);
  await tell({ member, driver });
  return { member, driver };
}

const operatorStep =
  (action, status, verb) =>
  async (unit, { id, driverId, reason }) => {
    const fleet = await getOwnFleet(unit, id);
    const tellDriver = () =>
      notify(unit, driverId, {
        kind: 'fleet',
        title: `${fleet.name} has ${verb} you`,
        body: reason,
        data: { fleetId: id },
        aboutUserId: fleet.operatorId,
      });
    const pair = { fleetId: id, driverId };
    const { member, driver } = await moveMember(unit, pair, { action, status, reason }, tellDriver);
    return presentMember({
      ...(await readRosterRow(unit, member.id)),
      displayName: driver.status === 'deletion_requested' ? null : driver.displayName,
    });
  };

export const suspendMember = operatorStep('suspend', 'suspended', 'suspended');
export const reinstateMember = operatorStep('reinstate', 'active', 'reinstated');
export const removeMember = operatorStep('fleet_remove', 'removed', 'removed');

export const releaseMember = (unit, pair, tell) =>
  moveMember(unit, pair, { action: 'fleet_leave', status: 'left' }, tell);

export async function leaveFleet(unit, { id }) {
  await releaseMember(unit, { fleetId: id, driverId: unit.user.id }, (leaver) =>
    tellOperator(unit, leaver, 'left your fleet', 'They are no longer on your roster.'),
  );
}

export async function leaveEveryFleet(unit) {
  for (const { fleetId } of await membershipsOf(unit, unit.user.id).execute())
    await leaveFleet(unit, { id: fleetId });
}
