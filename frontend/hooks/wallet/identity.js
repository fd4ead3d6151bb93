import { useUser } from '../../context/session';
import { isBeingChecked, standingOf } from '../../utils/identity';
import { useApiQuery } from '../server/api';
import { useUpload } from '../server/uploads';

const PARTNER_POLL_MS = 1500;

export const useVerification = () =>
  useApiQuery('/me/verification', {
    keep: true,
    // The end of the automatic checks sends no notification.
    refetchInterval: ({ state }) => state.data?.submission?.status === 'pending' && PARTNER_POLL_MS,
  });

/** The user's verification status, or that of a submission which may yet mend it. */
export function useIdentityState() {
  const { verificationStatus } = useUser();
  const { data } = useVerification();
  if (data?.status !== verificationStatus) return verificationStatus;
  const awaited = data.status !== 'approved' && isBeingChecked(data.submission?.status);
  return awaited ? data.submission.status : standingOf(data).state;
}

export const useSubmitIdentity = (options) =>
  useUpload((values, upload) => upload('/verifications', values), {
    refreshes: ['/me'],
    ...options,
  });
