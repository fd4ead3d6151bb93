import { io } from 'socket.io-client';
import { serverAddress } from './address';
import { readToken } from '../storage/token';

/** The app's one socket. It only listens: every change goes through HTTP. */
export const socket = io(serverAddress, {
  autoConnect: false,
  // useSocketConnection chooses when to try again.
  reconnection: false,
  // A network that blocks WebSockets may just stay silent, and polling waits for this verdict.
  timeout: 8000,
  transports: ['websocket'],
  auth: async (send) => send({ token: await readToken() }),
});
