import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '#common/limits.js';
import { notifyAll } from '../src/services/notices/notifications.js';
import { transact } from '../src/services/work/unit.js';
import { fieldOf, pushesTo, useService } from './support/suite.js';

const { service, people, takeErrors } = await useService();

const tell = (person, kinds) =>
  transact(service.parts, null, (unit) =>
    notifyAll(
      unit,
      kinds.map((kind) => ({ userId: person.id, kind, title: 'Hello', body: 'Hello' })),
    ),
  );

test("a ride's notices stay for 30 days, and others for a year", async () => {
  const person = await people.passenger();
  await tell(person, ['ride_request', 'ride_update', 'ride_message', 'report_closed', 'account']);
  async function keptAfter(ms) {
    service.clock.advance(ms);
    await service.runJob('oldNotices');
    const kept = 'select kind from notifications where user_id = $1 order by seq';
    return fieldOf(await service.sql(kept, [person.id]), 'kind');
  }
  assert.equal((await keptAfter(30 * DAY_MS - 1)).length, 5);
  assert.deepEqual(await keptAfter(1), ['report_closed', 'account']);
  assert.equal((await keptAfter(335 * DAY_MS - 1)).length, 2);
  assert.deepEqual(await keptAfter(1), []);
});

test('marking the inbox read rewrites no notice, and leaves later ones unread', async () => {
  const person = await people.passenger();
  await tell(person, Array(40).fill('account'));
  const versions = () => service.sql('select ctid, xmin from notifications order by seq');
  const before = await versions();
  await person.put('/notifications/read');
  assert.deepEqual(await versions(), before);

  const readAt = service.clock.now().toISOString();
  service.clock.advance(MINUTE_MS);
  await person.put('/notifications/read');
  await tell(person, ['offer']);
  const expected = [null, ...Array(40).fill(readAt)];
  assert.deepEqual(fieldOf(await person.get('/notifications'), 'readAt'), expected);
  assert.deepEqual(await person.get('/notifications/unread'), { count: 1 });
  const { notifications } = await person.get('/me/export');
  assert.equal(notifications.filter((one) => one.readAt === readAt).length, 40);
});

test('a faulty wallet costs the others in its batch no reminder and no expiry', async (t) => {
  const owners = [await people.passenger(), await people.passenger(), await people.passenger()];
  for (const owner of owners) await people.addDocument(owner, { days: 1 });
  const [faulty, ...others] = owners;
  await service.sql(
    `alter table notifications add constraint faulty check (user_id <> '${faulty.id}') not valid`,
  );
  t.after(() => service.sql('alter table notifications drop constraint faulty'));

  await service.runJob('reminders');
  service.clock.advance(2 * DAY_MS);
  await service.runJob('expiry');
  assert.equal(takeErrors().length, 2);
  for (const kind of ['document_reminder', 'document_expired'])
    for (const owner of others) assert.equal(pushesTo(service, owner, kind).length, 1, kind);
});
