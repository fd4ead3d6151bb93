import { useRequestSound } from '../../hooks/rides/ringing';
import { IconButton } from '../ui';
import { SwitchRow } from '../ui/SwitchRow';

const iconOf = (aloud) => (aloud ? 'volume-high' : 'volume-off');

export function RingSwitch() {
  const [aloud, setAloud] = useRequestSound();
  return (
    <SwitchRow
      icon={iconOf(aloud)}
      title="Ring for requests"
      subtitle={
        aloud
          ? 'The open app rings until you answer, even on silent.'
          : 'The open app only vibrates. This does not mute notifications.'
      }
      value={aloud}
      onChange={setAloud}
    />
  );
}

export function MuteButton() {
  const [aloud, setAloud] = useRequestSound();
  return (
    <IconButton
      icon={iconOf(aloud)}
      label={aloud ? 'Mute requests' : 'Unmute requests'}
      onPress={() => setAloud(!aloud)}
    />
  );
}
