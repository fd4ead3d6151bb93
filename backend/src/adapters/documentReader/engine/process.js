// The reading process: it answers each `{image, look, rank}` with `{rank, lines}` or `{rank, error}`.
// It is given one page of each rank at a time. With no image, it only loads the engine.
import { getPriority, setPriority } from 'node:os';

// Requests come first. Set before the engine starts its threads, which inherit it.
setPriority(Math.max(getPriority(), 5));
// Ctrl+C reaches the whole group. The server ends this process, once it knows that it is stopping.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

const underWay = new Map();

/** Waits until no page of a lower rank is being read. */
async function giveWay(rank) {
  const ahead = [...underWay.keys()].find((other) => other < rank);
  if (ahead !== undefined) await underWay.get(ahead).then(() => giveWay(rank));
}

async function answer({ image, look, rank }) {
  try {
    const { readPage } = await import('./page.js');
    await giveWay(rank);
    return { lines: image && (await readPage(image, look, () => giveWay(rank))) };
  } catch (error) {
    return { error };
  }
}

process.on('message', (request) => {
  const { rank } = request;
  const answered = answer(request).then((reply) => {
    underWay.delete(rank);
    process.send({ rank, ...reply });
  });
  underWay.set(rank, answered);
});
