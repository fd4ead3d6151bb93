import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const MIME_TYPE = 'application/json';

// The share sheet has "Save to Files", and is done with the copy when it closes.
async function share(name, json) {
  const copy = new File(Paths.cache, name);
  try {
    copy.write(json);
    await shareAsync(copy.uri, { UTI: 'public.json' });
    return false;
  } finally {
    if (copy.exists) copy.delete();
  }
}

// Android's share sheet cannot always save, and would need the copy left behind in the cache.
async function saveToFolder(name, json) {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  folder?.createFile(name, MIME_TYPE).write(json);
  return Boolean(folder);
}

/** Hands a file to the person, and keeps no copy. Resolves true if it is known to be saved. */
export const saveJsonFile = (name, json) =>
  Platform.OS === 'android' ? saveToFolder(name, json) : share(name, json);
