import { SOCKET_OPTIONS } from '@ride/common/traffic.js';
import { io } from 'socket.io-client';
import { serverAddress } from './address';
import { readToken } from '../storage/token';

/** The app's one socket. It only listens: every change goes through HTTP. */
export const socket = io(serverAddress, {
  ...SOCKET_OPTIONS,
  autoConnect: false,
  auth: async (send) => send({ token: await readToken() }),
});
