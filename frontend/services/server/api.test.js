import { mockPhone } from '../../test/phone';
import * as SecureStore from 'expo-secure-store';
import { api, onSessionEnded } from './api';
import { serverNow } from './clock';
import { forgetToken, saveToken } from '../storage/token';

const REFUSED = { status: 401, error: { code: 'signed_out', message: 'Sign in to continue.' } };

beforeEach(() => saveToken('first-token'));

test('the token lives in the keychain, readable while locked, and goes on every call', async () => {
  await api.post('/rides', {}, { idempotencyKey: 'once' });
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'first-token', {
    keychainAccessible: 'after first unlock',
  });
  expect(mockPhone.requests[0].headers).toMatchObject({
    Authorization: 'Bearer first-token',
    'Idempotency-Key': 'once',
  });

  await forgetToken();
  await api.get('/config');
  expect(mockPhone.keychain.size).toBe(0);
  expect(mockPhone.requests[1].headers.Authorization).toBeUndefined();
});

test.each([
  [
    { status: 400, error: { code: 'invalid', message: 'Bad.', fields: { a: 'Bad.' } } },
    { status: 400, message: 'Bad.', fields: { a: 'Bad.' } },
  ],
  [{ status: 502 }, { status: 502, code: 'unexpected' }],
  [{ failure: 'ECONNABORTED' }, { status: undefined, code: 'timeout' }],
  [{ failure: 'ERR_NETWORK' }, { status: undefined, code: 'unreachable' }],
])('the failure %j has one shape', async (reply, error) => {
  mockPhone.replies['GET /me'] = reply;
  await expect(api.get('/me')).rejects.toMatchObject(error);
});

test('a 401 ends the session, unless it was for an earlier one', async () => {
  const ended = jest.fn();
  const stop = onSessionEnded(ended);
  mockPhone.replies['GET /late'] = () => saveToken('second-token').then(() => REFUSED);
  mockPhone.replies['GET /me'] = REFUSED;

  await expect(api.get('/late')).rejects.toThrow();
  expect(ended).not.toHaveBeenCalled();
  await expect(api.get('/me')).rejects.toThrow();
  expect(ended).toHaveBeenCalledTimes(1);
  stop();
});

test('the server’s clock wins over a wrong phone clock', async () => {
  mockPhone.replies['GET /me'] = { headers: { date: 'Tue, 12 Mar 2030 12:00:00 GMT' } };
  await api.get('/me');
  await api.get('/reply-with-no-date');
  expect(new Date(serverNow()).toISOString()).toMatch(/^2030-03-12/);
});

test('a whole list follows every page', async () => {
  const pages = [
    { data: [1, 2], next: '2' },
    { data: [3], next: null },
  ];
  mockPhone.replies['GET /documents'] = () => pages.shift();
  expect(await api.all('/documents')).toEqual([1, 2, 3]);
  expect(mockPhone.requests[1].params.cursor).toBe('2');
});
