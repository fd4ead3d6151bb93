import sound from '../../assets/chime.wav';

/** Loops the sound of a request. Returns a way to stop. */
export function startRinging() {
  const audio = Object.assign(new Audio(sound), { loop: true });
  // A browser refuses to play until the page has been tapped, so each tap tries again.
  const play = () => audio.play().catch(() => {});
  play();
  document.addEventListener('pointerup', play);
  return () => {
    document.removeEventListener('pointerup', play);
    audio.pause();
  };
}
