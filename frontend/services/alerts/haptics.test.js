import { notificationAsync } from 'expo-haptics';
import { buzzForRequest, buzzForStep } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Warning: 'warning', Success: 'success' },
  notificationAsync: jest.fn(() => Promise.reject(new Error('No motor'))),
}));

test('a request and a step feel different, and a device with no motor is no error', async () => {
  await buzzForRequest();
  await buzzForStep();
  expect(notificationAsync.mock.calls).toEqual([['warning'], ['success']]);
});
