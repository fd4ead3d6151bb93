// Imported at the app's entry: the system can run the task below with no screen mounted.
import { FIX_EVERY_MS } from '@ride/common/traffic.js';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { colors } from '../../theme';
import { pretendedPoint, reportablePointOf } from './location';
import { createReporter } from './trackingReports';

const TASK = 'driver-position';
const STALE_AFTER_MS = 30_000;

// Started from the foreground with these options, updates carry on in the background under the
// "while using the app" permission, so drivers are never asked for "always".
const TASK_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: FIX_EVERY_MS,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Sharing your position',
    notificationBody: 'This stops when you are offline and have no ride.',
    notificationColor: colors.ink,
    killServiceOnDestroy: true,
  },
};

let taskRunning;
let taskChanges = Promise.resolve();

async function applyTaskState(wanted) {
  if (wanted === taskRunning || isRunningInExpoGo()) return;
  if (wanted) await Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS);
  else if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
  taskRunning = wanted;
}

const reporter = createReporter((active) => {
  // When the system refuses, foreground reports carry on and the next beat tries again.
  taskChanges = taskChanges.then(() => applyTaskState(active && !pretendedPoint())).catch(() => {});
  return taskChanges;
});

TaskManager.defineTask(TASK, async ({ data }) => {
  const fix = data?.locations?.at(-1);
  if (!fix || Date.now() - fix.timestamp > STALE_AFTER_MS) return;
  const point = pretendedPoint() ?? reportablePointOf(fix);
  // Not awaited. Android runs each fix as a job that lasts until this returns, and from Android 16
  // that time comes out of a quota. The foreground service keeps the request going.
  if (point) reporter.report(point);
});

export async function startTracking(options) {
  const isNew = reporter.start(options);
  // An "allow once" from an earlier launch has lapsed by now.
  if (isNew && !pretendedPoint()) Location.requestForegroundPermissionsAsync().catch(() => {});
  await taskChanges;
}

export const stopTracking = reporter.stop;
