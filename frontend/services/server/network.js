import NetInfo from '@react-native-community/netinfo';
import { AppState, Platform } from 'react-native';
import { apiAddress } from './address';
import { noteDeviceChange, retryDelay } from './restarts';

const PROBE_LIMIT_MS = 15_000;

/** A 503 of ours counts as an answer. A proxy's error page or a hotspot's sign-in page does not. */
async function serverAnswers(probe) {
  const timer = setTimeout(() => probe.abort(), PROBE_LIMIT_MS);
  try {
    const reply = await fetch(`${apiAddress}/health`, { signal: probe.signal });
    const { data, error } = await reply.json();
    return Boolean(data?.status ?? error?.code);
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

let listener, latestProbe, retryTimer;

function stopProbing() {
  clearTimeout(retryTimer);
  latestProbe?.abort();
  latestProbe = null;
}

async function probeAfresh() {
  stopProbing();
  const probe = (latestProbe = new AbortController());
  const online = await serverAnswers(probe);
  if (probe !== latestProbe) return;
  latestProbe = null;
  if (!online) retryTimer = setTimeout(probeAfresh, retryDelay());
  listener(online);
}

/** For when a request gets no reply. While all is well, nothing is asked on a timer. */
export function recheckConnection() {
  if (listener && !latestProbe) probeAfresh();
}

function onNetworkChange(callback) {
  if (Platform.OS !== 'web') {
    // Left on, NetInfo's own check would call a Google address.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(callback);
  }
  // NetInfo misses these events in browsers that also have navigator.connection.
  const events = ['online', 'offline'];
  events.forEach((name) => window.addEventListener(name, callback));
  callback();
  return () => events.forEach((name) => window.removeEventListener(name, callback));
}

/**
 * "Online" means that our own backend answers. The system only says when to ask again: on Android,
 * NetInfo's `isInternetReachable` is the system's verdict, whatever it is configured to probe.
 */
export function watchConnection(onChange) {
  listener = onChange;
  function onDeviceChange() {
    noteDeviceChange();
    probeAfresh();
  }
  const stopListening = onNetworkChange(onDeviceChange);
  const waking = AppState.addEventListener('change', (state) => {
    if (state === 'active') onDeviceChange();
  });
  return () => {
    stopListening();
    waking.remove();
    stopProbing();
    listener = null;
  };
}
