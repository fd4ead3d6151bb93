import { IconButton } from '../../components/ui';
import { VehicleList } from '../../components/vehicles/VehicleList';
import { VehicleRow } from '../../components/vehicles/VehicleRow';
import { useChangeOffer, useDrivenVehicle, useMyOffer } from '../../hooks/rides/driving';
import { useOpen } from '../../hooks/screen/navigation';

const CHOSEN = { icon: 'check', tone: 'ink' };

export function VehiclesScreen() {
  const open = useOpen();
  const offer = useMyOffer().data;
  const chosenId = useDrivenVehicle()?.id;
  const change = useChangeOffer();
  return (
    <VehicleList
      lead="Choose the vehicle that you are driving."
      emptyHint="Add the car that you drive, so that passengers know what to look for."
      renderRow={(vehicle, wallet) => (
        <VehicleRow
          wallet={wallet}
          vehicle={vehicle}
          {...(vehicle.id === chosenId && CHOSEN)}
          aria-pressed={vehicle.id === chosenId}
          disabled={!offer || change.disabled || Boolean(vehicle.barredBy)}
          onPress={() => change.run({ online: offer.online, vehicleId: vehicle.id })}
          action={
            <IconButton
              icon="chevron-right"
              label={`Open ${vehicle.plate}`}
              onPress={() => open('Vehicle', { vehicleId: vehicle.id })}
            />
          }
        />
      )}
    />
  );
}
