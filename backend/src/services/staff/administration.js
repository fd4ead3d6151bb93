import { isActive } from '#common/accounts.js';
import { presentUser } from '../../presenters/users.js';
import { problem } from '../../errors.js';
import { getRow, pick } from '../../database/rows.js';
import { withdrawFromRides } from '../driving/goingOffline.js';
import { refreshStanding } from '../driving/coverChanges.js';
import { tellMembersOfStatus } from '../fleets/operators.js';
import { notify } from '../notices/notifications.js';
import { auditUser, lockAdmins, lockUser, refuseIfLastAdmin, updateUser } from '../work/users.js';

const ROLE_NOTICES = {
  none: 'You no longer have a staff role',
  reviewer: 'You are now a reviewer',
  admin: 'You are now an admin',
};

export const showAccount = async ({ db }, { id }) =>
  presentUser(await getRow(db, 'users', id, 'user'));

async function followStatus(unit, user) {
  if (!isActive(user)) await withdrawFromRides(unit, user.id);
  await refreshStanding(unit, user);
  await tellMembersOfStatus(unit, user);
}

/** Moves one `field` of an account to a new value, with its audit entry and its notice. */
async function changeAccount(unit, id, { action, field, changes, reason, unchanged, title }) {
  await lockAdmins(unit);
  const user = await lockUser(unit, id);
  if (user.status === 'deletion_requested') throw problem('account_closing');
  if (user[field] === changes[field]) {
    if (action === 'suspend' && user.suspensionReason === reason) return presentUser(user);
    throw problem('no_change', { message: unchanged });
  }
  await refuseIfLastAdmin(unit, user);

  const changed = await updateUser(unit, user, changes);
  await auditUser(unit, user, {
    action,
    reason,
    before: pick(user, [field]),
    after: pick(changed, [field]),
  });
  await notify(unit, id, {
    kind: 'account',
    title,
    body: reason,
    subject: field === 'status' && title,
  });
  if (field === 'status') await followStatus(unit, changed);
  return presentUser(changed);
}

export const changeRole = (unit, { id, staffRole, reason }) =>
  changeAccount(unit, id, {
    action: 'role_change',
    field: 'staffRole',
    changes: { staffRole },
    reason,
    unchanged: 'This person already has that role.',
    title: ROLE_NOTICES[staffRole],
  });

export const suspendUser = (unit, { id, reason }) =>
  changeAccount(unit, id, {
    action: 'suspend',
    field: 'status',
    changes: { status: 'suspended', suspensionReason: reason },
    reason,
    unchanged: 'This account is already suspended.',
    title: 'Your account is suspended',
  });

export const reinstateUser = (unit, { id, reason }) =>
  changeAccount(unit, id, {
    action: 'reinstate',
    field: 'status',
    changes: { status: 'active', suspensionReason: null },
    reason,
    unchanged: 'This account is not suspended.',
    title: 'Your account is active again',
  });
