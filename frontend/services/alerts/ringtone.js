import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import sound from '../../assets/chime.wav';

/** Loops the sound of a request, over music or spoken directions. Returns a way to stop. */
export function startRinging() {
  let player = createAudioPlayer(sound);
  player.loop = true;
  function play() {
    try {
      player?.play();
    } catch {
      // iOS refuses during a call.
    }
  }
  // A driver who is online means to be called, so the app's own switch mutes it, not the phone's.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).then(play, play);
  return () => {
    player.pause();
    player.remove();
    player.release();
    player = null;
  };
}
