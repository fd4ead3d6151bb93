import { admit } from '../middleware/access.js';
import { readIds, readJson, validate } from '../middleware/input.js';
import { onlyOnce } from '../services/idempotency.js';
import { transact, withoutTransaction } from '../services/unit.js';
import { Page } from '../database/paging.js';

async function readInput(route, req, res, parts, user, storeImages) {
  const ids = readIds(req.params);
  if (route.query) return { ...validate(route.query, req.query, parts, user), ...ids };

  if (route.body && !route.images) await readJson(req, res);
  const body = route.body && validate(route.body, req.body ?? {}, parts, user);
  return { ...body, ...(await storeImages?.()), ...ids };
}

async function handle(route, req, res, parts, user, storeImages) {
  const input = await readInput(route, req, res, parts, user, storeImages);
  const refund =
    route.limit && (await route.limit(parts.rateLimits, { ...input, user, address: req.ip }));

  const key = route.creates && req.headers['idempotency-key'];
  const work = (unit) =>
    key
      ? onlyOnce(unit, { key, path: route.path, input }, () => route.handler(unit, input))
      : route.handler(unit, input);
  try {
    return await (route.transaction ? transact : withoutTransaction)(parts, user, work);
  } catch (error) {
    if (error.status === 503) await refund?.();
    throw error;
  }
}

const serve = (route, parts) => async (req, res) => {
  const user = await admit(parts, req, route.access);
  const run = (storeImages) => handle(route, req, res, parts, user, storeImages);
  const result = await (route.images ? route.images(req, res, parts, user, run) : run());

  if (route.send) return route.send(res, result);
  // Not res.json, which parses its own headers back and copies the body.
  res.statusCode = route.creates ? 201 : 200;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(JSON.stringify(result instanceof Page ? result : { data: result ?? null }));
};

export function mountRoutes(app, routes, parts) {
  for (const route of routes) app[route.method](`/api${route.path}`, serve(route, parts));
}
