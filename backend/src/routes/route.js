/**
 * Declares a route. Its handler is a service: `(unit, input) => data`. Options:
 * - access: public, signedIn, active, activeOrOnRide, activeOrFinishing, staff or admin
 * - query, body: schemas whose results join the path's ids as `input`
 * - images: an imageUpload, for a multipart body
 * - limit: a rate limit, counted before the transaction and given back after a 503
 * - creates: answers 201 and honours Idempotency-Key
 * - transaction: whether the handler runs in one
 * - send: writes a reply that is not JSON
 */
const declare = (method, defaults) => (path, options, handler) => ({
  method,
  path,
  ...defaults,
  ...options,
  handler,
});

const WRITE = { access: 'active', transaction: true };

export const get = declare('get', { access: 'signedIn', transaction: false });
export const post = declare('post', WRITE);
export const put = declare('put', WRITE);
export const patch = declare('patch', WRITE);
export const remove = declare('delete', WRITE);
