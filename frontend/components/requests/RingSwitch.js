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
          ? 'Rings and vibrates until you answer.'
          : 'Only vibrates in the app. Its notification follows your phone’s settings.'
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
