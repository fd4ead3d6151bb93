import { useState } from 'react';
import { fitView } from './camera';

const pointNow = (point) => (typeof point === 'function' ? point() : point);

/**
 * Decides where the map should look. `target` changes identity only when the map should move.
 * Call `keep(view)` when the user has moved it, so that a change of overlays does not undo that.
 */
export function useFraming({ frame, frameKey, area, holdsPin, closest }) {
  const subject = `${frameKey} ${frame.length > 0}`;
  const size = `${area.width} ${area.height}`;
  const cover = `${area.top} ${area.bottom}`;
  const framed = () => ({
    subject,
    size,
    cover,
    target: fitView(frame.map(pointNow), area, closest),
    chosen: null,
  });
  const [state, setState] = useState(framed);

  if (subject !== state.subject) setState(framed());
  else if (size !== state.size || cover !== state.cover) {
    // A pin that the user has placed stays put even through a resize.
    const stays = state.chosen && (holdsPin || size === state.size);
    setState(stays ? { ...state, size, cover, target: { ...state.chosen } } : framed());
  }

  return { target: state.target, keep: (chosen) => setState((last) => ({ ...last, chosen })) };
}
