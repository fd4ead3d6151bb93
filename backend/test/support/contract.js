import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

export const reference = parse(
  await readFile(new URL('../../../openapi.yaml', import.meta.url), 'utf8'),
);

const ajv = addFormats(new Ajv({ strictTypes: false, inlineRefs: false }));
ajv.addKeyword('components').addSchema({ components: reference.components }, 'api');

const needsSession = ({ security }) => security?.length !== 0;
const isWrite = ({ method }) => method !== 'GET';
const takesInput = ({ method, path, parameters }) =>
  method !== 'GET' || path.includes('{') || Boolean(parameters);

// The operations that can fail in each way. None may answer 500.
const CAN_FAIL_WITH = {
  400: takesInput,
  401: (operation) => needsSession(operation) || operation.path === '/auth/verify',
  403: needsSession,
  404: (operation) =>
    operation.path.includes('{') ||
    operation.path === '/followed-ride' ||
    (needsSession(operation) && takesInput(operation)),
  409: (operation) => needsSession(operation) && isWrite(operation),
  413: isWrite,
  415: isWrite,
  429: () => true,
  503: () => true,
};

/** Every operation in openapi.yaml, with its `method` and `path`. */
export const operations = Object.entries(reference.paths).flatMap(
  ([path, { parameters, ...methods }]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
      pattern: new RegExp(`^${path.replace(/{\w+}/g, '[^/?]+')}(\\?|$)`),
    })),
);

function assertMatches(pointer, value, what) {
  const matches = ajv.getSchema(`api${pointer}`);
  if (matches(value)) return;
  const faults = matches.errors.map(
    ({ instancePath, message, params }) => `${instancePath} ${message} ${JSON.stringify(params)}`,
  );
  assert.fail(`${what} breaks openapi.yaml: ${faults.join('; ')} in ${JSON.stringify(value)}`);
}

/** Fails unless openapi.yaml describes this reply exactly. */
export function checkReply(method, path, { status, headers, body }) {
  const what = `The ${status} reply to ${method} ${path}`;
  const operation = operations.find((one) => one.method === method && one.pattern.test(path));
  const isKnownFailure = operation ? CAN_FAIL_WITH[status]?.(operation) : status === 404;
  const pointer = isKnownFailure
    ? '#/components/responses/Error'
    : operation?.responses[status]?.$ref;
  assert.ok(pointer, `${what} is not in openapi.yaml: ${body.error?.message}`);

  const [type] = headers.get('content-type').split(';');
  const content = reference.components.responses[pointer.split('/').at(-1)].content[type];
  assert.ok(content, `${what} is ${type}, which openapi.yaml does not list`);
  if (body.data?.gone) assertMatches('#/components/schemas/Gone', body.data, what);
  else if (content.schema) assertMatches(`${pointer}/content/application~1json/schema`, body, what);
}

const EVENT_SCHEMAS = {
  'ride:changed': 'Ride',
  'ride:position': 'RidePosition',
  'ride:message': 'Message',
  'offer:changed': 'OfferChange',
  'score:changed': 'ScoreChange',
  notification: 'Notification',
};

export const checkEvent = (event, payload) =>
  assertMatches(`#/components/schemas/${EVENT_SCHEMAS[event]}`, payload, `The event ${event}`);
