import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files encrypted on disk. `read` gives undefined for a missing one. */
export function createDiskFileStore(dataDir, vault) {
  const folder = path.join(dataDir, 'files');
  const fileOf = (key) => path.join(folder, key);
  return {
    async write(key, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(fileOf(key), vault.seal(bytes), { mode: 0o600, flush: true });
    },
    read: (key) =>
      readFile(fileOf(key)).then(vault.open, (error) => {
        if (error.code !== 'ENOENT') throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}

export function createMemoryFileStore() {
  const files = new Map();
  return {
    write: async (key, bytes) => void files.set(key, bytes),
    read: async (key) => files.get(key),
    remove: async (key) => void files.delete(key),
  };
}
