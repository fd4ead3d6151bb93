import { Server } from 'socket.io';
import { MAX_SOCKETS, SECOND_MS } from '#common/limits.js';
import { arrivedSafely } from '../middleware/security.js';
import { findCaller, readToken } from '../services/work/sessions.js';
import { inLane, REQUESTS } from '../services/work/lanes.js';
import { problem } from '../errors.js';
import { createRelay } from './relay.js';

const RELAY_EVERY_MS = 20;

// A phone that hears no ping for the sum of these connects again and refetches. So a socket that
// stalls without closing hides a request for under 20 of its 60 seconds.
const HEARTBEAT = { pingInterval: 9 * SECOND_MS, pingTimeout: 8 * SECOND_MS };

// A phone that is let in fetches its ride and offer. After a restart, letting in one at a time
// means that a busy server takes everyone back more slowly, and keeps answering meanwhile.
const JOINING = { what: 'new sockets', running: 1, waiting: Infinity, waitMs: 40 * SECOND_MS };

/** Tells signed-in clients what has changed. It listens to nothing that they send. */
export function createLiveChannel(parts) {
  const { settings, database, pool, logger } = parts;
  const { message: needsHttps } = problem('https_required');
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    ...HEARTBEAT,
    maxHttpBufferSize: 4096,
    allowRequest: (req, answer) => answer(needsHttps, arrivedSafely(settings, req)),
  });
  const onError = (err) => logger.error({ err }, 'The live channel failed');

  // A client whose connection drops comes back by itself, is checked again, and refetches.
  const drop = (socket) => socket.conn.close();

  const tellHere = (userId, event, payload) => io.local.to(`user:${userId}`).emit(event, payload);

  if (!database.embedded) {
    io.adapter(createRelay(pool, { onError, onGap: () => io.sockets.sockets.forEach(drop) }));
    io.on('told', (news) => news.forEach((item) => tellHere(...item)));
  }

  // A plain broadcast would cost a query for each event, and keep this server's sockets waiting for
  // it. They hear at once, and the other servers get a few milliseconds' events together.
  const unsent = [];
  const relay = () => unsent.length && io.serverSideEmit('told', unsent.splice(0));
  function tell(...item) {
    tellHere(...item);
    if (!database.embedded && unsent.push(item) === 1) setTimeout(relay, RELAY_EVERY_MS);
  }

  io.use(async (socket, next) => {
    try {
      const claims = readToken(parts, socket.handshake.auth.token);
      // A phone that gave up waiting costs no query.
      const find = () => socket.conn.readyState === 'open' && findCaller(parts, claims);
      const findInTurn = () => inLane(JOINING, 'everyone', find);
      socket.data.user = claims && (await inLane(REQUESTS, claims.caller, findInTurn));
      next(socket.data.user ? undefined : problem('signed_out'));
    } catch (error) {
      if (error.code !== 'too_busy') onError(error);
      drop(socket);
    }
  });
  io.on('connection', (socket) => {
    const { id, sessionId } = socket.data.user;
    socket.join([`user:${id}`, `session:${sessionId}`]);
    const [oldest, ...others] = io.sockets.adapter.rooms.get(`user:${id}`);
    if (others.length >= MAX_SOCKETS) io.sockets.sockets.get(oldest).disconnect(true);
  });

  return {
    attach: (httpServer) => io.attach(httpServer),
    tell,
    endSession: (sessionId) => io.in(`session:${sessionId}`).disconnectSockets(true),
    close() {
      relay();
      return io.close();
    },
  };
}
