import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { trustScoreOf } from '#common/trustScore.js';
import { openEmbeddedPool } from '../src/database/embeddedPool.js';
import { createClient } from './support/client.js';
import { createPeople } from './support/people.js';
import { createScratchDatabase, startService } from './support/service.js';
import { runPostgresTool, unpack } from './support/storedWorlds.js';
import { assertHas, fieldOf } from './support/suite.js';

// What 0.2.0 wrote for a change of country, a "Felt unsafe", and a driver who left a fleet twice,
// the second time while suspended.
const MORE_HISTORY = `
  update users set country_code = 'FR' where id in (select driver_id from ride_offers);

  insert into rides (passenger_id, driver_id, vehicle_id, pickup, dropoff, distance_km, status,
    fare_estimate, currency, end_note, created_at, updated_at)
  select passenger_id, driver_id, vehicle_id, pickup, dropoff, distance_km, 'cancelled',
    fare_estimate, currency, 'Waved a crowbar', created_at, updated_at
  from rides where status = 'completed';
  insert into ride_events (ride_id, step, status, actor, reason, created_at)
  select id, 'accept', 'accepted', 'driver', null, created_at from rides where status = 'cancelled';
  insert into ride_events (ride_id, step, status, actor, reason, created_at)
  select id, 'cancel', status, 'driver', 'felt_unsafe', created_at from rides where status = 'cancelled';
  insert into notifications (user_id, kind, title, body, data, created_at)
  select passenger_id, 'ride_update', 'Cancelled', 'Felt unsafe. You can book another driver.', '{}',
    created_at from rides where status = 'cancelled';
  update trust_scores set cancellations = 1, rides_accepted = 3, score = score - 3,
    factors = jsonb_set(factors, '{3}', (factors -> 3) || '{"value": 0.05, "contribution": -3}')
  where rides_accepted > 0;

  insert into audit_entries (actor_id, action, target_type, target_id, subject_id, reason, after, created_at)
  select operator_id, 'suspend', 'fleet_member', driver_id, driver_id, 'Łukasz was late again',
    jsonb_build_object('status', 'suspended', 'fleetId', fleet_id), joined_at
  from fleet_members join fleets on fleets.id = fleet_id where status = 'active';
  insert into fleet_members (fleet_id, driver_id, contact, status, invite_code, invited_at, joined_at)
  select fleet_id, driver_id, contact, 'left', 'AGAIN234', invited_at, joined_at
  from fleet_members where status = 'active';
  update fleet_members set status = 'left' where status = 'active'`;

async function openStoredWorld(t, release, history) {
  const postgresUrl = process.env.TEST_DATABASE_URL;
  const folder = await unpack(t, `${release}-${postgresUrl ? 'postgres' : 'embedded'}.tar.br`);
  const { url, drop } = await createScratchDatabase(postgresUrl, true);
  t.after(drop);
  if (url) {
    runPostgresTool('psql', '--set=ON_ERROR_STOP=1', `--file=${folder}/dump.sql`, url);
    runPostgresTool('psql', `--command=${history}`, url);
  } else {
    const pool = await openEmbeddedPool(folder, {});
    await pool.query(history).finally(() => pool.end());
  }
  const { now, tokens } = JSON.parse(readFileSync(`${folder}/world.json`));
  const env = { DATA_DIR: folder, DATABASE_URL: url };
  return { tokens, service: await startService({ now, postgresUrl: null, env }) };
}

test('from 0.2.0, "Felt unsafe" is hidden and free, and a suspension holds until erasure hides its reason', async (t) => {
  const { service, tokens } = await openStoredWorld(t, '0.2.0', MORE_HISTORY);
  try {
    const [driver, rider] = [tokens.driver, tokens.rider].map((token) =>
      createClient(service, token),
    );
    const admin = await createPeople(service).admin();
    const { id } = await driver.get('/me');
    assertHas(await driver.get('/me/offer'), { online: false, baseFare: null, currency: 'EUR' });

    assert.doesNotMatch(JSON.stringify(await rider.get('/me/export')), /felt.unsafe|crowbar/i);
    const [cancelled, live] = await driver.get('/rides');
    assertHas(cancelled, { endNote: 'Waved a crowbar', blocked: false });
    assert.deepEqual(await admin.get('/reports'), []);
    const tallies = { ridesAccepted: 3, ridesCompleted: 1, ratingCount: 1, ratingSum: 5 };
    assert.deepEqual(
      await service.sql('select score, factors from trust_scores where driver_id = $1', [id]),
      [trustScoreOf({ ...tallies, cancellations: 0, lapsedTypeCount: 0 })],
    );

    const reasons = async () =>
      fieldOf(await admin.get(`/audit-entries?targetId=${id}&action=suspend`), 'reason');
    const { invitesReceived } = await driver.get('/me/export');
    assert.deepEqual(fieldOf(invitesReceived, 'suspensionReason'), [null, 'Łukasz was late again']);
    assert.deepEqual(await reasons(), ['Łukasz was late again']);
    await driver.put(`/rides/${live.id}/complete`);
    await driver.post('/me/deletion-request');
    await admin.put(`/users/${id}/erase`, { reason: 'Requested by the account holder.' });
    assert.deepEqual(await reasons(), [null]);
  } finally {
    await service.stop();
  }
});

// What 0.3.0 wrote for a declined request, and for an answer once the other person had left.
const OLD_NOTICES = `
  insert into rides (passenger_id, driver_id, vehicle_id, pickup, dropoff, distance_km, status,
    fare_estimate, currency, note, created_at, updated_at)
  select passenger_id, driver_id, vehicle_id, pickup || '{"addressText": "9 Larkspur Walk"}', dropoff,
    distance_km, 'declined', fare_estimate, currency, 'Larkspur gate', created_at, updated_at
  from rides where status = 'in_progress';
  insert into ride_events (ride_id, step, status, actor, created_at)
  select id, 'decline', status, 'driver', created_at from rides where note = 'Larkspur gate';
  insert into notifications (user_id, kind, title, body, data, created_at)
  select driver_id, 'ride_request', 'Ride request', E'£7.44, from Flat 2,\\n9 Larkspur Walk',
    jsonb_build_object('rideId', id), created_at from rides where note = 'Larkspur gate';

  with report as (
    insert into ride_reports (ride_id, reporter_id, kind, text, reason, created_at, closed_at)
    select id, driver_id, 'other', 'Rude', 'We have warned them.', created_at, created_at
    from rides where note = 'Larkspur gate' returning *)
  insert into notifications (user_id, kind, title, body, data, created_at)
  select reporter_id, 'report_closed', 'Details removed', 'The other person has closed their account.',
    jsonb_build_object('rideId', ride_id, 'reportId', id), created_at from report`;

test("from 0.3.0, a declined request loses its address, and staff's answer comes back", async (t) => {
  const { service, tokens } = await openStoredWorld(t, '0.3.0', OLD_NOTICES);
  try {
    const driver = createClient(service, tokens.driver);
    const bodies = fieldOf(await driver.get('/notifications?limit=2'), 'body');
    assert.deepEqual(bodies, ['We have warned them.', '£7.44']);
    assert.doesNotMatch(JSON.stringify(await driver.get('/me/export')), /Larkspur/);
  } finally {
    await service.stop();
  }
});

test('notices stored before they had a lifetime count theirs from the upgrade', async (t) => {
  const { service } = await openStoredWorld(t, '0.3.0', OLD_NOTICES);
  try {
    const lifetimes = await service.sql(
      `select distinct round(extract(epoch from expires_at - now()) / 86400)::int as days
      from notifications where created_at <= $1 order by days`,
      [service.clock.now()],
    );
    assert.deepEqual(fieldOf(lifetimes, 'days'), [30, 365]);
  } finally {
    await service.stop();
  }
});
