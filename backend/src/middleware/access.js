import ipaddr from 'ipaddr.js';
import { isActive, isAdmin, isStaff } from '#common/accounts.js';
import { findCaller, readToken } from '../services/work/sessions.js';
import { requireActive } from '../services/work/users.js';
import { hasRideInProgress } from '../services/rides/liveRides.js';
import { problem } from '../errors.js';

const CHECKS = {
  signedIn() {},
  checkedInQuery() {},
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

/** One home has at least a /64 of IPv6 addresses, so the first `bits` of one name a network. */
export function networkOf({ ip = '' }, bits = 64) {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const parsed = ipaddr.process(ip);
  return parsed.kind() === 'ipv6' ? parsed.parts.slice(0, bits / 16).join(':') : parsed.toString();
}

export function claimsOf(req, parts) {
  const token = /^bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
  const claims = readToken(parts, token);
  if (!claims) throw problem('signed_out');
  return claims;
}

/** The caller, read afresh so that a suspension or role change holds from the next request. */
export async function admit(parts, claims, access) {
  const { userId, sessionId } = claims;
  if (access === 'checkedInQuery' && userId) return { id: userId, sessionId, isUnchecked: true };
  const user = await findCaller(parts, claims);
  if (!user) throw problem('signed_out');
  await CHECKS[access](parts, user);
  return user;
}
