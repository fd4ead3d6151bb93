import { sql } from 'kysely';
import { later } from '#common/calendar.js';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '#common/limits.js';
import { countOf } from '#common/text.js';
import { problem } from '../../errors.js';
import { prepared } from '../../database/prepared.js';

/*
 * A limit lets a caller have `count` of `what`: in any `windowMs`, or in all if there is none.
 * It counts in one of two ways:
 * - `rows(unit, input)` is a query for what the caller has made, each dated by its `datedBy` column.
 *   A row counts as 1, or as its `sizedBy` column, with `adds(input)` as the size of what is new.
 * - `attemptsBy(unit, input)` names whose attempts to count, for work that leaves no row behind.
 * `count` can be a function of the unit. `when(input)` says which requests the limit applies to,
 * and `excuses(unit)` lets a caller go past it.
 */

const spellSpan = (ms) =>
  ms >= HOUR_MS
    ? countOf(Math.ceil(ms / HOUR_MS), 'hour')
    : countOf(Math.ceil(ms / MINUTE_MS), 'minute');

function refusal({ what, windowMs }, count, waitMs) {
  const rule = `Too many ${what}: the limit is ${count.toLocaleString('en')}`;
  if (!windowMs) return problem('limit_reached', { message: `${rule}.` });
  return problem('rate_limited', {
    message: `${rule} in ${spellSpan(windowMs)}. Try again in ${spellSpan(waitMs)}.`,
    retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
  });
}

const countFor = (unit, { count }) => (typeof count === 'function' ? count(unit) : count);

async function requireRoomUnder(unit, limit, input) {
  const { rows, windowMs, datedBy = 'createdAt', sizedBy } = limit;
  const count = await countFor(unit, limit);
  const size = sizedBy ? sql.ref(sizedBy) : sql`1::float8`;
  const total = sql`sum(${size}) over (order by ${sql.ref(datedBy)} desc rows unbounded preceding)`;
  const newestFirst = rows(unit, input)
    .select([`${datedBy} as at`, total.as('total')])
    .$if(Boolean(windowMs), (all) => all.where(datedBy, '>', later(unit.now, -windowMs)));
  // The newest row that leaves no room for this request. Room returns when it leaves the window.
  const last = await unit.db
    .selectFrom(newestFirst.as('made'))
    .select('at')
    .where('total', '>', count - (limit.adds?.(input) ?? 1))
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last) throw refusal(limit, count, windowMs - (unit.now - last.at));
}

/** Those of `limits` that count in this way and apply to this request. */
export const limitsOn = (way, limits, input) =>
  limits.filter((limit) => limit[way] && (limit.when?.(input) ?? true));

/** Checks the limits on rows, in the transaction that is about to add one. */
export async function requireRoom(unit, limits, input) {
  const binding = limitsOn('rows', limits, input);
  if (!binding.length) return;
  // Or two requests could both take the last place.
  await sql`select pg_advisory_xact_lock(hashtextextended(${unit.user.id}, 0))`.execute(unit.db);
  for (const limit of binding) await requireRoomUnder(unit, limit, input);
}

const addAttempt = prepared(
  (db, { key, now, expire, most }) => sql`
    with past as (
      select points, expire from rate_limits
      where key = ${key} and expire > ${now} and points > ${most}::bigint),
    added as (
      insert into rate_limits as known select ${key}, 1, ${expire} where not exists (select from past)
      on conflict (key) do update set
        points = case when known.expire > ${now} then known.points + 1 else 1 end,
        expire = case when known.expire > ${now} then known.expire else excluded.expire end
      returning points, expire)
    table past union all table added`,
);

const counterOf = ({ vault }, { what, windowMs }, whose) =>
  vault.hash(`${what} ${windowMs} ${whose}`);

/**
 * Counts one more for `whose`. Gives the `points` in the limit's window, and when they `expire`.
 * Counting stops once past `most`, so that a flood of refused requests writes nothing to disk.
 */
export async function addPoint(unit, limit, whose, most = Number.MAX_SAFE_INTEGER) {
  const now = unit.now.getTime();
  const key = counterOf(unit, limit, whose);
  return (await addAttempt(unit, { key, now, most, expire: now + limit.windowMs }))[0];
}

export const takePointBack = (unit, limit, whose) =>
  sql`
    update rate_limits set points = points - 1 where key = ${counterOf(unit, limit, whose)}
  `.execute(unit.db);

/** Counts one more, for a limit that holds things back quietly where others refuse. */
export const isWithin = async (unit, limit, whose) =>
  (await addPoint(unit, limit, whose)).points <= limit.count;

/**
 * Counts an attempt, and gives a function that takes it back. Call it outside a transaction, so
 * that an attempt that fails still counts.
 */
export async function countAttempts(unit, limits, input) {
  const whose = (limit) => limit.attemptsBy(unit, input);
  for (const limit of limits) {
    const count = await countFor(unit, limit);
    const { points, expire } = await addPoint(unit, limit, whose(limit), count);
    if (points > count && !(await limit.excuses?.(unit)))
      throw refusal(limit, count, expire - unit.now);
  }
  return () => Promise.all(limits.map((limit) => takePointBack(unit, limit, whose(limit))));
}
