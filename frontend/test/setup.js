jest.mock('@react-native-async-storage/async-storage', () => {
  const disk = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  // Android writes a row of any size, and then cannot read back one of over 2 MB.
  async function getItem(name) {
    const text = await disk.getItem(name);
    if (text?.length > 2 * 1024 * 1024) throw new Error('Row too big to fit into CursorWindow');
    return text;
  }
  return { ...disk, getItem };
});
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Like the real player, this one throws if it is used after its release.
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => {
    const change = (state) => () => {
      if (player.released) throw new Error('The player has been released');
      Object.assign(player, state);
    };
    const player = {
      play: change({ playing: true }),
      pause: change({ playing: false }),
      remove: change({}),
      release: change({ released: true }),
    };
    return player;
  }),
}));
