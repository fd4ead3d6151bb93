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
const SIGNATURES = {
  jpeg: Buffer.from('ffd8ff', 'hex'),
  png: Buffer.from('89504e470d0a1a0a', 'hex'),
};

const PIXEL_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'IDAT', 'IEND'];
// A chunk's length, type and checksum.
const CHUNK_FRAME_BYTES = 12;

const open = (bytes) => sharp(bytes, { failOn: 'error', limitInputPixels: MAX_PIXELS });

/** Encoding a PNG afresh is slow, and can make it larger, so its pixels are copied as they are. */
async function stripPng(png) {
  const stripped = Buffer.alloc(png.length);
  let size = SIGNATURES.png.copy(stripped);
  for (let at = size, type; type !== 'IEND';) {
    const end = at + CHUNK_FRAME_BYTES + png.readUInt32BE(at);
    type = png.toString('latin1', at + 4, at + 8);
    if (PIXEL_CHUNKS.includes(type)) size += png.copy(stripped, size, at, end);
    at = end;
  }
  const bytes = stripped.subarray(0, size);
  // Only decoding shows whether it is whole.
  await open(bytes).resize(1, 1, { fit: 'fill' }).raw().toBuffer();
  return { bytes, contentType: 'image/png' };
}

async function toJpeg(upload) {
  const bytes = await open(upload)
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG)
    .toBuffer();
  return { bytes, contentType: 'image/jpeg' };
}

async function clean(upload) {
  const { format, width, height, orientation = 1 } = await open(upload).metadata();
  if (format === 'png' && orientation === 1 && Math.max(width, height) <= LONGEST_SIDE)
    return stripPng(upload);
  return width * height > HUGE_PIXELS ? oneAtATime(toJpeg, upload) : toJpeg(upload);
}

/** An upload, judged by its content, upright and with no metadata. */
export async function cleanImage(upload) {
  const startsWith = (signature) => upload.subarray(0, signature.length).equals(signature);
  if (!Object.values(SIGNATURES).some(startsWith)) throw problem('unsupported_image');
  return clean(upload).catch((error) => {
    throw problem(error.message.includes('pixel limit') ? 'too_many_pixels' : 'broken_image');
  });
}
