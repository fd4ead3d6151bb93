import NetInfo from '@react-native-community/netinfo';
import { apiAddress } from './address';
import { recheckConnection, watchConnection } from './network';

const answer = (body) => async () => ({ json: async () => JSON.parse(body) });
const HEALTHY = answer('{"data": {"status": "ok"}}');
const refuse = async () => Promise.reject(new TypeError('Network request failed'));
const hang = (_address, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject));

const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

let verdicts, stop;

/** As Android reports it, with the system's own verdict. */
async function systemSays(isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable });
  await pass(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(HEALTHY);
  verdicts = [];
  stop = watchConnection((online) => verdicts.push(online));
});

afterEach(() => stop());

test.each([
  ['is healthy', true, HEALTHY],
  ['says that its database is down', true, answer('{"error": {"code": "database_unavailable"}}')],
  ['is hidden by a hotspot’s page', false, answer('<html>')],
  ['cannot be reached', false, refuse],
  ['never answers', false, hang],
])('when the server %s, online is %s whatever the system says', async (_how, online, reply) => {
  fetch.mockImplementation(reply);
  await systemSays(!online);
  await pass(15);
  expect(new Set(verdicts)).toEqual(new Set([online]));
});

test('it asks only our server, and only when in doubt', async () => {
  await systemSays(true);
  await pass(600);
  fetch.mockImplementationOnce(refuse).mockImplementationOnce(refuse);
  recheckConnection();
  recheckConnection();
  await pass(600);
  expect(verdicts).toEqual([true, false, false, true]);
  expect(fetch.mock.calls.map(([address]) => address)).toEqual(
    Array(4).fill(`${apiAddress}/health`),
  );
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a probe that hangs on the old network does not overrule the new one', async () => {
  fetch.mockImplementationOnce(hang);
  await systemSays(true);
  await systemSays(true);
  await pass(60);
  expect(verdicts).toEqual([true]);
});
