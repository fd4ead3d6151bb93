import { Directory, File, Paths } from 'expo-file-system';

const PHOTO_FOLDERS = ['ImagePicker', 'ImageManipulator'];

function remove(entry) {
  if (entry.exists) entry.delete();
}

export async function attachPhoto(body, field, { uri, type }) {
  body.append(field, { uri, type, name: 'photo' });
}

/** The system may empty the cache folder while a draft waits. */
export const photoExists = async ({ uri }) => new File(uri).exists;

/** Removes the app's own copies, and never a file in the person's library. */
export const discardPhotos = (photos) =>
  photos
    .filter(({ uri }) => uri.startsWith(Paths.cache.uri))
    .forEach(({ uri }) => remove(new File(uri)));

export const discardEveryPhoto = () =>
  PHOTO_FOLDERS.forEach((name) => remove(new Directory(Paths.cache, name)));
