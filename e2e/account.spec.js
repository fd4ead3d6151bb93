import { expect, test } from './support/fixtures.js';
import { signIn, signOut } from './support/journeys.js';

test('a phone number signs in however it is typed, after a wrong code', async ({
  openPhone,
  service,
}) => {
  const phone = await openPhone();
  await phone.choose('Phone');
  await phone.fillIn({ 'Phone number': '12' });
  await phone.press('Send code');
  await phone.sees('Enter an e-mail address, or a phone number');
  await phone.expectAccessible();

  await phone.press(/^Country code/);
  await phone.fillIn({ Search: 'fra' });
  await phone.choose(/France/);
  await phone.fillIn({ 'Phone number': '06 12 34 56 78' });
  await phone.press('Send code');
  await phone.sees('+33 6 12 34 56 78');

  const code = service.lastCodeFor('+33612345678');
  const wrong = code === '000000' ? '111111' : '000000';
  await phone.fillIn({ Code: wrong });
  await expect(phone.getByRole('alert')).toContainText('code');
  await expect(phone.field('Code')).toHaveValue(wrong);
  await phone.expectAccessible();

  await phone.fillIn({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
  await expect(phone.button('Country: France')).toBeVisible();
  await phone.fillIn({ 'Your name': 'Łukasz Żółć' });
  await phone.press('Continue');
  await phone.openTab('Account');
  await phone.sees('Łukasz Żółć');
  await phone.expectAccessible();
});

test('a link survives sign-in', async ({ openPhone, people, service }) => {
  const owner = await people.passenger();
  const { id } = await people.addDocument(owner, { issuer: 'Linked Authority' });
  const phone = await openPhone(null, { path: `/documents/${id}` });
  await signIn(phone, service, owner.contact);
  await phone.sees('Linked Authority');
});

test('the chosen mode is remembered, and a verified person adds one without being asked again', async ({
  openPhone,
  people,
}) => {
  const person = await people.passenger();
  await people.verify(person);
  const phone = await openPhone(person);
  await phone.press('Mode: Passenger');
  await phone.expectAccessible();
  await phone.answer('Add Owner-driver mode');
  await phone.openTab('Wallet');
  await phone.reload();
  await expect(phone.button('Mode: Owner-driver')).toBeVisible();
  await phone.sees('No documents yet');
});

test('Accounts: B signs in on the phone that A used and finds none of A’s records or drafts', async ({
  openPhone,
  people,
  service,
}) => {
  const [first, second] = [
    await people.driver({ legalName: 'Alex First', online: false }),
    await people.passenger(),
  ];
  const phone = await openPhone(first, { mode: 'driver', path: '/wallet' });
  const stored = () => phone.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await phone.press('Add document');
  await phone.fillIn({ Issuer: 'Half-typed issuer' });
  await phone.press('Back');
  await expect.poll(stored).toMatch(/(?=.*Sample Authority)(?=.*Half-typed)/);

  await signOut(phone);
  await phone.seesNo('You were signed out');
  await expect.poll(stored).not.toMatch(/Sample Authority|Half-typed|Alex|session-token/);
  expect((await first.call('GET', '/me')).status).toBe(401);

  await signIn(phone, service, second.contact);
  await phone.openTab('Account');
  await phone.press('Document wallet');
  await phone.press('Add document');
  await expect(phone.field('Issuer')).toHaveValue('');
});

test('the sign-out dialog holds the keyboard until Escape, and a session ended elsewhere says so', async ({
  openPhone,
  people,
}) => {
  const person = await people.passenger();
  const phone = await openPhone(person, { path: '/account' });
  await phone.button('Sign out').press('Enter');
  await expect(phone.getByRole('alertdialog')).toBeFocused();
  for (const key of ['Tab', 'Tab', 'Tab']) await phone.keyboard.press(key);
  await expect(phone.button('Cancel')).toBeFocused();
  await phone.keyboard.press('Escape');
  await expect(phone.button('Sign out')).toBeFocused();

  await person.post('/auth/sign-out');
  await phone.sees('You were signed out');
});

test('a suspended driver sees why and can still read the wallet', async ({ openPhone, people }) => {
  const driver = await people.driver({ online: false });
  const phone = await openPhone(driver, { mode: 'driver', path: '/wallet' });
  await phone.sees('Covered until');
  await (
    await people.admin()
  ).put(`/users/${driver.id}/suspend`, { reason: 'A complaint is being looked into.' });

  await phone.sees('Account suspended: A complaint is being looked into.');
  await expect(phone.button('Add document')).toBeDisabled();
  await phone.sees('Sample Authority');
});

test('a reviewer has no admin tabs and keeps no staff data on the phone', async ({
  openPhone,
  people,
}) => {
  const applicant = await people.passenger({ displayName: 'Private Applicant' });
  const { id } = await people.submitIdentity(applicant);
  const phone = await openPhone(await people.staff('reviewer'), { path: `/reviews/${id}` });
  await expect(phone.button('Zoom in on Selfie')).toBeVisible();
  await phone.press('Back');
  await expect(phone.getByRole('tab', { name: 'Queue' })).toBeVisible();
  await expect(phone.getByRole('tab', { name: /Users|Audit/ })).toHaveCount(0);

  const stored = () => phone.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(stored).toContain('Rae Reviewer');
  expect(await stored()).not.toMatch(/Private Applicant|data:image/);
});
