import { periodOf } from '@ride/common/documents.js';
import { walletAt } from './documents';

const ZONE = 'Europe/London';

function insurance(issueDate, expiryDate, changes) {
  const dates = { issueDate, expiryDate };
  const fields = { type: 'insurance', status: 'valid', fileKeys: ['key'], vehicleId: null };
  // As it comes back from the cache, with instants as text.
  return JSON.parse(JSON.stringify({ ...fields, ...dates, ...periodOf(dates, ZONE), ...changes }));
}

const statesAt = (instant, ...documents) =>
  walletAt(documents, new Date(instant), ZONE).map(({ state }) => state);

const CURRENT = insurance('2029-06-27', '2030-06-26');

test.each([
  ['2030-05-26T12:00:00Z', 'valid'],
  ['2030-05-27T12:00:00Z', 'expiring'],
  ['2030-06-26T22:59:59Z', 'expiring'],
  ['2030-06-26T23:00:00Z', 'expired'],
])('a wallet cached long ago is still true at %s: %s', (instant, state) => {
  expect(statesAt(instant, CURRENT)).toEqual([state]);
});

test.each([
  ['approved', insurance('2030-06-27', '2031-06-26'), ['valid', 'upcoming']],
  ['after a gap', insurance('2030-06-28', '2031-06-26'), ['expiring', 'upcoming']],
  [
    'pending',
    insurance('2030-06-27', '2031-06-26', { status: 'pending' }),
    ['expiring', 'pending'],
  ],
  [
    'without photos',
    insurance('2030-06-27', '2031-06-26', { status: 'pending', fileKeys: [] }),
    ['expiring', 'needs_photos'],
  ],
])('only a seamless approved renewal ends the warning: %s', (_case, renewal, states) => {
  expect(statesAt('2030-06-20T12:00:00Z', CURRENT, renewal)).toEqual(states);
});
