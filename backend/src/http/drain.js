import { setTimeout as sleep } from 'node:timers/promises';

// Inside the 30 seconds that Kubernetes allows by default.
const PATIENCE_MS = 20_000;
const POLL_MS = 20;

/** Gives a function that stops `server` listening and lets the requests under way finish. */
export function prepareToDrain(server) {
  const connections = new Set();
  const upgraded = new WeakSet();
  server.on('upgrade', (req, socket) => upgraded.add(socket));
  server.on('connection', (socket) => {
    connections.add(socket);
    socket.once('close', () => connections.delete(socket));
  });

  return async () => {
    server.close();
    server.prependListener('request', (req, res) => res.setHeader('Connection', 'close'));
    const deadline = performance.now() + PATIENCE_MS;
    while (connections.size) {
      // A request that is already on the wire gets this long to be read.
      await sleep(POLL_MS);
      server.closeIdleConnections();
      // A phone whose live socket drops reconnects at once, to another server.
      for (const socket of connections) {
        if (upgraded.has(socket) || !socket.bytesRead || performance.now() > deadline)
          socket.destroy();
      }
    }
  };
}
