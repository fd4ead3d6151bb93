import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json, text } from 'node:stream/consumers';
import { after } from 'node:test';
import { SMTPServer } from 'smtp-server';

/** Runs a server on loopback until the test file ends, and lets a test take it away for a while. */
async function serve(create) {
  let port = 0;
  const sockets = new Set();
  const cutOff = () => sockets.forEach((socket) => socket.destroy());
  async function open(server) {
    const listener = server.listen(port, '127.0.0.1');
    await once(listener, 'listening');
    listener.on('connection', (socket) => sockets.add(socket.on('error', () => {})));
    port = listener.address().port;
    return () => {
      cutOff();
      return once(listener.close(), 'close');
    };
  }
  let close = await open(create());
  after(() => close());

  /** With `onConnection`, the port still takes connections, and that is all they get. */
  async function whileDown(work, onConnection) {
    await close();
    const closeImpostor = onConnection && (await open(net.createServer(onConnection)));
    try {
      return await work();
    } finally {
      await closeImpostor?.();
      close = await open(create());
    }
  }
  return { host: `127.0.0.1:${port}`, whileDown, cutOff };
}

export const SMTP_LOGIN = { username: 'rides@example.com', password: 'p@ss: w/rd' };

function readMail(raw) {
  const [head, ...rest] = raw.split('\r\n\r\n');
  const body = rest.join('\r\n\r\n');
  const decoded = /^content-transfer-encoding: base64/im.test(head)
    ? Buffer.from(body, 'base64').toString()
    : decodeURIComponent(body.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));
  return { head, text: decoded.trim() };
}

/** A real SMTP server that insists on STARTTLS and a login. Its certificate is self-signed. */
export async function startMailServer(options) {
  const mail = { inbox: [], refusal: null, beforeReply: null };
  const create = () =>
    new SMTPServer({
      disableReverseLookup: true,
      onAuth({ username, password }, session, done) {
        const known = username === SMTP_LOGIN.username && password === SMTP_LOGIN.password;
        done(known ? null : new Error(`No such login as ${username}`), { user: username });
      },
      onRcptTo({ address }, session, done) {
        const [responseCode, words] = mail.refusal ?? [];
        done(words && Object.assign(new Error(`${words} <${address}>`), { responseCode }));
      },
      async onData(stream, { envelope, secure }, done) {
        const to = envelope.rcptTo.map(({ address }) => address);
        const from = envelope.mailFrom.address;
        const raw = await text(stream).catch(() => null);
        if (raw === null) return done(new Error('The sender died in mid-message'));
        mail.inbox.push({ from, to, secure, ...readMail(raw) });
        await mail.beforeReply?.();
        done();
      },
      ...options,
    }).on('error', () => {});
  return Object.assign(mail, await serve(create));
}

/** A stand-in that, like many real gateways, quotes the request when it fails. */
export async function startSmsGateway() {
  const gateway = { sent: [], status: 200 };
  async function answer(req, res) {
    const message = await json(req);
    const { url, headers } = req;
    if (gateway.status < 300) gateway.sent.push({ url, auth: headers.authorization, ...message });
    res.writeHead(gateway.status).end(JSON.stringify(message));
  }
  return Object.assign(gateway, await serve(() => http.createServer(answer)));
}

const MAX_NOTIFICATIONS = 100;
const PLATFORM_NAMES = { 1: 'ios', 2: 'android' };

/**
 * A stand-in for Gorush, written from its source, with `core.sync` on and tokens hidden.
 * `errors` holds what Apple or Google says about a token; `answer` replaces the whole reply.
 */
export async function startPushRelay() {
  const relay = { received: [], errors: {}, answer: null };
  const logOf = ({ notif_id, platform, tokens: [token], message }) => ({
    notif_id,
    type: 'failed-push',
    platform: PLATFORM_NAMES[platform],
    token: '*'.repeat(token.length),
    message,
    error: relay.errors[token],
  });
  async function answer(req, res) {
    const { notifications } = await json(req);
    const wellFormed = notifications.every(
      (one) => typeof one.notif_id === 'string' && one.tokens && PLATFORM_NAMES[one.platform],
    );
    if (!wellFormed || !notifications.length || notifications.length > MAX_NOTIFICATIONS) {
      return res.writeHead(400).end();
    }
    relay.received.push(...notifications);
    if (relay.answer) return relay.answer(res);
    const logs = notifications.map(logOf).filter(({ error }) => error);
    res.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  }
  return Object.assign(relay, await serve(() => http.createServer(answer)));
}

/** Log entries as text, with all that their errors hold. */
export const asLogged = (entries) =>
  JSON.stringify(entries, (key, value) =>
    value instanceof Error ? { ...value, stack: value.stack, cause: value.cause } : value,
  );
