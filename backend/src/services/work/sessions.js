import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { later } from '#common/calendar.js';
import { MAX_SESSIONS, SESSION_LIFETIME_MS } from '#common/limits.js';
import { problem } from '../../errors.js';
import { asJson, fromJson, prepared } from '../../database/prepared.js';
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

// A signature stays good, so it is checked once. Whether its session is open is asked every time.
const checkedTokens = new LRUCache({ max: 50_000 });

/** What a token of ours says, or null. One from 0.2.0 names no user, so its session is the caller. */
export function readToken({ vault: { tokenKey } }, token) {
  const checked = checkedTokens.get(token);
  if (checked?.tokenKey === tokenKey) return checked.claims;
  try {
    const { sid, sub } = jwt.verify(token, tokenKey, { algorithms: ['HS256'] });
    const claims = { sessionId: sid, userId: sub, caller: sub ?? sid };
    checkedTokens.set(token, { tokenKey, claims });
    return claims;
  } catch {
    return null;
  }
}

const callerOf = (db, { sessionId, now }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select(['users.id', 'status', 'staffRole', 'timeZone', 'sessions.id as sessionId'])
    .where('sessions.id', '=', sessionId)
    .where('expiresAt', '>', now);

const selectCaller = prepared(callerOf);

/** An open session's user, with only what guards need, or undefined. */
export const findCaller = async (parts, { sessionId }) =>
  (await selectCaller(parts, { sessionId, now: parts.clock.now() }))[0];

/**
 * A prepared query that saves a round trip as the first query of a `checkedInQuery` route. There
 * it also checks the caller's session, and fills in their `status` and `timeZone`. `build` gets a
 * third argument, the condition that the session is open, which a write must include.
 * Its rows come as JSON, which is quicker to read, so select a decimal as text.
 */
export function preparedWithCaller(build) {
  const ROWS = sql`${asJson(sql`table found`)} as rows`;
  const alone = prepared(
    (db, values) => sql`with found as (${build(db, values, sql`true`)}) select ${ROWS}`,
  );
  const withCaller = prepared(
    (db, values) => sql`
      with caller as (${callerOf(db, values)}),
        found as (${build(db, values, sql`exists (select from caller)`)})
      select status, time_zone, ${ROWS} from caller`,
  );
  return async (unit, values) => {
    const { user, now } = unit;
    if (!user?.isUnchecked) return fromJson((await alone(unit, values))[0].rows);
    const [caller] = await withCaller(unit, { sessionId: user.sessionId, now, ...values });
    if (!caller) throw problem('signed_out');
    Object.assign(user, { isUnchecked: false, status: caller.status, timeZone: caller.timeZone });
    return fromJson(caller.rows);
  };
}

export const endSessions = (unit, column, id) => end(unit, sessionsWith(unit, column, id));

export const signOutOthers = (unit) =>
  end(unit, sessionsWith(unit, 'userId', unit.user.id).where('id', '!=', unit.user.sessionId));
