import { readdirSync } from 'node:fs';
import { setTimeout as delay } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { apiRoutes } from '../../backend/src/routes/index.js';

const STORIES = new URL('../sweeps/', import.meta.url);
const EXTRA_TAPS_AT_MS = [150, 350];
// The app's first try, and the two quiet repeats after which it gives up.
const TRIES = 3;

const routes = apiRoutes
  .filter(({ method }) => method !== 'get')
  .map(({ method, path }) => `${method.toUpperCase()} ${path}`)
  .map((name) => ({ name, pattern: new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`) }));

/** Every route that writes, named as in "PUT /rides/:id/accept". */
export const WRITE_ROUTES = routes.map(({ name }) => name);

/** The app makes these by itself, so there is no tap to repeat, and they are safe to repeat. */
export const UNASKED_ROUTES = [
  'PUT /me/position',
  'POST /devices',
  'POST /document-readings',
  'PUT /notifications/read',
];

function routeAt(method, url) {
  const line = `${method} ${new URL(url).pathname.replace(/^\/api/, '')}`;
  return routes.find(({ pattern }) => pattern.test(line))?.name;
}

const routeOf = (request) => routeAt(request.method(), request.url());

/**
 * Each file in `e2e/sweeps/` exports `stories`, as `{name, routes, play}`. `play` gets the usual
 * fixtures and `write(route, control, options)`, which taps the control in the sweep's clumsy way.
 * The story then checks the server and the screen. Options:
 * - also: other routes that the tap rightly sends
 * - tries: how many the app makes by itself, if not the usual three
 * - retry: what the person does after a lost reply, if not tapping the control again. False when
 *   the screen finds out by itself, and the control has gone
 */
export async function loadStories() {
  const areas = await Promise.all(
    readdirSync(STORIES).map((file) => import(new URL(file, STORIES))),
  );
  return areas.flatMap((area) => area.stories);
}

/** Taps a control, and then the same spot again and again, whatever has come to be there. */
export async function tapAgain(route, control, { also = [] } = {}) {
  const phone = control.page();
  const sent = [];
  const record = (request) => sent.push(routeOf(request));
  const touchscreen = await phone.context().newCDPSession(phone);

  await phone.tapOn(control, { trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const start = Date.now();
  // Stamped with its own time, and sent without waiting for the page, as a finger's would be.
  async function tapAfter(ms) {
    const timestamp = (start + ms) / 1000;
    const touch = (type, ...touchPoints) =>
      touchscreen.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    await delay(ms);
    await Promise.all([
      touch('touchStart', { x: x + width / 2, y: y + height / 2 }),
      touch('touchEnd'),
    ]);
  }

  phone.on('request', record);
  await Promise.all([
    phone.waitForResponse((response) => routeOf(response.request()) === route),
    ...[0, ...EXTRA_TAPS_AT_MS].map(tapAfter),
  ]);
  // Lets the page send whatever the last tap started.
  await phone.evaluate(
    () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 200 })),
  );
  phone.off('request', record);

  const expected = [undefined, ...UNASKED_ROUTES, ...also];
  expect(sent.filter((name) => !expected.includes(name))).toEqual([route]);
}

/** Calls `act`, and drops the next `count` replies from a route once the server has sent them. */
export async function dropReplies(phone, route, count, act) {
  // Playwright's own routing would resend the request, and cannot resend a photo.
  const network = await phone.context().newCDPSession(phone);
  const drops = [];
  network.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (routeAt(request.method, request.url) === route && drops.length < count) {
      drops.push(network.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' }));
    } else {
      network.send('Fetch.continueRequest', { requestId }).catch(() => 'No longer held.');
    }
  });
  await network.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/api/*', requestStage: 'Response' }],
  });
  await act();
  await expect
    .poll(() => drops.length, { message: `Tries of ${route}`, intervals: [25] })
    .toBe(count);
  await Promise.all(drops);
  await network.send('Fetch.disable');
}

/** Taps a control, loses every reply until the app gives up, and then tries again. */
export async function loseReply(route, control, { retry = true, tries = TRIES } = {}) {
  const phone = control.page();
  await dropReplies(phone, route, tries, () => phone.tapOn(control));
  if (!retry) return;
  const [response] = await Promise.all([
    phone.waitForResponse((reply) => routeOf(reply.request()) === route),
    retry === true ? phone.tapOn(control) : retry(),
  ]);
  expect(response.status(), `The retry of ${route}`).toBeLessThan(300);
}
