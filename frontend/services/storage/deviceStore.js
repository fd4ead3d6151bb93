import { shelf } from './shelf';

/** Drafts, choices and cached records of whoever is signed in. Sign-out empties it. */
export const deviceStore = {
  ...shelf,
  read: async (key) => JSON.parse(await shelf.getItem(key)),
  write: (key, value) => shelf.setItem(key, JSON.stringify(value)),
};
