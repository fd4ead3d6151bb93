import { isDatabaseOutage } from '../../database/outages.js';
import { lockUsers } from '../work/users.js';
import { transact, transactEach } from '../work/unit.js';

// Enough to share the cost of each statement, and few enough that no request waits long behind it.
const PEOPLE_AT_ONCE = 100;

/** In id order, which is the order in which people are locked. */
export function batchesOf(userIds) {
  const ids = [...new Set(userIds)].sort();
  const batches = [];
  while (ids.length) batches.push(ids.splice(0, PEOPLE_AT_ONCE));
  return batches;
}

/**
 * Runs `work(unit, users)` on those whose `id` a query selects, each batch locked in a transaction.
 * A batch that fails is run again one by one, so that a faulty wallet costs the others nothing.
 */
export async function visitInBatches(parts, query, work) {
  const visit = async (unit, ids) => work(unit, await lockUsers(unit, ids));
  for (const ids of batchesOf((await query.execute()).map(({ id }) => id))) {
    if (parts.stopping?.aborted) return;
    await transact(parts, null, (unit) => visit(unit, ids)).catch((error) => {
      if (isDatabaseOutage(error)) throw error;
      return transactEach(parts, ids, (unit, id) => visit(unit, [id]));
    });
  }
}
