// On a touch screen, the return key is how people put the keyboard away.
const hasKeyboard = !window.matchMedia('(pointer: coarse)').matches;

/** Props for a one-line field, in which Enter calls `action` and the focus stays. */
export const onEnter = (action) => hasKeyboard && { onSubmitEditing: action, blurOnSubmit: false };

/** Props for a switch, radio or checkbox, which React Native for Web presses with Enter only. */
export const onSpace = (action) => ({
  onKeyDown(event) {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) action();
  },
});
