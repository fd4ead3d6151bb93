import { later } from '#common/calendar.js';
import { MINUTE_MS, OFFLINE_SILENCE_MS } from '#common/limits.js';
import { lockUser } from '../accounts/users.js';
import { notify } from '../notifications.js';
import { liveRides, liveRidesOf } from '../rides/records.js';
import { cancelUnstarted, declineWaiting } from '../rides/transitions.js';
import { transactEach } from '../unit.js';
import { forgetIdlePosition } from '../offers/position.js';

const OFFLINE_NOTICES = {
  cover_lapsed: 'Your licence or insurance is no longer current.',
  vehicle_unavailable: 'You can no longer use that fleet vehicle.',
  silent: `Your phone sent no position for ${OFFLINE_SILENCE_MS / MINUTE_MS} minutes.`,
};

/** Takes a locked driver offline, and tells them why if they did not choose it. */
export async function setOffline(unit, driverId, cause) {
  const wasOnline = await unit.db
    .updateTable('rideOffers')
    .set({ online: false, updatedAt: unit.now })
    .where('driverId', '=', driverId)
    .where('online', '=', true)
    .returning('id')
    .executeTakeFirst();
  if (!wasOnline) return;
  await declineWaiting(unit, driverId, 'driver_offline');
  await forgetIdlePosition(unit, driverId);
  const body = OFFLINE_NOTICES[cause];
  if (body) notify(unit, driverId, { kind: 'offer', title: 'You are offline', body });
}

/** Offline, and rides not yet started are cancelled at nobody's cost. One in progress finishes. */
export async function stopDriving(unit, driverId, reason) {
  await cancelUnstarted(unit, liveRidesOf(unit, 'driverId', driverId), reason);
  await setOffline(unit, driverId, reason);
}

/** For a locked account that is suspended or closing: the same, in both roles. */
export async function withdrawFromRides(unit, userId) {
  await stopDriving(unit, userId, 'account_unavailable');
  await cancelUnstarted(unit, liveRidesOf(unit, 'passengerId', userId), 'account_unavailable');
}

/** Ends a locked driver's use of a fleet's vehicles. Their own vehicle is left alone. */
export async function takeBackFleetVehicles(unit, driverId, fleetId) {
  const vehicles = unit.db
    .selectFrom('vehicles')
    .select('id')
    .where('fleetId', '=', fleetId)
    .where('ownerId', '!=', driverId);
  const usesOne = (eb) => eb.and([eb('driverId', '=', driverId), eb('vehicleId', 'in', vehicles)]);
  await cancelUnstarted(unit, liveRides(unit).where(usesOne), 'vehicle_unavailable');
  const offer = await unit.db
    .updateTable('rideOffers')
    .set({ vehicleId: null })
    .where(usesOne)
    .returning('id')
    .executeTakeFirst();
  if (offer) await setOffline(unit, driverId, 'vehicle_unavailable');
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
