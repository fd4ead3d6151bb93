import { useDocuments } from '../../hooks/documents';
import { useVerification } from '../../hooks/identity';
import { useInbox } from '../../hooks/notifications';

/** Loads a person's records at launch, so they are on the phone before the signal goes. */
export function KeepForOffline() {
  useDocuments();
  useVerification();
  useInbox();
  return null;
}
