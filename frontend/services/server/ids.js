import { randomBytes } from '../storage/random';

// Not randomUUID, which a browser withholds from a page served over plain HTTP on a local network.
export const newId = () =>
  Array.from(randomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
