// A passenger's link, which lets anyone who holds it follow one ride.
import { randomBytes } from 'node:crypto';
import { FOLLOW_LINK_AFTER_END_MS } from '#common/limits.js';
import { isLive, isMatched } from '#common/rideSteps.js';
import { presentFollowedRide } from '../../presenters/rides.js';
import { notFound, problem } from '../../errors.js';
import { prepared } from '../../database/prepared.js';
import { updateRow } from '../../database/rows.js';
import { sendRide } from './notices.js';
import { lockRide, rideDetails } from './records.js';

const TOKEN = /^[\w-]{32}$/;
const newToken = () => randomBytes(24).toString('base64url');

async function lockOwnRide(unit, id) {
  const ride = await lockRide(unit, id);
  if (ride.passengerId !== unit.user.id) throw problem('passenger_only');
  return ride;
}

// The driver must not learn of the link, so `updatedAt` stays and they are sent nothing.
async function setToken(unit, ride, followToken) {
  await updateRow(unit.db, 'rides', ride.id, { followToken });
  sendRide(unit, { ...ride, followToken }, [ride.passengerId]);
  return followToken;
}

const linkOf = ({ settings }, token) => ({ token, publicUrl: settings.publicUrl });

export async function makeFollowLink(unit, { id }) {
  const ride = await lockOwnRide(unit, id);
  if (!isMatched(ride)) throw problem('cannot_follow');
  return linkOf(unit, ride.followToken ?? (await setToken(unit, ride, newToken())));
}

export const showFollowLink = async (unit, { id }) =>
  linkOf(unit, (await lockOwnRide(unit, id)).followToken);

export async function withdrawFollowLink(unit, { id }) {
  await setToken(unit, await lockOwnRide(unit, id), null);
}

const selectFollowed = prepared((db, { token, now }) =>
  rideDetails({ db, now }).where('followToken', '=', token),
);

export async function showFollowedRide(unit, { token }) {
  const { now } = unit;
  const [ride] = TOKEN.test(token) ? await selectFollowed(unit, { token, now }) : [];
  const isShown = ride && (isLive(ride) || now - ride.updatedAt <= FOLLOW_LINK_AFTER_END_MS);
  if (!isShown) throw notFound('link');
  return presentFollowedRide(ride);
}
