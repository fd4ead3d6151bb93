import { setImmediate } from 'node:timers/promises';

/**
 * Gathers the keys asked for in one turn of the event loop into one call of `readMany`, which
 * gives a Map. Nothing is remembered: every read starts after the call that asked for it.
 */
export function batched(readMany) {
  let open;
  return async (key) => {
    open ??= {
      keys: new Set(),
      found: setImmediate().then(() => {
        const { keys } = open;
        open = undefined;
        return readMany([...keys]);
      }),
    };
    open.keys.add(key);
    return (await open.found).get(key);
  };
}
