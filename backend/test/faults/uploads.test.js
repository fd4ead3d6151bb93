import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '#common/limits.js';
import { multipart } from '../support/client.js';
import { launch } from '../support/processes.js';
import { fieldOf, meet } from '../support/suite.js';
import { usePostgres, withoutPostgres } from './support/postgres.js';
import { inPlaceOf, startWorld } from './support/world.js';

const UPLOADS = 20;
const postgres = await usePostgres();
const withoutProc = !existsSync('/proc/self/status') && 'peak memory is read from /proc';

/** Twelve megapixels, sideways and grainy, which is a phone photo at its dearest. */
async function largestPhoto() {
  const raw = { width: 4000, height: 3000, channels: 3 };
  const photo = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 88 })
    .toBuffer();
  return Buffer.concat([photo, Buffer.alloc(MAX_IMAGE_BYTES - photo.length)]);
}
const files = await largestPhoto();

const peakMegabytes = (pid) =>
  Math.round(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`))[1] / 1000);

for (const [name, postgresUrl, skip] of [
  ['the embedded database', null, withoutProc],
  ['PostgreSQL', postgres?.url, withoutProc || withoutPostgres],
]) {
  test(
    `twenty 10 MB uploads at once fit in 1 GB and let a ride by, on ${name}`,
    { skip },
    async (t) => {
      const { service, people } = await startWorld(t, { postgresUrl });
      const { rider, driver, trip } = await meet(people);
      const documents = [];
      while (documents.length < UPLOADS) {
        const owner = await people.passenger();
        documents.push({ owner, ...(await people.addDocument(owner, { outcome: null })) });
      }

      await service.restart(async () => {
        const server = await launch(t, inPlaceOf(service));
        let finished = 0;
        const uploads = documents.map(({ owner, id }) =>
          owner
            .call('POST', `/documents/${id}/files`, multipart({ files }))
            .finally(() => finished++),
        );
        await Promise.race(uploads);
        await people.ride(rider, driver, 'completed', trip);
        const finishedFirst = finished;
        assert.deepEqual(new Set(fieldOf(await Promise.all(uploads), 'status')), new Set([201]));
        const peak = peakMegabytes(server.pid);
        await server.stop('SIGTERM');

        t.diagnostic(`${peak} MB at the peak; the whole ride ended after ${finishedFirst} uploads`);
        assert.ok(peak < 1000, `${peak} MB`);
        assert.ok(finishedFirst < UPLOADS, 'The ride waited for the uploads');
      });
    },
  );
}
