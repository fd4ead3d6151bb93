import { useSetHolderOffline } from '../../hooks/wallet/vehicles';
import { space } from '../../theme';
import { ReasonButton } from '../account/ReasonButton';
import { Row, Stack } from '../ui';

/** Who is online in a vehicle, with the way to set them offline. `onOpen` gets their id. */
export function PlateHolder({ vehicle, onOpen }) {
  const { holder, plate } = vehicle;
  const setOffline = useSetHolderOffline(vehicle);
  if (!holder) return <Row icon="access-point-off" title="Nobody is online in it" />;
  return (
    <Stack gap={space.xs}>
      <Row
        icon="access-point"
        tone="waiting"
        title={holder.name}
        subtitle={holder.onRide ? 'On a ride in it' : 'Online in it'}
        onPress={onOpen && (() => onOpen(holder.driverId))}
      />
      <ReasonButton
        key={holder.driverId}
        label="Set offline"
        button={{ small: true, accessibilityLabel: `Set ${holder.name} offline` }}
        question={{
          icon: 'power',
          title: `Set ${holder.name} offline?`,
          message: `This frees ${plate} for another driver, once any ride that they have accepted is over.`,
          confirmLabel: 'Set offline',
          destructive: true,
        }}
        write={setOffline}
        done={`${holder.name} is offline`}
      />
    </Stack>
  );
}
