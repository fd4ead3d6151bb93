import sharp from 'sharp';
import { drawDocument } from '../backend/src/seeds/specimens.js';
import { PHOTO } from '../backend/test/support/people.js';
import { expect, test as base } from './support/fixtures.js';
import { fillInDocument, sendWithoutPhotos } from './support/journeys.js';
import { loseReply } from './support/sweeps.js';

const ADD_LICENCE = { path: '/wallet/add?type=licence' };

// Every test starts with a new account on the form for a licence.
const test = base.extend({
  owner: ({ people }, use) => people.passenger().then(use),
  phone: ({ openPhone, owner }, use) => openPhone(owner, ADD_LICENCE).then(use),
});

test('bad input is named beside its field, and the form keeps what was typed', async ({
  owner,
  phone,
  service,
}) => {
  await phone.fillIn({
    Issuer: 'Sample Authority',
    'Issue date': service.dateIn(20),
    'Expiry date': service.dateIn(10),
  });
  await phone.press('Send for review');
  await phone.sees('Number is required.');
  await phone.sees('The expiry date cannot be before the issue date.');
  await phone.sees('Add at least one photo.');
  await phone.expectAccessible();

  // The browser's own language decides whether the day or the month comes first.
  await phone.field('Issue date').clear();
  await phone.field('Issue date').pressSequentially('02302024');
  await phone.field('Issuer').focus();
  await phone.sees('Issue date must be a real date.');

  await phone.givePhotos('Gallery', Buffer.from('%PDF-1.7 not a photo'));
  await phone.sees('screenshot or photo');
  const heic = { name: 'IMG_2.HEIC', mimeType: 'image/heic', buffer: Buffer.from('ftypheic') };
  await phone.givePhotos('Gallery', heic);
  await phone.sees('HEIC photos cannot be opened here. Save it as a JPEG or PNG');
  await phone.givePhotos('Gallery', PHOTO, PHOTO, PHOTO, PHOTO, PHOTO);
  await phone.sees('A document takes up to 4 photos');
  await phone.sees('Photos (4 of 4)');

  await expect(phone.field('Issuer')).toHaveValue('Sample Authority');
  expect(await owner.get('/documents')).toEqual([]);
});

test('Wallet: a sideways IMG_1.JPG leaves the phone upright and without its metadata', async ({
  owner,
  phone,
  service,
}) => {
  const sideways = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'teal' },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Copyright: 'Private camera note' } })
    .jpeg()
    .toBuffer();
  await fillInDocument(phone, service, { photos: [sideways] });

  const prepared = await phone
    .getByAltText('Photo 1')
    .evaluate(async ({ src }) => (await fetch(src)).text());
  expect(sideways.includes('Private camera note')).toBe(true);
  expect(prepared).not.toContain('Private camera note');

  await phone.press('Send for review');
  await phone.sees('Pending review');
  const [{ fileKeys }] = await owner.get('/documents');
  const { body } = await owner.call('GET', `/files/${fileKeys[0]}`);
  const { width, height, exif } = await sharp(body).metadata();
  expect({ width, height, exif }).toEqual({ width: 1000, height: 2000, exif: undefined });
});

test('Wallet: the app is killed while the camera is open, and the form comes back filled in', async ({
  phone,
}) => {
  await phone.fillIn({
    Issuer: 'Sample Authority',
    Number: 'AB 123456',
    'Issue date': '2024-02-29',
  });
  await Promise.all([phone.waitForEvent('filechooser'), phone.press('Camera')]);

  await phone.goto('/');
  await phone.sees('We kept your draft.');
  await expect(phone.field('Number')).toHaveValue('AB 123456');
  await expect(phone.field('Issue date')).toHaveValue('2024-02-29');

  await phone.press('Start again');
  await expect(phone.field('Number')).toHaveValue('');
});

test('Wallet: edits and photos made after a lost reply are sent, and nothing is replaced unasked', async ({
  owner,
  phone,
  service,
}) => {
  const held = async () =>
    (await owner.get('/documents')).map((one) => [one.issuer, one.status, one.fileKeys.length]);
  await fillInDocument(phone, service, { Issuer: 'First' });
  await loseReply('POST /documents', phone.button('Send for review'), { retry: false });
  await phone.sees('The server could not be reached');

  await phone.fillIn({ Issuer: 'Second' });
  // Once the photos have arrived, the app cannot even ask about them.
  await phone.route('**/api/documents/*', async (route) => {
    const [{ hasPhotos }] = await owner.get('/documents');
    await (hasPhotos ? route.abort() : route.continue());
  });
  await loseReply('POST /documents/:id/files', phone.button('Try again'), { retry: false });
  await expect(phone.button('Try again')).toBeEnabled();
  await phone.unrouteAll();
  expect(await held()).toEqual([['Second', 'pending', 1]]);

  await phone.givePhotos('Gallery', PHOTO);
  await phone.sees('Photos (2 of 4)');
  await phone.fillIn({ Issuer: 'Third' });
  await phone.press('Try again');
  await phone.sees('Your first try arrived');
  await phone.expectAccessible();
  expect(await held()).toEqual([['Second', 'pending', 1]]);

  await phone.answer('Send');
  await phone.sees('Pending review');
  expect(await held()).toEqual([
    ['Third', 'pending', 2],
    ['Second', 'archived', 1],
  ]);

  await phone.goto(ADD_LICENCE.path);
  await expect(phone.field('Number')).toHaveValue('');
});

test('a document left without photos is finished from the wallet', async ({
  owner,
  phone,
  service,
}) => {
  await fillInDocument(phone, service);
  await sendWithoutPhotos(phone);

  // A browser keeps no photos across a reload.
  await phone.goto('/wallet');
  await phone.sees('Sample Authority · 0 photos');
  await phone.press('Discard');
  await phone.answer('Discard');
  await phone.press(/Needs photos/);
  await phone.press('Add photos');
  await phone.givePhotos('Gallery', PHOTO, PHOTO);
  await phone.sees('Photos (2 of 4)');
  await phone.press('Send for review');
  await expect(phone.button('Zoom in on Photo 2')).toBeVisible();
  expect(await owner.get('/documents')).toHaveLength(1);
});

const heldBy = async (owner) =>
  (await owner.get('/documents')).map((one) => [one.type, one.status, one.fileKeys.length]);

test('after a cut upload and Back, the wallet has the paper and its photos, and sends it once', async ({
  owner,
  phone,
  service,
}) => {
  await phone.goto('/wallet');
  await phone.press('Add document');
  await fillInDocument(phone, service, { type: 'Licence', photos: [PHOTO, PHOTO] });
  await sendWithoutPhotos(phone);
  await phone.press('Back');

  await phone.sees('Not sent');
  await expect(phone.getByAltText('Unsent photo 2')).toBeVisible();
  await phone.seesNo('Needs photos');
  await phone.expectAccessible();
  await phone.press('Send again');
  await phone.sees('Pending review');
  await phone.seesNo('Not sent');
  expect(await heldBy(owner)).toEqual([['licence', 'pending', 2]]);
});

test('after a lost reply, the next paper starts blank and leaves the first alone', async ({
  owner,
  people,
  phone,
  service,
}) => {
  await people.addVehicle(owner);
  await phone.goto('/wallet');
  await phone.press('Add document');
  await fillInDocument(phone, service, { type: 'Insurance', vehicle: /^Toyota/ });
  await phone.route('**/api/documents/*', (route) => route.abort());
  await loseReply('POST /documents/:id/files', phone.button('Send for review'), { retry: false });
  await expect(phone.button('Try again')).toBeEnabled();
  await phone.unrouteAll();
  await phone.press('Back');
  await phone.sees('Pending review');
  await phone.seesNo('Not sent');

  await phone.press('Add document');
  await phone.sees('Photos (0 of 4)');
  await fillInDocument(phone, service, { type: /^Vehicle inspection/, vehicle: /^Toyota/ });
  await phone.press('Send for review');
  await expect
    .poll(() => heldBy(owner))
    .toEqual([
      ['vehicle_inspection', 'pending', 1],
      ['insurance', 'pending', 1],
    ]);
});

test('a reading fills only what is blank, warns of a social policy, and is never waited for', async ({
  owner,
  people,
  phone,
  service,
}) => {
  await people.addVehicle(owner, { plate: 'kx21-trv' });
  const dates = { issueDate: service.dateIn(-9), expiryDate: service.dateIn(355) };
  const use = { hireUse: 'differs', hireUseWords: 'Excluding hire or reward' };
  const asked = [];
  await phone.route('**/api/document-readings', (route) => asked.push(route));
  await phone.goto('/wallet/add?type=insurance');
  await phone.sees('It must cover carrying passengers for payment');
  await phone.givePhotos('Gallery', PHOTO);
  await phone.sees('Reading your photos');
  await phone.fillIn({ Issuer: 'Sample Mutual', Number: 'TYPED 1' });
  await phone.field('First day of cover').pressSequentially('01');

  await asked[0].fulfill({
    json: { data: { number: 'READ 2', plate: 'KX21 TRV', ...dates, ...use } },
  });
  await phone.sees('It says: “Excluding hire or reward”');
  await expect(phone.button('Vehicle: Toyota Prius, KX21-TRV')).toBeVisible();
  await expect(phone.field('Last whole day of cover')).toHaveValue(dates.expiryDate);
  await expect(phone.field('Number')).toHaveValue('TYPED 1');
  await expect(phone.field('First day of cover')).toHaveValue('');
  await expect(phone.text('Read from the photo')).toHaveCount(2);
  await phone.expectAccessible();

  await phone.fillIn({ 'First day of cover': service.dateIn(-1) });
  await phone.givePhotos('Gallery', PHOTO);
  await phone.sees('Reading your photos');
  await phone.press('Send for review');
  await phone.sees('Pending review');
  expect((await owner.get('/documents'))[0]).toMatchObject({
    numberMasked: '••••PED1',
    readFromPhoto: ['expiryDate', 'vehicleId'],
  });
});

test('a reading that fails can be asked for again', async ({ phone }) => {
  await phone.route('**/api/document-readings', (route) => route.abort());
  await phone.givePhotos('Gallery', PHOTO);
  await phone.sees('could not be read just now');

  await phone.route('**/api/document-readings', (route) =>
    route.fulfill({ json: { data: { number: 'READ 2' } } }),
  );
  await phone.press(/try again/);
  await expect(phone.field('Number')).toHaveValue('READ 2');
  await phone.seesNo('could not be read');
});

test.describe(() => {
  test.use({ ownService: { realPartner: true } });

  test('a clearly read renewal needs no typing, and stays for any car', async ({
    owner,
    people,
    phone,
    service,
  }) => {
    await expect(phone.field('Issuer')).toHaveValue('DVLA');
    const issuer = 'Sample Mutual';
    const old = await people.addDocument(owner, { type: 'insurance', issuer, days: 9 });
    const dates = { issueDate: service.dateIn(10), expiryDate: service.dateIn(374) };
    const printed = { title: 'Insurance', holder: 'Pat Sample', issuer, number: 'PH 4471 902' };

    await phone.goto(`/documents/${old.id}`);
    await phone.press('Renew');
    await phone.givePhotos('Gallery', await drawDocument({ ...printed, ...dates }));
    await expect(phone.field('Number')).toHaveValue(/1 ?902$/, { timeout: 20_000 });
    await phone.press('Send for review');
    await phone.sees('Its renewal is still waiting for review.');
    expect((await owner.get('/documents'))[0]).toMatchObject({
      ...dates,
      issuer,
      vehicleId: null,
      readFromPhoto: ['number', 'issueDate', 'expiryDate'],
    });
  });
});
