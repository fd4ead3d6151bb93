import sharp from 'sharp';

/*
 * A box is a turned rectangle: its centre `x` and `y`, its `width` along the print, its `height`,
 * and the `angle` of its width, in radians clockwise.
 */

const MAX_TAPS = 3;

/** An image's RGB pixels. It is also the box that holds them all. */
export async function openPicture(image) {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return { data, width, height, x: width / 2, y: height / 2, angle: 0 };
}

export const turnPoint = ({ x, y }, angle) => ({
  x: x * Math.cos(angle) - y * Math.sin(angle),
  y: x * Math.sin(angle) + y * Math.cos(angle),
});

const clamp = (value, highest) => Math.max(0, Math.min(highest, value));

/** What a box holds, level and at this size, as the models take it: planes of blue, green, red. */
export function cutOut(picture, box, width, height, contrast = 1) {
  const { data, width: columns, height: rows } = picture;
  const [cos, sin] = [Math.cos(box.angle), Math.sin(box.angle)];
  // Several samples to a pixel, or shrinking would drop thin strokes.
  const taps = Math.min(MAX_TAPS, Math.ceil(box.height / height / 1.5));
  const area = width * height;
  const planes = new Float32Array(3 * area);

  for (let row = 0; row < height * taps; row += 1) {
    const down = ((row + 0.5) / (height * taps) - 0.5) * box.height;
    for (let column = 0; column < width * taps; column += 1) {
      const along = ((column + 0.5) / (width * taps) - 0.5) * box.width;
      const x = clamp(box.x + along * cos - down * sin - 0.5, columns - 1);
      const y = clamp(box.y + along * sin + down * cos - 0.5, rows - 1);
      const pastX = x - Math.floor(x);
      const pastY = y - Math.floor(y);
      const right = pastX > 0 ? 3 : 0;
      const below = pastY > 0 ? 3 * columns : 0;
      const from = 3 * (Math.floor(y) * columns + Math.floor(x));
      const to = Math.floor(row / taps) * width + Math.floor(column / taps);
      for (let plane = 0; plane < 3; plane += 1) {
        const at = from + 2 - plane;
        const upper = data[at] * (1 - pastX) + data[at + right] * pastX;
        const lower = data[at + below] * (1 - pastX) + data[at + below + right] * pastX;
        planes[plane * area + to] += (upper * (1 - pastY) + lower * pastY) / (taps * taps);
      }
    }
  }
  return { planes: stretch(planes, contrast), width, height };
}

/** Spreads the values from `-contrast` to `contrast`, so that print in shadow reads as well. */
function stretch(planes, contrast) {
  let [darkest, lightest] = [255, 0];
  for (let at = 0; at < planes.length; at += 1) {
    if (planes[at] < darkest) darkest = planes[at];
    if (planes[at] > lightest) lightest = planes[at];
  }
  const scale = (2 * contrast) / Math.max(1, lightest - darkest);
  for (let at = 0; at < planes.length; at += 1)
    planes[at] = (planes[at] - darkest) * scale - contrast;
  return planes;
}
