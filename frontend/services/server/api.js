import { MAX_PAGE_SIZE } from '@ride/common/limits.js';
import { apiAddress } from './address';
import { noteServerTime } from './clock';
import { createHttpClient } from './http';
import { recheckConnection } from './network';
import { readToken } from '../storage/token';

const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 180_000;

const FAILURES = {
  timeout: 'The server took too long to answer. Try again.',
  unreachable: 'The server could not be reached. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Try again.',
};

/** Every failed call becomes one of these. `status` is undefined when no reply came. */
export class ApiError extends Error {
  constructor({ message, ...details }, status) {
    super(message);
    Object.assign(this, details, { status });
  }
}

function toApiError({ response, code }) {
  const stated = response?.data?.error;
  if (stated?.message) return new ApiError(stated, response.status);
  const timedOut = code === 'ECONNABORTED';
  const failure = response ? 'unexpected' : timedOut ? 'timeout' : 'unreachable';
  return new ApiError({ code: failure, message: FAILURES[failure] }, response?.status);
}

let client;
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
    client ??= await createHttpClient({ baseURL: apiAddress });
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

const writer = (method) => async (path, data, options) =>
  (await send(method, path, { data, ...options })).data ?? null;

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
  post: writer('post'),
  put: writer('put'),
  patch: writer('patch'),
  delete: writer('delete'),
};
