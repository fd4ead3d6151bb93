import { sql } from 'kysely';
import { foldText } from '#common/text.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { presentMember } from '../../presenters/fleets.js';
import { readPage } from '../../database/paging.js';
import { findRows, isAnyOf, pick } from '../../database/rows.js';
import { matchesWords } from '../work/users.js';
import { legalNamesOf } from '../cover/identities.js';
import { getOwnFleet, isMember } from '../cover/memberships.js';
import { MATCHED } from '../rides/liveRides.js';
import { rosterRows } from './members.js';

const SEARCHED_TEXT = sql`coalesce((select search_text from users where id = driver_id), contact)`;

/** The roster is read as of now, not as of the last tick of the job that keeps it. */
export async function openFleet(unit, id) {
  const fleet = await getOwnFleet(unit, id);
  await unit.jobs.run('standings');
  return fleet;
}

export const membersOf = ({ db }, fleetId) =>
  db.selectFrom('fleetMembers').where('fleetMembers.fleetId', '=', fleetId).where(isMember);

/** Legal names are stored encrypted, so the database cannot search them. */
async function searchFor(unit, fleetId, typed) {
  const drivers = await membersOf(unit, fleetId)
    .innerJoin('users', 'users.id', 'driverId')
    .select(['users.id', 'identityId'])
    .execute();
  const words = foldText(typed).match(/\S+/g);
  const namedIds = [...(await legalNamesOf(unit, drivers))]
    .filter(([, name]) => words?.every((word) => foldText(name).includes(word)))
    .map(([driverId]) => driverId);
  return (eb) => eb.or([matchesWords(SEARCHED_TEXT, typed)(eb), isAnyOf('driverId', namedIds)]);
}

// A member may run a fleet too, and hold its papers.
const FLEET_OF_PAPER = sql`coalesce(documents.fleet_id, (
  select fleet_id from vehicles where id = documents.vehicle_id and owner_id = documents.owner_id))`;

/** Gives a function from a driver's id to what the roster shows, which is blank for an invite. */
async function readDrivers(unit, fleetId, driverIds) {
  const { db, now } = unit;
  const drivers = await findRows(db, 'users', driverIds);
  const legalNames = await legalNamesOf(unit, drivers.values());

  // No vehicle is shown but the fleet's own.
  const fleetVehicle = (join) =>
    join.onRef('vehicles.id', '=', 'vehicleId').on('vehicles.fleetId', '=', fleetId);
  const documents = await db
    .selectFrom('documents')
    .leftJoin('vehicles', fleetVehicle)
    .selectAll('documents')
    .select('plate')
    .where(isAnyOf('documents.ownerId', driverIds))
    .where('status', '!=', 'archived')
    .where(sql`coalesce(${FLEET_OF_PAPER}, ${fleetId}) = ${fleetId}`)
    .orderBy('documents.seq')
    .execute();
  const offers = await db
    .selectFrom('rideOffers')
    .innerJoin('vehicles', fleetVehicle)
    .select(['driverId', 'vehicles.id', 'make', 'model', 'plate'])
    .where(isAnyOf('driverId', driverIds))
    .where('online', '=', true)
    .execute();
  const rides = await db
    .selectFrom('rides')
    .innerJoin('vehicles', fleetVehicle)
    .select(['driverId', 'status'])
    .where(isAnyOf('driverId', driverIds))
    .where('status', 'in', MATCHED)
    .execute();

  return (id) => {
    const offer = offers.find(({ driverId }) => driverId === id);
    return {
      displayName: drivers.get(id)?.displayName ?? null,
      legalName: legalNames.get(id) ?? null,
      documents: documents
        .filter(({ ownerId }) => ownerId === id)
        .map((document) => ({
          ...presentDocumentDates(document, now, drivers.get(id).timeZone),
          plate: document.plate,
        })),
      onlineIn: offer ? pick(offer, ['id', 'make', 'model', 'plate']) : null,
      rideStatus: rides.find(({ driverId }) => driverId === id)?.status ?? null,
    };
  };
}

export async function listRoster(unit, { id, q, compliance, ...page }) {
  await openFleet(unit, id);
  const found = q && (await searchFor(unit, id, q));
  const query = rosterRows(unit)
    .where('fleetId', '=', id)
    .where('status', 'in', ['invited', 'active', 'suspended'])
    .$if(Boolean(compliance), (rows) => rows.where('compliance', '=', compliance))
    .$if(Boolean(found), (rows) => rows.where(found));
  const members = await readPage(query, page);
  const driverIds = members.data.map(({ driverId }) => driverId).filter(Boolean);
  const driverOf = await readDrivers(unit, id, driverIds);

  return members.map((member) => ({
    ...presentMember(member),
    ...driverOf(member.driverId),
    nextExpiry: member.nextExpiry,
  }));
}
