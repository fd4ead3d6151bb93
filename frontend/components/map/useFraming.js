import { useRef, useState } from 'react';
import { fitView, showsClearly } from './camera';

// The map follows a car once that is `SLACK` points too near an edge, or the trip would still fit
// with `ZOOM_SLACK` more zoom.
const SLACK = 6;
const ZOOM_SLACK = 0.75;

const pointNow = (point) => (typeof point === 'function' ? point() : point);

/**
 * Decides where the map should look. `target` changes identity only when the map should move.
 * - `grab()`, then `keep(view)`: the user has begun to move the map, and has left it there
 * - `follow()`: a point of the frame has moved
 */
export function useFraming({ frame, frameKey, area, holdsPin, closest }) {
  const subject = `${frameKey} ${frame.length > 0}`;
  const size = `${area.width} ${area.height}`;
  const cover = JSON.stringify([area.top, area.bottom, area.corner]);
  const points = () => frame.map(pointNow).filter(Boolean);
  const framed = () => ({
    subject,
    size,
    cover,
    closest,
    target: fitView(points(), area, closest),
    chosen: null,
  });
  const [state, setState] = useState(framed);
  const held = useRef(false);

  // The map zooms out by itself where it has no streets, but never back in: zooming out can bring
  // streets into sight, and it would then bounce between the two views.
  const isTooClose = closest < state.closest && !state.chosen;
  if (subject !== state.subject || isTooClose) setState(framed());
  else if (size !== state.size || cover !== state.cover) {
    // A pin that the user has placed stays put even through a resize.
    const stays = state.chosen && (holdsPin || size === state.size);
    setState(stays ? { ...state, size, cover, target: { ...state.chosen } } : framed());
  }

  function follow() {
    if (held.current || state.chosen) return;
    const target = { ...fitView(points(), area, closest), gently: true };
    const isGoodEnough =
      target.zoom - state.target.zoom < ZOOM_SLACK &&
      showsClearly(points(), state.target, area, SLACK);
    if (!isGoodEnough) setState({ ...state, target });
  }

  return {
    target: state.target,
    follow,
    grab() {
      held.current = true;
    },
    keep(chosen) {
      held.current = false;
      setState((last) => ({ ...last, chosen }));
    },
  };
}
