import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const TAG = 'ride';

// A device may refuse, as on a low battery. Its screen then sleeps as usual.
const ignoreRefusal = () => {};

/** Keeps the screen on. Returns a way to stop. */
export function keepScreenAwake() {
  const hold = () => activateKeepAwakeAsync(TAG).catch(ignoreRefusal);
  hold();
  // A browser lets go whenever the page is hidden.
  const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
  return () => {
    returns.remove();
    deactivateKeepAwake(TAG).catch(ignoreRefusal);
  };
}
