import { REQUESTS_AT_ONCE } from '#common/limits.js';
import { ApiError } from '../../errors.js';
import { isDatabaseOutage } from '../../database/outages.js';
import { inTransaction } from '../../database/transaction.js';
import { inLane } from './lanes.js';

/*
 * A service takes a unit of work: the server's parts, plus `user` (null for the server itself)
 * and `now`. In a transaction, `db` is that transaction, and the unit has its `connection`
 * and `afterCommit`. Winning a lock moves `now` on, so read it after locking.
 * A job's parts have `stopping`, a signal that the server is shutting down.
 */

const DEADLOCK_DETECTED = '40P01';
const TRIES = 3;

// An account's changes queue for the lock on its row. Queuing here, they hold no connections.
const CHANGES = { what: 'changes', running: 2, waiting: 2 * REQUESTS_AT_ONCE.running };

/** Call after waiting for a lock, since a deadline may have passed meanwhile. */
export function readClockAgain(unit) {
  unit.now = unit.clock.now();
}

// On Node 20, `{ ...parts, user }` gives every unit a shape of its own, which slows all that reads it.
export const unitOf = (parts, user, more) =>
  Object.assign({}, parts, { user, now: parts.clock.now() }, more);

export const withoutTransaction = (parts, user, work) => work(unitOf(parts, user));

async function runEach(effects, logger) {
  for (const effect of effects) {
    try {
      await effect();
    } catch (err) {
      logger.error({ err }, 'A follow-up to a transaction failed');
    }
  }
}

async function attempt(parts, user, work) {
  const effects = [];
  const afterCommit = (effect) => effects.push(effect);
  const commit = () =>
    inTransaction(parts.pool, ({ db, connection }) =>
      work(unitOf(parts, user, { db, connection, afterCommit })),
    );
  const result = await (user ? inLane(CHANGES, user.id, commit) : commit());
  await runEach(effects, parts.logger);
  if (result instanceof ApiError) throw result;
  return result;
}

/**
 * Work that throws is undone. Work that returns an ApiError is kept, and then that is thrown.
 * A change that spreads to other people's rows can deadlock, and the loser then runs again.
 */
export const transact = (parts, user, work, triesLeft = TRIES) =>
  attempt(parts, user, work).catch((error) => {
    if (error.code !== DEADLOCK_DETECTED || triesLeft === 1) throw error;
    parts.logger.warn({ err: error }, 'A transaction lost a deadlock, and runs again');
    return transact(parts, user, work, triesLeft - 1);
  });

/**
 * For jobs: one transaction of the server's own per item, so that a faulty item holds up no others.
 * An outage or a shutdown leaves the rest to the next run.
 */
export async function transactEach(parts, items, work) {
  for (const item of items) {
    if (parts.stopping?.aborted) return;
    await transact(parts, null, (unit) => work(unit, item)).catch((err) => {
      if (isDatabaseOutage(err)) throw err;
      parts.logger.error({ err }, 'An item of a job failed');
    });
  }
}
