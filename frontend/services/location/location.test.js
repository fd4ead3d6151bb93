import { LOCATION_TIMEOUT_MS } from '@ride/common/limits.js';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { locate, openLocationSettings, pretendToBeAt } from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  pretendToBeAt(null);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 51.5, longitude: 0 } });
});

test('finds a position at longitude 0', async () => {
  expect(await locate()).toEqual({ point: { lat: 51.5, lng: 0 } });
});

test('tells a refusal from a failure', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is switched off'));
  expect(await locate()).toEqual({ problem: 'silent' });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await locate()).toEqual({ problem: 'denied' });
});

test.each([
  ['the prompt', Location.requestForegroundPermissionsAsync],
  ['the position', Location.getCurrentPositionAsync],
])('gives up when %s never answers', async (_name, call) => {
  call.mockReturnValue(new Promise(() => {}));
  const located = locate();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(await located).toEqual({ problem: 'silent' });
});

test('a pretended position needs no permission', async () => {
  pretendToBeAt({ lat: 1, lng: 2 });
  expect(await locate()).toEqual({ point: { lat: 1, lng: 2 } });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([true, false])(
  'with permission %s, opens the settings that can help',
  async (granted) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
    const locationSwitch = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    const appSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await openLocationSettings();
    expect(granted && Platform.OS === 'android' ? locationSwitch : appSettings).toHaveBeenCalled();
  },
);
