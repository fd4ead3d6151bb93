import { problem } from '../utils/errors.js';

const STRICT_TRANSPORT_SECONDS = 365 * 24 * 60 * 60;

/** Refuses what the proxy says reached it unencrypted. */
export function requireHttps(req, res, next) {
  next(req.headers['x-forwarded-proto'] === 'http' ? problem('https_required') : undefined);
}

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
