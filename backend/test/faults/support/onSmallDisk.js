// fullDisk.test.js runs this with its temporary folder on a small disk of its own.
import assert from 'node:assert/strict';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { multipart } from '../../support/client.js';
import { PHOTO } from '../../support/people.js';
import { assertHas, refused } from '../../support/suite.js';
import { startWorld } from './world.js';

const SMALL_DISK = tmpdir();

async function whileFull(work) {
  const filler = path.join(SMALL_DISK, 'filler');
  await assert.rejects(writeFile(filler, Buffer.alloc(2 ** 27)), { code: 'ENOSPC' });
  await work().finally(() => rm(filler));
}

test('a full disk', async (t) => {
  const { service, people } = await startWorld(t);
  const owner = await people.passenger();
  const { id, fileKeys } = await people.addDocument(owner, { outcome: null });
  const addPhoto = () => owner.call('POST', `/documents/${id}/files`, multipart({ files: PHOTO }));
  const rename = (displayName) => owner.call('PATCH', '/me', { displayName });

  await whileFull(async () => {
    await refused(addPhoto(), 503, 'storage_unavailable');
    // With room to receive the upload, it is the store's turn to fail.
    process.env.TMPDIR = process.env.ROOMY_DISK;
    await refused(addPhoto(), 503, 'storage_unavailable');
    assert.equal((await owner.call('GET', `/files/${fileKeys[0]}`)).status, 200);

    // The database's log has room set aside. Using it up brings the database down.
    assertHas(await rename('Kept'), { status: 200 });
    await assert.rejects(
      service.sql(`select pg_switch_wal(), pg_logical_emit_message(true, '', '')`),
    );
    await refused(rename('Refused'), 503, 'database_unavailable');
    await refused(owner.call('GET', '/health'), 503, 'database_unavailable');
  });

  assertHas(await owner.get('/me'), { displayName: 'Kept' });
  assert.equal((await addPhoto()).data.fileKeys.length, 2);
});
