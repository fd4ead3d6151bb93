import { MAX_PAGE_SIZE } from '@ride/common/limits.js';
import { create } from 'axios';
import { apiAddress } from './address';
import { toApiError } from './apiError';
import { noteServerTime } from './clock';
import { recheckConnection } from './network';
import { writeOnce, writeWithKey } from './writeOnce';
import { readToken } from '../storage/token';

export { ApiError } from './apiError';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

const client = create({ baseURL: apiAddress });
const sessionEndListeners = new Set();

/** Calls back when the server stops accepting the stored token. Returns a way to stop. */
export function onSessionEnded(listener) {
  sessionEndListeners.add(listener);
  return () => sessionEndListeners.delete(listener);
}

async function send(method, url, { idempotencyKey, onProgress, ...request } = {}) {
  const token = await readToken();
  const isUpload = request.data instanceof FormData;
  try {
    const response = await client.request({
      method,
      url,
      timeout: isUpload ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        Authorization: token ? `Bearer ${token}` : undefined,
        'Idempotency-Key': idempotencyKey,
        // Without this, axios on Android labels the body as URL-encoded.
        ...(isUpload && { 'Content-Type': 'multipart/form-data' }),
      },
      onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
      ...request,
    });
    // A large body arrives long after its header was dated.
    if (!request.responseType) noteServerTime(response.headers.date);
    return response.data;
  } catch (cause) {
    const error = toApiError(cause);
    if (!error.status) recheckConnection();
    // A late refusal of an earlier session must not end the one that replaced it.
    if (error.status === 401 && token && token === (await readToken())) {
      sessionEndListeners.forEach((listener) => listener());
    }
    throw error;
  }
}

/**
 * A write takes effect once, however often its reply is lost. Options:
 * - bestEffort: one try with no key, for what nobody asked for, such as a position report
 * - idempotencyKey: the caller's own, for an intent that outlives the app or overlaps others
 * - isOver: for a record of which the server allows one at a time, tells whether it has ended
 * - onProgress: told the share of an upload that has been sent
 */
function writer(method) {
  return async (path, data, { bestEffort, idempotencyKey, isOver, ...options } = {}) => {
    const sendWith = async (key) =>
      (await send(method, path, { data, idempotencyKey: key, ...options })).data ?? null;
    if (bestEffort) return sendWith(undefined);
    if (idempotencyKey) return writeWithKey(idempotencyKey, sendWith);
    return writeOnce({ method, path, isOver }, sendWith);
  };
}

async function all(path, cursor) {
  const { data, next } = await send('get', path, { params: { limit: MAX_PAGE_SIZE, cursor } });
  return next ? [...data, ...(await all(path, next))] : data;
}

export const api = {
  get: async (path, params) => (await send('get', path, { params })).data ?? null,
  /** The whole envelope of a list: `{data, next}`. */
  page: (path, params) => send('get', path, { params }),
  /** Every page of a short list, as one array. */
  all,
  blob: (path) => send('get', path, { responseType: 'blob', timeout: TRANSFER_TIMEOUT_MS }),
  bytes: async (path, params) =>
    new Uint8Array(
      await send('get', path, {
        params,
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
      }),
    ),
  post: writer('post'),
  put: writer('put'),
  patch: writer('patch'),
  delete: writer('delete'),
};
