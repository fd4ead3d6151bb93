// The widest gaps, in time and on the screen, between the two halves of a double tap.
export const DOUBLE_TAP_MS = 450;
const DOUBLE_TAP_POINTS = 24;

let lastTap = null;

/**
 * Makes an `onPress` that ignores the second half of a double tap, whichever control took the
 * first. It goes by the taps' own times, since a busy phone hands them over late.
 */
export const unlessDoubleTap = (action) => (event) => {
  // A phone and a browser spell the time differently.
  const { pageX: x, pageY: y, timestamp, timeStamp: at = timestamp } = event?.nativeEvent ?? {};
  // A key or a screen reader gives no point, and cannot hit the wrong control.
  if (x || y) {
    const isSoon = lastTap && at - lastTap.at < DOUBLE_TAP_MS;
    if (isSoon && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_POINTS) return;
    lastTap = { x, y, at };
  }
  action();
};
