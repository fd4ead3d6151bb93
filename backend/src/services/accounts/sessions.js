import jwt from 'jsonwebtoken';
import { later } from '#common/calendar.js';
import { SESSION_LIFETIME_MS } from '#common/limits.js';
import { insertRow } from '../../utils/rows.js';

// Prepared, because every request runs it.
const SESSION_USER = `
  select u.id, u.status, u.staff_role as "staffRole", u.time_zone as "timeZone"
  from sessions s join users u on u.id = s.user_id
  where s.id = $1 and s.expires_at > $2`;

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

/** The token's user, with only what guards need, or undefined. */
export async function findSession({ pool, clock, vault }, token) {
  const sessionId = sessionIdIn(token, vault);
  if (!sessionId) return undefined;
  const values = [sessionId, clock.now().toISOString()];
  const { rows } = await pool.query({ name: 'session-user', text: SESSION_USER, values });
  return rows[0] && { ...rows[0], sessionId };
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
