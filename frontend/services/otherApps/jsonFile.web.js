import { MINUTE_MS } from '@ride/common/limits.js';

/** Resolves false, because the browser reports its own downloads. */
export async function saveJsonFile(name, json) {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the person has allowed the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return false;
}
