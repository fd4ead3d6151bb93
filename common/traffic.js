// What the app sends unasked. The benchmark's city follows the same rules.
import { greatCircleKm } from './geo.js';
import { MINUTE_MS, SECOND_MS } from './limits.js';

/** How often a working driver's phone takes a fix. */
export const FIX_EVERY_MS = 5 * SECOND_MS;
export const SEARCH_AGAIN_MS = 4 * SECOND_MS;
export const QUEUE_POLL_MS = 15 * SECOND_MS;
/** How often a phone that has lost its own signal tries the server. */
export const RETRY_MS = 3 * SECOND_MS;

export const SOCKET_OPTIONS = {
  transports: ['websocket'],
  // The app chooses when to try again.
  reconnection: false,
};

/**
 * A network that blocks WebSockets may just stay silent, and polling waits for this verdict. But
 * after a restart the silence is a queue, and phones that left it to try again would lengthen it.
 */
export const connectTimeout = (afterRestart) => (afterRestart ? 40 : 8) * SECOND_MS;

const RECHECK_MS = 5 * SECOND_MS;
// A timer and the system both bring fixes, and neither is punctual.
const MIN_REPORT_GAP_MS = FIX_EVERY_MS - SECOND_MS;
// One report can be lost before the offer goes silent.
const PARKED_REPORT_MS = 45 * SECOND_MS;
// Offers show a position no more exactly than this.
const NOTICEABLE_MOVE_KM = 0.1;

/** A phone with no fix can give exactly 0,0. */
export const isMissingFix = ({ lat, lng }) => lat === 0 && lng === 0;

/**
 * Whether a fix, `{lat, lng, at}` with `at` in milliseconds, is worth sending. `lastSent` is the
 * last one that the server took, if any.
 */
export function isWorthReporting(fix, { lastSent, onRide }) {
  if (!lastSent) return true;
  // The device's clock can be set back.
  const gapMs = Math.abs(fix.at - lastSent.at);
  const isNews = onRide || greatCircleKm(fix, lastSent) >= NOTICEABLE_MOVE_KM;
  return gapMs >= (isNews ? MIN_REPORT_GAP_MS : PARKED_REPORT_MS);
}

/** How often to ask for what the socket would tell: never, while it is connected. */
export const recheckInterval = (socketConnected) => !socketConnected && RECHECK_MS;

const between = (least, most) => least + Math.random() * (most - least);

/** A restart cuts off every phone at once, so each comes back at a random moment, rides first. */
export const rejoinDelay = (onRide) => between(SECOND_MS, (onRide ? 5 : 15) * SECOND_MS);

/** How long after that a phone asks whether it missed any news. */
export const catchUpDelay = () => between(20 * SECOND_MS, 2 * MINUTE_MS);

/** Failed tries at the socket before polling, which would slow a server that has just restarted. */
export const TRIES_BEFORE_POLLING = 2;
