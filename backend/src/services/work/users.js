import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import { isActive, isAdmin, isVerified } from '#common/accounts.js';
import { foldText } from '#common/text.js';
import { notFound, problem } from '../../errors.js';
import { exists, updateRow } from '../../database/rows.js';
import { writeAudit } from './audit.js';
import { readClockAgain } from './unit.js';

export function requireActive(user) {
  if (!isActive(user)) throw problem(user.status);
}

export function requireVerified(user) {
  if (!isVerified(user)) throw problem('identity_required');
}

/**
 * Every change to a person's documents, offer or rides first locks their row, which puts such
 * changes in a line. Several rows are locked in id order, or two such changes could deadlock.
 */
export async function lockUsers(unit, ids) {
  const users = await unit.db
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  readClockAgain(unit);
  return ids.map((id) => users.find((user) => user.id === id));
}

export async function lockUser(unit, id) {
  const [user] = await lockUsers(unit, [id]);
  if (!user) throw notFound('user');
  return user;
}

/** The caller, locked with any others, and checked again in case a suspension got in first. */
export async function lockActiveCaller(unit, otherIds = []) {
  const [user] = await lockUsers(unit, [unit.user.id, ...otherIds]);
  requireActive(user);
  return user;
}

export const searchTextOf = ({ displayName, publicName, contact }) =>
  foldText([displayName, publicName, contact].join(' '));

/** Every typed word is somewhere in `column`. A phone number's leading zeros are not stored. */
export const matchesWords = (column, typed) => (eb) => {
  const words = foldText(typed).match(/\S+/g);
  const holds = (word) => eb(column, 'like', `%${word.replace(/^0+(?=\d)/, '')}%`);
  return words ? eb.and(words.map(holds)) : eb.lit(false);
};

/** Changes a locked user. The caller writes the event or audit entry. */
export const updateUser = ({ db }, user, changes) =>
  updateRow(db, 'users', user.id, {
    ...changes,
    searchText: searchTextOf({ ...user, ...changes }),
  });

export const auditUser = (unit, user, entry) =>
  writeAudit(unit, { targetType: 'user', targetId: user.id, subjectId: user.id, ...entry });

/** Held by every change to who is an admin, so that two admins cannot remove each other at once. */
export const lockAdmins = ({ db }) =>
  sql`select pg_advisory_xact_lock(hashtext('admins'))`.execute(db);

export const hasAdminBesides = ({ db }, user) =>
  exists(
    db
      .selectFrom('users')
      .where('staffRole', '=', 'admin')
      .where('status', '=', 'active')
      .where('id', '!=', user.id),
  );

export async function refuseIfLastAdmin(unit, user) {
  if (isAdmin(user) && !(await hasAdminBesides(unit, user))) throw problem('last_admin');
}

/** Applies whichever of `wanted` differ from the locked user, with an audit entry. */
export async function changeUser(unit, user, wanted) {
  const changes = Object.entries(wanted).filter(
    ([name, value]) => value !== undefined && !isDeepStrictEqual(value, user[name]),
  );
  if (!changes.length) return user;

  const changed = await updateUser(unit, user, Object.fromEntries(changes));
  await auditUser(unit, user, {
    action: 'profile_change',
    after: { changed: changes.map(([name]) => name) },
  });
  return changed;
}

export const enableMode = (unit, user, mode) =>
  changeUser(unit, user, { modes: [...new Set([...user.modes, mode])] });
