import { fork } from 'node:child_process';
import { createHash } from 'node:crypto';
import { on, once } from 'node:events';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { MINUTE_MS } from '#common/limits.js';

/** Who waits for a page, most urgent first. A page pauses while a more urgent one is read. */
export const RANKS = { identity: 0, form: 1, background: 2 };

const IDLE_MS = 30_000;
// Hundreds of times what a page takes. Past it the check has failed, and says so.
const STUCK_MS = 15 * MINUTE_MS;
// Long enough to fill in a form, so that its photos are not read again when they are checked.
const REMEMBERED = { max: 100, ttl: 10 * MINUTE_MS, ttlAutopurge: true };

/**
 * Reads images in a process that starts on first use and ends when left idle. A
 * thread would not do: the engine's native memory would stay, and its crash would end the server.
 */
export function createReader() {
  const turns = Object.values(RANKS).map(() => pLimit(1));
  const remembered = new LRUCache(REMEMBERED);
  const closing = new AbortController();
  let running = null;
  let pagesUnderWay = 0;
  let timer;

  function start() {
    const child = fork(new URL('./engine/process.js', import.meta.url), {
      execArgv: [],
      // Anything that it printed would break up the server's log.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      serialization: 'advanced',
    });
    const ended = new AbortController();
    child.on('error', (error) => ended.abort(error));
    child.on('exit', (code, signal) => {
      ended.abort(new Error(`The reading process ended with ${signal ?? code}.`));
    });
    return { child, ended: ended.signal };
  }

  function stop() {
    clearTimeout(timer);
    running?.child.kill('SIGKILL');
    running = null;
  }

  function countPages(change) {
    pagesUnderWay += change;
    clearTimeout(timer);
    timer = setTimeout(stop, pagesUnderWay > 0 ? STUCK_MS : IDLE_MS).unref();
  }

  async function ask(request) {
    closing.signal.throwIfAborted();
    if (!running || running.ended.aborted) running = start();
    const { child, ended } = running;
    countPages(1);
    try {
      child.send(request);
      for await (const [{ rank, lines, error }] of on(child, 'message', { signal: ended })) {
        if (rank !== request.rank) continue;
        if (error) throw error;
        return lines;
      }
    } finally {
      countPages(-1);
    }
  }

  /** The lines of an image, or null once `signal` is aborted. A page that has begun is finished. */
  async function read(image, look, { rank = RANKS.background, signal } = {}) {
    const key = `${look} ${createHash('sha256').update(image).digest('hex')}`;
    async function inTurn() {
      if (signal?.aborted) return null;
      if (!remembered.has(key)) remembered.set(key, await ask({ image, look, rank }));
      return remembered.get(key);
    }
    if (remembered.has(key) || signal?.aborted) return remembered.get(key) ?? null;
    const tooLate = signal ? [once(signal, 'abort').then(() => null)] : [];
    return Promise.race([turns[rank](inTurn), ...tooLate]);
  }

  return {
    read,
    /** Rejects if the engine cannot run on this machine. */
    load: () => turns[RANKS.identity](ask, { rank: RANKS.identity }),
    close() {
      closing.abort();
      stop();
    },
  };
}
