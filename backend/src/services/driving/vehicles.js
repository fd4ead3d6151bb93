import { describeBar, findVehicle } from '#common/wallet.js';
import { notFound, notYours, problem } from '../../errors.js';
import { pageOf, readPage } from '../../database/paging.js';
import { exists, findRow, getRow, insertRow, isAnyOf, updateRow } from '../../database/rows.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { presentVehicle } from '../../presenters/drivers.js';
import { heldVehicles } from '../work/allowances.js';
import { lockActiveCaller, lockUsers } from '../work/users.js';
import { batchesOf } from '../cover/batches.js';
import { readWallet } from '../cover/papers.js';
import { fleetBars, getOwnFleet } from '../cover/memberships.js';
import { liveRides } from '../rides/liveRides.js';
import { hasPlate, holdersOf, vehicleRecords } from './plates.js';
import { borrowersOf, lockAndRefresh } from './coverChanges.js';

export const explainBar = (bar) => describeBar(bar) + (bar.reason ? `: ${bar.reason}` : '.');

export const barred = (bar) => problem('fleet_suspension', { message: explainBar(bar) });

/** A vehicle in the caller's wallet, or the reason why it is not there. */
export async function getVehicleIn(unit, wallet, id) {
  const vehicle = findVehicle(wallet, id);
  if (vehicle) return vehicle;
  const record = await findRow(unit.db, 'vehicles', id);
  if (!record || record.retiredAt) throw notFound('vehicle');
  const bars = await fleetBars(unit, [wallet.holderId]).execute();
  const bar = bars.find(({ fleetId }) => fleetId === record.fleetId);
  throw bar ? barred(bar) : notYours('vehicle');
}

export const getUsableVehicle = async (unit, id) =>
  getVehicleIn(unit, await readWallet(unit, unit.user, id), id);

/** Gives a presenter for these vehicles of the caller's wallet. */
async function presenterOf(unit, vehicles) {
  const { user, now } = unit;
  const operated = vehicles.filter(({ fleetId, ownerId }) => fleetId && ownerId === user.id);
  const holderOf = await holdersOf(unit, operated);
  return (vehicle) => ({
    ...presentVehicle(vehicle),
    documents: vehicle.documents
      .filter(({ status }) => status !== 'archived')
      .map((document) => presentDocumentDates(document, now, user.timeZone)),
    barredBy: vehicle.barredBy ?? null,
    holder: holderOf(vehicle),
  });
}

export async function listVehicles(unit, { fleetId, cursor = 0, limit }) {
  const { vehicles } = await readWallet(unit, unit.user);
  const wanted = vehicles.filter(
    (one) => one.seq > Number(cursor) && (!fleetId || one.fleetId === fleetId),
  );
  const page = pageOf(wanted, limit);
  return page.map(await presenterOf(unit, page.data));
}

export async function showVehicle(unit, { id }) {
  const vehicle = await getUsableVehicle(unit, id);
  return (await presenterOf(unit, [vehicle]))(vehicle);
}

/** For staff, so removed ones are included. */
export async function listVehiclesOf(unit, { id, ...page }) {
  await getRow(unit.db, 'users', id, 'user');
  return (await readPage(vehicleRecords(unit).where('ownerId', '=', id), page)).map(presentVehicle);
}

export async function addVehicle(unit, fields) {
  const { db, now } = unit;
  const owner = await lockActiveCaller(unit);
  if (fields.fleetId) await getOwnFleet(unit, fields.fleetId);
  if (await exists(heldVehicles(unit).where(hasPlate(fields.plate))))
    throw problem('plate_repeated', { field: 'plate' });
  const { id } = await insertRow(db, 'vehicles', { ...fields, ownerId: owner.id, createdAt: now });
  await lockAndRefresh(unit, [owner.id, ...(await borrowersOf(unit, [id]))]);
  return showVehicle(unit, { id });
}

/** Locks the caller's vehicle against going online or being booked, by locking all who may drive it. */
async function lockOwnVehicle(unit, id) {
  const owner = await lockActiveCaller(unit);
  const vehicle = await getUsableVehicle(unit, id);
  if (vehicle.ownerId !== owner.id) throw notYours('vehicle');
  const borrowerIds = await borrowersOf(unit, [id]);
  for (const ids of batchesOf(borrowerIds)) await lockUsers(unit, ids);
  return { vehicle, driverIds: [owner.id, ...borrowerIds] };
}

export async function correctVehicle(unit, { id, ...changes }) {
  const { driverIds } = await lockOwnVehicle(unit, id);
  const rides = liveRides(unit).where(isAnyOf('driverId', driverIds)).where('vehicleId', '=', id);
  if (await exists(rides))
    throw problem('vehicle_in_use', {
      message: 'This vehicle has a ride under way. Correct it once that has ended.',
    });
  if (Object.keys(changes).length) await updateRow(unit.db, 'vehicles', id, changes);
  // A trigger makes each emptied listing again, with the new details.
  await unit.db
    .updateTable('rideOffers')
    .set({ listing: null })
    .where(isAnyOf('driverId', driverIds))
    .where('vehicleId', '=', id)
    .execute();
  return showVehicle(unit, { id });
}

export async function retireVehicle(unit, { id }) {
  const { vehicle, driverIds } = await lockOwnVehicle(unit, id);
  if ((await holdersOf(unit, [vehicle]))(vehicle)) throw problem('vehicle_in_use');
  await updateRow(unit.db, 'vehicles', id, { retiredAt: unit.now });
  await lockAndRefresh(unit, driverIds);
}
