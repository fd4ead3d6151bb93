import sharp from 'sharp';
import { MAX_IMAGE_MEGAPIXELS } from '#common/limits.js';
import { problem } from '../utils/errors.js';

const MAX_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const LONGEST_SIDE = 4096;

// Only these two formats ever reach a decoder.
const FORMATS = [
  { format: 'jpeg', signature: Buffer.from('ffd8ff', 'hex'), options: { quality: 90 } },
  { format: 'png', signature: Buffer.from('89504e47', 'hex'), options: {} },
];

/** An upload, judged by its content and re-encoded upright with no metadata. */
export async function cleanImage(upload) {
  const match = FORMATS.find(({ signature }) =>
    upload.subarray(0, signature.length).equals(signature),
  );
  if (!match) throw problem('unsupported_image');

  const bytes = await sharp(upload, { failOn: 'error', limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toFormat(match.format, match.options)
    .toBuffer()
    .catch((error) => {
      throw problem(error.message.includes('pixel limit') ? 'too_many_pixels' : 'broken_image');
    });
  return { bytes, contentType: `image/${match.format}` };
}
