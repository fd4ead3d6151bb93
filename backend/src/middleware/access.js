import { isActive, isAdmin, isStaff } from '#common/accounts.js';
import { findSession } from '../services/accounts/sessions.js';
import { requireActive } from '../services/accounts/users.js';
import { hasRideInProgress } from '../services/rides/records.js';
import { problem } from '../utils/errors.js';

const CHECKS = {
  signedIn() {},
  active: (parts, user) => requireActive(user),
  async activeOrOnRide(parts, user) {
    if (!isActive(user) && !(await hasRideInProgress(parts, user.id))) requireActive(user);
  },
  staff(parts, user) {
    if (!isStaff(user)) throw problem('staff_only');
  },
  admin(parts, user) {
    if (!isAdmin(user)) throw problem('admin_only');
  },
};

/** The caller, read afresh so that a suspension or role change bites on the next request. */
export async function admit(parts, req, access) {
  if (access === 'public') return null;
  const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const user = await findSession(parts, token);
  if (!user) throw problem('signed_out');
  await CHECKS[access](parts, user);
  return user;
}
