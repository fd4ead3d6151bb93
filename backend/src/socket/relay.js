import { createAdapter } from '@socket.io/postgres-adapter';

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
  return createAdapter(lender, { errorHandler: onError });
}
