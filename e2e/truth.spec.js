import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  moveTo,
  offerCards,
  saveGym,
  seesHeading,
  tripIn,
} from './support/rides.js';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

test('a car that is not where its driver says needs a PIN, is followed, and raises a question', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'accepted');
  const driver = await openPhone(dana, driving(town.north(3)));
  const passenger = await openPhone(pat, { ...CLIPBOARD, viewport: { width: 320, height: 568 } });
  await driver.sees('About 8 min away');

  await passenger.press('Safety');
  await passenger.press(/^Share trip/);
  await passenger.sees('Trip details copied');
  const shared = await passenger.evaluate(() => navigator.clipboard.readText());
  expect(shared).toMatch(/^I am waiting for Dana S\./);
  await passenger.answer('Close');
  const link = new URL(shared.match(/Follow the ride: (\S+)/)[1]);
  const friend = await openPhone(null, { path: link.href });
  const sentOut = [];
  friend.on('request', (request) => sentOut.push(request.url(), request.headers().referer));
  await friend.reload();
  await seesHeading(friend, 'The driver is going to the pickup');
  for (const fact of [dana.vehicle.plate, 'South Park', /^Drop-off$/]) await friend.sees(fact);
  await friend.expectAccessible();

  await driver.press('I have arrived');
  await driver.sees('you will need their PIN to start');
  await driver.answer('I have arrived');
  await seesHeading(passenger, 'The car is 1.9 mi from the pickup');
  await passenger.seesNo('has arrived');
  await expect(passenger.getByTestId('start-pin')).toBeInViewport({ ratio: 1 });
  await driver.press('Start ride');
  await driver.fillIn({ PIN: await passenger.getByTestId('start-pin').innerText() });
  await driver.answer('Start ride');

  await passenger.sees('This ride has not gone as planned');
  await passenger.goto('/inbox');
  await passenger.press(/Are you all right\? The car is a long way off/);
  await expect(passenger.button('Emergency: call 999')).toBeVisible();
  await passenger.answer('Close');
  await passenger.seesNo('This ride has not gone as planned');
  await seesHeading(friend, 'The ride is under way');
  await driver.seesNo(/all right|link/);

  await driver.press('Felt unsafe');
  await driver.fillIn({ 'What happened? (optional)': 'He kicked the seat' });
  await driver.answer('End ride');
  await driver.sees('Your reports');
  await passenger.sees('How was your ride?');
  await passenger.seesNo(/unsafe|kicked/i);
  expect((await dana.get(`/rides/${ride.id}`)).blocked).toBe(true);
  await seesHeading(friend, 'This ride has ended');
  await friend.seesNo(dana.vehicle.plate);
  expect(sentOut.join()).not.toContain(link.hash.slice(1));
});

test('a driver who let a request run out is still offered, and marked', async ({
  people,
  service,
  openPhone,
}) => {
  const { town, pat, ride } = await meet(people, 'requested');
  await saveGym(pat, town.dropoff);
  await service.sql(`update rides set deadline_at = now() where id = $1`, [ride.id]);
  await service.runJob('deadlines');
  const passenger = await openPhone(pat, { location: town.pickup });
  await expect(passenger.button('Pickup: Current location')).toBeVisible();
  await passenger.press('Gym');
  await expect(offerCards(passenger)).toHaveText([/Dana S\..*Did not answer you/]);
});

test('an added PIN goes when the car comes, a driver cannot sign out, and silence is said', async ({
  people,
  service,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'accepted');
  await dana.put('/me/position', town.north(3));
  await dana.put(`/rides/${ride.id}/arrive`);
  const driver = await openPhone(dana, { ...driving(town.north(3)), path: '/account' });
  const passenger = await openPhone(pat);
  await expect(passenger.getByTestId('start-pin')).toBeVisible();
  await moveTo(driver, town.pickup);
  await seesHeading(passenger, 'Dana S. has arrived');
  await expect(passenger.getByTestId('start-pin')).toHaveCount(0);

  await driver.press('Back');
  await driver.press('Sign out');
  await driver.sees('Finish your ride first');
  await driver.answer('Go to the ride');
  await seesHeading(driver, 'Wait for Pat');

  await driver.close();
  const age = `update ride_offers set position_at = now() - interval '125 s' where driver_id = $1`;
  await service.sql(age, [dana.id]);
  await passenger.reload();
  await seesHeading(passenger, 'No position from Dana S. for 2 min');
});

test('afterwards: a lost item, an answer that lasts, a block and the score all say what is true', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'completed');
  await pat.post(`/rides/${ride.id}/rating`, { rating: 5 });
  await pat.put(`/trusted-drivers/${dana.id}`);
  const dropped = await people.ride(pat, dana, 'accepted', tripIn(town));
  await dana.put(`/rides/${dropped.id}/cancel`, { reason: 'vehicle_problem' });
  const driver = await openPhone(dana, { ...driving(town.pickup), path: '/trust-score' });
  await expect(driver.getByRole('row').filter({ hasText: 'Cancellations' })).toHaveText(
    /1 of 2.*−3\.0.*1 ÷ 20 × −60/,
  );
  await driver.sees('“Felt unsafe” are free');

  const passenger = await openPhone(pat, { path: `/rides/${ride.id}` });
  await passenger.press(/^Report a problem/);
  await passenger.choose(/^Lost item/);
  await passenger.fillIn({ 'What happened?': 'A green scarf' });
  await passenger.sees('Dana S. gets this as a message');
  await passenger.press('Send report');
  await driver.sees('A green scarf');
  await passenger.sees('Your reports');

  await people.ride(pat, dana, 'accepted', tripIn(town));
  await passenger.goto(`/drivers/${dana.id}`);
  await passenger.press('Block this driver');
  await passenger.sees('They leave your trusted drivers. Your ride with them goes on');

  await passenger.answer('Cancel');

  const [report] = await pat.get(`/rides/${ride.id}/reports`);
  const reason = 'It is at our office.';
  await (await people.admin()).put(`/reports/${report.id}/close`, { reason });
  await dana.post('/me/deletion-request');
  await passenger.sees('Cancelled automatically');
  await passenger.goto('/inbox');
  await passenger.press(/It is at our office/);
  await expect(passenger.text(reason)).toBeInViewport();
  await passenger.sees('A green scarf');
  await passenger.goto(`/messages/${ride.id}`);
  await passenger.sees(/^Messages are open from acceptance until the ride ends\.$/);
});
