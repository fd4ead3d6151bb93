import { LOCATION_TIMEOUT_MS } from '#common/limits.js';
import { saveFeatures } from '../backend/src/services/places/import.js';
import { expect, test } from './support/fixtures.js';
import {
  dragMap,
  meet,
  moveTo,
  offerCards,
  pickPlace,
  saveGym,
  seesHeading,
  TOWNS,
} from './support/rides.js';

// On a touch screen, Enter only puts the keyboard away.
const WITH_KEYS = { hasTouch: false, isMobile: false };

const mark = (phone, name) => phone.getByRole('img', { name, exact: true });

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

test('acceptance check 12: with location denied, Home shows the pickup search', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.cardiff;
  await people.driver({ location: town.pickup });
  const phone = await openPhone(await people.passenger(), { permissions: [] });

  await expect(phone.button('Search for a pickup')).toBeVisible();
  await phone.seesNo('Current location');
  await phone.expectAccessible();
  await phone.press('Search for a pickup');
  await pickPlace(phone, 'Search for a pickup', town.search, town.destination);
  await pickPlace(phone, 'Search for a destination', town.search, town.destination);
  await phone.sees('The pickup and the drop-off are the same place.');
  await phone.press('Choose a destination');
  await pickPlace(phone, 'Search for a destination', 'CARDIFF  bay', /^Cardiff Bay/);
  await expect(offerCards(phone)).toHaveCount(1);
});

test('Offers: when the location request never answers, the pickup search shows after 8 seconds', async ({
  people,
  openPhone,
}) => {
  const phone = await openPhone(await people.passenger(), { location: TOWNS.york.pickup });
  await phone.addInitScript(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await phone.clock.install();
  await phone.reload();
  await phone.sees('Finding your location…');
  await phone.clock.fastForward(LOCATION_TIMEOUT_MS);
  await phone.sees('Your location could not be found, so tell us where you are.');
  await expect(phone.button('Search for a pickup')).toBeVisible();
});

test('a place is saved, renamed and found first in search, and a repeated label is questioned', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.edinburgh;
  const pat = await people.passenger();
  const phone = await openPhone(pat, { ...WITH_KEYS, path: '/places', location: town.pickup });
  await phone.sees('No saved places');
  await phone.press('Add a place');
  await pickPlace(phone, 'Search for a place', 'haymarket', /^Haymarket/);
  await phone.press('Use this spot');
  await phone.answer('Save');
  await phone.sees('Label is required.');
  await phone.press('Work');
  await phone.answer('Save');

  await phone.press('Rename Work');
  await phone.fillIn({ Label: 'Édinburgh office' });
  await phone.answer('Save');
  await phone.press('Add a place');
  await phone.press('Set on the map');
  await phone.press('Use this spot');
  await phone.fillIn({ Label: 'edinburgh OFFICE' });
  await phone.sees('Use “Édinburgh office” twice?');
  await expect(phone.button('Save anyway')).toBeVisible();
  await phone.press('Home');
  await phone.answer('Save');
  await expect(phone.button('Rename Édinburgh office')).toBeVisible();
  await phone.expectAccessible();

  await phone.press('Back');
  await phone.press('Search for a destination');
  await phone.getByRole('textbox', { name: 'Search for a destination' }).fill('edinburgh');
  await expect(phone.getByRole('button', { name: /dinburgh/ }).first()).toContainText(
    'Édinburgh office',
  );
  await phone.sees('Edinburgh Airport');
  await phone.keyboard.press('Enter');
  await phone.sees(/^Édinburgh office · Haymarket/);
});

test('either end of a trip can be set by moving a pin', async ({ people, openPhone }) => {
  const town = TOWNS.norwich;
  await people.driver({ location: town.pickup });
  const pat = await people.passenger();
  const phone = await openPhone(pat, { location: town.pickup });

  await phone.press('Pickup: Current location');
  for (const [right, confirmLabel] of [
    [-60, 'Confirm pickup'],
    [120, 'Confirm drop-off'],
  ]) {
    await phone.press('Set on the map');
    await seesHeading(phone, 'Move the pin');
    const named = phone.waitForResponse(
      (reply) => /places\?near=[^&]*$/.test(reply.url()) && !reply.url().endsWith(town.pickup.lng),
    );
    await dragMap(phone, right);
    await named;
    await phone.press(confirmLabel);
  }
  await phone.press('Choose Dana S.');
  await phone.press(/^Book for/);
  await seesHeading(phone, 'Waiting for Dana S.');

  const [{ pickup, dropoff }] = await pat.get('/rides');
  expect(pickup.lng).toBeGreaterThan(town.pickup.lng);
  expect(dropoff.lng).toBeLessThan(pickup.lng);
});

test('with location denied, the pin starts somewhere likely and is confirmed only up close', async ({
  people,
  openPhone,
}) => {
  const pat = await people.passenger();
  const home = TOWNS.norwich.pickup;
  await pat.post('/saved-places', { label: 'Home', location: home, addressText: '1 Elm Row' });
  const phone = await openPhone(pat, { ...WITH_KEYS, path: '/plan?end=pickup' });
  await phone.press('Set on the map');
  await phone.sees('No spot chosen yet');
  await expect(phone.button('Confirm pickup')).toBeDisabled();

  await dragMap(phone, 20);
  await phone.sees(/Norwich/);
  await expect(phone.button('Confirm pickup')).toBeEnabled();

  await phone.mouse.wheel(0, 2000);
  await phone.sees('Zoom in to set the pin');
  await expect(phone.button('Confirm pickup')).toBeDisabled();
});

test('each of two deleted places can be put back', async ({ people, openPhone }) => {
  const pat = await people.passenger();
  const labels = ['Home', 'Work'];
  for (const label of labels)
    await pat.post('/saved-places', { label, location: TOWNS.norwich.pickup });
  const phone = await openPhone(pat, { path: '/places' });
  await phone.press('Delete Work');
  await phone.sees('Work deleted');
  await phone.press('Delete Home');
  await expect(phone.button('Undo')).toHaveCount(2);
  await phone.tapOn(phone.button('Undo').last());
  await expect(phone.button('Undo')).toHaveCount(1);
  await phone.press('Undo');
  await phone.seesNo(/deleted/);
  expect((await pat.get('/saved-places')).map(({ label }) => label)).toEqual(labels);
});

test('a partial or far result is marked, and Enter takes neither', async ({
  people,
  openPhone,
}) => {
  const phone = await openPhone(await people.passenger(), {
    ...WITH_KEYS,
    path: '/plan',
    location: TOWNS.leeds.pickup,
  });
  const field = phone.getByRole('textbox', { name: 'Search for a destination' });
  await expect(phone.button('Pickup: Current location')).toBeVisible();
  await field.fill('padina');
  await expect(phone.button(/^Padina.*Romania.*mi$/).first()).toBeVisible();
  await field.press('Enter');

  await field.fill('14 Harrogate Road, Leeds');
  await phone.sees('Not found: 14 Harrogate Road');
  await phone.sees(/Street addresses need a map import/);
  await phone.expectAccessible();
  await field.press('Enter');
  await expect(phone.button('Set on the map')).toBeVisible();
  await phone.press(/^Leeds/);
  await seesHeading(phone, 'Move the pin');
  await phone.sees(/“14 Harrogate Road” was not found/);
  await phone.press('Back');
  await phone.sees('Not found: 14 Harrogate Road');
});

test('an import puts streets on the map, and its addresses in search', async ({
  people,
  service,
  openPhone,
}) => {
  const aberdeen = { lat: 57.145, lng: -2.102 };
  const feature = (id, tags, details) => ({ id, type: 'way', tags, point: aberdeen, ...details });
  const end = { lat: 57.147, lng: -2.095 };
  await saveFeatures(service.parts, [
    [
      feature('street', { highway: 'primary', name: 'Union Street' }, { paths: [[aberdeen, end]] }),
      feature('house', { 'addr:housenumber': '9', 'addr:street': 'Union Street' }, { point: end }),
    ],
  ]);
  const phone = await openPhone(await people.passenger(), { location: aberdeen });
  await expect(phone.locator('img.leaflet-tile-loaded').first()).toBeVisible();
  await phone.sees('© OpenStreetMap contributors');
  await phone.press('Search for a destination');
  await pickPlace(phone, 'Search for a destination', '9 unoin st', /^9 Union Street/);
  await seesHeading(phone, 'Choose a driver');
});

test('Book again leaves Home alone, and the current location follows the phone on Offers', async ({
  people,
  openPhone,
}) => {
  const { town, pat, ride } = await meet(people, 'completed');
  await pat.post(`/rides/${ride.id}/rating`, { rating: 4 });
  await saveGym(pat, town.dropoff);
  const phone = await openPhone(pat, { path: `/rides/${ride.id}`, location: town.north(2) });
  await phone.press(/^Book .*again/);
  await phone.sees('Town centre');

  await phone.clock.install();
  await phone.goto('/');
  await expect(phone.button('Pickup: Current location')).toBeVisible();
  await phone.press('Gym');
  await expect(offerCards(phone)).toHaveCount(1);
  const moved = town.north(3);
  await moveTo(phone, moved);
  const askedAgain = phone.waitForRequest((call) =>
    call.url().includes(`offers?pickup=${moved.lat}`),
  );
  await phone.clock.fastForward('00:25');
  await askedAgain;
});

test('the map follows the car, clear of its buttons, until it is panned', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'accepted');
  const phone = await openPhone(pat, {
    path: `/rides/${ride.id}`,
    viewport: { width: 320, height: 568 },
  });
  const car = mark(phone, 'Car');
  const driveAway = (km) =>
    dana.put('/me/position', { ...town.north(-km), lng: town.pickup.lng + km / 30 });
  async function isClearlyInView() {
    const [box, pin, safety] = await Promise.all(
      [car, mark(phone, 'Pickup'), phone.button('Safety')].map((part) => part.boundingBox()),
    );
    return box.x > pin.x + 40 && box.x + box.width < 320 && !overlap(box, safety);
  }
  await expect(car).toBeVisible();
  await driveAway(2);
  await expect.poll(isClearlyInView).toBe(true);

  await dragMap(phone, -30);
  await expect(phone.button('Follow the car')).toBeVisible();
  await driveAway(30);
  await expect(car).not.toBeInViewport();
  await phone.press('Follow the car');
  await expect.poll(isClearlyInView).toBe(true);
  await expect(phone.button('Follow the car')).toBeHidden();
});
