import { fork } from 'node:child_process';
import { once } from 'node:events';
import pLimit from 'p-limit';
import { MINUTE_MS } from '#common/limits.js';

const IDLE_MS = 30_000;
// Hundreds of times what a page takes. Past it the check has failed, and says so.
const STUCK_MS = 15 * MINUTE_MS;

/**
 * Reads images one at a time, in a process that starts on first use and ends when left idle. A
 * thread would not do: the engine's native memory would stay, and its crash would end the server.
 */
export function createReader() {
  const inTurn = pLimit(1);
  const closing = new AbortController();
  let running = null;
  let idleTimer;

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
    clearTimeout(idleTimer);
    running?.child.kill('SIGKILL');
    running = null;
  }

  async function read(image, look) {
    closing.signal.throwIfAborted();
    clearTimeout(idleTimer);
    if (!running || running.ended.aborted) running = start();
    const { child, ended } = running;
    const stuckTimer = setTimeout(stop, STUCK_MS);
    try {
      child.send({ image, look });
      const [{ lines, error }] = await once(child, 'message', { signal: ended });
      if (error) throw error;
      return lines;
    } finally {
      clearTimeout(stuckTimer);
      idleTimer = setTimeout(stop, IDLE_MS).unref();
    }
  }

  return {
    read: (image, look) => inTurn(read, image, look),
    close() {
      closing.abort();
      stop();
    },
  };
}
