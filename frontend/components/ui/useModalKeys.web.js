import { useEffect, useEffectEvent, useState } from 'react';

const FOCUSABLE = 'a[href], input, textarea, [tabindex="0"]';

function keepTabInside(event, panel) {
  const stops = [...panel.querySelectorAll(FOCUSABLE)].filter((stop) => !stop.closest('[inert]'));
  const edge = event.shiftKey ? [panel, stops[0]] : [stops.at(-1)];
  if (!edge.includes(event.target)) return;
  event.preventDefault();
  stops.at(event.shiftKey ? -1 : 0)?.focus();
}

/** Focus moves into the overlay, stays there, and returns afterwards. Escape closes it. */
export function useModalKeys(panelRef, onClose) {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const panel = panelRef.current;
    function onKey(event) {
      if (event.key === 'Escape') close();
      if (event.key === 'Tab') keepTabInside(event, panel);
    }
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
    panel.addEventListener('keydown', onKey);
    return () => {
      panel.removeEventListener('keydown', onKey);
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, [panelRef, opener]);
}
