import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import { freePort } from '../../../../scripts/lib/freePort.js';
import { eventually, scratchFolder } from '../../support/processes.js';

const KEYS = { accessKeyId: 'ride', secretAccessKey: 'a/secret+key' };
const SERVICES = ['master', 'volume', 'filer', 's3'];

export const withoutSeaweed =
  Boolean(spawnSync('weed', ['version']).error) && "SeaweedFS's weed is not on the PATH";

/** A SeaweedFS on loopback that checks signatures, with one bucket. */
export async function startSeaweed(t) {
  let child, exited;
  const kill = () => (child.kill('SIGKILL'), exited);
  t.after(kill);
  const folder = await scratchFolder(t);
  const config = path.join(folder, 's3.json');
  const credentials = [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }];
  await writeFile(
    config,
    JSON.stringify({ identities: [{ name: 'ride', credentials, actions: ['Admin'] }] }),
  );
  const ports = {};
  for (const name of SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`])) {
    ports[name] = await freePort();
  }
  const flags = {
    ...ports,
    dir: folder,
    ip: '127.0.0.1',
    s3: true,
    's3.config': config,
    's3.port.iceberg': 0,
    's3.localSocket': path.join(folder, 's3.sock'),
    'filer.localSocket': path.join(folder, 'filer.sock'),
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 30,
  };
  function start() {
    const args = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
    child = spawn('weed', ['server', ...args], { cwd: folder, stdio: 'ignore' });
    exited = once(child, 'exit');
  }

  const bucket = `http://127.0.0.1:${ports['s3.port']}/ride-files`;
  const client = new AwsClient({ ...KEYS, service: 's3', region: 'us-east-1', retries: 0 });
  const call = (method, name, body) => client.fetch(bucket + name, { method, body });
  start();
  await eventually(async () => assert.ok((await call('PUT', '')).ok));
  await eventually(async () => assert.ok((await call('PUT', '/ready', 'yes')).ok));

  return {
    env: {
      S3_URL: `${bucket}/images/`,
      S3_ACCESS_KEY_ID: KEYS.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey,
    },
    fetchObject: (key) => call('GET', `/images/${key}`),
    async whileDown(work) {
      await kill();
      await work().finally(start);
    },
  };
}
