// From the button to the phone's disk, through the real hooks and HTTP client.
import { mockPhone } from '../test/phone';
import { show, wait } from '../test/screens';
import { fireEvent, screen } from '@testing-library/react-native';
import * as FileSystem from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MyDataScreen } from './shared/MyDataScreen';
import { RideRecordsScreen } from './staff/RideRecordsScreen';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-navigation/native', () => ({
  useNavigation: () => ({}),
  usePreventRemove() {},
}));
jest.mock('../hooks/screen/navigation', () => ({ useOpen: () => () => {} }));

const CSV = '\ufeffride_id,verified_name\r\nr1,Łukasz Żółć\r\n';
const JSON_TEXT = '{"data":{"displayName":"Łukasz Żółć"}}';
const bytesOf = (text) => new TextEncoder().encode(text);

/** What has reached the person, by file name: through the share sheet, or in the chosen folder. */
let received;

beforeEach(() => {
  received = {};
  const cached = new Map();
  FileSystem.File.prototype.write = function write(bytes) {
    mockPhone.files.add(this.uri);
    cached.set(this.uri, bytes);
  };
  shareAsync.mockImplementation(async (uri) => {
    if (!mockPhone.files.has(uri)) throw new Error('No such file');
    received[uri.split('/').at(-1)] = cached.get(uri);
  });
  FileSystem.Directory.pickDirectoryAsync = async () => ({
    createFile: (name) => ({ write: (bytes) => (received[name] = bytes) }),
  });
});

async function download(element, label) {
  jest.setSystemTime(new Date('2030-03-12T12:00:00Z'));
  await show(element);
  fireEvent.press(screen.getByLabelText(label));
  await wait();
}

test.each([
  [MyDataScreen, 'Download my data', '/me/export', 'my-data-2030-03-12.json', JSON_TEXT],
  [
    RideRecordsScreen,
    'Download CSV',
    '/ride-records',
    'ride-records-2030-02-12-to-2030-03-12.csv',
    CSV,
  ],
])(
  '%p hands over the server’s own bytes, and keeps no copy',
  async (Page, label, path, name, text) => {
    mockPhone.replies[`GET ${path}`] = { body: bytesOf(text).buffer };
    await download(<Page />, label);
    expect(received).toEqual({ [name]: bytesOf(text) });
    expect(mockPhone.files.size).toBe(0);
    // The share sheet does not say whether the person saved it.
    expect(Boolean(screen.queryByText('File saved'))).toBe(Platform.OS === 'android');
  },
);

test('a refusal is shown in the server’s words, and nothing is saved', async () => {
  const error = { code: 'rate_limited', message: 'Too many exports: the limit is 10 in 1 hour.' };
  const body = bytesOf(JSON.stringify({ error })).buffer;
  mockPhone.replies['GET /ride-records'] = { status: 429, body };
  await download(<RideRecordsScreen />, 'Download CSV');
  expect(screen.getByText(error.message)).toBeOnTheScreen();
  expect(received).toEqual({});
});
