import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';

const SCRIPT = /^\/_expo\/static\/js\/web\/[\w-]+\.js$/;
// The two levels above this take ten times as long, which the first visitor would wait for.
const QUALITY = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const pack = async (file) => promisify(brotliCompress)(await readFile(file), QUALITY);

/** Compresses each of the build's scripts once. Its name holds a hash, so it never changes. */
export function packedScripts(webDir, setHeaders) {
  const packed = new Map();
  return async (req, res, next) => {
    if (req.method !== 'GET' || !SCRIPT.test(req.path) || !req.acceptsEncodings('br')) {
      return next();
    }
    if (!packed.has(req.path)) packed.set(req.path, pack(path.join(webDir, req.path)));
    const body = await packed.get(req.path).catch(() => void packed.delete(req.path));
    if (!body) return next();
    setHeaders(res);
    res.type('js').vary('Accept-Encoding').set('Content-Encoding', 'br').send(body);
  };
}
