import sharp from 'sharp';

const SHARPNESS_SIDE = 1000;
const MIN_SHARPNESS = 0.5;
const PAGE_SIDE = 1800;
const PAPER_BLUR = 20;

const greyscale = (image, side) =>
  sharp(image).flatten({ background: 'white' }).resize(side, side, { fit: 'inside' }).greyscale();

const encode = (image) => image.removeAlpha().toColourspace('b-w').png({ compressionLevel: 1 });

export async function isSharp(image) {
  // stats() ignores pending operations, so the resized image is made first.
  const resized = await encode(greyscale(image, SHARPNESS_SIDE)).toBuffer();
  const { sharpness } = await sharp(resized).stats();
  return sharpness >= MIN_SHARPNESS;
}

/** Dark print on white: dividing by a blurred copy removes shadows, tints and the table. */
export async function toPage(image) {
  const grey = await encode(greyscale(image, PAGE_SIDE)).toBuffer();
  const paper = await encode(sharp(grey).blur(PAPER_BLUR).negate()).toBuffer();
  const even = sharp(grey).composite([{ input: paper, blend: 'colour-dodge' }]);
  const { data, info } = await encode(even).raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export function turn({ data, width, height }, degrees) {
  const page = sharp(data, { raw: { width, height, channels: 1 } });
  return encode(page.rotate(degrees, { background: 'white' })).toBuffer();
}

/** The band of the page that holds these boxes, with room for a line that was missed. */
export async function cropAround(page, boxes, outputWidth) {
  const { width, height } = await sharp(page).metadata();
  const lineHeight = Math.min(...boxes.map((box) => box.y1 - box.y0));
  const edges = (name) => boxes.map((box) => box[name]);
  const left = Math.max(0, Math.min(...edges('x0')) - 2 * lineHeight);
  const top = Math.max(0, Math.min(...edges('y0')) - 3 * lineHeight);
  const right = Math.min(width, Math.max(...edges('x1')) + 2 * lineHeight);
  const bottom = Math.min(height, Math.max(...edges('y1')) + 3 * lineHeight);
  const band = { left, top, width: right - left, height: bottom - top };
  return encode(sharp(page).extract(band).resize(outputWidth)).toBuffer();
}
