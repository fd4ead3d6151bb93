import { expect } from '@playwright/test';
import { PHOTO } from '../../backend/test/support/people.js';

export async function signIn(phone, service, email) {
  await phone.fillIn({ 'E-mail address': email });
  await phone.press('Send code');
  await expect(phone.field('Code')).toBeVisible();
  await phone.fillIn({ Code: service.lastCodeFor(email) });
}

export async function signOut(phone) {
  await phone.openTab('Account');
  await phone.press('Sign out');
  await phone.answer('Sign out');
  await expect(phone.field('E-mail address')).toBeVisible();
}

/** From the details step, once it is filled in, to the submission. */
export async function sendIdentityPhotos(phone, idImage = PHOTO, selfie = PHOTO) {
  await phone.press('Continue');
  await phone.givePhotos('Gallery', idImage);
  await phone.press('Use photo');
  await phone.sees('Take a selfie');
  await phone.givePhotos('Camera', selfie);
  await phone.press('Submit');
}

// A policy's dates have labels of their own.
const DATE_LABELS = {
  'Issue date': /^(Issue date|First day of cover)$/,
  'Expiry date': /^(Expiry date|Last whole day of cover)$/,
};

export async function fillInDocument(
  phone,
  service,
  { type, vehicle, photos = [PHOTO], ...fields } = {},
) {
  if (type) {
    await phone.press(/^Type:/);
    await phone.choose(type);
  }
  if (vehicle) {
    await phone.press(/^Vehicle:/);
    await phone.choose(vehicle);
  }
  const values = {
    Issuer: 'Sample Authority',
    Number: 'AB 123456',
    'Issue date': service.dateIn(-100),
    'Expiry date': service.dateIn(365),
    ...fields,
  };
  for (const [label, value] of Object.entries(values))
    await phone.field(DATE_LABELS[label] ?? label).fill(value);
  await phone.givePhotos('Gallery', ...photos);
  await expect(phone.button('Remove photo 1')).toBeVisible();
}

export async function decide(phone, verb, reason) {
  await phone.press(verb);
  await phone.field('Reason').waitFor();
  for (const tick of await phone.getByRole('checkbox').all()) await phone.tapOn(tick);
  await giveReason(phone, /^Submit/, reason);
}

/** Answers the open dialog that asks for a reason. */
export async function giveReason(phone, verb, reason) {
  await phone.fillIn({ Reason: reason });
  await phone.answer(verb);
}

export async function revoke(phone, reason) {
  await phone.press('Revoke approval');
  await giveReason(phone, 'Revoke', reason);
}

/** A button in the open question, for a sweep to tap. */
export const answerButton = (phone, name) =>
  phone.getByRole('alertdialog').getByRole('button', { name, exact: true });

/** Sends the document form over a connection that loses its photos on the way. */
export async function sendWithoutPhotos(phone) {
  const uploads = '**/api/documents/*/files';
  await phone.route(uploads, (route) => route.abort());
  await phone.press('Send for review');
  await expect(phone.button('Try again')).toBeEnabled();
  await phone.unroute(uploads);
}
