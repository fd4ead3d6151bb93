import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '#common/limits.js';
import { CHANGES, EXPORTS } from '../services/work/allowances.js';
import { PHOTOS, PUBLIC_REQUESTS, REQUESTS } from '../services/work/lanes.js';

function usualLane({ access, images }) {
  if (access === 'public') return PUBLIC_REQUESTS;
  return images ? PHOTOS : REQUESTS;
}

function limitsOf({ access, takesKey, isChange = () => true, limits = [] }) {
  const isCounted = takesKey && access !== 'public' && isChange;
  const onChanges = isCounted ? CHANGES.map((limit) => ({ ...limit, when: isChange })) : [];
  return [...onChanges, ...limits.flat()];
}

/**
 * Declares a route. Its handler is a service: `(unit, input) => data`. Options:
 * - access: public, signedIn, active, activeOrOnRide, staff or admin. checkedInQuery is signedIn
 *   for a hot route, whose handler starts with a `preparedWithCaller` query
 * - lane: how many such requests one caller can have under way (services/work/lanes.js)
 * - limits: how many the caller can make (services/work/allowances.js)
 * - isChange: false, or a test of the input, for writes that the limit on changes must not stop
 * - query, body: schemas whose results join the path's ids as `input`
 * - params: reads a path whose parameters are not ids
 * - images: an imageUpload, for a multipart body
 * - creates: answers 201
 * - onRepeat: needed by every write that answers with a record. An async `(unit, {id}) => data`
 *   that reads the record again for a repeated Idempotency-Key, given the `id` of the first answer
 * - takesKey: false for a write that ignores Idempotency-Key, because repeating it is harmless
 * - transaction: false for a write whose handler must not run in one
 * - send: writes a reply that is not the usual JSON
 */
const declare = (method, defaults) => (path, options, handler) => ({
  method,
  path,
  lane: usualLane(options),
  ...defaults,
  ...options,
  limits: limitsOf({ ...defaults, ...options }),
  handler,
});

const WRITE = { access: 'active', transaction: true, takesKey: true };

export const get = declare('get', { access: 'signedIn', transaction: false });
export const post = declare('post', WRITE);
export const put = declare('put', WRITE);
export const patch = declare('patch', WRITE);
export const remove = declare('delete', WRITE);

export const HOT = { access: 'checkedInQuery' };

/** The options of a route that reads a whole history. */
export const EXPORT = { lane: { what: 'exports', running: 1, waiting: 0 }, limits: [EXPORTS] };

/** A `send` for a handler that yields text, which is asked for only as fast as the caller reads. */
export const streamAs = (type, fileName) => async (res, chunks) => {
  // Until the first chunk is ready, a failure can still be an ordinary error reply.
  const { value: first = '' } = await chunks.next();
  if (fileName) res.attachment(fileName);
  // A caller who stops reading is cut off, or they could never start another export.
  res.type(type).setTimeout(MINUTE_MS).write(first);
  await pipeline(chunks, res).catch((error) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
};
