import { spellDate } from '#common/calendar.js';
import { DAY_MS } from '#common/limits.js';
import { drawDocument, drawPassport, drawSelfie } from '../backend/src/seeds/specimens.js';
import { expect, test } from './support/fixtures.js';
import { decide, fillInDocument, sendIdentityPhotos, signIn } from './support/journeys.js';

test.use({ ownService: { realPartner: true, now: '2030-03-12T12:00:00Z' } });

test('a new driver is verified, covered, reminded and then lapses, with a reviewer deciding', async ({
  openPhone,
  service,
}) => {
  test.slow();
  const holder = { legalName: 'Dana Sample', dateOfBirth: '1985-03-12', expiryDate: '2035-01-01' };
  const insuranceEnds = service.dateIn(40);
  const driver = await openPhone();
  const reviewer = await openPhone();

  await test.step('the driver signs in and submits an identity', async () => {
    await signIn(driver, service, 'dana@example.com');
    await driver.fillIn({ 'Your name': 'Dana' });
    await driver.press('Continue');
    await driver.press('Mode: Passenger');
    await driver.answer('Add Driver mode');
    await driver.press('Start');
    await driver.fillIn({ 'Legal name': holder.legalName, 'Date of birth': holder.dateOfBirth });
    await sendIdentityPhotos(driver, await drawPassport(holder), await drawSelfie(holder));
    await expect(driver.text('With a reviewer')).toBeVisible({ timeout: 60_000 });
  });

  await test.step('the driver adds a licence and insurance', async () => {
    await driver.press('Go to your wallet');
    await driver.press('Add document');
    const scan = (title, expiryDate) =>
      drawDocument({
        title,
        holder: holder.legalName,
        issuer: 'Sample Authority',
        number: 'AB 123456',
        issueDate: service.dateIn(-100),
        expiryDate,
      });
    await fillInDocument(driver, service, {
      type: 'Licence',
      photos: [await scan('Licence', service.dateIn(365))],
    });
    await driver.press('Send for review');
    await driver.sees('Your licence is waiting for review.');

    await driver.press('Add insurance');
    await fillInDocument(driver, service, {
      vehicle: /^Any car I drive/,
      Issuer: 'Sample Mutual',
      'Expiry date': insuranceEnds,
      photos: [await scan('Insurance', insuranceEnds)],
    });
    await driver.press('Send for review');
    await driver.sees('Your insurance is waiting for review.');
    await driver.sees('Not covered');
  });

  await test.step('the first admin decides each in turn, oldest first', async () => {
    await signIn(reviewer, service, 'admin@example.com');
    await reviewer.fillIn({ 'Your name': 'Ada Admin' });
    await reviewer.press('Continue');
    await reviewer.sees('3 waiting, oldest first');
    await reviewer.expectAccessible();
    await reviewer.tapOn(reviewer.button(/Dana/).first());

    await reviewer.sees('Identity: Dana');
    await reviewer.sees(/All \d+ checks passed/);
    await expect(reviewer.button('Zoom in on Selfie')).toBeVisible();
    await reviewer.expectAccessible();
    await decide(reviewer, 'Approve', 'Your passport and selfie match.');
    await reviewer.sees('Licence: Dana');
    await decide(reviewer, 'Approve', 'The licence is clear and current.');
    await reviewer.sees('Insurance: Dana');
    await decide(reviewer, 'Approve', 'The policy covers private hire.');
    await reviewer.sees('Nothing to review');
  });

  await test.step('the driver sees cover, without a refresh, and reads the reasons', async () => {
    await driver.sees(`Covered until ${spellDate(insuranceEnds)}`);
    await driver.press(/^Sample Mutual/);
    await driver.sees('The policy covers private hire.');
    await driver.goto('/identity');
    await driver.sees('You are verified');
    await driver.sees('Your passport and selfie match.');
    await driver.press('Go to your wallet');
  });

  await test.step('a reminder arrives, and a tap on it opens the document', async () => {
    service.clock.advance(10 * DAY_MS);
    await service.runJob('reminders');
    await driver
      .getByRole('status')
      .getByRole('button', { name: /30 days/ })
      .click();
    await driver.sees('Add the renewal now');
    await driver.press('Back');
  });

  await test.step('the insurance expires by itself', async () => {
    service.clock.advance(31 * DAY_MS);
    await service.runJob('expiry');
    await driver.sees('Insurance required.');
    await driver.press(/^Inbox, \d+ unread/);
    await driver.sees('Insurance has expired');
    await driver.expectAccessible();
    await driver.press('Back');
    await expect(driver.button('Inbox')).toBeVisible();
  });
});
