import { greatCircleKm } from '@ride/common/geo.js';
import { useEffect, useRef, useState } from 'react';

const GLIDE_MS = 1000;
// Further than this is a correction, not a drive.
const JUMP_KM = 2;

/** A point that follows the given one smoothly. */
export function useGlide({ lat, lng }) {
  const [shown, setShown] = useState({ lat, lng });
  const latest = useRef(shown);

  useEffect(() => {
    const from = latest.current;
    const km = greatCircleKm(from, { lat, lng });
    if (km === 0) return undefined;
    const startedAt = Date.now();
    let request;
    function step() {
      const left = km > JUMP_KM ? 0 : Math.max(0, 1 - Math.abs(Date.now() - startedAt) / GLIDE_MS);
      latest.current = { lat: lat + (from.lat - lat) * left, lng: lng + (from.lng - lng) * left };
      setShown(latest.current);
      if (left > 0) request = requestAnimationFrame(step);
    }
    request = requestAnimationFrame(step);
    return () => cancelAnimationFrame(request);
  }, [lat, lng]);

  return shown;
}
