import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';
// A driver's position is reported while the phone is locked, so the token must be readable then.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

let known;

export async function readToken() {
  // A keychain that cannot be read, as after a restore to a new phone, means signing in again.
  known ??= await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
  return known;
}

export async function saveToken(token) {
  await SecureStore.setItemAsync(KEY, token, OPTIONS);
  known = token;
}

export async function forgetToken() {
  await SecureStore.deleteItemAsync(KEY, OPTIONS);
  known = null;
}
