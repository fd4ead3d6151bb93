// Text kept on a phone. It is encrypted with a key that stays in this phone's keychain.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { keychain } from './keychain';

const PREFIX = 'ride.';
const SEALED = 'aes:';
const KEY_NAME = 'storage-key';

async function seal(text, key) {
  const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
  return SEALED + (await sealed.combined('base64'));
}

async function unseal(stored, key) {
  // Android's `fromCombined` takes only bytes, whatever its types say.
  const bytes = Uint8Array.from(atob(stored.slice(SEALED.length)), (byte) => byte.charCodeAt(0));
  const plain = await aesDecryptAsync(AESSealedData.fromCombined(bytes), key);
  // It also returns its whole output buffer, which can be longer than the text.
  return new TextDecoder().decode(plain).replace(/\0+$/, '');
}

const storedNames = async () =>
  (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX));

async function loadKey() {
  const saved = await keychain.read(KEY_NAME);
  if (saved) return AESEncryptionKey.import(saved, 'hex');
  const created = await AESEncryptionKey.generate();
  await keychain.write(KEY_NAME, await created.encoded('hex'));
  return created;
}

let openKey;
const keyInUse = async () => (openKey ??= await loadKey());

// Calls run one at a time. Encrypting is slow, so an earlier write could land after a later one.
let lastTurn = Promise.resolve();
const inTurn =
  (work) =>
  (...details) => {
    const turn = lastTurn.then(() => work(...details));
    lastTurn = turn.catch(() => {});
    return turn;
  };

async function read(name) {
  const key = await keyInUse();
  const stored = await AsyncStorage.getItem(PREFIX + name);
  return stored && unseal(stored, key);
}

export const shelf = {
  // If the key has been lost, the text cannot be decrypted, and counts as missing.
  getItem: inTurn((name) => read(name).catch(() => null)),
  setItem: inTurn(async (name, text) =>
    AsyncStorage.setItem(PREFIX + name, await seal(text, await keyInUse())),
  ),
  removeItem: inTurn((name) => AsyncStorage.removeItem(PREFIX + name)),
  names: inTurn(async () => (await storedNames()).map((name) => name.slice(PREFIX.length))),
  /** The key goes too, so whatever the disk still holds cannot be read. */
  clear: inTurn(async () => {
    openKey = undefined;
    await AsyncStorage.multiRemove(await storedNames());
    await keychain.remove(KEY_NAME);
  }),
};
