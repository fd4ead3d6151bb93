import { useToast } from '../../context/feedback';
import { shareText } from '../../services/otherApps/handoff';

/** `share(text)` hands a trip's details to another app, or copies them where there is none. */
export function useShareTrip() {
  const toast = useToast();
  return (text) =>
    shareText(text).then((outcome) => {
      if (outcome === 'copied')
        toast.show({ title: 'Trip details copied', body: 'Paste them into any message.' });
    }, toast.error);
}
