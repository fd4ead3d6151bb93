import { mockPhone } from '../../test/phone';
import * as ImagePicker from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { choosePhotos } from '../photos/photos';
import { socket } from '../server/socket';
import { handleForegroundPushes, onPushTapped, registerForPush } from './push';

test('the device’s own token is registered, and requests ring on their own Android channel', async () => {
  expect(await registerForPush()).toBe(true);
  const [{ route, data }] = mockPhone.requests;
  expect([route, JSON.parse(data)]).toEqual([
    'POST /devices',
    { token: 'device-token', platform: Platform.OS },
  ]);
  const channels = Notifications.setNotificationChannelAsync.mock.calls;
  const alarm = { sound: 'ride_request.wav', audioAttributes: { usage: 4 } };
  expect(channels).toEqual(
    Platform.OS === 'android'
      ? [
          ['default', expect.not.objectContaining({ sound: expect.anything() })],
          ['ride_request_alarms', expect.objectContaining(alarm)],
        ]
      : [],
  );
});

test.each([
  [true, false],
  [false, true],
])('with the app open and the socket up: %s, a push shows and sounds: %s', async (up, shown) => {
  handleForegroundPushes();
  socket.connected = up;
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: shown,
    shouldPlaySound: shown,
  });
});

test('a push shows over the photo picker, which hides the app, and not once that closes', async () => {
  handleForegroundPushes();
  socket.connected = true;
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  let close;
  ImagePicker.launchImageLibraryAsync.mockReturnValueOnce(new Promise((done) => (close = done)));
  const picking = choosePhotos();
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  close({ canceled: true, assets: null });
  await picking;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: false });
});

test('the app carries on when permission is refused or there is no token to give', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await registerForPush()).toBe(false);
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('Not in Expo Go'));
  expect(await registerForPush()).toBe(false);
  expect(mockPhone.requests).toEqual([]);
});

test('the push that opened the app is delivered once, then later taps', () => {
  const response = (data) => ({
    notification: {
      request: {
        content: { data: null },
        trigger: Platform.OS === 'ios' ? { payload: data } : { remoteMessage: { data } },
      },
    },
  });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    response({ kind: 'ride_update', rideId: 'r1' }),
  );
  const tapped = jest.fn();
  onPushTapped(tapped);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](
    response({ kind: 'identity_decision' }),
  );

  expect(tapped.mock.calls.flat()).toEqual([
    { kind: 'ride_update', data: { rideId: 'r1' } },
    { kind: 'identity_decision', data: {} },
  ]);
});
