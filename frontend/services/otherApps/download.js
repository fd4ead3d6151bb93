import { api } from '../server/api';
import { saveFile } from './saveFile';

/** Saves a reply byte for byte, as `{name, mimeType}`. Resolves true if it is known to be saved. */
export const saveDownload = async (path, params, file) =>
  saveFile(await api.bytes(path, params), file);
