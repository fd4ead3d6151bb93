import { mockPhone } from './test/phone';
import './test/socketServer';
import { onlineManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { BackHandler } from 'react-native';
import { App } from './App';
import { deviceTimeZone } from './services/server/clock';
import { deviceStore } from './services/storage/deviceStore';
import { watchConnection } from './services/server/network';
import { queryClient } from './services/server/queryClient';
import { forgetToken, saveToken } from './services/storage/token';

jest.mock('./navigation/screens/rides', () => ({ screens: [] }));
jest.mock('./navigation/screens/fleet', () => ({ screens: [] }));
jest.mock('./navigation/screens/review', () => ({ screens: [] }));
jest.mock('./navigation/screens/admin', () => ({ screens: [] }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-linking', () => ({
  createURL: () => 'verifiedride://',
  getInitialURL: async () => null,
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

const USER = {
  id: 'u1',
  authId: 'dana@example.com',
  displayName: 'Dana Sample',
  countryCode: 'GB',
  timeZone: deviceTimeZone(),
  modes: ['driver', 'passenger'],
  staffRole: 'none',
  status: 'active',
  verificationStatus: 'approved',
};
const LICENCE = {
  id: 'd1',
  type: 'licence',
  issuer: 'Sample Authority',
  numberMasked: '••••3456',
  status: 'valid',
  issueDate: '2020-01-01',
  expiryDate: '2099-06-26',
  startsAt: '2020-01-01T00:00:00Z',
  endsAt: '2099-06-27T00:00:00Z',
  fileKeys: [],
  events: [
    {
      fromStatus: 'pending',
      toStatus: 'valid',
      reason: 'Clear and current.',
      createdAt: '2020-01-02T00:00:00Z',
    },
  ],
};

const receiveLink = (event) => Linking.addEventListener.mock.lastCall[1](event);
const stored = async () => String(await deviceStore.getItem('cache'));
const launch = () => render(<App />);

async function fire(finding, event, ...details) {
  const element = await finding;
  await act(async () => {
    fireEvent(element, event, ...details);
    await jest.advanceTimersByTimeAsync(500);
  });
}
const press = (name) => fire(screen.findByLabelText(name), 'press');
const type = (label, text) => fire(screen.findByLabelText(label), 'changeText', text);

jest.useFakeTimers();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  // Lets the last test's cache finish saving before it is wiped.
  await jest.advanceTimersByTimeAsync(1000);
  queryClient.clear();
  await deviceStore.clear();
  await saveToken('token');
  onlineManager.setOnline(true);
  Object.assign(mockPhone.replies, {
    'POST /auth/verify': { data: { token: 'fresh-token', user: USER } },
    'GET /me': { data: USER },
    'GET /documents': { data: [LICENCE] },
    'GET /documents/d1': { data: LICENCE },
    'GET /vehicles': { data: [] },
    'GET /notifications': { data: [] },
  });
});

test('a link that arrives before sign-in opens afterwards', async () => {
  await forgetToken();
  launch();
  await type('E-mail address', ' Dana@Example.com ');
  receiveLink({ url: 'verifiedride://documents/d1' });
  await press('Send code');
  await type('Code', '123456');

  expect(await screen.findByText('Clear and current.')).toBeOnTheScreen();
  expect(mockPhone.keychain.get('session-token')).toBe('fresh-token');
});

test('a cold start with no network shows the wallet and a document', async () => {
  launch();
  await waitFor(async () => expect(await stored()).toContain('Sample Authority'));
  screen.unmount();
  queryClient.clear();

  for (const route of Object.keys(mockPhone.replies)) {
    mockPhone.replies[route] = { failure: 'ERR_NETWORK' };
  }
  global.fetch = () => Promise.reject(new TypeError('Network request failed'));
  const stopWatching = watchConnection((online) => onlineManager.setOnline(online));
  launch();
  await press('Wallet');
  expect(await screen.findByText(/^Offline/)).toBeOnTheScreen();
  await fire(screen.findByText(/Sample Authority/), 'press');
  expect(await screen.findByText('1 January 2020')).toBeOnTheScreen();
  stopWatching();
});

test('a push that opened the app leads to its document', async () => {
  const content = { data: { kind: 'document_reminder', documentId: 'd1' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  launch();
  expect(await screen.findByText('Clear and current.')).toBeOnTheScreen();
});

test('Wallet: killed while the camera is open, the app comes back to the form with the photo', async () => {
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  launch();
  await press('Add document');
  await type('Issuer', 'Sample Mutual');
  await press('Camera');
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled());
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///cache/ImagePicker/1.jpg' }],
  });
  launch();
  expect(await screen.findByText('Photos (1 of 4)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Issuer')).toHaveDisplayValue('Sample Mutual');
});

test('Wallet: killed at the camera with only the type chosen, the form keeps that too', async () => {
  ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
  launch();
  await press('Add document');
  await press('Type: not chosen');
  await fire(screen.findByRole('radio', { name: 'Insurance' }), 'press');
  await press('Camera');
  screen.unmount();

  launch();
  expect(await screen.findByLabelText('Type: Insurance')).toBeOnTheScreen();
  const drafts = async () => (await deviceStore.names()).filter((name) => /^draft/.test(name));
  expect(await drafts()).toHaveLength(1);
  await press('Back');
  expect(await drafts()).toEqual([]);
});

test('Wallet: killed during an upload, the app still has the photos, and sends one document', async () => {
  const details = { number: 'AB 9876', issueDate: '2020-01-01', expiryDate: '2099-01-01' };
  const added = { ...LICENCE, id: 'd2', status: 'pending', hasPhotos: false };
  const requestsTo = (route) => mockPhone.requests.filter((request) => request.route === route);
  Object.assign(mockPhone.replies, {
    'POST /document-readings': { data: details },
    'POST /documents': { data: added },
    'GET /documents/d2': { data: added },
    'POST /documents/d2/files': () => new Promise(() => {}),
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({
    assets: [1, 2, 3].map((page) => ({ uri: `file:///cache/ImagePicker/${page}.jpg` })),
  });
  launch();
  await press('Add document');
  await press('Type: not chosen');
  await fire(screen.findByRole('radio', { name: 'Licence' }), 'press');
  await press('Gallery');
  await screen.findByDisplayValue(details.number);
  await press('Send for review');
  await waitFor(() => expect(requestsTo('POST /documents/d2/files')).toHaveLength(1));
  screen.unmount();
  queryClient.clear();

  // The system may also clear part of the cache folder while the app is dead.
  const [cleared, ...kept] = mockPhone.files;
  mockPhone.files.delete(cleared);
  mockPhone.replies['GET /documents'] = { data: [added, LICENCE] };
  mockPhone.replies['POST /documents/d2/files'] = { data: { ...added, fileKeys: ['a', 'b'] } };
  const append = jest.spyOn(FormData.prototype, 'append');
  launch();
  expect(await screen.findByText('Sample Authority · 2 photos')).toBeOnTheScreen();
  await press('Send again');

  expect(await screen.findByText('Sent for review')).toBeOnTheScreen();
  const lastSent = append.mock.calls.slice(-2).map(([, { uri }]) => uri);
  expect(lastSent).toEqual(kept);
  expect(requestsTo('POST /documents')).toHaveLength(1);
  expect(mockPhone.files.size).toBe(0);
  await waitFor(() => expect(screen.queryByText('Not sent')).toBeNull());
});

test('the back button closes a sheet', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  launch();
  await press('Mode: Driver');
  expect(screen.getByText('Switch mode')).toBeOnTheScreen();
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.queryByText('Switch mode')).toBeNull();
});

test('Accounts: sign-out with no signal still leaves no token, record, photo or push', async () => {
  mockPhone.files.add('file:///cache/ImageManipulator/draft.jpeg');
  mockPhone.replies['POST /auth/sign-out'] = { failure: 'ERR_NETWORK' };
  launch();
  await waitFor(async () => expect(await stored()).toContain('Sample Authority'));
  const keyOfRecords = mockPhone.keychain.get('storage-key');
  await press('Account');
  await press('Sign out');
  await press('Sign out');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(await stored()).not.toMatch(/Sample Authority|Dana/);
  expect(mockPhone.keychain.has('session-token')).toBe(false);
  expect(mockPhone.keychain.get('storage-key')).not.toBe(keyOfRecords);
  expect(mockPhone.files.size).toBe(0);
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});
