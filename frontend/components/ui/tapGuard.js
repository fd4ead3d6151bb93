import { useLayoutEffect, useState } from 'react';
import { GUARD_MS, absorbChange, isSecondTap, noteTap } from './TapShield';

// A smaller shift leaves a finger on the control that it was aimed at.
const MOVED_POINTS = 20;

const controls = new Set();
let surveyDue = false;

/** One control's guard. Not React state, which would reach the control a moment after its change. */
class Control {
  settling = false;
  touched = false;
  strayTouch = false;

  attach = (node) => {
    this.node = node;
  };

  touchDown = () => Object.assign(this, { touched: true, strayTouch: this.settling });

  touchUp = () => Object.assign(this, { touched: false });

  update(changes) {
    Object.assign(this, changes);
    // Tells whatever drives a browser to wait. The `disabled` prop would also drop the focus.
    if (this.node) this.node.ariaDisabled = this.disabled || this.settling ? 'true' : null;
  }

  ignoreTapsBriefly() {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.update({ settling: false }), GUARD_MS);
    this.update({ settling: true, strayTouch: this.touched });
  }

  noteChange() {
    if (!absorbChange() || this.meaning !== undefined) this.ignoreTapsBriefly();
  }
}

/** Finds the controls that have moved. Offsets leave out scrolling and animations. */
function survey() {
  surveyDue = false;
  const tops = new Map();
  function topOf(node) {
    if (node && !tops.has(node)) tops.set(node, node.offsetTop + topOf(node.offsetParent));
    return tops.get(node) ?? 0;
  }
  for (const control of controls) {
    const [x, y] = [control.node?.offsetLeft, topOf(control.node)];
    if (Math.hypot(x - control.x, y - control.y) > MOVED_POINTS) control.noteChange();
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
export const noteUncovered = () => controls.forEach((control) => control.noteChange());

/** The same, for a notice that covered only the band of the window from `top` to `bottom`. */
export function noteBandUncovered(top, bottom) {
  for (const control of controls) {
    control.node?.measureInWindow((_x, y, _width, height) => {
      if (y < bottom && y + height > top) control.noteChange();
    });
  }
}

/**
 * A Pressable's props, such that a tap acts only on what the person could have seen and meant. The
 * control ignores taps for a moment after it was pressed, or has appeared, moved or changed its
 * label unasked. `Touchable` explains the options.
 */
export function useTapGuard(action, { label, meaning, repeatable, disabled }) {
  const [control] = useState(() => new Control());

  useLayoutEffect(() => {
    controls.add(control);
    return () => {
      controls.delete(control);
      clearTimeout(control.timer);
      control.update({ settling: false });
    };
  }, [control]);
  useLayoutEffect(() => control.update({ disabled, meaning }), [control, disabled, meaning]);
  useLayoutEffect(() => control.noteChange(), [control, label, meaning]);
  useShiftsControls();

  function onPress(event) {
    const { pageX: x, pageY: y, timestamp, timeStamp } = event?.nativeEvent ?? {};
    // A phone and a browser spell the time differently.
    const tap = { x, y, at: timestamp ?? timeStamp };
    // A key gives no point, and cannot miss its control. Nor can a screen reader's action.
    const guarded = Boolean(x || y) && !repeatable;
    if (guarded && (control.settling || control.strayTouch || isSecondTap(tap))) return;
    if (guarded) control.ignoreTapsBriefly();
    noteTap(guarded ? tap : null);
    action();
  }

  return {
    ref: control.attach,
    onPressIn: control.touchDown,
    onPressOut: control.touchUp,
    onPress,
  };
}
