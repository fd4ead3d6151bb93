import { sql } from 'kysely';
import { RIDE_COLUMNS } from '../../presenters/rideFields.js';
import { notFound, notYours } from '../../errors.js';
import { prepared } from '../../database/prepared.js';
import { preparedWithCaller } from '../work/sessions.js';
import { ACCEPTED_PAPERS, coverColumns } from '../cover/storedCover.js';
import { readClockAgain } from '../work/unit.js';
import { LIVE } from './liveRides.js';
import { TRUST_COLUMNS } from '../cover/trustScores.js';

export const isRideOf = (userId) => (eb) =>
  eb.or({ 'rides.passengerId': userId, 'rides.driverId': userId });

export const ridesBetween = ({ db }, { passengerId, driverId }) =>
  db.selectFrom('rides').where((eb) => eb.and({ passengerId, driverId }));

/** What presentDriver needs, from `driver`, `trustScores` and `standings`. */
export const driverColumns = (now) => [
  'driver.publicName',
  'score',
  'ratingSum',
  'ratingCount',
  'ridesCompleted',
  sql`driver.verification_status = 'approved' and driver.status = 'active'`.as('verified'),
  ...coverColumns(now),
];

const EVENTS = sql`(
  select json_agg(json_build_object(
    'step', step, 'status', status, 'actor', actor, 'reason', reason, 'createdAt', created_at) order by seq)
  from ride_events where ride_id = rides.id)`;

const MARK = sql`(
  select mark from driver_marks where passenger_id = rides.passenger_id and driver_id = rides.driver_id)`;

const PASSENGER_BLOCKED = sql`coalesce((
  select true from passenger_blocks
  where passenger_id = rides.passenger_id and driver_id = rides.driver_id), false)`;

const LOST_ITEMS = sql`(
  select json_agg(json_build_object('reporterId', reporter_id, 'createdAt', created_at) order by seq)
  from ride_reports where ride_id = rides.id and kind = 'lost_item')`;

const columnOf = (name) =>
  name === 'fareEstimate' ? sql`fare_estimate::text`.as(name) : `rides.${name}`;

/** Rides with everything that presentRide needs. */
export const rideDetails = ({ db, now }) =>
  db
    .selectFrom('rides')
    .innerJoin('users as passenger', 'passenger.id', 'rides.passengerId')
    .innerJoin('users as driver', 'driver.id', 'rides.driverId')
    .innerJoin('trustScores', 'trustScores.driverId', 'rides.driverId')
    .innerJoin('vehicles', 'vehicles.id', 'rides.vehicleId')
    .leftJoin('rideOffers', 'rideOffers.driverId', 'rides.driverId')
    .leftJoin('standings', 'standings.driverId', 'rides.driverId')
    .select(RIDE_COLUMNS.map(columnOf))
    .select(['passenger.displayName as passengerName', 'passenger.status as passengerStatus'])
    .select([...driverColumns(now), 'driver.status as driverStatus'])
    .select(['driver.verificationStatus', 'driver.showsPortrait'])
    .select(['make', 'model', 'colour', 'seats', 'plate', 'lat', 'lng', 'positionAt'])
    .select([EVENTS.as('events'), LOST_ITEMS.as('lostItems')])
    .select([MARK.as('mark'), PASSENGER_BLOCKED.as('passengerBlocked')]);

const selectRide = preparedWithCaller((db, { id, now }) =>
  rideDetails({ db, now }).where('rides.id', '=', id),
);

export const readRide = async (unit, id) => (await selectRide(unit, { id, now: unit.now }))[0];

export const hasAboard = (ride, user) => [ride.passengerId, ride.driverId].includes(user.id);

export function requireParticipant(ride, user) {
  if (!ride) throw notFound('ride');
  if (!hasAboard(ride, user)) throw notYours('ride');
  return ride;
}

// The same lock as lockUsers, in the same order. A stranger's request locks nobody.
const lockParticipants = prepared(
  (db, { id, userId }) => sql`
    select from users
    where id = any((
      select array[passenger_id, driver_id] from rides
      where id = ${id} and coalesce(${userId}, driver_id) in (passenger_id, driver_id))::uuid[])
    order by id for no key update`,
);

const HAS_RIVALS = sql`rides.status = 'requested' and exists (
  select from rides rival
  where rival.driver_id = rides.driver_id and rival.status in ${LIVE} and rival.id <> rides.id)`;

const selectForStep = preparedWithCaller((db, { id, now }) =>
  rideDetails({ db, now })
    .select(TRUST_COLUMNS)
    .select(['online as driverOnline', HAS_RIVALS.as('hasRivals'), ACCEPTED_PAPERS])
    .where('rides.id', '=', id),
);

/** The details, and all else that a step depends on, so that it needs no further reads. */
export const readForStep = async (unit, id) =>
  (await selectForStep(unit, { id, now: unit.now }))[0];

/**
 * Locks both participants, then reads the ride as it stands once nobody else can change it.
 * The caller must be one of them, or the server.
 */
export async function lockRide(unit, id) {
  await lockParticipants(unit, { id, userId: unit.user?.id ?? null });
  readClockAgain(unit);
  const ride = await readForStep(unit, id);
  return unit.user ? requireParticipant(ride, unit.user) : ride;
}
