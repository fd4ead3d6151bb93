import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';
import pg from 'pg';
import { CODES_PER_CONTACT_AND_ADDRESS } from '#common/limits.js';
import { isDatabaseOutage } from '../../src/database/outages.js';
import { transact } from '../../src/services/work/unit.js';
import { createClient, multipart } from '../support/client.js';
import { PHOTO } from '../support/people.js';
import { eventually, launch, signInTo } from '../support/processes.js';
import { startPushRelay } from '../support/senders.js';
import { createScratchDatabase } from '../support/service.js';
import { listenAs } from '../support/sockets.js';
import { assertHas, fieldOf, meet, refused, step } from '../support/suite.js';
import { usePostgres, withoutPostgres } from './support/postgres.js';
import { countReminders, peopleDueReminders } from './support/reminders.js';
import { inPlaceOf, startWorld } from './support/world.js';

const postgres = await usePostgres();
const relay = await startPushRelay();
const SECRET_KEY = randomBytes(32).toString('hex');

const newWorld = (t) =>
  startWorld(t, {
    postgresUrl: postgres.url,
    env: { SECRET_KEY, PUSH_GATEWAY_URL: `http://${relay.host}/api/push` },
  });

/** Replaces the world's server with two processes. Its people go on calling the first. */
const withTwoServers = (t, { service }, work) =>
  service.restart(async () => {
    const servers = await Promise.all([launch(t, inPlaceOf(service)), launch(t, service.env)]);
    await work(...servers).finally(() => Promise.all(servers.map(({ stop }) => stop('SIGKILL'))));
  });

describe('two servers on one PostgreSQL', { skip: withoutPostgres }, () => {
  test('start together on an empty database, and refuse a third with another key', async (t) => {
    const { url } = await createScratchDatabase(postgres.url);
    const env = { DATABASE_URL: url, SECRET_KEY };
    const [one, other] = await Promise.all([launch(t, env), launch(t, env)]);
    await assert.rejects(launch(t, { ...env, SECRET_KEY: 'a'.repeat(64) }), /different key/);

    const person = await signInTo(one);
    const { socket } = await listenAs(t, other, person.token);
    await Promise.all([once(socket, 'disconnect'), person.post('/auth/sign-out')]);
    await refused(createClient(other, person.token).call('GET', '/me'), 401);

    const statuses = [];
    for (let asked = 0; asked <= CODES_PER_CONTACT_AND_ADDRESS.count; asked++) {
      const server = createClient(asked % 2 ? one : other);
      statuses.push(
        (await server.call('POST', '/auth/code', { contact: 'sam@example.com' })).status,
      );
    }
    assert.deepEqual(statuses, [...Array(CODES_PER_CONTACT_AND_ADDRESS.count).fill(200), 429]);
  });

  test('share socket events, and act once on reminders, deadlines and identity checks', async (t) => {
    const world = await newWorld(t);
    const { service, people } = world;
    const owners = await peopleDueReminders(world, 6);
    const { rider, driver, ride, trip } = await meet(people, 'accepted');
    service.clock.advance(-59_000);
    const unanswered = await meet(people, 'requested');
    service.clock.advance(59_000);
    const applicants = [await people.passenger(), await people.passenger()];

    await withTwoServers(t, world, async (one, other) => {
      const { heard } = await listenAs(t, other, rider.token);
      await driver.put('/me/position', trip.pickup);
      assertHas(await heard('ride:position'), { rideId: ride.id });
      await step(driver, ride, 'arrive');
      assertHas(await heard('ride:changed'), { status: 'arrived' });

      const fields = { legalName: 'Dana Sample', dateOfBirth: '1985-03-12', countryCode: 'GB' };
      const form = multipart({ ...fields, idImage: PHOTO, selfie: PHOTO });
      await createClient(one, applicants[0].token).post('/verifications', form);
      await createClient(other, applicants[1].token).post('/verifications', form);
      await eventually(async () => {
        for (const person of applicants)
          assertHas(await person.get('/me/verification'), { status: 'in_review' });
        assertHas(await unanswered.rider.get(`/rides/${unanswered.ride.id}`), {
          status: 'declined',
        });
        assert.ok(!(await countReminders(owners, relay)).pushed.includes(0));
      });
      assert.doesNotMatch(one.output() + other.output(), /"level":[56]0/);
    });

    const each = owners.map(() => 1);
    assert.deepEqual(await countReminders(owners, relay), { inInbox: each, pushed: each });
    const events = 'select status from ride_events where ride_id = $1 order by seq';
    assert.deepEqual(fieldOf(await service.sql(events, [unanswered.ride.id]), 'status'), [
      'requested',
      'declined',
    ]);
    assert.deepEqual(await service.sql('select from item_checks where tries > 1'), []);
  });

  test('answer 503 while PostgreSQL is away, then carry on with no restart', async (t) => {
    const world = await newWorld(t);
    const { rider, driver, ride } = await meet(world.people, 'accepted');

    await withTwoServers(t, world, async (one, other) => {
      for (const [mode, name, status] of [
        ['fast', 'arrive', 'arrived'],
        ['immediate', 'start', 'in_progress'],
      ]) {
        const { socket } = await listenAs(t, other, rider.token);
        const toldToRefetch = once(socket, 'disconnect');
        let busy = true;
        const load = Array.from({ length: 6 }, async () => {
          const statuses = new Set();
          while (busy)
            statuses.add((await rider.call('PATCH', '/me', { displayName: 'Pat' })).status);
          return [...statuses];
        });
        await postgres
          .interrupt(mode, async () => {
            await refused(step(driver, ride, name), 503, 'database_unavailable');
            await refused(createClient(other).call('GET', '/health'), 503, 'database_unavailable');
            busy = false;
            assert.deepEqual(
              new Set([200, 503, ...(await Promise.all(load)).flat()]),
              new Set([200, 503]),
            );
          })
          .finally(() => (busy = false));

        assert.equal((await toldToRefetch)[0], 'transport close');
        const { heard } = await listenAs(t, other, rider.token);
        await driver.put(`/rides/${ride.id}/${name}`);
        assertHas(await heard('ride:changed'), { status });
      }
      assert.match(one.output(), /ECONNREFUSED/);
    });
  });
});

/** Stands in front of PostgreSQL. While `frozen`, it takes all that is sent and passes nothing on. */
async function startFreezer(t, databaseUrl) {
  const freezer = { frozen: false };
  const proxy = createServer((near) => {
    const far = connect(new URL(databaseUrl).port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      from.on('data', (bytes) => freezer.frozen || to.write(bytes));
      from.on('close', () => to.destroy()).on('error', () => {});
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close());
  const { href } = Object.assign(new URL(databaseUrl), { port: proxy.address().port });
  return Object.assign(freezer, { url: href });
}

test(
  'a frozen PostgreSQL gives 503, and nothing half done is kept',
  { skip: withoutPostgres, timeout: 60_000 },
  async (t) => {
    const freezer = await startFreezer(t, (await createScratchDatabase(postgres.url)).url);
    const { service, people } = await startWorld(t, { env: { DATABASE_URL: freezer.url } });
    const person = await people.passenger({ displayName: 'Kept' });

    let replies;
    const cutShort = transact(service.parts, null, async ({ db }) => {
      await db.updateTable('users').set({ displayName: 'Lost' }).execute();
      freezer.frozen = true;
      // More than there are connections, so that some wait for one.
      replies = Array.from({ length: 15 }, () => person.call('GET', '/me'));
    });
    await assert.rejects(cutShort, isDatabaseOutage);
    for (const reply of replies) await refused(reply, 503, 'database_unavailable');

    freezer.frozen = false;
    assertHas(await eventually(() => person.get('/me')), { displayName: 'Kept' });
  },
);

test(
  'a write that times out behind a lock is stopped, and is not applied later',
  { skip: withoutPostgres, timeout: 60_000 },
  async (t) => {
    const { service, people } = await startWorld(t, { postgresUrl: postgres.url });
    const driver = await people.driver();
    const { location } = await driver.get('/me/offer');
    const holder = new pg.Client(service.env.DATABASE_URL);
    await holder.connect();

    await holder.query('begin; lock table ride_offers');
    const moves = [1, 2, 3].map((lat) => driver.call('PUT', '/me/position', { lat, lng: 1 }));
    for (const move of moves) await refused(move, 503, 'database_unavailable');
    const waiting = await holder.query('select pid from pg_locks where not granted');
    await holder.end();

    assert.deepEqual(waiting.rows, []);
    assertHas(await driver.get('/me/offer'), { location });
  },
);
