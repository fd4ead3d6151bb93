import { deviceStore } from './deviceStore';
import { discardPhotos, photoExists } from '../photos/photoFiles';

const PREFIX = 'draft.';

// In a draft's values, every array is a list of photos.
const photoListsIn = (values = {}) =>
  Object.entries(values).filter(([, value]) => Array.isArray(value));

async function dropLostPhotos(values) {
  for (const [field, photos] of photoListsIn(values)) {
    const found = await Promise.all(photos.map(photoExists));
    values[field] = photos.filter((_photo, index) => found[index]);
  }
}

/** A half-filled form that outlives the app being closed or killed. */
export async function openDraft(name) {
  const key = PREFIX + name;
  let contents = (await deviceStore.read(key)) ?? {};
  await dropLostPhotos(contents.values);
  return {
    name,
    read: () => contents,
    update(changes) {
      contents = { ...contents, ...changes };
      return deviceStore.write(key, contents);
    },
    discard() {
      discardPhotos(photoListsIn(contents.values).flatMap(([, photos]) => photos));
      contents = {};
      return deviceStore.removeItem(key);
    },
  };
}

/** Every draft whose name starts like this. */
export async function openDrafts(start) {
  const keys = (await deviceStore.names()).filter((key) => key.startsWith(PREFIX + start));
  return Promise.all(keys.map((key) => openDraft(key.slice(PREFIX.length))));
}
