import { isMember } from '../cover/memberships.js';
import { notify, notifyAll } from '../notices/notifications.js';
import { releaseMember } from './members.js';

// For each status of an operator's account: what follows the fleet's name, and the body.
const NEWS = {
  suspended: [
    'is paused',
    'Its operator cannot manage it for now. You are still a member, and can use its vehicles.',
  ],
  active: ['is active again', 'Its operator can manage it again.'],
  deletion_requested: [
    'is closing',
    'Its operator is leaving. Once their account is deleted, you will not be able to use its vehicles.',
  ],
};

const membersUnder = ({ db }, operatorId) =>
  db
    .selectFrom('fleets')
    .innerJoin('fleetMembers', 'fleetId', 'fleets.id')
    .select(['fleetId', 'name', 'driverId'])
    .where('operatorId', '=', operatorId)
    .where('driverId', '!=', operatorId)
    .where(isMember)
    .orderBy('driverId')
    .execute();

/** Tells the members of this person's fleets that the account's status has changed. */
export async function tellMembersOfStatus(unit, operator) {
  const [news, body] = NEWS[operator.status];
  const members = await membersUnder(unit, operator.id);
  await notifyAll(
    unit,
    members.map(({ fleetId, name, driverId }) => ({
      userId: driverId,
      kind: 'fleet',
      title: `${name} ${news}`,
      body,
      data: { fleetId },
      aboutUserId: operator.id,
    })),
  );
}

/** For an operator who is being erased. A fleet's name goes too, as it can be their own. */
export async function closeFleetsOf(unit, operatorId) {
  const { db } = unit;
  const fleets = await db
    .updateTable('fleets')
    .set({ name: 'Closed fleet' })
    .where('operatorId', '=', operatorId)
    .returning('id')
    .execute();
  for (const member of await membersUnder(unit, operatorId)) {
    await releaseMember(unit, member, () =>
      notify(unit, member.driverId, {
        kind: 'fleet',
        title: 'A fleet that you drove for has closed',
        body: 'You can no longer use its vehicles. Your own documents and vehicles are unchanged.',
        data: { fleetId: member.fleetId },
      }),
    );
  }
  for (const { id } of fleets)
    await db.deleteFrom('fleetMembers').where('fleetId', '=', id).execute();
}
