import { useWallet } from '../../hooks/wallet/documents';
import { useVerification } from '../../hooks/wallet/identity';
import { useInbox } from '../../hooks/account/notifications';

/** Loads a person's records at launch, so they are on the phone before the signal goes. */
export function KeepForOffline() {
  useWallet();
  useVerification();
  useInbox();
  return null;
}
