import { ApiError } from '../errors.js';
import { inTransaction } from '../database/transaction.js';

/*
 * A service takes a unit of work: the server's parts, plus `user` (null for the server itself)
 * and `now`. In a transaction, `db` is that transaction, and the unit has its `connection`,
 * `sendAhead` and `afterCommit`.
 */

const DEADLOCK_DETECTED = '40P01';
const TRIES = 3;

export const withoutTransaction = (parts, user, work) =>
  work({ ...parts, user, now: parts.clock.now() });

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
  const afterCommit = [];
  const result = await inTransaction(parts.pool, (transaction) =>
    work({
      ...parts,
      ...transaction,
      user,
      now: parts.clock.now(),
      afterCommit: (effect) => afterCommit.push(effect),
    }),
  );
  await runEach(afterCommit, parts.logger);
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
    return transact(parts, user, work, triesLeft - 1);
  });

/** One transaction of the server's own per item, so that one failure holds up no others. */
export const transactEach = (parts, items, work) =>
  runEach(
    items.map((item) => () => transact(parts, null, (unit) => work(unit, item))),
    parts.logger,
  );
