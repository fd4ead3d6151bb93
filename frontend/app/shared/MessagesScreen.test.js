import { mockPhone } from '../../test/phone';
import { RETRY_MS } from '@ride/common/traffic.js';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import { RideWatcher } from '../../components/ride/RideWatcher';
import { FeedbackProvider } from '../../components/shell/Feedback';
import { UserProvider } from '../../context/session';
import { queryClient } from '../../services/server/queryClient';
import { deviceStore } from '../../services/storage/deviceStore';
import { MessagesScreen } from './MessagesScreen';

jest.mock('../../services/location/tracking', () => ({ startTracking() {}, stopTracking() {} }));
jest.mock('../../services/server/socket', () => ({ socket: new (require('node:events'))() }));
jest.mock('../../hooks/screen/navigation', () => ({ useOpen: () => () => {} }));
jest.mock('../../hooks/forms/leaveGuard', () => ({ useLeaveGuard() {} }));
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({ getState() {}, setOptions() {} }),
  useIsFocused: () => true,
}));
jest.mock('../../components/ui/Icon', () => ({ Icon: () => null, IconCircle: () => null }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

const USER = { id: 'u1', countryCode: 'GB', timeZone: 'Europe/London', modes: ['passenger'] };
const RIDE = {
  id: 'r1',
  role: 'passenger',
  status: 'accepted',
  messagesOpen: true,
  driver: { displayName: 'Dana S.' },
  events: [],
};
const POST = 'POST /rides/r1/messages';
const MESSAGES = <MessagesScreen route={{ params: { rideId: RIDE.id } }} />;

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const posts = () => mockPhone.requests.filter(({ route }) => route === POST);
const bodyOf = ({ data }) => JSON.parse(data);

async function launch(openScreen) {
  render(
    <QueryClientProvider client={queryClient}>
      <UserProvider value={USER}>
        <FeedbackProvider>
          <RideWatcher />
          {openScreen}
        </FeedbackProvider>
      </UserProvider>
    </QueryClientProvider>,
  );
  for (let turn = 0; turn < 5; turn++) await wait(100);
}

/** Only what is on the phone's disk is left. */
async function kill() {
  screen.unmount();
  queryClient.clear();
  await wait(RETRY_MS);
  mockPhone.requests.length = 0;
}

async function send(...quickReplies) {
  for (const text of quickReplies) {
    fireEvent.press(screen.getByLabelText(text));
    await wait(2000);
  }
}

function acceptMessages() {
  mockPhone.replies[POST] = () => {
    const { clientId: id, text } = bodyOf(posts().at(-1));
    const createdAt = new Date().toISOString();
    return { status: 201, data: { id, text, createdAt, rideId: RIDE.id, senderId: USER.id } };
  };
}

beforeEach(async () => {
  queryClient.clear();
  await deviceStore.clear();
  Object.assign(mockPhone.replies, {
    'GET /rides': { data: [RIDE] },
    'GET /rides/r1': { data: RIDE },
    'GET /rides/r1/messages': { data: [] },
  });
});

test('unsent messages survive the app being killed, and then go in order, once, from any screen', async () => {
  mockPhone.replies[POST] = { failure: 'ERR_NETWORK' };
  await launch(MESSAGES);
  await send('Coming now', 'Where are you?');
  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  const [firstTry] = posts();
  await kill();

  acceptMessages();
  await launch();
  expect(posts().map((post) => bodyOf(post).text)).toEqual(['Coming now', 'Where are you?']);
  expect(bodyOf(posts()[0])).toEqual(bodyOf(firstTry));
  expect(posts()[0].headers['Idempotency-Key']).toBe(bodyOf(firstTry).clientId);

  await kill();
  await launch();
  expect(posts()).toEqual([]);
});

test('a refused message says why, is not tried again, and holds up no other', async () => {
  const error = { code: 'messages_closed', message: 'Messages are closed.' };
  mockPhone.replies[POST] = { status: 409, error };
  await launch(MESSAGES);
  await send('Coming now');
  await kill();

  acceptMessages();
  await launch(MESSAGES);
  await send('Where are you?');
  expect(posts().map((post) => bodyOf(post).text)).toEqual(['Where are you?']);
  expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
  expect(screen.getByText(error.message)).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Discard'));
  await wait(100);
  expect(screen.queryByText(error.message)).toBeNull();
});

test('the newest messages stay in view when the keyboard opens', async () => {
  await launch(MESSAGES);
  const { scrollToEnd } = ScrollView.prototype;
  scrollToEnd.mockClear();
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});
