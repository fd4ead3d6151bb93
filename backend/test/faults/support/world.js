import { createPeople } from '../../support/people.js';
import { startService } from '../../support/service.js';

/** A service on real time and on disk, that lasts as long as the test. */
export async function startWorld(t, options) {
  const service = await startService({
    now: null,
    onDisk: true,
    postgresUrl: null,
    ...options,
  });
  t.after(() => service.stop());
  return { service, people: createPeople(service) };
}

/** Settings for a process that stands in for the stopped service, so that its clients carry on. */
export const inPlaceOf = ({ env, url }) => ({ ...env, PORT: new URL(url).port });
