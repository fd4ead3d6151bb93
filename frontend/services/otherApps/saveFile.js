import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { whileSystemShows } from './systemSheet';

// The share sheet has "Save to Files", and is done with the copy when it closes.
async function share(bytes, { name }) {
  const copy = new File(Paths.cache, name);
  try {
    copy.write(bytes);
    await whileSystemShows(shareAsync(copy.uri));
    return false;
  } finally {
    if (copy.exists) copy.delete();
  }
}

// Android's share sheet cannot always save, and would need the copy left behind in the cache.
async function saveToFolder(bytes, { name, mimeType }) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  folder?.createFile(name, mimeType).write(bytes);
  return Boolean(folder);
}

/** Hands a file to the person, and keeps no copy. Resolves true if it is known to be saved. */
export const saveFile = (bytes, file) =>
  Platform.OS === 'android' ? saveToFolder(bytes, file) : share(bytes, file);
