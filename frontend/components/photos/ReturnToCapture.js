import { useReturnToCapture } from '../../hooks/wallet/photos';

export function ReturnToCapture() {
  useReturnToCapture();
  return null;
}
