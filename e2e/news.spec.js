import { expect, test } from './support/fixtures.js';
import { driving, meet, newTown, switchNamed } from './support/rides.js';

// What waits for staff is counted across the whole server.
test.use({ ownService: {} });

test('a safety report reaches staff in any mode, with where the car is', async ({
  people,
  openPhone,
}) => {
  const { dana, pat, town } = await meet(people, 'in_progress');
  await people.addDocument(pat, { days: 2 });
  await people.addDocument(pat, { outcome: null });
  const admin = await people.admin();
  const atDesk = await openPhone(admin);
  await expect(atDesk.getByRole('tab', { name: 'Queue, 1 waiting' })).toContainText('1');
  await atDesk.sees('Old one ends within 3 days');
  const offDuty = await openPhone(admin, { mode: 'passenger', path: '/account' });
  await offDuty.sees('Notifications');

  const passenger = await openPhone(pat);
  await passenger.press('Safety');
  await passenger.press(/^Report a problem/);
  await passenger.choose(/^Safety/);
  await passenger.fillIn({ 'What happened?': 'He has left the route and will not stop' });
  await dana.put('/me/position', town.north(1));
  await passenger.press('Send report');
  await passenger.sees(/staff have been alerted.*not an emergency service.*999/);

  await expect(atDesk.getByRole('tab', { name: 'Reports, 1 waiting' })).toContainText('1');

  await atDesk.expectAccessible();
  await atDesk.setViewportSize({ width: 1280, height: 800 });
  const strip = await atDesk.button('1 open safety report').boundingBox();
  expect(strip.x, 'The strip keeps to the centred column').toBeGreaterThan(300);
  await offDuty.press('1 open safety report');
  await offDuty.sees(`${town.north(1).lat.toFixed(5)}, ${town.north(1).lng.toFixed(5)}`);

  await offDuty.press('Answer and close');
  await offDuty.fillIn({ Answer: 'We have spoken to the driver.' });
  await offDuty.answer('Close report');
  await offDuty.seesNo('1 open safety report');
});

test('a member finds the invite in the inbox, and follows the fleet’s policy', async ({
  people,
  openPhone,
}) => {
  const operator = await people.operator();
  const car = await people.addVehicle(operator, { fleetId: operator.fleet.id });
  const insure = () => people.addDocument(operator, { type: 'insurance', vehicleId: car.id });
  const policy = await insure();
  const member = await people.passenger();
  await member.post('/me/modes', { mode: 'driver' });
  await people.verify(member);
  await people.addDocument(member);
  await people.invite(operator, member);

  const phone = await openPhone(member, { ...driving(newTown().pickup), path: '/inbox' });
  await phone.press(/Sample Cars invites you/);
  await phone.press(/^Join/);
  await expect.poll(() => member.get('/vehicles')).toHaveLength(1);
  await phone.goto('/wallet');
  await phone.sees(/^Covered until/);

  const reason = 'The policy was cancelled.';
  await (await people.admin()).put(`/reviews/${policy.id}/revoke`, { reason });
  await phone.sees(`The fleet’s insurance no longer covers you in ${car.plate}`);
  await phone.sees('The fleet’s was revoked. Ask Sample Cars about it.');
  await expect(phone.button('Add insurance')).toHaveCount(0);

  await phone.openTab('Drive');
  await phone.sees('Not covered');
  await insure();
  await phone.sees('Covered today');
  await expect(switchNamed(phone, 'Online')).toBeVisible();
});

test('news that came while the app was closed is marked as new in the inbox', async ({
  people,
  openPhone,
}) => {
  const person = await people.staff();
  const phone = await openPhone(person);
  await expect
    .poll(() => phone.evaluate(() => sessionStorage['ride.cache']))
    .toContain('You are now a reviewer');
  await phone.goto('/api/health');
  const change = { staffRole: 'none', reason: 'Left the review team.' };
  await (await people.admin()).put(`/users/${person.id}/role`, change);

  // The stored inbox is on show before the true one arrives.
  await phone.route(/\/api\/notifications(\?|$)/, async (route) => {
    await phone.sees('You are now a reviewer');
    await route.continue();
  });
  await phone.goto('/inbox');
  await expect.poll(() => person.get('/notifications/unread')).toEqual({ count: 0 });
  await phone.sees('You no longer have a staff role');
  await expect(phone.text(/^New$/)).toHaveCount(2);
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a second device’s choices leave the first’s alone', async ({ people, openPhone }) => {
  const person = await people.passenger();
  const phone = await openPhone(person, { path: '/settings/notifications' });
  await phone.sees(`e-mailed to ${person.contact}`);
  await person.patch('/me', { mute: 'messages' });
  const saved = phone.waitForResponse((reply) => reply.request().method() === 'PATCH');
  await phone.tapOn(switchNamed(phone, 'Review decisions'));
  await saved;
  await expect(switchNamed(phone, 'Ride messages')).not.toBeChecked();
  expect((await person.get('/me')).mutedTopics).toEqual(['messages', 'reviews']);
});

test('someone whose text does not come is offered e-mail', async ({ openPhone }) => {
  const visitor = await openPhone();
  await visitor.choose('Phone');
  await visitor.fillIn({ 'Phone number': '+44 7400 123456' });
  await visitor.press('Send code');

  await visitor.press(/^No text\? Use e-mail instead/);
  await expect(visitor.field('E-mail address')).toBeVisible();
});
