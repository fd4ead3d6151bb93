import { useApiQuery } from '../server/api';
import { useUpload } from '../server/uploads';

const PARTNER_POLL_MS = 1500;

export const useVerification = () =>
  useApiQuery('/me/verification', {
    keep: true,
    // The end of the automatic checks sends no notification.
    refetchInterval: ({ state }) => state.data?.status === 'pending' && PARTNER_POLL_MS,
  });

export const useSubmitIdentity = (options) =>
  useUpload((values, upload) => upload('/verifications', values), {
    refreshes: ['/me'],
    ...options,
  });
