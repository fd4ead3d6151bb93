import { json } from 'node:stream/consumers';
import { spellDate } from '#common/calendar.js';
import { expect, test } from './support/fixtures.js';

const ACCOUNT = { path: '/account' };

test('the profile is checked, saved, and not left unsaved without a question', async ({
  openPhone,
  people,
}) => {
  const person = await people.passenger();
  const phone = await openPhone(person, ACCOUNT);
  await phone.press('Profile');
  await phone.fillIn({ 'Your name': '   ' });
  await phone.press('Save');
  await phone.sees('Name is required.');
  await phone.expectAccessible();

  await phone.fillIn({ 'Your name': ' Jo  Müller-Lüdenscheidt' });
  await phone.press('Back');
  await phone.answer('Stay');
  await phone.press(/^Country:/);
  await phone.choose('Germany');
  await phone.press('Save');
  await phone.sees('Profile saved');
  await phone.press('Back');
  await phone.sees('Jo Müller-Lüdenscheidt');
  expect(await person.get('/me')).toMatchObject({ countryCode: 'DE', country: 'EU' });
});

test('a silenced topic sends no push but still reaches the inbox', async ({
  openPhone,
  people,
  service,
}) => {
  const person = await people.passenger();
  const phone = await openPhone(person, ACCOUNT);
  await phone.press('Notifications');
  const decisions = phone.getByRole('switch', { name: 'Review decisions' });
  await phone.tapOn(decisions);
  await expect.poll(async () => (await person.get('/me')).mutedTopics).toEqual(['reviews']);
  await expect(decisions).not.toBeChecked();
  await phone.expectAccessible();

  await people.verify(person);
  await phone.goto('/inbox');
  await phone.sees('Checked against the photos.');
  expect(service.pushes.filter(({ userId }) => userId === person.id)).toEqual([]);
});

test('a switch goes back when its save fails', async ({ openPhone, people }) => {
  const phone = await openPhone(await people.passenger(), { path: '/settings/notifications' });
  const messages = phone.getByRole('switch', { name: 'Ride messages' });
  await expect(messages).toBeChecked();
  await phone.route('**/api/me', (route) =>
    route.request().method() === 'PATCH' ? route.fulfill({ status: 500 }) : route.continue(),
  );
  await phone.tapOn(messages);
  await phone.sees('Something went wrong on our side');
  await expect(messages).toBeChecked();
});

test('the privacy page makes its promises and credits the data', async ({ openPhone, people }) => {
  const phone = await openPhone(await people.passenger(), ACCOUNT);
  await phone.press('Privacy');
  for (const words of [
    'Encrypted in transit',
    'Never sold',
    'GeoNames',
    'OpenStreetMap contributors',
  ]) {
    await phone.sees(words);
  }
  await phone.expectAccessible();
});

test('a deletion request is confirmed first, and the data can still be downloaded', async ({
  openPhone,
  people,
}) => {
  const person = await people.passenger({ displayName: 'Łukasz Żółć' });
  await people.addDocument(person);
  const phone = await openPhone(person, ACCOUNT);
  await phone.press('Your data');
  await phone.press('Request deletion');
  await phone.expectAccessible();
  await phone.answer('Cancel');
  expect((await person.get('/me')).status).toBe('active');

  await phone.press('Request deletion');
  await phone.answer('Delete');
  await phone.sees('Deletion requested');
  await phone.sees(`erased by ${spellDate((await person.get('/me')).deletionDueDate)}`);

  const downloading = phone.waitForEvent('download');
  await phone.press('Download my data');
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^my-data-[\d-]{10}\.json$/);
  expect((await json(await download.createReadStream())).data).toMatchObject({
    user: { displayName: 'Łukasz Żółć', status: 'deletion_requested' },
    documents: [{ issuer: 'Sample Authority' }],
  });
});

test.describe(() => {
  test.use({ ownService: { env: { SUPPORT_CONTACT: 'help@example.com' } } });

  test('a suspended driver reaches support, clears the bell and signs out a lost phone', async ({
    openPhone,
    people,
  }) => {
    const driver = await people.driver({ online: false });
    const lostPhone = await people.signIn(driver.contact);
    await people.suspend(driver);
    const phone = await openPhone(driver, { ...ACCOUNT, mode: 'driver' });
    await expect(phone.button(/^Contact support.*help@example.com/)).toBeInViewport();

    await phone.press(/^Inbox, \d+ unread/);
    await phone.sees('Checked against the photos.');
    await phone.press('Back');
    await expect(phone.button('Inbox')).toBeVisible();

    await phone.press('Vehicles');
    await expect(phone.button('Add a vehicle')).toBeDisabled();
    await phone.press('Back');

    await phone.press('Sign out other devices');
    await phone.answer('Sign out');
    await phone.sees('Other devices are signed out');
    expect((await lostPhone.call('GET', '/me')).status).toBe(401);
    expect((await driver.get('/me')).status).toBe('suspended');
  });
});

test('the public privacy page leads, through sign-in, to deletion', async ({
  openPhone,
  people,
  service,
}) => {
  const { contact } = await people.passenger();
  const phone = await openPhone(null, { path: '/privacy' });
  await phone.sees('Never sold');
  await phone.expectAccessible();
  await phone.getByRole('link', { name: 'sign in on the web' }).click();
  await phone.fillIn({ 'E-mail address': contact });
  await phone.press('Send code');
  await phone.field('Code').waitFor();
  await phone.fillIn({ Code: service.lastCodeFor(contact) });
  await expect(phone.button('Request deletion')).toBeVisible();
});
