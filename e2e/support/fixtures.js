import { test as base, expect } from '@playwright/test';
import { createPeople } from '../../backend/test/support/people.js';
import { startService } from '../../backend/test/support/service.js';
import { asPhone } from './phone.js';

export { expect };

async function startWorld(options) {
  const service = await startService({
    now: null,
    ...options,
    env: { WEB_DIR: process.env.WEB_DIR, ...options?.env },
  });
  return { service, people: createPeople(service) };
}

/** What the app would have stored had this person signed in on this phone and chosen `mode`. */
function storageOf(service, person, mode) {
  const stored = { 'session-token': person?.token, 'ride.mode': mode && JSON.stringify(mode) };
  const localStorage = Object.entries(stored).flatMap(([name, value]) =>
    value ? { name, value } : [],
  );
  return { cookies: [], origins: [{ origin: service.url, localStorage }] };
}

export const test = base.extend({
  /** Options for `startService`. A test that sets them gets a server to itself. */
  ownService: [undefined, { option: true }],

  // Starting a database takes seconds, so other tests share one server per worker.
  sharedWorld: [
    async ({}, use) => {
      let world;
      await use(() => (world ??= startWorld()));
      await (await world)?.service.stop();
    },
    { scope: 'worker' },
  ],

  async world({ ownService, sharedWorld }, use) {
    const world = await (ownService ? startWorld(ownService) : sharedWorld());
    await use(world);
    if (ownService) await world.service.stop();
    expect(world.service.loggedErrors.splice(0)).toEqual([]);
  },

  service: ({ world }, use) => use(world.service),
  people: ({ world }, use) => use(world.people),

  /** `openPhone(person, {path, mode, location, mayCrash, ...context})`; no person is signed out. */
  async openPhone({ browser, service }, use) {
    const contexts = [];
    const faults = [];

    await use(async (person, { path = '/', mode, location, mayCrash, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: service.url,
        storageState: storageOf(service, person, mode),
        ...(person?.timeZone && { timezoneId: person.timeZone }),
        ...(location && {
          permissions: ['geolocation'],
          geolocation: { latitude: location.lat, longitude: location.lng },
        }),
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      // An error that a boundary catches reaches only the console.
      page.on('console', (line) => {
        if (!mayCrash && /^\w*Error: /.test(line.text())) faults.push(line.text());
      });
      page.on('request', (request) => {
        const url = request.url();
        if (url.startsWith('http') && !url.startsWith(service.url)) faults.push(`Called ${url}`);
      });
      await page.goto(path);
      return asPhone(page);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
