import { sql } from 'kysely';

// The ride that an offer's driver is driving now. A driver joins live_rides only on accepting.
const CURRENT_RIDE = `
  from live_rides l join rides r on r.id = l.ride_id
  where l.user_id = ride_offers.driver_id and r.driver_id = l.user_id`;

// One prepared statement, because every working driver sends this every few seconds.
const MOVE = `
  update ride_offers set lat = $2, lng = $3, position_at = $4
  where driver_id = $1 and (online or exists (select ${CURRENT_RIDE}))
  returning (select json_build_object('id', r.id, 'passengerId', r.passenger_id) ${CURRENT_RIDE}) as ride`;

/** Keeps only the latest position, and only while the driver is online or on a ride. */
export async function reportPosition({ pool, user, now, live }, { lat, lng }) {
  const values = [user.id, lat, lng, now.toISOString()];
  const [offer] = (await pool.query({ name: 'move-driver', text: MOVE, values })).rows;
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
    where driver_id = ${driverId} and not online and not exists (select ${sql.raw(CURRENT_RIDE)})`.execute(
    db,
  );
