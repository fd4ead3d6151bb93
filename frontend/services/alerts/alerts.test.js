import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Vibration } from 'react-native';
import { keepScreenAwake } from './awake';
import { buzzForStep, startVibrating } from './haptics';
import { startRinging } from './ringtone';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

const latestPlayer = () => createAudioPlayer.mock.results.at(-1).value;

test('a step buzzes, and a device with no motor is no error', async () => {
  await buzzForStep();
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('a request vibrates again and again until it is stopped', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const stop = startVibrating();
  jest.advanceTimersByTime(3000);
  stop();
  jest.advanceTimersByTime(3000);
  expect(vibrate).toHaveBeenCalledTimes(3);
});

test('a request rings in a loop on a silenced phone, and frees its player afterwards', async () => {
  const stop = startRinging();
  await jest.advanceTimersByTimeAsync(0);
  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({ playsInSilentMode: true });
  expect(latestPlayer()).toMatchObject({ playing: true, loop: true });
  stop();
  expect(latestPlayer()).toMatchObject({ playing: false, released: true });
});

test('a request that is gone before the sound is ready never rings', async () => {
  startRinging()();
  await jest.advanceTimersByTimeAsync(0);
  expect(latestPlayer().playing).toBe(false);
});

test('the screen is held on again after a refusal, and let go at the end', async () => {
  const remove = jest.fn();
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove });
  activateKeepAwakeAsync.mockRejectedValueOnce(new Error('No activity'));
  const stop = keepScreenAwake();
  await listen.mock.lastCall[1]('active');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(2);
  stop();
  expect(deactivateKeepAwake.mock.calls).toEqual([activateKeepAwakeAsync.mock.lastCall]);
  expect(remove).toHaveBeenCalled();
});
