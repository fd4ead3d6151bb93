import assert from 'node:assert/strict';
import { checkReply } from './contract.js';

/**
 * Calls the API as one person. `call` gives `{status, headers, body, data, error}`, where `body`
 * is a Buffer unless the reply is JSON. The verbs insist on success and give `data`.
 * Every reply is held to openapi.yaml. A Buffer is sent as it is.
 */
export function createClient(service, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData) && !Buffer.isBuffer(body);
    const response = await fetch(`${service.url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const parsed = response.headers.get('content-type')?.includes('json')
      ? JSON.parse(bytes)
      : bytes;
    const reply = {
      status: response.status,
      headers: response.headers,
      body: parsed,
      data: parsed.data,
      error: parsed.error,
    };
    checkReply(method, path, reply);
    return reply;
  }

  const succeeding = (method) => async (path, body, headers) => {
    const reply = await call(method, path, body, headers);
    const cause = service.loggedErrors?.at(-1)?.err?.stack ?? '';
    assert.ok(
      reply.status < 300,
      `${method} ${path} gave ${reply.status}: ${reply.error?.message} ${cause}`,
    );
    return reply.data;
  };

  return {
    token,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
  };
}

/** Multipart fields. A Buffer, or each of a list of them, becomes a file. */
export function multipart(fields) {
  const form = new FormData();
  for (const [name, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      if (Buffer.isBuffer(value))
        form.append(name, new Blob([value], { type: 'image/jpeg' }), 'photo.jpg');
      else form.append(name, value);
    }
  }
  return form;
}
