import { PHOTO } from '../backend/test/support/people.js';
import { expect, test } from './support/fixtures.js';
import { revoke, sendIdentityPhotos } from './support/journeys.js';

test('check 6: a rejection needs a real reason, which the user then reads', async ({
  openPhone,
  people,
}) => {
  const applicant = await people.passenger();
  const { id } = await people.submitIdentity(applicant);
  const phone = await openPhone(applicant, { path: '/identity' });
  const reviewer = await openPhone(await people.staff(), { path: `/reviews/${id}` });
  await phone.sees('With a reviewer');

  await reviewer.press('Reject');
  for (const tooShort of ['bad', '    bad       ']) {
    await reviewer.fillIn({ Reason: tooShort });
    await expect(reviewer.button('Submit rejection')).toBeDisabled();
  }
  await reviewer.fillIn({ Reason: 'The ID photo is cut off at the top.' });
  await reviewer.expectAccessible();
  await reviewer.press('Submit rejection');

  await phone.sees('We could not verify you');
  await expect(phone.getByRole('alert')).toContainText('The ID photo is cut off at the top.');
  await phone.expectAccessible();
});

test('Identity: a resubmission with the fields unchanged goes through', async ({
  openPhone,
  people,
}) => {
  const applicant = await people.passenger();
  const { id } = await people.submitIdentity(applicant, { legalName: 'Müller-Lüdenscheidt' });
  await people.decide(id, 'rejected', 'The selfie is too dark.');
  const phone = await openPhone(applicant, { path: '/identity' });

  await phone.press('Submit again');
  await expect(phone.field('Legal name')).toHaveValue('Müller-Lüdenscheidt');
  await sendIdentityPhotos(phone);
  await phone.sees('With a reviewer');
  await expect(phone.text(/^Submitted$/)).toHaveCount(2);
});

test('Identity: an approved driver submits again and stays verified, until staff revoke it', async ({
  openPhone,
  people,
  service,
}) => {
  const driver = await people.driver({ online: false });
  const phone = await openPhone(driver, { mode: 'driver', path: '/identity' });
  await phone.press('Submit again');
  await phone.fillIn({ 'Legal name': 'Dana Married' });
  await sendIdentityPhotos(phone);
  await phone.sees('Your new details are being checked');
  await expect(phone.button('Submit again')).toHaveCount(0);

  await service.runJob('partner');
  const { submission } = await driver.get('/me/verification');
  await people.decide(submission.id, 'rejected', 'The ID still has your old name.');
  await phone.sees('Your earlier approval still stands.');
  await phone.sees('You are verified');

  const reviewer = await openPhone(await people.staff(), { path: `/users/${driver.id}` });
  await reviewer.press(/^Dana Sample.*Approved/);
  await revoke(reviewer, 'The passport was reported stolen.');
  await phone.sees('Your approval was revoked');
  await expect(phone.getByRole('alert')).toContainText('The passport was reported stolen.');
});

test('Identity: a name is shown as typed, and bad details keep the form', async ({
  openPhone,
  people,
  service,
}) => {
  const legalName = "Siobhán O'Neill Łukasz Żółć";
  const phone = await openPhone(await people.passenger(), { path: '/identity' });
  await phone.press('Start');
  await phone.fillIn({ 'Legal name': legalName, 'Date of birth': service.dateIn(-17 * 365) });
  await phone.press('Continue');
  await phone.sees('You must be 18 or over.');
  await phone.expectAccessible();

  await phone.fillIn({ 'Date of birth': '1990-06-26' });
  await sendIdentityPhotos(phone);
  await phone.sees('What you sent');
  await phone.sees(legalName);
  await phone.sees('26 June 1990');
});

test('a photo can be retaken, and a reload resumes the steps', async ({ openPhone, people }) => {
  const phone = await openPhone(await people.passenger(), { path: '/identity/submit' });
  await phone.fillIn({ 'Legal name': 'Dana Sample', 'Date of birth': '1985-03-12' });
  await phone.press('Continue');
  await phone.givePhotos('Camera', PHOTO);
  await phone.press('Retake');
  await phone.expectAccessible();
  await phone.givePhotos('Gallery', PHOTO);
  await phone.press('Use photo');
  await phone.sees('Step 3 of 3');

  // A browser loses the photo on a reload, so the draft steps back to it.
  await phone.reload();
  await phone.sees('Step 2 of 3');
  await phone.press('Previous step');
  await expect(phone.field('Legal name')).toHaveValue('Dana Sample');
});

test('staff cannot decide their own record', async ({ openPhone, people }) => {
  const reviewer = await people.staff();
  const { id } = await people.submitIdentity(reviewer);
  const phone = await openPhone(reviewer, { path: `/reviews/${id}` });
  await phone.sees('This is your own record');
  await expect(phone.button('Approve')).toHaveCount(0);
});

test('a reviewer who was beaten to an item is told, and the first decision stands', async ({
  openPhone,
  people,
}) => {
  const owner = await people.passenger();
  const { id } = await people.addDocument(owner, { outcome: null });
  const phone = await openPhone(await people.staff(), { path: `/reviews/${id}` });
  await phone.press('Reject');
  await phone.press('Page missing');
  await people.decide(id, 'approved');
  await phone.answer('Submit rejection');

  await phone.sees(/^Approved \d/);
  await expect(phone.button('Submit rejection')).toHaveCount(0);
  expect((await owner.get(`/documents/${id}`)).status).toBe('valid');
});
