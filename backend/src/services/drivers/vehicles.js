import { presentVehicle } from '../../presenters/drivers.js';
import { notFound, notYours, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { exists, insertRow, updateRow } from '../../database/rows.js';
import { findMembership, getOwnFleet } from '../memberships/records.js';
import { liveRides } from '../rides/records.js';

/** Held until the commit, so that nobody retires a vehicle while a driver goes online in it. */
async function lockVehicle({ db }, id) {
  const vehicle = await db
    .selectFrom('vehicles')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!vehicle || vehicle.retiredAt) throw notFound('vehicle');
  return vehicle;
}

export async function getOwnVehicle(unit, id) {
  const vehicle = await lockVehicle(unit, id);
  if (vehicle.ownerId !== unit.user.id) throw notYours('vehicle');
  return vehicle;
}

export async function requireUsableVehicle(unit, id) {
  const { ownerId, fleetId } = await lockVehicle(unit, id);
  if (ownerId === unit.user.id) return;
  const membership = fleetId && (await findMembership(unit, fleetId, unit.user.id));
  if (!membership) throw notYours('vehicle');
  if (membership.status === 'suspended') throw problem('fleet_suspension');
}

/** The caller's own vehicles, and those of fleets in which they are active. */
export function usableVehicles({ db, user }) {
  const own = db.selectFrom('vehicles').select('id').where('ownerId', '=', user.id);
  const lent = db
    .selectFrom('fleetMembers')
    .innerJoin('vehicles', 'vehicles.fleetId', 'fleetMembers.fleetId')
    .select('vehicles.id')
    .where('driverId', '=', user.id)
    .where('status', '=', 'active');
  return db
    .selectFrom('vehicles')
    .where('id', 'in', own.union(lent))
    .where('retiredAt', 'is', null);
}

export async function listVehicles(unit, page) {
  const query = usableVehicles(unit)
    .selectAll()
    .select((eb) =>
      eb.selectFrom('fleets').select('name').whereRef('fleets.id', '=', 'fleetId').as('fleetName'),
    );
  return (await readPage(query, page, { order: 'asc' })).map(presentVehicle);
}

export async function addVehicle(unit, fields) {
  const fleet = fields.fleetId && (await getOwnFleet(unit, fields.fleetId));
  const vehicle = await insertRow(unit.db, 'vehicles', {
    ...fields,
    ownerId: unit.user.id,
    createdAt: unit.now,
  });
  return presentVehicle({ ...vehicle, fleetName: fleet?.name });
}

export async function retireVehicle(unit, { id }) {
  const { db, now } = unit;
  await getOwnVehicle(unit, id);
  const inUse =
    (await exists(
      db.selectFrom('rideOffers').where('vehicleId', '=', id).where('online', '=', true),
    )) || (await exists(liveRides(unit).where('vehicleId', '=', id)));
  if (inUse) throw problem('vehicle_in_use');
  await db.updateTable('rideOffers').set({ vehicleId: null }).where('vehicleId', '=', id).execute();
  await updateRow(db, 'vehicles', id, { retiredAt: now });
}
