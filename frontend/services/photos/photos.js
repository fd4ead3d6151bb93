import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { api } from '../server/api';
import { discardPhotos } from './photoFiles';

// Enough for small print, and quick to send on a weak signal.
const LONGEST_SIDE = 2000;

/** Drawing the pixels into a new file leaves the EXIF and GPS data behind. */
async function reencode(asset) {
  // JPEG has no transparency, so a transparent PNG would turn black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  let image = await ImageManipulator.manipulate(asset.uri).renderAsync();
  if (Math.max(image.width, image.height) > LONGEST_SIDE) {
    const side = image.width > image.height ? 'width' : 'height';
    image = await ImageManipulator.manipulate(asset.uri)
      .resize({ [side]: LONGEST_SIDE })
      .renderAsync();
  }
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  return { uri, type: `image/${format}` };
}

async function photosFrom(picking) {
  let assets = [];
  try {
    assets = (await picking)?.assets ?? [];
    const photos = [];
    // One at a time: several decoded camera photos at once can exhaust a phone's memory.
    for (const asset of assets) photos.push(await reencode(asset));
    return photos;
  } catch (cause) {
    throw new Error('That file could not be read as a photo. Choose a JPEG or PNG.', { cause });
  } finally {
    discardPhotos(assets);
  }
}

/** Resolves to `[{uri, type}]`, empty if the person backs out. */
export async function takePhoto({ facing = 'back' } = {}) {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new Error('Allow the camera in your phone’s settings, or choose a photo instead.');
  }
  return photosFrom(ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType: facing }));
}

/** Browsers ignore `limit`, so the caller may get more than it asked for. */
export const choosePhotos = ({ limit = 1 } = {}) =>
  photosFrom(
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),
  );

/** The photo that was being taken when Android killed the app to free memory. */
export const recoverPhotos = () => photosFrom(ImagePicker.getPendingResultAsync());

/** A stored image as a data URI, so that it lives in memory only and has no address to share. */
export async function fetchImage(path) {
  const blob = await api.blob(path);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
