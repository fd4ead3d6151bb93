import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { HOUR_MS } from '#common/limits.js';
import { REASON } from '../support/people.js';
import { launch } from '../support/processes.js';
import { startPushRelay } from '../support/senders.js';
import { fieldOf, meet } from '../support/suite.js';
import { usePostgres, withoutPostgres } from './support/postgres.js';
import { countReminders, peopleDueReminders } from './support/reminders.js';
import { inPlaceOf, startWorld } from './support/world.js';

const postgres = await usePostgres();
const relay = await startPushRelay();

const DATABASES = [
  { name: 'the embedded database', postgresUrl: null },
  { name: 'PostgreSQL', postgresUrl: postgres?.url, skip: withoutPostgres },
];

// Each round kills the server straight after this many writes of one kind have been acknowledged.
const KILL_POINTS = [
  ['uploads', 5],
  ['decisions', 4],
  ['steps', 13],
];

async function uploadAndDecide({ people }, owner, acknowledge) {
  for (;;) {
    const { id, fileKeys } = await people.addDocument(owner, { type: 'other', outcome: null });
    acknowledge('uploads', { owner, id, fileKeys });
    await people.decide(id);
    acknowledge('decisions', { id });
  }
}

async function driveRides({ people }, { rider, driver, trip }, acknowledge) {
  for (;;) {
    let ride = await rider.post('/rides', await people.bookingFor(driver, trip));
    acknowledge('steps', ride);
    for (const step of ['accept', 'arrive', 'start', 'complete']) {
      ride = await driver.put(`/rides/${ride.id}/${step}`);
      acknowledge('steps', ride);
    }
  }
}

/** Keeps a server busy until it is killed, and gives the writes that it acknowledged. */
async function workUntilKilled(t, world, pairs, [killAfter, count]) {
  const server = await launch(t, inPlaceOf(world.service));
  const acknowledged = { uploads: [], decisions: [], steps: [] };
  let killed;
  function acknowledge(kind, write) {
    if (acknowledged[kind].push(write) === count && kind === killAfter)
      killed = server.stop('SIGKILL');
  }
  const loops = pairs.flatMap((pair) => [
    uploadAndDecide(world, pair.rider, acknowledge),
    driveRides(world, pair, acknowledge),
  ]);
  await Promise.all(loops.map((loop) => loop.catch((error) => assert.ok(killed, error))));
  await killed;
  return acknowledged;
}

async function assertKept({ service }, { uploads, decisions, steps }) {
  const assertOne = async (query, ...values) =>
    assert.equal((await service.sql(query, values)).length, 1, `${query} ${values}`);
  for (const { owner, id, fileKeys } of uploads) {
    const document = await owner.get(`/documents/${id}`);
    assert.deepEqual(document.fileKeys, fileKeys);
    assert.ok(fieldOf(document.events, 'reason').includes('1 photo sent for review'));
    assert.equal((await owner.call('GET', `/files/${fileKeys[0]}`)).status, 200);
  }
  for (const { id } of decisions) {
    await assertOne(`select from documents where id = $1 and status = 'valid'`, id);
    await assertOne(
      'select from document_events where document_id = $1 and reason = $2',
      id,
      REASON,
    );
    await assertOne(`select from audit_entries where target_id = $1 and action = 'decision'`, id);
  }
  for (const { id, status } of steps) {
    await assertOne('select from ride_events where ride_id = $1 and status = $2', id, status);
  }
}

/** A write that was cut short is all there or not there. */
async function assertNothingHalfDone({ service }) {
  const outOfStep = await service.sql(`
    select id from rides where status is distinct from
      (select status from ride_events where ride_id = rides.id order by seq desc limit 1)
    union all
    select id from documents where status is distinct from
      (select to_status from document_events where document_id = documents.id order by seq desc limit 1)`);
  assert.deepEqual(outOfStep, []);

  service.clock.advance(2 * HOUR_MS);
  await service.runJob('looseFiles');
  const inUse = await service.sql(`
    select unnest(file_keys)::text as key from documents
    union select unnest(array[id_image_key, selfie_key])::text from verifications`);
  const stored = await readdir(path.join(service.dataDir, 'files'));
  assert.deepEqual(stored.sort(), fieldOf(inUse, 'key').sort());
}

describe('kill -9', { concurrency: true }, () => {
  for (const { name, postgresUrl, skip } of DATABASES) {
    test(`during uploads, decisions and rides loses nothing, on ${name}`, { skip }, async (t) => {
      const world = await startWorld(t, { postgresUrl });
      const rounds = [];
      for (const killPoint of KILL_POINTS) {
        rounds.push({ killPoint, pairs: [await meet(world.people), await meet(world.people)] });
      }
      await world.service.restart(async () => {
        for (const round of rounds) {
          round.acknowledged = await workUntilKilled(t, world, round.pairs, round.killPoint);
        }
      });
      for (const { acknowledged } of rounds) await assertKept(world, acknowledged);
      await assertNothingHalfDone(world);
    });

    test(`during reminders sends each one once, on ${name}`, { skip }, async (t) => {
      const env = { PUSH_GATEWAY_URL: `http://${relay.host}/api/push` };
      const world = await startWorld(t, { postgresUrl, env });
      const owners = await peopleDueReminders(world, 4);
      const script = 'test/faults/support/dieMidReminders.js';
      await world.service.restart(() =>
        assert.rejects(launch(t, world.service.env, { script }), /Ended by SIGKILL/),
      );
      await world.service.runJob('pushes');
      const once = [1, 1, 1, 1];
      assert.deepEqual(await countReminders(owners, relay), { inInbox: once, pushed: once });
    });
  }
});
