// A busy server refuses tiles. An image cannot tell that from a missing tile, so tries are few.
const WAITS_MS = [3000, 10_000, 30_000];

/** Asks again after a tile's nth failure, at a moment that differs between phones. Gives the timer. */
export function retryTile(failures, load) {
  const waitMs = WAITS_MS[failures - 1];
  return waitMs && setTimeout(load, waitMs * (1 + Math.random()));
}
