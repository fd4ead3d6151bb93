import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState } from 'react-native';
import sound from '../../assets/ride_request.wav';

/** Loops the sound of a request, over music or spoken directions. Returns a way to stop. */
export function startRinging() {
  let player = createAudioPlayer(sound);
  player.loop = true;
  function play() {
    try {
      player?.play();
    } catch {
      // iOS refuses in the background and during a call.
    }
  }
  const returns = AppState.addEventListener('change', (state) => state === 'active' && play());
  // A driver who is online means to be called, so the app's own switch mutes it, not the phone's.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).then(play, play);
  return () => {
    returns.remove();
    player.pause();
    player.remove();
    player.release();
    player = null;
  };
}
