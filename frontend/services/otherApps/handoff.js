import { Linking, Platform, Share } from 'react-native';
import { appleMapsLink, geoLink, phoneLink } from './handoffLinks';

/** Resolves 'shared' or 'dismissed'. Android does not tell them apart, and says 'shared'. */
export async function shareText(text) {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'dismissed' : 'shared';
}

/** Resolves false when the device has no app for the link. */
const open = (link) =>
  Linking.openURL(link).then(
    () => true,
    () => false,
  );

export const dial = (number) => open(phoneLink(number));

export const openInMaps = (place) =>
  open(Platform.OS === 'ios' ? appleMapsLink(place) : geoLink(place));
