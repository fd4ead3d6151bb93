import { LOCATION_TIMEOUT_MS } from '@ride/common/limits.js';

jest.mock('expo-location', () => ({
  Accuracy: {},
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const HERE = { lat: 51.5, lng: 0 };
const FOUND = { point: HERE, approximate: false };
const REFUSED = { status: 'denied', granted: false };
const ALLOWED = { status: 'granted', granted: true };
const APPROXIMATE = {
  ios: { ...ALLOWED, ios: { accuracy: 'reduced' } },
  android: { ...ALLOWED, android: { accuracy: 'coarse' } },
};

let Linking, Platform, Location, locate, openLocationSettings, pretendToBeAt, samplePosition;

const fixAt = ({ lat, lng }, accuracy = 10) =>
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: lat, longitude: lng, accuracy },
  });

/** The dialog's answer, which the system then remembers. */
const willAnswer = (permission, afterMs) =>
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => {
    if (afterMs) await new Promise((resolve) => setTimeout(resolve, afterMs));
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    return permission;
  });

// Each test is the first launch of the app.
beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  ({ Linking, Platform } = require('react-native'));
  Location = require('expo-location');
  ({ locate, openLocationSettings, pretendToBeAt, samplePosition } = require('./location'));
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  willAnswer(ALLOWED);
  fixAt(HERE);
});

test('finds a position at longitude 0, but takes 0,0 for no fix', async () => {
  expect(await locate()).toEqual(FOUND);
  fixAt({ lat: 0, lng: 0 });
  expect([await locate(), await samplePosition(1000)]).toEqual([{ problem: 'silent' }, null]);
});

test('tells a refusal from a failure', async () => {
  willAnswer(REFUSED);
  expect(await locate()).toEqual({ problem: 'denied' });
  willAnswer(ALLOWED);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is switched off'));
  expect(await locate()).toEqual({ problem: 'silent' });
});

test('gives up when the position never comes', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const located = locate();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(await located).toEqual({ problem: 'silent' });
});

test('time spent reading the permission dialog does not count', async () => {
  willAnswer(ALLOWED, 3 * LOCATION_TIMEOUT_MS);
  const located = locate();
  await jest.advanceTimersByTimeAsync(3 * LOCATION_TIMEOUT_MS);
  expect(await located).toEqual(FOUND);
});

test('time spent switching location on does not count, and only a tap asks again', async () => {
  Location.enableNetworkProviderAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 3 * LOCATION_TIMEOUT_MS)),
  );
  const located = locate();
  await jest.advanceTimersByTimeAsync(3 * LOCATION_TIMEOUT_MS);
  expect([await located, await locate({ unprompted: true })]).toEqual([FOUND, FOUND]);
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalledTimes(1);
});

test('after a refusal only a tap asks again, and a change in the settings is noticed', async () => {
  willAnswer(REFUSED);
  for (let looks = 0; looks < 3; looks++) await locate({ unprompted: true });
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  await locate();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(2);

  Location.getForegroundPermissionsAsync.mockResolvedValue(ALLOWED);
  expect(await locate({ unprompted: true })).toEqual(FOUND);
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test.each([
  ['permission', () => willAnswer(APPROXIMATE[Platform.OS])],
  ['fix', () => fixAt(HERE, 2000)],
])('an approximate %s is marked for a pickup and refused for a driver', async (_what, arrange) => {
  arrange();
  expect(await locate()).toEqual({ point: HERE, approximate: true });
  expect(await locate({ precise: true })).toEqual({ problem: 'approximate' });
});

test('a driver who allows only approximate location is told so without a wait for a fix', async () => {
  willAnswer(APPROXIMATE[Platform.OS]);
  expect(await locate({ precise: true })).toEqual({ problem: 'approximate' });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('a driver’s rough fix is not reported', async () => {
  fixAt(HERE, 2000);
  expect(await samplePosition(1000)).toBeNull();
});

test('a pretended position needs no permission', async () => {
  pretendToBeAt(HERE);
  expect(await locate()).toEqual(FOUND);
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('the settings that open are those that can help', async () => {
  const opened = [];
  jest.spyOn(Linking, 'sendIntent').mockImplementation(() => opened.push('switch'));
  jest.spyOn(Linking, 'openSettings').mockImplementation(() => opened.push('app'));
  for (const permission of [REFUSED, APPROXIMATE[Platform.OS], ALLOWED]) {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    await openLocationSettings();
  }
  expect(opened).toEqual(['app', 'app', Platform.OS === 'android' ? 'switch' : 'app']);
});
