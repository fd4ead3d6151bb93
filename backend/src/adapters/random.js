import { randomInt } from 'node:crypto';

export const randomText = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

export const randomDigits = (length) => randomText('0123456789', length);
