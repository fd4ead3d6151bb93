// Tells a photo that was saved again or resized from another photo of the same design.
import { createHash } from 'node:crypto';
import sharp from 'sharp';

const PATCH_SIDE = 12;
const GRIDS = [1, 2, 4];
const SKETCH_SIDE = PATCH_SIDE * GRIDS.at(-1);
const BITS = 28;
// In grey levels. A patch with less detail would be signed by its noise.
const MIN_DETAIL = 1;

const COMPARED_SIDE = 512;
const BLOCK_SIDE = 8;
const NOISE = 13;
const SHARE_CHANGED_BY_RESIZING = 0.25;

// Stored signatures depend on these weights, so they must never change.
const WEIGHTS = Array.from({ length: BITS }, (_, bit) =>
  Array.from(
    createHash('shake256', { outputLength: PATCH_SIDE ** 2 })
      .update(`patch ${bit}`)
      .digest(),
    (byte) => byte - 127.5,
  ),
);

const toGrey = (picture, width, height) =>
  picture
    .flatten({ background: 'white' })
    .resize(width, height, { fit: 'fill', fastShrinkOnLoad: false })
    .toColourspace('b-w')
    .raw()
    .toBuffer();

/** The whole squares of a picture, each as its pixels. */
function* squaresOf(pixels, width, side) {
  for (let top = 0; (top + side) * width <= pixels.length; top += side) {
    for (let left = 0; left + side <= width; left += side) {
      const square = [];
      for (let at = top * width + left; square.length < side ** 2; at += width) {
        square.push(...pixels.subarray(at, at + side));
      }
      yield square;
    }
  }
}

const dot = (one, other) => one.reduce((sum, value, at) => sum + value * other[at], 0);

function spreadOf(values) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return Math.sqrt(values.reduce((sum, value) => sum + (value - mean) ** 2, 0) / values.length);
}

/** On which side of each of some random planes a patch's edges lie. Small changes cross none. */
function signatureOf(patch) {
  const edges = patch.map((grey, at) => (at % PATCH_SIDE ? grey - patch[at - 1] : 0));
  if (spreadOf(edges) < MIN_DETAIL) return null;
  return WEIGHTS.map((weights) => Number(dot(edges, weights) > 0)).join('');
}

/** Up to 21 signatures: of the whole photo, its quarters and its sixteenths. A copy shares some. */
export async function patchSignaturesOf(image) {
  const raw = { width: SKETCH_SIDE, height: SKETCH_SIDE, channels: 1 };
  const sketch = await toGrey(sharp(image), SKETCH_SIDE, SKETCH_SIDE);
  const signatures = [];
  for (const grid of GRIDS) {
    const side = grid * PATCH_SIDE;
    const patches = [
      ...squaresOf(await toGrey(sharp(sketch, { raw }).blur(0.8), side, side), side, PATCH_SIDE),
    ];
    for (const [place, signature] of patches.map(signatureOf).entries()) {
      if (signature) signatures.push(`${grid} ${place} ${signature}`);
    }
  }
  return signatures;
}

/** How much two blocks differ, beyond what a slip by part of a pixel explains. */
function changeBetween(block, twin) {
  const both = block.map((grey, at) => grey + twin[at]);
  let change = block.map((grey, at) => grey - twin[at]);
  for (const step of [1, BLOCK_SIDE]) {
    const slopes = both.map((_, at) => {
      const place = Math.floor(at / step) % BLOCK_SIDE;
      return both[place < BLOCK_SIDE - 1 ? at + step : at] - both[place > 0 ? at - step : at];
    });
    const slip = dot(change, slopes) / (dot(slopes, slopes) || 1);
    change = change.map((value, at) => value - slip * slopes[at]);
  }
  return spreadOf(change);
}

/** True when not even one small block differs, as the block of a name or a face would. */
export async function isSamePhoto(...images) {
  if (images[0].equals(images[1])) return true;
  const sizes = await Promise.all(images.map((image) => sharp(image).metadata()));
  const [smaller] = sizes.sort((a, b) => a.width - b.width);
  // Well under the smaller one's size, where both have lost the same detail.
  const scale = Math.min(0.6, COMPARED_SIDE / Math.max(smaller.width, smaller.height));
  const [width, height] = [smaller.width, smaller.height].map(
    (side) => Math.ceil((side * scale) / BLOCK_SIDE) * BLOCK_SIDE,
  );
  const [one, other] = await Promise.all(
    images.map(async (image) =>
      squaresOf(await toGrey(sharp(image), width, height), width, BLOCK_SIDE),
    ),
  );
  for (const block of one) {
    const twin = other.next().value;
    const change = changeBetween(block, twin);
    if (change > NOISE + SHARE_CHANGED_BY_RESIZING * Math.max(spreadOf(block), spreadOf(twin)))
      return false;
  }
  return true;
}
