import { ANSWER_WINDOW_MS, NO_SHOW_WAIT_MS } from '#common/limits.js';
import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  moveTo,
  requestFrom,
  offerCards,
  searchForRide,
  seesHeading,
  storesLiveRide,
  TOWNS,
  tripIn,
} from './support/rides.js';

test('a passenger and a driver go from "where to?" to arrived, side by side', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.manchester;
  const dana = await people.driver({ legalName: 'Dana Sample', online: false });
  const pat = await people.passenger();
  const driver = await openPhone(dana, driving(town.north(0.4)));
  const passenger = await openPhone(pat, {
    location: town.pickup,
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  await searchForRide(passenger, town);
  await passenger.sees('No drivers nearby');
  await driver.tapOn(driver.getByRole('switch', { name: 'Online' }));
  await driver.sees('Passengers nearby can book you');
  await expect(offerCards(passenger)).toHaveText([
    /Dana S\..*Trust 70.*New driver.*£\d.*Silver Toyota Prius.*4 seats/,
  ]);
  await passenger.expectAccessible();

  await passenger.press('Profile');
  for (const check of ['Identity approved', 'Licence current', 'Insurance current'])
    await passenger.sees(check);
  await passenger.press('Back');

  await passenger.press('Choose Dana S.');
  await passenger.fillIn({ 'Note for the driver (optional)': '<b>Red coat</b>' });
  await passenger.tapOn(passenger.getByRole('switch', { name: 'Start PIN' }));
  await passenger.button(/^Book for/).dblclick();
  await seesHeading(passenger, 'Waiting for Dana S.');
  await expect(passenger.getByRole('timer')).toBeVisible();
  await passenger.seesNo(dana.vehicle.plate);
  const [ride, ...others] = await pat.get('/rides');
  expect(others).toEqual([]);

  const request = requestFrom(driver, 'Pat Sample');
  await expect(request).toContainText(`£${ride.fareEstimate}`);
  await expect(request).toContainText('<b>Red coat</b>');
  await expect(request).toContainText(/Pickup 0\.\d mi away/);
  await driver.expectAccessible();
  await driver.press('Accept');
  await seesHeading(driver, 'Drive to the pickup');
  await seesHeading(passenger, 'Dana S. is on the way');
  await passenger.sees(dana.vehicle.plate);
  await passenger.press('Verified and insured');
  await passenger.sees('Checked and current for this car: identity, licence and insurance');
  await passenger.sees(/^Live, \d+ s ago/);
  await passenger.expectAccessible();

  await moveTo(driver, town.north(5));
  await passenger.sees('About 12 min to the pickup');
  await moveTo(driver, town.pickup);
  await driver.sees('About 1 min away');

  await passenger.press('Message your driver');
  await passenger.press('Coming now');
  await driver.press('1 new message: Coming now');
  await driver.fillIn({ Message: 'By the tram stop' });
  await driver.press('Send');
  await expect(driver.field('Message')).toHaveValue('');
  await passenger.sees('By the tram stop');
  await passenger.press('Back');
  await driver.press('Back');

  await driver.press('I have arrived');
  await seesHeading(passenger, 'Dana S. has arrived');
  await driver.sees(/^Waiting 0:\d\d/);
  const pin = await passenger.getByTestId('start-pin').innerText();
  await driver.press('Start ride');
  await driver.fillIn({ PIN: '12' });
  await driver.answer('Start ride');
  await driver.sees(/^PIN .*4 digits/);
  await driver.fillIn({ PIN: pin === '0000' ? '1111' : '0000' });
  await driver.answer('Start ride');
  await driver.sees('That PIN is wrong. 4 attempts left.');
  await driver.fillIn({ PIN: pin });
  await driver.answer('Start ride');
  await seesHeading(passenger, 'On your way');

  await passenger.press('Safety');
  await expect(passenger.button('Emergency: call 999')).toBeVisible();
  await passenger.press(/^Share trip With/);
  await passenger.sees('Trip details copied');
  expect(await passenger.evaluate(() => navigator.clipboard.readText())).toContain(
    `Silver Toyota Prius, ${dana.vehicle.plate}`,
  );
  await passenger.answer('Close');

  await driver.press('Complete ride');
  await driver.sees('Not at the drop-off yet?');
  await driver.answer('Complete ride');
  await passenger.sees('How was your ride?');
  await passenger.press('Not now');
  await expect(passenger.button('Rate this ride')).toBeVisible();
  await passenger.sees('Dana S. ended the ride');
  await passenger.expectAccessible();
  await seesHeading(passenger, `Pay £${ride.fareEstimate} to Dana`);
  await seesHeading(driver, `Collect £${ride.fareEstimate}`);
  for (const phone of [passenger, driver]) await phone.seesNo(/\b(paid|collected)\b/i);

  await passenger.press('Share trip summary');
  await expect
    .poll(() => passenger.evaluate(() => navigator.clipboard.readText()))
    .toMatch(
      new RegExp(
        `^Ride on .+From: .+To: Manchester.+ mi .+£${ride.fareEstimate}.+Dana S.+${dana.vehicle.plate}$`,
        's',
      ),
    );
  await driver.press('Back to driving');
  await expect(driver.button(/Earned today/)).toContainText(`£${ride.fareEstimate}`);
});

test('Booking: the driver changes the rate after the quote, so the passenger confirms again', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.birmingham;
  const dana = await people.driver({ location: town.pickup });
  const pat = await people.passenger();
  const passenger = await openPhone(pat, { location: town.pickup });
  await searchForRide(passenger, town);
  await passenger.press('Choose Dana S.');

  await dana.put('/me/offer', { online: true, baseFare: '20', farePerKm: '0' });
  await passenger.press(/^Book for/);
  await passenger.sees('The fare is now £20.00. Confirm again to book.');
  expect(await pat.get('/rides')).toEqual([]);
  await expect(passenger.button(/^Book/)).toHaveCount(0);
  await passenger.press('Continue at the new fare, £20.00');
  await passenger.press('Book for £20.00');
  await seesHeading(passenger, 'Waiting for Dana S.');
});

test('Progress: an app that was closed or lost signal reopens on the ride, in its true state', async ({
  people,
  openPhone,
}) => {
  const town = TOWNS.leeds;
  const dana = await people.driver({ location: town.pickup });
  const pat = await people.passenger();
  const { id } = await people.ride(pat, dana, 'accepted', tripIn(town));
  const passenger = await openPhone(pat, { location: town.pickup });
  await seesHeading(passenger, 'Dana S. is on the way');

  await dana.post(`/rides/${id}/messages`, { text: 'Nearly there' });
  await expect(passenger.button('1 new message: Nearly there')).toBeVisible();

  await passenger.context().setOffline(true);
  await passenger.sees('Offline');
  await passenger.press('Messages');
  await expect(passenger.button('Send')).toBeDisabled();
  await passenger.sees('Nearly there');
  await passenger.goBack();
  await expect(passenger.button('Cancel ride')).toBeDisabled();
  await dana.put(`/rides/${id}/arrive`);
  await passenger.context().setOffline(false);
  await seesHeading(passenger, 'Dana S. has arrived');

  await passenger.press('Back');
  await dana.put(`/rides/${id}/start`);
  await passenger.press(/^On your way/);
  await passenger.press('End ride');
  await passenger.answer('End ride');
  await passenger.sees('How was your ride?');
});

test('a ride that ended while the app was closed is shown, unless a link asked for something else', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  const passenger = await openPhone(pat);
  async function launchAfterCancellation(path) {
    const { id } = await people.ride(pat, dana, 'accepted', tripIn(town));
    await storesLiveRide(passenger, id);
    await passenger.goto('/api/health');
    await dana.put(`/rides/${id}/cancel`, { reason: 'vehicle_problem' });
    await passenger.goto(path);
  }

  await launchAfterCancellation('/');
  await passenger.sees('There is nothing to pay.');

  await launchAfterCancellation('/inbox');
  await passenger.press('The ride has ended');
  await passenger.sees('There is nothing to pay.');
});

test('a cancellation carries the note that is on show, and no other', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people, 'accepted');
  const driver = await openPhone(dana, driving(town.pickup));
  const passenger = await openPhone(pat);
  async function cancel(finalReason) {
    await passenger.press('Cancel ride');
    await passenger.choose('Another reason');
    await passenger.fillIn({ 'What happened? (optional)': 'A friend is collecting me' });
    await passenger.choose(finalReason);
    await passenger.answer('Cancel ride');
    await passenger.sees('You cancelled');
  }

  await seesHeading(driver, 'Drive to the pickup');
  await cancel('Another reason');
  await driver.sees('Pat Sample cancelled');
  await driver.sees(/A friend is collecting me/);

  const { id } = await people.ride(pat, dana, 'accepted', tripIn(town));
  await passenger.goto(`/rides/${id}`);
  await cancel('Plans changed');
  expect((await dana.get(`/rides/${id}`)).endNote).toBeNull();
});

test('with no WebSockets, messages arrive, a failed one goes again by itself, and totals follow', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'in_progress');
  const messages = `/rides/${ride.id}/messages`;
  const driver = await openPhone(dana, { ...driving(town.pickup), path: '/api/health' });
  await driver.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await driver.goto('/');
  await seesHeading(driver, 'Drive to the drop-off');

  await pat.post(messages, { text: 'Left at the lights' });
  await driver.press('1 new message: Left at the lights');
  await driver.route(`**/api${messages}`, (route) => route.abort());
  await driver.fillIn({ Message: 'Will do' });
  await driver.press('Send');
  await driver.sees('Sending…');
  await driver.fillIn({ Message: 'Half typed' });
  await driver.sees('Not sent yet');
  await expect(driver.field('Message')).toHaveValue('Half typed');
  await driver.unroute(`**/api${messages}`);
  await driver.sees(/^Sent \d\d:\d\d/);
  await expect(driver.text('Will do')).toHaveCount(1);
  expect((await pat.get(messages)).map(({ text }) => text)).toEqual([
    'Left at the lights',
    'Will do',
  ]);

  await driver.press('Back');
  await driver.answer('Leave');
  await expect(driver.button(/new message/)).toHaveCount(0);
  await driver.press('Back');
  await pat.put(`/rides/${ride.id}/complete`);
  await seesHeading(driver, `Collect £${ride.fareEstimate}`);
  await driver.press('Back to driving');
  await expect(driver.button(/Earned today/)).toContainText(`£${ride.fareEstimate}`);
});

test.describe('as time passes', () => {
  test.use({ ownService: { scheduled: true } });

  test('an unanswered request times out, and a no-show opens after five minutes', async ({
    service,
    people,
    openPhone,
  }) => {
    const town = TOWNS.leeds;
    const ann = await people.driver({ legalName: 'Ann Sample', location: town.pickup });
    const bob = await people.driver({ legalName: 'Bob Sample', location: town.pickup });
    const pat = await people.passenger();
    await people.ride(pat, ann, 'requested', tripIn(town));
    const driver = await openPhone(bob, driving(town.pickup));
    const passenger = await openPhone(pat);
    await seesHeading(passenger, 'Waiting for Ann S.');

    service.clock.advance(ANSWER_WINDOW_MS);
    await passenger.sees(/No answer in time/);
    await passenger.press(/^Book Bob S\. for/);
    await driver.press('Accept');
    await driver.press('I have arrived');
    await seesHeading(driver, 'Wait for Pat');
    await driver.press('Cancel ride');
    const noShow = driver.getByRole('radio', { name: /did not show up/ });
    await expect(noShow).toBeDisabled();

    service.clock.advance(NO_SHOW_WAIT_MS + 2000);
    await driver.tapOn(noShow);
    await driver.answer('Cancel ride');
    await passenger.sees('Bob S. cancelled');
    expect((await bob.get('/me/trust-score')).score).toBe(70);
  });
});
