import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

const IDLE_MS = 30_000;

/** Reads images one at a time, in a thread that starts on first use and ends when left idle. */
export function createOcr() {
  let thread = null;
  let idleTimer;

  function start() {
    const worker = new Worker(new URL('./ocrThread.js', import.meta.url), {
      execArgv: [],
      stderr: true,
    });
    // Tesseract prints remarks there that would break up the server's log.
    worker.stderr.resume();
    const ended = new AbortController();
    const end = (reason) => {
      if (thread?.worker === worker) thread = null;
      ended.abort(reason);
    };
    worker.on('error', end).on('exit', () => end(new Error('The text reader was stopped.')));
    return { worker, ended: ended.signal };
  }

  async function stop() {
    clearTimeout(idleTimer);
    const worker = thread?.worker;
    thread = null;
    await worker?.terminate();
  }

  /** Runs one of the thread's jobs. Rejects if the thread fails or `signal` aborts. */
  async function run(job, input, signal) {
    signal.throwIfAborted();
    clearTimeout(idleTimer);
    thread ??= start();
    const { worker, ended } = thread;
    try {
      worker.postMessage({ job, input });
      const [output] = await once(worker, 'message', { signal: AbortSignal.any([signal, ended]) });
      idleTimer = setTimeout(stop, IDLE_MS);
      return output;
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { run, stop };
}
