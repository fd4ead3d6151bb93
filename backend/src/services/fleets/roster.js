import { sql } from 'kysely';
import { COMPLIANCE_STATES } from '#common/compliance.js';
import { foldText } from '#common/text.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { presentMember } from '../../presenters/fleets.js';
import { readPage } from '../../database/paging.js';
import { findRows, isAnyOf, pick } from '../../database/rows.js';
import { matchesWords } from '../work/users.js';
import { expiringInFleet, MEMBER_COMPLIANCE } from '../cover/compliance.js';
import { legalNamesOf } from '../cover/identities.js';
import { getOwnFleet, isMember } from '../cover/memberships.js';
import { rosterRows } from './members.js';

const SEARCHED_TEXT = sql`coalesce((select search_text from users where id = driver_id), contact)`;

/** The roster is read as of now, not as of the last tick of the job that keeps it. */
async function openFleet(unit, id) {
  const fleet = await getOwnFleet(unit, id);
  await unit.jobs.run('standings');
  return fleet;
}

const membersOf = ({ db }, fleetId) =>
  db.selectFrom('fleetMembers').where('fleetId', '=', fleetId).where(isMember);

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

/** What the roster shows of each driver, by id. Of vehicles, that is only the fleet's own. */
async function readDrivers(unit, fleetId, driverIds) {
  const { db, now } = unit;
  const drivers = await findRows(db, 'users', driverIds);
  const legalNames = await legalNamesOf(unit, [...drivers.values()]);
  for (const [id, driver] of drivers)
    Object.assign(driver, { legalName: legalNames.get(id) ?? null, documents: [], onlineIn: null });

  const fleetVehicle = (join) =>
    join.onRef('vehicles.id', '=', 'vehicleId').on('fleetId', '=', fleetId);
  const documents = await db
    .selectFrom('documents')
    .leftJoin('vehicles', fleetVehicle)
    .selectAll('documents')
    .select('plate')
    .where(isAnyOf('documents.ownerId', driverIds))
    .where('status', '!=', 'archived')
    .orderBy('documents.seq')
    .execute();
  for (const document of documents) {
    const owner = drivers.get(document.ownerId);
    owner.documents.push({
      ...presentDocumentDates(document, now, owner.timeZone),
      hasPhotos: document.fileKeys.length > 0,
      plate: document.plate,
    });
  }

  const offers = await db
    .selectFrom('rideOffers')
    .innerJoin('vehicles', fleetVehicle)
    .select(['driverId', 'vehicles.id', 'make', 'model', 'plate'])
    .where(isAnyOf('driverId', driverIds))
    .where('online', '=', true)
    .execute();
  for (const { driverId, ...vehicle } of offers) drivers.get(driverId).onlineIn = vehicle;
  return drivers;
}

const INVITEE = { displayName: null, legalName: null, documents: [], onlineIn: null };

export async function listRoster(unit, { id, q, compliance, ...page }) {
  await openFleet(unit, id);
  const found = q && (await searchFor(unit, id, q));
  const query = rosterRows(unit)
    .where('fleetId', '=', id)
    .where('status', 'in', ['invited', 'active', 'suspended'])
    .$if(Boolean(compliance), (rows) => rows.where(MEMBER_COMPLIANCE, '=', compliance))
    .$if(Boolean(found), (rows) => rows.where(found));
  const members = await readPage(query, page);
  const driverIds = members.data.map(({ driverId }) => driverId).filter(Boolean);
  const drivers = await readDrivers(unit, id, driverIds);

  return members.map((member) => ({
    ...presentMember(member),
    ...pick(drivers.get(member.driverId) ?? INVITEE, Object.keys(INVITEE)),
    nextExpiry: member.nextExpiry,
  }));
}

export async function showCompliance(unit, { id }) {
  const fleet = await openFleet(unit, id);
  const states = membersOf(unit, id).select(MEMBER_COMPLIANCE.as('state'));
  const totals = await unit.db
    .selectFrom(states.as('members'))
    .select((eb) => ['state', eb.fn.countAll().as('count')])
    .groupBy('state')
    .execute();
  const countIn = (state) => totals.find((total) => total.state === state)?.count ?? 0;
  return {
    counts: Object.fromEntries(COMPLIANCE_STATES.map((state) => [state, countIn(state)])),
    expiring: await expiringInFleet(unit, fleet),
  };
}
