import { createAdapter } from '@socket.io/postgres-adapter';

// The adapter's default is 8,000, which is one more than PostgreSQL takes.
const MAX_NOTIFY_BYTES = 7999;

/**
 * Lets the servers on one PostgreSQL reach each other's sockets. `onGap` is called when this one
 * listens again after losing its connection, as what was sent in between is gone.
 */
export function createRelay(pool, { onError, onGap }) {
  let listenedBefore = false;
  const lender = {
    query: (...statement) => pool.query(...statement),
    async connect() {
      const client = await pool.connect();
      if (listenedBefore) client.once('drain', onGap);
      listenedBefore = true;
      // The adapter never returns a connection that has died, which would empty the pool.
      return client.once('end', () => client.release(true));
    },
  };
  return createAdapter(lender, { errorHandler: onError, payloadThreshold: MAX_NOTIFY_BYTES });
}
