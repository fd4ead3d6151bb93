import { lockUsers } from '../work/users.js';
import { transactEach } from '../work/unit.js';

// Enough to share the cost of each statement, and few enough that no request waits long behind it.
const PEOPLE_AT_ONCE = 100;

/** In id order, which is the order in which people are locked. */
export function batchesOf(userIds) {
  const ids = [...new Set(userIds)].sort();
  const batches = [];
  while (ids.length) batches.push(ids.splice(0, PEOPLE_AT_ONCE));
  return batches;
}

/** Runs `work(unit, users)` on those whose `id` a query selects, each batch locked in a transaction. */
export async function visitInBatches(parts, query, work) {
  const batches = batchesOf((await query.execute()).map(({ id }) => id));
  await transactEach(parts, batches, async (unit, ids) => work(unit, await lockUsers(unit, ids)));
}
