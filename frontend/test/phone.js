// Stand-ins for a phone's native modules and for the server. Import this before the code under test.
// They show how the app answers success, refusal and failure; the browser tests use the real server.
export const mockPhone = { keychain: new Map(), files: new Set(), requests: [], replies: {} };

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockPhone, { requests: [], replies: {}, saved: 0 });
  mockPhone.files.clear();
});

jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  async function adapter(request) {
    const route = `${request.method.toUpperCase()} ${request.url}`;
    mockPhone.requests.push({ route, ...request });
    const reply = mockPhone.replies[route] ?? { data: null };
    const {
      status = 200,
      headers = {},
      failure,
      body,
      ...data
    } = typeof reply === 'function' ? await reply() : reply;
    if (failure) throw new axios.AxiosError('No reply', failure);
    const response = { status, headers, data: body ?? data };
    if (status >= 400) throw new axios.AxiosError('Refused', undefined, request, null, response);
    return response;
  }
  return { create: (options) => axios.create({ ...options, adapter }) };
});

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
  getItemAsync: jest.fn(async (key) => mockPhone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockPhone.keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockPhone.keychain.delete(key)),
}));

jest.mock('expo-crypto', () => require('./crypto'));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  deleteNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(async () => {}),
  setNotificationHandler: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'device-token' })),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));

// Every picture is 3000 by 4000. Like the real module, this saves each copy in the cache under a
// new name, which here also records its size and format.
jest.mock('expo-image-manipulator', () => {
  const editor = (source, size) => ({
    resize: ({ height }) => editor(source, { width: height * 0.75, height }),
    async renderAsync() {
      if (source.endsWith('.pdf')) throw new Error('Could not decode');
      async function saveAsync({ format }) {
        const uri = `file:///cache/ImageManipulator/${++mockPhone.saved}-${size.width}x${size.height}.${format}`;
        mockPhone.files.add(uri);
        return { uri };
      }
      return { ...size, saveAsync };
    },
  });
  return {
    SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
    ImageManipulator: { manipulate: (uri) => editor(uri, { width: 3000, height: 4000 }) },
  };
});

jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('');
    }
    get contents() {
      return [...mockPhone.files].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.contents.length > 0;
    }
    delete() {
      this.contents.forEach((uri) => mockPhone.files.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: 'file:///cache/' } } };
});
