import path from 'node:path';
import { isInMemory } from '../../database/open.js';
import { outage } from '../../errors.js';
import { bucketStore } from './bucket.js';
import { folderStore } from './folder.js';

function memoryStore() {
  const files = new Map();
  return {
    write: async (key, bytes) => void files.set(key, bytes),
    read: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
  };
}

function storeFor(settings) {
  if (settings.bucket) return bucketStore(settings.bucket);
  return isInMemory(settings) ? memoryStore() : folderStore(path.join(settings.dataDir, 'files'));
}

const unavailable = (cause) => {
  throw outage('storage_unavailable', cause);
};

/** Files are encrypted before any store sees them. `read` gives undefined for a missing one. */
export function createFileStore(settings, vault) {
  const store = storeFor(settings);
  return {
    write: (key, bytes) => store.write(key, vault.seal(bytes)).catch(unavailable),
    read: (key) => store.read(key).then((sealed) => sealed && vault.open(sealed), unavailable),
    remove: (key) => store.remove(key).catch(unavailable),
  };
}
