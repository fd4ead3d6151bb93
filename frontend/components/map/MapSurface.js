import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap, ZOOM_BUTTONS_WIDTH } from './DrawnMap';
import { PlatformMap } from './PlatformMap';

// Google's map crashes an Android app that was built without a key, and is black in Expo Go.
const hasPlatformMap = () =>
  Platform.OS !== 'android' || (!isRunningInExpoGo() && Constants.expoConfig?.extra?.hasMapsKey);

/** How much of the right edge the surface's own buttons cover. */
export const controlsWidth = () => (hasPlatformMap() ? 0 : ZOOM_BUTTONS_WIDTH);

/**
 * Draws `scene` and moves to each new `target`. Calls `onGrab()` as the user starts to move it,
 * `onSettle(view, byUser)` after any move, and `onBare(isBare)` when it knows if it shows streets.
 */
export const MapSurface = (props) =>
  hasPlatformMap() ? <PlatformMap {...props} /> : <DrawnMap {...props} />;
