import { sql } from 'kysely';
import { SHORT_ID } from '#common/schemas/ids.js';
import { readPage } from '../../database/paging.js';
import { exists, pick } from '../../database/rows.js';
import { AUDIT_REASON } from '../work/audit.js';
import { verifiedNamesOf } from '../cover/identities.js';
import { isRideOf } from '../rides/records.js';
import { startsWithShortId } from './directory.js';

const FLEET_ID = sql`(after ->> 'fleetId')`;

// An invitee may have signed up after the entry was written.
const SUBJECT_ID = sql`coalesce(subject_id, (
  select users.id from fleet_members join users using (contact)
  where fleet_members.id = (after ->> 'inviteId')::uuid))`;

// Names are looked up on reading, so that erasure leaves only a bare id.
const nameOf = (id) => sql`(select coalesce(display_name, contact) from users where id = ${id})`;
const FLEET_NAME = sql`(select name from fleets where id = ${FLEET_ID}::uuid)`;

const FIELDS = ['action', 'targetType', 'targetId', 'before', 'after', 'createdAt'];
const PARTIES = ['actorId', 'actorName', 'subjectId', 'subjectName', 'fleetId', 'fleetName'];
const LOG_FIELDS = ['id', ...PARTIES, ...FIELDS, 'reason'];

export const auditEntries = ({ db }) =>
  db.selectFrom('auditEntries').select([...FIELDS, 'seq', AUDIT_REASON.as('reason')]);

export const presentAuditEntry = (entry) => pick(entry, [...FIELDS, 'reason']);

/** The ids that a filter stands for: itself, or those that start with a short one. */
async function idsMeant({ db }, typed) {
  if (!SHORT_ID.test(typed)) return [typed.toLowerCase()];
  const idsIn = (table, column) =>
    db.selectFrom(table).select(`${column} as id`).where(startsWithShortId(column, typed));
  const rows = await idsIn('users', 'id')
    .union([idsIn('fleets', 'id'), idsIn('auditEntries', 'targetId')])
    .execute();
  return rows.map(({ id }) => id);
}

// Unlike isAnyOf, a list of one id reads its index in order.
const isIn = (column, ids) => (eb) => (ids.length ? eb(column, 'in', ids) : eb.lit(false));

/** The invites sent to these people. After erasure, only their own entries still say which. */
async function invitesOf({ db }, userIds) {
  const { rows } = await sql`
    select fleet_members.id from users join fleet_members using (contact)
    where users.id = any(${userIds}::uuid[])
    union
    select (after ->> 'inviteId')::uuid from audit_entries
    where subject_id = any(${userIds}::uuid[]) and after ? 'inviteId'`.execute(db);
  return rows.map(({ id }) => id);
}

/** A fleet's id also finds its entries, and a person's their invites. */
async function filterBy(unit, column, typed) {
  const ids = await idsMeant(unit, typed);
  if (column === 'actorId') return isIn(column, ids);
  if (column === 'targetId' && (await exists(unit.db.selectFrom('fleets').where(isIn('id', ids)))))
    return isIn(FLEET_ID, ids);
  const inviteIds = await invitesOf(unit, ids);
  return (eb) => eb.or([isIn(column, ids)(eb), isIn('targetId', inviteIds)(eb)]);
}

export async function listAuditEntries(unit, { cursor, limit, action, ...ids }) {
  const { db, user } = unit;
  const reportsOnOwnRides = db
    .selectFrom('rideReports')
    .innerJoin('rides', 'rides.id', 'rideId')
    .select('rideReports.id')
    .where(isRideOf(user.id));
  let query = auditEntries(unit)
    .select(['id', 'actorId', nameOf(sql`actor_id`).as('actorName')])
    .select([SUBJECT_ID.as('subjectId'), nameOf(SUBJECT_ID).as('subjectName')])
    .select([FLEET_ID.as('fleetId'), FLEET_NAME.as('fleetName')])
    .where((eb) => eb('targetType', '!=', 'report').or('targetId', 'not in', reportsOnOwnRides))
    .$if(Boolean(action), (entries) => entries.where('action', '=', action));
  for (const [column, typed] of Object.entries(ids)) {
    if (typed) query = query.where(await filterBy(unit, column, typed));
  }
  const entries = await readPage(query, { cursor, limit });
  const partyIds = entries.data.flatMap(({ actorId, subjectId }) => [actorId, subjectId]);
  const verified = await verifiedNamesOf(unit, partyIds);
  return entries.map((entry) => ({
    ...pick(entry, LOG_FIELDS),
    actorName: verified.get(entry.actorId) ?? entry.actorName,
    subjectName: verified.get(entry.subjectId) ?? entry.subjectName,
  }));
}
