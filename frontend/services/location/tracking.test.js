jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../server/api', () => ({ api: { put: jest.fn(async () => ({ tracking: true })) } }));
jest.mock('../server/queryClient', () => ({ queryClient: { invalidateQueries: jest.fn() } }));
jest.mock('expo-location', () => {
  let started = false;
  return {
    Accuracy: {},
    ActivityType: {},
    requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 51.5, longitude: 0 } })),
    hasStartedLocationUpdatesAsync: async () => started,
    startLocationUpdatesAsync: jest.fn(async () => {
      started = true;
    }),
    stopLocationUpdatesAsync: async () => {
      started = false;
    },
  };
});

const ON_RIDE = { onRide: true };

let Location, put, startTracking, stopTracking, runTask;

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const reported = () => put.mock.calls.map(([, point]) => point);
const inBackground = () => Location.hasStartedLocationUpdatesAsync();
const deliverFix = (ageMs = 0) =>
  runTask({
    data: {
      locations: [{ coords: { latitude: 52, longitude: 1 }, timestamp: Date.now() - ageMs }],
    },
  });

// Each test is a fresh launch of the app.
beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  Location = require('expo-location');
  ({ put } = require('../server/api').api);
  ({ startTracking, stopTracking } = require('./tracking'));
  [, runTask] = require('expo-task-manager').defineTask.mock.lastCall;
});

afterEach(() => stopTracking());

test('a car on a ride is reported every 5 seconds until stopped', async () => {
  await Promise.all([startTracking(ON_RIDE), startTracking(ON_RIDE)]);
  await pass(20);
  expect(reported()).toEqual(Array(5).fill({ lat: 51.5, lng: 0 }));
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  await stopTracking();
  await pass(20);
  await deliverFix();
  expect([put.mock.calls.length, await inBackground()]).toEqual([5, false]);
});

test('a parked car reports rarely, until its driver accepts a ride', async () => {
  await startTracking();
  await pass(100);
  expect(put).toHaveBeenCalledTimes(3);
  await startTracking(ON_RIDE);
  await pass(10);
  expect(put).toHaveBeenCalledTimes(6);
});

test('the offer is read again when it goes silent and when it comes back', async () => {
  const { invalidateQueries } = require('../server/queryClient').queryClient;
  await startTracking();
  await pass(1);
  invalidateQueries.mockClear();
  put.mockRejectedValue({});
  await pass(200);
  expect(invalidateQueries.mock.calls).toEqual([[{ queryKey: ['me', 'offer'] }]]);
  put.mockResolvedValue({ tracking: true });
  await pass(200);
  expect(invalidateQueries).toHaveBeenCalledTimes(2);
});

test('a slow server does not keep the system’s job running', async () => {
  put.mockReturnValue(new Promise(() => {}));
  await deliverFix();
  expect(put).toHaveBeenCalledTimes(1);
});

test('the last of a quick run of calls wins', async () => {
  await Promise.all([startTracking(ON_RIDE), stopTracking(), startTracking(ON_RIDE)]);
  expect(await inBackground()).toBe(true);
  await Promise.all([stopTracking(), startTracking(ON_RIDE), stopTracking()]);
  put.mockClear();
  await pass(20);
  expect([put.mock.calls.length, await inBackground()]).toEqual([0, false]);
});

test('with no screen, the task reports fresh fixes only, and not too often', async () => {
  await deliverFix(60_000);
  await runTask({ error: new Error('Denied') });
  expect(put).not.toHaveBeenCalled();
  await deliverFix();
  await pass(1);
  await deliverFix();
  expect(reported()).toEqual([{ lat: 52, lng: 1 }]);
});

test('a task left from an earlier launch ends when the server says so', async () => {
  await Location.startLocationUpdatesAsync();
  put.mockResolvedValue({ tracking: false });
  await deliverFix();
  await pass(0);
  expect(await inBackground()).toBe(false);
});

test.each([
  [401, 1],
  [403, 1],
  [500, 3],
  [undefined, 3],
])('failing with status %s, %i reports are made in 10 seconds', async (status, reports) => {
  put.mockRejectedValue({ status });
  await startTracking(ON_RIDE);
  await pass(10);
  expect(put).toHaveBeenCalledTimes(reports);
});

test("a late 'stop' for an earlier run leaves the new one going", async () => {
  put.mockImplementationOnce(
    () => new Promise((resolve) => setTimeout(resolve, 3000, { tracking: false })),
  );
  await startTracking(ON_RIDE);
  await pass(1);
  await stopTracking();
  await startTracking(ON_RIDE);
  await pass(10);
  expect([put.mock.calls.length, await inBackground()]).toEqual([4, true]);
});

test('reports pause while location is lost', async () => {
  await startTracking(ON_RIDE);
  await pass(1);
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location is switched off'));
  await pass(60);
  expect(put).toHaveBeenCalledTimes(1);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 50, longitude: 2 } });
  await pass(5);
  expect(reported().at(-1)).toEqual({ lat: 50, lng: 2 });
});

test('when background updates are refused, it reports from the foreground and tries again', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Not allowed'));
  await startTracking(ON_RIDE);
  await pass(1);
  expect([put.mock.calls.length, await inBackground()]).toEqual([1, false]);
  await pass(5);
  expect(await inBackground()).toBe(true);
});

test('Expo Go reports from the foreground', async () => {
  require('expo').isRunningInExpoGo.mockReturnValue(true);
  await startTracking(ON_RIDE);
  await pass(5);
  expect([put.mock.calls.length, await inBackground()]).toEqual([2, false]);
});

test('a pretended position is reported without touching the device', async () => {
  require('./location').pretendToBeAt({ lat: 1, lng: 2 });
  await startTracking(ON_RIDE);
  await pass(1);
  expect(put).toHaveBeenCalledWith('/me/position', { lat: 1, lng: 2 }, { bestEffort: true });
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await inBackground()).toBe(false);
});
