import { mockPhone } from '../../test/phone';
import { mockSocketServer } from '../../test/socketServer';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useOnline } from '../../context/connectivity';
import { followDevice, queryClient } from '../../services/server/queryClient';
import { useInbox, useUnreadCount } from '../account/notifications';
import { useLiveRides } from '../rides/rides';
import { useApiQuery } from './api';
import { useSocketConnection } from './connection';
import { useNews } from './news';

jest.useFakeTimers();

const REQUEST = { id: 'ride', role: 'driver', status: 'requested' };
const NOTICE = { id: 'notice', kind: 'document_decision' };
const RIDE_NOTICE = { id: 'step', kind: 'ride_update', data: { rideId: 'ride' } };

const appStateListeners = new Set();
AppState.addEventListener = (_event, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
const setAppState = (state) => appStateListeners.forEach((listener) => listener(state));

// React draws only as each act() ends, so time passes in short steps.
async function pass(seconds) {
  for (let ms = 0; ms < seconds * 1000; ms += 250)
    await act(() => jest.advanceTimersByTimeAsync(250));
}

const takeRequests = () => mockPhone.requests.splice(0).map(({ url }) => url);

function useApp() {
  useSocketConnection();
  useNews(() => {});
  useApiQuery('/me/offer', { live: true });
  return {
    online: useOnline(),
    rides: useLiveRides({ live: true }).data,
    documents: useApiQuery('/documents').data,
    inbox: useInbox().items,
    unread: useUnreadCount(),
  };
}

const serve = ({ rides = [], documents = [], inbox = [] }) =>
  Object.assign(mockPhone.replies, {
    'GET /rides': { data: rides },
    'GET /documents': { data: documents },
    'GET /notifications': { data: inbox, next: null },
    'GET /notifications/unread': { data: { count: inbox.length } },
  });

let app;

beforeEach(async () => {
  Object.assign(mockSocketServer, { isUp: true, queueMs: 0 });
  // The latest moment that the rules allow, so that "at once" cannot be luck.
  jest.spyOn(Math, 'random').mockReturnValue(0.99);
  global.fetch = async () => {
    if (!mockSocketServer.isUp) throw new TypeError('Network request failed');
    return { json: async () => ({ data: { status: 'ok' } }) };
  };
  queryClient.clear();
  followDevice();
  serve({});
  const wrapper = (props) => <QueryClientProvider client={queryClient} {...props} />;
  app = renderHook(useApp, { wrapper }).result;
  await pass(10);
  takeRequests();
});

const whileAway = () => serve({ rides: [REQUEST], documents: ['approved'], inbox: [NOTICE] });
const CAUGHT_UP = { rides: [REQUEST], documents: ['approved'], inbox: [NOTICE], unread: 1 };

test.each([
  ['before', [mockSocketServer.cut, () => setAppState('active')]],
  ['after', [() => setAppState('active'), mockSocketServer.cut]],
])(
  'back from the background it catches up at once, if the socket dies just %s',
  async (_, steps) => {
    setAppState('background');
    whileAway();
    await pass(120);
    steps.forEach((step) => step());
    await pass(1);
    expect(app.current).toMatchObject(CAUGHT_UP);

    mockSocketServer.emit('notification', { ...NOTICE, id: 'later' });
    await pass(1);
    expect(app.current.unread).toBe(2);
  },
);

test('when its own signal returns it fetches everything at once, and once', async () => {
  const [[onNetworkChange]] = NetInfo.addEventListener.mock.calls;
  mockSocketServer.isUp = false;
  mockSocketServer.cut();
  onNetworkChange();
  await pass(60);
  expect(app.current.online).toBe(false);

  whileAway();
  mockSocketServer.isUp = true;
  onNetworkChange();
  await pass(1);
  expect(app.current).toMatchObject(CAUGHT_UP);
  expect(takeRequests().filter((path) => path === '/documents')).toHaveLength(1);
});

test.each([0, 40])(
  'after a restart of %i s it waits, fetches its rides and offer, and the rest only for missed news',
  async (seconds) => {
    mockSocketServer.isUp = false;
    mockSocketServer.cut();
    await pass(seconds);
    whileAway();
    mockSocketServer.isUp = true;
    await pass(3);
    expect(takeRequests()).toEqual([]);

    await pass(15);
    expect(takeRequests().sort()).toEqual(['/me/offer', '/rides']);
    expect(app.current).toMatchObject({ online: true, rides: [REQUEST], documents: [] });
    await pass(120);
    expect(app.current).toMatchObject(CAUGHT_UP);
  },
);

test('after a restart it keeps its place in a long queue, and sends nothing meanwhile', async () => {
  Object.assign(mockSocketServer, { queueMs: 30_000, attempts: 0 });
  mockSocketServer.cut();
  await pass(44);
  expect(takeRequests()).toEqual([]);
  await pass(2);
  expect(takeRequests().sort()).toEqual(['/me/offer', '/rides']);
  expect(mockSocketServer.attempts).toBe(1);
});

test('missed news of a ride fetches the inbox, and leaves the wallet alone', async () => {
  mockSocketServer.cut();
  await pass(16);
  takeRequests();
  serve({ inbox: [RIDE_NOTICE] });
  await pass(120);
  expect(app.current).toMatchObject({ inbox: [RIDE_NOTICE], unread: 1 });
  expect(takeRequests()).toEqual(['/notifications/unread', '/notifications']);
});

test('with no news missed, one more request ends the catching up', async () => {
  mockSocketServer.cut();
  await pass(16);
  takeRequests();
  mockSocketServer.emit('notification', RIDE_NOTICE);
  serve({ inbox: [RIDE_NOTICE] });
  await pass(120);
  expect(app.current).toMatchObject({ inbox: [RIDE_NOTICE], unread: 1 });
  expect(takeRequests()).toEqual(['/notifications/unread']);
});
