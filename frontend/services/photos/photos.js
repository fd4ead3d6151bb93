import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { whileSystemShows } from '../otherApps/systemSheet';
import { api } from '../server/api';
import { discardPhotos } from './photoFiles';

// Enough for small print, and quick to send on a weak signal.
const LONGEST_SIDE = 2000;

/** A picture's pixels, shrunk if a side is longer than this. */
export async function renderWithin(uri, longestSide) {
  const image = await ImageManipulator.manipulate(uri).renderAsync();
  if (Math.max(image.width, image.height) <= longestSide) return image;
  const side = image.width > image.height ? 'width' : 'height';
  return ImageManipulator.manipulate(uri)
    .resize({ [side]: longestSide })
    .renderAsync();
}

/** Drawing the pixels into a new file leaves the EXIF and GPS data behind. */
async function reencode(asset) {
  // JPEG has no transparency, so a transparent PNG would turn black.
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await renderWithin(asset.uri, LONGEST_SIDE);
  const { uri } = await image.saveAsync({ format, compress: 0.85 });
  return { uri, type: `image/${format}` };
}

// Phones and Safari decode the iPhone's format, but other browsers cannot.
const whyUnreadable = ({ mimeType, fileName }) =>
  /[./]hei[cf]\b/i.test(`${mimeType} ${fileName}`)
    ? 'HEIC photos cannot be opened here. Save it as a JPEG or PNG, or use a screenshot of it.'
    : 'That file could not be read as a photo. Choose a JPEG or PNG, or use a screenshot or photo of each page.';

/** `failure` is what to say if the picker itself fails. */
async function photosFrom(picking, failure) {
  const picked = await whileSystemShows(picking).catch((cause) => {
    throw new Error(failure, { cause });
  });
  const assets = picked?.assets ?? [];
  const photos = [];
  try {
    // One at a time: several decoded camera photos at once can exhaust a phone's memory.
    for (const asset of assets) photos.push(await reencode(asset));
    return photos;
  } catch (cause) {
    discardPhotos(photos);
    throw new Error(whyUnreadable(assets[photos.length]), { cause });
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
  return photosFrom(
    ImagePicker.launchCameraAsync({ mediaTypes: ['images'], cameraType: facing }),
    'The camera could not be opened. Choose a photo instead.',
  );
}

/** Browsers ignore `limit`, so the caller may get more than it asked for. */
export const choosePhotos = ({ limit = 1 } = {}) =>
  photosFrom(
    ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    }),
    'No photo could be fetched from the gallery. For a PDF or HEIC file, use a screenshot or photo of each page.',
  );

/** The photo that was being taken when Android killed the app to free memory. */
export const recoverPhotos = () =>
  photosFrom(ImagePicker.getPendingResultAsync(), 'The photo was lost. Please take it again.');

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
