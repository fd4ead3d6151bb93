import { rendersDuring } from '../../test/renders';
import { mockPhone } from '../../test/phone';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import Constants from 'expo-constants';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { RideScreen } from './RideScreen';
import { UserProvider } from '../../context/session';
import { refresh } from '../../hooks/server/api';
import { queryClient } from '../../services/server/queryClient';
import { socket } from '../../services/server/socket';
import { IncomingRequests } from '../../components/requests/IncomingRequests';
import { FeedbackProvider } from '../../components/shell/Feedback';
import { OverlayHost } from '../../components/ui';
import { RideWatcher } from '../../components/ride/RideWatcher';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('../../services/location/tracking', () => ({ startTracking() {}, stopTracking() {} }));
jest.mock('../../services/server/socket', () => ({ socket: new (require('node:events'))() }));
jest.mock('../../hooks/screen/navigation', () => ({ useOpen: () => () => {} }));
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ getState() {}, navigate() {} }),
  useIsFocused: () => true,
  useRoute: () => ({ params: {} }),
}));
jest.mock('../../components/ui/Icon', () => ({ Icon: () => null, IconCircle: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, Marker: View, Polyline: View };
});

const USER = { id: 'u1', countryCode: 'GB', timeZone: 'Europe/London', modes: ['passenger'] };
const AT = '2030-03-12T12:00:00Z';
const FAR = { lat: 51.53, lng: 0, at: AT };
// One report later: too short a move for the map to be framed again.
const NEAR = { lat: 51.5292, lng: 0, at: AT };
const RIDE = {
  id: 'r1',
  status: 'accepted',
  pickup: { lat: 51.5, lng: 0, addressText: 'Here' },
  dropoff: { lat: 51.45, lng: 0, addressText: 'There' },
  distanceKm: 5.6,
  fareEstimate: '11.80',
  currency: 'GBP',
  passenger: { id: 'p1', displayName: 'Pat Sample' },
  driver: { id: 'd1', displayName: 'Dana S.', verified: true, covered: true, trustScore: 70 },
  vehicle: { make: 'Toyota', model: 'Prius', colour: 'Silver', plate: 'AB12 CDE' },
  driverPosition: FAR,
  events: [{ step: 'accept', status: 'accepted', actor: 'driver', createdAt: AT }],
};

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

async function openRide(ride, user = USER) {
  Object.assign(mockPhone.replies, {
    'GET /rides/r1': { data: ride },
    'GET /rides': { data: [ride] },
    'GET /rides/r1/messages': { data: [] },
    'GET /rides/r1/reports': { data: [] },
    'GET /offers': { data: [] },
    'GET /places': { data: [] },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <UserProvider value={user}>
        <FeedbackProvider>
          <OverlayHost>
            <RideWatcher />
            <IncomingRequests />
            <RideScreen route={{ params: { rideId: ride.id } }} />
          </OverlayHost>
        </FeedbackProvider>
      </UserProvider>
    </QueryClientProvider>,
  );
  await wait(100);
  fireEvent(screen.getAllByTestId('ride-map').at(-1), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  await wait(1000);
}

async function pushPosition(position) {
  socket.emit('ride:position', { rideId: RIDE.id, ...position });
  // Long enough for the car to glide there.
  await wait(1500);
}

jest.useFakeTimers({ now: new Date(AT) });
beforeEach(() => {
  queryClient.clear();
  AppState.currentState = 'active';
});

const MAPS = [
  ['the phone’s own map', true],
  ['the drawn map', false],
].slice(0, Platform.OS === 'android' ? 2 : 1);

describe.each(MAPS)('on %s', (_map, hasMapsKey) => {
  beforeEach(() => Object.assign(Constants.expoConfig.extra, { hasMapsKey }));

  test.each(['passenger', 'driver'])(
    'a position update re-renders only the %s’s marker and headline',
    async (role) => {
      await openRide({ ...RIDE, role });
      expect(screen.getByText(/About 9 min/)).toBeOnTheScreen();

      const rendered = await rendersDuring(() => pushPosition(NEAR));
      expect(screen.getByText(/About 8 min/)).toBeOnTheScreen();
      expect(new Set(rendered)).toEqual(new Set(['DriverMarker', 'Car', 'Headline']));
      expect(rendered.filter((name) => name === 'DriverMarker')).toHaveLength(1);
    },
  );
});

test('so does a position that comes by asking, when the socket is blocked', async () => {
  await openRide({ ...RIDE, role: 'passenger' });
  mockPhone.replies['GET /rides/r1'] = {
    data: { ...RIDE, role: 'passenger', driverPosition: NEAR },
  };
  const rendered = await rendersDuring(async () => {
    refresh('/rides/r1');
    await wait(100);
  });
  expect(screen.getByText(/About 8 min/)).toBeOnTheScreen();
  expect(new Set(rendered)).toEqual(new Set(['DriverMarker', 'Car', 'Headline']));
});

test('a ride asks the server for nothing while the socket is up', async () => {
  await openRide({ ...RIDE, role: 'passenger' });
  mockPhone.requests.length = 0;
  await wait(31_000);
  expect(mockPhone.requests.map(({ route }) => route)).toEqual([]);
});

test('a driver with many rides and no rating is not called new', async () => {
  await openRide({ ...RIDE, role: 'passenger', driver: { ...RIDE.driver, ridesCompleted: 114 } });
  expect(screen.getByText('No ratings yet')).toBeOnTheScreen();
});

function openRequest() {
  const deadlineAt = new Date(Date.now() + 5000).toISOString();
  return openRide({ ...RIDE, role: 'driver', status: 'requested', pickupKm: 1, deadlineAt });
}

test('a request rings until its deadline, even if no word comes from the server', async () => {
  await openRequest();
  const player = createAudioPlayer.mock.results.at(-1).value;
  expect(screen.getByText('Accept')).toBeOnTheScreen();
  expect(player.playing).toBe(true);

  await wait(5000);
  expect(screen.queryByText('Accept')).toBeNull();
  expect(player.playing).toBe(false);
});

test('a request rings only while the app is active, where it takes over from its push', async () => {
  const become = (state) =>
    act(async () => {
      AppState.currentState = state;
      for (const [event, listener] of [...AppState.addEventListener.mock.calls])
        if (event === 'change') listener(state);
    });
  AppState.currentState = 'background';
  await openRequest();
  expect(createAudioPlayer).not.toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).not.toHaveBeenCalled();

  await become('active');
  const player = createAudioPlayer.mock.results.at(-1).value;
  expect(player.playing).toBe(true);
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  await become('background');
  expect(player.playing).toBe(false);
});

const announced = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);

test('a screen reader hears of a request', async () => {
  await openRequest();
  expect(announced()).toContain('Ride request');
});

test('a screen reader hears each step once', async () => {
  await openRide({ ...RIDE, role: 'driver' });
  const events = [...RIDE.events, { step: 'arrive', status: 'arrived', createdAt: AT }];
  const arrived = { ...RIDE, role: 'driver', status: 'arrived', arrivedAt: AT, events };
  mockPhone.replies['GET /rides/r1'] = { data: arrived };
  socket.emit('ride:changed', arrived);
  await wait(5000);
  expect(announced()).toEqual(['Drive to the pickup', 'Wait for Pat']);
});

async function endRide(ride, step, status) {
  const updatedAt = new Date().toISOString();
  const events = [...ride.events, { step, status, actor: 'driver', createdAt: updatedAt }];
  const ended = { ...ride, status, events, createdAt: AT, updatedAt, driverPosition: null };
  Object.assign(mockPhone.replies, {
    'GET /rides/r1': { data: ended },
    'GET /rides': { data: [] },
  });
  socket.emit('ride:changed', ended);
  await wait(1000);
}

test.each([
  ['in_progress', 'complete', 'completed', /I rode with Dana S\./],
  ['arrived', 'cancel', 'cancelled', /My ride with Dana S\. was cancelled/],
])('Safety stays open if the driver ends a ride that is %s', async (from, step, status, words) => {
  const ride = { ...RIDE, role: 'passenger', status: from, emergencyNumber: '999' };
  await openRide(ride, { ...USER, status: 'active' });
  fireEvent.press(screen.getByLabelText('Safety'));
  await endRide(ride, step, status);
  expect(screen.getByText('Emergency: call 999')).toBeOnTheScreen();
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByText('How was your ride?')).toBeNull();
});

test('the rating sheet asks “Are you all right?” after a ride ends far away', async () => {
  const ride = { ...RIDE, role: 'passenger', status: 'in_progress', emergencyNumber: '999' };
  await openRide(ride, { ...USER, status: 'active' });
  await endRide({ ...ride, safetyCheckAt: AT }, 'complete', 'completed');
  expect(screen.getByText('How was your ride?')).toBeOnTheScreen();

  // Whatever the sheet covers is hidden from this query.
  fireEvent.press(screen.getByText('Are you all right?'));
  await wait(100);
  expect(screen.getByText('Emergency: call 999')).toBeOnTheScreen();
  expect(screen.queryByText('How was your ride?')).toBeNull();
});

test('the first position puts the car on the map', async () => {
  await openRide({ ...RIDE, role: 'passenger', driverPosition: null });
  expect(screen.queryAllByLabelText('Car')).toEqual([]);
  await pushPosition(NEAR);
  expect(screen.getAllByLabelText('Car')).not.toEqual([]);
});
