import { expect } from '@playwright/test';

const town = (lat, lng, search, destination) => ({
  search,
  destination,
  pickup: { lat, lng, addressText: 'Town centre' },
  dropoff: { lat: lat - 0.02, lng, addressText: 'South Park' },
  /** A point this many kilometres north of the pickup. */
  north: (km) => ({ lat: lat + km / 111.2, lng }),
});

// Tests share a server, so each has a town of its own, out of reach of the others' drivers.
export const TOWNS = {
  manchester: town(53.4794, -2.2453, 'piccadilly', /^Manchester Piccadilly/),
  glasgow: town(55.8721, -4.2882, 'queen st', /^Glasgow Queen Street/),
  birmingham: town(52.4862, -1.9204, 'new street', /^Birmingham New Street/),
  liverpool: town(53.3994, -2.9916, 'lime st', /^Liverpool Lime Street/),
  cardiff: town(51.4916, -3.1791, 'cardiff central', /^Cardiff Central/),
  edinburgh: town(55.9583, -3.2183, 'waverley', /^Edinburgh/),
  leeds: town(53.8008, -1.5491),
  york: town(53.959, -1.0815),
  norwich: town(52.6309, 1.2974),
  exeter: town(50.7184, -3.5339),
  dundee: town(56.462, -2.9707),
};

export const tripIn = ({ pickup, dropoff }) => ({ pickup, dropoff });

let townsFounded = 0;

/** A town that no other test uses, for one that needs no place search. They lie in a grid. */
export function newTown() {
  const number = townsFounded++;
  return town(51.9 + 0.2 * (number % 5), -1.3 + 0.3 * Math.floor(number / 5));
}

/** Options for `openPhone`. */
export const driving = (location) => ({ mode: 'driver', location });

/** Dana and Pat in a town of their own, with a ride driven as far as `status`, if one is given. */
export async function meet(people, status, { town = newTown(), driver } = {}) {
  const dana = await people.driver({ location: town.pickup, ...driver });
  const pat = await people.passenger();
  const ride = status && (await people.ride(pat, dana, status, tripIn(town)));
  return { town, dana, pat, ride };
}

/** Puts a pill named "Gym" on Home, which leads to the offers for this drop-off. */
export const saveGym = (person, { addressText, ...location }) =>
  person.post('/saved-places', { label: 'Gym', location, addressText });

export const switchNamed = (phone, name) => phone.getByRole('switch', { name });

export const requestFrom = (phone, name) =>
  phone.getByRole('group', { name: `Request from ${name}` });

export const offerCards = (phone) =>
  phone.getByRole('radiogroup', { name: 'Drivers' }).getByRole('radio');

export const seesHeading = (phone, name) =>
  expect(phone.getByRole('heading', { name }).first()).toBeVisible();

export function storesLiveRide(phone, rideId) {
  async function storedLiveRides() {
    const cache = JSON.parse(await phone.evaluate(() => sessionStorage['ride.cache'] ?? '{}'));
    return cache.clientState?.queries.find(({ queryKey }) => queryKey[1]?.live)?.state.data;
  }
  return expect.poll(storedLiveRides).toMatchObject([{ id: rideId }]);
}

export async function pickPlace(phone, field, typed, result) {
  await phone.getByRole('textbox', { name: field }).fill(typed);
  await phone.tapOn(phone.getByRole('button', { name: result }).first());
}

/** From Home to the offers for the town's usual destination. */
export async function searchForRide(phone, { search, destination }) {
  await expect(phone.button('Pickup: Current location')).toBeVisible();
  await phone.press('Search for a destination');
  await pickPlace(phone, 'Search for a destination', search, destination);
  await seesHeading(phone, 'Choose a driver');
}

export const moveTo = (phone, { lat, lng }) =>
  phone.context().setGeolocation({ latitude: lat, longitude: lng });

export async function dragMap(phone, right) {
  const { x, y, width } = await phone
    .getByTestId('ride-map')
    .filter({ visible: true })
    .boundingBox();
  await phone.mouse.move(x + width / 2, y + 90);
  await phone.mouse.down();
  await phone.mouse.move(x + width / 2 + right, y + 90, { steps: 8 });
  await phone.mouse.up();
}
