// expo-crypto on Node's own AES-256-GCM, with the Android module's strict input and padded output.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const IV_BYTES = 12;
const TAG_BYTES = 16;

const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });

export const getRandomBytes = randomBytes;

export const AESEncryptionKey = {
  generate: async () => keyOf(randomBytes(32)),
  import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
};

export const AESSealedData = {
  fromCombined(bytes) {
    if (!ArrayBuffer.isView(bytes)) throw new TypeError('Expected bytes');
    return Buffer.from(bytes);
  },
};

export async function aesEncryptAsync(plain, key) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key.bytes, iv);
  const whole = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => whole.toString(encoding) };
}

export async function aesDecryptAsync(whole, key) {
  const cipher = createDecipheriv('aes-256-gcm', key.bytes, whole.subarray(0, IV_BYTES));
  cipher.setAuthTag(whole.subarray(-TAG_BYTES));
  const sealed = whole.subarray(IV_BYTES, -TAG_BYTES);
  return Uint8Array.from(
    Buffer.concat([cipher.update(sealed), cipher.final(), Buffer.alloc(TAG_BYTES)]),
  );
}
