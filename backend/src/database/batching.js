import { setImmediate } from 'node:timers/promises';

/**
 * Gathers the keys that a server asks for in one turn of the event loop into calls of
 * `readMany(unit, keys)`, which gives a Map. A call takes at most `most` keys, and runs in no
 * transaction. Nothing is remembered: every read starts after the call that asked for it.
 */
export function batched(readMany, most = Infinity) {
  const openByPool = new WeakMap();

  function openBatch({ db, pool, clock }) {
    const keys = new Set();
    const found = setImmediate().then(() => {
      openByPool.delete(pool);
      return readMany({ db, pool, now: clock.now() }, [...keys]);
    });
    return openByPool.set(pool, { keys, found }).get(pool);
  }

  return async (parts, key) => {
    const open = openByPool.get(parts.pool);
    const { keys, found } = open && open.keys.size < most ? open : openBatch(parts);
    keys.add(key);
    return (await found).get(key);
  };
}
