import { presentUser } from '../../presenters/users.js';
import { Page, readPage } from '../../database/paging.js';
import { insertRow } from '../../database/rows.js';
import { withdrawFromRides } from '../driving/goingOffline.js';
import { leaveEveryFleet } from '../fleets/members.js';
import { tellMembersOfStatus } from '../fleets/operators.js';
import { removeMentionsOf } from '../notices/notifications.js';
import { presentAccounts } from '../staff/directory.js';
import { auditUser, lockAdmins, lockUser, refuseIfLastAdmin, updateUser } from '../work/users.js';

export async function requestDeletion(unit) {
  await lockAdmins(unit);
  const user = await lockUser(unit, unit.user.id);
  if (user.status === 'deletion_requested') return presentUser(user);
  await refuseIfLastAdmin(unit, user);

  const status = 'deletion_requested';
  const closing = await updateUser(unit, user, { status, deletionRequestedAt: unit.now });
  await insertRow(unit.db, 'deletionRequests', { userId: user.id });
  await auditUser(unit, user, {
    action: 'deletion_request',
    before: { status: user.status },
    after: { status },
  });
  // First, so that the notices that follow, which name nobody, can still be read.
  await removeMentionsOf(unit, user.id);
  await withdrawFromRides(unit, user.id);
  await leaveEveryFleet(unit);
  await tellMembersOfStatus(unit, closing);
  await unit.db.deleteFrom('reviewItems').where('ownerId', '=', user.id).execute();
  return presentUser(closing);
}

/** Oldest first, which is soonest due. */
export async function listDeletionRequests(unit, page) {
  const requests = unit.db
    .selectFrom('deletionRequests')
    .innerJoin('users', 'users.id', 'userId')
    .selectAll('users')
    .select('deletionRequests.seq');
  const { data, next } = await readPage(requests, page, {
    by: 'deletionRequests.seq',
    order: 'asc',
  });
  return new Page(await presentAccounts(unit, data), next);
}
