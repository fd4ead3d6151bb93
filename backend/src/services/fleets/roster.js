import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { COMPLIANCE_STATES, expiringDocuments } from '#common/compliance.js';
import { DAY_MS, EXPIRING_DAYS } from '#common/limits.js';
import { presentDocumentDates } from '../../presenters/documents.js';
import { presentMember } from '../../presenters/fleets.js';
import { readPage } from '../../database/paging.js';
import { findRows, isAnyOf } from '../../database/rows.js';
import { matchesWords } from '../accounts/users.js';
import { getOwnFleet, isMember } from '../memberships/records.js';

const SEARCHED_TEXT = sql`coalesce((select search_text from users where id = driver_id), contact)`;

/** The roster is read as of now, not as of the last tick of the job that keeps it. */
async function openFleet(unit, id) {
  await getOwnFleet(unit, id);
  await unit.jobs.run('standings');
}

/** Each driver with their unarchived documents, by id. */
async function readDrivers({ db }, driverIds) {
  const drivers = await findRows(db, 'users', driverIds);
  for (const driver of drivers.values()) driver.documents = [];
  const documents = await db
    .selectFrom('documents')
    .selectAll()
    .where(isAnyOf('ownerId', driverIds))
    .where('status', '!=', 'archived')
    .orderBy('seq')
    .execute();
  for (const document of documents) drivers.get(document.ownerId).documents.push(document);
  return drivers;
}

export async function listRoster(unit, { id, q, compliance, ...page }) {
  await openFleet(unit, id);
  const query = unit.db
    .selectFrom('fleetMembers')
    .selectAll()
    .where('fleetId', '=', id)
    .where('status', 'in', ['invited', 'active', 'suspended'])
    .$if(Boolean(compliance), (rows) => rows.where('compliance', '=', compliance))
    .$if(Boolean(q), (rows) => rows.where(matchesWords(SEARCHED_TEXT, q)));
  const members = await readPage(query, page);
  const drivers = await readDrivers(
    unit,
    members.data.map(({ driverId }) => driverId).filter(Boolean),
  );

  return members.map((member) => {
    const { displayName, timeZone, documents = [] } = drivers.get(member.driverId) ?? {};
    return {
      ...presentMember({ ...member, displayName }),
      documents: documents.map((document) => presentDocumentDates(document, unit.now, timeZone)),
    };
  });
}

export async function showCompliance(unit, { id }) {
  const { db, now } = unit;
  await openFleet(unit, id);
  const members = db.selectFrom('fleetMembers').where('fleetId', '=', id).where(isMember);
  const totals = await members
    .select((eb) => ['compliance', eb.fn.countAll().as('count')])
    .groupBy('compliance')
    .execute();
  const countIn = (state) => totals.find(({ compliance }) => compliance === state)?.count ?? 0;

  const nearing = await members
    .innerJoin('documents', 'ownerId', 'driverId')
    .select('driverId')
    .where('documents.status', '=', 'valid')
    .where('endsAt', '<=', later(now, (EXPIRING_DAYS + 2) * DAY_MS))
    .execute();
  const drivers = await readDrivers(
    unit,
    nearing.map(({ driverId }) => driverId),
  );
  const expiring = [...drivers.values()].flatMap(
    ({ id: driverId, displayName, timeZone, documents }) =>
      expiringDocuments(documents, now, timeZone).map((document) => ({
        ...presentDocumentDates(document, now, timeZone),
        driverId,
        displayName,
      })),
  );

  return {
    counts: Object.fromEntries(COMPLIANCE_STATES.map((state) => [state, countIn(state)])),
    expiring: expiring.sort((one, other) => one.expiryDate.localeCompare(other.expiryDate)),
  };
}
