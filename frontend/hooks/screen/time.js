import { dateIn } from '@ride/common/calendar.js';
import { MINUTE_MS } from '@ride/common/limits.js';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useUser } from '../../context/session';
import { clockOffset, onClockCorrected } from '../../services/server/clock';

/** The server's time in milliseconds, ticking. */
export function useNow(everyMs = 1000) {
  const offset = useSyncExternalStore(onClockCorrected, clockOffset);
  const [deviceNow, setDeviceNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setDeviceNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return deviceNow + offset;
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
