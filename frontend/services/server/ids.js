import { randomBytes } from '../storage/random';

// Not randomUUID, which a browser withholds from a page served over plain HTTP on a local network.
export function newId() {
  const hex = Array.from(randomBytes(15), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})/, '$1-$2-4$3-8$4-');
}
