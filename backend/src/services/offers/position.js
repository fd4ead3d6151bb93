import { sql } from 'kysely';
import { prepared } from '../../database/prepared.js';

// The ride that an offer's driver is driving now. A driver joins live_rides only on accepting.
const CURRENT_RIDE = sql`
  from live_rides l join rides r on r.id = l.ride_id
  where l.user_id = ride_offers.driver_id and r.driver_id = l.user_id`;

// One statement, because every working driver sends this every few seconds.
const moveDriver = prepared(
  (db, { driverId, lat, lng, now }) => sql`
    update ride_offers set lat = ${lat}, lng = ${lng}, position_at = ${now}
    where driver_id = ${driverId} and (online or exists (select ${CURRENT_RIDE}))
    returning (select json_build_object('id', r.id, 'passengerId', r.passenger_id) ${CURRENT_RIDE}) as ride`,
);

/** Keeps only the latest position, and only while the driver is online or on a ride. */
export async function reportPosition(unit, { lat, lng }) {
  const { user, now, live } = unit;
  const [offer] = await moveDriver(unit, { driverId: user.id, lat, lng, now });
  if (offer?.ride) {
    for (const userId of [offer.ride.passengerId, user.id]) {
      live.tell(userId, 'ride:position', { rideId: offer.ride.id, lat, lng, at: now });
    }
  }
  return { tracking: Boolean(offer) };
}

export const forgetIdlePosition = ({ db }, driverId) =>
  sql`
    update ride_offers set lat = null, lng = null, position_at = null
    where driver_id = ${driverId} and not online and not exists (select ${CURRENT_RIDE})`.execute(
    db,
  );
