import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '#common/limits.js';
import { REASON } from './support/people.js';
import { assertHas, fieldOf, useService } from './support/suite.js';

const { service, people } = await useService();

const reject = (reviewer, { id }) =>
  reviewer.put(`/reviews/${id}/decide`, { outcome: 'rejected', reason: REASON });

test('reviewers who work at the same time are sent to different items', async () => {
  const [ann, bob] = [
    await people.staff('reviewer', { displayName: 'Ann' }),
    await people.staff('reviewer', { displayName: 'Bob' }),
  ];
  const owner = await people.passenger();
  const items = [];
  while (items.length < 5) items.push(await people.addDocument(owner, { outcome: null }));
  const openersSeenBy = async (reviewer) => fieldOf(await reviewer.get('/reviews'), 'openedBy');

  await ann.get(`/reviews/${items[0].id}`);
  assertHas(await bob.get(`/reviews/${items[0].id}`), { openedBy: 'Ann' });
  await bob.get(`/reviews/${items[1].id}`);
  const verdicts = await Promise.all([reject(ann, items[0]), reject(bob, items[1])]);
  assert.deepEqual(fieldOf(verdicts, 'nextId').sort(), [items[2].id, items[3].id].sort());

  await ann.get(`/reviews/${items[4].id}`);
  assert.deepEqual(await openersSeenBy(bob), [null, null, 'Ann']);
  await reject(bob, items[2]);
  assertHas(await reject(bob, items[3]), { nextId: null });
  service.clock.advance(2 * MINUTE_MS);
  assert.deepEqual(await openersSeenBy(bob), [null]);
});

test('a review says whether its approval still counts', async () => {
  const [admin, driver] = [await people.admin(), await people.passenger()];
  const identities = [await people.verify(driver), await people.verify(driver)];
  const papers = [await people.addDocument(driver), await people.addDocument(driver)];
  await driver.put(`/documents/${papers[0].id}/archive`, { confirm: true });
  const reviews = [...identities, ...papers].map(({ id }) => admin.get(`/reviews/${id}`));
  assert.deepEqual(fieldOf(await Promise.all(reviews), 'stillCounts'), [false, true, false, true]);
});
