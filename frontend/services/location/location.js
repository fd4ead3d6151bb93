import { LOCATION_TIMEOUT_MS } from '@ride/common/limits.js';
import { isMissingFix } from '@ride/common/traffic.js';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

// Approximate location is good to a kilometre at best. A precise one is well within this.
const ROUGH_METRES = 500;
const SILENT = { problem: 'silent' };

let pretended = null;

/** For the demo: `locate` and tracking use this point, and no permission, until given null. */
export function pretendToBeAt(point) {
  pretended = point && { lat: point.lat, lng: point.lng };
}

export const pretendedPoint = () => pretended;

const pointOf = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });
const isRough = ({ coords }) => coords.accuracy > ROUGH_METRES;

/** Settles with `fallback` if `work` fails or is still silent after `limitMs`. */
function within(limitMs, work, fallback) {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, limitMs, fallback);
    work.then(resolve, () => resolve(fallback)).finally(() => clearTimeout(timer));
  });
}

// Without `maximumAge`, a browser answers with any old position that it has kept.
const freshFix = (options) => Location.getCurrentPositionAsync({ maximumAge: 0, ...options });

let hasAsked = false;

const allowsOnlyApproximate = ({ ios, android }) =>
  ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';

async function findPermission({ mayAsk, precise }) {
  const held = await Location.getForegroundPermissionsAsync();
  const isEnough = held.status === 'granted' && !(precise && allowsOnlyApproximate(held));
  return isEnough || !mayAsk ? held : Location.requestForegroundPermissionsAsync();
}

async function askForAccess(wanted) {
  const permission = await findPermission(wanted);
  // On Android, this offers to switch location on if it is off.
  if (wanted.mayAsk && permission.status === 'granted') await Location.enableNetworkProviderAsync();
  return permission;
}

async function findPoint(permission, { precise }) {
  if (permission.status !== 'granted') return { problem: 'denied' };
  if (precise && allowsOnlyApproximate(permission)) return { problem: 'approximate' };
  const fix = await freshFix({
    accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
  if (isMissingFix(pointOf(fix))) return SILENT;
  const approximate = allowsOnlyApproximate(permission) || isRough(fix);
  return precise && approximate ? { problem: 'approximate' } : { point: pointOf(fix), approximate };
}

/**
 * Resolves `{point, approximate}` or `{problem: 'denied' | 'silent' | 'approximate'}`.
 * - precise: refuses an approximate location, which is no use for a driver
 * - unprompted: nobody tapped for this, so only the first such call may show a dialog
 */
export async function locate({ precise = false, unprompted = false } = {}) {
  if (pretended) return { point: pretended, approximate: false };
  const wanted = { precise, mayAsk: !(unprompted && hasAsked) };
  hasAsked = true;
  const asking = askForAccess(wanted);
  // A phone's dialog must be answered, so the time limit waits for it. A browser's can be ignored.
  if (Platform.OS !== 'web') await Promise.allSettled([asking]);
  const finding = asking.then((permission) => findPoint(permission, wanted));
  return within(LOCATION_TIMEOUT_MS, finding, SILENT);
}

/** The point of a fix that is good enough to show a passenger, or null. */
export const reportablePointOf = (fix) =>
  isRough(fix) || isMissingFix(pointOf(fix)) ? null : pointOf(fix);

/** Where a driver is now, or null. For repeated use: a phone shows no dialog. */
export async function samplePosition(limitMs) {
  if (pretended) return pretended;
  const options = {
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
    timeout: limitMs,
  };
  return within(limitMs, freshFix(options).then(reportablePointOf), null);
}

/** A page cannot open the browser's settings, so a screen must say where they are instead. */
export const canOpenLocationSettings = Platform.OS !== 'web';

export async function openLocationSettings() {
  if (!canOpenLocationSettings) return;
  const permission = await Location.getForegroundPermissionsAsync();
  // With full permission given, what is missing is the phone's own location switch.
  if (permission.granted && !allowsOnlyApproximate(permission) && Platform.OS === 'android') {
    await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  } else {
    await Linking.openSettings();
  }
}
