// A stand-in for the server's end of the WebSocket, under the real Socket.IO client. It speaks the
// packets of engine.io-parser and socket.io-parser. Import this before the code under test.
const HANDSHAKE = {
  sid: 'a',
  upgrades: [],
  pingInterval: 3_600_000,
  pingTimeout: 1,
  maxPayload: 1e6,
};

export const mockSocketServer = {
  isUp: true,
  /** How long a new connection waits to be answered. */
  queueMs: 0,
  attempts: 0,
  connection: null,
  emit: (...event) =>
    mockSocketServer.connection?.onmessage({ data: `42${JSON.stringify(event)}` }),
  cut() {
    const { connection } = mockSocketServer;
    mockSocketServer.connection = null;
    connection?.onclose({ code: 1006 });
  },
};

global.WebSocket = class {
  constructor() {
    mockSocketServer.attempts++;
    setTimeout(() => {
      if (!mockSocketServer.isUp) return this.onerror(new Error('Connection refused'));
      this.onopen();
      this.onmessage({ data: `0${JSON.stringify(HANDSHAKE)}` });
    }, mockSocketServer.queueMs);
  }

  send(packet) {
    if (!packet.startsWith('40')) return;
    mockSocketServer.connection = this;
    setTimeout(() => this.onmessage({ data: '40{"sid":"b"}' }));
  }

  close() {
    if (mockSocketServer.connection === this) mockSocketServer.connection = null;
  }
};

// Jest loads the client's build for Node, which takes its WebSocket from this package.
jest.mock('ws', () => ({ WebSocket: global.WebSocket }));
