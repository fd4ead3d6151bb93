import { mailLink, phoneLink } from '@ride/common/contactLinks.js';
import { Linking, Platform, Share } from 'react-native';
import { appleMapsLink, geoLink } from './handoffLinks';
import { whileSystemShows } from './systemSheet';

/** Resolves 'shared' or 'dismissed'. Android does not tell them apart, and says 'shared'. */
export async function shareText(text) {
  const { action } = await whileSystemShows(Share.share({ message: text }));
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

/** Resolves false when the device has no app for the link. */
const open = (link) =>
  Linking.openURL(link).then(
    () => true,
    () => false,
  );

export const writeEmail = (address) => open(mailLink(address));
export const dial = (number) => open(phoneLink(number));

export const openInMaps = (place) =>
  open(Platform.OS === 'ios' ? appleMapsLink(place) : geoLink(place));
