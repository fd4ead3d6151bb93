import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import KDBush from 'kdbush';

let loading;

async function buildIndex() {
  const thread = new Worker(new URL('./bundledThread.js', import.meta.url), { execArgv: [] });
  const [{ bytes, recordStarts, treeData, ...index }] = await once(thread, 'message');
  const records = Buffer.from(bytes.buffer);
  return {
    ...index,
    tree: KDBush.from(treeData),
    placeAt: (id) => JSON.parse(records.toString('utf8', recordStarts[id], recordStarts[id + 1])),
  };
}

/** Towns, airports, stations and ZIP codes, indexed once per process. Lower ids are more notable. */
export const bundledIndex = () =>
  (loading ??= buildIndex().catch((error) => {
    loading = undefined;
    throw error;
  }));
