import { mockPhone } from '../../test/phone';
import * as ImagePicker from 'expo-image-picker';
import { openDraft } from '../storage/drafts';
import { choosePhotos, takePhoto } from './photos';

const REENCODED = { uri: 'file:///cache/ImageManipulator/1500x2000.jpeg', type: 'image/jpeg' };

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

test('backing out gives nothing, and each refusal names its cause', async () => {
  expect(await takePhoto()).toEqual([]);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(takePhoto()).rejects.toThrow('Allow the camera');
  picks(ImagePicker.launchImageLibraryAsync, { uri: 'file:///cache/ImagePicker/policy.pdf' });
  await expect(choosePhotos()).rejects.toThrow('could not be read as a photo');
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
