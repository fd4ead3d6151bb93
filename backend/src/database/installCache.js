import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { deserialize, serialize } from 'node:v8';

const FOLDER = new URL('../../../node_modules/.cache/', import.meta.url);

/** Renamed into place, so that another process never reads half of it. */
async function keep(file, contents) {
  const draft = new URL(randomUUID(), FOLDER);
  await mkdir(FOLDER, { recursive: true });
  try {
    await writeFile(draft, serialize(contents));
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/**
 * What `build` gave on an earlier start, if the text `madeFrom` is still the same. It is for data
 * that follows from the installed packages alone. A cache that fails only costs time.
 */
export async function cachedWithInstall(name, madeFrom, build) {
  const file = new URL(name, FOLDER);
  const kept = await readFile(file)
    .then(deserialize)
    .catch(() => null);
  if (kept?.madeFrom === madeFrom) return kept.value;
  const value = await build();
  await keep(file, { madeFrom, value }).catch(() => {});
  return value;
}
