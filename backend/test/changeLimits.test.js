import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHANGES_PER_DAY, CHANGES_PER_MINUTE, DAY_MS, MINUTE_MS } from '#common/limits.js';
import { assertHas, meet, refused, step, useService } from './support/suite.js';

const { service, people } = await useService({ env: { CHANGES_PER_MINUTE: undefined } });

const rename = (person, headers) => person.call('PATCH', '/me', { displayName: 'Sam' }, headers);

/** As though everyone who has made a change had used up the allowance that lasts `windowMs`. */
const useUp = (windowMs, points) =>
  service.sql('update rate_limits set points = $1 where expire = $2', [
    points,
    service.clock.now().getTime() + windowMs,
  ]);

test('120 changes in a minute, and a repeat costs nothing', async () => {
  const [person, bystander] = [await people.signIn('busy@example.com'), await people.passenger()];
  const key = { 'idempotency-key': 'first' };
  await rename(person, key);
  await rename(person, key);
  for (let made = 1; made < CHANGES_PER_MINUTE; made++)
    assertHas(await rename(person), { status: 200 });

  const refusal = await rename(person);
  await refused(refusal, 429, /^Too many changes: the limit is 120 in 1 minute/);
  assert.equal(refusal.headers.get('retry-after'), '60');
  const counters = () => service.sql('select * from rate_limits order by key');
  const before = await counters();
  await refused(rename(person), 429);
  assert.deepEqual(await counters(), before, 'further refusals write nothing');
  assertHas(await rename(person, key), { status: 200 });
  assertHas(await rename(bystander), { status: 200 });
  service.clock.advance(MINUTE_MS);
  assertHas(await rename(person), { status: 200 });
});

test('past the limit, a person can still finish a ride, report danger and leave', async () => {
  const { driver, rider, ride, trip } = await meet(people, 'requested');
  await useUp(MINUTE_MS, CHANGES_PER_MINUTE);
  await driver.put('/me/position', trip.pickup);
  for (const name of ['accept', 'arrive', 'start', 'complete'])
    assertHas(await step(driver, ride, name), { status: 200 });

  const report = (kind) => rider.call('POST', `/rides/${ride.id}/reports`, { kind, text: 'Sped' });
  await refused(report('fare'), 429);
  assertHas(await report('safety'), { status: 201 });
  await driver.put('/me/offer', { online: false });
  await refused(driver.call('PUT', '/me/offer', { online: true }), 429);
  for (const path of ['/auth/sign-out-others', '/me/deletion-request', '/auth/sign-out'])
    await driver.post(path);
});

test('2,000 changes in a day, except for staff and verified operators', async () => {
  service.clock.advance(DAY_MS);
  const [person, hopeful] = [await people.passenger(), await people.passenger()];
  const excused = [await people.operator(), await people.staff()];
  await hopeful.post('/me/modes', { mode: 'fleet_operator' });
  await useUp(DAY_MS, CHANGES_PER_DAY - 1);

  for (const one of [person, hopeful, ...excused]) assertHas(await rename(one), { status: 200 });
  for (const one of [person, hopeful]) await refused(rename(one), 429, /2,000 in 24 hours/);
  for (const one of excused) assertHas(await rename(one), { status: 200 });
  service.clock.advance(DAY_MS);
  assertHas(await rename(person), { status: 200 });
});
