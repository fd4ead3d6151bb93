import { promisify } from 'node:util';
import express from 'express';
import { ValidationError } from 'yup';
import { dateIn } from '#common/calendar.js';
import { MAX_JSON_KB } from '#common/limits.js';
import { UUID } from '#common/schemas/fields.js';
import { invalidField, problem } from '../errors.js';

const parseJson = promisify(
  express.json({
    limit: `${MAX_JSON_KB}kb`,
    // The parser waits for ever on a compressed body that is cut short.
    inflate: false,
    // Null means "not given", and a key such as "toString" would break the validators.
    reviver: (key, value) => (value === null || key in Object.prototype ? undefined : value),
  }),
);

async function readJson(req, res) {
  await parseJson(req, res);
  const sentSomethingElse = req.body === undefined && Number(req.headers['content-length']) > 0;
  if (sentSomethingElse) throw problem('unsupported_body');
  if (Array.isArray(req.body)) throw invalidField('body', 'The request body must be an object.');
}

/** Every parameter in a path is an id. */
function readIds(params) {
  const ids = {};
  for (const [name, value] of Object.entries(params)) {
    if (!UUID.test(value)) throw problem('malformed_id');
    ids[name] = value.toLowerCase();
  }
  return ids;
}

function validate(schema, values, { clock }, user) {
  const context = {
    get today() {
      return dateIn(clock.now(), user.timeZone);
    },
  };
  try {
    return schema.validateSync(values, { abortEarly: false, context });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields = {};
    for (const { path, message } of error.inner) fields[path || 'body'] ??= message;
    throw problem('invalid_input', { message: Object.values(fields).join(' '), fields });
  }
}

/** The checked query or body, with the path's ids. A multipart body must have been read already. */
export async function readInput(route, req, res, parts, user) {
  const ids = (route.params ?? readIds)(req.params, req);
  if (route.query) return Object.assign(validate(route.query, req.query, parts, user), ids);
  if (!route.body) return ids;
  if (!route.images) await readJson(req, res);
  return Object.assign(validate(route.body, req.body ?? {}, parts, user), ids);
}
