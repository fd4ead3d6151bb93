import { randomUUID } from 'node:crypto';
import { DAY_MS } from '#common/limits.js';
import { expect, test } from './support/fixtures.js';
import { giveReason, signIn } from './support/journeys.js';

const OPERATOR = { mode: 'fleet_operator' };
const newContact = () => `${randomUUID()}@example.com`;

async function operatorWithFleet(people) {
  const operator = await people.passenger({ displayName: 'Olive Operator' });
  await people.verify(operator);
  const fleet = await operator.post('/fleets', { name: 'Sample Cars' });
  const invite = (contact) => operator.post(`/fleets/${fleet.id}/invites`, { contact });
  async function enrol(driver) {
    await driver.post('/fleet-invites/accept', await invite(driver.contact));
    return driver;
  }
  return { operator, fleet, invite, enrol };
}

test('check 10: an invited driver accepts the code and is on the roster as active, with their compliance', async ({
  openPhone,
  people,
  service,
}) => {
  const operator = await people.passenger();
  await people.verify(operator);
  await operator.post('/me/modes', OPERATOR);
  const driver = await people.driver({ legalName: 'Dana Sample', online: false });

  const office = await openPhone(operator, OPERATOR);
  await office.press('Create a fleet');
  await office.press('Create fleet');
  await office.sees('Fleet name is required.');
  await office.fillIn({ 'Fleet name': 'Sample Cars' });
  await office.press('Create fleet');
  await office.sees('No drivers yet');

  await office.press('Invite a driver');
  await office.fillIn({ 'E-mail address': 'dana at example' });
  await office.press('Send invite');
  await office.sees('Enter an e-mail address');
  await office.expectAccessible();
  await office.fillIn({ 'E-mail address': ` ${driver.contact.toUpperCase()} ` });
  await office.press('Send invite');
  await office.sees('Invite sent');
  const code = service.lastCodeFor(driver.contact);
  await office.sees(`${service.url}/join/${code}`);
  await office.press('Done');
  await expect(office.button(/Invited/)).toContainText(driver.contact);

  const car = await openPhone(driver, { mode: 'driver', path: '/account' });
  await car.press('Fleets');
  await car.sees('You are not in a fleet');
  await car.press('Join a fleet');
  await car.fillIn({ 'Invite code': 'WRONG' });
  await car.press('Join fleet');
  await car.sees('No invite has this code');
  await expect(car.field('Invite code')).toHaveAttribute('aria-invalid', 'true');
  await car.expectAccessible();
  await car.fillIn({ 'Invite code': ` ${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase() });
  await car.press('Join fleet');
  await expect(car.button('Leave fleet Sample Cars')).toBeVisible();

  await expect(office.button(/^Dana Sample.*Compliant.*Active/)).toBeVisible();
  await expect(office.button(/Invited/)).toHaveCount(0);
  await office.expectAccessible();
});

test('an invite link survives sign-in and first-use set-up', async ({
  openPhone,
  people,
  service,
}) => {
  const contact = newContact();
  const { invite } = await operatorWithFleet(people);
  const { inviteCode } = await invite(contact);

  const phone = await openPhone(null, { path: `/join/${inviteCode}` });
  await signIn(phone, service, contact);
  await phone.fillIn({ 'Your name': 'Nia Newcomer' });
  await phone.press('Continue');
  await expect(phone.field('Invite code')).toHaveValue(inviteCode);
  await phone.sees('Sample Cars');
  await phone.sees('What the fleet will see');
  await phone.press('Join fleet');
  await phone.sees('Licence missing');
  await phone.sees('Verify your identity');
  await phone.expectAccessible();
  await phone.press('Back');
  await expect(phone.button('Mode: Driver')).toBeVisible();
});

test('an unverified operator is led to Identity', async ({ openPhone, people }) => {
  const operator = await people.passenger();
  await operator.post('/me/modes', OPERATOR);
  const phone = await openPhone(operator, OPERATOR);
  await phone.sees('Verify your identity first');
  await phone.press('Verify identity');
  await expect(phone).toHaveURL(/\/identity/);
});

test('a phone invite is shared and revoked, and its code then says so', async ({
  openPhone,
  people,
}) => {
  const { operator, fleet } = await operatorWithFleet(people);
  const office = await openPhone(operator, {
    ...OPERATOR,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await office.press('Invite a driver');
  await office.choose('Phone');
  await office.fillIn({ 'Phone number': '(07400) 123 456' });
  await office.press('Send invite');
  await office.press('Done');
  const [{ inviteCode }] = await operator.get(`/fleets/${fleet.id}/roster`);

  await office.press(/^\+44 7400 123456/);
  await office.expectAccessible();
  await office.answer('Share link');
  await office.sees('Invite copied');
  expect(await office.evaluate(() => navigator.clipboard.readText())).toContain(
    `/join/${inviteCode}`,
  );
  await office.answer('Revoke invite');
  await office.answer('Revoke');
  await office.sees('No drivers yet');

  const car = await openPhone(await people.passenger(), { path: `/join/${inviteCode}` });
  await car.sees('The fleet has revoked this invite.');
  await expect(car.button('Join fleet')).toBeDisabled();
});

test('the roster is searched and filtered, and compliance lists what expires soonest first', async ({
  openPhone,
  people,
}) => {
  const { operator, enrol } = await operatorWithFleet(people);
  const renamed = await people.driver({
    legalName: 'Łukasz Żółć',
    insuranceDays: 20,
    online: false,
  });
  await enrol(renamed);
  await renamed.patch('/me', { displayName: 'Somebody Else' });
  await enrol(
    await people.driver({ legalName: 'Siobhán O’Neill', insuranceDays: 5, online: false }),
  );
  const max = await enrol(await people.passenger({ displayName: 'Max Missing' }));
  const dates = { issueDate: '2020-01-01', expiryDate: '2999-01-01' };
  await max.post('/documents', { type: 'licence', issuer: 'DVLA', number: '1234', ...dates });

  const phone = await openPhone(operator, OPERATOR);
  await expect(
    phone.button(/^Max Missing.*needs photos.*Non-compliant.*Identity not verified/),
  ).toBeVisible();
  await phone.fillIn({ 'Search the roster': 'zolc' });
  await phone.seesNo('Max Missing');
  await expect(phone.button(/^Łukasz Żółć.*Insurance expires/)).toBeVisible();
  await phone.press('Filter by state');
  await phone.choose('Suspended');
  await phone.sees('No drivers match');
  await phone.press('Clear');

  await phone.openTab('Compliance');
  await expect(phone.button(/^2\s*Expiring/)).toBeVisible();
  await expect(phone.text(/days left/)).toHaveText(['5 days left', '20 days left']);
  await phone.expectAccessible();
  await phone.press(/^1\s*Non-compliant/);
  await phone.sees('Max Missing');
  await phone.seesNo('Łukasz Żółć');
  await phone.tapOn(phone.getByRole('checkbox', { name: 'Non-compliant' }));
  await phone.sees('Łukasz Żółć');
});

test('a fleet suspends and reinstates a driver, who reads the reason and can leave', async ({
  openPhone,
  people,
}) => {
  const { operator, enrol } = await operatorWithFleet(people);
  const driver = await enrol(await people.driver({ online: false }));
  // Short enough that the member's sheet scrolls.
  const office = await openPhone(operator, { ...OPERATOR, viewport: { width: 320, height: 480 } });
  const car = await openPhone(driver, { mode: 'driver', path: '/my-fleets' });

  await office.press(/^Dana Sample.*Next expiry/);
  await office.sees(/^Insurance/);
  await office.expectAccessible();
  await office.answer('Suspend from fleet');
  await office.fillIn({ Reason: 'bad' });
  await office.answer('Suspend');
  await office.sees('The reason needs at least 10 characters.');
  await office.fillIn({ Reason: 'Vehicle returned damaged.' });
  await office.answer('Suspend');
  await car.sees('Suspended from this fleet');
  await car.sees('Vehicle returned damaged.');

  await office.press(/^Dana Sample.*Suspended/);
  await office.answer('Reinstate');
  await office.fillIn({ Reason: 'The repair has been settled.' });
  await office.answer('Reinstate');
  await car.sees('Documents are current');

  await car.press('Leave fleet Sample Cars');
  await car.answer('Leave');
  await car.sees('You are not in a fleet');
  await office.sees('No drivers yet');
});

test('a suspended member reads why on Drive, and is then removed with a reason', async ({
  openPhone,
  people,
}) => {
  const { operator, fleet, enrol } = await operatorWithFleet(people);
  const driver = await enrol(await people.driver({ online: false }));
  await driver.call('DELETE', `/vehicles/${driver.vehicle.id}`);
  await people.addVehicle(operator, { fleetId: fleet.id });
  await operator.put(`/fleets/${fleet.id}/members/${driver.id}/suspend`, {
    reason: 'Vehicle returned damaged.',
  });
  const car = await openPhone(driver, { mode: 'driver' });
  await car.sees('Vehicle returned damaged.');
  await car.sees('You cannot use those of Sample Cars');

  const office = await openPhone(operator, OPERATOR);
  await office.press(/^Dana Sample/);
  await office.answer('Remove from fleet');
  await giveReason(office, 'Remove', 'Left the job in June.');
  await office.sees('No drivers yet');
  await car.sees('Left the job in June.');
});

test('an operator with two fleets switches between them, and reads the roster offline', async ({
  openPhone,
  people,
}) => {
  const { operator, enrol } = await operatorWithFleet(people);
  await enrol(await people.passenger({ displayName: 'Max Missing' }));
  await operator.post('/fleets', { name: 'Sample Vans' });
  const phone = await openPhone(operator, OPERATOR);
  await phone.press('Fleet: Sample Cars');
  await phone.choose('Sample Vans');
  await phone.sees('No drivers yet');
  await phone.press('Fleet: Sample Vans');
  await phone.choose('Sample Cars');
  await phone.sees('Max Missing');

  await phone.context().setOffline(true);
  await phone.press(/^Max Missing/);
  await expect(phone.button('Suspend from fleet')).toBeDisabled();
});

test.describe('on a server of its own', () => {
  test.use({ ownService: {} });

  test('an invite that cannot be sent says why, and its code still works', async ({
    openPhone,
    people,
    service,
  }) => {
    const { operator } = await operatorWithFleet(people);
    const driver = await people.passenger();
    service.parts.codeSender.canReach = () => false;

    const office = await openPhone(operator, { ...OPERATOR, path: '/fleet/invite' });
    await office.fillIn({ 'E-mail address': driver.contact });
    await office.press('Send invite');
    await office.sees('Share this invite yourself');
    await office.sees('This service cannot send e-mail.');
    const [, inviteCode] = (await office.text('/join/').textContent()).split('/join/');
    const membership = await driver.post('/fleet-invites/accept', { inviteCode });
    expect(membership.status).toBe('active');
  });

  test('a week later, an invite shows as expired to the operator and to the driver', async ({
    openPhone,
    people,
    service,
  }) => {
    const { operator, invite } = await operatorWithFleet(people);
    const driver = await people.passenger();
    const { inviteCode } = await invite(driver.contact);
    service.clock.advance(8 * DAY_MS);

    const office = await openPhone(operator, OPERATOR);
    await office.press(/Invite expired/);
    await office.sees('This invite has expired');
    await expect(office.button('Share link')).toHaveCount(0);

    const car = await openPhone(driver, { path: `/join/${inviteCode}` });
    await car.sees('Ask the fleet for a new one.');
  });
});
