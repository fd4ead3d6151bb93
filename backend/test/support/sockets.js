import { once } from 'node:events';
import { io } from 'socket.io-client';
import { checkEvent } from './contract.js';

/** Connects with a token until the test ends. `events` holds all that it hears, in order. */
export async function listenAs(context, { url }, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  context.after(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** The first such event, once it has come. Everything heard so far is held to the contract. */
  async function heard(name, matches = () => true) {
    const find = () => events.find((event) => event.name === name && matches(event.payload));
    while (!find()) await once(socket, name, { signal: AbortSignal.timeout(20_000) });
    for (const event of events) checkEvent(event.name, event.payload);
    return find().payload;
  }
  return { socket, events, heard };
}
