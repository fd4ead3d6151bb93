import { sql } from 'kysely';
import { notFound, notYours } from '../../utils/errors.js';
import { exists, findRow } from '../../utils/rows.js';
import { lockUsers } from '../accounts/users.js';

export const isParticipant = (userId) => (eb) =>
  eb.or([eb('rides.passengerId', '=', userId), eb('rides.driverId', '=', userId)]);

/** Only live rides have a deadline, and their indexes stay small however long the history. */
export const liveRides = ({ db }) => db.selectFrom('rides').where('deadlineAt', 'is not', null);

export const hasRideInProgress = (unit, userId) =>
  exists(liveRides(unit).where(isParticipant(userId)).where('status', '=', 'in_progress'));

/** What presentDriver needs, from `driver`, `trustScores` and `rideOffers`. */
export const driverColumns = (now) => [
  'driver.publicName',
  'score',
  'ratingSum',
  'ratingCount',
  sql`driver.verification_status = 'approved' and driver.status = 'active'`.as('verified'),
  sql`coalesce(covered_until > ${now}, false)`.as('covered'),
];

const EVENTS = sql`(
  select json_agg(json_build_object(
    'step', step, 'status', status, 'actor', actor, 'reason', reason, 'createdAt', created_at) order by seq)
  from ride_events where ride_id = rides.id)`;

const MARK = sql`(
  select mark from driver_marks where passenger_id = rides.passenger_id and driver_id = rides.driver_id)`;

/** Rides with everything that presentRide needs. */
export const rideDetails = ({ db, now }) =>
  db
    .selectFrom('rides')
    .innerJoin('users as passenger', 'passenger.id', 'rides.passengerId')
    .innerJoin('users as driver', 'driver.id', 'rides.driverId')
    .innerJoin('trustScores', 'trustScores.driverId', 'rides.driverId')
    .innerJoin('vehicles', 'vehicles.id', 'rides.vehicleId')
    .leftJoin('rideOffers', 'rideOffers.driverId', 'rides.driverId')
    .selectAll('rides')
    .select(['passenger.displayName as passengerName', 'passenger.status as passengerStatus'])
    .select([...driverColumns(now), 'driver.status as driverStatus', 'coveredUntil'])
    .select(['make', 'model', 'colour', 'seats', 'plate', 'lat', 'lng', 'positionAt'])
    .select([EVENTS.as('events'), MARK.as('mark')]);

export const readRide = (unit, id) =>
  rideDetails(unit).where('rides.id', '=', id).executeTakeFirst();

export function requireParticipant(ride, user) {
  if (!ride) throw notFound('ride');
  if (![ride.passengerId, ride.driverId].includes(user.id)) throw notYours('ride');
  return ride;
}

export const getOwnRide = async ({ db, user }, id) =>
  requireParticipant(await findRow(db, 'rides', id), user);

/** Locks both participants, then reads the ride as it stands once nobody else can change it. */
export async function lockRide(unit, { id, passengerId, driverId }) {
  const [passenger, driver] = await lockUsers(unit, [passengerId, driverId]);
  return { ride: await readRide(unit, id), passenger, driver };
}
