import { sql } from 'kysely';
import { notFound } from '../../errors.js';
import { driverColumns } from './records.js';

/** Drivers whom the caller may see, with their history together. A block stays listed until it is lifted. */
export const visibleDrivers = ({ db, user, now }) =>
  db
    .selectFrom('users as driver')
    .innerJoin('trustScores', 'trustScores.driverId', 'driver.id')
    .leftJoin('rideOffers', 'rideOffers.driverId', 'driver.id')
    .leftJoin('standings', 'standings.driverId', 'driver.id')
    .leftJoin('driverMarks', (join) =>
      join
        .onRef('driverMarks.driverId', '=', 'driver.id')
        .on('driverMarks.passengerId', '=', user.id),
    )
    .select([...driverColumns(now), 'driver.id as driverId', 'driver.verificationStatus', 'mark'])
    .select(
      sql`(select count(*) from rides
        where passenger_id = ${user.id} and driver_id = driver.id and completed_at is not null)`.as(
        'ridesTogether',
      ),
    )
    .where((eb) => eb.or({ 'driver.verificationStatus': 'approved', mark: 'blocked' }))
    .where('driver.status', '!=', 'deletion_requested');

export async function getVisibleDriver(unit, id) {
  const driver = await visibleDrivers(unit)
    .select(['rideOffers.vehicleId', 'driver.createdAt'])
    .where('driver.id', '=', id)
    .executeTakeFirst();
  if (driver?.verificationStatus !== 'approved') throw notFound('driver');
  return driver;
}
