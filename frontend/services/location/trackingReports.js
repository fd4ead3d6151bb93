import { api } from '../server/api';
import { samplePosition } from './location';

export const REPORT_EVERY_MS = 5000;
const MIN_GAP_MS = 4000;
// iOS can take 10 seconds to give up on a precise fix and settle for a rough one.
const SAMPLE_LIMIT_MS = 15_000;
const REFUSALS = [401, 403];

const newRun = () => ({ timer: null, sampling: false, sending: false, sentAt: -Infinity });

/**
 * Reports the driver's position on a beat, moving or not. Each beat takes a new fix, so reports
 * end when fixes do. `onActive(boolean)` is called on every beat and on stopping.
 */
export function createReporter(onActive = () => {}) {
  // Not null at first: the system can start the app just to deliver a position.
  let run = newRun();

  const isDue = (current) =>
    current !== null &&
    current === run &&
    !current.sending &&
    // The device's clock can be set back.
    Math.abs(Date.now() - current.sentAt) >= MIN_GAP_MS;

  async function report(point, current = run) {
    if (!isDue(current)) return;
    Object.assign(current, { sending: true, sentAt: Date.now() });
    const unwanted = await api.put('/me/position', point).then(
      (reply) => reply?.tracking === false,
      (error) => REFUSALS.includes(error.status),
    );
    current.sending = false;
    // A late answer to an earlier run must not stop the one that replaced it.
    if (unwanted && current === run) await stop();
  }

  async function beat() {
    const current = run;
    onActive(true);
    if (current.sampling || !isDue(current)) return;
    current.sampling = true;
    const point = await samplePosition(SAMPLE_LIMIT_MS);
    current.sampling = false;
    if (point) await report(point, current);
  }

  /** Returns false if it was running already. */
  function start() {
    if (run?.timer) return false;
    run = { ...newRun(), timer: setInterval(beat, REPORT_EVERY_MS) };
    beat();
    return true;
  }

  async function stop() {
    clearInterval(run?.timer);
    run = null;
    await onActive(false);
  }

  return { start, stop, report };
}
