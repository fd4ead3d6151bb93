import { REQUEST_WAIT_MS, REQUESTS_AT_ONCE } from '#common/limits.js';
import { problem } from '../../errors.js';

/*
 * A lane bounds what one caller has under way on this server: `running` pieces of work go at once,
 * and `waiting` more wait up to `waitMs` for a turn. `what` names the work in a refusal.
 */

export const REQUESTS = { what: 'requests', ...REQUESTS_AT_ONCE };
/** Photos are slow to send and fetch, so they must not use up the turns of a ride's requests. */
export const PHOTOS = { what: 'requests with photos', ...REQUESTS_AT_ONCE };
/** A mobile network puts many people behind one address. */
export const PUBLIC_REQUESTS = { what: 'requests from this network', running: 20, waiting: 1000 };

const queuesByLane = new WeakMap();

const tooBusy = ({ what, running }) =>
  problem('too_busy', {
    message: `Too many ${what} at once: the limit is ${running}. Try again in a moment.`,
    retryAfterSeconds: 1,
  });

function awaitTurn(lane, waiters) {
  if (waiters.size >= lane.waiting) throw tooBusy(lane);
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      waiters.delete(start);
      reject(tooBusy(lane));
    }, lane.waitMs ?? REQUEST_WAIT_MS);
    function start() {
      waiters.delete(start);
      clearTimeout(timer);
      resolve();
    }
    waiters.add(start);
  });
}

export async function inLane(lane, caller, work) {
  if (!queuesByLane.has(lane)) queuesByLane.set(lane, new Map());
  const queues = queuesByLane.get(lane);
  if (!queues.has(caller)) queues.set(caller, { running: 0, waiters: new Set() });
  const queue = queues.get(caller);

  if (queue.running < lane.running) queue.running++;
  else await awaitTurn(lane, queue.waiters);
  try {
    return await work();
  } finally {
    const [startNext] = queue.waiters;
    if (startNext) startNext();
    else if (--queue.running === 0) queues.delete(caller);
  }
}
