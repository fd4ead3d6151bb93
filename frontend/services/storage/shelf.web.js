// Text kept in a browser, which has nowhere safe for a key. So only harmless choices last, and
// records and drafts go when the tab closes.
import { readToken } from './token';

const PREFIX = 'ride.';
const LASTING = ['mode', 'fleet', 'bookingChoices', 'askedToRate'].map((name) => PREFIX + name);
const OWNER = 'session-of-records';
const OWNER_LENGTH = 12;

const storageOf = (name) => (LASTING.includes(name) ? localStorage : sessionStorage);
const namesIn = (storage) => Object.keys(storage).filter((name) => name.startsWith(PREFIX));
const empty = (storage) => namesIn(storage).forEach((name) => storage.removeItem(name));

async function openShelf() {
  // Signing out cannot reach another tab's records, so each tab drops those of an earlier session.
  const owner = (await readToken())?.slice(-OWNER_LENGTH) ?? '';
  if (sessionStorage.getItem(OWNER) === owner) return;
  empty(sessionStorage);
  sessionStorage.setItem(OWNER, owner);
}

const using = (method) => async (name, text) => {
  await openShelf();
  return storageOf(PREFIX + name)[method](PREFIX + name, text);
};

export const shelf = {
  getItem: using('getItem'),
  setItem: using('setItem'),
  removeItem: using('removeItem'),
  names: () =>
    openShelf().then(() => namesIn(sessionStorage).map((name) => name.slice(PREFIX.length))),
  clear: async () => [localStorage, sessionStorage].forEach(empty),
};
