import { useState } from 'react';
import { api } from '../../services/server/api';
import { attachPhoto } from '../../services/photos/photoFiles';
import { useWrite } from './api';

/**
 * A `useWrite` with `progress`. `send` also gets `upload(path, values, options)`, which posts
 * the values as a form, and each array among them as photos.
 */
export function useUpload(send, options) {
  const [progress, setProgress] = useState(0);

  const write = useWrite((input) => {
    setProgress(0);
    return send(input, async (path, values, request) => {
      const body = new FormData();
      for (const [field, value] of Object.entries(values)) {
        if (!Array.isArray(value)) body.append(field, value);
        else for (const photo of value) await attachPhoto(body, field, photo);
      }
      return api.post(path, body, { ...request, onProgress: setProgress });
    });
  }, options);

  return { ...write, progress };
}
