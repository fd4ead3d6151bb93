import { presentMember, presentMembership } from '../../presenters/fleets.js';
import { notFound, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, updateRow } from '../../database/rows.js';
import { lockUser } from '../work/users.js';
import { refreshStanding } from '../driving/coverChanges.js';
import { tellOperator } from '../cover/operatorNotices.js';
import { auditMember, getOwnFleet, isMember, MEMBER_STATUSES } from '../cover/memberships.js';
import { notify } from '../notices/notifications.js';

/** Members and invites, with all that their presenters need. */
export const rosterRows = ({ db }) =>
  db
    .selectFrom('fleetMembers')
    .selectAll('fleetMembers')
    .select((eb) =>
      eb.selectFrom('fleets').select('name').whereRef('fleets.id', '=', 'fleetId').as('fleetName'),
    );

export const readRosterRow = (unit, id) =>
  rosterRows(unit)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member'));

export const showMembership = async (unit, { id }) =>
  presentMembership(await readRosterRow(unit, id));

export async function showMember(unit, { id }) {
  const member = await readRosterRow(unit, id);
  const { status, displayName } = await findRow(unit.db, 'users', member.driverId);
  return presentMember({
    ...member,
    displayName: status === 'deletion_requested' ? null : displayName,
  });
}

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

// Those who stay are judged again at once, and the operator needs no notice of their own step.
const UNJUDGED = { compliance: null, complianceCause: null, nextExpiry: null };

/** While a row has a reason, the driver cannot drive the fleet's cars, even after leaving. */
const reasonAfter = (member, { status, reason }) =>
  ({ suspended: reason, removed: reason, left: member.suspensionReason, active: null })[status];

/** `tell({member, driver})` sends the notice. Suspending, removing or leaving again changes nothing. */
async function moveMember(unit, pair, move, tell) {
  const { action, status, reason } = move;
  const driver = await lockUser(unit, pair.driverId);
  const member = await latestMembership(unit, pair);
  const unchanged = member?.status === status;
  if (unchanged && status !== 'active' && member.suspensionReason === reasonAfter(member, move))
    return member;
  if (!MEMBER_STATUSES.includes(member?.status)) throw notFound('member of this fleet');
  if (unchanged) throw problem('no_change', { message: `This member is already ${status}.` });

  const changes = { status, suspensionReason: reasonAfter(member, move), ...UNJUDGED };
  const moved = await updateRow(unit.db, 'fleetMembers', member.id, changes);
  await auditMember(unit, { action, reason, from: member.status }, moved);
  await refreshStanding(unit, driver);
  await tell({ member, driver });
  return member;
}

const operatorStep =
  (action, status, verb) =>
  async (unit, { id, driverId, reason }) => {
    const fleet = await getOwnFleet(unit, id);
    const tellDriver = () =>
      notify(unit, driverId, {
        kind: 'fleet',
        title: `${fleet.name} has ${verb} you`,
        subject: `A fleet has ${verb} you`,
        body: reason,
        data: { fleetId: id },
        aboutUserId: fleet.operatorId,
      });
    const pair = { fleetId: id, driverId };
    return showMember(unit, await moveMember(unit, pair, { action, status, reason }, tellDriver));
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
