import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and about what it takes to see a change and hold back. */
export const GUARD_MS = 450;
const RADIUS = 36;

let justTapped = false;
let lastTap = null;
let tapTimer;
let shieldTimer;
let showAt = null;

function keepUp() {
  clearTimeout(shieldTimer);
  if (showAt) shieldTimer = setTimeout(showAt, GUARD_MS, null);
}

/** Records that the person has just acted, and shields the spot of their `tap`, `{x, y, at}`. */
export function noteTap(tap = null) {
  lastTap = tap;
  justTapped = true;
  // A timer, not a clock, so that a slow phone's long render still counts as the tap's result.
  clearTimeout(tapTimer);
  tapTimer = setTimeout(() => (justTapped = false), GUARD_MS);
  showAt?.(tap);
  keepUp();
}

/** Whether a tap was made under the shield. A busy phone may hand it over only after that has gone. */
export const isSecondTap = ({ x, y, at }) =>
  at - lastTap?.at < GUARD_MS && Math.hypot(x - lastTap.x, y - lastTap.y) < RADIUS;

/**
 * Whether a change on screen is the prompt result of the person's own tap. They expect such a
 * change, so only the spot under their finger needs guarding, and the shield stays up for it.
 */
export function absorbChange() {
  if (justTapped) keepUp();
  return justTapped;
}

/** An unseen patch over the last tap, which takes a second tap from whatever is now beneath. */
export function TapShield() {
  const [point, setPoint] = useState(null);
  // A browser aims its click as the finger lifts, so the patch must outlast a touch.
  const [held, setHeld] = useState(null);
  useEffect(() => {
    showAt = setPoint;
    return () => (showAt = null);
  }, []);

  const centre = point ?? held;
  if (!centre) return null;
  return (
    <View style={styles.screen}>
      <View
        testID="tap-shield"
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => setHeld(centre)}
        onResponderEnd={() => setHeld(null)}
        onResponderTerminate={() => setHeld(null)}
        onTouchEnd={(event) => event.preventDefault()}
        style={[styles.patch, { left: centre.x - RADIUS, top: centre.y - RADIUS }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  patch: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, userSelect: 'none' },
});
