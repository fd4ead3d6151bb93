import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  offerCards,
  requestFrom,
  searchForRide,
  seesHeading,
  switchNamed,
  TOWNS,
  tripIn,
} from './support/rides.js';

test('a passenger rates and trusts a driver, finds them first although another is nearer, and books again', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.liverpool;
  const fay = await people.driver({ legalName: 'Fay Sample', location: town.north(3) });
  await people.driver({ legalName: 'Ned Sample', location: town.north(0.2) });
  const pat = await people.passenger();
  const { id } = await people.ride(pat, fay, 'in_progress', tripIn(town));
  const passenger = await openPhone(pat, { location: town.pickup });
  await seesHeading(passenger, 'On your way');
  await fay.put(`/rides/${id}/complete`);

  await expect(passenger.button('Submit rating')).toBeDisabled();
  await passenger.choose('2 stars');
  await passenger.tapOn(passenger.getByRole('checkbox', { name: 'Late' }));
  await passenger.choose('5 stars');
  await passenger.tapOn(passenger.getByRole('checkbox', { name: 'Friendly' }));
  await passenger.fillIn({ 'Comment (optional)': 'Lovely drive.\nThank you.' });
  await passenger.tapOn(switchNamed(passenger, 'Trust this driver'));
  await passenger.expectAccessible();
  await passenger.press('Not now');
  expect(await pat.get('/trusted-drivers')).toMatchObject([{ driverId: fay.id }]);
  await passenger.press('Rate this ride');
  await expect(passenger.field('Comment (optional)')).toHaveValue('Lovely drive.\nThank you.');
  await passenger.press('Submit rating');
  await passenger.sees(/^Your rating/);
  expect(await pat.get(`/rides/${id}`)).toMatchObject({
    rating: 5,
    ratingTags: ['friendly'],
    trusted: true,
  });

  await passenger.press('Back');
  await passenger.sees('Available, 1.9 mi away');
  await searchForRide(passenger, town);
  await expect(offerCards(passenger)).toHaveText([/Fay S\..*5\.0 \(1\).*Trusted/, /Ned S\./]);
  await passenger.sees('Drivers you trust come first');

  await passenger.goto(`/rides/${id}`);
  await passenger.press('Book again');
  await passenger.press(/^Book for/);
  await seesHeading(passenger, 'Waiting for Fay S.');

  const driver = await openPhone(fay, driving(town.north(3)));
  await expect(requestFrom(driver, 'Pat Sample')).toContainText('Trusts you');
  await driver.press('Decline');
  await driver.openTab('Rides');
  await driver.sees('Trusted by 1 passenger');
  await driver.sees('Friendly 1');
  await driver.expectAccessible();
});

test('the trusted list books, removes with undo, and says when cover has gone', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.exeter;
  const dana = await people.driver({ location: town.north(1) });
  const pat = await people.passenger();
  await people.ride(pat, dana, 'completed', tripIn(town));
  await pat.put(`/trusted-drivers/${dana.id}`);
  const phone = await openPhone(pat, { path: '/trusted', location: town.pickup });
  await phone.sees('1 ride together');
  await phone.expectAccessible();

  await phone.press('Remove Dana S.');
  await phone.sees('No trusted drivers yet');
  await phone.press('Undo');
  await phone.press('Book Dana S.');
  await phone.press(/^South Park/);
  await expect(phone.getByRole('dialog', { name: 'Confirm your ride' })).toContainText('Dana S.');

  await dana.put(`/documents/${dana.insurance.id}/archive`, { confirm: true });
  await phone.sees('Dana S. is no longer available');
  await expect(phone.button(/^Book for/)).toHaveCount(0);
  await phone.goto('/trusted');
  await phone.sees('Documents not current');
  await expect(phone.button('Book Dana S.')).toHaveCount(0);
});

test('a low rating ends trust, and a block shows in the sheet until it is lifted', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people, 'completed');
  await people.ride(pat, dana, 'completed', tripIn(town));
  await pat.put(`/trusted-drivers/${dana.id}`);
  const offered = () => people.offersFor(pat, town.pickup, town.dropoff);
  const phone = await openPhone(pat, { path: '/rides' });
  const unrated = phone.button(/Not rated yet/);
  const block = switchNamed(phone, 'Don’t show me this driver again');

  await expect(unrated).toHaveCount(2);
  await phone.tapOn(unrated.first());
  await phone.choose('1 star');
  await phone.sees('This rating takes Dana S. off your trusted drivers.');
  await phone.press('Submit rating');
  await phone.sees(/^Your rating/);
  expect(await pat.get('/trusted-drivers')).toEqual([]);

  await phone.goBack();
  await expect(unrated).toHaveCount(1);
  await phone.tapOn(unrated);
  await phone.choose('2 stars');
  await phone.tapOn(block);
  await phone.choose('5 stars');
  await expect(block).toBeChecked();
  await expect(switchNamed(phone, 'Trust this driver')).toHaveCount(0);
  expect(await offered()).toEqual([]);

  await phone.goto('/blocked');
  await phone.press('Unblock Dana S.');
  await phone.sees('No blocked drivers');
  expect(await offered()).toHaveLength(1);
});

test('a driver who has asked for deletion can be rated, and leads to no dead end', async ({
  people,
  openPhone,
}) => {
  const { dana, pat, ride } = await meet(people, 'completed');
  await dana.post('/me/deletion-request');
  const phone = await openPhone(pat, { path: `/rides/${ride.id}` });
  await phone.choose('4 stars');
  await expect(phone.getByRole('switch')).toHaveCount(0);
  await phone.press('Submit rating');
  await phone.sees(/^Your rating/);
  await expect(phone.button(/^Profile of/)).toHaveCount(0);
  await phone.press('Book again');
  await phone.sees('No drivers nearby');
  await phone.seesNo('is not available');
});

test('acceptance check 9: a new driver sees a score of 70 with each factor listed', async ({
  people,
  openPhone,
}) => {
  const newcomer = await people.passenger();
  await newcomer.post('/me/modes', { mode: 'driver' });
  const phone = await openPhone(newcomer, { mode: 'driver' });
  await phone.press(/^Trust score/);

  await expect(phone.getByTestId('trust-score')).toHaveText('70');
  await expect(phone.getByRole('row')).toHaveText([
    'FactorValueWeightContribution',
    'Baseline70.0',
    'Rides00.150.0Counts from 5 completed rides',
    'RatingNone150.00 ratings, and 20 counted as 4: (4 − 4) × 15',
    'Documents0 lapsed−150.00 × −15',
    'Cancellations0 of 0−600.0Counted out of 20 until you have accepted that many: 0 ÷ 20 × −60',
    'Score70',
  ]);
  await phone.expectAccessible();
});
