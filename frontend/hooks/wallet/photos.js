import { useRoute } from '@react-navigation/native';
import { isBlurred, SHARPNESS_SIDE } from '@ride/common/sharpness.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useToast } from '../../context/feedback';
import { deviceStore } from '../../services/storage/deviceStore';
import { choosePhotos, fetchImage, recoverPhotos, takePhoto } from '../../services/photos/photos';
import { thumbnailOf } from '../../services/photos/thumbnail';
import { useOpen } from '../screen/navigation';

// Names the screen that is waiting on the camera, in case the system kills the app meanwhile.
const WAITING_SCREEN = 'waitingForPhoto';

/** `take(options)` and `choose(options)` hand re-encoded photos to `onPhotos`. */
export function usePhotoPicker(onPhotos) {
  const { name, params } = useRoute();
  const toast = useToast();
  const [busy, setBusy] = useState(false);

  async function receive(picking) {
    setBusy(true);
    await picking.then((photos) => photos.length && onPhotos(photos), toast.error);
    await deviceStore.removeItem(WAITING_SCREEN);
    setBusy(false);
  }

  const launcher = (pick) => async (options) => {
    await deviceStore.write(WAITING_SCREEN, { name, params });
    await receive(pick(options));
  };

  const recover = useEffectEvent((waiting) => waiting?.name === name && receive(recoverPhotos()));
  useEffect(() => {
    deviceStore.read(WAITING_SCREEN).then((waiting) => recover(waiting));
  }, []);

  return { busy, take: launcher(takePhoto), choose: launcher(choosePhotos) };
}

/** At launch, returns to the form that was waiting on the camera. */
export function useReturnToCapture() {
  const open = useEffectEvent(useOpen());
  useEffect(() => {
    deviceStore
      .read(WAITING_SCREEN)
      .then((waiting) => waiting && open(waiting.name, waiting.params));
  }, []);
}

/** Judged on the phone, so it works offline and before anything is sent. */
export const useIsBlurred = (photo) =>
  useQuery({
    queryKey: ['blurred', photo.uri],
    queryFn: async () => isBlurred(await thumbnailOf(photo, SHARPNESS_SIDE)),
    networkMode: 'always',
    staleTime: 'static',
  }).data;

export const useStoredImage = (fileKey) =>
  useQuery({
    queryKey: ['files', fileKey],
    queryFn: () => fetchImage(`/files/${encodeURIComponent(fileKey)}`),
    // An image never changes, and every fetch by staff is an audit entry.
    staleTime: 'static',
    gcTime: 60_000,
  });
