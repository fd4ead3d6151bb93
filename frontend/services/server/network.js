import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { apiAddress } from './address';

/** Asks again now, rather than at the next routine check. */
export const recheckConnection = () => NetInfo.refresh();

/** "Online" means that our own backend answers; no other host is ever asked. */
export function watchConnection(onChange) {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiAddress}/health`,
    reachabilityMethod: 'GET',
    // A 503 is our backend too, saying that a part of it is down.
    reachabilityTest: async (response) => response.ok || response.status === 503,
    reachabilityShortTimeout: 3000,
  });
  if (Platform.OS === 'web') {
    // NetInfo misses these events in browsers that also have navigator.connection.
    window.addEventListener('online', recheckConnection);
    window.addEventListener('offline', recheckConnection);
  }
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    // It is null while a check is under way.
    if (typeof isInternetReachable === 'boolean') onChange(isInternetReachable);
  });
}
