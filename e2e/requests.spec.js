import { expect, test } from './support/fixtures.js';
import {
  driving,
  meet,
  offerCards,
  requestFrom,
  saveGym,
  seesHeading,
  tripIn,
} from './support/rides.js';

/** Runs in the page. Notes the sounds, vibrations and wake locks that the app asks for. */
function watchDevice() {
  const { HTMLMediaElement, navigator } = globalThis;
  const device = (globalThis.device = { sounds: [], pulses: 0, awake: false });
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    device.sounds.push(this);
    return play.call(this);
  };
  navigator.vibrate = () => ++device.pulses;
  navigator.wakeLock.request = async () => {
    device.awake = true;
    return { release: () => (device.awake = false) };
  };
}

const expectDevice = (phone, state) =>
  expect
    .poll(() =>
      phone.evaluate(() => {
        const { sounds, pulses, awake } = globalThis.device;
        const ringing = sounds.some((sound) => sound.loop && !sound.paused && sound.duration > 0);
        return { ringing, vibrated: pulses > 0, awake };
      }),
    )
    .toMatchObject(state);

async function openWatchedPhone(openPhone, person, options) {
  const phone = await openPhone(person, { ...options, path: '/api/health' });
  await phone.addInitScript(watchDevice);
  await phone.goto(options.path);
  return phone;
}

test('requests ring over any screen in any mode, and leave what was being typed', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people);
  const quinn = await people.passenger({ displayName: 'Quinn Sample' });
  await saveGym(pat, town.dropoff);
  const driver = await openWatchedPhone(openPhone, dana, {
    mode: 'passenger',
    location: town.pickup,
    path: '/account',
  });
  const passenger = await openPhone(pat, { location: town.pickup });
  await driver.press('Profile');
  await driver.fillIn({ 'Your name': 'Half typ' });
  await expectDevice(driver, { awake: true, ringing: false, vibrated: false });

  await passenger.press('Gym');
  await passenger.press('Choose Dana S.');
  await passenger.fillIn({ 'Note for the driver (optional)': 'Red coat' });
  await passenger.press(/^Book for/);
  const request = requestFrom(driver, 'Pat Sample');
  await expect(request).toContainText(/£5\.90.*Pickup 0\.1 mi away.*Trip 1\.4 mi.*Red coat/);
  await expect(request).not.toContainText('Gym');
  await expect(request.getByTestId('ride-map')).toBeVisible();
  await expect(request.getByRole('timer')).toBeVisible();
  await expectDevice(driver, { ringing: true, vibrated: true });

  const second = await people.ride(quinn, dana, 'requested', tripIn(town));
  await seesHeading(driver, 'Request 1 of 2');
  await expect(request).toBeVisible();
  await driver.expectAccessible();
  await driver.press('Next request');
  await expect(requestFrom(driver, 'Quinn Sample')).toBeVisible();
  await driver.button('Next request').dblclick();
  await seesHeading(driver, 'Request 2 of 2');
  await driver.button('Next request').click();
  await expect(request).toBeVisible();

  await driver.press('Mute requests');
  await expectDevice(driver, { ringing: false });
  await driver.press('Unmute requests');
  await expectDevice(driver, { ringing: true });

  // The finger is already down on Accept when Pat withdraws.
  await driver.button('Accept').hover();
  await driver.mouse.down();
  await passenger.press('Cancel request');
  await seesHeading(driver, 'Pat Sample cancelled');
  await driver.mouse.up();
  await expect(driver.button('Accept')).toHaveCount(0);
  await expectDevice(driver, { ringing: true });
  await driver.press('Next request');
  await expect(requestFrom(driver, 'Quinn Sample')).toBeVisible();
  expect((await quinn.get(`/rides/${second.id}`)).status).toBe('requested');

  await driver.press('Accept');
  await seesHeading(driver, 'Drive to the pickup');
  await expectDevice(driver, { ringing: false, awake: true });
  await driver.goBack();
  await expect(driver.field('Your name')).toHaveValue('Half typ');
});

test('a withdrawn request stops ringing, and a driver who signs out is offered no more', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'requested');
  await saveGym(pat, town.dropoff);
  const driver = await openWatchedPhone(openPhone, dana, {
    ...driving(town.pickup),
    path: '/account',
  });
  await driver.tapOn(driver.getByRole('heading', { name: 'Ride request' }));
  await expectDevice(driver, { ringing: true });
  await pat.put(`/rides/${ride.id}/cancel`);
  await seesHeading(driver, 'Pat Sample cancelled');
  await expectDevice(driver, { ringing: false });

  const passenger = await openPhone(pat, { location: town.pickup });
  await passenger.press('Gym');
  await expect(offerCards(passenger)).toHaveCount(1);
  await driver.press('Sign out');
  await driver.answer('Sign out');
  await passenger.sees('No drivers nearby');
  await expectDevice(driver, { awake: false });
});

test('a change of currency takes a driver offline and asks for new fares', async ({
  people,
  openPhone,
}) => {
  const { town, dana } = await meet(people);
  const phone = await openPhone(dana, driving(town.pickup));
  await phone.sees('£2.00 + £2.17 per mi');
  await phone.openTab('Account');
  await dana.patch('/me', { countryCode: 'IE' });
  await phone.openTab('Drive');
  await phone.sees('Set your fares, then go online.');
  await phone.seesNo('2.00');
});
