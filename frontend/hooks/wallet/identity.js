import { useUser } from '../../context/session';
import { standingOf } from '../../utils/identity';
import { useApiQuery } from '../server/api';
import { useUpload } from '../server/uploads';

const PARTNER_POLL_MS = 1500;

export const useVerification = () =>
  useApiQuery('/me/verification', {
    keep: true,
    // The end of the automatic checks sends no notification.
    refetchInterval: ({ state }) => state.data?.submission?.status === 'pending' && PARTNER_POLL_MS,
  });

/** The user's verification status, with 'revoked' told apart from 'rejected'. */
export function useIdentityState() {
  const { verificationStatus } = useUser();
  const { data } = useVerification();
  return data?.status === verificationStatus ? standingOf(data).state : verificationStatus;
}

export const useSubmitIdentity = (options) =>
  useUpload((values, upload) => upload('/verifications', values), {
    refreshes: ['/me'],
    ...options,
  });
