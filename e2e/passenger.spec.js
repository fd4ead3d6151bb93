import { LOCATION_TIMEOUT_MS } from '#common/limits.js';
import { expect, test } from './support/fixtures.js';
import {
  dragMap,
  offerCards,
  pickPlace,
  searchForRide,
  seesHeading,
  TOWNS,
  tripIn,
} from './support/rides.js';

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

test('offers sort, filter by seats, and survive a failed load', async ({ people, openPhone }) => {
  const town = TOWNS.bristol;
  await people.driver({
    legalName: 'Near Sample',
    location: town.north(0.3),
    fares: { baseFare: '9' },
  });
  await people.driver({
    legalName: 'Cheap Sample',
    location: town.north(1),
    fares: { baseFare: '1' },
  });
  const liked = await people.driver({
    legalName: 'Liked Sample',
    location: town.north(2),
    vehicle: { seats: 7 },
  });
  const other = await people.passenger();
  const { id } = await people.ride(other, liked, 'completed', tripIn(town));
  await other.post(`/rides/${id}/rating`, { rating: 5 });

  const phone = await openPhone(await people.passenger(), { location: town.pickup });
  await phone.route('**/api/offers?*', (route) => route.fulfill({ status: 502 }));
  await searchForRide(phone, town);
  await phone.sees('This did not load');
  await phone.unroute('**/api/offers?*');
  await expect(offerCards(phone)).toHaveText([/Near/, /Cheap/, /Liked/]);

  await phone.press(/^Sort by/);
  await phone.choose('Cheapest');
  await expect(offerCards(phone)).toHaveText([/Cheap/, /Liked/, /Near/]);
  await expect(phone.button('Choose Cheap S.')).toBeVisible();
  await phone.press(/^Sort by/);
  await phone.choose('Most trusted');
  await expect(offerCards(phone)).toHaveText([/Liked/, /Near/, /Cheap/]);
  await phone.press(/^Seats/);
  await phone.choose('6+ seats');
  await expect(offerCards(phone)).toHaveText([/Liked/]);

  await phone.context().setOffline(true);
  await expect(phone.button('Choose Liked S.')).toBeDisabled();
});

test('a place is saved, renamed, deleted with undo, and found first in search', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.edinburgh;
  const pat = await people.passenger();
  const phone = await openPhone(pat, { path: '/places', location: town.pickup });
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
  await phone.press('Delete Édinburgh office');
  await phone.sees('No saved places');
  await phone.press('Undo');
  await expect(phone.button('Rename Édinburgh office')).toBeVisible();
  await phone.expectAccessible();

  await phone.press('Back');
  await phone.press('Search for a destination');
  await phone.getByRole('textbox', { name: 'Search for a destination' }).fill('edinburgh');
  await expect(phone.getByRole('button', { name: /dinburgh/ }).first()).toContainText(
    'Édinburgh office',
  );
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
