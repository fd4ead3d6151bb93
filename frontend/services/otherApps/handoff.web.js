import { mailLink, phoneLink } from '@ride/common/contactLinks.js';
import { geoLink } from './handoffLinks';

/** Resolves 'shared', 'copied' or 'dismissed'. Rejects if the browser allows none of them. */
export async function shareText(text) {
  if (navigator.share) {
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error.name === 'AbortError') return 'dismissed';
    }
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

// A browser does not say whether any app took the link.
async function open(link) {
  window.location.assign(link);
  return true;
}

export const writeEmail = (address) => open(mailLink(address));
export const dial = (number) => open(phoneLink(number));
export const openInMaps = (place) => open(geoLink(place));
