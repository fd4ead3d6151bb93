import { promisify } from 'node:util';
import multer from 'multer';
import { MAX_IMAGE_BYTES } from '#common/limits.js';
import { cleanImage } from '../adapters/images.js';
import { invalidField, problem } from '../utils/errors.js';

// Held in memory, so nothing unencrypted or refused ever touches the disk.
const receiver = multer({ limits: { fileSize: MAX_IMAGE_BYTES, fields: 20, fieldSize: 4096 } });

const beside = (field, error) =>
  Object.assign(error, { details: { fields: { [field]: error.message } } });

function explain(error, expected) {
  if (error.code === 'LIMIT_FILE_SIZE') return beside(error.field, problem('image_too_large'));
  if (error.code !== 'LIMIT_UNEXPECTED_FILE') {
    return problem('malformed_request', {
      message: `The upload could not be read: ${error.message}.`,
    });
  }
  const field = expected.find(({ name }) => name === error.field);
  if (field?.maxCount > 1) return beside(field.name, problem('too_many_images'));
  const names = expected.map(({ name }) => name).join(' and ');
  return problem('invalid_input', {
    message: `An unexpected file was sent. This route takes ${names}.`,
  });
}

/** `expected` is a list of `{name, label, maxCount}`. */
export function imageUpload(expected) {
  const parse = promisify(receiver.fields(expected));
  return {
    async receive(req, res) {
      if (!req.is('multipart/form-data')) {
        throw problem('unsupported_body', {
          message: 'Images must be sent as multipart/form-data.',
        });
      }
      await parse(req, res).catch((error) => {
        throw explain(error, expected);
      });
    },

    /** The cleaned images by field name. One at a time, to bound memory. */
    async clean(req) {
      const images = {};
      for (const { name, label } of expected) {
        if (!req.files[name]) throw invalidField(name, `${label} is required.`);
        images[name] = [];
        for (const { buffer } of req.files[name]) {
          images[name].push(
            await cleanImage(buffer).catch((error) => {
              throw beside(name, error);
            }),
          );
        }
      }
      return images;
    },
  };
}
