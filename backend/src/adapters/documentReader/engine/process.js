// The reading process: it answers each `{image, look}` with `{lines}` or `{error}`.
import { getPriority, setPriority } from 'node:os';

// Requests come first. Set before the engine starts its threads, which inherit it.
setPriority(Math.max(getPriority(), 5));
// Ctrl+C reaches the whole group. The server ends this process, once it knows that it is stopping.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.exit());

process.on('message', async ({ image, look }) => {
  try {
    const { readPage } = await import('./page.js');
    process.send({ lines: await readPage(image, look) });
  } catch (error) {
    process.send({ error });
  }
});
