import { sql } from 'kysely';
import { namedIdOf, statusAt, tiedVehicleId } from '#common/documents.js';
import { openWallet } from '#common/wallet.js';
import { asJson, fromJson, prepared } from '../../database/prepared.js';
import { findRow, isAnyOf, pick } from '../../database/rows.js';
import { preparedWithCaller } from '../work/sessions.js';
import { fleetBars } from './memberships.js';

const DOCUMENTS = sql`
  select id, seq, owner_id, vehicle_id, type, issuer, number_masked, issue_date, expiry_date,
    starts_at, ends_at, status, file_keys, replaced_by_id, approved_at, revoked_at, archived_at,
    created_at, fleet_id, read_from_photo, refused_at, refusal_reason
  from documents`;

const documentsHeldBy = (ids) => sql`${DOCUMENTS} where owner_id = any(${ids}) order by seq`;

const selectHeld = prepared((db, { ids }) => documentsHeldBy(ids));

// The papers of these vehicles' owners that name the vehicles or their fleets.
const selectLent = prepared(
  (db, { ids }) => sql`
    ${DOCUMENTS} where vehicle_id = any(${ids}::uuid[])
      and owner_id = (select owner_id from vehicles where id = documents.vehicle_id)
    union all
    ${DOCUMENTS} where fleet_id = any(array(
      select distinct fleet_id from vehicles where id = any(${ids}::uuid[])))
    order by seq`,
);

const VEHICLES = sql`
  select id, seq, owner_id, fleet_id, make, model, colour, seats, plate, plate_key, retired_at,
    (select name from fleets where id = vehicles.fleet_id) as fleet_name,
    array(
      select fleet_id::text from vehicles twin
      where plate_key = vehicles.plate_key and id <> vehicles.id
        and fleet_id is not null and retired_at is null) as twin_fleet_ids
  from vehicles where retired_at is null`;

const usableBy = (ids) => sql`(
  owner_id = any(${ids}) or fleet_id = any(array(
    select fleet_id from fleet_members where driver_id = any(${ids}) and status = 'active')))`;

const walletsWith = (vehicles) =>
  preparedWithCaller((db, values) => {
    // If PostgreSQL could see how many ids there are, it would plan the query again for every call.
    const ids = sql`(select ${values.ids}::uuid[])::uuid[]`;
    const usable = sql`${VEHICLES} and ${vehicles(values)} and ${usableBy(ids)} order by seq`;
    return sql`select ${asJson(documentsHeldBy(ids))} as held, ${asJson(usable)} as vehicles`;
  });

const selectWithEveryVehicle = walletsWith(() => sql`true`);
const selectWithOneVehicle = walletsWith(({ vehicleId }) => sql`id = ${vehicleId}`);

/** Gives a function from a key to its rows. */
function groupBy(rows, keyOf) {
  const groups = new Map(rows.map((row) => [keyOf(row), []]));
  for (const row of rows) groups.get(keyOf(row)).push(row);
  return (key) => groups.get(key) ?? [];
}

/** Oldest first. */
export const documentsOf = (unit, ownerId) => selectHeld(unit, { ids: [ownerId] });

/** A vehicle with its owner's papers, whoever may drive it. */
export const readVehicle = async (unit, id) => ({
  ...(await findRow(unit.db, 'vehicles', id)),
  documents: (await selectLent(unit, { ids: [id] })).filter(namedIdOf),
});

/** Whether one of these papers names this vehicle, and is approved and in date. */
export const isVouchedFor = (vehicleId, documents, now) =>
  documents.some((one) => tiedVehicleId(one) === vehicleId && statusAt(one, now) === 'valid');

export const presentBar = (bar) => pick(bar, ['fleetName', 'status', 'reason']);

/**
 * A driver whom a fleet has suspended or removed cannot get round that by adding its car's plate as
 * their own, unless a reviewer has approved a paper of theirs for that car.
 */
function withBar(vehicle, bars, { holderId, documents, now }) {
  const bar = bars.find(({ fleetId }) => vehicle.twinFleetIds.includes(fleetId));
  if (!bar || (vehicle.ownerId === holderId && isVouchedFor(vehicle.id, documents, now)))
    return vehicle;
  return { ...vehicle, barredBy: presentBar(bar) };
}

export const activeMemberships = ({ db }, ids) =>
  db
    .selectFrom('fleetMembers')
    .select(['id', 'driverId', 'fleetId', 'joinedAt'])
    .where(isAnyOf('driverId', ids))
    .where('status', '=', 'active')
    .execute();

/**
 * The wallet of each of these users, by id, with `joinedAt` for each of their fleets.
 * `vehicleId` leaves out every other vehicle, for a question about that one alone.
 */
export async function readWallets(unit, holders, vehicleId) {
  const ids = holders.map(({ id }) => id);
  const select = vehicleId ? selectWithOneVehicle : selectWithEveryVehicle;
  const [found] = await select(unit, { ids, vehicleId });
  const [held, vehicles] = [fromJson(found.held), fromJson(found.vehicles)];

  // Most drivers have no fleet's vehicle or plate, and need no more queries.
  const inFleets = vehicles.filter(({ fleetId }) => fleetId);
  const lentIds = inFleets.filter(({ ownerId }) => !ids.includes(ownerId)).map(({ id }) => id);
  const lent = lentIds.length ? await selectLent(unit, { ids: lentIds }) : [];
  const memberships = inFleets.length ? await activeMemberships(unit, ids) : [];
  const hasTwins = vehicles.some(({ twinFleetIds }) => twinFleetIds.length);
  const bars = hasTwins ? await fleetBars(unit, ids).execute() : [];

  const papersNaming = groupBy([...held, ...lent], namedIdOf);
  for (const vehicle of vehicles)
    vehicle.documents = [vehicle.id, vehicle.fleetId]
      .filter(Boolean)
      .flatMap(papersNaming)
      .filter((one) => one.ownerId === vehicle.ownerId);

  const heldBy = groupBy(held, ({ ownerId }) => ownerId);
  const membershipsOf = groupBy(memberships, ({ driverId }) => driverId);
  const barsOn = groupBy(bars, ({ driverId }) => driverId);
  function walletOf({ id, timeZone }) {
    const joinedAt = new Map(membershipsOf(id).map((member) => [member.fleetId, member.joinedAt]));
    const own = { holderId: id, documents: heldBy(id), now: unit.now };
    return openWallet({
      ...own,
      zone: timeZone,
      requiredTypes: unit.settings.requiredDocuments,
      joinedAt,
      vehicles: vehicles
        .filter(({ ownerId, fleetId }) => ownerId === id || joinedAt.has(fleetId))
        .map((vehicle) => withBar(vehicle, barsOn(id), own)),
    });
  }
  return new Map(holders.map((holder) => [holder.id, walletOf(holder)]));
}

export const readWallet = async (unit, holder, vehicleId) =>
  (await readWallets(unit, [holder], vehicleId)).get(holder.id);
