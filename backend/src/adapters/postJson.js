import http from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';
import { SendFailure } from './sendFailure.js';

/** A proxy's answer when the gateway behind it took a request and never replied. */
export const PROXY_TIMEOUT = 504;

/**
 * Posts to one of the operator's own gateways, and gives the reply's `status` and `body`.
 * A user and password in `url` sign the call. With `askFirst`, the body is held back until the
 * gateway asks for it, so that one which is down or hung has certainly not received it.
 */
export function postJson({ name, url, timeoutMs, askFirst = false }, content) {
  const payload = JSON.stringify(content);
  const signal = AbortSignal.timeout(timeoutMs);
  const request = (url.startsWith('https:') ? https : http).request(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(payload),
      ...(askFirst && { expect: '100-continue' }),
    },
    // A connection that was kept open may have died since.
    agent: false,
    signal,
  });
  let maybeSent = false;
  request.once('finish', () => (maybeSent = true));
  if (askFirst) request.once('continue', () => request.end(payload));
  else request.end(payload);

  return new Promise((resolve, reject) => request.on('response', resolve).on('error', reject))
    .then(async (response) => ({ status: response.statusCode, body: await text(response) }))
    .catch(({ code }) => {
      const why = signal.aborted ? 'timed out' : code;
      throw new SendFailure(`${name} gave no answer (${why}).`, { maybeSent });
    })
    .finally(() => request.destroy());
}
