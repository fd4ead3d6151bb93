import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { saveFile } from './saveFile';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class File {
    constructor(folder, name) {
      this.uri = `${folder}/${name}`;
    }
    get exists() {
      return files.has(this.uri);
    }
    write(text) {
      files.set(this.uri, text);
    }
    delete() {
      files.delete(this.uri);
    }
  }
  return {
    disk: files,
    File,
    Paths: { cache: 'cache' },
    Directory: { pickDirectoryAsync: jest.fn() },
  };
});

const { disk } = jest.requireMock('expo-file-system');
const BYTES = new TextEncoder().encode('{"name": "Łukasz Żółć"}');
const save = () => saveFile(BYTES, { name: 'my-data.json', mimeType: 'application/json' });

beforeEach(() => disk.clear());

if (Platform.OS === 'ios') {
  test('the file is there while the share sheet is open, and gone afterwards', async () => {
    let shared;
    shareAsync.mockImplementation(async (uri) => (shared = [uri, disk.get(uri)]));
    await save();
    expect(shared).toEqual(['cache/my-data.json', BYTES]);
    expect(disk.size).toBe(0);
  });

  test('a failed share is reported, and leaves no copy', async () => {
    shareAsync.mockRejectedValue(new Error('No share sheet'));
    await expect(save()).rejects.toThrow('No share sheet');
    expect(disk.size).toBe(0);
  });
} else {
  test('the file is written only to the chosen folder', async () => {
    const write = jest.fn();
    const createFile = jest.fn(() => ({ write }));
    Directory.pickDirectoryAsync.mockResolvedValue({ createFile });
    expect(await save()).toBe(true);
    expect(createFile).toHaveBeenCalledWith('my-data.json', 'application/json');
    expect(write).toHaveBeenCalledWith(BYTES);
    expect(disk.size).toBe(0);
  });

  test('closing the picker is no failure, but a broken picker is', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    expect(await save()).toBe(false);
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('No picker'));
    await expect(save()).rejects.toThrow('No picker');
  });
}
