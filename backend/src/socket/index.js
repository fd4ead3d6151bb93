import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { findSession } from '../services/accounts/sessions.js';

/** The adapter never returns a listening connection that has died, which would drain the pool. */
const returningDeadClients = (pool) => ({
  query: (...statement) => pool.query(...statement),
  async connect() {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  },
});

/** Tells signed-in clients what has changed. It listens to nothing that they send. */
export function createLiveChannel(parts) {
  const { database, pool, logger } = parts;
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  const report = (err) => logger.error({ err }, 'The live channel failed');

  // Lets several servers on one PostgreSQL reach each other's sockets.
  if (!database.embedded)
    io.adapter(createAdapter(returningDeadClients(pool), { errorHandler: report }));

  io.use(async (socket, next) => {
    const user = await findSession(parts, socket.handshake.auth.token).catch(report);
    socket.data.rooms = user && [`user:${user.id}`, `session:${user.sessionId}`];
    next(user ? undefined : new Error('Sign in to continue.'));
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));

  return {
    attach: (httpServer) => io.attach(httpServer),
    tell: (userId, event, payload) => io.to(`user:${userId}`).emit(event, payload),
    endSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
    close: () => io.close(),
  };
}
