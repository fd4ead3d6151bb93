import jwt from 'jsonwebtoken';
import { later } from '#common/calendar.js';
import { MAX_SESSIONS, SESSION_LIFETIME_MS } from '#common/limits.js';
import { prepared } from '../../database/prepared.js';
import { insertRow } from '../../database/rows.js';

const sessionsWith = ({ db }, column, id) => db.selectFrom('sessions').where(column, '=', id);

/** Their push devices go with them, and their sockets close. */
async function end(unit, sessions) {
  const ended = await unit.db
    .deleteFrom('sessions')
    .where('id', 'in', sessions.select('id'))
    .returning('id')
    .execute();
  for (const { id } of ended) unit.afterCommit(() => unit.live.endSession(id));
}

/** A token only names a session's row, so deleting the row revokes it. */
export const tokenFor = ({ vault }, { id, userId }) =>
  jwt.sign({ sid: id, sub: userId }, vault.tokenKey, { noTimestamp: true });

/** If the user has too many sessions, the oldest ends. */
export async function openSession(unit, userId) {
  const newestFirst = sessionsWith(unit, 'userId', userId)
    .orderBy('expiresAt', 'desc')
    .orderBy('seq', 'desc');
  await end(unit, newestFirst.offset(MAX_SESSIONS - 1));
  return insertRow(unit.db, 'sessions', {
    userId,
    expiresAt: later(unit.now, SESSION_LIFETIME_MS),
  });
}

/** What a token of ours says, or null. One from 0.2.0 names no user, so its session is the caller. */
export function readToken({ vault }, token) {
  try {
    const { sid, sub = sid } = jwt.verify(token, vault.tokenKey, { algorithms: ['HS256'] });
    return { sessionId: sid, caller: sub };
  } catch {
    return null;
  }
}

const selectCaller = prepared((db, { sessionId, now }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'status', 'staffRole', 'timeZone', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', now),
);

/** An open session's user, with only what guards need, or undefined. */
export const findCaller = async (parts, { sessionId }) =>
  (await selectCaller(parts, { sessionId, now: parts.clock.now() }))[0];

export const endSessions = (unit, column, id) => end(unit, sessionsWith(unit, column, id));

export const signOutOthers = (unit) =>
  end(unit, sessionsWith(unit, 'userId', unit.user.id).where('id', '!=', unit.user.sessionId));
