import { keychain } from './keychain';

const KEY = 'session-token';

let known;

export async function readToken() {
  known ??= await keychain.read(KEY);
  return known;
}

export async function saveToken(token) {
  await keychain.write(KEY, token);
  known = token;
}

export async function forgetToken() {
  await keychain.remove(KEY);
  known = null;
}
