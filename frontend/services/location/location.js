import { LOCATION_TIMEOUT_MS } from '@ride/common/limits.js';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

let pretended = null;

/** For the demo: `locate` and tracking use this point, and no permission, until given null. */
export function pretendToBeAt(point) {
  pretended = point && { lat: point.lat, lng: point.lng };
}

export const pretendedPoint = () => pretended;

export const pointOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** Settles with `fallback` if `work` fails or is still silent after `limitMs`. */
function within(limitMs, work, fallback) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs, fallback);
    work.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}

// Without `maximumAge`, a browser answers with any old position that it has kept.
const freshPoint = async (options) =>
  pointOf(await Location.getCurrentPositionAsync({ maximumAge: 0, ...options }));

async function askAndLocate() {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') return { problem: 'denied' };
  return { point: await freshPoint({ accuracy: Location.Accuracy.Balanced }) };
}

/** Asks for permission, then resolves `{point}` or `{problem: 'denied' | 'silent'}`. */
export async function locate() {
  if (pretended) return { point: pretended };
  return within(LOCATION_TIMEOUT_MS, askAndLocate(), { problem: 'silent' });
}

/** Where the device is now, or null. For repeated use: a phone shows no dialog. */
export async function samplePosition(limitMs) {
  if (pretended) return pretended;
  const options = {
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
    timeout: limitMs,
  };
  return within(limitMs, freshPoint(options), null);
}

/** A page cannot open the browser's settings, so a screen must say where they are instead. */
export const canOpenLocationSettings = Platform.OS !== 'web';

export async function openLocationSettings() {
  if (!canOpenLocationSettings) return;
  const { granted } = await Location.getForegroundPermissionsAsync();
  // With permission given, what is missing is the phone's own location switch.
  if (granted && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
