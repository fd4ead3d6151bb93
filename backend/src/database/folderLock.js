import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import lockfile from 'proper-lockfile';
import { StartupError } from '../errors.js';

// A crashed process stops renewing its lock, so the next start only has to outwait `stale`.
const LOCKING = { stale: 6000, update: 1000, retries: { retries: 16, factor: 1, minTimeout: 500 } };

/** Takes a folder for this process alone. Call `confirm` before each use of it. */
export async function lockFolder(folder) {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const release = await lockfile.lock(folder, LOCKING).catch((error) => {
    if (error.code !== 'ELOCKED') throw error;
    throw new StartupError(
      `Another process is using ${folder}. Stop it, or set another DATA_DIR.`,
      { cause: error },
    );
  });

  // A paused process (Ctrl+Z) looks crashed and loses its lock. On waking it must write nothing.
  const holderFile = `${folder}.holder`;
  const holder = randomUUID();
  await writeFile(holderFile, holder);
  function confirm() {
    if (readFileSync(holderFile, 'utf8') !== holder) {
      throw new Error(`Another process took over ${folder} while this one was paused.`);
    }
  }
  return { confirm, release };
}
