/** Pictures are judged with their longest side at this many pixels. */
export const SHARPNESS_SIDE = 400;

const EDGE_SPAN = 8;
const STRONGEST_SHARE = 0.002;
const MIN_STEEPNESS = 0.3;

/** The change over `span` pixels that only the picture's strongest edges reach. */
function strongChange({ data, width, height }, [across, down], span) {
  const channels = data.length / (width * height);
  const counts = Array(256).fill(0);
  const step = span * (across + down * width) * channels;
  for (let y = 0; y < height - down * span; y += 1) {
    for (let x = 0; x < width - across * span; x += 1) {
      const green = (y * width + x) * channels + 1;
      counts[Math.abs(data[green] - data[green + step])] += 1;
    }
  }
  let stronger = 0;
  const reached = (count) => (stronger += count) > STRONGEST_SHARE * width * height;
  return Math.max(0, counts.findLastIndex(reached));
}

/**
 * Takes RGB or RGBA pixels as `{data, width, height}`.
 * A sharp edge makes much of its change within one pixel, however dim the light. Both directions
 * are tried, since a shaken camera blurs only one.
 */
export const isBlurred = (pixels) =>
  [
    [1, 0],
    [0, 1],
  ].some(
    (way) => strongChange(pixels, way, 1) <= MIN_STEEPNESS * strongChange(pixels, way, EDGE_SPAN),
  );
