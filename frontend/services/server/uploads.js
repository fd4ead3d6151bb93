import { attachPhoto } from '../photos/photoFiles';
import { api } from './api';

/** Posts the values as a form, and each array among them as photos. */
export async function uploadForm(path, values, options) {
  const body = new FormData();
  for (const [field, value] of Object.entries(values)) {
    if (!Array.isArray(value)) body.append(field, value);
    else for (const photo of value) await attachPhoto(body, field, photo);
  }
  return api.post(path, body, options);
}
