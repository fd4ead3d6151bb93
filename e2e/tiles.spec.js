import sharp from 'sharp';
import { expect, test } from './support/fixtures.js';
import { TOWNS } from './support/rides.js';

const TILE = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

test('tiles that a busy server refused are asked for again, and then shown', async ({
  people,
  openPhone,
}) => {
  const phone = await openPhone(await people.passenger(), { location: TOWNS.cardiff.pickup });
  const refused = new Set();
  await phone.route('**/api/tiles/**', (route) => {
    const address = route.request().url();
    if (refused.has(address)) return route.fulfill({ contentType: 'image/png', body: TILE });
    refused.add(address);
    return route.fulfill({ status: 429 });
  });
  await phone.reload();
  await expect(phone.locator('img.leaflet-tile-loaded').first()).toBeVisible({ timeout: 20_000 });
  await expect(phone.locator('img.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0, {
    timeout: 20_000,
  });
});
