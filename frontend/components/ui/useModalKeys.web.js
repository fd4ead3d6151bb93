import { useEffect, useEffectEvent, useState } from 'react';

const FOCUSABLE = 'a[href], input, textarea, [tabindex="0"]';

const openPanels = [];

function keepTabInside(event, panel) {
  const stops = [...panel.querySelectorAll(FOCUSABLE)].filter((stop) => !stop.closest('[inert]'));
  const edge = event.shiftKey ? [panel, stops[0]] : [stops.at(-1)];
  if (panel.contains(event.target) && !edge.includes(event.target)) return;
  event.preventDefault();
  stops.at(event.shiftKey ? -1 : 0)?.focus();
}

/** Focus moves into the overlay, stays there, and returns afterwards. Escape and Back close it. */
export function useModalKeys(panelRef, onClose) {
  const close = useEffectEvent(onClose);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const panel = panelRef.current;
    const listening = new AbortController();
    // On the document, because a button that disables itself drops the focus out of the panel.
    const whileOnTop = (target, name, listener) =>
      target?.addEventListener(name, (event) => openPanels.at(-1) === panel && listener(event), {
        capture: true,
        signal: listening.signal,
      });

    whileOnTop(document, 'keydown', (event) => {
      if (event.key === 'Escape') close();
      if (event.key === 'Tab') keepTabInside(event, panel);
    });
    whileOnTop(window.navigation, 'navigate', (event) => {
      if (!event.userInitiated || event.navigationType !== 'traverse') return;
      event.preventDefault();
      close();
    });

    openPanels.push(panel);
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
    return () => {
      listening.abort();
      openPanels.splice(openPanels.indexOf(panel), 1);
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    };
  }, [panelRef, opener]);
}
