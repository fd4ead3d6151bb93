import { expect, test } from './support/fixtures.js';
import { offerCards, searchForRide, seesHeading, TOWNS, tripIn } from './support/rides.js';

const switchNamed = (phone, name) => phone.getByRole('switch', { name });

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
  await passenger.getByRole('checkbox', { name: 'Late' }).click();
  await passenger.choose('5 stars');
  await passenger.getByRole('checkbox', { name: 'Friendly' }).click();
  await passenger.fillIn({ 'Comment (optional)': 'Lovely drive' });
  await switchNamed(passenger, 'Trust this driver').click();
  await passenger.expectAccessible();
  await passenger.press('Submit rating');
  await passenger.sees('Your rating');
  expect(await pat.get(`/rides/${id}`)).toMatchObject({
    rating: 5,
    ratingTags: ['friendly'],
    trusted: true,
  });

  await passenger.press('Back');
  await passenger.sees('Available, 1.9 mi away');
  await searchForRide(passenger, town);
  await expect(offerCards(passenger)).toHaveText([/Fay S\..*5\.0 \(1\).*Trusted/, /Ned S\./]);

  await passenger.goto(`/rides/${id}`);
  await passenger.press('Book again');
  await passenger.press(/^Book for/);
  await seesHeading(passenger, 'Waiting for Fay S.');

  const driver = await openPhone(fay, { mode: 'driver', location: town.north(3) });
  await expect(driver.getByRole('group', { name: 'Request from Pat Sample' })).toContainText(
    'Trusts you',
  );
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
  await phone.press(/^Book for/);
  await phone.sees('This driver is no longer available. Choose another.');
  await phone.goto('/trusted');
  await phone.sees('Licence or insurance not current');
  await expect(phone.button('Book Dana S.')).toHaveCount(0);
});

test('a low rating can block the driver, and the block can be lifted', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.dundee;
  const dana = await people.driver({ location: town.pickup });
  const pat = await people.passenger();
  const { id } = await people.ride(pat, dana, 'completed', tripIn(town));
  const offered = () => people.offersFor(pat, town.pickup, town.dropoff);
  const phone = await openPhone(pat, { path: '/rides' });

  await phone.getByRole('button', { name: /Dana S\./ }).click();
  await phone.press('Not now');
  await phone.press('Rate this ride');
  await phone.choose('1 star');
  await switchNamed(phone, 'Don’t show me this driver again').click();
  await phone.press('Submit rating');
  await phone.sees('Your rating');
  expect((await pat.get(`/rides/${id}`)).rating).toBe(1);
  expect(await offered()).toEqual([]);

  await phone.goto('/blocked');
  await phone.press('Unblock Dana S.');
  await phone.sees('No blocked drivers');
  expect(await offered()).toHaveLength(1);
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
    'Rides00.150.0',
    'Rating4.00150.0',
    'Documents0 lapsed−150.0',
    'Cancellations0%−600.0',
    'Score70',
  ]);
  await phone.expectAccessible();
});
