import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { outage } from '../errors.js';

const CIPHER = 'aes-256-ctr';

const unavailable = (cause) => {
  throw outage('storage_unavailable', cause);
};

async function openNamelessFile() {
  const name = path.join(tmpdir(), `ride-upload-${randomUUID()}`);
  const file = await open(name, 'wx+', 0o600);
  await unlink(name);
  return file;
}

/**
 * Parks one request's uploads on disk, so that memory does not grow with the number of uploads.
 * The files have no names and their keys stay in memory, so a crash leaves nothing to read.
 */
export function createSpool() {
  const opened = [];
  return {
    /** Gives a function that reads the stream's bytes back. */
    async park(stream) {
      const secret = [randomBytes(32), randomBytes(16)];
      const cipher = createCipheriv(CIPHER, ...secret);
      opened.push(openNamelessFile());
      const file = await opened.at(-1).catch(unavailable);
      let size = 0;
      for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
        await file.appendFile(cipher.update(chunk)).catch(unavailable);
        size += chunk.length;
      }
      return async () => {
        const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0).catch(unavailable);
        return createDecipheriv(CIPHER, ...secret).update(buffer);
      };
    },
    close: () => Promise.allSettled(opened.map(async (file) => (await file).close())),
  };
}
