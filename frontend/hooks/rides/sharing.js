import { useToast } from '../../context/feedback';
import { shareText } from '../../services/otherApps/handoff';
import { api } from '../../services/server/api';
import { setCached, useWrite } from '../server/api';

/** `share(text)` hands a trip's details to another app, or copies them where there is none. */
export function useShareTrip() {
  const toast = useToast();
  return (text) =>
    shareText(text).then((outcome) => {
      if (outcome === 'copied')
        toast.show({ title: 'Trip details copied', body: 'Paste them into any message.' });
    }, toast.error);
}

/** Takes 'post' to make the link that follows a ride, and 'delete' to withdraw it. */
export const useFollowLink = (rideId) =>
  useWrite((method) => api[method](`/rides/${rideId}/follow-link`), {
    whileInactive: true,
    onSuccess: (link) =>
      setCached(`/rides/${rideId}`, (ride) => ({ ...ride, hasFollowLink: Boolean(link?.url) })),
  });
