// For a longer search: FUZZ_SEED=2 FUZZ_ROUNDS=100 node --test backend/test/fuzz/routes.test.js
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '#common/limits.js';
import { apiRoutes } from '../../src/routes/index.js';
import { useService } from '../support/suite.js';
import { ALL_VALUES, WORST_VALUES } from './awkward.js';
import { changesFor, requestMaker } from './requests.js';
import { scenesIn } from './scenes.js';
import { buildWorld } from './world.js';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const rounds = Number(process.env.FUZZ_ROUNDS ?? 1);
const sweptValues = process.env.FUZZ_ROUNDS ? ALL_VALUES : WORST_VALUES;

const { service, people } = await useService({ env: { TRUSTED_PROXIES: '1' } });

// These end what a caller can do, so they come last in a round.
const LAST = ['/me/deletion-request', '/auth/sign-out'];
const turnsOf = ({ body, query, images }) => (body || query || images ? 10 : 2);
const turns = apiRoutes
  .filter(({ path }) => !LAST.includes(path))
  .flatMap((route) => Array(turnsOf(route)).fill(route));
const lastTurns = apiRoutes.filter(({ path }) => LAST.includes(path));

async function send(route, { caller, path, body, headers, copies }) {
  const method = route.method.toUpperCase();
  const calls = Array.from({ length: copies }, () => caller.call(method, path, body, headers));
  const replies = await Promise.all(calls);
  for (const { status } of replies) {
    if (status < 500 && !service.loggedErrors.length) continue;
    const sent = JSON.stringify({ headers, copies, body: body?.toString().slice(0, 2000) });
    assert.fail(`${method} ${path} ${sent}: ${status} ${service.loggedErrors[0]?.err?.stack}`);
  }
  return replies[0];
}

async function readEveryRow() {
  const tables = await service.sql(`select tablename from pg_tables where schemaname = 'public'`);
  const reads = tables.map(
    ({ tablename }) => `select '${tablename}' || md5(whole::text) as row from ${tablename} whole`,
  );
  return service.sql(`${reads.join(' union all ')} order by row`);
}

/** Sends a write twice with one key. Signing out is left out, since it ends the caller's session. */
async function sendAndRepeat(route, request) {
  if (!route.takesKey || route.path === '/auth/sign-out') return send(route, request);
  const keyed = { ...request, headers: { ...request.headers, 'idempotency-key': 'twice' } };
  const first = await send(route, keyed);
  // Uploads are checked in the background, which moves an identity on to review.
  for (const job of ['partner', 'paperChecks']) await service.runJob(job);
  if (route.path === '/verifications') first.data.status = 'in_review';
  const rows = await readEveryRow();
  const { status, body } = await send(route, keyed);
  assert.deepEqual([status, body], [first.status, first.body], `The repeat of ${route.path}`);
  assert.deepEqual(await readEveryRow(), rows, `The repeat of ${route.path} changed something`);
  return first;
}

async function playRound(g) {
  const { random } = requestMaker(g);
  const world = await buildWorld(service, people);
  const shuffled = g(fc.shuffledSubarray, turns, { minLength: turns.length });
  for (const route of [...shuffled, ...lastTurns]) {
    await send(route, await random(route, world));
  }

  // Whatever was stored must not trip a job later.
  const start = service.clock.now();
  service.clock.advance(5 * DAY_MS);
  for (const job of ['partner', 'expiry', 'reminders', 'standings', 'deadlines', 'silence']) {
    await service.runJob(job);
  }
  service.clock.set(start);
}

const check = (play, numRuns) =>
  fc.assert(fc.asyncProperty(fc.gen(), play), {
    seed,
    numRuns,
    endOnFailure: true,
    // The usual report would list every number drawn.
    asyncReporter: async ({ errorInstance }) => assert.ifError(errorInstance),
  });

test('every route can succeed and be repeated, and no awkward value in any one of its fields gets a 500', () =>
  check(async (g) => {
    const { changed } = requestMaker(g);
    const world = await buildWorld(service, people);
    const scenes = scenesIn(world, service, people);
    const stuck = [];
    for (const route of apiRoutes) {
      const name = `${route.method} ${route.path}`;
      const changes = sweptValues.flatMap((value) => changesFor(route, world, value));
      let scene, reply;
      // The last request is unchanged. Its success shows that the others had one fault each.
      const unchanged = {};
      for (const change of [...changes, unchanged]) {
        if (!reply?.error) scene = (await scenes[name]?.()) ?? {};
        const request = await changed(route, world, scene, change);
        reply = await (change === unchanged ? sendAndRepeat : send)(route, request);
      }
      if (reply.error?.message !== scene.refusal) stuck.push(`${name}: ${reply.error?.message}`);
    }
    assert.deepEqual(stuck, [], `Give these a scene in scenes.js:\n${stuck.join('\n')}`);
  }, 1));

test('no random request, to any route in any role, gets a 500 or a reply outside openapi.yaml', () =>
  check(playRound, rounds));
