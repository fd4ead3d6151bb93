import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { MINUTE_MS } from '#common/limits.js';

/** At most half of the cores, so that the map never takes the machine from rides. */
export const PAINTERS = availableParallelism() >= 4 ? 2 : 1;

const threads = new Piscina({
  filename: import.meta.resolve('./drawBlock.js'),
  execArgv: [],
  minThreads: 0,
  maxThreads: PAINTERS,
  idleTimeout: 5 * MINUTE_MS,
  // A canvas is freed from its thread's event loop, which waiting on atomics would stop.
  atomics: 'disabled',
});

/** `drawBlock`, off this thread. Threads start when needed and end when idle. */
export const paintBlock = (block) => threads.run(block);
