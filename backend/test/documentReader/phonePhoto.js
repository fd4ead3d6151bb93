import { createHash } from 'node:crypto';
import sharp from 'sharp';

const FRAME = { width: 4032, height: 3024 };

const bytesFrom = (seed, outputLength) =>
  createHash('shake256', { outputLength }).update(seed).digest();

const noise = (seed, width, height) =>
  sharp(bytesFrom(seed, width * height), { raw: { width, height, channels: 1 } });

async function layer(picture, blend) {
  const { data, info } = await picture
    .resize({ ...FRAME, fit: 'fill' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: data, raw: info, blend };
}

/**
 * A document as a careless 12-megapixel photo shows it: 25% to 45% of the frame's width, off
 * centre on a grained table, tilted by up to 12° beyond its quarter turns, and unevenly lit.
 */
export async function asPhonePhoto(image, { seed, quarterTurns }) {
  const [size, tilt, across, down] = [...bytesFrom(seed, 4)].map((byte) => byte / 255);
  const side = Math.round(FRAME.width * (0.25 + 0.2 * size));
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .resize(side, side, { fit: 'inside' })
    .rotate(90 * quarterTurns + 24 * tilt - 12, { background: '#0000' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const left = Math.round((FRAME.width - info.width) * across);
  const top = Math.round((FRAME.height - info.height) * down);

  return sharp({ create: { ...FRAME, channels: 3, background: '#B08D63' } })
    .composite([
      await layer(noise(seed, 12, 500).linear(0.4, 150), 'multiply'),
      { input: data, raw: info, left, top },
      await layer(noise(`${seed} light`, 5, 4).linear(0.6, 100), 'multiply'),
    ])
    .jpeg({ quality: 80, optimiseCoding: false })
    .toBuffer();
}
