import { sql } from 'kysely';
import { isMissingFix } from '#common/traffic.js';
import { preparedWithCaller } from '../work/sessions.js';
import { transact } from '../work/unit.js';
import { requireActive } from '../work/users.js';
import { MATCHED } from './liveRides.js';
import { lockRide } from './records.js';
import { actOnPosition, changesRide } from './whereabouts.js';

const CURRENT_RIDE = sql`
  from rides where rides.driver_id = ride_offers.driver_id and status in ${MATCHED}`;

const IS_TRACKED = sql`(online or exists (select ${CURRENT_RIDE}))`;

const RIDE = sql`(
  select json_build_object('id', id, 'passengerId', passenger_id, 'status', status,
    'pickup', pickup, 'dropoff', dropoff,
    'arrivalDoubted', arrival_doubted, 'safetyCheckAt', safety_check_at) ${CURRENT_RIDE})`;

// The next report replaces this one, so its commit does not wait for the disk.
const moveDriver = preparedWithCaller(
  (db, { driverId, lat, lng, now }, isSignedIn) => sql`
    update ride_offers set lat = ${lat}, lng = ${lng}, position_at = ${now}
    where driver_id = ${driverId} and ${IS_TRACKED} and ${isSignedIn}
    returning ${RIDE} as ride, set_config('synchronous_commit', 'off', true)`,
);

const leaveDriver = preparedWithCaller(
  (db, { driverId }) => sql`
    select ${RIDE} as ride from ride_offers where driver_id = ${driverId} and ${IS_TRACKED}`,
);

/** Keeps only the latest position, and only while the driver is online or on a ride. */
export async function reportPosition(unit, { lat, lng }) {
  const { user, now, live } = unit;
  const isFix = !isMissingFix({ lat, lng });
  const [offer] = await (isFix ? moveDriver : leaveDriver)(unit, {
    driverId: user.id,
    lat,
    lng,
    now,
  });
  // A suspended driver is offline, so they are tracked only while they finish a ride.
  if (!offer) requireActive(user);
  if (isFix && offer?.ride) {
    const { id: rideId, passengerId } = offer.ride;
    const position = { lat, lng, at: now };
    for (const id of [passengerId, user.id])
      live.tell(id, 'ride:position', { rideId, ...position });
    if (changesRide(offer.ride, position, now))
      await transact(unit, user, async (locked) =>
        actOnPosition(locked, await lockRide(locked, rideId)),
      );
  }
  return { tracking: Boolean(offer), onRide: Boolean(offer?.ride) };
}

export const forgetIdlePosition = ({ db }, driverId) =>
  sql`
    update ride_offers set lat = null, lng = null, position_at = null
    where driver_id = ${driverId} and not ${IS_TRACKED}`.execute(db);
