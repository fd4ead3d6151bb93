import { sql } from 'kysely';
import { isAdmin } from '#common/accounts.js';
import { OFFER_SILENCE_MS } from '#common/limits.js';
import { notYours, problem } from '../../errors.js';
import { readPage } from '../../database/paging.js';
import { findRow, getRow, isAnyOf, pick } from '../../database/rows.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { lockUsers } from '../work/users.js';
import { writeAudit } from '../work/audit.js';
import { verifiedNamesOf } from '../cover/identities.js';
import { isVouchedFor } from '../cover/papers.js';
import { MATCHED } from '../rides/liveRides.js';
import { setOffline, tellOffline } from './goingOffline.js';

/** A condition on `vehicles`: the same letters and digits as this plate. */
export const hasPlate = (plate) => sql`plate_key = plate_key(${plate})`;

export const isSilent = ({ positionAt }, now) => now - positionAt >= OFFER_SILENCE_MS;

export const vehicleRecords = ({ db }) =>
  db
    .selectFrom('vehicles')
    .selectAll()
    .select(sql`(select name from fleets where id = fleet_id)`.as('fleetName'));

const ON_RIDE = sql`exists (
  select from rides where driver_id = hold.driver_id and status in ${MATCHED})`;

/** A row of `plate_holds` reserves a plate for the one driver who is using it. */
const holds = ({ db }) =>
  db
    .selectFrom('plateHolds as hold')
    .innerJoin('rideOffers', 'rideOffers.driverId', 'hold.driverId')
    .select(['hold.driverId', 'hold.vehicleId', 'online', 'positionAt', ON_RIDE.as('onRide')]);

const holdsOnPlate = (unit, { id, plateKey }, countryCode) =>
  holds(unit).where(
    sql`(hold.vehicle_id = ${id} or plate_key = ${plateKey} and country_code = ${countryCode})`,
  );

/** Locks the drivers whom a query finds, then runs it again, as they may have moved on meanwhile. */
async function lockHolders(unit, query) {
  const ids = (await query.execute()).map(({ driverId }) => driverId);
  if (!ids.length) return [];
  await lockUsers(unit, ids);
  return query.where(isAnyOf('hold.driverId', ids)).execute();
}

async function hasApprovedPaper({ db, now }, vehicleId) {
  const naming = db.selectFrom('documents').selectAll().where('vehicleId', '=', vehicleId);
  return isVouchedFor(vehicleId, await naming.execute(), now);
}

async function mustGiveWay(unit, holder, vehicle) {
  if (holder.onRide) return false;
  if (!holder.online || isSilent(holder, unit.now)) return true;
  return (
    (await hasApprovedPaper(unit, vehicle.id)) && !(await hasApprovedPaper(unit, holder.vehicleId))
  );
}

/** Frees a vehicle's plate for a locked driver and runs `goOnline`, unless its holder may keep it. */
export async function takePlate(unit, driver, vehicle, goOnline) {
  const rivals = holdsOnPlate(unit, vehicle, driver.countryCode).where(
    'hold.driverId',
    '!=',
    driver.id,
  );
  for (const holder of await lockHolders(unit, rivals)) {
    if (!(await mustGiveWay(unit, holder, vehicle))) throw problem('plate_in_use');
    await setOffline(unit, holder.driverId, 'plate_taken');
    await unit.db.deleteFrom('plateHolds').where('driverId', '=', holder.driverId).execute();
  }
  // Of two drivers who find the plate free at the same moment, the database refuses one.
  await goOnline().catch((error) => {
    throw error.table === 'plate_holds' ? problem('plate_in_use') : error;
  });
}

/** Gives a function from each of these vehicles to whoever is online or on a ride in it, or null. */
export async function holdersOf(unit, vehicles) {
  const working = await holds(unit)
    .select(sql`(select public_name from users where id = hold.driver_id)`.as('name'))
    .where(
      isAnyOf(
        'hold.vehicleId',
        vehicles.map(({ id }) => id),
      ),
    )
    .where(sql`(online or ${ON_RIDE})`)
    .execute();
  return ({ id }) => {
    const hold = working.find(({ vehicleId }) => vehicleId === id);
    return hold ? pick(hold, ['driverId', 'name', 'onRide']) : null;
  };
}

export async function findPlate(unit, { q, ...page }) {
  const query = vehicleRecords(unit)
    .select(sql`(select display_name from users where id = owner_id)`.as('ownerName'))
    .where(hasPlate(q))
    .where('retiredAt', 'is', null);
  const records = await readPage(query, page, { order: 'asc' });
  const holderOf = await holdersOf(unit, records.data);
  const ownerIds = records.data.map(({ ownerId }) => ownerId);
  const verified = await verifiedNamesOf(unit, ownerIds);
  return records.map((vehicle) => ({
    ...presentVehicle(vehicle),
    ownerName: verified.get(vehicle.ownerId) ?? vehicle.ownerName,
    holder: holderOf(vehicle),
  }));
}

/**
 * The drivers whom the caller may set offline. Anyone can type a plate, so an operator reaches
 * other people's vehicles with the same plate only if an approved paper names their own.
 */
async function holdsWithinReach(unit, vehicle) {
  if (!isAdmin(unit.user) && !(await hasApprovedPaper(unit, vehicle.id)))
    return holds(unit).where('hold.vehicleId', '=', vehicle.id);
  const owner = await findRow(unit.db, 'users', vehicle.ownerId);
  return holdsOnPlate(unit, vehicle, owner.countryCode);
}

export async function setHolderOffline(unit, { id, driverId, reason }) {
  const { db, user } = unit;
  const vehicle = await getRow(db, 'vehicles', id, 'vehicle');
  if (!isAdmin(user) && !(vehicle.fleetId && vehicle.ownerId === user.id))
    throw vehicle.ownerId === user.id ? problem('admin_only') : notYours('vehicle');

  const reached = (await holdsWithinReach(unit, vehicle)).$if(Boolean(driverId), (query) =>
    query.where('hold.driverId', '=', driverId),
  );
  // An operator is not staff, so their words are kept where erasure can reach them.
  const [entry, notice] = isAdmin(user)
    ? [{ targetType: 'user', reason }, {}]
    : [{ targetType: 'fleet_member', operatorReason: reason }, { aboutUserId: user.id }];
  for (const holder of await lockHolders(unit, reached)) {
    if (!(await setOffline(unit, holder.driverId))) continue;
    await writeAudit(unit, {
      ...entry,
      action: 'set_offline',
      targetId: holder.driverId,
      subjectId: holder.driverId,
      before: { online: true, vehicleId: holder.vehicleId },
      after: { online: false },
    });
    await tellOffline(unit, holder.driverId, { ...notice, body: reason });
  }
}
