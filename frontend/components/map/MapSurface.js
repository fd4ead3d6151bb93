import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import { PlatformMap } from './PlatformMap';

// Google's map crashes an Android app that was built without a key. Expo Go brings its own.
export const showsStreets = () =>
  Platform.OS !== 'android' || isRunningInExpoGo() || Constants.expoConfig?.extra?.hasMapsKey;

/** Draws `scene`, moves to each new `target`, and calls `onSettle(view, byUser)` after a move. */
export const MapSurface = (props) =>
  showsStreets() ? <PlatformMap {...props} /> : <DrawnMap {...props} />;
