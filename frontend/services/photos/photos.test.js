import { mockPhone } from '../../test/phone';
import { isBlurred, SHARPNESS_SIDE } from '@ride/common/sharpness.js';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { encode } from 'jpeg-js';
import { openDraft } from '../storage/drafts';
import { choosePhotos, recoverPhotos, takePhoto } from './photos';
import { thumbnailOf } from './thumbnail';

const REENCODED = { uri: 'file:///cache/ImageManipulator/1-1500x2000.jpeg', type: 'image/jpeg' };

function picks(launcher, ...assets) {
  assets.forEach(({ uri }) => mockPhone.files.add(uri));
  launcher.mockResolvedValueOnce({ canceled: false, assets });
}

test('Wallet: a photo reported as just "image" is re-encoded, and the original with its EXIF is deleted', async () => {
  picks(ImagePicker.launchCameraAsync, {
    uri: 'file:///cache/ImagePicker/IMG_1.JPG',
    type: 'image',
  });
  expect(await takePhoto({ facing: 'front' })).toEqual([REENCODED]);
  expect(ImagePicker.launchCameraAsync.mock.calls[0][0].cameraType).toBe('front');
  expect([...mockPhone.files]).toEqual([REENCODED.uri]);
});

test('a PNG stays a PNG, and a file in the person’s library is never deleted', async () => {
  picks(ImagePicker.launchImageLibraryAsync, {
    uri: 'file:///library/scan.png',
    mimeType: 'image/png',
  });
  expect(await choosePhotos()).toMatchObject([{ type: 'image/png' }]);
  expect(mockPhone.files).toContain('file:///library/scan.png');
});

test('backing out of the camera or the gallery gives nothing', async () => {
  expect([await takePhoto(), await choosePhotos()]).toEqual([[], []]);
});

test('a refused camera is never opened, and the gallery needs no permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(takePhoto()).rejects.toThrow('Allow the camera');
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  picks(ImagePicker.launchImageLibraryAsync, { uri: 'file:///cache/ImagePicker/IMG_2.HEIC' });
  expect(await choosePhotos({ limit: 3 })).toEqual([REENCODED]);
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
});

test('a camera or gallery that does not open says so, and blames no file', async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error('No activity for the intent'));
  await expect(takePhoto()).rejects.toThrow('The camera could not be opened');
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error('Failed to read the image'));
  await expect(choosePhotos()).rejects.toThrow('No photo could be fetched');
});

test('a PDF is refused with a way on, and leaves no copy of it or of the photos beside it', async () => {
  const assets = ['IMG_3.JPG', 'policy.pdf'].map((name) => ({
    uri: `file:///cache/ImagePicker/${name}`,
  }));
  picks(ImagePicker.launchImageLibraryAsync, ...assets);
  await expect(choosePhotos()).rejects.toThrow('use a screenshot or photo');
  expect(mockPhone.files.size).toBe(0);
});

test('a photo taken while the system had ended the app is recovered', async () => {
  expect(await recoverPhotos()).toEqual([]);
  picks(ImagePicker.getPendingResultAsync, { uri: 'file:///cache/ImagePicker/IMG_4.JPG' });
  expect(await recoverPhotos()).toEqual([REENCODED]);
});

test.each([
  ['hard stripes are sharp', (x) => (x % 32 < 16 ? 30 : 220), false],
  ['soft stripes are blurred', (x) => 125 + 95 * Math.sin(x / 5), true],
])('in a thumbnail, %s, and its file is deleted', async (_, greyAt, blurred) => {
  const side = 96;
  const data = Uint8Array.from({ length: 4 * side * side }, (_byte, at) =>
    greyAt((Math.floor(at / 4) % side) + Math.floor(at / 4 / side)),
  );
  const uri = 'file:///cache/ImageManipulator/small.jpeg';
  const base64 = encode({ data, width: side, height: side }, 95).data.toString('base64');
  mockPhone.files.add(uri);
  const image = {
    width: side,
    height: side,
    saveAsync: async (asked) => ({ uri, ...(asked.base64 && { base64 }) }),
  };
  jest
    .spyOn(ImageManipulator, 'manipulate')
    .mockReturnValueOnce({ renderAsync: async () => image });

  expect(isBlurred(await thumbnailOf(REENCODED, SHARPNESS_SIDE))).toBe(blurred);
  expect(mockPhone.files.size).toBe(0);
});

test('a draft keeps the photos that still exist, and deletes them when discarded', async () => {
  const lost = { uri: 'file:///cache/ImageManipulator/lost.jpeg' };
  mockPhone.files.add(REENCODED.uri);
  await (
    await openDraft('sample')
  ).update({ values: { issuer: 'DVLA', photos: [lost, REENCODED] } });

  const draft = await openDraft('sample');
  expect(draft.read().values).toEqual({ issuer: 'DVLA', photos: [REENCODED] });
  await draft.discard();
  expect(mockPhone.files.size).toBe(0);
  expect((await openDraft('sample')).read()).toEqual({});
});
