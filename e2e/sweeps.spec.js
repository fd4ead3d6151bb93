import { expect, test } from './support/fixtures.js';
import {
  UNASKED_ROUTES,
  WRITE_ROUTES,
  loadStories,
  loseReply,
  tapAgain,
} from './support/sweeps.js';

const SWEEPS = { 'stray taps': tapAgain, 'a lost reply': loseReply };

const stories = await loadStories();

test('every route that writes is in the sweeps', () => {
  const swept = new Set([...stories.flatMap((story) => story.routes), ...UNASKED_ROUTES]);
  expect([...swept].sort()).toEqual(WRITE_ROUTES.toSorted());
});

for (const { name, routes, play } of stories) {
  for (const [trouble, sweep] of Object.entries(SWEEPS)) {
    test(`${name}, with ${trouble}`, async ({ people, service, openPhone }) => {
      const made = new Set();
      function write(route, control, options) {
        made.add(route);
        return test.step(route, () => sweep(route, control, options));
      }
      await play({ people, service, openPhone, write });
      expect(made).toEqual(new Set(routes));
    });
  }
}
