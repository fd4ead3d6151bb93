import { isDeepStrictEqual } from 'node:util';
import { presentUser } from '../../presenters/users.js';
import { findRow } from '../../database/rows.js';
import { moveDocumentsToZone } from '../documents/expiry.js';
import { auditUser, lockActiveCaller, updateUser } from '../accounts/users.js';

export const showMe = async ({ db, user }) => presentUser(await findRow(db, 'users', user.id));

/** Applies whichever of `wanted` differ from the locked user, with an audit entry. */
export async function applyProfileChanges(unit, user, wanted) {
  const changes = Object.entries(wanted).filter(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, user[name]),
  );
  if (!changes.length) return user;

  const changed = await updateUser(unit, user, Object.fromEntries(changes));
  await auditUser(unit, user, {
    action: 'profile_change',
    after: { changed: changes.map(([name]) => name) },
  });
  if (changed.timeZone !== user.timeZone) await moveDocumentsToZone(unit, changed);
  return changed;
}

export const changeProfile = async (unit, wanted) =>
  presentUser(await applyProfileChanges(unit, await lockActiveCaller(unit), wanted));

export const enableMode = (unit, user, mode) =>
  applyProfileChanges(unit, user, { modes: [...new Set([...user.modes, mode])] });

export const addMode = async (unit, { mode }) =>
  presentUser(await enableMode(unit, await lockActiveCaller(unit), mode));
