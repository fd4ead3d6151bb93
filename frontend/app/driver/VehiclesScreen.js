import { VehicleList } from '../../components/driving/VehicleList';
import { Text } from '../../components/ui';
import { useChangeOffer, useDrivenVehicle, useMyOffer } from '../../hooks/rides/driving';

export function VehiclesScreen() {
  const offer = useMyOffer().data;
  const change = useChangeOffer();
  return (
    <VehicleList
      chosenId={useDrivenVehicle()?.id}
      disabled={!offer || change.disabled}
      onChoose={({ id }) => change.run({ online: offer.online, vehicleId: id })}
    >
      <Text>Choose the vehicle that you are driving.</Text>
    </VehicleList>
  );
}
