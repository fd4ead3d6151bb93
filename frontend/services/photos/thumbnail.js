import { SaveFormat } from 'expo-image-manipulator';
import decodeJpeg from 'jpeg-js/lib/decoder';
import { discardPhotos } from './photoFiles';
import { renderWithin } from './photos';

/** The RGBA pixels of a photo made this small. A phone hands pixels over only as a file. */
export async function thumbnailOf({ uri }, side) {
  const image = await renderWithin(uri, side);
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95, base64: true });
  discardPhotos([saved]);
  const bytes = Uint8Array.from(atob(saved.base64), (sign) => sign.charCodeAt(0));
  return decodeJpeg(bytes, { useTArray: true });
}
