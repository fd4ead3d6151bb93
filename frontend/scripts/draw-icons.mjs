// Redraws the app's icons: a shield holding a tick. Run with `node frontend/scripts/draw-icons.mjs`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const SHIELD =
  'M0-300C80-250 160-226 250-220V-10C250 140 150 250 0 310C-150 250-250 140-250-10V-220C-160-226-80-250 0-300Z';
const TICK = 'M-112 4L-30 86L122-84';

const drawing = ({ scale, ground }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="1024" height="1024">
    ${ground ? `<rect x="-512" y="-512" width="1024" height="1024" fill="${ground}"/>` : ''}
    <mask id="tick">
      <path d="${SHIELD}" fill="#fff"/>
      <path d="${TICK}" fill="none" stroke="#000" stroke-width="58" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <g transform="scale(${scale})"><path d="${SHIELD}" fill="#fff" mask="url(#tick)"/></g>
  </svg>`;

const ICONS = [
  { name: 'icon', size: 1024, scale: 1, ground: '#111111' },
  { name: 'favicon', size: 64, scale: 1.3, ground: '#111111' },
  // Android crops an adaptive icon to its middle two thirds.
  { name: 'mark', size: 1024, scale: 0.75 },
  { name: 'notification', size: 96, scale: 1.5 },
];

for (const icon of ICONS) {
  await sharp(Buffer.from(drawing(icon)))
    .resize(icon.size)
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../assets/${icon.name}.png`, import.meta.url)));
}
