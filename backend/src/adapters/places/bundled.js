import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import KDBush from 'kdbush';
import { cachedIndex } from './indexCache.js';

let loading;

async function buildOffThread() {
  const thread = new Worker(new URL('./bundledThread.js', import.meta.url), { execArgv: [] });
  const [index] = await once(thread, 'message');
  return index;
}

async function openIndex() {
  const { bytes, recordStarts, contexts, treeData, ...index } = await cachedIndex(buildOffThread);
  const records = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    ...index,
    tree: KDBush.from(treeData),
    placeAt(id) {
      const place = JSON.parse(records.toString('utf8', recordStarts[id], recordStarts[id + 1]));
      place.context = contexts[place.context];
      return place;
    },
  };
}

/** Towns, airports, stations and ZIP codes, opened once per process. Lower ids are more notable. */
export const bundledIndex = () =>
  (loading ??= openIndex().catch((error) => {
    loading = undefined;
    throw error;
  }));
