import { memo, use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { InViewContext } from '../../context/inView';

/**
 * Has a phone's screen reader say these words when they appear or change. A browser does that
 * for `aria-live` and `role="alert"`, but iOS ignores both, and so does a Text on Android.
 */
export const Announcement = memo(function Announcement({ words }) {
  const isHeard = use(InViewContext) && Platform.OS !== 'web';
  useEffect(() => {
    if (isHeard) AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }, [words, isHeard]);
  return null;
});
