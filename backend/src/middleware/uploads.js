import { promisify } from 'node:util';
import multer from 'multer';
import pLimit from 'p-limit';
import { MAX_IMAGE_BYTES, MINUTE_MS } from '#common/limits.js';
import { cleanImage } from '../adapters/images.js';
import { createSpool } from '../adapters/spool.js';
import { discardLooseFiles, storeLooseImage } from '../services/work/files.js';
import { inLane, PHOTOS } from '../services/work/lanes.js';
import { ApiError, invalidField, problem } from '../errors.js';

// Two images are in memory at once, and never both from one account.
const inTurn = pLimit(2);
const STORING = { what: 'uploads', running: 1, waiting: PHOTOS.running, waitMs: MINUTE_MS };

const receiver = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, fields: 20, fieldSize: 4096, fieldNestingDepth: 0 },
  // Chunks this large cost the spool few writes.
  fileHwm: 1 << 20,
  storage: {
    _handleFile: (req, { stream }, done) =>
      req.spool.park(stream).then(
        (read) => done(null, { read }),
        (error) => {
          stream.resume();
          done(error);
        },
      ),
    _removeFile: (req, file, done) => done(),
  },
});

function explain(error, expected) {
  if (error instanceof ApiError) return error;
  if (error.code === 'LIMIT_FILE_SIZE') return problem('image_too_large', { field: error.field });
  if (error.code !== 'LIMIT_UNEXPECTED_FILE') {
    return problem('malformed_request', {
      message: `The upload could not be read: ${error.message}.`,
    });
  }
  const field = expected.find(({ name }) => name === error.field);
  if (field?.maxCount > 1) return problem('too_many_images', { field: field.name });
  const names = expected.map(({ name }) => name).join(' and ');
  return problem('invalid_input', {
    message: `An unexpected file was sent. This route takes ${names}.`,
  });
}

const cleanOne = async (name, { read }) =>
  cleanImage(await read()).catch((error) => {
    throw problem(error.code, { field: name });
  });

/**
 * Reads a multipart body with the images in `expected`, a list of `{name, label, maxCount}`.
 * `work` gets `storeImages`, which gives them by field name. Those that it does not keep are
 * removed again. With `inMemory` nothing is stored, and it gives their `bytes`.
 */
export function imageUpload(expected, { inMemory = false } = {}) {
  const parse = promisify(receiver.fields(expected));

  return async (req, res, parts, user, work) => {
    if (!req.is('multipart/form-data')) {
      throw problem('unsupported_body', { message: 'Images must be sent as multipart/form-data.' });
    }

    // Multer would wait for ever on a connection that dropped before its turn came.
    if (req.destroyed) throw problem('malformed_request');

    const stored = [];
    async function storeOne(name, file) {
      const image = await storeLooseImage(parts, user, await cleanOne(name, file));
      stored.push(image.key);
      return image;
    }
    async function storeImages() {
      const missing = expected.find(({ name }) => !req.files[name]);
      if (missing) throw invalidField(missing.name, `${missing.label} is required.`);
      const images = {};
      for (const { name } of expected) {
        images[name] = [];
        for (const file of req.files[name]) {
          images[name].push(await inTurn(inMemory ? cleanOne : storeOne, name, file));
        }
      }
      return images;
    }

    req.spool = createSpool();
    try {
      await parse(req, res).catch((error) => {
        throw explain(error, expected);
      });
      return await work(() => inLane(STORING, user.id, storeImages));
    } finally {
      await Promise.all([req.spool.close(), stored.length && discardLooseFiles(parts, stored)]);
    }
  };
}
