import { sql } from 'kysely';
import { coverAt } from '#common/cover.js';
import { REQUIRED_TYPES } from '#common/documents.js';
import { presentDriver, presentVehicleLook } from '../../presenters/drivers.js';
import { notFound } from '../../errors.js';
import { findRow } from '../../database/rows.js';
import { documentsOf } from '../documents/records.js';
import { driverColumns } from '../rides/records.js';

/** Drivers whose profile others may see, with the caller's history with each. */
export const visibleDrivers = ({ db, user, now }) =>
  db
    .selectFrom('users as driver')
    .innerJoin('trustScores', 'trustScores.driverId', 'driver.id')
    .leftJoin('rideOffers', 'rideOffers.driverId', 'driver.id')
    .leftJoin('driverMarks', (join) =>
      join
        .onRef('driverMarks.driverId', '=', 'driver.id')
        .on('driverMarks.passengerId', '=', user.id),
    )
    .select([...driverColumns(now), 'driver.id as driverId', 'mark'])
    .select(
      sql`(select count(*) from rides
        where passenger_id = ${user.id} and driver_id = driver.id and completed_at is not null)`.as(
        'ridesTogether',
      ),
    )
    .where('driver.verificationStatus', '=', 'approved')
    .where('driver.status', '!=', 'deletion_requested');

export async function getVisibleDriver(unit, id) {
  const driver = await visibleDrivers(unit)
    .select(['ridesCompleted', 'vehicleId', 'driver.createdAt'])
    .where('driver.id', '=', id)
    .executeTakeFirst();
  if (!driver) throw notFound('driver');
  return driver;
}

/** What was checked, as yes or no: never a number, a date or an image. */
export async function showDriver(unit, { id }) {
  const driver = await getVisibleDriver(unit, id);
  const { covered, missing } = coverAt(await documentsOf(unit, id), unit.now);
  const vehicle = driver.vehicleId && (await findRow(unit.db, 'vehicles', driver.vehicleId));
  return {
    ...presentDriver({ ...driver, covered }),
    checks: {
      identity: driver.verified,
      ...Object.fromEntries(REQUIRED_TYPES.map((type) => [type, !missing.includes(type)])),
    },
    vehicle: vehicle && presentVehicleLook(vehicle),
    ridesCompleted: driver.ridesCompleted,
    ridesTogether: driver.ridesTogether,
    trusted: driver.mark === 'trusted',
    blocked: driver.mark === 'blocked',
    memberSince: driver.createdAt,
  };
}
