export async function attachPhoto(body, field, { uri }) {
  const response = await fetch(uri);
  body.append(field, await response.blob(), 'photo');
}

// A browser holds photos in memory only, so a reload keeps a draft's text but not its photos.
export const photoExists = ({ uri }) =>
  fetch(uri).then(
    () => true,
    () => false,
  );

export const discardPhotos = (photos) => photos.forEach(({ uri }) => URL.revokeObjectURL(uri));

export const discardEveryPhoto = () => {};
