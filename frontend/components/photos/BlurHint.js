import { useIsBlurred } from '../../hooks/wallet/photos';
import { Banner } from '../ui';

/** Warns that a `photo`, called `name`, is blurred. It only advises: the photo can still be sent. */
export function BlurHint({ photo, name = 'This photo' }) {
  if (!useIsBlurred(photo)) return null;
  return (
    <Banner
      tone="warning"
      title={`${name} looks blurred`}
      message="A reviewer may reject it. Take it again in good light, holding the phone still."
    />
  );
}
