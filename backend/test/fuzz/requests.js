import assert from 'node:assert/strict';
import fc from 'fast-check';
import { pointParam } from '#common/geo.js';
import { multipart } from '../support/client.js';
import { operations, reference } from '../support/contract.js';
import * as awkward from './awkward.js';

const RIDE_STAGES = ['requested', 'accepted', 'arrived', 'in_progress', 'completed'];

const resolve = (node) =>
  node?.$ref
    ? resolve(
        node.$ref
          .split('/')
          .slice(1)
          .reduce((part, key) => part[key], reference),
      )
    : node;

/** A route's query or body fields, as openapi.yaml lists them. */
function fieldsOf({ method, path }) {
  const { parameters = [], requestBody } = operations.find(
    (one) => one.method === method.toUpperCase() && one.path === path.replace(/:(\w+)/g, '{$1}'),
  );
  const [content] = Object.values(resolve(requestBody)?.content ?? {});
  const { properties = {}, required = [] } = resolve(content?.schema) ?? {};
  return [
    ...parameters.map(resolve).filter((parameter) => parameter.in === 'query'),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      schema,
      required: required.includes(name),
    })),
  ];
}

function asText(value) {
  if (typeof value === 'string') return value;
  const isPoint = [value?.lat, value?.lng].every(Number.isFinite);
  return isPoint ? pointParam(value) : (JSON.stringify(value) ?? '');
}

/** For each of a route's fields, and each field inside those, a change that puts `value` there. */
export const changesFor = (route, { plausible }, value) =>
  fieldsOf(route).flatMap(({ name }) => {
    const [usual] = plausible[name] ?? [];
    const inner = usual?.constructor === Object ? Object.keys(usual) : [];
    return [value, ...inner.map((key) => ({ ...usual, [key]: value }))].map((changed) => ({
      [name]: changed,
    }));
  });

const staffFor = ({ access }, { roles }) =>
  ['staff', 'admin'].includes(access) ? [roles.admin] : [];

/** `idFor` is given the last word before each of the path's parameters. */
const fillPath = ({ path }, idFor) =>
  path.replace(/(?<=([\w-]+)\/(?::\w+\/)*):\w+/g, (parameter, kind) => idFor(kind));

/** Makes requests, drawing from the fc.gen `g`. */
export function requestMaker(g) {
  const draw = (arbitrary) => g(() => arbitrary);
  const oneOf = (list) => list[draw(fc.noBias(fc.nat(list.length - 1)))];
  const sometimes = (oneIn) => draw(fc.noBias(fc.nat(oneIn - 1))) === 0;

  function validValues(route, { plausible }, { plainest } = {}) {
    const given = fieldsOf(route).filter(({ required }) => required || (!plainest && sometimes(2)));
    const values = given.map(({ name, schema }) => {
      const choices = resolve(schema).enum ?? plausible[name];
      assert.ok(choices, `Add a plausible ${name} to world.js`);
      return [name, plainest ? choices[0] : oneOf(choices)];
    });
    return Object.fromEntries(values);
  }

  /** Replaces, extends, repeats or drops one value, at any depth. */
  function spoil(value) {
    const other = draw(awkward.awkwardValue);
    if (Buffer.isBuffer(value)) return oneOf([draw(awkward.awkwardPhoto), [value, value], other]);
    if (value?.constructor === Object && !sometimes(8)) {
      const name = sometimes(8) ? asText(other) : (oneOf([...Object.keys(value), 'id']) ?? 'id');
      return { ...value, [name]: spoil(Object.hasOwn(value, name) ? value[name] : undefined) };
    }
    return oneOf([other, other, other, asText(value) + asText(other), [value, other], undefined]);
  }

  async function encode(route, values, isSpoilt) {
    const entries = Object.entries(values ?? {}).filter(([, value]) => value !== undefined);
    const parts = (value) =>
      [value].flat().map((one) => (Buffer.isBuffer(one) ? one : asText(one)));
    if (route.method === 'get') {
      const pairs = entries.flatMap(([name, value]) => parts(value).map((one) => [name, one]));
      const extra = isSpoilt && sometimes(5) ? `&${draw(awkward.awkwardQueryText)}` : '';
      return { query: `?${new URLSearchParams(pairs.slice(0, 20))}${extra}` };
    }
    const form = () => multipart(Object.fromEntries(entries.map(([k, v]) => [k, parts(v)])));
    const packed = route.images ? new Response(form()) : Response.json(values ?? null);
    const bytes = Buffer.from(await packed.arrayBuffer());
    return {
      body: isSpoilt && sometimes(8) ? draw(awkward.damaged(bytes)) : bytes,
      type: packed.headers.get('content-type'),
    };
  }

  /** A request that would succeed but for `change`. `scene` is from scenes.js. */
  async function changed(route, world, scene, change) {
    const ids = [...(scene.ids ?? [])];
    const concerned = staffFor(route, world);
    const path = fillPath(route, (kind) => {
      const [id, ...people] = world.things[kind][0];
      concerned.push(...people);
      return ids.shift() ?? id;
    });
    const values = { ...validValues(route, world, { plainest: true }), ...scene.values, ...change };
    const { query = '', body, type } = await encode(route, values, false);
    const caller = scene.caller ?? concerned[0] ?? world.roles.driver;
    return {
      caller,
      path: path + query,
      body,
      headers: type && { 'content-type': type },
      copies: 1,
    };
  }

  /** A request from anyone, which is usually spoilt in some way. */
  async function random(route, world) {
    const { roles, things } = world;
    const isSpoilt = !sometimes(3);

    const concerned = staffFor(route, world);
    const isStaged = route.path.startsWith('/rides/') && route.method !== 'get' && sometimes(2);
    const staged = isStaged && (await world.stageRide(oneOf(RIDE_STAGES)));
    const path = fillPath(route, (kind) => {
      const [id, ...people] = staged || oneOf(things[kind]);
      concerned.push(...people);
      if (!isSpoilt || !sometimes(6)) return id;
      const [idOfAnotherKind] = oneOf(oneOf(Object.values(things)));
      return oneOf([idOfAnotherKind, id.toUpperCase(), draw(awkward.awkwardId)]);
    });
    const likely = concerned.length ? concerned : [roles.driver, roles.rider, roles.operator];
    const caller = oneOf(sometimes(2) ? likely : Object.values(roles));

    let values = validValues(route, world);
    if (isSpoilt) values = sometimes(4) ? spoil(spoil(values)) : spoil(values);
    const { query = '', body, type } = await encode(route, values, isSpoilt);
    const headers = {
      ...(type && { 'content-type': type }),
      ...(sometimes(3) && { 'idempotency-key': oneOf(['first', 'second', 'third']) }),
      ...(isSpoilt && sometimes(5) && draw(awkward.awkwardHeader)),
    };
    return { caller, path: path + query, body, headers, copies: sometimes(4) ? 2 : 1 };
  }

  return { changed, random };
}
