// Stores a small world in this version's formats, for stored.test.js to open in every later one.
// It never replaces a release's files. Run it once for each: node backend/test/stored/record.js
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { DAY_MS } from '#common/limits.js';
import { findPostgres, startScratchPostgres } from '../../../scripts/lib/postgres.js';
import { saveFeatures } from '../../src/services/places/import.js';
import { createPeople } from '../support/people.js';
import { startService } from '../support/service.js';

const { version } = JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url)));

const OWN_RECORDS = [
  '/me',
  '/me/verification',
  '/documents',
  '/vehicles',
  '/rides',
  '/saved-places',
  '/trusted-drivers',
  '/notifications',
  '/me/fleets',
  '/fleets',
];

async function populate(service) {
  const people = createPeople(service);
  const driver = await people.driver({ legalName: 'Łukasz Żółć', insuranceDays: 40 });
  service.clock.advance(11 * DAY_MS);
  await service.runJob('reminders');
  await driver.put('/me/position', driver.offer.location);

  const rider = await people.passenger({ displayName: "Siobhán O'Neill" });
  const home = {
    label: 'Home',
    addressText: '1 Sample Street',
    location: { lat: 51.5, lng: -0.1 },
  };
  await rider.post('/saved-places', home);
  const past = await people.ride(rider, driver, 'completed');
  await rider.post(`/rides/${past.id}/rating`, { rating: 5, comment: 'A sample comment' });
  await rider.put(`/trusted-drivers/${driver.id}`);
  const live = await people.ride(rider, driver, 'in_progress', { requirePin: true });
  await rider.post(`/rides/${live.id}/messages`, { text: 'A sample message' });
  await driver.post('/devices', { token: 'sample-phone', platform: 'ios' });

  const operator = await people.operator();
  await people.join(operator, driver);
  await people.invite(operator, { contact: 'invited@example.com' });
  const car = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  await people.addDocument(operator, { type: 'insurance', vehicleId: car.id });
  const undated = { type: 'vehicle_registration', vehicleId: car.id, expiryDate: null };
  const revoked = await people.addDocument(operator, undated);
  await (
    await people.admin()
  ).put(`/reviews/${revoked.id}/revoke`, { reason: 'A sample revocation' });
  await rider.post(`/rides/${past.id}/reports`, { kind: 'fare', text: 'A sample report' });
  const applicant = await people.passenger();
  const submission = await people.submitIdentity(applicant);
  const waiting = await people.addDocument(applicant, { outcome: null });
  await people.addDocument(applicant, { outcome: 'rejected' });
  await people.suspend(applicant);

  const tags = { name: 'Samplewick Lane', highway: 'residential' };
  await saveFeatures(service.parts, [[{ id: 1, type: 'way', tags, point: home.location }]]);

  const asks = [
    [
      driver,
      [
        ...OWN_RECORDS,
        '/me/offer',
        '/me/trust-score',
        `/documents/${driver.insurance.id}`,
        `/files/${driver.licence.fileKeys[0]}`,
      ],
    ],
    [
      rider,
      [
        ...OWN_RECORDS,
        `/rides/${past.id}`,
        `/rides/${live.id}`,
        `/rides/${live.id}/messages`,
        `/rides/${past.id}/reports`,
      ],
    ],
    [
      operator,
      [
        ...OWN_RECORDS,
        `/fleets/${operator.fleet.id}/roster`,
        `/fleets/${operator.fleet.id}/compliance`,
      ],
    ],
    [applicant, OWN_RECORDS],
    [rider, ['/places?q=samplewick&near=51.5,-0.1']],
    [
      await people.admin(),
      ['/users', '/reviews', `/reviews/${submission.id}`, '/audit-entries?limit=100'],
    ],
  ];
  const replies = [];
  for (const [{ token, call }, addresses] of asks) {
    for (const address of addresses) {
      const { status, body } = await call('GET', address);
      if (status !== 200) throw new Error(`${address} answered ${status}`);
      replies.push({ token, address, body });
    }
  }
  const tokens = { driver: driver.token, rider: rider.token };
  return { now: service.clock.now(), replies, tokens, liveRideId: live.id, waitingId: waiting.id };
}

async function record(kind, databaseUrl) {
  const service = await startService({ onDisk: true, env: { DATABASE_URL: databaseUrl } });
  const world = await populate(service);
  await service.restart(() => {
    const inFolder = (name) => path.join(service.dataDir, name);
    writeFileSync(inFolder('world.json'), JSON.stringify(world));
    if (databaseUrl) {
      const flags = ['--no-owner', '--inserts', '--file', inFolder('dump.sql'), databaseUrl];
      execFileSync(path.join(findPostgres(), 'pg_dump'), flags);
    }
    const archive = execFileSync('tar', ['-c', '.'], { cwd: service.dataDir, maxBuffer: 2 ** 28 });
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
    const file = new URL(`${version}-${kind}.tar.br`, import.meta.url);
    writeFileSync(file, brotliCompressSync(archive, { params }), { flag: 'wx' });
  });
  await service.stop();
}

await record('embedded', '');
const postgres = await startScratchPostgres();
await record('postgres', postgres.url).finally(postgres.stop);
