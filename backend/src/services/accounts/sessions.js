import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { SESSION_LIFETIME_MS } from '#common/limits.js';
import { batched } from '../../database/batching.js';
import { prepared } from '../../database/prepared.js';
import { insertRow } from '../../database/rows.js';

const MAX_CHECKED_TOKENS = 50_000;

// Written so that one plan suits a list of any length.
const selectCallers = prepared(
  (db, { sessionIds, now }) => sql`
    select caller.* from unnest((select ${sessionIds}::uuid[])) wanted, lateral (
      select u.id, u.status, u.staff_role, u.time_zone, s.id as session_id
      from sessions s join users u on u.id = s.user_id
      where s.id = wanted and s.expires_at > ${now} offset 0) caller`,
);

/** The token only names a session row, so deleting the row revokes it. */
export async function openSession({ db, now, vault }, userId) {
  const session = await insertRow(db, 'sessions', {
    userId,
    expiresAt: later(now, SESSION_LIFETIME_MS),
  });
  return jwt.sign({ sid: session.id }, vault.tokenKey, { noTimestamp: true });
}

function sessionIdIn(token, vault) {
  try {
    return jwt.verify(token, vault.tokenKey, { algorithms: ['HS256'] }).sid;
  } catch {
    return null;
  }
}

const readCaller = batched(async (unit, sessionIds) => {
  const callers = await selectCallers(unit, { sessionIds, now: unit.now });
  return new Map(callers.map((caller) => [caller.sessionId, caller]));
});

// A token's signature is checked once, and its session every time.
const checkedByVault = new WeakMap();

/** The token's user, with only what guards need, or undefined. */
export async function findSession(parts, token) {
  if (!checkedByVault.has(parts.vault)) checkedByVault.set(parts.vault, new Map());
  const sessionIds = checkedByVault.get(parts.vault);
  const sessionId = sessionIds.get(token) ?? sessionIdIn(token, parts.vault);
  if (!sessionId) return undefined;
  if (sessionIds.size >= MAX_CHECKED_TOKENS) sessionIds.clear();
  sessionIds.set(token, sessionId);
  return readCaller(parts, sessionId);
}

export async function endSessions(unit, column, id) {
  const ended = await unit.db
    .deleteFrom('sessions')
    .where(column, '=', id)
    .returning('id')
    .execute();
  for (const session of ended) unit.afterCommit(() => unit.live.endSession(session.id));
}

export const signOut = (unit) => endSessions(unit, 'id', unit.user.sessionId);
