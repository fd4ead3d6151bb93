import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { HOUR_MS } from '#common/limits.js';
import { readSettings } from '../../env.js';
import { createFileStore } from '../../src/adapters/files/index.js';
import { multipart } from '../support/client.js';
import { PHOTO } from '../support/people.js';
import { eventually } from '../support/processes.js';
import { assertHas, meet, refused } from '../support/suite.js';
import { startSeaweed, withoutSeaweed } from './support/seaweed.js';
import { startWorld } from './support/world.js';

test('files in an S3-compatible store', { skip: withoutSeaweed }, async (t) => {
  const seaweed = await startSeaweed(t);
  const { service, people } = await startWorld(t, { env: seaweed.env });
  const owner = await people.passenger();
  const { id, fileKeys } = await people.addDocument(owner, { outcome: null });
  const [key] = fileKeys;
  const addPhoto = () => owner.call('POST', `/documents/${id}/files`, multipart({ files: PHOTO }));
  const openPhoto = () => owner.call('GET', `/files/${key}`);
  const { body: photo } = await openPhoto();

  await t.test('are encrypted there, and kept nowhere else', async () => {
    const stored = Buffer.from(await (await seaweed.fetchObject(key)).arrayBuffer());
    assert.deepEqual(service.parts.vault.open(stored), photo);
    assert.ok(!stored.includes(photo.subarray(0, 16)));
    assert.ok(!existsSync(path.join(service.dataDir, 'files')));
  });

  await t.test('are not taken for missing when the key or the bucket is wrong', async () => {
    const storeWith = (env) =>
      createFileStore(readSettings({ ...seaweed.env, ...env }), service.parts.vault);
    assert.equal(await storeWith({}).read('absent'), undefined);
    for (const fault of [
      { S3_SECRET_ACCESS_KEY: 'wrong' },
      { S3_URL: seaweed.env.S3_URL.replace('ride-files', 'no-such-bucket') },
    ]) {
      await assert.rejects(storeWith(fault).read(key), { code: 'storage_unavailable' });
    }
  });

  await t.test('give 503 while it is dead, as rides go on, and then come back', async () => {
    const { rider, driver, trip } = await meet(people);
    await seaweed.whileDown(async () => {
      await refused(addPhoto(), 503, 'storage_unavailable');
      await refused(openPhoto(), 503, 'storage_unavailable');
      assertHas(await people.ride(rider, driver, 'completed', trip), { status: 'completed' });
      assertHas(await owner.get(`/documents/${id}`), { fileKeys });
      assert.equal(service.loggedErrors[0].err.cause.code, 'ECONNREFUSED');
    });
    await eventually(async () => assertHas(await openPhoto(), { body: photo }));
    await eventually(async () => assert.equal((await addPhoto()).data.fileKeys.length, 2));

    service.clock.advance(2 * HOUR_MS);
    await service.runJob('looseFiles');
    assert.deepEqual(await service.sql('select from files where loose'), []);
  });

  await t.test('leave with an erased account', async () => {
    await owner.post('/me/deletion-request');
    await (await people.admin()).put(`/users/${owner.id}/erase`, { reason: 'Asked by the user.' });
    assert.equal((await seaweed.fetchObject(key)).status, 404);
  });
});
