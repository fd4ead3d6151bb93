import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A new file's name is lost in a power cut until its folder is flushed. Windows cannot do this. */
async function flushFolder(folder) {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

export function folderStore(folder) {
  const fileOf = (key) => path.join(folder, key);
  return {
    async write(key, bytes) {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await writeFile(fileOf(key), bytes, { mode: 0o600, flush: true });
      } catch (error) {
        // On a full disk, half a file would take the last space from the database.
        await rm(fileOf(key), { force: true });
        throw error;
      }
      await flushFolder(folder);
    },
    read: (key) =>
      readFile(fileOf(key)).catch((error) => {
        if (error.code !== 'ENOENT') throw error;
      }),
    remove: (key) => rm(fileOf(key), { force: true }),
  };
}
