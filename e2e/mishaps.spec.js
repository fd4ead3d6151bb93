import { expect, test } from './support/fixtures.js';
import { dropReplies, loseReply } from './support/sweeps.js';

const CAR = { Make: 'Kia', Model: 'Niro', Colour: 'Red' };
const REASON = 'A complaint is being looked into.';

const savePlace = (person, label) =>
  person.post('/saved-places', { label, location: { lat: 51.5, lng: -3 }, addressText: 'Newport' });

test('Undo survives a failure', async ({ openPhone, people }) => {
  const person = await people.passenger();
  await savePlace(person, 'Pool');
  const phone = await openPhone(person, { path: '/places' });
  const bin = phone.button('Delete Pool');
  await phone.tapOn(bin);
  await phone.sees('Pool deleted');
  const error = { code: 'database_unavailable', message: 'Down for a moment.' };
  await phone.route('**/api/saved-places{,/**}', (call) =>
    call.fulfill({ status: 503, json: { error } }),
  );
  await phone.press('Undo');
  await phone.sees(`Not undone yet. ${error.message}`);
  await phone.unrouteAll();
  await phone.press('Try again');
  await expect(bin).toBeVisible();
  await phone.seesNo('Not undone yet');
});

test('one lost reply goes unnoticed, and an edit after several makes no duplicate', async ({
  openPhone,
  people,
}) => {
  const owner = await people.passenger();
  const phone = await openPhone(owner, { path: '/vehicles' });
  await phone.press('Add a vehicle');
  await phone.fillIn({ ...CAR, Plate: 'LR1 AAA' });
  await dropReplies(phone, 'POST /vehicles', 1, () => phone.press('Save vehicle'));

  await phone.press('Add a vehicle');
  await phone.fillIn({ ...CAR, Plate: 'LR2 AAA' });
  await loseReply('POST /vehicles', phone.button('Save vehicle'), { retry: false });
  await phone.sees('so this is not confirmed');
  await phone.fillIn({ Plate: 'LR2 AAB' });
  await phone.press('Save vehicle');
  await phone.sees('Your earlier try did go through');
  await expect(phone.field('Plate')).toHaveValue('LR2 AAB');
  const plates = (await owner.get('/vehicles')).map(({ plate }) => plate);
  expect(plates.sort()).toEqual(['LR1 AAA', 'LR2 AAA']);
});

test('a screen refreshes in view, past a busy server, and when pulled, but not for other news', async ({
  openPhone,
  people,
}) => {
  const person = await people.passenger();
  const phone = await openPhone(person, { path: '/places' });
  await phone.press('Add a place');
  await savePlace(person, 'Allotment');

  const error = { code: 'too_busy', message: 'Too busy.', retryAfterSeconds: 1 };
  const refuse = (call) => call.fulfill({ status: 429, json: { error } });
  await phone.route('**/api/saved-places?*', refuse, { times: 1 });
  await phone.press('Back');
  await phone.sees('Allotment');

  await savePlace(person, 'Boathouse');
  const touchscreen = await phone.context().newCDPSession(phone);
  const touch = (type, ...touchPoints) =>
    touchscreen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: 200, y: 300 });
  await touch('touchMove', { x: 200, y: 500 });
  await touch('touchEnd');
  await phone.sees('Boathouse');

  const asked = [];
  phone.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await (await people.admin()).put(`/users/${person.id}/suspend`, { reason: REASON });
  await phone.sees(`Account suspended: ${REASON}`);
  expect(asked.filter((path) => !/^\/api\/(me|notifications)\b/.test(path))).toEqual([]);
});

test('where WebSockets are blocked, news still arrives', async ({ openPhone, people }) => {
  const person = await people.passenger();
  const phone = await openPhone(person, { path: '/api/health' });
  await phone.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await phone.clock.install();
  const firstPoll = phone.waitForResponse('**/api/notifications?limit=1');
  await phone.goto('/wallet');
  await firstPoll;
  await phone.sees('No documents yet');

  await people.addDocument(person, { issuer: 'Polled Authority' });
  await phone.clock.fastForward('00:05');
  await phone.sees('Polled Authority');
  await expect(phone.getByRole('status')).toContainText(/approved/i);
});

test('a screen that cannot be drawn leaves the ride in reach, and recovers', async ({
  openPhone,
  people,
}) => {
  const passenger = await people.passenger();
  const ride = await people.ride(passenger, await people.driver(), 'accepted');
  const phone = await openPhone(passenger, { path: '/api/health', mayCrash: true });
  const unreadable = { data: [{ id: 'broken', title: { not: 'text' } }], next: null };
  await phone.route('**/api/notifications', (call) => call.fulfill({ json: unreadable }));
  await phone.goto('/inbox');
  await phone.sees('This could not be shown');
  await expect(phone.button('Go to your ride')).toBeVisible();
  await phone.expectAccessible();

  await phone.press('Go to your ride');
  await expect(phone).toHaveURL(`/rides/${ride.id}`);
  await phone.unrouteAll();
  await phone.press('Back');
  await phone.press('Try again');
  await phone.sees((await passenger.get('/notifications'))[0].title);
});
