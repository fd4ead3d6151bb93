import { AwsClient } from 'aws4fetch';

const TIMEOUT_MS = 15_000;

/** An S3-compatible store. `url` is the bucket's address, and may end in a prefix. */
export function bucketStore({ url, ...credentials }) {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });

  async function call(method, key, body) {
    const response = await client.fetch(`${url.replace(/\/+$/, '')}/${key}`, {
      method,
      body,
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    // A missing bucket is also a 404, and must not pass for a missing file.
    const code = /<Code>(\w+)</.exec(bytes)?.[1];
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw Object.assign(new Error(`The file store answered ${response.status}`), { code });
  }

  return {
    write: (key, bytes) => call('PUT', key, bytes),
    read: (key) => call('GET', key),
    remove: (key) => call('DELETE', key),
  };
}
