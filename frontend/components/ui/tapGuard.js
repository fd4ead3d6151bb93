import { useLayoutEffect, useRef, useState } from 'react';
import { GUARD_MS, absorbChange, noteTap } from './TapShield';

// A smaller shift leaves a finger on the control that it was aimed at.
const MOVED_POINTS = 20;

const controls = new Set();
let surveyDue = false;

/** Finds the controls that have moved. Offsets leave out scrolling and animations. */
function survey() {
  surveyDue = false;
  const tops = new Map();
  function topOf(node) {
    if (node && !tops.has(node)) tops.set(node, node.offsetTop + topOf(node.offsetParent));
    return tops.get(node) ?? 0;
  }
  for (const control of controls) {
    const [x, y] = [control.ref.current?.offsetLeft, topOf(control.ref.current)];
    if (Math.hypot(x - control.x, y - control.y) > MOVED_POINTS) control.onChange();
    Object.assign(control, { x, y });
  }
}

function surveySoon() {
  if (!surveyDue) queueMicrotask(survey);
  surveyDue = true;
}

/** For a part that pushes controls about as it comes, changes or goes. */
export const useShiftsControls = () =>
  useLayoutEffect(() => {
    surveySoon();
    return surveySoon;
  });

/** Call when a sheet or screen goes, as whatever it covered has in effect just appeared. */
export const noteUncovered = () => controls.forEach((control) => control.onChange());

/**
 * A Pressable's props, such that a tap acts only on what the person could have seen and meant. The
 * control ignores taps for a moment after it was pressed, or has appeared, moved or changed its
 * label unasked. `Touchable` explains the options.
 */
export function useTapGuard(action, { label, meaning, repeatable, disabled }) {
  const ref = useRef(null);
  const [unsettledAt, setUnsettledAt] = useState(null);
  const settling = unsettledAt !== null;
  const touch = useRef({ stray: false });

  useLayoutEffect(() => {
    function onChange() {
      if (absorbChange() && meaning === undefined) return;
      if (touch.current.down) touch.current.stray = true;
      setUnsettledAt(performance.now());
    }
    const control = { ref, onChange };
    controls.add(control);
    onChange();
    return () => controls.delete(control);
  }, [label, meaning]);

  useShiftsControls();

  useLayoutEffect(() => {
    if (unsettledAt === null) return;
    const timer = setTimeout(() => setUnsettledAt(null), GUARD_MS);
    return () => clearTimeout(timer);
  }, [unsettledAt]);

  // Tells whatever drives a browser to wait. The `disabled` prop would also drop the focus.
  useLayoutEffect(() => {
    if (ref.current) ref.current.ariaDisabled = disabled || settling ? 'true' : null;
  }, [disabled, settling]);

  function onPress(event) {
    const { pageX, pageY } = event?.nativeEvent ?? {};
    const stray = settling || touch.current.stray;
    touch.current = { stray: false };
    // A key or a screen reader gives no point, and cannot miss its control.
    const guarded = Boolean(pageX || pageY) && !repeatable;
    if (guarded && stray) return;
    if (guarded) setUnsettledAt(performance.now());
    noteTap(guarded ? { x: pageX, y: pageY } : null);
    action();
  }

  return {
    ref,
    onPress,
    onPressIn: () => (touch.current = { down: true, stray: settling }),
    onPressOut: () => (touch.current.down = false),
  };
}
