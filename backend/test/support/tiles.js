import sharp from 'sharp';
import { project, TILE_SIZE } from '#common/mercator.js';

export function tilePathAt(point, zoom) {
  const { x, y } = project(point, zoom);
  return `/tiles/${zoom}/${Math.floor(x / TILE_SIZE)}/${Math.floor(y / TILE_SIZE)}.png`;
}

/** The colour of the map at a point, as "#RRGGBB". */
export async function colourAt({ url }, point, zoom) {
  const reply = await fetch(`${url}/api${tilePathAt(point, zoom)}`);
  const [left, top] = Object.values(project(point, zoom)).map((at) =>
    Math.floor((at % TILE_SIZE) * 2),
  );
  const pixel = await sharp(await reply.arrayBuffer())
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex', 0, 3).toUpperCase()}`;
}
