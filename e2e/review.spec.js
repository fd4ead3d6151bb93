import sharp from 'sharp';
import { createImagePartner } from '../backend/src/adapters/documentReader/index.js';
import { drawDocument, drawIdCard, drawSelfie } from '../backend/src/seeds/specimens.js';
import { createScriptedReader } from '../backend/test/documentReader/layouts.js';
import { expect, test } from './support/fixtures.js';

const reader = createScriptedReader();

const holder = { legalName: 'Maren Okafor', dateOfBirth: '1985-03-12' };
const policy = {
  title: 'Insurance',
  holder: 'Peter Brown',
  issuer: 'Sample Mutual',
  number: 'PH-2291-7730',
  issueDate: '2029-09-02',
  expiryDate: '2030-09-01',
};

test.describe(() => {
  test.use({
    ownService: { overrides: { partner: createImagePartner(reader) }, now: '2030-03-12T12:00:00Z' },
  });

  test('Review: warnings come first, and lead to the other account and back to past decisions', async ({
    people,
    service,
    openPhone,
  }) => {
    reader.printed = ['Name: Maren Okafor', 'Date of birth: 12.03.1985'];
    const photos = { idImage: await drawIdCard(holder), selfie: await drawSelfie(holder) };
    const first = await people.passenger({ displayName: 'Maren Before' });
    await people.verify(first, { ...holder, ...photos });
    await people.suspend(first);
    const maren = await people.passenger({ displayName: 'Maren' });
    await people.submitIdentity(maren, { ...holder, ...photos });
    reader.printed = [
      'Holder: Peter Brown',
      `Number: ${policy.number}`,
      'From 2 September 2029',
      'Until 1 September 2030',
      'Use for private hire.',
    ];
    const typed = { type: 'insurance', number: policy.number, expiryDate: '2031-09-01' };
    await people.addDocument(maren, { ...typed, files: await drawDocument(policy), outcome: null });
    await service.runJob('paperChecks');

    const phone = await openPhone(await people.staff(), { mode: 'staff', path: '/reviews' });
    await expect(phone.button(/Insurance.*2 warnings/)).toBeVisible();
    await phone.press(/Identity.*1 warning/);
    await phone.sees('Another account has the same name and date of birth, and the same photo');
    await phone.sees('Passengers will see “Maren O.”');
    await phone.seesNo('The name matches');
    await phone.press(/4 checks passed/);
    await phone.sees('The name matches');
    await phone.expectAccessible();

    const boxOf = (label) => phone.button(`Zoom in on ${label}`).boundingBox();
    expect((await boxOf('ID photo')).width).toBeGreaterThan(340);
    await phone.press('Turn ID photo');
    await expect.poll(async () => (await boxOf('ID photo')).height).toBeGreaterThan(500);
    await phone.setViewportSize({ width: 1280, height: 800 });
    await expect.poll(async () => (await boxOf('Selfie')).x).toBeGreaterThan(600);
    expect((await boxOf('Selfie')).y).toBe((await boxOf('ID photo')).y);
    await phone.setViewportSize({ width: 320, height: 640 });

    await phone.press(/Maren Okafor.*Suspended/);
    await expect(phone).toHaveURL(new RegExp(first.id));
    await phone.press('Back');
    await phone.press('Approve');
    await phone.sees('Approve despite 1 warning?');
    await phone.press('All matches');
    await phone.press('Submit approval');

    await phone.sees('The name differs');
    for (const words of ['Peter Brown', '1 Sep 2030', '1 Sep 2031']) await phone.sees(words);
    await phone.sees('The last day must be covered in full');
    await phone.expectNoOverflow();
    await phone.press('Reject');
    await phone.press('Other name');
    await phone.press('Submit rejection');
    await phone.sees('Nothing to review');

    await phone.choose('Decided by you');
    await expect(phone.button(/Insurance.*Rejected/)).toBeVisible();
    await phone.press(/Identity.*Approved/);
    await phone.press('Revoke approval');
    await phone.fillIn({ Reason: 'This card is on another account.' });
    await phone.answer('Revoke');
    await phone.sees('Identity revoked');

    await people.submitIdentity(maren, { legalName: 'Maren Brown', dateOfBirth: '1990-01-02' });
    await phone.press('Back to the queue');
    await phone.choose('Waiting');
    await phone.press(/Identity.*warnings/);
    await phone.sees('Their earlier identity was revoked');
    await phone.sees('It was 12 March 1985.');
    await expect(phone.button('Zoom in on Earlier selfie')).toBeVisible();
  });
});

test.describe(() => {
  test.use({
    ownService: { overrides: { partner: createImagePartner(reader) }, now: '2030-03-12T12:00:00Z' },
  });

  test('Review: a policy is approved only with its ticks, and with a second step if it seems to exclude passengers', async ({
    people,
    openPhone,
  }) => {
    const peter = await people.passenger();
    const use = 'Social, domestic and pleasure only. Excluding use for hire or reward';
    reader.printed = [
      'Cover starts: 10 March 2030',
      'Expires: 12:01 a.m. on 1 September 2030',
      use,
    ];
    const { id } = await people.addDocument(peter, {
      ...policy,
      type: 'insurance',
      readFromPhoto: ['number'],
      files: await drawDocument(policy),
      outcome: null,
    });
    const phone = await openPhone(await people.staff(), { mode: 'staff', path: `/reviews/${id}` });
    await phone.sees('The policy does not cover carrying passengers for payment');
    await phone.sees(/Excluding use for hire or reward/);
    await phone.sees('It starts later than was typed');
    await phone.sees('so the day before is its last whole day');
    await phone.sees('Read from the photo: number');
    await phone.sees(/^Not checked: name/);
    await phone.seesNo(/^All \d+ checks/);

    await phone.press('Reject');
    await phone.press('No hire cover');
    await expect(phone.field('Reason')).toHaveValue(/carrying passengers for payment/);
    await phone.answer('Close');

    await phone.press('Approve');
    await phone.press('All matches');
    for (const name of ['It covers carrying passengers', 'It covers any car']) {
      await expect(phone.button('Submit approval')).toBeDisabled();
      await phone.tapOn(phone.getByRole('checkbox', { name }));
    }
    await phone.expectAccessible();
    await phone.press('Submit approval');
    await phone.answer('Cancel');
    expect((await peter.get(`/documents/${id}`)).status).toBe('pending');
    await phone.press('Submit approval');
    await phone.answer('Approve anyway');
    await phone.sees('Insurance approved');
    expect((await peter.get(`/documents/${id}`)).status).toBe('valid');
  });
});

test('Review: a reviewer whom a colleague beats is told, and an older approval says what revoking it does', async ({
  people,
  openPhone,
}) => {
  const dana = await people.passenger();
  const { id } = await people.submitIdentity(dana);
  const phone = await openPhone(await people.staff(), { mode: 'staff', path: `/reviews/${id}` });
  await phone.press('Reject');
  await phone.press('Face differs');
  await people.decide(id);
  await phone.press('Submit rejection');
  await phone.sees('your rejection is not recorded');
  await expect(phone.field('Reason')).toHaveValue(/could not match your selfie/);

  await people.verify(dana);
  await phone.reload();
  await phone.sees('A later approval has replaced it.');
  await phone.press('Revoke approval');
  await phone.sees('does not stop them driving');
});

test('Wallet: a blurred photo is pointed out before it is sent, and a PDF is refused with a way on', async ({
  people,
  openPhone,
}) => {
  const dana = await people.passenger();
  await dana.post('/me/modes', { mode: 'driver' });
  const phone = await openPhone(dana, { mode: 'driver', path: '/wallet/add' });
  const photo = await drawDocument(policy);
  await phone.givePhotos('Gallery', photo, await sharp(photo).blur(9).toBuffer());
  await phone.sees('Photo 2 looks blurred');
  await phone.seesNo('Photo 1 looks blurred');
  await phone.press('Remove photo 2');
  await phone.seesNo('looks blurred');

  const pdf = { name: 'policy.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') };
  await phone.givePhotos('Gallery', pdf);
  await phone.sees('use a screenshot or photo');
});
