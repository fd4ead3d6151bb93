import { MINUTE_MS } from '#common/limits.js';
import { Page } from '../database/paging.js';
import { admit, claimsOf, networkOf } from '../middleware/access.js';
import { readInput } from '../middleware/input.js';
import { findUse, onlyOnce, readRequestKey } from '../services/work/idempotency.js';
import { inLane } from '../services/work/lanes.js';
import { countAttempts, limitsOn, requireRoom } from '../services/work/limits.js';
import { transact, unitOf, withoutTransaction } from '../services/work/unit.js';

// One subscriber can be given a whole IPv6 /48.
const SIGN_IN_NETWORK_BITS = 48;

// A repeat that arrives early waits for the first try to end, or both would be counted.
const SAME_KEY = { what: 'repeats', running: 1, waiting: 10, waitMs: MINUTE_MS };

/** Counts `work` as an attempt, unless it is a repeat or fails for our own reasons. */
async function asAttempt(unit, limits, { input, key }, work) {
  if (key && (await findUse(unit, key))) return work();
  const takeBack = await countAttempts(unit, limits, input);
  return work().catch(async (error) => {
    if (error.status === 503) await takeBack();
    throw error;
  });
}

function runHandler(parts, user, route, { input, key }) {
  const run = route.transaction ? transact : withoutTransaction;
  return run(parts, user, (unit) => {
    async function work() {
      await requireRoom(unit, route.limits, input);
      const result = await route.handler(unit, input);
      if (user?.isUnchecked) throw new Error(`${route.path} ran no query that checks its caller.`);
      if (result && route.takesKey && !route.onRepeat && !(result instanceof Error))
        throw new Error(`${route.path} answers with a record, so its route needs onRepeat.`);
      return result;
    }
    return key ? onlyOnce(unit, { key, input, onRepeat: route.onRepeat }, work) : work();
  });
}

async function answer(parts, user, route, req, res) {
  async function handle(storeImages) {
    const input = await readInput(route, req, res, parts, user);
    const keyText = route.takesKey && (input.clientId ?? req.get('Idempotency-Key'));
    const key = keyText && readRequestKey(parts, user, route, input, keyText);
    const run = async () =>
      runHandler(parts, user, route, {
        input: storeImages ? { ...input, ...(await storeImages()) } : input,
        key,
      });

    const attemptLimits = limitsOn('attemptsBy', route.limits, input);
    if (!attemptLimits.length) return run();
    const network = !user && networkOf(req, SIGN_IN_NETWORK_BITS);
    const caller = unitOf(parts, user, { network });
    const attempt = () => asAttempt(caller, attemptLimits, { input, key }, run);
    return key ? inLane(SAME_KEY, key.caller + key.key, attempt) : attempt();
  }
  const result = await (route.images ? route.images(req, res, parts, user, handle) : handle());

  if (route.send) return route.send(res, result);
  res.status(route.creates ? 201 : 200);
  res.json(result instanceof Page ? result : { data: result ?? null });
}

// The token alone names the caller, so a request that waits or is refused never reaches the database.
const serve = (route, parts) => (req, res) => {
  if (route.access === 'public') {
    return inLane(route.lane, networkOf(req), () => answer(parts, null, route, req, res));
  }
  const claims = claimsOf(req, parts);
  return inLane(route.lane, claims.caller, async () =>
    answer(parts, await admit(parts, claims, route.access), route, req, res),
  );
};

export function mountRoutes(app, routes, parts) {
  for (const route of routes) app[route.method](`/api${route.path}`, serve(route, parts));
}
