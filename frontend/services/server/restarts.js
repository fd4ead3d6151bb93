// Tells a restart of the server, which cuts off every phone, from this phone's own trouble.
import { rejoinDelay, RETRY_MS } from '@ride/common/traffic.js';

// A socket that died while the app slept, or on the previous network, can be noticed this late.
const NOTICED_WITHIN_MS = 3000;

let deviceChangedAt = 0;
let restart = null;
let pendingRejoin = null;

export const isAfterRestart = () => Boolean(restart);

/** How long to wait before trying the server again. */
export const retryDelay = () => (restart ? rejoinDelay(restart.onRide) : RETRY_MS);

export function cancelRejoin() {
  clearTimeout(pendingRejoin?.timer);
  pendingRejoin = null;
}

/** Calls `rejoin` after that wait, or as soon as the device changes. */
export function rejoinLater(rejoin) {
  function run() {
    cancelRejoin();
    rejoin();
  }
  cancelRejoin();
  pendingRejoin = { run, timer: setTimeout(run, retryDelay()) };
}

/** The phone's network has changed, or the app has returned from the background. */
export function noteDeviceChange() {
  deviceChangedAt = Date.now();
  restart = null;
  pendingRejoin?.run();
}

/** A server that stops closes its sockets, whereas a weak signal makes them time out. */
export function noteSocketLost(reason, { onRide }) {
  const wasClosed = reason === 'transport close' || reason === 'transport error';
  restart = wasClosed && Date.now() - deviceChangedAt > NOTICED_WITHIN_MS ? { onRide } : null;
}

export function noteSocketOpened() {
  deviceChangedAt = 0;
  restart = null;
}
