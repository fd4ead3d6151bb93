import ipaddr from 'ipaddr.js';
import { isActive, isAdmin, isStaff } from '#common/accounts.js';
import { UUID } from '#common/schemas/fields.js';
import { findCaller, readToken } from '../services/work/sessions.js';
import { requireActive } from '../services/work/users.js';
import { hasRideInProgress } from '../services/rides/liveRides.js';
import { hasJustTaken, readRide } from '../services/rides/records.js';
import { withoutTransaction } from '../services/work/unit.js';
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

/** One home has a whole /64 of IPv6 addresses, so those count as one network. */
export function networkOf({ ip = '' }) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const parsed = ipaddr.process(ip);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, 4).join(':') : parsed.toString();
}

export function claimsOf(req, parts) {
  const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const claims = readToken(parts, token);
  if (!claims) throw problem('signed_out');
  return claims;
}

/** The caller, read afresh so that a suspension or role change holds from the next request. */
export async function admit(parts, claims, access, params) {
  const user = await findCaller(parts, claims);
  if (!user) throw problem('signed_out');
  await CHECKS[access](parts, user, params);
  return user;
}
