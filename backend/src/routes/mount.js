import { admit } from '../middleware/access.js';
import { readIds, readJson, validate } from '../middleware/input.js';
import { onlyOnce } from '../services/idempotency.js';
import { transact, withoutTransaction } from '../services/unit.js';
import { Page } from '../utils/paging.js';

async function readInput(route, req, res, parts, user) {
  const ids = readIds(req.params);
  if (route.query) return Object.assign(validate(route.query, req.query, parts, user), ids);

  if (route.images) await route.images.receive(req, res);
  else if (route.body) await readJson(req, res);
  const body = route.body && validate(route.body, req.body ?? {}, parts, user);
  return { ...body, ...(await route.images?.clean(req)), ...ids };
}

const serve = (route, parts) => async (req, res) => {
  const user = await admit(parts, req, route.access);
  const input = await readInput(route, req, res, parts, user);
  if (route.limit) await route.limit(parts.rateLimits, { ...input, user, address: req.ip });

  const key = route.creates && req.headers['idempotency-key'];
  const work = (unit) =>
    key
      ? onlyOnce(unit, { key, path: route.path, input }, () => route.handler(unit, input))
      : route.handler(unit, input);
  const result = await (route.transaction ? transact : withoutTransaction)(parts, user, work);

  if (route.send) return route.send(res, result);
  // Not res.json, which parses its own headers back and copies the body.
  res.statusCode = route.creates ? 201 : 200;
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  res.end(JSON.stringify(result instanceof Page ? result : { data: result ?? null }));
};

export function mountRoutes(app, routes, parts) {
  for (const route of routes) app[route.method](`/api${route.path}`, serve(route, parts));
}
