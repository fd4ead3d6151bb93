import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { multipart } from './support/client.js';
import { PHOTO } from './support/people.js';
import { assertHas, refused, useService } from './support/suite.js';

const { service, people } = await useService({ onDisk: true });
const owner = await people.passenger();
const folder = path.join(service.dataDir, 'files');

const SAMPLES = new URL('../../../shared/samples/images/', import.meta.url);
const withSamples = { skip: !existsSync(SAMPLES) && 'the sample photos are not on this machine' };
const sample = (name) => readFile(new URL(name, SAMPLES));

const TEN_MB = 10 * 1024 * 1024;
const plain = (width, height, channels = 3, background = 'teal') =>
  sharp({ create: { width, height, channels, background } });

const newDocument = () =>
  owner.post('/documents', {
    type: 'other',
    issuer: 'Council',
    number: '1234',
    issueDate: '2030-01-01',
    expiryDate: '2031-01-01',
  });
const upload = ({ id }, form) => owner.call('POST', `/documents/${id}/files`, form);

/** Uploads an image and streams it back. */
async function roundTrip(files) {
  const { fileKeys } = await people.addDocument(owner, { files, outcome: null });
  const reply = await owner.call('GET', `/files/${fileKeys[0]}`);
  return { ...reply, key: fileKeys[0], image: await sharp(reply.body).metadata() };
}

async function assertStripped(original) {
  const { body, image } = await roundTrip(original);
  for (const kind of ['exif', 'xmp', 'iptc', 'orientation', 'comments']) {
    assert.equal(image[kind], undefined, kind);
  }
  for (const marker of ['Exif', 'eXIf', 'adobe.com']) assert.ok(!body.includes(marker), marker);
  return image;
}

test('acceptance check 8: a photo with GPS EXIF streams back with none', async () => {
  const gps = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } };
  for (const format of ['jpeg', 'png']) {
    const photo = await plain(80, 60).withExif(gps).toFormat(format).toBuffer();
    assert.ok((await sharp(photo).metadata()).exif);
    assertHas(await assertStripped(photo), { format, width: 80, height: 60 });
  }
});

test('acceptance check 8, with real photos', withSamples, async () => {
  for (const name of ['DSCN0010.jpg', 'BlueSquare.jpg', 'exif2c08.png', 'basn2c16.png']) {
    const photo = await sample(name);
    const { width, height } = await sharp(photo).metadata();
    assertHas(await assertStripped(photo), { width, height });
  }
  assertHas(await assertStripped(await sample('basn6a08.png')), { hasAlpha: true });
  assertHas(await assertStripped(await sample('Portrait_6.jpg')), { width: 1200, height: 1800 });
});

test('field case: a sideways photo with a rotation flag is stored upright', async () => {
  const whiteOnTheLeft = plain(40, 40, 3, 'white').extend({ right: 40, background: 'black' });
  const photo = await whiteOnTheLeft.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  assertHas(await assertStripped(photo), { width: 40, height: 80 });
  const pixels = await sharp((await roundTrip(photo)).body)
    .raw()
    .toBuffer();
  assert.ok(pixels.at(0) > 240 && pixels.at(-1) < 15, 'the white half is on top');
});

test('field case: a type of just "image" or a name like IMG_1.JPG is accepted by content', async () => {
  const png = await plain(8, 8).png().toBuffer();
  const form = new FormData();
  form.append('files', new Blob([PHOTO], { type: 'image' }), 'IMG_1.JPG');
  form.append('files', new Blob([png], { type: 'image/jpeg' }), '../../écran 1');
  const { data, error } = await upload(await newDocument(), form);
  assert.equal(error, undefined);
  const types = data.fileKeys.map(async (key) =>
    (await owner.call('GET', `/files/${key}`)).headers.get('content-type'),
  );
  assert.deepEqual(await Promise.all(types), ['image/jpeg', 'image/png']);
});

test('progressive, CMYK, grey, 16-bit and transparent images are all accepted', async () => {
  const variants = [
    plain(30, 20).jpeg({ progressive: true }),
    plain(30, 20).toColourspace('cmyk').jpeg(),
    plain(30, 20).toColourspace('b-w').jpeg(),
    plain(30, 20).toColourspace('rgb16').png(),
    plain(30, 20, 4, 'transparent').png(),
  ];
  for (const variant of variants) {
    const original = await variant.toBuffer();
    const { hasAlpha } = await sharp(original).metadata();
    assertHas((await roundTrip(original)).image, { width: 30, height: 20, hasAlpha });
  }
});

test('a PNG keeps its pixels, and is never stored larger than it was sent', async () => {
  const raw = { width: 600, height: 600, channels: 1 };
  const speckled = sharp(randomBytes(600 * 600), { raw });
  const png = await speckled.png({ palette: true, colours: 16, effort: 1 }).toBuffer();
  const { body } = await roundTrip(Buffer.concat([png, Buffer.from('Hidden after the end')]));
  assert.ok(body.length <= png.length && !body.includes('Hidden'));
  assert.ok((await sharp(body).raw().toBuffer()).equals(await sharp(png).raw().toBuffer()));
});

test('a PNG that has to be shrunk or turned becomes a JPEG, on white', async () => {
  const wide = plain(5000, 50, 4, 'transparent');
  const sideways = plain(80, 40, 4, 'transparent').withMetadata({ orientation: 6 });
  for (const [picture, width] of [
    [wide, 4096],
    [sideways, 40],
  ]) {
    const { body, image } = await roundTrip(await picture.png().toBuffer());
    assertHas(image, { format: 'jpeg', width });
    assert.ok((await sharp(body).raw().toBuffer())[0] > 250);
  }
});

test('a file that is not a whole JPEG or PNG is refused, and nothing of its upload remains', async () => {
  await roundTrip(PHOTO);
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const noisy = sharp({ create: { width: 300, height: 300, channels: 3, noise } });
  const cutShort = async (image) => (await image.toBuffer()).subarray(0, 9000);
  const faults = [
    [Buffer.from('%PDF-1.7\n'), 415, /not a JPEG or PNG/],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 415, /not a JPEG or PNG/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 415, /JPEG/],
    [Buffer.alloc(0), 415, /JPEG/],
    [await cutShort(noisy.clone().jpeg()), 400, /damaged or incomplete/],
    [await cutShort(noisy.clone().png()), 400, /damaged or incomplete/],
    [(await noisy.clone().png().toBuffer()).fill(7, 200_000, 200_100), 400, /damaged/],
    [Buffer.concat([PHOTO], 11 * 1024 * 1024), 413, /10 MB/],
    [Array(4).fill(PHOTO), 400, /at most 4 images/],
  ];
  const document = await newDocument();
  const stored = await readdir(folder);
  for (const [file, status, cause] of faults) {
    await refused(upload(document, multipart({ files: [PHOTO, file].flat() })), status, cause);
  }
  await refused(upload(document, multipart({ note: 'none' })), 400, /At least one image/);
  await refused(upload(document, multipart({ photo: PHOTO })), 400, /takes files/);
  await refused(upload(document, { files: [] }), 415, /multipart/);
  assert.deepEqual(await owner.get(`/documents/${document.id}`), document);
  assert.deepEqual(await readdir(folder), stored);
});

test('an image may be exactly 10 MB and 60 megapixels, and no more', async () => {
  const document = await newDocument();
  const send = (files) => upload(document, multipart({ files }));
  const ofSize = (width, height) => plain(width, height).jpeg({ optimiseCoding: false }).toBuffer();
  assert.equal((await send(Buffer.concat([PHOTO], TEN_MB))).status, 201);
  await refused(send(Buffer.concat([PHOTO], TEN_MB + 1)), 413, /10 MB/);
  assert.equal((await send(await ofSize(10_000, 6000))).status, 201);
  await refused(send(await ofSize(10_000, 6001)), 413, /60 megapixels/);
});

test('a fifth image is refused across uploads too', async () => {
  const document = await newDocument();
  await upload(document, multipart({ files: [PHOTO, PHOTO, PHOTO] }));
  await refused(upload(document, multipart({ files: [PHOTO, PHOTO] })), 400, /at most 4/);
  assert.equal((await upload(document, multipart({ files: PHOTO }))).data.fileKeys.length, 4);
  await refused(upload(document, multipart({ files: PHOTO })), 400, /at most 4/);
});

test('an upload that fails after its files are written leaves none behind', async () => {
  const document = await newDocument();
  const stored = await readdir(folder);
  await service.sql('alter table review_items add constraint out_of_order check (false) not valid');
  await assert.rejects(upload(document, multipart({ files: [PHOTO, PHOTO] })), /The 500 reply/);
  await service.sql('alter table review_items drop constraint out_of_order');
  assert.equal(service.loggedErrors.splice(0).length, 1);
  assert.deepEqual(await readdir(folder), stored);
});

test('a file is encrypted at rest, and private on disk and in caches', async () => {
  const [one, other] = [await roundTrip(PHOTO), await roundTrip(PHOTO)];
  const stored = await readFile(path.join(folder, one.key));
  for (let start = 0; start + 16 <= one.body.length; start += 16) {
    assert.ok(!stored.includes(one.body.subarray(start, start + 16)));
  }
  assert.notDeepEqual(stored, await readFile(path.join(folder, other.key)));
  for (const file of [path.join(folder, one.key), path.join(service.dataDir, 'secret.key')]) {
    if (process.platform !== 'win32') assert.equal((await stat(file)).mode & 0o077, 0);
  }
  assert.equal(one.headers.get('cache-control'), 'private, no-store');
  assert.equal(one.headers.get('x-content-type-options'), 'nosniff');
});

test('a file streams to its owner and, audited, to staff; a missing one is 404', async () => {
  const { key } = await roundTrip(PHOTO);
  const reviewer = await people.staff();
  await refused(people.stranger.call('GET', `/files/${key}?token=${owner.token}`), 401);
  await refused((await people.passenger()).call('GET', `/files/${key}`), 403);
  await reviewer.get(`/files/${key}`);
  const views = await (await people.admin()).get(`/audit-entries?targetId=${key}`);
  assert.equal(views.length, 1);
  assertHas(views[0], { action: 'file_view', actorId: reviewer.id, subjectId: owner.id });

  await refused(owner.call('GET', `/files/${randomUUID()}`), 404);
  await refused(owner.call('GET', '/files/..%2Fsecret.key'), 404);
});
