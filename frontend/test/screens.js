import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { FeedbackProvider, Notices } from '../components/shell/Feedback';
import { OverlayHost } from '../components/ui';
import { UserProvider } from '../context/session';
import { queryClient } from '../services/server/queryClient';

jest.mock('../components/ui/Icon', () => ({ Icon: () => null, IconCircle: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.useFakeTimers();
beforeEach(() => queryClient.clear());

const USER = { id: 'u1', status: 'active', countryCode: 'GB', timeZone: 'UTC', mutedTopics: [] };

export const wait = (ms = 500) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Draws one screen, or a part of one, for a signed-in user. */
export async function show(element, user) {
  render(
    <QueryClientProvider client={queryClient}>
      <UserProvider value={{ ...USER, ...user }}>
        <FeedbackProvider>
          <OverlayHost>{element}</OverlayHost>
          <Notices />
        </FeedbackProvider>
      </UserProvider>
    </QueryClientProvider>,
  );
  await wait();
}
