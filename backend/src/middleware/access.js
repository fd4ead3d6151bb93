import { isActive, isAdmin, isStaff } from '#common/accounts.js';
import { UUID } from '#common/schemas/fields.js';
import { findSession } from '../services/accounts/sessions.js';
import { requireActive } from '../services/accounts/users.js';
import { hasJustTaken, hasRideInProgress, readRide } from '../services/rides/records.js';
import { withoutTransaction } from '../services/unit.js';
import { problem } from '../errors.js';

const CHECKS = {
  signedIn() {},
  active: (parts, user) => requireActive(user),
  async activeOrOnRide(parts, user) {
    if (!isActive(user) && !(await hasRideInProgress(parts, user.id))) requireActive(user);
  },
  // A reply can be lost, so whoever has just completed a ride may ask to again.
  async activeOrFinishing(parts, user, { id }) {
    if (isActive(user) || (await hasRideInProgress(parts, user.id))) return;
    const ride =
      UUID.test(id) && (await withoutTransaction(parts, user, (unit) => readRide(unit, id)));
    if (!ride || !hasJustTaken('complete', ride, user)) requireActive(user);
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
  await CHECKS[access](parts, user, req.params);
  return user;
}
