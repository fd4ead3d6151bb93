import { setTimeout as pause } from 'node:timers/promises';
import { ROAMING_DRIVERS } from './cast.js';
import { Refusal } from './phone.js';
import { createSampleDriver } from './sampleDriver.js';
import { createSamplePassengers } from './samplePassenger.js';

/** Puts the sample drivers online. After `start`, every sample person acts once in `beatMs`. */
export async function prepareTraffic(people) {
  const drivers = new Map(
    ROAMING_DRIVERS.map((sample, index) => {
      const phone = people[sample.name];
      return [phone.id, createSampleDriver(phone, sample, index)];
    }),
  );
  await Promise.all([...drivers.values()].map((driver) => driver.goOnline()));

  const stopping = new AbortController();
  async function keepActing(actor, { beatMs, logger }) {
    while (!stopping.signal.aborted) {
      // A visitor can cancel or suspend at any moment, so refusals are part of the job.
      const acted = actor.beat().catch((err) => {
        if (!(err instanceof Refusal)) logger.error({ err }, 'A sample person could not act');
      });
      await Promise.all([acted, pause(beatMs)]);
    }
  }
  const actors = [...drivers.values(), createSamplePassengers(people)];
  let running = [];

  return {
    start: (options) => (running = actors.map((actor) => keepActing(actor, options))),
    wake: (userId) => drivers.get(userId)?.wake(),
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
