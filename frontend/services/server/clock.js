// A Date header counts whole seconds and ages in transit, so a small difference means nothing.
const TOLERANCE_MS = 2500;

let offset = 0;
const listeners = new Set();

export const clockOffset = () => offset;

/** The server's time in milliseconds, so that a wrong phone clock cannot bend a countdown. */
export const serverNow = () => Date.now() + offset;

export function noteServerTime(dateHeader) {
  const measured = Date.parse(dateHeader) + 500 - Date.now();
  if (Math.abs(measured - offset) > TOLERANCE_MS) {
    offset = measured;
    listeners.forEach((listener) => listener());
  }
}

/** Calls back when the offset changes. Returns a way to stop. */
export function onClockCorrected(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;
