import { dateIn } from '@ride/common/calendar.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { useEffect, useState } from 'react';
import { useUser } from '../context/session';
import { onClockCorrected, serverNow } from '../services/clock';

/** The server's time in milliseconds, ticking. */
export function useNow(everyMs = 1000) {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = () => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    const stopListening = onClockCorrected(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}

/** A value once it has stopped changing, for searching as someone types. */
export function useSettled(value, delayMs = 250) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

/** Today's date in the user's zone, which is the one that the server judges dates by. */
export function useToday() {
  const { timeZone } = useUser();
  return dateIn(new Date(useNow(MINUTE_MS)), timeZone);
}
