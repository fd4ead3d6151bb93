import { MINUTE_MS } from '@ride/common/limits.js';
import { ApiError, asUnconfirmed, isUnanswered } from './apiError';
import { newId } from './ids';

const REPEAT_AFTER_MS = [250, 750];
// By now the person has waited long enough, and may no longer want it.
const REPEAT_WITHIN_MS = 20_000;
// Later than this, the same request is more likely a new wish than a retry.
const DOUBT_LASTS_MS = 30 * MINUTE_MS;

const EARLIER_TRY_ARRIVED = {
  code: 'earlier_try_arrived',
  message:
    'Your earlier try did go through, so this one was not saved. Check what is there before you send it again.',
};

/** The writes that the server may or may not have made, as `{method, path, key, at}`. */
let doubts = [];

/** Whether `next` may undo an unconfirmed write. If so, sending that again is no longer a retry. */
const overtakes = (next, { method, path }) => method !== 'post' || next.path.startsWith(`${path}/`);

async function repeatUntilAnswered(send, [delay, ...laterDelays], deadline) {
  try {
    return await send();
  } catch (error) {
    if (!isUnanswered(error)) throw error;
    if (!delay || Date.now() > deadline) throw asUnconfirmed(error);
    await new Promise((resolve) => setTimeout(resolve, delay));
    return repeatUntilAnswered(send, laterDelays, deadline);
  }
}

/** Asks again after a lost reply. The key makes the server answer it without writing again. */
export const writeWithKey = (key, send) =>
  repeatUntilAnswered(() => send(key), REPEAT_AFTER_MS, Date.now() + REPEAT_WITHIN_MS);

/**
 * Chooses the key for `send(key)`: a new one, unless this write's last try is still in doubt.
 * If that try arrived and `isOver(record)` says that what it made has ended, this is a new write.
 */
export async function writeOnce(write, send) {
  const { method, path, isOver } = write;
  doubts = doubts.filter(({ at }) => Date.now() - at < DOUBT_LASTS_MS);
  const doubt = doubts.find((other) => other.method === method && other.path === path);
  doubts = doubts.filter((other) => other !== doubt && !overtakes(write, other));
  const key = doubt?.key ?? newId();
  try {
    const record = await writeWithKey(key, send);
    return doubt && isOver?.(record) ? writeOnce(write, send) : record;
  } catch (error) {
    if (error.code !== 'idempotency_key_reused') {
      if (doubt || error.unsure || error.status >= 500)
        doubts.push({ ...write, key, at: Date.now() });
      throw error;
    }
    // The doubtful try arrived, and this one differs. A second POST would make a near duplicate.
    if (method === 'post' && !isOver) throw new ApiError(EARLIER_TRY_ARRIVED, error.status);
    return writeOnce(write, send);
  }
}
