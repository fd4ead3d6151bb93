import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openEmbeddedPool } from '../src/database/embeddedPool.js';
import { createClient } from './support/client.js';
import { readRideRecords, revoker } from './support/cover.js';
import { createPeople, PICKUP } from './support/people.js';
import { createScratchDatabase, startService } from './support/service.js';
import { runPostgresTool, unpack } from './support/storedWorlds.js';
import { assertHas, fieldOf, refused, reread } from './support/suite.js';

const postgresUrl = process.env.TEST_DATABASE_URL;

// What 0.2.0 allowed: the driver holds one plate twice and a plate with no letters, and the
// operator is online in the driver's plate.
const DUPLICATE_PLATES = `
  insert into vehicles (owner_id, make, model, colour, plate, seats, created_at)
  select owner, make, model, colour, typed, seats, vehicles.created_at
  from vehicles, fleets, lateral (
    values (owner_id, 'AB12-CDE'), (owner_id, '-'), (operator_id, 'AB12CDE')) more (owner, typed);
  insert into ride_offers (driver_id, vehicle_id, online, currency, lat, lng, position_at, updated_at)
  select owner_id, vehicles.id, true, currency, lat, lng, position_at + interval '1 second', updated_at
  from ride_offers, vehicles where plate = 'AB12CDE'`;

async function storedWorldWith(t, statements) {
  const folder = await unpack(t, `0.2.0-${postgresUrl ? 'postgres' : 'embedded'}.tar.br`);
  const { url, drop } = await createScratchDatabase(postgresUrl, true);
  t.after(drop);
  if (url) {
    for (const source of [`--file=${folder}/dump.sql`, `--command=${statements}`])
      runPostgresTool('psql', '--set=ON_ERROR_STOP=1', source, url);
  } else {
    const pool = await openEmbeddedPool(folder, {});
    await pool.query(statements).finally(pool.end);
  }
  const world = JSON.parse(readFileSync(`${folder}/world.json`));
  return { ...world, env: { DATA_DIR: folder, DATABASE_URL: url } };
}

test('cover after an upgrade from 0.2.0', async (t) => {
  const { now, env, tokens, liveRideId } = await storedWorldWith(
    t,
    `${DUPLICATE_PLATES}; update users set public_name = 'Dr Ż.' where public_name = 'Łukasz Ż.'`,
  );
  const service = await startService({ now, postgresUrl: null, env });
  const people = createPeople(service);
  const driver = { ...createClient(service, tokens.driver), timeZone: 'Europe/London' };
  const rider = createClient(service, tokens.rider);
  const goOnline = (vehicleId) =>
    driver.call('PUT', '/me/offer', { online: true, vehicleId, location: PICKUP });
  const recordOf = async (id) =>
    (await readRideRecords(await people.admin(), '2030-01-01', '2030-12-31')).get(id);

  await t.test(
    'a shared plate stays with the driver on a ride, and the other is told',
    async () => {
      const online = await service.sql('select driver_id from ride_offers where online');
      assert.deepEqual(fieldOf(online, 'driver_id'), [(await driver.get('/me')).id]);
      const told = await service.sql(`select from notifications where body like 'Another driver%'`);
      assert.equal(told.length, 1);
    },
  );

  await t.test(
    'an earlier ride is covered, and its record says that this was not recorded',
    async () => {
      assertHas((await reread(rider, { id: liveRideId })).checks, { insurance: true });
      await driver.put(`/rides/${liveRideId}/complete`);
      assertHas(await recordOf(liveRideId), {
        cover: 'not recorded',
        verified_name: 'Łukasz Żółć',
        plate: 'AB12 CDE',
        document_1_id: '',
      });
    },
  );

  await t.test(
    'every vehicle is kept, and insurance that names no car counts in each',
    async () => {
      const vehicles = await driver.get('/vehicles');
      assert.deepEqual(fieldOf(vehicles, 'plate'), ['AB12 CDE', 'AB12-CDE', '-']);
      for (const { id } of vehicles) assertHas(await goOnline(id), { status: 200 });
    },
  );

  await t.test(
    'a newly required type applies from the next start, and joins the claim',
    async () => {
      await service.restart(null, { REQUIRED_DOCUMENTS: 'hire_licence' });
      assert.deepEqual(await people.offersFor(rider), []);
      await refused(goOnline(), 403, /^Private-hire licence required$/);
      const badge = await people.addDocument(driver, { type: 'hire_licence' });
      await goOnline();
      const { id, checks } = await people.ride(rider, driver, 'accepted');
      assert.deepEqual(checks, {
        identity: true,
        licence: true,
        insurance: true,
        hire_licence: true,
      });
      assertHas(await recordOf(id), { document_3_id: badge.id });
    },
  );

  await t.test('a public name that 0.2.0 shortened badly is corrected', async () => {
    await service.runJob('paperChecks');
    assertHas(await driver.get('/me'), { publicName: 'Łukasz Ż.' });
  });

  await t.test('an identity that 0.2.0 approved can be revoked', async () => {
    await revoker(await people.admin())((await driver.get('/me/verification')).submission);
    assertHas(await driver.get('/me'), { verificationStatus: 'rejected' });
  });
  await service.stop();
});
