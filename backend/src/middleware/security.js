import { problem } from '../errors.js';

const STRICT_TRANSPORT_SECONDS = 365 * 24 * 60 * 60;

/** In production, a trusted proxy must say that the request reached it over HTTPS. */
export const arrivedSafely = ({ production, trustsProxy }, { socket, headers }) =>
  !production ||
  (trustsProxy(socket.remoteAddress, 0) && /^(https|wss)\b/i.test(headers['x-forwarded-proto']));

/** The health check holds nothing private, and load balancers ask for it directly. */
export const requireHttps = (settings) => (req, res, next) =>
  next(
    arrivedSafely(settings, req) || req.path === '/api/health'
      ? undefined
      : problem('https_required'),
  );

/** Replies are private data: never cached, sniffed or run. The web app sets its own on top. */
export function apiHeaders({ settings: { production }, clock }) {
  const headers = new Map([
    ['Cache-Control', 'private, no-store'],
    ['X-Content-Type-Options', 'nosniff'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ]);
  if (production) headers.set('Strict-Transport-Security', `max-age=${STRICT_TRANSPORT_SECONDS}`);
  return (req, res, next) => {
    res.setHeaders(headers);
    // The app times its countdowns by this.
    res.setHeader('Date', clock.now().toUTCString());
    next();
  };
}
