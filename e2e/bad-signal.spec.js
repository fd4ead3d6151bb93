import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  requestFrom,
  saveGym,
  seesHeading,
  storesLiveRide,
  switchNamed,
  tripIn,
} from './support/rides.js';
import { loseReply } from './support/sweeps.js';

/** Calls `meanwhile` with the phone cut off, so that the socket tells it none of what happens. */
async function duringDrop(phone, meanwhile) {
  await phone.context().setOffline(true);
  await phone.sees(/^Offline/);
  await meanwhile();
  await phone.context().setOffline(false);
}

test('a message, a step and a cancellation all get through a dropped signal', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'accepted');
  const driver = await openPhone(dana, driving(town.pickup));
  const passenger = await openPhone(pat, { location: town.pickup });
  const messages = `**/api/rides/${ride.id}/messages`;
  await seesHeading(driver, 'Drive to the pickup');

  await passenger.press('Message your driver');
  await passenger.route(messages, (call) => call.abort());
  await passenger.press('Coming now');
  await passenger.press('Back');
  await passenger.press('Back');
  await duringDrop(passenger, async () => {
    await expect(passenger.button('Not sent yet: Coming now')).toBeVisible();
    await passenger.unroute(messages);
    await driver.press('I have arrived');
    await seesHeading(driver, 'Wait for Pat');
  });
  await expect(passenger.getByRole('status').getByText('Dana S. has arrived')).toBeVisible();
  await expect(driver.button('1 new message: Coming now')).toBeVisible();
  await expect(passenger.button(/^Not sent/)).toHaveCount(0);
  expect(await dana.get(`/rides/${ride.id}/messages`)).toHaveLength(1);

  await driver.press('Back');
  await driver.sees('Nobody can book you until this ride ends.');
  await duringDrop(driver, async () => {
    await driver.sees('Requests cannot reach you');
    await pat.put(`/rides/${ride.id}/cancel`, { reason: 'plans_changed' });
  });
  await driver.sees('Pat Sample cancelled');
  await driver.sees('No fare is due.');
});

test('a passenger is asked whether they are all right, if the car strayed during a drop', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'in_progress');
  const passenger = await openPhone(pat, { path: '/settings/privacy' });
  await storesLiveRide(passenger, ride.id);
  await duringDrop(passenger, () => dana.put('/me/position', town.north(6)));
  await passenger.press('Are you all right?');
  await passenger.sees('This ride has not gone as planned');
});

test('a booking that is declined before its reply gets through is shown as declined', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  await saveGym(pat, town.dropoff);
  const driver = await openPhone(dana, driving(town.pickup));
  const passenger = await openPhone(pat, { location: town.pickup, path: '/api/health' });
  await passenger.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await passenger.goto('/');
  await passenger.press('Gym');
  await passenger.press('Choose Dana S.');

  await passenger.route('**/api/rides?*', (call) => call.abort());
  await loseReply('POST /rides', passenger.button(/^Book for/), { retry: false });
  await passenger.sees('so this is not confirmed');
  await duringDrop(passenger, async () => {
    await driver.press('Decline');
    await expect(driver.getByRole('dialog')).toHaveCount(0);
    await passenger.unrouteAll();
  });
  await passenger.sees('Dana S. declined');
  await expect(passenger.button(/^Book/)).toHaveCount(0);
});

test('a socket that stalls without closing hides a request for at most 20 seconds', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  const driver = await openPhone(dana, { ...driving(town.pickup), path: '/api/health' });
  let joins = 0;
  await driver.routeWebSocket(/socket\.io/, (socket) => {
    let isStalled = false;
    socket.connectToServer().onMessage((packet) => {
      if (!isStalled) socket.send(packet);
      // "40" is Socket.IO's welcome. The first socket carries nothing after it.
      if (packet.startsWith('40')) isStalled = ++joins === 1;
    });
  });
  await driver.clock.install();
  await driver.goto('/');
  await expect.poll(() => joins).toBe(1);
  await driver.sees('Passengers nearby can book you');
  await driver.waitForLoadState('networkidle');

  await people.ride(pat, dana, 'requested', tripIn(town));
  await expect(requestFrom(driver, 'Pat Sample')).toHaveCount(0);
  await driver.clock.fastForward(18_000);
  await expect(requestFrom(driver, 'Pat Sample')).toBeVisible();
  expect(joins).toBe(2);
});

test('Drive follows the driver’s other phone, and drops yesterday’s totals', async ({
  people,
  openPhone,
}) => {
  const { town, dana, ride } = await meet(people, 'completed');
  const first = await openPhone(dana, driving(town.pickup));
  const second = await openPhone(await people.signIn(dana.contact), {
    ...driving(town.pickup),
    path: '/api/health',
  });
  await second.clock.install();
  await second.goto('/');
  await second.sees('You are online');
  await expect(second.button(/Earned today/)).toContainText(`£${ride.fareEstimate}`);

  await first.tapOn(switchNamed(first, 'Online'));
  await second.sees('You are offline');

  await second.context().setOffline(true);
  await second.clock.fastForward('24:00:00');
  await expect(second.button(/Earned today/)).toContainText('–');
});
