import { mockPhone } from '../../test/phone';
import { MINUTE_MS } from '@ride/common/limits.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { FeedbackContext } from '../../context/feedback';
import { UserProvider } from '../../context/session';
import { queryClient } from '../../services/server/queryClient';
import { useChangeOffer, useDriverSummary } from './driving';

const USER = { id: 'u1', status: 'active', timeZone: 'America/New_York' };
const FEEDBACK = { toast: { error: jest.fn() } };

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <UserProvider value={USER}>
      <FeedbackContext value={FEEDBACK}>{children}</FeedbackContext>
    </UserProvider>
  </QueryClientProvider>
);

jest.useFakeTimers({ now: new Date('2030-03-01T23:58:30-05:00') });

test('today’s totals are fetched again at the driver’s midnight, and not before', async () => {
  const ridesToday = (rides) =>
    (mockPhone.replies['GET /me/driver-summary'] = { data: { today: { rides } } });
  ridesToday(7);
  const { result } = renderHook(() => useDriverSummary().data?.today.rides, { wrapper });
  await wait(100);
  ridesToday(0);
  await wait(MINUTE_MS);
  expect(result.current).toBe(7);
  await wait(MINUTE_MS);
  await wait(100);
  expect(result.current).toBe(0);
});

test('a write that is under way is not sent again, though it can be once it has ended', async () => {
  const { result } = renderHook(useChangeOffer, { wrapper });
  const onDone = jest.fn();
  const save = () => result.current.run({ online: false }, onDone);
  await act(() => Promise.all([save(), save()]));
  expect([mockPhone.requests.length, onDone.mock.calls.length]).toEqual([1, 1]);
  await act(save);
  await wait(100);
  expect(mockPhone.requests).toHaveLength(2);
});
