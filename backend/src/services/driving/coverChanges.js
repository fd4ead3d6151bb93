import { sql } from 'kysely';
import { isVerified } from '#common/accounts.js';
import { lapsedTypes } from '#common/compliance.js';
import { namesCar } from '#common/documents.js';
import { findDrivable, findVehicle } from '#common/wallet.js';
import { prepared } from '../../database/prepared.js';
import { isAnyOf } from '../../database/rows.js';
import { lockUsers } from '../work/users.js';
import { batchesOf, visitInBatches } from '../cover/batches.js';
import { saveReminderTimes, saveStandings, standingOf } from '../cover/storedCover.js';
import { readVehicle, readWallets } from '../cover/papers.js';
import { liveRides, MATCHED } from '../rides/liveRides.js';
import { membershipsAsJudged, refreshCompliance } from '../cover/compliance.js';
import { isBarred, isMember } from '../cover/memberships.js';
import { showCurrentRide } from '../rides/notices.js';
import { saveLapsedCounts } from '../cover/trustScores.js';
import { setIdleOffline, stopDriving, takeBackVehicle } from './goingOffline.js';

const selectShifts = prepared(
  (db, { ids }) => sql`
    select driver.id, online, offer.vehicle_id as offer_vehicle_id,
      (select vehicle_id from rides where driver_id = driver.id and status in ${MATCHED})
        as ride_vehicle_id,
      ${membershipsAsJudged(sql`driver.id`)} as memberships
    from unnest(${ids}::uuid[]) driver (id) left join ride_offers offer on driver_id = driver.id`,
);

/** A ride in progress goes on in its vehicle, even one that the driver may no longer use. */
const vehicleInUse = (unit, wallet, { offerVehicleId, rideVehicleId }) =>
  rideVehicleId
    ? (findVehicle(wallet, rideVehicleId) ?? readVehicle(unit, rideVehicleId))
    : findDrivable(wallet, offerVehicleId);

/** Why a driver's shift cannot go on, or null. */
function obstacleOf({ driver, wallet, shift, standing }) {
  const { online, offerVehicleId, rideVehicleId } = shift;
  if (offerVehicleId && !findDrivable(wallet, offerVehicleId)) return 'vehicle_unavailable';
  if (!online && !rideVehicleId) return null;
  if (!isVerified(driver)) return 'identity_revoked';
  return standing.missing.length ? 'cover_lapsed' : null;
}

/** Sets offline, and cancels the unstarted rides of, each driver who may no longer drive. */
async function enforce(unit, judged) {
  // A backlog of expiries can hold thousands of these.
  const lapsed = judged.filter((one) => obstacleOf(one) === 'cover_lapsed');
  const lapsedIds = lapsed.map(({ driver }) => driver.id);
  const stoppedIds = await setIdleOffline(unit, lapsedIds, 'cover_lapsed');

  for (const one of judged.filter(({ driver }) => !stoppedIds.includes(driver.id))) {
    const obstacle = obstacleOf(one);
    if (obstacle === 'vehicle_unavailable') await takeBackVehicle(unit, one.driver.id);
    else if (obstacle) await stopDriving(unit, one.driver.id, obstacle);
    if (one.shift.rideVehicleId) await showCurrentRide(unit, one.driver.id);
  }
}

/**
 * Brings everything that follows from locked drivers' papers, vehicles and fleets up to date:
 * stored cover, compliance, the trust score and whether they may go on driving. The reminder job
 * takes a fresh look. Gives their wallets, by id.
 */
async function refreshStandings(unit, drivers) {
  const ids = drivers.map(({ id }) => id);
  const wallets = await readWallets(unit, drivers);
  const shifts = new Map((await selectShifts(unit, { ids })).map((shift) => [shift.id, shift]));
  const judged = [];
  for (const driver of drivers) {
    const [wallet, shift] = [wallets.get(driver.id), shifts.get(driver.id)];
    const vehicle = await vehicleInUse(unit, wallet, shift);
    judged.push({ driver, wallet, shift, standing: standingOf(driver, wallet, vehicle) });
  }

  const lapsedCountOf = ([id, wallet]) => [id, lapsedTypes(wallet).length];
  await saveStandings(
    unit,
    judged.map(({ standing }) => standing),
  );
  await saveLapsedCounts(unit, new Map([...wallets].map(lapsedCountOf)));
  await saveReminderTimes(
    unit,
    ids.map((ownerId) => ({ ownerId, dueAt: unit.now })),
  );
  await enforce(unit, judged);
  await refreshCompliance(unit, judged);
  return wallets;
}

/** The same for one locked driver. Gives their wallet. */
export const refreshStanding = async (unit, driver) =>
  (await refreshStandings(unit, [driver])).get(driver.id);

/**
 * Everyone else whom these vehicles affect: their fleets' members, and former ones who were suspended,
 * removed or are finishing a ride. Nobody can join meanwhile, since that needs the lock on the operator.
 */
export async function borrowersOf({ db }, vehicleIds) {
  if (!vehicleIds.length) return [];
  const vehicles = db
    .selectFrom('vehicles')
    .select('driverId')
    .where(isAnyOf('vehicles.id', vehicleIds))
    .whereRef('driverId', '!=', 'ownerId');
  // One car stands for each fleet, so that members are not joined to every car of a large one.
  const oneOfEachFleet = db
    .selectFrom('vehicles')
    .distinctOn('fleetId')
    .select('id')
    .where(isAnyOf('id', vehicleIds));
  const borrowers = await vehicles
    .where('vehicles.id', 'in', oneOfEachFleet)
    .innerJoin('fleetMembers', 'fleetMembers.fleetId', 'vehicles.fleetId')
    .where((eb) => eb.or([isMember(eb), isBarred(eb)]))
    .union(vehicles.innerJoin('plateHolds', 'vehicleId', 'vehicles.id'))
    .execute();
  return borrowers.map(({ driverId }) => driverId);
}

export async function lockAndRefresh(unit, driverIds) {
  for (const ids of batchesOf(driverIds)) await refreshStandings(unit, await lockUsers(unit, ids));
}

/** Follows a change to locked owners' documents, as far as the drivers who borrow their vehicles. */
export async function refreshAfterChanges(unit, owners, documents) {
  const wallets = await refreshStandings(unit, owners);
  const lentIds = documents.flatMap((document) =>
    wallets
      .get(document.ownerId)
      .vehicles.filter((car) => car.fleetId && car.ownerId === document.ownerId)
      .filter((car) => namesCar(document, car))
      .map(({ id }) => id),
  );
  await lockAndRefresh(unit, await borrowersOf(unit, lentIds));
  return wallets;
}

const dueStandings = ({ db, clock }) =>
  db.selectFrom('standings').select('driverId as id').where('recheckAt', '<=', clock.now());

/**
 * Refreshes the drivers for whom a document has just started, neared its end or ended.
 * Those who are online go first, since they may be hidden from searches until then.
 */
export async function refreshDueStandings(parts) {
  const isOnline = sql`(select online from ride_offers where driver_id = standings.driver_id)`;
  await visitInBatches(parts, dueStandings(parts).where(isOnline), refreshStandings);
  await visitInBatches(parts, dueStandings(parts), refreshStandings);
}

/**
 * Voids cover that was worked out for other required types, for the job to work out again.
 * Drivers with a live ride cannot wait for it, as their next step would cancel the ride.
 */
export async function applyRequiredDocuments(parts) {
  await parts.db
    .updateTable('standings')
    .set({ coveredUntil: null, recheckAt: parts.clock.now() })
    .where(sql`required_types <> ${parts.settings.requiredDocuments}::text[]`)
    .execute();
  const withRides = dueStandings(parts)
    .where('coveredUntil', 'is', null)
    .where('driverId', 'in', liveRides(parts).select('driverId'));
  await visitInBatches(parts, withRides, refreshStandings);
}
