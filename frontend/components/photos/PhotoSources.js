import { Button, Inline } from '../ui';

/**
 * The gallery and camera buttons of a `usePhotoPicker`. The gallery gives up to `limit` photos, and
 * the camera opens `facing` front or back. `small` is for within a form, beside its main action.
 */
export function PhotoSources({ picker, limit, facing, small, disabled = picker.busy }) {
  const look = { grow: true, small, disabled };
  return (
    <Inline>
      <Button
        {...look}
        variant="secondary"
        icon="image-outline"
        label="Gallery"
        onPress={() => picker.choose({ limit })}
      />
      <Button
        {...look}
        variant={small ? 'secondary' : 'primary'}
        icon="camera-outline"
        label="Camera"
        onPress={() => picker.take({ facing })}
      />
    </Inline>
  );
}
