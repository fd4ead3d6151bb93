import { useState } from 'react';
import { uploadForm } from '../../services/server/uploads';
import { useWrite } from './api';

/** A `useWrite` with `progress`. `send` also gets an `uploadForm` that reports to it. */
export function useUpload(send, options) {
  const [progress, setProgress] = useState(0);

  const write = useWrite((input) => {
    setProgress(0);
    return send(input, (path, values, request) =>
      uploadForm(path, values, { ...request, onProgress: setProgress }),
    );
  }, options);

  return { ...write, progress };
}
