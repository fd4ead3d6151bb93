import { mockPhone } from '../../test/phone';

const DRAFT = { values: { number: 'MORGA753116SM9IJ', legalName: 'Zoë Łukasz 王' } };

let disk;

/** The app's storage code from a fresh start, on a disk and keychain that outlive it. */
function launch() {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  return require('./deviceStore').deviceStore;
}

const onDisk = async () => JSON.stringify(await disk.multiGet(await disk.getAllKeys()));

beforeEach(async () => {
  disk = jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock');
  await disk.clear();
  mockPhone.keychain.clear();
});

test('a draft is unreadable on the disk, and whole after a restart', async () => {
  await launch().write('draft.identity', DRAFT);
  const sealed = await disk.getItem('ride.draft.identity');
  expect(sealed + atob(sealed.slice('aes:'.length))).not.toContain('MORGA');
  expect(await onDisk()).not.toContain(mockPhone.keychain.get('storage-key'));
  expect(require('expo-secure-store').setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'after first unlock',
  });
  expect(await launch().read('draft.identity')).toEqual(DRAFT);
});

test('with its key lost, the app starts empty and can store again', async () => {
  await launch().write('draft.identity', DRAFT);
  mockPhone.keychain.clear();
  const store = launch();
  expect(await store.read('draft.identity')).toBeNull();
  await store.write('mode', 'driver');
  expect(await launch().read('mode')).toBe('driver');
});

test('changes land in the order they were made, and clearing takes the key too', async () => {
  const store = launch();
  await Promise.all([store.write('draft.sent', DRAFT), store.removeItem('draft.sent')]);
  expect(await store.read('draft.sent')).toBeNull();
  await Promise.all([store.write('draft.identity', DRAFT), store.clear()]);
  expect([await disk.getAllKeys(), mockPhone.keychain.size]).toEqual([[], 0]);
});
