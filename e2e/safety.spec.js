import { expect, test } from './support/fixtures.js';
import { driving, meet, seesHeading, tripIn } from './support/rides.js';

const DUBLIN = {
  pickup: { lat: 53.3498, lng: -6.2603, addressText: 'The Spire' },
  dropoff: { lat: 53.3382, lng: -6.2591, addressText: 'St Stephen’s Green' },
};

async function report(phone, kind, text) {
  await phone.press(/^Report a problem/);
  await phone.choose(kind);
  await phone.fillIn({ 'What happened?': text });
  await phone.press('Send report');
  await phone.sees('Report sent');
}

test.describe('for an operator with its own settings', () => {
  test.use({
    ownService: {
      env: { SUPPORT_CONTACT: 'help@example.com', REQUIRED_DOCUMENTS: 'hire_licence' },
    },
  });

  test('a passenger checks the face and the cover, reports from Safety, and reads the answer', async ({
    people,
    openPhone,
  }) => {
    const { dana, pat } = await meet(people, null, { town: DUBLIN, driver: { online: false } });
    await people.addDocument(dana, { type: 'hire_licence' });
    await dana.put('/me/offer', { online: true, location: DUBLIN.pickup });
    const admin = await people.admin();

    const driver = await openPhone(dana, driving(DUBLIN.pickup));
    await driver.sees(/^Only your passenger sees/);
    await driver.press('Show my photo');
    await driver.seesNo('Let passengers check your face?');

    const { id } = await people.ride(pat, dana, 'in_progress', tripIn(DUBLIN));
    await dana.post(`/rides/${id}/messages`, { text: 'Hold tight' });
    const passenger = await openPhone(pat);
    await passenger.press('Verified and insured');
    await passenger.sees('for this car: identity, licence, insurance and private-hire licence');
    await passenger.press('Check your driver’s face');
    await expect(passenger.getByRole('dialog').getByAltText('Photo of Dana S.')).toBeVisible();
    await passenger.expectAccessible();
    await passenger.answer('Close');

    await admin.put(`/reviews/${dana.insurance.id}/revoke`, { reason: 'The policy was forged.' });
    await passenger.sees('No longer current: insurance');
    await passenger.seesNo('Checked and current');

    await passenger.press('Safety');
    await expect(passenger.button('Emergency: call 112')).toBeVisible();
    await passenger.sees('help@example.com');
    await report(passenger, /^Safety/, 'Driving <b>far</b> too fast');

    const staff = await openPhone(admin, { path: '/reports' });
    await staff.press(/Driving <b>far<\/b> too fast/);
    for (const fact of ['Hold tight', dana.vehicle.plate, 'The Spire']) await staff.sees(fact);
    await staff.press('Answer and close');
    await staff.fillIn({ Answer: 'We have spoken to the driver.' });
    await staff.answer('Close report');
    await staff.sees('No open reports');

    await passenger.press('Safety');
    await expect(passenger.getByRole('dialog')).toContainText('We have spoken to the driver.');
    await dana.put(`/rides/${id}/complete`);
    await expect(passenger.getByRole('dialog')).toContainText('I rode with Dana S.');
    await passenger.answer('Close');
    await passenger.press('Not now');
    await passenger.sees('Our answer');
    await expect(passenger.getByAltText('Photo of Dana S.')).toHaveCount(0);
    const kept = await passenger.context().storageState({ indexedDB: true });
    expect(JSON.stringify(kept)).not.toContain('data:image');
    await passenger.goto('/inbox');
    await passenger.sees('We have spoken to the driver.');

    await seesHeading(driver, /^Collect/);
    await driver.seesNo('too fast');
  });
});

test('"Felt unsafe" is free, blocks the passenger unseen, and the block can be undone', async ({
  people,
  openPhone,
}) => {
  const { town, dana, pat } = await meet(people, 'arrived');
  const driver = await openPhone(dana, driving(town.pickup));
  const passenger = await openPhone(pat);
  await seesHeading(passenger, 'Dana S. has arrived');

  await driver.press('Cancel ride');
  await driver.choose(/^Felt unsafe/);
  await driver.fillIn({ 'What happened? (optional)': 'He kicked the door' });
  await driver.answer('Cancel ride');
  await driver.sees('Your reports');
  await passenger.sees('Dana S. cancelled');
  await passenger.seesNo(/unsafe|kicked|blocked/i);
  expect((await dana.get('/me/trust-score')).score).toBe(70);
  await passenger.press('See all drivers');
  await passenger.sees('No drivers nearby');

  await driver.press('Back to driving');
  await driver.openTab('Account');
  await driver.press('Blocked passengers');
  await driver.press('Unblock Pat Sample');
  await driver.sees('No blocked passengers');
  await expect(passenger.button('Choose Dana S.')).toBeVisible();
});

test('a lost item reopens messages for both people, for a day', async ({
  people,
  service,
  openPhone,
}) => {
  const { town, dana, pat, ride } = await meet(people, 'completed');
  const driver = await openPhone(dana, { ...driving(town.pickup), path: `/rides/${ride.id}` });
  const passenger = await openPhone(pat, { path: `/messages/${ride.id}` });
  await passenger.sees('Messages are open from acceptance');

  await report(driver, /^Lost item/, 'A blue umbrella on the back seat');
  await driver.press(/^Messages are open again/);
  await driver.fillIn({ Message: 'I have your umbrella' });
  await driver.press('Send');
  await passenger.sees('I have your umbrella');
  await passenger.fillIn({ Message: 'Thank you!' });
  await passenger.press('Send');
  await driver.sees('Thank you!');

  const age = `update ride_reports set created_at = now() - interval '25 hours' where ride_id = $1`;
  await service.sql(age, [ride.id]);
  await driver.reload();
  await passenger.reload();
  await passenger.sees('Reporting a lost item reopens them');
  await driver.sees(/^Messages are open from acceptance until the ride ends\.$/);
  await driver.seesNo('Reporting a lost item');
});
