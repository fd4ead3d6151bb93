import { useReturnToCapture } from '../../hooks/photos';

export function ReturnToCapture() {
  useReturnToCapture();
  return null;
}
