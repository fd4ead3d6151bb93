import pLimit from 'p-limit';
import sharp from 'sharp';
import { MAX_IMAGE_MEGAPIXELS } from '#common/limits.js';
import { problem } from '../errors.js';

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

// Pictures far larger than a phone's usual ones take up to 300 MB each to decode.
const HUGE_PIXELS = 25_000_000;
const oneAtATime = pLimit(1);

const MAX_PIXELS = MAX_IMAGE_MEGAPIXELS * 1_000_000;
const LONGEST_SIDE = 4096;

// Optimised coding would hold a second copy of the picture, to save a few per cent.
const JPEG = { quality: 90, optimiseCoding: false };

// Only these two formats ever reach a decoder.
const FORMATS = [
  { format: 'jpeg', signature: Buffer.from('ffd8ff', 'hex'), options: JPEG },
  { format: 'png', signature: Buffer.from('89504e47', 'hex'), options: {} },
];

async function encode(picture) {
  const { width, height } = await picture.metadata();
  return width * height > HUGE_PIXELS ? oneAtATime(() => picture.toBuffer()) : picture.toBuffer();
}

/** An upload, judged by its content and re-encoded upright with no metadata. */
export async function cleanImage(upload) {
  const match = FORMATS.find(({ signature }) =>
    upload.subarray(0, signature.length).equals(signature),
  );
  if (!match) throw problem('unsupported_image');

  const picture = sharp(upload, { failOn: 'error', limitInputPixels: MAX_PIXELS })
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .toFormat(match.format, match.options);
  const bytes = await encode(picture).catch((error) => {
    throw problem(error.message.includes('pixel limit') ? 'too_many_pixels' : 'broken_image');
  });
  return { bytes, contentType: `image/${match.format}` };
}
