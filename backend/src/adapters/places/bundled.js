import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import KDBush from 'kdbush';
import { LRUCache } from 'lru-cache';
import { cachedIndex } from './indexCache.js';

const UNPACKED_PLACES = 5000;

let loading;

async function buildOffThread() {
  const thread = new Worker(new URL('./bundledThread.js', import.meta.url), { execArgv: [] });
  const [index] = await once(thread, 'message');
  return index;
}

async function openIndex() {
  const { bytes, recordStarts, contexts, treeData, ...index } = await cachedIndex(buildOffThread);
  const records = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  // Searches in one town keep coming back to the same few places.
  const unpacked = new LRUCache({
    max: UNPACKED_PLACES,
    memoMethod(id) {
      const place = JSON.parse(records.toString('utf8', recordStarts[id], recordStarts[id + 1]));
      return { ...place, context: contexts[place.context] };
    },
  });
  return { ...index, tree: KDBush.from(treeData), placeAt: (id) => unpacked.memo(id) };
}

/** Towns, airports, stations and ZIP codes, opened once per process. Lower ids are more notable. */
export const bundledIndex = () =>
  (loading ??= openIndex().catch((error) => {
    loading = undefined;
    throw error;
  }));
