import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  newTown,
  offerCards,
  requestFrom,
  saveGym,
  seesHeading,
  tripIn,
} from './support/rides.js';

test('offers sort, filter by seats, and survive a failed load', async ({ people, openPhone }) => {
  const town = newTown();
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
  const pat = await people.passenger();
  const { id } = await people.ride(pat, liked, 'completed', tripIn(town));
  await pat.post(`/rides/${id}/rating`, { rating: 5 });

  await saveGym(pat, town.dropoff);
  const phone = await openPhone(pat, { location: town.pickup });
  await phone.route('**/api/offers?*', (route) => route.fulfill({ status: 502 }));
  await phone.press('Gym');
  await phone.sees('This did not load');
  await phone.unroute('**/api/offers?*');
  await expect(offerCards(phone)).toHaveText([/Near/, /Cheap/, /Liked/]);

  await phone.press(/^Sort by/);
  await phone.choose('Cheapest');
  await expect(offerCards(phone)).toHaveText([/Cheap/, /Liked/, /Near/]);
  await expect(phone.button('Choose Cheap S.')).toBeVisible();
  await phone.press(/^Sort by/);
  await phone.choose('Highest score');
  await expect(offerCards(phone)).toHaveText([/Liked/, /Near/, /Cheap/]);
  await phone.press(/^Seats/);
  await phone.choose('6+ seats');
  await expect(offerCards(phone)).toHaveText([/Liked/]);

  await phone.context().setOffline(true);
  await expect(phone.button('Choose Liked S.')).toBeDisabled();
});

test('when the chosen driver is taken, the next is offered with the same note, but never slipped in', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  const rival = (legalName, km, seats = 4) =>
    people.driver({ legalName, location: town.north(km), vehicle: { seats } });
  const [beth, carl] = [await rival('Beth Sample', 1), await rival('Carl Sample', 2)];
  await rival('Tiny Sample', 3, 1);
  await saveGym(pat, town.dropoff);
  const driver = await openPhone(beth, driving(town.north(1)));
  const passenger = await openPhone(pat, { location: town.pickup });

  await passenger.press('Gym');
  await expect(passenger.button('Change the trip')).toContainText('Gym');
  await passenger.press(/^Seats/);
  await passenger.choose('3+ seats');
  await passenger.press('Choose Dana S.');
  await passenger.fillIn({ 'Note for the driver (optional)': 'Two bags' });
  await dana.put('/me/offer', { online: false });
  await passenger.sees('Dana S. is no longer available');
  await expect(passenger.button(/^Book/)).toHaveCount(0);
  await passenger.press(/^Switch to Beth S\./);
  await passenger.press(/^Book for/);
  await expect(requestFrom(driver, 'Pat Sample')).toContainText('Two bags');
  await driver.press('Decline');

  await expect(passenger.button(/^Book Carl S\. for/)).toBeVisible();
  await carl.put('/me/offer', { online: false });
  await passenger.sees('No other car with 3 seats is free');
  await passenger.press('Show any seats');
  await expect(passenger.button(/^Switch to Tiny S\./)).toBeVisible();
  await expect(passenger.button(/^Book/)).toHaveCount(0);
});

test('choosing again offers every free driver, marks who said no, and keeps the note', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  const rival = (legalName, km) => people.driver({ legalName, location: town.north(km) });
  const [bob, cy] = [await rival('Bob Sample', 1), await rival('Cy Sample', 2)];
  // Bob was busy when Pat asked a moment ago, and is free again.
  await people.ride(pat, bob, 'requested', tripIn(town));
  await people.ride(await people.passenger(), bob, 'completed', tripIn(town));
  await people.ride(pat, dana, 'requested', { ...tripIn(town), note: 'Two bags' });
  const driver = await openPhone(bob, driving(town.north(1)));
  const passenger = await openPhone(pat, { location: town.pickup });
  await seesHeading(passenger, 'Waiting for Dana S.');

  await dana.put(`/rides/${(await pat.get('/rides'))[0].id}/decline`);
  await passenger.sees('Dana S. declined');
  await passenger.press(/^Book Bob S\. for/);
  await driver.sees('Two bags');
  await driver.press('Accept');
  await driver.press('Cancel ride');
  const cancel = driver.getByRole('dialog').getByRole('button', { name: 'Cancel ride' });
  await expect(cancel).toBeDisabled();
  await driver.choose('Problem with the vehicle');
  await driver.tapOn(cancel);
  await passenger.sees('Bob S. cancelled');
  await passenger.sees(/Problem with the vehicle/);
  await expect(passenger.button(/^Book Cy S\. for/)).toBeVisible();
  await passenger.expectAccessible();

  await passenger.press('See all drivers');
  await expect(offerCards(passenger)).toHaveText([
    /Cy S\./,
    /Dana S\..*Declined your request/,
    /Bob S\..*Cancelled your ride/,
  ]);
  const note = passenger.field('Note for the driver (optional)');
  await passenger.press('Choose Cy S.');
  await expect(note).toHaveValue('Two bags');
  await passenger.press(/^Book for/);
  await passenger.press('Cancel request');
  await passenger.press('Book again');
  await passenger.press('Choose Cy S.');
  await expect(note).toHaveValue('Two bags');
  expect(await cy.get('/rides')).toMatchObject([{ status: 'cancelled' }]);
});

test('a trip past 100 km is confirmed first, and one past 500 km is refused', async ({
  people,
  openPhone,
}) => {
  const { town, pat } = await meet(people);
  await saveGym(pat, { ...town.north(161), addressText: 'Up North' });
  await pat.post('/saved-places', {
    label: 'Cabin',
    location: town.north(600),
    addressText: 'Far North',
  });
  const phone = await openPhone(pat, { location: town.pickup });
  await phone.press('Cabin');
  await phone.sees(/500 km/);

  await phone.press('Back');
  await phone.press('Gym');
  await phone.press('Choose Dana S.');
  await phone.press(/^Book for/);
  await phone.sees('Travel 100 mi?');
  await phone.answer('Go back');
  expect(await pat.get('/rides')).toEqual([]);
  await phone.press(/^Book for/);
  await phone.answer('Yes, book');
  await seesHeading(phone, 'Waiting for Dana S.');
});
