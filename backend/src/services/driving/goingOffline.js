import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { MINUTE_MS, OFFLINE_SILENCE_MS } from '#common/limits.js';
import { isAnyOf } from '../../database/rows.js';
import { lockUser } from '../work/users.js';
import { liveRidesOf } from '../rides/liveRides.js';
import { notify, notifyAll } from '../notices/notifications.js';
import { forgetIdlePosition } from '../rides/positions.js';
import { cancelUnstarted, declineWaiting } from '../rides/transitions.js';
import { transactEach } from '../work/unit.js';

const OFFLINE_NOTICES = {
  cover_lapsed: 'You are no longer covered in this vehicle.',
  identity_revoked: 'The approval of your identity was revoked.',
  vehicle_unavailable: 'You can no longer use that fleet vehicle.',
  plate_taken: 'Another driver has gone online in a vehicle with your plate.',
  silent: `Your phone sent no position for ${OFFLINE_SILENCE_MS / MINUTE_MS} minutes.`,
};

const OFFLINE = { kind: 'offer', title: 'You are offline' };

export const tellOffline = (unit, driverId, notice) =>
  notify(unit, driverId, { ...OFFLINE, ...notice });

/** A driver can be signed in on more phones than the one on which they flipped the switch. */
export const tellOwnPhones = (unit, driverId, change) =>
  unit.afterCommit(() => unit.live.tell(driverId, 'offer:changed', change));

/**
 * `setOffline` in one statement, for those of many locked drivers who have no ride or request to
 * end. Gives their ids.
 */
export async function setIdleOffline(unit, driverIds, cause) {
  if (!driverIds.length) return [];
  const ownRides = liveRidesOf(unit, 'rides.driverId', sql.ref('rideOffers.driverId'));
  const offers = await unit.db
    .updateTable('rideOffers')
    .set({ online: false, lat: null, lng: null, positionAt: null, updatedAt: unit.now })
    .where(isAnyOf('driverId', driverIds))
    .where('online', '=', true)
    .where((eb) => eb.not(eb.exists(ownRides.select('rides.id'))))
    .returning('driverId')
    .execute();
  const ids = offers.map(({ driverId }) => driverId);
  const noticeFor = (userId) => ({ ...OFFLINE, userId, body: OFFLINE_NOTICES[cause] });
  await notifyAll(unit, ids.map(noticeFor));
  return ids;
}

/**
 * Takes a locked driver offline, and tells them why if they did not choose it.
 * Gives whether they were online.
 */
export async function setOffline(unit, driverId, cause) {
  const wasOnline = await unit.db
    .updateTable('rideOffers')
    .set({ online: false, updatedAt: unit.now })
    .where('driverId', '=', driverId)
    .where('online', '=', true)
    .returning('id')
    .executeTakeFirst();
  if (!wasOnline) return false;
  tellOwnPhones(unit, driverId, { online: false });
  await declineWaiting(unit, driverId, 'driver_offline');
  await forgetIdlePosition(unit, driverId);
  if (OFFLINE_NOTICES[cause]) await tellOffline(unit, driverId, { body: OFFLINE_NOTICES[cause] });
  return true;
}

/** Offline, and rides not yet started are cancelled at nobody's cost. One in progress finishes. */
export async function stopDriving(unit, driverId, cause) {
  const toldToPassenger = cause === 'identity_revoked' ? 'account_unavailable' : cause;
  await cancelUnstarted(unit, liveRidesOf(unit, 'driverId', driverId), toldToPassenger);
  await setOffline(unit, driverId, cause);
}

/** For a locked account that is suspended or closing: the same, in both roles. */
export async function withdrawFromRides(unit, userId) {
  await stopDriving(unit, userId, 'account_unavailable');
  await cancelUnstarted(unit, liveRidesOf(unit, 'passengerId', userId), 'account_unavailable');
}

/** For a locked driver who may no longer use the vehicle on their offer. */
export async function takeBackVehicle(unit, driverId) {
  await stopDriving(unit, driverId, 'vehicle_unavailable');
  await unit.db
    .updateTable('rideOffers')
    .set({ vehicleId: null })
    .where('driverId', '=', driverId)
    .execute();
}

const silentOffers = (db, now) =>
  db
    .selectFrom('rideOffers')
    .select('driverId')
    .where('online', '=', true)
    .where('positionAt', '<=', later(now, -OFFLINE_SILENCE_MS));

export async function dropSilentDrivers(parts) {
  const silent = await silentOffers(parts.db, parts.clock.now()).execute();
  await transactEach(parts, silent, async (unit, { driverId }) => {
    await lockUser(unit, driverId);
    const stillSilent = await silentOffers(unit.db, unit.now)
      .where('driverId', '=', driverId)
      .executeTakeFirst();
    if (stillSilent) await setOffline(unit, driverId, 'silent');
  });
}
