import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { DAY_MS } from '#common/limits.js';
import { findPostgres } from '../../../scripts/lib/postgres.js';
import { createClient } from './client.js';
import { createPeople } from './people.js';
import { inBackend, scratchFolder } from './processes.js';
import { startService } from './service.js';
import { assertHas, fieldOf } from './suite.js';

const FOLDER = inBackend('test/stored');

/** The archives of one kind, 'embedded' or 'postgres', oldest release first. */
export const storedReleases = (kind) =>
  readdirSync(FOLDER)
    .filter((name) => name.endsWith(`-${kind}.tar.br`))
    .sort(new Intl.Collator('en', { numeric: true }).compare);

/** Gives a DATA_DIR with the archive's contents. */
export async function unpack(t, name) {
  const folder = await scratchFolder(t);
  const input = brotliDecompressSync(readFileSync(path.join(FOLDER, name)));
  execFileSync('tar', ['-x', '--no-same-owner'], { cwd: folder, input });
  return folder;
}

export const runPostgresTool = (name, ...args) =>
  execFileSync(path.join(findPostgres(), name), args);

/** `now`, without the fields that a later version has added, or the first checks of an item. */
function asOf(then, now) {
  if (!then || !now || typeof then !== 'object') return now;
  if (Array.isArray(then)) return now.map((item, index) => asOf(then[index], item));
  const known = then.checks?.length === 0 ? { ...now, checks: [] } : now;
  return Object.fromEntries(Object.keys(then).map((name) => [name, asOf(then[name], known[name])]));
}

/** The world in `folder` reads as it did when it was stored, and life in it goes on. */
export async function assertOpensWhole(folder, env) {
  const world = JSON.parse(readFileSync(path.join(folder, 'world.json')));
  const service = await startService({ now: world.now, postgresUrl: null, env });
  try {
    // An upgrade has stored items hashed again, and papers in review read again.
    await service.runJob('paperChecks');
    for (const { token, address, body } of world.replies) {
      const reply = await createClient(service, token).call('GET', address);
      assert.deepEqual(asOf(body, JSON.parse(JSON.stringify(reply.body))), body, address);
    }
    await assert.rejects(service.sql('delete from audit_entries'), /not allowed/);

    const refused = await service.sql(
      "select refusal_reason from documents where status = 'rejected' or revoked_at is not null",
    );
    assert.ok(
      refused.length && refused.every((row) => row.refusal_reason),
      'refusals keep a reason',
    );

    const people = createPeople(service);
    const driver = createClient(service, world.tokens.driver);
    const rider = createClient(service, world.tokens.rider);
    await people.decide(world.waitingId);

    const { submission } = await driver.get('/me/verification');
    const { legalName, dateOfBirth } = submission;
    const copy = await people.submitIdentity(await people.passenger(), { legalName, dateOfBirth });
    const { duplicates } = await (await people.admin()).get(`/reviews/${copy.id}`);
    assert.ok(fieldOf(duplicates, 'reviewId').includes(submission.id), 'old records are hashed');

    assertHas(await driver.put(`/rides/${world.liveRideId}/complete`), { status: 'completed' });
    assertHas((await people.offersFor(rider))[0], { trusted: true });

    service.clock.advance(16 * DAY_MS);
    await service.runJob('reminders');
    const reminders = (await driver.get('/notifications')).filter(
      ({ kind }) => kind === 'document_reminder',
    );
    assert.deepEqual(fieldOf(reminders, 'title'), [
      'Insurance expires in 13 days',
      'Insurance expires in 29 days',
    ]);
    assert.deepEqual(service.loggedErrors, []);
  } finally {
    await service.stop();
  }
}
