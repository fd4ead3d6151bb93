import { expect, test } from './support/fixtures.js';
import { seesHeading, TOWNS } from './support/rides.js';

const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

async function typeKeys(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

test('Enter sends a form and keeps the focus, and Space works a switch', async ({
  openPhone,
  people,
}) => {
  const driver = await people.driver({ online: false });
  const page = await openPhone(driver, { ...DESKTOP, mode: 'driver', path: '/fares' });
  await page.fillIn({ 'Base fare': 'free' });
  await typeKeys(page, 'Enter');
  await expect(page.field('Base fare')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.field('Base fare')).toBeFocused();
  await page.fillIn({ 'Base fare': '3' });
  await typeKeys(page, 'Enter');
  await page.sees('£3.00 + ');

  await page.goto('/settings/notifications');
  await page.getByRole('switch', { name: 'Ride messages' }).press('Space');
  await expect.poll(async () => (await driver.get('/me')).mutedTopics).toEqual(['messages']);
});

test('Back returns to the previous tab, Enter takes the best match, and a reload keeps the trip', async ({
  openPhone,
  people,
}) => {
  const location = TOWNS.dundee.pickup;
  const page = await openPhone(await people.passenger(), { ...DESKTOP, location });
  await page.openTab('Rides');
  await page.sees('No rides yet');
  await page.openTab('Trusted');
  await page.sees('No trusted drivers yet');
  await page.goBack();
  await page.sees('No rides yet');

  await page.openTab('Home');
  await expect(page.button('Pickup: Current location')).toBeVisible();
  await page.button('Search for a destination').press('Enter');
  await page.getByRole('textbox').fill('dundee station');
  await expect(page.button(/^Dundee Station/)).toBeVisible();
  await typeKeys(page, 'Enter');
  await seesHeading(page, 'Choose a driver');

  await page.goBack();
  await expect(page.getByRole('textbox')).toBeVisible();
  await page.goForward();
  await page.reload();
  await expect(page.button('Change the trip')).toContainText('Dundee Station');
});

test('Back closes a sheet first, and Back and reload ask before losing what was typed', async ({
  openPhone,
  people,
}) => {
  const page = await openPhone(await people.passenger(), { ...DESKTOP, path: '/account' });
  await page.press('Profile');
  await page.press(/^Country/);
  await page.getByRole('dialog').waitFor();
  const goBack = () => page.goBack({ timeout: 1000 }).catch(() => 'The page held on.');
  await goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.fillIn({ 'Your name': 'Half typed' });
  await goBack();
  await page.sees('Leave without saving?');
  await typeKeys(page, 'Escape');
  await expect(page.field('Your name')).toHaveValue('Half typed');
  await expect(page).toHaveURL(/profile$/);

  const question = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await Promise.all([question, page.evaluate(() => globalThis.location.reload())]);
  await expect(page.field('Your name')).toHaveValue('Half typed');

  await goBack();
  await page.answer('Leave');
  await expect(page.button('Sign out')).toBeVisible();
  await expect(page).toHaveURL(/account$/);
});
