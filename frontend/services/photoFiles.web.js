export async function attachPhoto(body, field, { uri }) {
  const response = await fetch(uri);
  body.append(field, await response.blob(), 'photo');
}

// A browser holds photos in memory only, so none outlives the page that a draft was written on.
export const photoExists = () => false;

export const discardPhotos = (photos) => photos.forEach(({ uri }) => URL.revokeObjectURL(uri));

export const discardEveryPhoto = () => {};
