import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, when a driver's position is reported, and in no backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  read: (name) => SecureStore.getItemAsync(name, OPTIONS).catch(() => null),
  write: (name, text) => SecureStore.setItemAsync(name, text, OPTIONS),
  remove: (name) => SecureStore.deleteItemAsync(name, OPTIONS),
};
