import { OFFER_SILENCE_MS } from '@ride/common/limits.js';
import { FIX_EVERY_MS, isWorthReporting } from '@ride/common/traffic.js';
import { api } from '../server/api';
import { queryClient } from '../server/queryClient';
import { samplePosition } from './location';

// iOS can take 10 seconds to give up on a precise fix and settle for a rough one.
const SAMPLE_LIMIT_MS = 15_000;
const REFUSALS = [401, 403];

const newRun = () => ({ timer: null, sampling: false, sending: false, onRide: false });

const refreshOffer = () => queryClient.invalidateQueries({ queryKey: ['me', 'offer'] });

/**
 * Reads the position at intervals, and sends those that `isWorthReporting`. An old one is never sent
 * again, so a phone that loses its position falls silent. `onActive(true)` is called at every
 * interval, and `onActive(false)` on stopping.
 */
export function createReporter(onActive = () => {}) {
  // Not null at first: the system can start the app just to deliver a position.
  let run = newRun();

  async function send(current, { at, ...point }) {
    try {
      const { tracking, onRide } = await api.put('/me/position', point, { bestEffort: true });
      current.lastSent = { at, ...point, onRide };
      return tracking;
    } catch (error) {
      return !REFUSALS.includes(error.status);
    }
  }

  async function report(point, current = run) {
    const fix = { ...point, at: Date.now() };
    if (!current || current !== run || current.sending) return;
    const { lastSent } = current;
    // With no screen open, only the server's last reply knows of a ride.
    if (!isWorthReporting(fix, { lastSent, onRide: current.onRide || lastSent?.onRide })) return;
    current.sending = true;
    const wanted = await send(current, fix);
    current.sending = false;
    // A late answer to an earlier run must not stop the one that replaced it.
    if (wanted || current !== run) return;
    refreshOffer();
    await stop();
  }

  // No event says that an offer has gone silent, or come back.
  function noticeSilence(current) {
    const heardAt = current.lastSent?.at ?? current.startedAt;
    const silent = Date.now() - heardAt > OFFER_SILENCE_MS + FIX_EVERY_MS;
    if (silent !== current.silent && (silent || current.lastSent)) {
      current.silent = silent;
      refreshOffer();
    }
  }

  async function beat() {
    const current = run;
    onActive(true);
    if (current.sampling) return;
    current.sampling = true;
    const point = await samplePosition(SAMPLE_LIMIT_MS);
    current.sampling = false;
    if (point) await report(point, current);
    noticeSilence(current);
  }

  /** Call it again when `onRide` changes. Returns false if it was running already. */
  function start({ onRide = false } = {}) {
    const isNew = !run?.timer;
    if (isNew) run = { ...newRun(), startedAt: Date.now(), timer: setInterval(beat, FIX_EVERY_MS) };
    run.onRide = onRide;
    beat();
    return isNew;
  }

  async function stop() {
    clearInterval(run?.timer);
    run = null;
    await onActive(false);
  }

  return { start, stop, report };
}
