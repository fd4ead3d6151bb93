import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'ride.';

/** Drafts, choices and cached records of whoever is signed in. Sign-out empties it. */
export const deviceStore = {
  getItem: (key) => AsyncStorage.getItem(PREFIX + key),
  setItem: (key, text) => AsyncStorage.setItem(PREFIX + key, text),
  removeItem: (key) => AsyncStorage.removeItem(PREFIX + key),

  read: async (key) => JSON.parse(await deviceStore.getItem(key)),
  write: (key, value) => deviceStore.setItem(key, JSON.stringify(value)),

  async clear() {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
  },
};
