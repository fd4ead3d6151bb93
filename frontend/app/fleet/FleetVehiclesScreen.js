import { WithFleet } from '../../components/fleet/WithFleet';
import { FleetPolicy } from '../../components/wallet/FleetPolicy';
import { VehicleList } from '../../components/vehicles/VehicleList';
import { VehicleRow } from '../../components/vehicles/VehicleRow';
import { useOpen } from '../../hooks/screen/navigation';
import { asLent } from '../../utils/wallet';

function FleetVehicles({ fleet }) {
  const open = useOpen();
  return (
    <VehicleList
      fleetId={fleet.id}
      lead={`A vehicle’s documents cover every driver of ${fleet.name} who goes online in it.`}
      emptyHint="Add the cars that you lend to your drivers, then their insurance and other documents."
      renderRow={(vehicle, wallet) => (
        <VehicleRow
          wallet={asLent(wallet, vehicle)}
          vehicle={vehicle}
          onPress={() => open('Vehicle', { vehicleId: vehicle.id })}
        />
      )}
    >
      <FleetPolicy fleetId={fleet.id} />
    </VehicleList>
  );
}

export const FleetVehiclesScreen = () => <WithFleet screen={FleetVehicles} />;
